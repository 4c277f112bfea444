import { MOTION_ACC, MOTION_GYRO, MOTION_QUAT, MOTION_STRIDE, type MotionBatch } from '../samples';

export const FRAME_MS = 100;
export const FRAME_S = FRAME_MS / 1000;
/** A longer silence is a gap: a whole turn could hide in it. */
const MAX_STEP_MS = 600;

export interface Frames {
  startT: number;
  force: [Float64Array, Float64Array, Float64Array];
  rate: [Float64Array, Float64Array, Float64Array];
}

export interface RunMotion {
  stretches: Frames[];
  sampleCount: number;
  usesAttitude: boolean;
}

export function toFrames(batches: readonly MotionBatch[], startT: number, endT: number): RunMotion {
  let sampleCount = 0;
  let attitudeCount = 0;
  for (const batch of batches) {
    for (let i = 0; i < batch.length; i += MOTION_STRIDE) {
      if (!(batch[i] >= startT && batch[i] <= endT)) continue;
      sampleCount++;
      if (batch[i + MOTION_QUAT] === batch[i + MOTION_QUAT]) attitudeCount++;
    }
  }
  const usesAttitude = attitudeCount > 0.9 * sampleCount;
  const originT = Math.floor(startT / FRAME_MS) * FRAME_MS;
  const count = Math.ceil((endT - originT) / FRAME_MS) + 1;
  const channels = [0, 1, 2, 3, 4, 5].map(() => new Float64Array(count));
  const [fx, fy, fz, rx, ry, rz] = channels;
  const spans: [number, number][] = [];
  let lastT = -Infinity;
  let firstT = 0;
  let [qw, qx, qy, qz] = [1, 0, 0, 0];
  let [pfx, pfy, pfz, pgx, pgy, pgz] = [0, 0, 0, 0, 0, 0];
  for (const batch of batches) {
    for (let i = 0; i < batch.length; i += MOTION_STRIDE) {
      const t = batch[i];
      if (!(t > lastT && t >= startT && t <= endT)) continue;
      const ax = batch[i + MOTION_ACC];
      const ay = batch[i + MOTION_ACC + 1];
      const az = batch[i + MOTION_ACC + 2];
      if (!(ax * ax + ay * ay + az * az < 1e5)) continue;
      const joined = t - lastT <= MAX_STEP_MS;
      const dt = joined ? (t - lastT) / 1000 : 0;
      let w, x, y, z;
      if (usesAttitude) {
        w = batch[i + MOTION_QUAT];
        x = batch[i + MOTION_QUAT + 1];
        y = batch[i + MOTION_QUAT + 2];
        z = batch[i + MOTION_QUAT + 3];
      } else {
        const gx = batch[i + MOTION_GYRO];
        const gy = batch[i + MOTION_GYRO + 1];
        const gz = batch[i + MOTION_GYRO + 2];
        if (!(gx * gx + gy * gy + gz * gz < 1e4)) continue;
        const hx = ((gx + pgx) * dt) / 4;
        const hy = ((gy + pgy) * dt) / 4;
        const hz = ((gz + pgz) * dt) / 4;
        const c = 1 - (hx * hx + hy * hy + hz * hz) / 3;
        w = qw * c - qx * hx - qy * hy - qz * hz;
        x = qx * c + qw * hx + qy * hz - qz * hy;
        y = qy * c + qw * hy + qz * hx - qx * hz;
        z = qz * c + qw * hz + qx * hy - qy * hx;
        pgx = gx;
        pgy = gy;
        pgz = gz;
      }
      const norm = Math.sqrt(w * w + x * x + y * y + z * z);
      if (!(norm > 0.5 && norm < 10)) continue;
      w /= norm;
      x /= norm;
      y /= norm;
      z /= norm;
      const tx = 2 * (y * az - z * ay);
      const ty = 2 * (z * ax - x * az);
      const tz = 2 * (x * ay - y * ax);
      const wx = ax + w * tx + y * tz - z * ty;
      const wy = ay + w * ty + z * tx - x * tz;
      const wz = az + w * tz + x * ty - y * tx;
      if (joined) {
        const k = (w * qw + x * qx + y * qy + z * qz < 0 ? -2 : 2) / dt;
        const ox = k * (x * qw - w * qx - y * qz + z * qy);
        const oy = k * (y * qw - w * qy - z * qx + x * qz);
        const oz = k * (z * qw - w * qz - x * qy + y * qx);
        const to = (t - originT) / FRAME_MS;
        for (let from = (lastT - originT) / FRAME_MS; from < to;) {
          const frame = Math.floor(from);
          const share = (to < frame + 1 ? to : frame + 1) - from;
          fx[frame] += (share * (wx + pfx)) / 2;
          fy[frame] += (share * (wy + pfy)) / 2;
          fz[frame] += (share * (wz + pfz)) / 2;
          rx[frame] += share * ox;
          ry[frame] += share * oy;
          rz[frame] += share * oz;
          from = frame + 1;
        }
      } else {
        if (lastT > -Infinity) spans.push([firstT, lastT]);
        firstT = t;
      }
      lastT = t;
      qw = w;
      qx = x;
      qy = y;
      qz = z;
      pfx = wx;
      pfy = wy;
      pfz = wz;
    }
  }
  if (lastT > -Infinity) spans.push([firstT, lastT]);
  const stretches = spans
    .map(([a, b]) => {
      const first = Math.ceil((a - originT) / FRAME_MS);
      const [c0, c1, c2, c3, c4, c5] = channels.map((c) => c.subarray(first, Math.floor((b - originT) / FRAME_MS)));
      return { startT: originT + (first + 0.5) * FRAME_MS, force: [c0, c1, c2], rate: [c3, c4, c5] } as Frames;
    })
    .filter((s) => s.force[0].length > 10);
  return { stretches, sampleCount, usesAttitude };
}
