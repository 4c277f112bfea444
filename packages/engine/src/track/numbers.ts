import { quantileSorted } from 'd3-array';

/** Never returns -0, which would not survive JSON. */
export function roundTo(value: number, stepsPerUnit: number): number {
  return Math.round(value * stepsPerUnit) / stepsPerUnit + 0;
}

/** Leaves out NaN, and is null for no values. d3's own fills a typed array from a generator, which Hermes 0.12 can't. */
export function median(values: readonly number[]): number | null {
  const sorted = values.filter((value) => !Number.isNaN(value)).sort((a, b) => a - b);
  return quantileSorted(sorted, 0.5) ?? null;
}

/** The median of the first `count` values, which it sorts. It allocates nothing, since it runs for every fix. */
export function medianInPlace(values: number[], count: number): number | null {
  for (let sorted = 1; sorted < count; sorted++) {
    const value = values[sorted];
    let i = sorted;
    for (let before: number; i > 0 && (before = values[i - 1]) > value; i--) values[i] = before;
    if (i < sorted) values[i] = value;
  }
  return count === 0 ? null : (values[(count - 1) >> 1] + values[count >> 1]) / 2;
}
