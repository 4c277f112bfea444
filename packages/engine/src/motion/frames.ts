import { MOTION_ACC, MOTION_GYRO, MOTION_QUAT, MOTION_STRIDE, type MotionBatch } from '../samples';
import { BLOCK_FRAMES } from './filters';
import { addBoundary, arraysOf, emptyLog, type FrameArrays } from './frameLog';

/** Turns are found at 10 Hz, whatever the phone's rate. Averaging down to it removes most of the shaking. */
export const FRAME_MS = 100;
export const FRAME_S = FRAME_MS / 1000;
export const BLOCK_MS = BLOCK_FRAMES * FRAME_MS;
/** A longer silence is a gap: the shortest turn could hide in it. */
export const MAX_STEP_MS = 600;

/** Far beyond the range of any phone's sensors (16 g and 35 rad/s an axis), so a larger reading is corrupt. */
const MAX_FORCE_MPS2 = 500;
const MAX_RATE_RAD_S = 100;
/** An attitude has length 1. One whose squared length is this far off is corrupt. */
const MAX_ATTITUDE_ERROR = 0.1;
/** The phone's own attitude is used when at least this share of the samples has it. */
const ATTITUDE_SHARE = 0.9;

/** One unbroken piece of motion as means over even frames, in ground axes: those that its attitude refers to. */
export interface Frames extends FrameArrays {
  /** The middle of the first frame. */
  startT: number;
  /** True where the attitude is the phone's own, whose z is close to up. */
  isLevel: boolean;
  firstSampleT: number;
  lastSampleT: number;
  sampleCount: number;
}

/** Every seventh sample is enough to tell, and falls in step with no sensor's rate. */
function mostHaveAttitude(rows: MotionBatch): boolean {
  let seen = 0;
  let count = 0;
  for (let i = MOTION_QUAT, step = 7 * MOTION_STRIDE, end = rows.length; i < end; i += step, seen++) {
    // False for NaN, which stands for no attitude, for too large a value, and for the zeros that some loggers write.
    if (rows[i] <= 2 && (rows[i] !== 0 || rows[i + 1] !== 0 || rows[i + 2] !== 0 || rows[i + 3] !== 0)) count++;
  }
  return count > ATTITUDE_SHARE * seen;
}

/**
 * Reads from offset `from` up to the next gap, passing over repeated and corrupt samples. This loop sees every sample of
 * a run, so it reads each number once and writes the quaternion products out.
 *
 * Without the phone's attitude it integrates the gyroscope, from how the phone lay at first. That drifts slowly, and
 * `riderMotion` finds the vertical in it. The usual pull towards the accelerometer is left out on purpose: it takes a
 * rider's lean for level, and so erases the turn.
 */
