// Verdicts over many runs. The runs of one day share their snow and their legs, so a day counts as one observation.
import { groups, mean, sum } from 'd3-array';

import type { TurnSide } from '../results';
import { toGRank } from '../score';
import { median } from '../track/numbers';
import { FOCUS_RULES, inRidersTerms } from './coach/focusRules';
import { focusValue, type FocusSubject } from './coach/followFocus';
import { sideAhead, type RunHabits } from './coach/readHabits';
import { CLEAR_EVIDENCE, compareGroups, estimateMean, evidenceAbove, type Change } from './noise';

/** How much an unchanged rider's typical G-Rank differs from day to day, and from run to run within a day. */
const DAY_SPREAD_POINTS = 4;
const RUN_SPREAD_POINTS = 7;
/** With fewer runs on either side, nothing is claimed. */
const MIN_COMPARED_RUNS = 3;
/** What is usual follows the rider as they improve. */
const USUAL_RUNS = 10;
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

/** The rider's usual G-Rank on a slope, from their earlier ones there, oldest first. Null for none. */
export function usualGRank(gRanks: readonly number[]): number | null {
  return median(gRanks.slice(-USUAL_RUNS));
}

export function typicalDays(runs: readonly DatedValue[]): TypicalDay[] {
  return groups(runs, (run) => run.dayKey).map(([dayKey, dayRuns]) => ({
    dayKey,
    value: median(dayRuns.map((run) => run.value)) ?? NaN,
    runCount: dayRuns.length,
  }));
}

/** How the typical value, the mean of the days' medians, changed between two sets of days. The spreads are those of G-Rank unless given. */
function compareDays(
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

/** The change in typical G-Rank, rounded so that the difference on show is that of the figures on show. */
export function compareGRanks(earlier: readonly TypicalDay[], later: readonly TypicalDay[]): Change | null {
  const change = compareDays(earlier, later);
  return change && { ...change, before: toGRank(change.before), after: toGRank(change.after) };
}

/** A value through a season. */
export interface Trend {
  days: TypicalDay[];
  /** From the first half of the days to the second. Null with fewer than two days. */
  change: Change | null;
  /** `change` in the rider's terms, since less is better for some measures. */
  verdict: 'better' | 'worse' | 'unclear';
}

function trendOver(runs: readonly DatedValue[], worse: 1 | -1, daySpread?: number, runSpread?: number): Trend {
  const days = typicalDays(runs);
  const half = Math.floor(days.length / 2);
  const change = compareDays(days.slice(0, half), days.slice(half), daySpread, runSpread);
  return { days, change, verdict: inRidersTerms(change?.verdict ?? 'unclear', worse) };
}

/** The trend of G-Rank, or of one of its parts. `runs` are in the order ridden. */
export function pointsTrend(runs: readonly DatedValue[]): Trend {
  return trendOver(runs, -1);
}

export function focusTrend(subject: FocusSubject, runs: readonly { dayKey: string; habits: RunHabits }[]): Trend {
  const values = runs.flatMap(({ dayKey, habits }) => {
    const habit = habits.measures[subject.focus];
    return habit ? [{ dayKey, value: focusValue(subject, habit) }] : [];
  });
  const { worse, runSpread } = FOCUS_RULES[subject.focus];
  const spread = runSpread(mean(values, (run) => run.value) ?? 0);
  // Days are taken to differ less than runs do, by as much as for G-Rank.
  return trendOver(values, worse, (spread * DAY_SPREAD_POINTS) / RUN_SPREAD_POINTS, spread);
}

/** `gap` is how much the loads of the sides differ, as a share. */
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
  return { kind: 'stronger', side: sideAhead(pooled.mean), gap: size.mean, dayCount };
}
