import { BLOCK_FRAMES, blockOf } from '../motion/filters';
import { FRAME_S } from '../motion/frames';
import type { Fused } from './fusion';
import type { TurnSettings } from './settings';

/** Beside a larger arc to the same side, one with less than this share of its area is only its tail. */
const TAIL_SHARE = 0.3;
/** An arc's ends lie at the sign changes, but at most this share of its length, and a frame, outside its core. */
const EDGE_SHARE = 0.05;

/** Frames over which the rider curves one way. `side` is 1 for left, and `to` is not included. */
export interface Arc {
  side: number;
  from: number;
  to: number;
}

/** The sum of a signal over an arc, positive where it is to the arc's side. */
export function sumOver(values: Float64Array, { side, from, to }: Arc): number {
  let sum = 0;
  for (let i = from; i < to; i++) sum += values[i];
  return side * sum;
}

export function peakOver(values: Float64Array, { side, from, to }: Arc): number {
  let peak = 0;
  for (let i = from; i < to; i++) {
    const value = side * values[i];
    if (value > peak) peak = value;
  }
  return peak;
}

/** Splits a signal at its sign changes, passing over those whose lobe is smaller than its block's least area. */
function swings(values: Float64Array, leastAreas: number[]): Arc[] {
  const blockFrames = BLOCK_FRAMES;
  const found: Arc[] = [];
  let side = 0;
  let from = 0;
  // The running sum is the sideways velocity. These are its extremes since the last change of side.
  let area = 0;
  let high = 0;
  let highAt = 0;
  let low = 0;
  let lowAt = 0;
  for (let i = 0, count = values.length; i < count; i++) {
    area += values[i];
    if (area > high) {
      high = area;
      highAt = i + 1;
    } else if (area < low) {
      low = area;
      lowAt = i + 1;
    }
    const leastArea = leastAreas[(i / blockFrames) | 0];
    const goesLeft = side <= 0 && area > low && area - low >= leastArea;
    if (goesLeft || (side >= 0 && area < high && high - area >= leastArea)) {
      const reversal = goesLeft ? lowAt : highAt;
      if (side !== 0) found.push({ side, from, to: reversal });
      side = goesLeft ? 1 : -1;
      from = reversal;
      high = low = area;
      highAt = lowAt = i + 1;
    }
  }
  if (side !== 0) found.push({ side, from, to: side > 0 ? highAt : lowAt });
  return found;
}

/** The parts of a swing that stand out from a traverse. A short dip does not end one. */
function cores(values: Float64Array, swing: Arc, settings: TurnSettings): Arc[] {
  const { side, from, to } = swing;
  const traverseG = settings.traverseShare * peakOver(values, swing);
  const traverseFrames = settings.traverseS / FRAME_S;
  const found: Arc[] = [];
  let excess = 0;
  let mostExcess = 0;
  for (let i = from; i < to; i++) {
    const aboveG = side * values[i] - traverseG;
    if (aboveG > 0 && (excess <= 0 || i - found[found.length - 1].to >= traverseFrames)) {
      found.push({ side, from: i, to: i });
      excess = mostExcess = 0;
    }
    excess += aboveG;
    if (excess > mostExcess) {
      mostExcess = excess;
      found[found.length - 1].to = i + 1;
    }
  }
  return found;
}

/**
 * A long skidded turn often has a brief swing the other way in it. That is large for a wobble, but small for the turn
 * around it and, unlike the turns of a weak side, small for the other turns to its own side.
 */
function withoutCounterSwings(values: Float64Array, found: Arc[], { counterSwing }: TurnSettings): Arc[] {
  const areas = found.map((swing) => sumOver(values, swing));
  const isCounterSwing = (i: number): boolean =>
    i > 0 &&
    i + 1 < found.length &&
    areas[i] < counterSwing.areaShare * (areas[i - 1] + areas[i + 1]) &&
    areas[i] < Math.min(areas[i + 1], Math.min(areas[i - 2] ?? Infinity, areas[i + 2] ?? Infinity) / 2) &&
    (found[i].to - found[i].from) * FRAME_S < counterSwing.belowS &&
    (found[i + 1].to - found[i - 1].from) * FRAME_S >= counterSwing.leastTurnS;
  const kept: Arc[] = [];
  for (let i = 0; i < found.length; i++) {
    if (isCounterSwing(i)) kept[kept.length - 1] = { ...kept[kept.length - 1], to: found[++i].to };
    else kept.push(found[i]);
  }
  return kept;
}

/** The cores of everything that could be a turn, in order. */
export function findArcs({ turningG, moments, blends }: Fused, settings: TurnSettings): Arc[] {
  const { minSwingGS, wobbleS, shakeS } = settings;
  const leastAreas = moments.map(
    ({ shakePower }, block) =>
      (minSwingGS + wobbleS * Math.sqrt(Math.abs(blends[block].power)) + shakeS * Math.sqrt(Math.abs(shakePower))) /
      FRAME_S,
  );

  return withoutCounterSwings(turningG, swings(turningG, leastAreas), settings).flatMap((swing) => {
    const parts = cores(turningG, swing, settings);
    if (parts.length < 2) return parts;
    const areas = parts.map((part) => sumOver(turningG, part));
    const largest = Math.max(...areas);
    return parts.filter(
      (part, i) => areas[i] === largest || areas[i] >= Math.max(TAIL_SHARE * largest, leastAreas[blockOf(part.from)]),
    );
  });
}

/** The core of the same turn in another signal, which may run up to `reachFrames` ahead or behind. */
export function coreIn(values: Float64Array, arc: Arc, traverseShare: number, reachFrames: number): Arc {
  const { side } = arc;
  const traverseG = traverseShare * peakOver(values, arc);
  if (traverseG === 0) return arc;
  let { from, to } = arc;
  while (side * values[from] <= traverseG) from++;
  while (side * values[to - 1] <= traverseG) to--;
  while (from > 0 && from > arc.from - reachFrames && side * values[from - 1] > traverseG) from--;
  while (to < values.length && to < arc.to + reachFrames && side * values[to] > traverseG) to++;
  return { side, from, to };
}

/** Where an arc begins (`step` -1) or ends (1), in frames and parts of a frame. */
export function edgeOf(values: Float64Array, { side, from, to }: Arc, step: 1 | -1): number {
  const inside = step === 1 ? to - 1 : from;
  const reach = 1 + EDGE_SHARE * (to - from);
  for (let moved = 0; moved < reach; moved++) {
    const i = inside + moved * step;
    if (i + step < 0 || i + step >= values.length) return i + step / 2;
    if (side * values[i + step] <= 0)
      return inside + step * Math.min(reach, moved + values[i] / (values[i] - values[i + step]));
  }
  return inside + step * reach;
}
