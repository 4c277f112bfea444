import { MOTION_QUAT, MOTION_STRIDE, type MotionBatch } from '@ski/engine';

/** Samples this close to a group's first are averaged with it: pairs at 50 Hz, and nothing at 10 Hz. */
const GROUP_MS = 35;

/** Averages motion down to about 25 Hz, which is far above anything in a turn. */
export function thinMotion(motion: MotionBatch): MotionBatch {
  const thinned = new Float64Array(motion.length);
  let length = 0;
  for (let first = 0; first < motion.length; length += MOTION_STRIDE) {
    let end = first + MOTION_STRIDE;
    while (end < motion.length && motion[end] - motion[first] < GROUP_MS) end += MOTION_STRIDE;
    const weight = MOTION_STRIDE / (end - first);
    for (let row = first; row < end; row += MOTION_STRIDE) {
      // q and -q are one attitude, so each is turned to agree with the group's first before they are averaged.
      let agreement = 0;
      for (let i = MOTION_QUAT; i < MOTION_STRIDE; i++) agreement += motion[first + i] * motion[row + i];
      const quatWeight = agreement < 0 ? -weight : weight;
      for (let i = 0; i < MOTION_STRIDE; i++) {
        thinned[length + i] += motion[row + i] * (i < MOTION_QUAT ? weight : quatWeight);
      }
    }
    first = end;
  }
  return thinned.subarray(0, length);
}
