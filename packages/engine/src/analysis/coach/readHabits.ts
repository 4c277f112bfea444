import { greatest } from 'd3-array';

import type { ScoredRun, TurnSide } from '../../results';
import { roundTo } from '../../track/numbers';
import { CLEAR_EVIDENCE, estimateMean, evidenceAbove, STRONG_EVIDENCE, type Estimate } from '../noise';
import { EVENNESS_FOCUSES, FOCUS_RULES, FOCUSES, settingOf, type Focus, type Setting } from './focusRules';

/** Fewer turns than this show no habit. */
export const MIN_COACHED_TURNS = 6;
/** With the phone in a hand for more of the run than this, what is left may not be typical. */
const MAX_HANDLED_SHARE = 0.25;
/** A milder fault than this may itself be a symptom: a traverse, for one, blurs the ends of a turn's load. */
const MARKED_SEVERITY = 1.5;
/** Knees and ankles bend one way only, so a board's two edges may differ this many times as much as two skis. */
const BOARD_SIDE_ALLOWANCE = 2;

/** Why a run gives no focus. */
export type NoFocusReason = 'noMotion' | 'noShape' | 'handled' | 'longTurns' | 'fewTurns' | 'unclear' | 'sound';

export interface Habit extends Pick<Estimate, 'mean' | 'standardError'> {
  /** 0 when sound, and 1 at the limit from which it is worth a lesson. */
  severity: number;
  /** The habit is worth a lesson, and differs from sound riding by more than its noise. */
  isFault: boolean;
}

/** What the whole of one run shows, with no knowledge of other runs. */
export interface RunHabits {
  /** The mean of `weakSide` is positive when the left is the stronger. */
  measures: Partial<Record<Focus, Habit>>;
  focus: Focus | null;
  /** Set exactly when there is no focus. */
  noFocusReason: NoFocusReason | null;
  strongerSide: TurnSide | null;
}

export type CoachableRun = Pick<ScoredRun, 'turns' | 'quality' | 'startedAt' | 'endedAt' | 'distanceM' | 'verticalM'>;

function whyUnreadable({ turns, quality, startedAt, endedAt }: CoachableRun): NoFocusReason | null {
  if (quality.noGRankReason === 'noMotion' || quality.noGRankReason === 'noGyroscope') return 'noMotion';
  if ((quality.handledMs ?? 0) > MAX_HANDLED_SHARE * (endedAt - startedAt)) return 'handled';
  if (turns.length < MIN_COACHED_TURNS) {
    return turns.length + quality.skippedTurns.tooLong >= MIN_COACHED_TURNS ? 'longTurns' : 'fewTurns';
  }
  return turns.some((turn) => turn.shape) ? null : 'noShape';
}

function judge(focus: Focus, estimate: Estimate, setting: Setting): Pick<Habit, 'severity' | 'isFault'> {
  const { boundsIn, worse } = FOCUS_RULES[focus];
  const bounds = boundsIn(setting);
  if (!bounds) return { severity: 0, isFault: false };
  // Either side can be the weak one, and a slope that hangs to one side fakes it, so that takes more evidence.
  const isSided = focus === 'weakSide';
  const value = isSided ? Math.abs(estimate.mean) : estimate.mean;
  const severity = (value - bounds.sound) / (bounds.limit - bounds.sound);
  const evidence = worse * evidenceAbove({ ...estimate, mean: value }, bounds.sound);
  return { severity, isFault: severity >= 1 && evidence >= (isSided ? STRONG_EVIDENCE : CLEAR_EVIDENCE) };
}

/** The worst fault that is not a symptom of another. */
function firstToTeach(faults: readonly Focus[], severityOf: (fault: Focus) => number): Focus | null {
  const symptoms = faults.flatMap((fault) => (severityOf(fault) >= MARKED_SEVERITY ? FOCUS_RULES[fault].explains : []));
  const basics = faults.filter((fault) => !symptoms.includes(fault) && !EVENNESS_FOCUSES.includes(fault));
  return greatest(basics, severityOf) ?? EVENNESS_FOCUSES.find((focus) => faults.includes(focus)) ?? null;
}

function conclude(measures: RunHabits['measures']): RunHabits {
  const faults = FOCUSES.filter((focus) => measures[focus]?.isFault);
  const focus = firstToTeach(faults, (fault) => measures[fault]?.severity ?? 0);
  const isInDoubt = Object.values(measures).some((habit) => habit.severity >= 1);
  return {
    measures,
    focus,
    noFocusReason: focus ? null : isInDoubt ? 'unclear' : 'sound',
    strongerSide: measures.weakSide?.isFault ? sideAhead(measures.weakSide.mean) : null,
  };
}

/** Measures a run's habits, and chooses its focus. */
export function readHabits(run: CoachableRun): RunHabits {
  const unreadable = whyUnreadable(run);
  if (unreadable) return { measures: {}, focus: null, noFocusReason: unreadable, strongerSide: null };

  const setting = settingOf(run.turns, run.verticalM / (run.distanceM || Infinity));
  const measures: RunHabits['measures'] = {};
  for (const focus of FOCUSES) {
    const estimate = estimateMean(FOCUS_RULES[focus].valuesOf(run.turns));
    if (!estimate) continue;
    const { severity, isFault } = judge(focus, estimate, setting);
    const [mean, standardError] = [estimate.mean, estimate.standardError].map((value) => roundTo(value, 1000));
    measures[focus] = { mean, standardError, severity: roundTo(severity, 100), isFault };
  }
  return conclude(measures);
}

/** The same run's habits, given that it was ridden on a snowboard. */
export function onSnowboard(habits: RunHabits): RunHabits {
  const { weakSide } = habits.measures;
  if (!weakSide) return habits;
  const severity = weakSide.severity / BOARD_SIDE_ALLOWANCE;
  return conclude({
    ...habits.measures,
    weakSide: { ...weakSide, severity, isFault: weakSide.isFault && severity >= 1 },
  });
}

/** The side that a mean of `weakSide` favours. */
export function sideAhead(sideGap: number): TurnSide {
  return sideGap > 0 ? 'left' : 'right';
}
