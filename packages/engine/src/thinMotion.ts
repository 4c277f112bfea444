// Thins motion to two rows for each frame in which turns are found, such that the thinned rows give the same frames.
import { quat, vec3 } from 'gl-matrix';
import { FRAME_MS, FRAME_S, toFrames, type Frames } from './motion/frames';
import { MOTION_ACC, MOTION_GYRO, MOTION_QUAT, MOTION_STRIDE, type MotionBatch } from './samples';
import { joinSamples } from './sampleSlices';

// Metro reads an import through a getter, which is too slow for a loop over every sample.
const STRIDE = MOTION_STRIDE;
const ACC = MOTION_ACC;
const GYRO = MOTION_GYRO;
const QUAT = MOTION_QUAT;
const { conjugate, dot, multiply, normalize, set } = quat;
const { transformQuat } = vec3;

const STEP_MS = FRAME_MS / 2;
const STEP_S = FRAME_S / 2;

/** One thinned row. The force and the rate are in the phone's axes. Rows are filled again and again, for speed. */
interface Row {
  forceMps2: vec3;
  rateRadS: vec3;
  attitude: quat;
  /** The force in ground axes. */
  groundMps2: vec3;
}

function emptyRow(): Row {
  return { forceMps2: [0, 0, 0], rateRadS: [0, 0, 0], attitude: [0, 0, 0, 1], groundMps2: [0, 0, 0] };
}

/** A frame's ends keep what was measured next, since a mean hides the shaking that tells snow from a cabin. */
function readBoundary(row: Row, rows: MotionBatch, { attitudes, boundaryRows }: Frames, boundary: number): void {
  const { forceMps2, rateRadS, attitude } = row;
  for (let axis = 0, offset = boundaryRows[boundary]; axis < 3; axis++) {
    forceMps2[axis] = rows[offset + ACC + axis];
    rateRadS[axis] = rows[offset + GYRO + axis];
  }
  const first = 4 * boundary;
  normalize(
    attitude,
    set(attitude, attitudes[first + 1], attitudes[first + 2], attitudes[first + 3], attitudes[first]),
  );
  transformQuat(row.groundMps2, forceMps2, attitude);
}

/** The rate halfway that carries the phone from one attitude to the next, in two steps at the mean of their rates. */
function fillRate({ rateRadS, attitude: turn }: Row, { rateRadS: from, attitude }: Row, end: Row): void {
  multiply(turn, conjugate(turn, attitude), end.attitude);
  // The mean rate along the axis of the turn, from the first terms of its angle over the sine of half of it.
  const scale = (turn[3] < 0 ? -3 : 3) / (2 + Math.abs(turn[3])) / STEP_S;
  const x = scale * turn[0];
  const y = scale * turn[1];
  const z = scale * turn[2];
  const to = end.rateRadS;
  // Two rotations do not simply add: their cross product comes on top, and is taken back here.
  const changeX = ((to[0] - from[0]) * STEP_S) / 4;
  const changeY = ((to[1] - from[1]) * STEP_S) / 4;
  const changeZ = ((to[2] - from[2]) * STEP_S) / 4;
  rateRadS[0] = 2 * x - (from[0] + to[0]) / 2 - (y * changeZ - z * changeY);
  rateRadS[1] = 2 * y - (from[1] + to[1]) / 2 - (z * changeX - x * changeZ);
  rateRadS[2] = 2 * z - (from[2] + to[2]) / 2 - (x * changeY - y * changeX);
}

/** The attitude halfway: between those at the ends where it is stored, and otherwise where the rates will put it. */
function fillAttitude({ attitude, rateRadS }: Row, start: Row, end: Row, isLevel: boolean): void {
  if (isLevel) {
    const sign = dot(start.attitude, end.attitude) < 0 ? -1 : 1;
    for (let i = 0; i < 4; i++) attitude[i] = start.attitude[i] + sign * end.attitude[i];
  } else {
    for (let axis = 0; axis < 3; axis++) attitude[axis] = ((start.rateRadS[axis] + rateRadS[axis]) * STEP_S) / 4;
    attitude[3] = 1;
    multiply(attitude, start.attitude, attitude);
  }
  normalize(attitude, attitude);
}

function write(thinned: MotionBatch, offset: number, t: number, row: Row, isLevel: boolean): void {
  const { forceMps2, rateRadS, attitude } = row;
  thinned[offset] = t;
  for (let axis = 0; axis < 3; axis++) {
    thinned[offset + ACC + axis] = forceMps2[axis];
    thinned[offset + GYRO + axis] = rateRadS[axis];
    if (isLevel) thinned[offset + QUAT + 1 + axis] = attitude[axis];
  }
  if (isLevel) thinned[offset + QUAT] = attitude[3];
}

/** One unbroken piece, in parts. One that is too slow or too short to gain by it stays as it is. */
function thinPiece(rows: MotionBatch, frames: Frames): MotionBatch[] {
  const { startT, firstSampleT, lastSampleT, sampleCount, forcesMps2, boundaryRows, isLevel } = frames;
  const [firstRow, lastRow] = [boundaryRows[0], boundaryRows[boundaryRows.length - 1]];
  const originT = startT - STEP_MS;
  const [first, last] = [
    Math.ceil((firstSampleT - originT) / FRAME_MS),
    Math.floor((lastSampleT - originT) / FRAME_MS),
  ];
  const count = 2 * (last - first) + 1;
  if (count <= 1 || count >= sampleCount) return [rows.subarray(firstRow, lastRow + STRIDE)];

  const thinned = new Float64Array(count * STRIDE).fill(NaN);
  const [middle, evenEnd, oddEnd] = [emptyRow(), emptyRow(), emptyRow()];
  const inverse: quat = [0, 0, 0, 1];
  for (let boundary = first, offset = 0; boundary <= last; boundary++, offset += 2 * STRIDE) {
    const t = originT + boundary * FRAME_MS;
    const start = boundary % 2 ? evenEnd : oddEnd;
    const end = boundary % 2 ? oddEnd : evenEnd;
    readBoundary(end, rows, frames, boundary);
    write(thinned, offset, t, end, isLevel);
    if (boundary === first) continue;

    fillRate(middle, start, end);
    fillAttitude(middle, start, end, isLevel);
    // The middle row makes up for the two ends, so that the three have the frame's mean force in ground axes.
    for (let axis = 0; axis < 3; axis++) {
      const endsMps2 = (start.groundMps2[axis] + end.groundMps2[axis]) / 2;
      middle.groundMps2[axis] = 2 * forcesMps2[3 * (boundary - 1) + axis] - endsMps2;
    }
    transformQuat(middle.forceMps2, middle.groundMps2, conjugate(inverse, middle.attitude));
    write(thinned, offset - STRIDE, t - STEP_MS, middle, isLevel);
  }
  // Its first and last row stay too, so that the piece has as many frames as before.
  const head = rows.subarray(firstRow, first > 0 ? firstRow + STRIDE : firstRow);
  const tail = rows.subarray(lastRow, lastSampleT > originT + last * FRAME_MS ? lastRow + STRIDE : lastRow);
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
  const pieces = toFrames(motion);
  const parts = pieces.length > 0 ? pieces.flatMap((frames) => thinPiece(motion, frames)) : firstOfFrames(motion);
  return joinSamples(parts.map((part) => ({ motion: part }))).motion;
}
