const { round } = Math;

/** Never returns -0, which would not survive JSON. */
export function roundTo(value: number, stepsPerUnit: number): number {
  return round(value * stepsPerUnit) / stepsPerUnit + 0;
}

function middleOf(sorted: ArrayLike<number>, count: number): number | null {
  return count === 0 ? null : (sorted[(count - 1) >> 1] + sorted[count >> 1]) / 2;
}

/** Leaves out NaN, and is null for no values. d3's own fills a typed array from a generator, which Hermes 0.12 can't. */
export function median(values: readonly number[]): number | null {
  // A typed array sorts without a callback, and puts NaN last.
  const sorted = new Float64Array(values).sort();
  let count = sorted.length;
  while (count > 0 && Number.isNaN(sorted[count - 1])) count--;
  return middleOf(sorted, count);
}

/** The median of the first `count` values, which it sorts. It allocates nothing, since it runs for every fix. */
export function medianInPlace(values: number[], count: number): number | null {
  for (let sorted = 1; sorted < count; sorted++) {
    const value = values[sorted];
    let i = sorted;
    for (let before: number; i > 0 && (before = values[i - 1]) > value; i--) values[i] = before;
    if (i < sorted) values[i] = value;
  }
  return middleOf(values, count);
}
