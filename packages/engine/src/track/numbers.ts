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

/** A median of a few values that allocates nothing, since it runs several times for every fix. */
export class SmallMedian {
  private readonly sorted: number[] = [];
  private count = 0;

  /** Unknown values are left out. */
  add(value: number | null): void {
    if (value === null) return;
    const { sorted } = this;
    let i = this.count++;
    for (; i > 0 && sorted[i - 1] > value; i--) sorted[i] = sorted[i - 1];
    sorted[i] = value;
  }

  /** The median of what was added since the last call. Null when that is nothing. */
  take(): number | null {
    const { sorted, count } = this;
    this.count = 0;
    return count === 0 ? null : (sorted[(count - 1) >> 1] + sorted[count >> 1]) / 2;
  }
}
