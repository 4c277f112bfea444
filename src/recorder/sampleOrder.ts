import { insertByTime, joinSamples, MOTION_STRIDE, rankFixes, type MotionBatch, type RideSamples } from '@ski/engine';

// Metro reads an import through a getter, which is too slow for a loop over every sample.
const STRIDE = MOTION_STRIDE;

/** The times of the oldest and newest sample. With no samples, `firstT` is after `lastT`. */
export function spanOf({ fixes, motion, pressure }: RideSamples): { firstT: number; lastT: number } {
  const ends = [fixes[0]?.t, fixes[fixes.length - 1]?.t, pressure[0]?.t, pressure[pressure.length - 1]?.t];
  const times = [...ends, motion[0], motion[motion.length - STRIDE]].filter((t) => t !== undefined);
  return { firstT: Math.min(...times), lastT: Math.max(...times) };
}

/** Sorted by time. Of two samples with one time, `rank` keeps the lower. */
function inTimeOrder<T extends { t: number }>(samples: readonly T[], rank: (a: T, b: T) => number): T[] {
  const ordered: T[] = [];
  for (const sample of samples) if (Number.isFinite(sample.t)) insertByTime(ordered, sample, rank);
  return ordered;
}

/** Motion comes from one queue, so a row that is not newer than the last is a repeat. */
function withoutRepeats(motion: MotionBatch): MotionBatch {
  let length = 0;
  for (let row = 0; row < motion.length; row += STRIDE) {
    if (length > 0 && motion[row] <= motion[length - STRIDE]) continue;
    if (length < row) motion.copyWithin(length, row, row + STRIDE);
    length += STRIDE;
  }
  return motion.subarray(0, length);
}

/** A copy of several deliveries as one, with each stream in time order and nothing twice. */
export function mergeSamples(parts: readonly Partial<RideSamples>[]): RideSamples {
  const { fixes, motion, pressure } = joinSamples(parts);
  return {
    fixes: inTimeOrder(fixes, rankFixes),
    motion: withoutRepeats(motion),
    pressure: inTimeOrder(pressure, () => 0),
  };
}
