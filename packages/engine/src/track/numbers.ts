/** Never returns -0, which would not survive JSON. */
export function roundTo(value: number, stepsPerUnit: number): number {
  return Math.round(value * stepsPerUnit) / stepsPerUnit + 0;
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

  /** Both or neither, since on a slope a neighbour on one side only would pull the median its way. */
  addPair(before: number | null, after: number | null): void {
    if (before === null || after === null) return;
    this.add(before);
    this.add(after);
  }

  /** The median of what was added since the last call. Null when that is nothing. */
  take(): number | null {
    const { sorted, count } = this;
    this.count = 0;
    return count === 0 ? null : (sorted[(count - 1) >> 1] + sorted[count >> 1]) / 2;
  }
}
