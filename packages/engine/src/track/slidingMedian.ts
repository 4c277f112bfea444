/** The median of the latest values. They are kept in order, so a new one costs a few moves and no sort. */
export class SlidingMedian {
  /** In order of arrival, as a ring. */
  private readonly latest: number[];
  private readonly sorted: number[];
  private oldest = 0;
  private knownInARow = 0;

  /** `count` is odd. */
  constructor(private readonly count: number) {
    this.latest = new Array<number>(count).fill(0);
    this.sorted = this.latest.slice();
  }

  /** Takes the next value. Null unless all of the latest are known. */
  next(value: number | null): number | null {
    if (value === null) {
      this.knownInARow = 0;
      return null;
    }
    const { latest, sorted, oldest, count } = this;
    const leaving = latest[oldest];
    let i = sorted.indexOf(leaving);
    let other: number;
    if (value < leaving) while (i > 0 && (other = sorted[i - 1]) > value) sorted[i--] = other;
    else while (i < count - 1 && (other = sorted[i + 1]) < value) sorted[i++] = other;
    sorted[i] = latest[oldest] = value;
    this.oldest = (oldest + 1) % count;
    return ++this.knownInARow < count ? null : sorted[count >> 1];
  }
}
