import type { Fix } from '@ski/engine';

/** How far two clocks that agree may seem to differ, given the time that a fix takes to arrive. */
const EARLY_MS = 1000;
const PROMPT_MS = 2000;
/** Where fixes come in batches, a wait of up to this is usual, and can be the same each time. */
const BATCHED_MS = 15_000;
/** So many deliveries that seem equally old to within this show an offset. */
const AGREEING_COUNT = 3;
const AGREEMENT_MS = 750;
const MAX_DOUBT_MS = 60_000;

/** Fixes of one delivery with no jump in their times. */
interface Series {
  fixes: Fix[];
  lastT: number;
  arrivedT: number;
}

/**
 * A fix may carry the satellites' time, and motion has the phone's. This moves fixes onto the clock of their arrival.
 * One that seems too old or too new waits until later ones show whether it was late or is on another clock.
 */
interface FixClock {
  /** Returns the fixes whose time is now known. */
  add(fixes: readonly Fix[], now: number, isBatched: boolean): Fix[];
  /** Returns those that still wait. */
  flush(): Fix[];
}

function seriesOf(fixes: readonly Fix[], arrivedT: number): Series[] {
  const all: Series[] = [];
  for (const fix of fixes) {
    const series = all[all.length - 1];
    if (series && Math.abs(fix.t - series.lastT) <= BATCHED_MS) {
      series.fixes.push(fix);
      series.lastT = Math.max(series.lastT, fix.t);
    } else all.push({ fixes: [fix], lastT: fix.t, arrivedT });
  }
  return all;
}

function ageMs({ arrivedT, lastT }: Series): number {
  return arrivedT - lastT;
}

export function createFixClock(): FixClock {
  let offsetMs = 0;
  /** The newest time known to be on the clock that `offsetMs` is for. */
  let reachedT = -Infinity;
  const waiting: Series[] = [];

  function release(count: number): Fix[] {
    return waiting.splice(0, count).flatMap(({ fixes }) => fixes.map((fix) => ({ ...fix, t: fix.t + offsetMs })));
  }

  function isOnKnownClock(series: Series, isBatched: boolean): boolean {
    const lateMs = ageMs(series) - offsetMs;
    if (lateMs < -EARLY_MS) return false;
    if (!isBatched) return lateMs <= PROMPT_MS;
    // However late they come, fixes that carry on from the last ones are on the same clock.
    return lateMs <= BATCHED_MS || (series.lastT > reachedT && Math.abs(series.fixes[0].t - reachedT) <= BATCHED_MS);
  }

  /** Lateness varies and an offset does not, so the freshest series must have its like. */
  function showsOffset(series: Series): boolean {
    const alike = waiting.filter((other) => ageMs(other) <= ageMs(series) + AGREEMENT_MS);
    return (
      alike.length >= AGREEING_COUNT &&
      series.lastT - alike[0].lastT >= PROMPT_MS &&
      alike.every((other) => ageMs(other) >= ageMs(series) - AGREEMENT_MS)
    );
  }

  function take(series: Series, isBatched: boolean): Fix[] {
    waiting.push(series);
    if (isOnKnownClock(series, isBatched)) reachedT = Math.max(reachedT, series.lastT);
    else if (showsOffset(series)) {
      const measuredMs = Math.round(ageMs(series));
      offsetMs = measuredMs >= -EARLY_MS && measuredMs <= PROMPT_MS ? 0 : measuredMs;
      reachedT = series.lastT;
    } else return release(waiting.filter(({ arrivedT }) => series.arrivedT - arrivedT > MAX_DOUBT_MS).length);
    return release(Infinity);
  }

  return {
    add: (fixes, now, isBatched) => seriesOf(fixes, now).flatMap((series) => take(series, isBatched)),
    flush: () => release(Infinity),
  };
}
