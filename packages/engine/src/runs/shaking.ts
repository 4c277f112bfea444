import { MOTION_ACC, MOTION_STRIDE, type MotionBatch } from '../samples';
import { median } from '../track/numbers';

// Metro reads an import through a getter, which is too slow for a loop over every sample.
const STRIDE = MOTION_STRIDE;
const ACC = MOTION_ACC;

/** Enough samples for a median, at any sampling rate. */
const STEP_MS = 200;
/** 20 s of motion. Less may be only the wait before pushing off. */
const MIN_SAMPLES = 100;

/** The median swing of the felt force, or null where there is too little motion to tell. */
export function shakingMs2(motion: MotionBatch): number | null {
  const forcesMs2: number[] = [];
  let nextT = -Infinity;
  for (let row = 0; row < motion.length; row += STRIDE) {
    if (motion[row] < nextT) continue;
    nextT = motion[row] + STEP_MS;
    forcesMs2.push(Math.hypot(motion[row + ACC], motion[row + ACC + 1], motion[row + ACC + 2]));
  }
  if (forcesMs2.length < MIN_SAMPLES) return null;
  const usualMs2 = median(forcesMs2) ?? NaN;
  return median(forcesMs2.map((forceMs2) => Math.abs(forceMs2 - usualMs2)));
}
