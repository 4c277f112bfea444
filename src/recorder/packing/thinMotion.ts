// Thins motion to two rows for each of the engine's frames, such that the engine finds the same frames in them.
import {
  FRAME_MS,
  MAX_STEP_MS,
  MOTION_ACC,
  MOTION_GYRO,
  MOTION_QUAT,
  MOTION_STRIDE,
  type MotionBatch,
} from '@ski/engine';

// Metro reads an import through a getter, which is too slow for a loop over every sample.
const STRIDE = MOTION_STRIDE;
const ACC = MOTION_ACC;
const GYRO = MOTION_GYRO;
const QUAT = MOTION_QUAT;
const GAP_MS = MAX_STEP_MS;

const STEP_MS = FRAME_MS / 2;

/** Rotates each row's force by its attitude (1) or back again (-1), in place. Written out, as it sees every sample. */
function rotateForces(rows: MotionBatch, sense: 1 | -1): void {
  for (let row = 0; row < rows.length; row += STRIDE) {
    const f = row + ACC;
    const w = sense * rows[row + QUAT];
    const x = rows[row + QUAT + 1];
    const y = rows[row + QUAT + 2];
    const z = rows[row + QUAT + 3];
    const fx = rows[f];
    const fy = rows[f + 1];
    const fz = rows[f + 2];
    const cx = 2 * (y * fz - z * fy);
    const cy = 2 * (z * fx - x * fz);
    const cz = 2 * (x * fy - y * fx);
    rows[f] = fx + (w * cx + y * cz - z * cy);
    rows[f + 1] = fy + (w * cy + z * cx - x * cz);
    rows[f + 2] = fz + (w * cz + x * cy - y * cx);
  }
}

/** Writes into each tick the mean force and rotation rate over `widthMs` around it, with straight lines between rows. */
function fillMeans(ticks: MotionBatch, firstTick: number, widthMs: number, rows: MotionBatch): void {
  let before = 0;
  for (let tick = firstTick * STRIDE; tick < ticks.length; tick += 2 * STRIDE) {
    const fromT = Math.max(ticks[tick] - widthMs / 2, rows[0]);
    const toT = Math.min(ticks[tick] + widthMs / 2, rows[rows.length - STRIDE]);
    while (rows[before + STRIDE] < fromT) before += STRIDE;
    for (let a = before, b = a + STRIDE; rows[a] < toT; a = b, b += STRIDE) {
      const startT = Math.max(rows[a], fromT);
      const endT = Math.min(rows[b], toT);
      const weight = (endT - startT) / (toT - fromT);
      const bWeight = (weight * ((startT + endT) / 2 - rows[a])) / (rows[b] - rows[a]);
      for (let i = 1; i < QUAT; i++) ticks[tick + i] += (weight - bWeight) * rows[a + i] + bWeight * rows[b + i];
    }
  }
}

/** A frame's ends take the force as it was measured, since a mean hides the shaking that tells snow from a cabin. */
function keepShaking(ticks: MotionBatch, rows: MotionBatch): void {
  for (let tick = 0, row = 0; tick < ticks.length; tick += 2 * STRIDE) {
    while (rows[row] < ticks[tick]) row += STRIDE;
    for (let i = ACC; i < GYRO; i++) ticks[tick + i] = rows[row + i];
  }
}

function fillAttitudes(ticks: MotionBatch, rows: MotionBatch): void {
  for (let tick = 0, a = 0; tick < ticks.length; tick += STRIDE) {
    while (rows[a + STRIDE] < ticks[tick]) a += STRIDE;
    const b = a + STRIDE;
    const share = (ticks[tick] - rows[a]) / (rows[b] - rows[a]);
    // An attitude and its negative are the same.
    let agreement = 0;
    for (let i = QUAT; i < STRIDE; i++) agreement += rows[a + i] * rows[b + i];
    const bShare = agreement < 0 ? -share : share;
    for (let i = QUAT; i < STRIDE; i++) ticks[tick + i] = (1 - share) * rows[a + i] + bShare * rows[b + i];
  }
}

/** One unbroken stretch, over its whole frames. One that is too slow or too short to gain by it stays as it is. */
function thinStretch(stretch: MotionBatch): MotionBatch {
  const firstFrame = Math.ceil(stretch[0] / FRAME_MS);
  const tickCount = 2 * (Math.floor(stretch[stretch.length - STRIDE] / FRAME_MS) - firstFrame) + 1;
  if (!(tickCount > 1 && tickCount * STRIDE < stretch.length)) return stretch;

  const ticks = new Float64Array(tickCount * STRIDE);
  const firstT = firstFrame * FRAME_MS;
  for (let tick = 0; tick < tickCount; tick++) ticks[tick * STRIDE] = firstT + tick * STEP_MS;
  let hasAttitude = true;
  for (let i = QUAT; i < stretch.length; i += STRIDE) hasAttitude &&= !Number.isNaN(stretch[i]);
  const rows = stretch.slice();
  // In the ground's axes, because a phone that rattles as it is jolted has another mean in its own.
  if (hasAttitude) rotateForces(rows, 1);
  fillAttitudes(ticks, rows);
  fillMeans(ticks, 0, STEP_MS, rows);
  fillMeans(ticks, 1, FRAME_MS, rows);
  keepShaking(ticks, rows);
  // A frame's middle row makes up for its two ends, so that straight lines through the three have the frame's mean.
  for (let middle = STRIDE; middle < ticks.length; middle += 2 * STRIDE) {
    for (let i = middle + 1; i < middle + QUAT; i++) {
      ticks[i] = 2 * ticks[i] - (ticks[i - STRIDE] + ticks[i + STRIDE]) / 2;
    }
  }
  if (hasAttitude) rotateForces(ticks, -1);
  return ticks;
}

export function thinMotion(motion: MotionBatch): MotionBatch {
  const thinned = new Float64Array(motion.length);
  let length = 0;
  for (let first = 0, end = STRIDE; first < motion.length; first = end, end += STRIDE) {
    while (motion[end] - motion[end - STRIDE] <= GAP_MS) end += STRIDE;
    const kept = thinStretch(motion.subarray(first, end));
    thinned.set(kept, length);
    length += kept.length;
  }
  return thinned.subarray(0, length);
}
