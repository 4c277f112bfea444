import { MIN_COACHED_TURNS, type Focus, type FocusReport, type FocusSubject, type NoFocusReason } from '@ski/engine';
import type { TFunction } from 'i18next';
import type { Formats } from './formats';
import { createTurnFormats, sideOn, type RunGear } from './turnFormats';

export interface CoachWords {
  title(subject: FocusSubject): string;
  advice(subject: FocusSubject): { cue: string; drill: string };
  /** A value of a focus's measure, with its unit. */
  value(focus: Focus, value: number): string;
  /** The measure with its value, or with its change since the focus was set. Null if this run lacks it. */
  figures(report: Pick<FocusReport, 'focus' | 'from' | 'now' | 'trend'>): string | null;
  noFocus(reason: NoFocusReason): { title: string; body: string };
}

export function createCoachWords(t: TFunction, formats: Formats, gear: RunGear): CoachWords {
  const { seconds, degrees, percent } = createTurnFormats(t, formats, gear);
  const equipment = gear.equipment ?? 'any';

  function value(focus: Focus, amount: number): string {
    if (focus === 'link') return seconds(amount);
    return focus === 'finish' ? degrees(amount) : percent(amount);
  }

  function cue({ focus, weakSide }: FocusSubject): string {
    if (focus !== 'weakSide') return t(`coach.focus.${focus}.cue.${equipment}`);
    const side = sideOn(gear, weakSide);
    const isOnKnownGear = equipment === 'ski' || side !== weakSide;
    return t(`coach.weakSide.cue.${isOnKnownGear ? side : 'any'}`);
  }

  return {
    value,
    title: ({ focus, weakSide }) =>
      t(focus === 'weakSide' ? `coach.weakSide.title.${sideOn(gear, weakSide)}` : `coach.focus.${focus}.title`),
    advice: (subject) => ({ cue: cue(subject), drill: t(`coach.focus.${subject.focus}.drill.${equipment}`) }),
    figures({ focus, from, now, trend }) {
      if (now === null) return null;
      const parts = { measure: t(`coach.focus.${focus}.measure`), now: value(focus, now) };
      if (from === null || trend === 'new') return t('coach.figure', parts);
      return t('coach.change', { ...parts, from: value(focus, from) });
    },
    noFocus: (reason) => ({
      title: t(`coach.noFocus.${reason}.title`),
      body: t(`coach.noFocus.${reason}.body`, { turns: MIN_COACHED_TURNS }),
    }),
  };
}
