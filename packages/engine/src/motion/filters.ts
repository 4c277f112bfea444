// Zero-lag filters over evenly spaced frames. None changes its input.

/** The damping of the two sections of a fourth-order Butterworth filter. */
const DAMPINGS = [2 * Math.cos(Math.PI / 8), 2 * Math.cos((3 * Math.PI) / 8)];
/** Slow sums are taken over blocks of this many frames, which is several times less work. */
const BLOCK_FRAMES = 5;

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

function boxMean(values: number[], reach: number): number[] {
  const count = values.length;
  const means: number[] = [];
  let sum = 0;
  for (let i = -reach; i < count; i++) {
    if (i + reach < count) sum += values[i + reach];
    if (i > reach) sum -= values[i - reach - 1];
    if (i >= 0) means.push(sum / (2 * reach + 1));
  }
  return means;
}

/**
 * The mean of `a` times `b` around each frame, under a bell about `widthFrames` wide. Several widths add their means.
 * Frames beyond the ends count as 0, which cancels in a ratio or a direction.
 */
export function localMean(a: Float64Array, b: Float64Array, ...widthFrames: number[]): Float64Array {
  const count = a.length;
  const blocks: number[] = [];
  for (let i = 0; i < count;) {
    let sum = 0;
    for (const end = i + BLOCK_FRAMES < count ? i + BLOCK_FRAMES : count; i < end; i++) sum += a[i] * b[i];
    blocks.push(sum / BLOCK_FRAMES);
  }
  const smooth = widthFrames
    .map((width) => Math.round(width / BLOCK_FRAMES / 2))
    .map((reach) => boxMean(boxMean(boxMean(blocks, reach), reach), reach))
    .reduce((sums, means) => sums.map((sum, block) => sum + means[block]));

  const means = new Float64Array(count);
  const middle = (BLOCK_FRAMES - 1) / 2;
  means.fill(smooth[0], 0, middle);
  for (let block = 0, i = middle; i < count; block++) {
    let value = smooth[block];
    const step = block + 1 < smooth.length ? (smooth[block + 1] - value) / BLOCK_FRAMES : 0;
    for (const end = i + BLOCK_FRAMES < count ? i + BLOCK_FRAMES : count; i < end; i++, value += step) means[i] = value;
  }
  return means;
}

/** The same signal, `frames` later. */
export function delay(values: Float64Array, frames: number): Float64Array {
  const delayed = new Float64Array(values.length).fill(values[0], 0, frames);
  delayed.set(values.subarray(0, values.length - frames), frames);
  return delayed;
}
