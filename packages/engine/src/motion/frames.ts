import { MOTION_ACC, MOTION_QUAT, MOTION_STRIDE, type MotionBatch } from '../samples';
import { vectors, type Vectors } from './vectors';

// Metro reads an import through a getter, which is too slow for a loop over every sample.
const STRIDE = MOTION_STRIDE;
const ACC = MOTION_ACC;
const QUAT = MOTION_QUAT;

/** Turns are found at 10 Hz, whatever the phone's rate. Averaging down to it removes most of the shaking. */
export const FRAME_MS = 100;
export const FRAME_S = FRAME_MS / 1000;

/** A stretch of motion as means over even frames, in ground axes: those that its attitude refers to. */
export interface Frames {
  /** The middle of the first frame. */
  startT: number;
  /** True where the attitude is the phone's own, whose z is close to up. */
  isLevel: boolean;
  /** The mean time between the samples. */
  sampleStepMs: number;
  forceMs2: Vectors;
  rateRadS: Vectors;
  /** At the middle of each frame: w, x, y, z in turn. */
  attitudes: Float64Array;
}

/** Rotates every sample by its attitude. The quaternion products are written out, as this loop sees every sample. */
export function toFrames(rows: MotionBatch, isLevel: boolean): Frames {
  // Frames sit on the clock's tenths, so that they do not depend on where a run was cut.
  const originT = Math.floor(rows[0] / FRAME_MS) * FRAME_MS;
  const count = Math.max(1, Math.ceil((rows[rows.length - STRIDE] - originT) / FRAME_MS));
  const forceMs2 = vectors(count);
  const rateRadS = vectors(count);
  const attitudes = new Float64Array(4 * count);
  const [forceX, forceY, forceZ] = forceMs2;
  const [rateX, rateY, rateZ] = rateRadS;

  let lastW = rows[QUAT];
  let lastX = rows[QUAT + 1];
  let lastY = rows[QUAT + 2];
  let lastZ = rows[QUAT + 3];
  let lastFx = 0;
  let lastFy = 0;
  let lastFz = 0;
  // The frame being filled. It is summed here and stored once, since typed arrays are slow on Hermes.
  let [sumFx, sumFy, sumFz, sumRx, sumRy, sumRz] = [0, 0, 0, 0, 0, 0];
  let from = (rows[0] - originT) / FRAME_MS;
  let frame = 0;
  let posed = 0;
  for (let i = 0, end = rows.length; i < end; i += STRIDE) {
    const ax = rows[i + ACC];
    const ay = rows[i + ACC + 1];
    const az = rows[i + ACC + 2];
    const w = rows[i + QUAT];
    const x = rows[i + QUAT + 1];
    const y = rows[i + QUAT + 2];
    const z = rows[i + QUAT + 3];

    const cx = y * az - z * ay;
    const cy = z * ax - x * az;
    const cz = x * ay - y * ax;
    // Half the rotated force, ready to be averaged with the sample before.
    const fx = ax / 2 + w * cx + y * cz - z * cy;
    const fy = ay / 2 + w * cy + z * cx - x * cz;
    const fz = az / 2 + w * cz + x * cy - y * cx;

    const to = (rows[i] - originT) / FRAME_MS;
    // The turn since the last sample. An attitude and its negative are the same, hence the sign.
    const sign = w * lastW + x * lastX + y * lastY + z * lastZ < 0 ? -1 : 1;
    const toRate = (2 * sign) / ((to - from) * FRAME_S);
    const rx = toRate * (x * lastW - w * lastX - y * lastZ + z * lastY);
    const ry = toRate * (y * lastW - w * lastY - z * lastX + x * lastZ);
    const rz = toRate * (z * lastW - w * lastZ - x * lastY + y * lastX);

    const isLast = i + STRIDE === end;
    for (; posed + 0.5 <= to || (isLast && posed < count); posed++) {
      const before = posed + 0.5 > from && posed + 0.5 < to ? (to - posed - 0.5) / (to - from) : 0;
      attitudes[4 * posed] = w + before * (sign * lastW - w);
      attitudes[4 * posed + 1] = x + before * (sign * lastX - x);
      attitudes[4 * posed + 2] = y + before * (sign * lastY - y);
      attitudes[4 * posed + 3] = z + before * (sign * lastZ - z);
    }
    while (from < to) {
      const until = to < frame + 1 ? to : frame + 1;
      const share = until - from;
      sumFx += share * (fx + lastFx);
      sumFy += share * (fy + lastFy);
      sumFz += share * (fz + lastFz);
      sumRx += share * rx;
      sumRy += share * ry;
      sumRz += share * rz;
      from = until;
      if (until < frame + 1 && !isLast) break;
      forceX[frame] = sumFx;
      forceY[frame] = sumFy;
      forceZ[frame] = sumFz;
      rateX[frame] = sumRx;
      rateY[frame] = sumRy;
      rateZ[frame] = sumRz;
      sumFx = sumFy = sumFz = sumRx = sumRy = sumRz = 0;
      frame++;
    }
    lastW = w;
    lastX = x;
    lastY = y;
    lastZ = z;
    lastFx = fx;
    lastFy = fy;
    lastFz = fz;
  }
  const sampleStepMs = (rows[rows.length - STRIDE] - rows[0]) / (rows.length / STRIDE - 1);
  return { startT: originT + FRAME_MS / 2, isLevel, sampleStepMs, forceMs2, rateRadS, attitudes };
}
