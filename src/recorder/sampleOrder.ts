import { insertByTime, joinSamples, MOTION_STRIDE, rankFixes, type MotionBatch, type RideSamples } from '@ski/engine';

// Metro reads an import through a getter, which is too slow for a loop over every sample.
const STRIDE = MOTION_STRIDE;
export const NO_MOTION: MotionBatch = new Float64Array();

/** The times of the oldest and newest sample. With no samples, `firstT` is after `lastT`. */
export function spanOf({ fixes, motion, pressure }: RideSamples): { firstT: number; lastT: number } {
  const lastMotionT = motion[motion.length - STRIDE];
  return {
    firstT: Math.min(fixes[0]?.t ?? Infinity, pressure[0]?.t ?? Infinity, motion[0] ?? Infinity),
    lastT: Math.max(
      fixes[fixes.length - 1]?.t ?? -Infinity,
      pressure[pressure.length - 1]?.t ?? -Infinity,
      lastMotionT ?? -Infinity,
    ),
  };
}

/** Sorted by time. Of two samples with one time, `rank` keeps the lower. */
function inTimeOrder<T extends { t: number }>(samples: readonly T[], rank: (a: T, b: T) => number): T[] {
  const ordered: T[] = [];
  for (const sample of samples) if (Number.isFinite(sample.t)) insertByTime(ordered, sample, rank);
  return ordered;
}

/** Motion comes from one queue, so a row that is not newer than the last is a repeat. It is copied only if it has one. */
function withoutRepeats(motion: MotionBatch): MotionBatch {
  let kept = motion;
  let length = 0;
  for (let row = 0; row < motion.length; row += STRIDE) {
    if (!(motion[row] > (length > 0 ? kept[length - STRIDE] : 0))) continue;
    if (length < row) {
      if (kept === motion) kept = motion.slice();
      kept.copyWithin(length, row, row + STRIDE);
    }
    length += STRIDE;
  }
  return length < motion.length ? kept.subarray(0, length) : motion;
}

/** A delivery with each stream in time order and nothing twice. */
export function orderSamples({ fixes = [], motion = NO_MOTION, pressure = [] }: Partial<RideSamples>): RideSamples {
  return {
    fixes: inTimeOrder(fixes, rankFixes),
    motion: withoutRepeats(motion),
    pressure: inTimeOrder(pressure, () => 0),
  };
}

/** A copy of several deliveries as one, in order. */
export function mergeSamples(parts: readonly Partial<RideSamples>[]): RideSamples {
  return orderSamples(joinSamples(parts));
}
