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
  room: number;
}

export function emptyLog(): FrameLog {
  return {
    boundaries: 0,
    room: FIRST_ROOM,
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

/** Adds a boundary, with the force of the frame that it ends. The first ends none, and its force is not used. */
export function addBoundary(
  log: FrameLog,
  forceX: number,
  forceY: number,
  forceZ: number,
  row: number,
  w: number,
  x: number,
  y: number,
  z: number,
): void {
  const index = log.boundaries++;
  if (index === log.room) {
    log.room *= 2;
    log.forcesMps2 = doubled(log.forcesMps2);
    log.attitudes = doubled(log.attitudes);
    log.boundaryRows = doubled(log.boundaryRows);
  }
  const { forcesMps2, attitudes } = log;
  const forceAt = 3 * index;
  const attitudeAt = 4 * index;
  log.boundaryRows[index] = row;
  forcesMps2[forceAt] = forceX;
  forcesMps2[forceAt + 1] = forceY;
  forcesMps2[forceAt + 2] = forceZ;
  attitudes[attitudeAt] = w;
  attitudes[attitudeAt + 1] = x;
  attitudes[attitudeAt + 2] = y;
  attitudes[attitudeAt + 3] = z;
}

export function arraysOf({ boundaries, forcesMps2, attitudes, boundaryRows }: FrameLog): FrameArrays {
  return {
    forcesMps2: forcesMps2.subarray(3, 3 * boundaries),
    attitudes: attitudes.subarray(0, 4 * boundaries),
    boundaryRows: boundaryRows.subarray(0, boundaries),
  };
}
