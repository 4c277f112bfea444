import { MOTION_ACC, MOTION_STRIDE, type MotionBatch } from '../samples';
import { median } from '../track/numbers';

/** The median swing of the felt force. Standing about gives 0.2 m/s², and the gentlest snowplough 0.9. */
const SHAKEN_MS2 = 0.55;
/** Enough samples for a median, at any sampling rate. */
const STEP_MS = 200;
/** 20 s of motion. Less may be only the wait before pushing off. */
const MIN_SAMPLES = 100;

/** Shaken as on snow, or calm as in a cabin or a car. */
export type Shaking = 'shaken' | 'calm' | 'unknown';

export function shakingOf(motion: MotionBatch): Shaking {
  const forcesMs2: number[] = [];
  let nextT = -Infinity;
  for (let row = 0; row < motion.length; row += MOTION_STRIDE) {
    if (motion[row] < nextT) continue;
    nextT = motion[row] + STEP_MS;
    forcesMs2.push(Math.hypot(motion[row + MOTION_ACC], motion[row + MOTION_ACC + 1], motion[row + MOTION_ACC + 2]));
  }
  const usualMs2 = median(forcesMs2) ?? NaN;
  const swingMs2 = median(forcesMs2.map((forceMs2) => Math.abs(forceMs2 - usualMs2)));
  if (swingMs2 === null || forcesMs2.length < MIN_SAMPLES) return 'unknown';
  return swingMs2 > SHAKEN_MS2 ? 'shaken' : 'calm';
}
