/** A piece's length is not known ahead, so its arrays start with room for this many boundaries, and grow. */
const FIRST_ROOM = 1024;

/** The arrays of a piece of motion, which `Frames` describes. */
export interface FrameArrays {
  /** x, y, z of each frame in turn. */
  forcesMps2: Float64Array;
  /** At each boundary of the frames, so one more than there are frames: w, x, y, z in turn. */
  attitudes: Float64Array;
  /** For each boundary, the offset of the sample at or after it. The last is that of the last sample. */
  boundaryRows: Float64Array;
}

/** Frames as they are being found. */
export interface FrameLog extends FrameArrays {
  boundaries: number;
}

export function emptyLog(): FrameLog {
  return {
    boundaries: 0,
    forcesMps2: new Float64Array(3 * FIRST_ROOM),
    attitudes: new Float64Array(4 * FIRST_ROOM),
    boundaryRows: new Float64Array(FIRST_ROOM),
  };
}

function doubled(values: Float64Array): Float64Array {
  const grown = new Float64Array(2 * values.length);
  grown.set(values);
  return grown;
}

export function addBoundary(log: FrameLog, row: number, w: number, x: number, y: number, z: number): void {
  const index = log.boundaries++;
  if (index === log.boundaryRows.length) {
    log.forcesMps2 = doubled(log.forcesMps2);
    log.attitudes = doubled(log.attitudes);
    log.boundaryRows = doubled(log.boundaryRows);
  }
  const { attitudes } = log;
  log.boundaryRows[index] = row;
  attitudes[4 * index] = w;
  attitudes[4 * index + 1] = x;
  attitudes[4 * index + 2] = y;
  attitudes[4 * index + 3] = z;
}

/** Sets the force of the frame that begins at the newest boundary. */
export function setForce({ forcesMps2, boundaries }: FrameLog, x: number, y: number, z: number): void {
  forcesMps2[3 * boundaries - 3] = x;
  forcesMps2[3 * boundaries - 2] = y;
  forcesMps2[3 * boundaries - 1] = z;
}

export function arraysOf({ boundaries, forcesMps2, attitudes, boundaryRows }: FrameLog): FrameArrays {
  return {
    forcesMps2: forcesMps2.subarray(0, 3 * (boundaries - 1)),
    attitudes: attitudes.subarray(0, 4 * boundaries),
    boundaryRows: boundaryRows.subarray(0, boundaries),
  };
}
