import { MIN_COACHED_TURNS } from '@ski/engine';
import type { Focus, FocusReport, FocusSubject, NoFocusReason, RunHabits } from '@ski/engine';
import type { TFunction } from 'i18next';
import type { Formats } from './formats';
import { createTurnFormats, sideOn, type RunGear } from './turnFormats';

type FocusFigures = Pick<FocusReport, 'focus' | 'from' | 'now' | 'trend'>;

export interface CoachWords {
  title(subject: FocusSubject): string;
  advice(subject: FocusSubject): { cue: string; drill: string };
  /** A value of a focus's measure, with its unit. */
  value(focus: Focus, value: number): string;
  /** This run's value, after the one that set the focus if that was an earlier run. Null if this run lacks it. */
  values(report: FocusFigures): string | null;
  /** The same, after the measure's name. */
  figures(report: FocusFigures): string | null;
  /** What this run showed of the habit, or why it could not be read. Null where that is within the noise. */
  observation(report: FocusReport, habits: RunHabits): string | null;
  /** Whether the focus has worked. Null on the run that set it. */
  verdict(report: FocusFigures): string | null;
  noFocus(reason: NoFocusReason): { title: string; body: string };
}

export function createCoachWords(t: TFunction, formats: Formats, gear: RunGear): CoachWords {
  const { seconds, degrees } = createTurnFormats(t, formats, gear);
  const equipment = gear.equipment ?? 'any';

  function value(focus: Focus, amount: number): string {
    if (focus === 'link') return seconds(amount);
    return focus === 'finish' ? degrees(amount) : formats.percent(amount);
  }

  function cue({ focus, weakSide }: FocusSubject): string {
    if (focus !== 'weakSide') return t(`coach.focus.${focus}.cue.${equipment}`);
    const side = sideOn(gear, weakSide);
    const isOnKnownGear = equipment === 'ski' || side !== weakSide;
    return t(`coach.weakSide.cue.${isOnKnownGear ? side : 'any'}`);
  }

  function values({ focus, from, now, trend }: FocusFigures): string | null {
    if (now === null) return null;
    if (from === null || trend === 'new') return value(focus, now);
    return t('coach.fromTo', { from: value(focus, from), now: value(focus, now) });
  }

  function noFocus(reason: NoFocusReason): { title: string; body: string } {
    return {
      title: t(`coach.noFocus.${reason}.title`),
      body: t(`coach.noFocus.${reason}.body`, { turns: MIN_COACHED_TURNS }),
    };
  }

  return {
    value,
    values,
    noFocus,
    title: ({ focus, weakSide }) =>
      t(focus === 'weakSide' ? `coach.weakSide.title.${sideOn(gear, weakSide)}` : `coach.focus.${focus}.title`),
    advice: (subject) => ({ cue: cue(subject), drill: t(`coach.focus.${subject.focus}.drill.${equipment}`) }),
    figures(report) {
      const shown = values(report);
      const form = report.from === null || report.trend === 'new' ? 'figure' : 'change';
      return shown && t(`coach.${form}`, { measure: t(`coach.focus.${report.focus}.measure`), values: shown });
    },
    observation({ focus, now }, { measures, noFocusReason }) {
      const habit = measures[focus];
      if (!habit || now === null) return noFocusReason && noFocus(noFocusReason).body;
      // Only a gap between the sides can be negative, and then the side being worked on was the stronger.
      if (habit.severity < 1 || now < 0) return t('coach.unseen');
      return habit.isFault ? t(`coach.focus.${focus}.seen`) : null;
    },
    verdict({ focus, from, now, trend }) {
      if (now === null || trend === 'new') return null;
      // A verdict beside "53% → 53%" could only puzzle.
      const isLevel = from !== null && value(focus, from) === value(focus, now);
      return t(`coach.trend.${isLevel ? 'unclear' : trend}`);
    },
  };
}
