import { MOTION_STRIDE, type MotionBatch, type RideSamples } from './samples';

/** The first row at or after `t`. */
export function motionRowAt(motion: MotionBatch, t: number): number {
  let low = 0;
  let high = Math.floor(motion.length / MOTION_STRIDE);
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (motion[middle * MOTION_STRIDE] < t) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The samples with `fromT <= t < toT`. The motion is a view, not a copy. */
export function sliceSamples(samples: RideSamples, fromT: number, toT: number): RideSamples {
  const isInside = ({ t }: { t: number }): boolean => t >= fromT && t < toT;
  const { fixes, motion, pressure } = samples;
  return {
    fixes: fixes.filter(isInside),
    motion: motion.subarray(motionRowAt(motion, fromT) * MOTION_STRIDE, motionRowAt(motion, toT) * MOTION_STRIDE),
    pressure: pressure.filter(isInside),
  };
}

/** Puts slices of a recording end to end, in the order given. */
export function joinSamples(parts: readonly Partial<RideSamples>[]): RideSamples {
  const motion = new Float64Array(parts.reduce((length, part) => length + (part.motion?.length ?? 0), 0));
  let offset = 0;
  for (const part of parts) {
    if (!part.motion) continue;
    motion.set(part.motion, offset);
    offset += part.motion.length;
  }
  return {
    fixes: parts.flatMap((part) => part.fixes ?? []),
    motion,
    pressure: parts.flatMap((part) => part.pressure ?? []),
  };
}
