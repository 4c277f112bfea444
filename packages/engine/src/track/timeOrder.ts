export interface Timed {
  t: number;
}

const LAST_UNIX_T = 8.64e15;

export function isTime(t: number): boolean {
  return t >= 0 && t <= LAST_UNIX_T;
}

/** The index of the first item after `t`, in items that are in time order. */
export function indexAfter(items: readonly Timed[], t: number): number {
  let low = 0;
  let high = items.length;
  if (high === 0 || items[high - 1].t <= t) return high;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (items[middle].t <= t) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Keeps one item for each time. `rank` picks it, lowest first, so that the order of arrival does not matter. */
export function insertByTime<T extends Timed>(items: T[], item: T, rank: (a: T, b: T) => number): void {
  const count = items.length;
  if (count === 0 || items[count - 1].t < item.t) {
    items[count] = item;
    return;
  }
  const index = indexAfter(items, item.t);
  if (index > 0 && items[index - 1].t === item.t) {
    if (rank(item, items[index - 1]) < 0) items[index - 1] = item;
  } else items.splice(index, 0, item);
}

/** Drops the items up to and including `t`. */
export function dropUntil(items: Timed[], t: number): void {
  items.splice(0, indexAfter(items, t));
}

/** How far a stream has come: the middle one of its last three times, so that one wild timestamp cannot move it. */
export class StreamClock {
  /** -Infinity until two times have been seen. */
  nowT = -Infinity;
  private lastT = -Infinity;
  private beforeLastT = -Infinity;

  see(t: number): void {
    const { lastT, beforeLastT } = this;
    if (!isTime(t) || t === lastT || t === beforeLastT) return;
    const earlierT = lastT < beforeLastT ? lastT : beforeLastT;
    const laterT = lastT < beforeLastT ? beforeLastT : lastT;
    this.nowT = t < earlierT ? earlierT : t > laterT ? laterT : t;
    this.beforeLastT = lastT;
    this.lastT = t;
  }
}
