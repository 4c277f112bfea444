import { MOTION_ACC, MOTION_GYRO, MOTION_QUAT, MOTION_STRIDE, type MotionBatch } from '../samples';

// Metro reads an import through a getter, which is too slow for a loop over every sample.
const STRIDE = MOTION_STRIDE;
const ACC = MOTION_ACC;
const GYRO = MOTION_GYRO;
const QUAT = MOTION_QUAT;

/** A longer silence is a gap: the shortest turn could hide in it. */
export const MAX_STEP_MS = 600;
/** Far beyond the range of any phone's sensors (16 g and 35 rad/s an axis), so a larger reading is corrupt. */
const MAX_FORCE_MS2 = 500;
const MAX_RATE_RAD_S = 100;
/** The phone's own attitude is used when at least this share of the samples has it. */
const ATTITUDE_SHARE = 0.9;

interface UsableMotion {
  /** Unbroken stretches of sound samples, each with a rising time. */
  stretches: MotionBatch[];
  /** Otherwise the attitude must come from the gyroscope. */
  hasAttitude: boolean;
}

/** Every seventh sample is enough to tell, and falls in step with no sensor's rate. */
function mostHaveAttitude(rows: MotionBatch): boolean {
  let seen = 0;
  let count = 0;
  for (let i = QUAT, end = rows.length; i < end; i += 7 * STRIDE, seen++) if (rows[i] <= 2) count++;
  return count > ATTITUDE_SHARE * seen;
}

/** Drops repeated and corrupt samples from `rows`, in place, and splits the rest at gaps. */
export function usableMotion(rows: MotionBatch): UsableMotion {
  const hasAttitude = mostHaveAttitude(rows);
  const stretches: MotionBatch[] = [];
  const turnColumn = hasAttitude ? QUAT : GYRO;
  const mostForce = MAX_FORCE_MS2 ** 2;
  // An attitude has length 1.
  const [leastTurn, mostTurn] = hasAttitude ? [0.9, 1.1] : [0, MAX_RATE_RAD_S ** 2];
  let from = 0;
  let kept = 0;
  let lastT = -Infinity;
  for (let i = 0, end = rows.length; i < end; i += STRIDE) {
    const t = rows[i];
    const fx = rows[i + ACC];
    const fy = rows[i + ACC + 1];
    const fz = rows[i + ACC + 2];
    const at = i + turnColumn;
    const a = rows[at];
    const b = rows[at + 1];
    const c = rows[at + 2];
    const d = hasAttitude ? rows[at + 3] : 0;
    const squared = a * a + b * b + c * c + d * d;
    // Each comparison is false for NaN.
    const isSound = fx * fx + fy * fy + fz * fz < mostForce && squared >= leastTurn && squared < mostTurn;
    if (!isSound || t === lastT) continue;

    if (t - lastT > MAX_STEP_MS && kept > from) {
      stretches.push(rows.subarray(from, kept));
      from = kept;
    }
    if (kept < i) rows.copyWithin(kept, i, i + STRIDE);
    kept += STRIDE;
    lastT = t;
  }
  if (kept > from) stretches.push(rows.subarray(from, kept));
  return { stretches, hasAttitude };
}
