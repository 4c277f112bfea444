import type { Fix } from '@ski/engine';

/** How far two clocks that agree may seem to differ, given the time that a fix takes to arrive. */
const EARLY_MS = 1000;
const PROMPT_MS = 2000;
/** Between two fixes of one batch, more than this may be a clock that was set. */
const JUMP_MS = 15_000;
/** An offset is believed once this many deliveries seem equally old, to within `AGREEMENT_MS`. */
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
 * An iPhone's fix may carry another time than the app's clock, by which motion is dated. This moves it onto that clock.
 * One that seems too old or too new waits until later ones show whether it was late or is on another clock.
 */
interface FixClock {
  /** Returns the fixes whose time is now known. */
  add(fixes: readonly Fix[], now: number): Fix[];
  /** Returns those that still wait. */
  flush(): Fix[];
}

function seriesOf(fixes: readonly Fix[], arrivedT: number): Series[] {
  const all: Series[] = [];
  for (const fix of fixes) {
    const series = all[all.length - 1];
    if (series && Math.abs(fix.t - series.lastT) <= JUMP_MS) {
      series.fixes.push(fix);
      series.lastT = Math.max(series.lastT, fix.t);
    } else all.push({ fixes: [fix], lastT: fix.t, arrivedT });
  }
  return all;
}

function ageMs({ arrivedT, lastT }: Series): number {
  return arrivedT - lastT;
}

function isPrompt(lateMs: number): boolean {
  return lateMs >= -EARLY_MS && lateMs <= PROMPT_MS;
}

export function createFixClock(): FixClock {
  let offsetMs = 0;
  const waiting: Series[] = [];

  function release(count: number): Fix[] {
    return waiting.splice(0, count).flatMap(({ fixes }) => fixes.map((fix) => ({ ...fix, t: fix.t + offsetMs })));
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

  /** A batch is sent as its last fix is taken, so only its last series shows how the clocks stand. */
  function take(series: Series, isLast: boolean): Fix[] {
    waiting.push(series);
    if (!isLast) return waiting.length === 1 ? release(1) : [];
    if (isPrompt(ageMs(series) - offsetMs)) return release(Infinity);
    if (!showsOffset(series)) {
      return release(waiting.filter(({ arrivedT }) => series.arrivedT - arrivedT > MAX_DOUBT_MS).length);
    }
    offsetMs = isPrompt(ageMs(series)) ? 0 : Math.round(ageMs(series));
    return release(Infinity);
  }

  return {
    add: (fixes, now) => seriesOf(fixes, now).flatMap((series, index, all) => take(series, index === all.length - 1)),
    flush: () => release(Infinity),
  };
}
