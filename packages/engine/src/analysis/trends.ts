// Verdicts over many runs. The runs of one day share their snow and their legs, so a day counts as one observation.
import { groups, mean, sum } from 'd3-array';

import type { TurnSide } from '../results';
import { median } from '../track/numbers';
import { sideAhead } from './coach/readHabits';
import { CLEAR_EVIDENCE, compareGroups, estimateMean, evidenceAbove, type Change } from './noise';

/** How much an unchanged rider's typical G-Rank differs from day to day, and from run to run within a day. */
const DAY_SPREAD_POINTS = 4;
const RUN_SPREAD_POINTS = 5;
/** With fewer runs on either side, nothing is claimed. */
const MIN_COMPARED_RUNS = 3;
const MIN_SIDE_DAYS = 3;
/** A gap in load between the sides that a rider would not feel. */
const EVEN_SIDES_GAP = 0.08;

export interface DatedValue {
  dayKey: string;
  value: number;
}

/** The median of a day's runs. */
export interface TypicalDay extends DatedValue {
  runCount: number;
}

export function typicalDays(runs: readonly DatedValue[]): TypicalDay[] {
  return groups(runs, (run) => run.dayKey).map(([dayKey, dayRuns]) => ({
    dayKey,
    value: median(dayRuns.map((run) => run.value)) ?? NaN,
    runCount: dayRuns.length,
  }));
}

/** The typical value of several days: the mean of their medians. Null for none. */
export function typicalOf(days: readonly TypicalDay[]): number | null {
  return mean(days, (day) => day.value) ?? null;
}

/** How the typical value changed between two sets of days. The spreads are those of G-Rank unless given. */
export function compareDays(
  earlier: readonly TypicalDay[],
  later: readonly TypicalDay[],
  daySpread: number = DAY_SPREAD_POINTS,
  runSpread: number = RUN_SPREAD_POINTS,
): Change | null {
  if (earlier.length === 0 || later.length === 0) return null;
  const sides = [earlier, later];
  const [before, after] = sides.map((days) => days.map((day) => day.value));
  // A day of one run is noisier than a day of twenty, and the side with the fewer days decides the error.
  const fewerDays = earlier.length < later.length ? earlier : later;
  const usualSpread = Math.sqrt(daySpread ** 2 + (mean(fewerDays, (day) => runSpread ** 2 / day.runCount) ?? 0));
  const change = compareGroups(before, after, usualSpread);
  const hasEnough = sides.every((days) => sum(days, (day) => day.runCount) >= MIN_COMPARED_RUNS);
  return hasEnough ? change : { ...change, verdict: 'unclear' };
}

/** `gap` is how much more load the stronger side carries, as a share. */
export type SideVerdict = { dayCount: number } & (
  { kind: 'stronger'; side: TurnSide; gap: number } | { kind: 'even' | 'unclear' }
);

/** Pools the side gaps of runs over days, since one slope that hangs to a side favours it all day. */
export function judgeSides(sideGaps: readonly DatedValue[]): SideVerdict {
  const days = typicalDays(sideGaps);
  const dayCount = days.length;
  const pooled = dayCount < MIN_SIDE_DAYS ? null : estimateMean(days.map((day) => day.value));
  if (!pooled) return { kind: 'unclear', dayCount };
  const size = { ...pooled, mean: Math.abs(pooled.mean) };
  if (evidenceAbove(size, EVEN_SIDES_GAP) <= -CLEAR_EVIDENCE) return { kind: 'even', dayCount };
  if (evidenceAbove(size, 0) < CLEAR_EVIDENCE) return { kind: 'unclear', dayCount };
  return { kind: 'stronger', side: sideAhead(pooled.mean), gap: Math.expm1(size.mean), dayCount };
}
