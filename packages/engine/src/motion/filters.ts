// Zero-lag filters over evenly spaced frames. None changes its input.

/** The damping of the two sections of a fourth-order Butterworth filter. */
const SECTION_DAMPINGS = [2 * Math.cos(Math.PI / 8), 2 * Math.cos((3 * Math.PI) / 8)];

function runSection(values: Float64Array, warped: number, damping: number, step: 1 | -1): void {
  const scale = 1 / (1 + damping * warped + warped * warped);
  const b = warped * warped * scale;
  const a1 = 2 * (warped * warped - 1) * scale;
  const a2 = (1 - damping * warped + warped * warped) * scale;
  const end = step === 1 ? values.length : -1;
  let z1 = 0;
  let z2 = 0;
  for (let i = step === 1 ? 0 : values.length - 1; i !== end; i += step) {
    const x = b * values[i];
    const y = x + z1;
    z1 = x + x - a1 * y + z2;
    z2 = x - a2 * y;
    values[i] = y;
  }
}

/** A fourth-order Butterworth low-pass, run forwards and backwards. `cutoff` is a share of the frame rate. */
export function lowPass(values: Float64Array, cutoff: number): Float64Array {
  const warped = Math.tan(Math.PI * cutoff);
  // The forward pass rings on past the last frame, and the backward pass needs that tail.
  const padded = new Float64Array(values.length + Math.ceil(2 / cutoff));
  padded.set(values);
  for (const damping of SECTION_DAMPINGS) runSection(padded, warped, damping, 1);
  for (const damping of SECTION_DAMPINGS) runSection(padded, warped, damping, -1);
  return padded.subarray(0, values.length);
}

function boxSum(values: Float64Array, reach: number): Float64Array {
  const count = values.length;
  const sums = new Float64Array(count);
  let sum = 0;
  for (let i = -reach; i < count; i++) {
    if (i + reach < count) sum += values[i + reach];
    if (i > reach) sum -= values[i - reach - 1];
    if (i >= 0) sums[i] = sum;
  }
  return sums;
}

/** A bell-weighted sum around each frame. It is not normalised: use it in ratios and directions. */
export function bellSum(values: Float64Array, widthFrames: number): Float64Array {
  const reach = Math.round(widthFrames / 2);
  return boxSum(boxSum(boxSum(values, reach), reach), reach);
}
