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

const STEP_MS = FRAME_MS / 2;

/** Rotates each row's force by its attitude (1) or back again (-1), in place. Written out, as it sees every sample. */
function rotateForces(rows: MotionBatch, sense: 1 | -1): void {
  for (let row = 0; row < rows.length; row += MOTION_STRIDE) {
    const f = row + MOTION_ACC;
    const w = sense * rows[row + MOTION_QUAT];
    const x = rows[row + MOTION_QUAT + 1];
    const y = rows[row + MOTION_QUAT + 2];
    const z = rows[row + MOTION_QUAT + 3];
    const cx = 2 * (y * rows[f + 2] - z * rows[f + 1]);
    const cy = 2 * (z * rows[f] - x * rows[f + 2]);
    const cz = 2 * (x * rows[f + 1] - y * rows[f]);
    rows[f] += w * cx + y * cz - z * cy;
    rows[f + 1] += w * cy + z * cx - x * cz;
    rows[f + 2] += w * cz + x * cy - y * cx;
  }
}

/** Writes into each tick the mean force and rotation rate over `widthMs` around it, with straight lines between rows. */
function fillMeans(ticks: MotionBatch, firstTick: number, widthMs: number, rows: MotionBatch): void {
  let before = 0;
  for (let tick = firstTick * MOTION_STRIDE; tick < ticks.length; tick += 2 * MOTION_STRIDE) {
    const fromT = Math.max(ticks[tick] - widthMs / 2, rows[0]);
    const toT = Math.min(ticks[tick] + widthMs / 2, rows[rows.length - MOTION_STRIDE]);
    while (rows[before + MOTION_STRIDE] < fromT) before += MOTION_STRIDE;
    for (let a = before, b = a + MOTION_STRIDE; rows[a] < toT; a = b, b += MOTION_STRIDE) {
      const startT = Math.max(rows[a], fromT);
      const endT = Math.min(rows[b], toT);
      const weight = (endT - startT) / (toT - fromT);
      const bWeight = (weight * ((startT + endT) / 2 - rows[a])) / (rows[b] - rows[a]);
      for (let i = 1; i < MOTION_QUAT; i++) ticks[tick + i] += (weight - bWeight) * rows[a + i] + bWeight * rows[b + i];
    }
  }
}

/** A frame's ends take the force as it was measured, since a mean hides the shaking that tells snow from a cabin. */
function keepShaking(ticks: MotionBatch, rows: MotionBatch): void {
  for (let tick = 0, row = 0; tick < ticks.length; tick += 2 * MOTION_STRIDE) {
    while (rows[row] < ticks[tick]) row += MOTION_STRIDE;
    for (let i = MOTION_ACC; i < MOTION_GYRO; i++) ticks[tick + i] = rows[row + i];
  }
}

function fillAttitudes(ticks: MotionBatch, rows: MotionBatch): void {
  for (let tick = 0, a = 0; tick < ticks.length; tick += MOTION_STRIDE) {
    while (rows[a + MOTION_STRIDE] < ticks[tick]) a += MOTION_STRIDE;
    const b = a + MOTION_STRIDE;
    const share = (ticks[tick] - rows[a]) / (rows[b] - rows[a]);
    // An attitude and its negative are the same.
    let agreement = 0;
    for (let i = MOTION_QUAT; i < MOTION_STRIDE; i++) agreement += rows[a + i] * rows[b + i];
    const bShare = agreement < 0 ? -share : share;
    for (let i = MOTION_QUAT; i < MOTION_STRIDE; i++)
      ticks[tick + i] = (1 - share) * rows[a + i] + bShare * rows[b + i];
  }
}

/** One unbroken stretch, over its whole frames. One that is too slow or too short to gain by it stays as it is. */
function thinStretch(stretch: MotionBatch): MotionBatch {
  const firstFrame = Math.ceil(stretch[0] / FRAME_MS);
  const tickCount = 2 * (Math.floor(stretch[stretch.length - MOTION_STRIDE] / FRAME_MS) - firstFrame) + 1;
  if (!(tickCount > 1 && tickCount * MOTION_STRIDE < stretch.length)) return stretch;

  const ticks = new Float64Array(tickCount * MOTION_STRIDE);
  for (let tick = 0; tick < tickCount; tick++) ticks[tick * MOTION_STRIDE] = firstFrame * FRAME_MS + tick * STEP_MS;
  let hasAttitude = true;
  for (let i = MOTION_QUAT; i < stretch.length; i += MOTION_STRIDE) hasAttitude &&= !Number.isNaN(stretch[i]);
  const rows = stretch.slice();
  // In the ground's axes, because a phone that rattles as it is jolted has another mean in its own.
  if (hasAttitude) rotateForces(rows, 1);
  fillAttitudes(ticks, rows);
  fillMeans(ticks, 0, STEP_MS, rows);
  fillMeans(ticks, 1, FRAME_MS, rows);
  keepShaking(ticks, rows);
  // A frame's middle row makes up for its two ends, so that straight lines through the three have the frame's mean.
  for (let middle = MOTION_STRIDE; middle < ticks.length; middle += 2 * MOTION_STRIDE) {
    for (let i = middle + 1; i < middle + MOTION_QUAT; i++) {
      ticks[i] = 2 * ticks[i] - (ticks[i - MOTION_STRIDE] + ticks[i + MOTION_STRIDE]) / 2;
    }
  }
  if (hasAttitude) rotateForces(ticks, -1);
  return ticks;
}

export function thinMotion(motion: MotionBatch): MotionBatch {
  const thinned = new Float64Array(motion.length);
  let length = 0;
  for (let first = 0, end = MOTION_STRIDE; first < motion.length; first = end, end += MOTION_STRIDE) {
    while (motion[end] - motion[end - MOTION_STRIDE] <= MAX_STEP_MS) end += MOTION_STRIDE;
    const kept = thinStretch(motion.subarray(first, end));
    thinned.set(kept, length);
    length += kept.length;
  }
  return thinned.subarray(0, length);
}