function readPiece(rows: MotionBatch, from: number, isLevel: boolean): { frames: Frames | null; next: number } {
  // Metro reads an import through a getter, which is too slow for a loop over every sample.
  const stride = MOTION_STRIDE;
  const acc = MOTION_ACC;
  const turn = isLevel ? MOTION_QUAT + 1 : MOTION_GYRO;
  const frameMs = FRAME_MS;
  const maxStepMs = MAX_STEP_MS;
  const mostForce = MAX_FORCE_MPS2 ** 2;
  const leastTurn = isLevel ? 1 - MAX_ATTITUDE_ERROR : 0;
  const mostTurn = isLevel ? 1 + MAX_ATTITUDE_ERROR : MAX_RATE_RAD_S ** 2;
  const logBoundary = addBoundary;
  const log = emptyLog();
  let lastT = -Infinity;
  let lastRow = 0;
  let sampleCount = 0;
  let frameEndT = 0;
  let lastW = 1;
  let lastX = 0;
  let lastY = 0;
  let lastZ = 0;
  let lastRateX = 0;
  let lastRateY = 0;
  let lastRateZ = 0;
  let lastForceX = 0;
  let lastForceY = 0;
  let lastForceZ = 0;
  let sumX = 0;
  let sumY = 0;
  let sumZ = 0;
  let row = from - stride;
  // Hermes copies every variable at each way out of a loop, so each loop has only one.
  for (const end = rows.length; ;) {
    // The attitude, or with no `w` the rotation rate.
    let t: number, feltX: number, feltY: number, feltZ: number, w: number, x: number, y: number, z: number;
    let isFound: boolean;
    do {
      row += stride;
      const offset = row < end ? row : from;
      t = rows[offset];
      const feltAt = offset + acc;
      const turnAt = offset + turn;
      feltX = rows[feltAt];
      feltY = rows[feltAt + 1];
      feltZ = rows[feltAt + 2];
      w = isLevel ? rows[turnAt - 1] : 0;
      x = rows[turnAt];
      y = rows[turnAt + 1];
      z = rows[turnAt + 2];
      const force = feltX * feltX + feltY * feltY + feltZ * feltZ;
      const squared = w * w + x * x + y * y + z * z;
      // Each comparison is false for NaN.
      isFound = row >= end || (t > lastT && force < mostForce && squared >= leastTurn && squared < mostTurn);
    } while (!isFound);
    const stepMs = row >= end ? Infinity : sampleCount > 0 ? t - lastT : 0;
    if (stepMs > maxStepMs) break;

    if (!isLevel) {
      // Half the angle turned at the mean of the two rates.
      const scale = stepMs / 4000;
      const halfX = scale * (x + lastRateX);
      const halfY = scale * (y + lastRateY);
      const halfZ = scale * (z + lastRateZ);
      lastRateX = x;
      lastRateY = y;
      lastRateZ = z;
      // The first terms of half / tan(half).
      const halfW = 1 - (halfX * halfX + halfY * halfY + halfZ * halfZ) / 3;
      w = lastW * halfW - lastX * halfX - lastY * halfY - lastZ * halfZ;
      x = lastX * halfW + lastW * halfX + lastY * halfZ - lastZ * halfY;
      y = lastY * halfW + lastW * halfY + lastZ * halfX - lastX * halfZ;
      z = lastZ * halfW + lastW * halfZ + lastX * halfY - lastY * halfX;
      const squared = w * w + x * x + y * y + z * z;
      // Near 1, a step of Newton's method is as good as the square root, and much cheaper on Hermes.
      const toUnit = squared < 1.001 ? (3 - squared) / 2 : 1 / Math.sqrt(squared);
      w *= toUnit;
      x *= toUnit;
      y *= toUnit;
      z *= toUnit;
    }

    const crossX = y * feltZ - z * feltY;
    const crossY = z * feltX - x * feltZ;
    const crossZ = x * feltY - y * feltX;
    // Half the rotated force, ready to be averaged with the sample before.
    const forceX = feltX / 2 + w * crossX + y * crossZ - z * crossY;
    const forceY = feltY / 2 + w * crossY + z * crossX - x * crossZ;
    const forceZ = feltZ / 2 + w * crossZ + x * crossY - y * crossX;

    sampleCount += 1;
    if (sampleCount === 1) {
      // Frames sit on the clock's tenths, so that they do not depend on where a run was cut.
      frameEndT = (Math.floor(t / frameMs) + 1) * frameMs;
      logBoundary(log, 0, 0, 0, row, w, x, y, z);
    }
    let leftMs = stepMs;
    for (; frameEndT <= t; frameEndT += frameMs) {
      const partMs = leftMs - (t - frameEndT);
      // The force runs straight from sample to sample. One mean for the whole step would blur samples that fall between
      // the tenths, and blurred shaking passes for a hand.
      const partShare = partMs / leftMs;
      const endX = lastForceX + partShare * (forceX - lastForceX);
      const endY = lastForceY + partShare * (forceY - lastForceY);
      const endZ = lastForceZ + partShare * (forceZ - lastForceZ);
      leftMs -= partMs;
      const share = 1 - leftMs / stepMs;
      // An attitude and its negative are the same, hence the sign.
      const rest = w * lastW + x * lastX + y * lastY + z * lastZ < 0 ? share - 1 : 1 - share;
      logBoundary(
        log,
        (sumX + partMs * (endX + lastForceX)) / frameMs,
        (sumY + partMs * (endY + lastForceY)) / frameMs,
        (sumZ + partMs * (endZ + lastForceZ)) / frameMs,
        row,
        share * w + rest * lastW,
        share * x + rest * lastX,
        share * y + rest * lastY,
        share * z + rest * lastZ,
      );
      sumX = sumY = sumZ = 0;
      lastForceX = endX;
      lastForceY = endY;
      lastForceZ = endZ;
    }
    sumX += leftMs * (forceX + lastForceX);
    sumY += leftMs * (forceY + lastForceY);
    sumZ += leftMs * (forceZ + lastForceZ);
    lastT = t;
    lastRow = row;
    lastW = w;
    lastX = x;
    lastY = y;
    lastZ = z;
    lastForceX = forceX;
    lastForceY = forceY;
    lastForceZ = forceZ;
  }
  if (sampleCount === 0) return { frames: null, next: row };

  if (lastT > frameEndT - frameMs) {
    logBoundary(log, sumX / frameMs, sumY / frameMs, sumZ / frameMs, lastRow, lastW, lastX, lastY, lastZ);
  }
  const firstSampleT = rows[log.boundaryRows[0]];
  const startT = (Math.floor(firstSampleT / frameMs) + 0.5) * frameMs;
  return { frames: { startT, isLevel, firstSampleT, lastSampleT: lastT, sampleCount, ...arraysOf(log) }, next: row };
}

/** The unbroken pieces of motion in time order. None where there is neither an attitude nor a gyroscope. */
export function toFrames(rows: MotionBatch): Frames[] {
  const isLevel = mostHaveAttitude(rows);
  const pieces: Frames[] = [];
  for (let from = 0; from < rows.length;) {
    const { frames, next } = readPiece(rows, from, isLevel);
    if (frames) pieces.push(frames);
    from = next;
  }
  return pieces;
}
