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
  /** At each boundary of the frames, so one more than there are frames: w, x, y, z in turn. */
  attitudes: Float64Array;
}

/** Rotates every sample by its attitude. The quaternion product is written out, as this loop sees every sample. */
export function toFrames(rows: MotionBatch, isLevel: boolean): Frames {
  // Frames sit on the clock's tenths, so that they do not depend on where a run was cut.
  const originT = Math.floor(rows[0] / FRAME_MS) * FRAME_MS;
  const count = Math.max(1, Math.ceil((rows[rows.length - STRIDE] - originT) / FRAME_MS));
  const forceMs2 = vectors(count);
  const [forceX, forceY, forceZ] = forceMs2;
  const attitudes = new Float64Array(4 * (count + 1));
  attitudes.set(rows.subarray(QUAT, QUAT + 4));

  let [lastW, lastX, lastY, lastZ, lastFx, lastFy, lastFz] = [0, 0, 0, 0, 0, 0, 0];
  // The frame being filled. It is summed here and stored once, since typed arrays are slow on Hermes.
  let [sumX, sumY, sumZ] = [0, 0, 0];
  let frame = 0;
  let lastAt = (rows[0] - originT) / FRAME_MS;
  for (let i = 0, last = rows.length - STRIDE; i <= last; i += STRIDE) {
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

    const at = (rows[i] - originT) / FRAME_MS;
    for (let from = lastAt; from < at; frame++) {
      const until = at < frame + 1 ? at : frame + 1;
      const share = until - from;
      sumX += share * (fx + lastFx);
      sumY += share * (fy + lastFy);
      sumZ += share * (fz + lastFz);
      if (until < frame + 1 && i < last) break;
      forceX[frame] = sumX;
      forceY[frame] = sumY;
      forceZ[frame] = sumZ;
      sumX = sumY = sumZ = 0;
      from = until;

      const ofThis = (until - lastAt) / (at - lastAt);
      // An attitude and its negative are the same, hence the sign.
      const ofLast = w * lastW + x * lastX + y * lastY + z * lastZ < 0 ? ofThis - 1 : 1 - ofThis;
      const boundary = 4 * frame + 4;
      attitudes[boundary] = ofThis * w + ofLast * lastW;
      attitudes[boundary + 1] = ofThis * x + ofLast * lastX;
      attitudes[boundary + 2] = ofThis * y + ofLast * lastY;
      attitudes[boundary + 3] = ofThis * z + ofLast * lastZ;
    }
    lastAt = at;
    lastW = w;
    lastX = x;
    lastY = y;
    lastZ = z;
    lastFx = fx;
    lastFy = fy;
    lastFz = fz;
  }
  const sampleStepMs = (rows[rows.length - STRIDE] - rows[0]) / (rows.length / STRIDE - 1);
  return { startT: originT + FRAME_MS / 2, isLevel, sampleStepMs, forceMs2, attitudes };
}
