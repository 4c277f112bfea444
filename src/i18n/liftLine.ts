import type { TFunction } from 'i18next';
import type { RunBrief } from '../db/runBrief';
import { createCoachWords } from './coachWords';
import type { Formats } from './formats';

/** A run in a few sentences, for the lock screen, the voice and the live screen alike. A part with nothing to say is empty. */
export interface LiftLine {
  result: string;
  change: string;
  focus: string;
  /** The focus's measure. It is written with signs, so it is not spoken. */
  figures: string;
}

export function joinSentences(...sentences: (string | false | null | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}

export function liftLineOf(t: TFunction, formats: Formats, brief: RunBrief): LiftLine {
  const { gRank, change, isNewBest, coaching } = brief;
  const words = createCoachWords(t, formats, brief);
  const { held = null, ended = null } = coaching ?? {};
  const reason = coaching?.habits.noFocusReason;

  function describeChange({ against, points }: NonNullable<RunBrief['change']>): string {
    const size = formats.number(Math.abs(points), 1);
    const way = size === formats.number(0, 1) ? 'level' : points > 0 ? 'up' : 'down';
    return t(`coach.lift.${against}.${way}`, { points: size });
  }

  return {
    result:
      gRank === null
        ? t('coach.lift.noGRank', { vertical: formats.vertical(brief.verticalM).text })
        : t('coach.lift.gRank', { gRank: formats.gRank(gRank) }),
    change: joinSentences(isNewBest && t('coach.lift.newBest'), change && describeChange(change)),
    focus: joinSentences(
      ended?.trend === 'better' && t('coach.lift.met', { focus: words.title(ended) }),
      held && t('coach.lift.focus', { focus: words.title(held) }),
      held?.trend === 'better' && t('coach.trend.better'),
      !held && reason && reason !== 'noMotion' && t('coach.lift.noFocus', { reason: words.noFocus(reason).title }),
    ),
    figures: (held && words.figures(held)) ?? '',
  };
}
