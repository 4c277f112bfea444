import { MOTION_STRIDE, type MotionBatch } from '../samples';

/** Recent batches, held as they came and not copied: most of a day's motion is from lifts, and is never read. */
export interface MotionBuffer {
  add(batch: MotionBatch): void;
  forgetBefore(t: number): void;
  /** The batches held, oldest first. */
  batches(): readonly MotionBatch[];
}

export function createMotionBuffer(): MotionBuffer {
  const held: MotionBatch[] = [];
  return {
    add(batch) {
      if (batch.length >= MOTION_STRIDE) held.push(batch);
    },
    forgetBefore(t) {
      let stale = 0;
      while (stale < held.length && !(held[stale][held[stale].length - MOTION_STRIDE] >= t)) stale++;
      if (stale > 0) held.splice(0, stale);
    },
    batches: () => held,
  };
}
