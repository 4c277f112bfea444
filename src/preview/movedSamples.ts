import { joinSamples, MOTION_STRIDE, type MotionBatch, type RideSamples } from '@ski/engine';
import { spanOf } from '../recorder/sampleOrder';

/** Whole milliseconds that hold every sample. */
export function lengthMs(samples: RideSamples): number {
  const { firstT, lastT } = spanOf(samples);
  return Math.floor(lastT - firstT) + 1;
}

/** A copy of a recording that begins at `startT`. */
export function movedTo(samples: RideSamples, startT: number): RideSamples {
  const { firstT } = spanOf(samples);
  const { fixes, motion, pressure } = joinSamples([samples]);
  const moved = <T extends { t: number }>(sample: T): T => ({ ...sample, t: sample.t - firstT + startT });
  for (let row = 0; row < motion.length; row += MOTION_STRIDE) motion[row] = motion[row] - firstT + startT;
  return { fixes: fixes.map(moved), motion, pressure: pressure.map(moved) };
}

/** Real samples jitter, so one may come this much of an interval early and still be taken. */
const EARLY_SHARE = 0.15;

/** What a sensor set to `rateHz` would have read of faster motion. */
export function atRate(motion: MotionBatch, rateHz: number): MotionBatch {
  const kept = new Float64Array(motion.length);
  let length = 0;
  let dueT = -Infinity;
  for (let row = 0; row < motion.length; row += MOTION_STRIDE) {
    if (motion[row] < dueT) continue;
    dueT = motion[row] + ((1 - EARLY_SHARE) * 1000) / rateHz;
    kept.set(motion.subarray(row, row + MOTION_STRIDE), length);
    length += MOTION_STRIDE;
  }
  return kept.subarray(0, length);
}
