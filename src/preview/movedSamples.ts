import { joinSamples, MOTION_STRIDE, type MotionBatch, type RideSamples } from '@ski/engine';
import { spanOf } from '../recorder/sampleOrder';

/** The engine's time steps are tied to the clock, so only a move by whole seconds leaves every score as it was. */
const MOVE_STEP_MS = 1000;

/** The time that holds every sample after a move. */
export function lengthMs(samples: RideSamples): number {
  const { firstT, lastT } = spanOf(samples);
  return Math.ceil(lastT - firstT) + MOVE_STEP_MS;
}

/** A copy of a recording that begins within a second after `startT`. */
export function movedTo(samples: RideSamples, startT: number): RideSamples {
  const moveMs = Math.ceil((startT - spanOf(samples).firstT) / MOVE_STEP_MS) * MOVE_STEP_MS;
  const { fixes, motion, pressure } = joinSamples([samples]);
  const moved = <T extends { t: number }>(sample: T): T => ({ ...sample, t: sample.t + moveMs });
  for (let row = 0; row < motion.length; row += MOTION_STRIDE) motion[row] += moveMs;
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
