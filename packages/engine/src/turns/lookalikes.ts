// Movements that swing the lateral acceleration as a turn does, and are not one.
import { vec3 } from 'gl-matrix';
import { FRAME_S } from '../motion/frames';
import type { Vectors } from '../motion/vectors';
import type { TrackPoint } from '../results';
import { STANDARD_GRAVITY_MS2 } from '../samples';
import { clamp } from '../score';
import { positionAt } from '../track/trackPoints';
import { sumOver, type Arc } from './arcs';
import type { Moments } from './fusion';
import type { Pace } from './pace';

/** The speed that the heading rate is judged at is kept in this range, and is its middle when unknown. */
const SLOWEST_MS = 5;
const FASTEST_MS = 20;
/** A snowplough needs no lean, but nobody holds this much without one. */
const LEANING_G = 0.6;
const MIN_LEAN_PER_G = 0.1;

/** Skating is slow, in quick strides, on ground too flat to keep up quick turns. */
const SKATING = { belowMs: 5, strideMs: 1500, belowGrade: 0.08, gradeSpanMs: 20_000 };

/** After a fall the rider is at rest, and lies at a large angle to how they stood. */
const FALL = { restMs: 1.5, tiltRad: (55 * Math.PI) / 180, spanFrames: 2 / FRAME_S };

/**
 * In a turn the body turns with the acceleration, leans into it, or both. Shaking the phone and braking in a straight
 * line give acceleration with neither, and twisting it gives a heading that the acceleration does not follow.
 */
export function lacksBody(
  { gg, gh, gl, hh }: Moments,
  arc: Arc,
  peakLatG: number,
  pace: Pace | null,
  minBodyShare: number,
): boolean {
  const i = (arc.from + arc.to) >> 1;
  const speedMs = pace ? clamp(pace.highestMs, SLOWEST_MS, FASTEST_MS) : (SLOWEST_MS + FASTEST_MS) / 2;
  const headingShare = clamp(((gh[i] / gg[i]) * speedMs) / STANDARD_GRAVITY_MS2, 0, 1);
  const agreement = gh[i] / Math.sqrt(gg[i] * hh[i]);
  const leanPerG = gl[i] / gg[i];
  return !(agreement * headingShare + leanPerG >= minBodyShare) || (peakLatG > LEANING_G && leanPerG < MIN_LEAN_PER_G);
}

export function isSkating(points: readonly TrackPoint[], startT: number, endT: number, pace: Pace | null): boolean {
  if (!pace || pace.highestMs >= SKATING.belowMs || endT - startT >= SKATING.strideMs) return false;
  const fromT = Math.max(points[0].t, startT - SKATING.gradeSpanMs / 2);
  const toT = Math.min(points[points.length - 1].t, endT + SKATING.gradeSpanMs / 2);
  const dropM = positionAt(points, fromT).altM - positionAt(points, toT).altM;
  return dropM < (SKATING.belowGrade * pace.highestMs * (toT - fromT)) / 1000;
}

export function isFall(feltMs2: Vectors, { from, to }: Arc, pace: Pace | null): boolean {
  if (pace && pace.lowestMs > FALL.restMs) return false;
  const meanOver = (first: number, end: number): vec3 =>
    feltMs2.map((axis) => sumOver(axis, { side: 1, from: Math.max(0, first), to: Math.min(axis.length, end) })) as vec3;
  return vec3.angle(meanOver(from - FALL.spanFrames, from + 1), meanOver(to - 1, to + FALL.spanFrames)) > FALL.tiltRad;
}
