// Holds one focus across runs. It is worked out afresh from the runs, so deleting or scoring one again needs no repair.
import { mean } from 'd3-array';

import type { TurnSide } from '../../results';
import { compareGroups } from '../noise';
import { FOCUS_RULES, inRidersTerms, type Focus } from './focusRules';
import { sideAhead, type Habit, type RunHabits } from './readHabits';

/** The run that sets a focus was picked for being bad, so the runs before it join the baseline. */
const BASELINE_RUNS = 5;
/** The newest runs, on which a focus is judged. */
const RECENT_RUNS = 3;
/** One good run may be one good slope. */
const MIN_MET_RUNS = 2;

export interface CoachedRun {
  habits: RunHabits;
  /** What the rider chose to work on, after this run. */
  chosenFocus: Focus | null;
}

export interface FocusSubject {
  focus: Focus;
  /** The side to work on, if the focus is `weakSide`. */
  weakSide: TurnSide;
}

export interface FocusReport extends FocusSubject {
  isChosen: boolean;
  /** The measure in the run that set the focus, and in this one. Null where a run lacks it. */
  from: number | null;
  now: number | null;
  /** `new`: this run set it. `unclear`: any change is within its noise. */
  trend: 'new' | 'better' | 'worse' | 'unclear';
}

/** The state of the coaching after a run. */
export interface Coaching {
  held: FocusReport | null;
  /** The focus that this run ended. It was met if its trend is `better`, and otherwise just stopped showing. */
  ended: FocusReport | null;
}

interface HeldFocus extends Pick<FocusReport, 'focus' | 'weakSide' | 'isChosen' | 'from'> {
  baseline: Habit[];
  recent: Habit[];
}

/** A focus's measure as it is reported. A side gap counts against the side that is being worked on. */
export function focusValue({ focus, weakSide }: FocusSubject, habit: Habit): number {
  return focus === 'weakSide' && weakSide === 'left' ? -habit.mean : habit.mean;
}

/** A focus as it would be taken up after a run with these habits. */
export function subjectIn({ measures }: RunHabits, focus: Focus): FocusSubject {
  return { focus, weakSide: sideAhead(-(measures.weakSide?.mean ?? 0)) };
}

function takeUp(focus: Focus, runs: readonly CoachedRun[], index: number): HeldFocus {
  const { habits, chosenFocus } = runs[index];
  const baseline = runs
    .slice(Math.max(0, index + 1 - BASELINE_RUNS), index + 1)
    .flatMap((run) => run.habits.measures[focus] ?? []);
  const habit = habits.measures[focus];
  const subject = subjectIn(habits, focus);
  return {
    ...subject,
    isChosen: chosenFocus !== null,
    from: habit ? focusValue(subject, habit) : null,
    baseline,
    recent: [],
  };
}

function trendOf(held: HeldFocus, now: number): FocusReport['trend'] {
  if (held.baseline.length === 0) return 'unclear';
  const { worse, runSpread } = FOCUS_RULES[held.focus];
  const [earlier, later] = [held.baseline, held.recent].map((habits) => habits.map((habit) => focusValue(held, habit)));
  const turnNoise = mean([...held.baseline, ...held.recent], (habit) => habit.standardError) ?? 0;
  const usualSpread = Math.hypot(turnNoise, runSpread(mean([...earlier, ...later]) ?? 0));
  const { verdict, before } = compareGroups(earlier, later, usualSpread);
  // The two figures on show must agree with the verdict.
  const shown = now > (held.from ?? before) ? 'higher' : 'lower';
  return verdict === shown ? inRidersTerms(verdict, worse) : 'unclear';
}

function reportOf(
  { focus, weakSide, isChosen, from }: HeldFocus,
  now: number | null,
  trend: FocusReport['trend'],
): FocusReport {
  return { focus, weakSide, isChosen, from, now, trend };
}

function hasEnded({ recent, isChosen }: HeldFocus, trend: FocusReport['trend']): boolean {
  const isSoundIn = (count: number): boolean =>
    recent.length >= count && recent.slice(-count).every((habit) => habit.severity < 1);
  // The rider may choose something that was sound all along, and then keeps it until it has improved.
  return trend === 'better' ? isSoundIn(MIN_MET_RUNS) : !isChosen && isSoundIn(RECENT_RUNS);
}

/** The coaching after the last of `runs`, which are one rider's on one kind of equipment, in the order ridden. */
export function followFocus(runs: readonly CoachedRun[]): Coaching {
  let held: HeldFocus | null = null;
  let coaching: Coaching = { held: null, ended: null };
  for (const [index, { habits, chosenFocus }] of runs.entries()) {
    coaching = { held: held && reportOf(held, null, 'unclear'), ended: null };
    const habit: Habit | undefined = held ? habits.measures[held.focus] : undefined;
    if (held && habit) {
      held.recent = [...held.recent, habit].slice(-RECENT_RUNS);
      const now = focusValue(held, habit);
      const report = reportOf(held, now, trendOf(held, now));
      coaching = hasEnded(held, report.trend) ? { held: null, ended: report } : { held: report, ended: null };
      if (coaching.ended) held = null;
    }
    const next: Focus | null = chosenFocus ?? (held ? null : habits.focus);
    if (next && next !== held?.focus) {
      held = takeUp(next, runs, index);
      coaching.held = reportOf(held, held.from, 'new');
    }
  }
  return coaching;
}
