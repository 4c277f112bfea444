import { median } from 'd3-array';
import { MOTION_ACC, MOTION_STRIDE, type MotionBatch } from '../samples';

/** The median swing of the felt force. Standing about gives 0.2 m/s², and the gentlest snowplough 0.9. */
const SHAKEN_MS2 = 0.55;
/** Enough samples for a median, at any sampling rate. */
const STEP_MS = 200;

/** Whether the phone was shaken as on snow, rather than carried as in a cabin. False without motion. */
export function isShaken(batches: readonly MotionBatch[], startT: number, endT: number): boolean {
  const forcesMs2: number[] = [];
  let nextT = startT;
  for (const batch of batches) {
    for (let row = 0; row < batch.length; row += MOTION_STRIDE) {
      if (!(batch[row] >= nextT && batch[row] <= endT)) continue;
      nextT = batch[row] + STEP_MS;
      forcesMs2.push(Math.hypot(batch[row + MOTION_ACC], batch[row + MOTION_ACC + 1], batch[row + MOTION_ACC + 2]));
    }
  }
  const usualMs2 = median(forcesMs2) ?? 0;
  return (median(forcesMs2, (forceMs2) => Math.abs(forceMs2 - usualMs2)) ?? 0) > SHAKEN_MS2;
}
