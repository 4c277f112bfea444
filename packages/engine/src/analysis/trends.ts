// Verdicts over many runs. The runs of one day share their snow and their legs, so a day counts as one observation.
import { groups, mean, range, sum } from 'd3-array';

import type { TurnSide } from '../results';
import { toGRank } from '../score';
import { median } from '../track/numbers';
import { FOCUS_RULES, inRidersTerms } from './coach/focusRules';
import { focusValue, type FocusSubject } from './coach/followFocus';
import { sideAhead, type RunHabits } from './coach/readHabits';
import {
  CLEAR_EVIDENCE,
  compareGroups,
  estimateMean,
  evidenceAbove,
  evidenceOfRise,
  verdictOf,
  type Change,
} from './noise';

/** How much a value of an unchanged rider differs from day to day, and from run to run within a day. */
interface Spreads {
  day: number;
  run: number;
}

const POINT_SPREADS: Spreads = { day: 4, run: 7 };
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

/** A day of one run is noisier than a day of twenty. */
function usualSpreadOf(days: readonly TypicalDay[], spreads: Spreads): number {
  return Math.sqrt(spreads.day ** 2 + (mean(days, (day) => spreads.run ** 2 / day.runCount) ?? 0));
}

function hasEnoughRuns(days: readonly TypicalDay[]): boolean {
  return sum(days, (day) => day.runCount) >= MIN_COMPARED_RUNS;
}

const valuesOf = (days: readonly TypicalDay[]): number[] => days.map((day) => day.value);

/**
 * The change in typical G-Rank, the mean of the days' medians. It is rounded so that the difference on show is that of
 * the figures on show.
 */
export function compareGRanks(earlier: readonly TypicalDay[], later: readonly TypicalDay[]): Change | null {
  if (earlier.length === 0 || later.length === 0) return null;
  const sides = [earlier, later];
  // The side with the fewer days decides the error.
  const usualSpread = usualSpreadOf(earlier.length < later.length ? earlier : later, POINT_SPREADS);
  const { before, after, verdict } = compareGroups(valuesOf(earlier), valuesOf(later), usualSpread);
  return {
    before: toGRank(before),
    after: toGRank(after),
    verdict: sides.every(hasEnoughRuns) ? verdict : 'unclear',
  };
}

/** A value through a season. */
export interface Trend {
  days: TypicalDay[];
  /** From the first half of the days to the second. Null with fewer than two days. */
  change: Change | null;
  /** `change` in the rider's terms, since less is better for some measures. */
  verdict: 'better' | 'worse' | 'unclear';
}

/** The verdict rests on a line through all the days, which sees a steady rise sooner than two halves do. */
function changeOver(days: readonly TypicalDay[], spreads: Spreads): Change | null {
  if (days.length < 2) return null;
  const half = Math.floor(days.length / 2);
  const halves = [days.slice(0, half), days.slice(half)];
  const [before, after] = halves.map((part) => sum(valuesOf(part)) / part.length);
  const evidence = evidenceOfRise(range(days.length), valuesOf(days), usualSpreadOf(days, spreads));
  // The two figures on show must agree with the verdict.
  const canTell = halves.every(hasEnoughRuns) && evidence * (after - before) > 0;
  return { before, after, verdict: canTell ? verdictOf(evidence) : 'unclear' };
}

function trendOver(runs: readonly DatedValue[], worse: 1 | -1, spreads: Spreads): Trend {
  const days = typicalDays(runs);
  const change = changeOver(days, spreads);
  return { days, change, verdict: inRidersTerms(change?.verdict ?? 'unclear', worse) };
}

/** The trend of G-Rank, or of one of its parts. `runs` are in the order ridden. */
export function pointsTrend(runs: readonly DatedValue[]): Trend {
  return trendOver(runs, -1, POINT_SPREADS);
}

export function focusTrend(subject: FocusSubject, runs: readonly { dayKey: string; habits: RunHabits }[]): Trend {
  const values = runs.flatMap(({ dayKey, habits }) => {
    const habit = habits.measures[subject.focus];
    return habit ? [{ dayKey, value: focusValue(subject, habit) }] : [];
  });
  const { worse, runSpread } = FOCUS_RULES[subject.focus];
  const spread = runSpread(mean(values, (run) => run.value) ?? 0);
  // Days are taken to differ less than runs do, by as much as for G-Rank.
  return trendOver(values, worse, { day: (spread * POINT_SPREADS.day) / POINT_SPREADS.run, run: spread });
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
