// Zero-lag filters over evenly spaced frames. None changes its input.

/** The damping of the two sections of a fourth-order Butterworth filter. */
const DAMPINGS = [2 * Math.cos(Math.PI / 8), 2 * Math.cos((3 * Math.PI) / 8)];
/** Slow means are taken over blocks of a second, and hold for a whole block, which is many times less work. */
export const BLOCK_FRAMES = 10;

function section(warped: number, damping: number): [gain: number, feedback1: number, feedback2: number] {
  const squared = warped * warped;
  const scale = 1 / (1 + damping * warped + squared);
  return [squared * scale, 2 * (squared - 1) * scale, (1 - damping * warped + squared) * scale];
}

function runButterworth(values: Float64Array, cutoff: number, step: 1 | -1): void {
  const warped = Math.tan(Math.PI * cutoff);
  const [gainA, feedbackA1, feedbackA2] = section(warped, DAMPINGS[0]);
  const [gainB, feedbackB1, feedbackB2] = section(warped, DAMPINGS[1]);
  const end = step === 1 ? values.length : -1;
  let stateA1 = 0;
  let stateA2 = 0;
  let stateB1 = 0;
  let stateB2 = 0;
  for (let i = step === 1 ? 0 : values.length - 1; i !== end; i += step) {
    const inA = gainA * values[i];
    const outA = inA + stateA1;
    stateA1 = inA + inA - feedbackA1 * outA + stateA2;
    stateA2 = inA - feedbackA2 * outA;
    const inB = gainB * outA;
    const outB = inB + stateB1;
    stateB1 = inB + inB - feedbackB1 * outB + stateB2;
    stateB2 = inB - feedbackB2 * outB;
    values[i] = outB;
  }
}

/** A fourth-order Butterworth low-pass, run forwards and backwards. `cutoff` is a share of the frame rate. */
export function lowPass(values: Float64Array, cutoff: number): Float64Array {
  // The forward pass rings on past the last frame, and the backward pass needs that tail.
  const padded = new Float64Array(values.length + Math.ceil(2 / cutoff));
  padded.set(values);
  runButterworth(padded, cutoff, 1);
  runButterworth(padded, cutoff, -1);
  return padded.subarray(0, values.length);
}

/**
 * Smooths blocks under a bell: three moving means in a row, each about `widthS` wide, in one pass.
 * Blocks beyond the ends count as 0, which cancels in a ratio or a direction.
 */
export function bell(blocks: Float64Array, widthS: number): Float64Array {
  const count = blocks.length;
  const reach = Math.floor(widthS / 2);
  const width = 2 * reach + 1;
  const twoWidths = 2 * width;
  const threeWidths = 3 * width;
  const lag = 3 * reach;
  const area = width ** 3;
  const means = new Float64Array(count);
  let once = 0;
  let twice = 0;
  let thrice = 0;
  for (let i = 0, end = count + lag; i < end; i++) {
    if (i < count) once += blocks[i];
    if (i >= width && i - width < count) once -= 3 * blocks[i - width];
    if (i >= twoWidths) once += 3 * blocks[i - twoWidths];
    if (i >= threeWidths) once -= blocks[i - threeWidths];
    thrice += twice += once;
    if (i >= lag) means[i - lag] = thrice / area;
  }
  return means;
}

/** How many blocks hold `frames` frames. */
export function blockCount(frames: number): number {
  return Math.ceil(frames / BLOCK_FRAMES);
}

/** The block that a frame lies in. */
export function blockOf(frame: number): number {
  return Math.floor(frame / BLOCK_FRAMES);
}

/** The same signal, `frames` later. */
export function delay(values: Float64Array, frames: number): Float64Array {
  const delayed = new Float64Array(values.length).fill(values[0], 0, frames);
  delayed.set(values.subarray(0, values.length - frames), frames);
  return delayed;
}
