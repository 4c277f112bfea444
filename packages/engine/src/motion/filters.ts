// Zero-lag filters over evenly spaced frames. None changes its input.

/** The damping of the two sections of a fourth-order Butterworth filter. */
const DAMPINGS = [2 * Math.cos(Math.PI / 8), 2 * Math.cos((3 * Math.PI) / 8)];
/** Slow means are taken over blocks of this many frames, which is several times less work. The loops are unrolled for it. */
export const BLOCK_FRAMES = 5;

function section(warped: number, damping: number): [gain: number, a1: number, a2: number] {
  const squared = warped * warped;
  const scale = 1 / (1 + damping * warped + squared);
  return [squared * scale, 2 * (squared - 1) * scale, (1 - damping * warped + squared) * scale];
}

function runButterworth(values: Float64Array, cutoff: number, step: 1 | -1): void {
  const warped = Math.tan(Math.PI * cutoff);
  const [gainA, a1, a2] = section(warped, DAMPINGS[0]);
  const [gainB, b1, b2] = section(warped, DAMPINGS[1]);
  const end = step === 1 ? values.length : -1;
  let za1 = 0;
  let za2 = 0;
  let zb1 = 0;
  let zb2 = 0;
  for (let i = step === 1 ? 0 : values.length - 1; i !== end; i += step) {
    const inA = gainA * values[i];
    const outA = inA + za1;
    za1 = inA + inA - a1 * outA + za2;
    za2 = inA - a2 * outA;
    const inB = gainB * outA;
    const outB = inB + zb1;
    zb1 = inB + inB - b1 * outB + zb2;
    zb2 = inB - b2 * outB;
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

/** The mean of `a` times `b` over each block. */
export function blockMeans(a: Float64Array, b: Float64Array): Float64Array {
  const count = a.length;
  const blocks = new Float64Array(Math.ceil(count / BLOCK_FRAMES));
  let i = 0;
  let block = 0;
  for (; i + BLOCK_FRAMES <= count; i += BLOCK_FRAMES) {
    const sum = a[i] * b[i] + a[i + 1] * b[i + 1] + a[i + 2] * b[i + 2] + a[i + 3] * b[i + 3] + a[i + 4] * b[i + 4];
    blocks[block++] = sum / BLOCK_FRAMES;
  }
  for (; i < count; i++) blocks[block] += (a[i] * b[i]) / BLOCK_FRAMES;
  return blocks;
}

function boxMean(values: Float64Array, reach: number): Float64Array {
  const count = values.length;
  const means = new Float64Array(count);
  const width = 2 * reach + 1;
  let sum = 0;
  for (let i = 0; i < reach && i < count; i++) sum += values[i];
  for (let i = 0; i < count; i++) {
    if (i + reach < count) sum += values[i + reach];
    means[i] = sum / width;
    if (i >= reach) sum -= values[i - reach];
  }
  return means;
}

/**
 * Smooths blocks under a bell about `widthFrames` wide.
 * Blocks beyond the ends count as 0, which cancels in a ratio or a direction.
 */
export function bell(blocks: Float64Array, widthFrames: number): Float64Array {
  const reach = Math.round(widthFrames / BLOCK_FRAMES / 2);
  return boxMean(boxMean(boxMean(blocks, reach), reach), reach);
}

/** From blocks back to `count` frames, along straight lines between the blocks' middles. */
export function perFrame(blocks: Float64Array, count: number): Float64Array {
  const middle = (BLOCK_FRAMES - 1) / 2;
  const last = blocks.length - 1;
  const frames = new Float64Array(blocks.length * BLOCK_FRAMES).fill(blocks[0], 0, middle);
  for (let block = 0, i = middle; block < last; block++, i += BLOCK_FRAMES) {
    const value = blocks[block];
    const step = (blocks[block + 1] - value) / BLOCK_FRAMES;
    frames[i] = value;
    frames[i + 1] = value + step;
    frames[i + 2] = value + 2 * step;
    frames[i + 3] = value + 3 * step;
    frames[i + 4] = value + 4 * step;
  }
  return frames.fill(blocks[last], last * BLOCK_FRAMES + middle).subarray(0, count);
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
