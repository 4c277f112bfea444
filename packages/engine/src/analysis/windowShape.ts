import { range, sum } from 'd3-array';

import type { LateralTrace, Turn } from '../results';
import { clamp } from '../score';

const STEPS_PER_TURN = 20;

/** Signed lateral g, left positive, against progress through the window: turn n runs from n to n + 1. */
export type WindowShape = [progress: number, latG: number][];

function latGAt({ startT, stepMs, latG }: LateralTrace, t: number): number {
  const step = clamp((t - startT) / stepMs, 0, latG.length - 1);
  const [before, after] = [latG[Math.floor(step)], latG[Math.ceil(step)]];
  return before + (after - before) * (step % 1);
}

/** Gives every turn the same width and drops the time between turns, so that windows of any tempo line up. */
export function shapeOfWindow(trace: LateralTrace | null, windowTurns: readonly Turn[]): WindowShape {
  if (!trace || trace.latG.length === 0) return [];
  return windowTurns.flatMap(({ startT, endT }, place) =>
    range(STEPS_PER_TURN + 1).map((step): WindowShape[number] => {
      const share = step / STEPS_PER_TURN;
      return [place + share, latGAt(trace, startT + share * (endT - startT))];
    }),
  );
}

/** `other` as it is laid over `shape`: mirrored when it swings the opposite way. */
export function overlayShape(shape: WindowShape, other: WindowShape): { shape: WindowShape; isMirrored: boolean } {
  const isMirrored = sum(other, ([, latG], index) => latG * (shape[index]?.[1] ?? 0)) < 0;
  return { shape: isMirrored ? other.map(([progress, latG]) => [progress, -latG]) : other, isMirrored };
}
