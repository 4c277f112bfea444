// Thins motion to two rows for each frame in which turns are found, such that the thinned rows give the same frames.
import { quat, vec3 } from 'gl-matrix';
import { FRAME_MS, FRAME_S, toFrames } from './motion/frames';
import { integrateGyroscope } from './motion/integrateGyroscope';
import { usableMotion } from './motion/stretches';
import { MOTION_ACC, MOTION_GYRO, MOTION_QUAT, MOTION_STRIDE, type MotionBatch } from './samples';
import { joinSamples } from './sampleSlices';

// Metro reads an import through a getter, which is too slow for a loop over every sample.
const STRIDE = MOTION_STRIDE;
const ACC = MOTION_ACC;
const GYRO = MOTION_GYRO;
const QUAT = MOTION_QUAT;

const STEP_MS = FRAME_MS / 2;
const STEP_S = FRAME_S / 2;
/** Rotations do not simply add, so the middle rate is found by correction. */
const ROUNDS = 4;

/** One thinned row. The force and the rate are in the phone's axes. */
interface Row {
  forceMs2: vec3;
  rateRadS: vec3;
  attitude: quat;
}

/** `attitude` after one step at the mean of two rates. */
function turned(attitude: quat, from: vec3, to: vec3): quat {
  const axis = vec3.add([0, 0, 0], from, to);
  const angleRad = (vec3.length(axis) * STEP_S) / 2;
  const turn = quat.setAxisAngle([0, 0, 0, 1], vec3.normalize(axis, axis), angleRad);
  return quat.multiply(turn, attitude, turn);
}

/** The rate halfway that carries the phone from one attitude to the next. */
function rateBetween(start: Row, end: Row): vec3 {
  const rateRadS: vec3 = [0, 0, 0];
  for (let round = 0; round < ROUNDS; round++) {
    const left = turned(turned(start.attitude, start.rateRadS, rateRadS), rateRadS, end.rateRadS);
    const [x, y, z, w] = quat.multiply(left, quat.conjugate(left, left), end.attitude);
    vec3.scaleAndAdd(rateRadS, rateRadS, [x, y, z], 2 / (w * STEP_S));
  }
  return rateRadS;
}

/** The row that makes up for a frame's two ends, so that the three have the frame's mean force, in ground axes. */
function middleOf(start: Row, end: Row, meanMs2: vec3, hasAttitude: boolean): Row {
  const rateRadS = rateBetween(start, end);
  const attitude = hasAttitude
    ? quat.slerp([0, 0, 0, 1], start.attitude, end.attitude, 0.5)
    : turned(start.attitude, start.rateRadS, rateRadS);
  const forceMs2 = vec3.scale([0, 0, 0], meanMs2, 2);
  for (const row of [start, end]) {
    vec3.scaleAndAdd(forceMs2, forceMs2, vec3.transformQuat([0, 0, 0], row.forceMs2, row.attitude), -0.5);
  }
  vec3.transformQuat(forceMs2, forceMs2, quat.conjugate([0, 0, 0, 1], attitude));
  return { forceMs2, rateRadS, attitude };
}

/** One unbroken stretch, in pieces. One that is too slow or too short to gain by it stays as it is. */
function thinStretch(rows: MotionBatch, hasAttitude: boolean): MotionBatch[] {
  const [first, last] = [Math.ceil(rows[0] / FRAME_MS), Math.floor(rows[rows.length - STRIDE] / FRAME_MS)];
  const count = 2 * (last - first) + 1;
  if (count <= 1 || count * STRIDE >= rows.length) return [rows];
  // Its first and last row stay too, so that the stretch has as many frames as before.
  const head = rows.slice(0, rows[0] < first * FRAME_MS ? STRIDE : 0);
  const tail = rows.slice(rows[rows.length - STRIDE] > last * FRAME_MS ? -STRIDE : rows.length);

  if (!hasAttitude) integrateGyroscope(rows);
  const { startT, forceMs2, attitudes } = toFrames(rows, hasAttitude);
  const thinned = new Float64Array(count * STRIDE).fill(NaN);
  function put(t: number, row: Row): void {
    const offset = ((t - first * FRAME_MS) / STEP_MS) * STRIDE;
    const [x, y, z, w] = row.attitude;
    thinned[offset] = t;
    thinned.set(row.forceMs2, offset + ACC);
    thinned.set(row.rateRadS, offset + GYRO);
    if (hasAttitude) thinned.set([w, x, y, z], offset + QUAT);
  }

  let start: Row | null = null;
  for (let t = first * FRAME_MS, i = 0; t <= last * FRAME_MS; t += FRAME_MS) {
    while (rows[i] < t) i += STRIDE;
    const boundary = (t - startT + STEP_MS) / FRAME_MS;
    const [w, x, y, z] = attitudes.subarray(4 * boundary, 4 * boundary + 4);
    // A frame's ends keep what was measured next, since a mean hides the shaking that tells snow from a cabin.
    const end: Row = {
      forceMs2: [rows[i + ACC], rows[i + ACC + 1], rows[i + ACC + 2]],
      rateRadS: [rows[i + GYRO], rows[i + GYRO + 1], rows[i + GYRO + 2]],
      attitude: quat.normalize([0, 0, 0, 1], [x, y, z, w]),
    };
    if (start) {
      const frame = boundary - 1;
      const meanMs2: vec3 = [forceMs2[0][frame], forceMs2[1][frame], forceMs2[2][frame]];
      put(t - STEP_MS, middleOf(start, end, meanMs2, hasAttitude));
    }
    put(t, end);
    start = end;
  }
  return [head, thinned, tail];
}

/** The first row of each frame. With no rotation there are no turns to find, and only the shaking is of use. */
function firstOfFrames(motion: MotionBatch): MotionBatch[] {
  const rows: MotionBatch[] = [];
  for (let i = 0; i < motion.length; i += STRIDE) {
    const isSameFrame = Math.floor(motion[i] / FRAME_MS) === Math.floor(motion[i - STRIDE] / FRAME_MS);
    if (!isSameFrame) rows.push(motion.subarray(i, i + STRIDE));
  }
  return rows;
}

/** Motion in time order, at no more than 20 Hz, in which the same turns are found. */
export function thinMotion(motion: MotionBatch): MotionBatch {
  const { stretches, hasAttitude } = usableMotion(motion.slice());
  const parts =
    stretches.length > 0 ? stretches.flatMap((rows) => thinStretch(rows, hasAttitude)) : firstOfFrames(motion);
  return joinSamples(parts.map((part) => ({ motion: part }))).motion;
}
