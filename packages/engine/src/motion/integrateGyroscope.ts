import { MOTION_GYRO, MOTION_QUAT, MOTION_STRIDE, type MotionBatch } from '../samples';

// Metro reads an import through a getter, which is too slow for a loop over every sample.
const STRIDE = MOTION_STRIDE;
const GYRO = MOTION_GYRO;
const QUAT = MOTION_QUAT;

/**
 * Fills in the attitude of a stretch from its rotation rates alone. The result is relative to how the phone lay at the
 * first sample, and drifts slowly; `riderMotion` finds the vertical in it. The usual pull towards the accelerometer is
 * left out on purpose: it takes a rider's lean for level, and so erases the turn.
 */
export function integrateGyroscope(rows: MotionBatch): void {
  let w = 1;
  let x = 0;
  let y = 0;
  let z = 0;
  let [lastT, lastRx, lastRy, lastRz] = [rows[0], 0, 0, 0];
  for (let i = 0, end = rows.length; i < end; i += STRIDE) {
    const t = rows[i];
    const rx = rows[i + GYRO];
    const ry = rows[i + GYRO + 1];
    const rz = rows[i + GYRO + 2];
    // Half the angle turned at the mean of the two rates.
    const scale = (t - lastT) / 4000;
    const hx = scale * (rx + lastRx);
    const hy = scale * (ry + lastRy);
    const hz = scale * (rz + lastRz);
    lastT = t;
    lastRx = rx;
    lastRy = ry;
    lastRz = rz;
    // The first terms of h / tan(h).
    const hw = 1 - (hx * hx + hy * hy + hz * hz) / 3;
    const nw = w * hw - x * hx - y * hy - z * hz;
    const nx = x * hw + w * hx + y * hz - z * hy;
    const ny = y * hw + w * hy + z * hx - x * hz;
    const nz = z * hw + w * hz + x * hy - y * hx;
    const squared = nw * nw + nx * nx + ny * ny + nz * nz;
    // Near 1, a step of Newton's method is as good as the square root, and much cheaper on Hermes.
    const toUnit = squared < 1.001 ? (3 - squared) / 2 : 1 / Math.sqrt(squared);
    rows[i + QUAT] = w = nw * toUnit;
    rows[i + QUAT + 1] = x = nx * toUnit;
    rows[i + QUAT + 2] = y = ny * toUnit;
    rows[i + QUAT + 3] = z = nz * toUnit;
  }
}
