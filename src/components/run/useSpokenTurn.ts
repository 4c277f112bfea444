import type { Turn } from '@ski/engine';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';
import { useTurnFormats } from '../../hooks/useTurnFormats';
import type { RunGear } from '../../i18n/turnFormats';

/** A turn in one sentence, for screen readers. */
export function useSpokenTurn(gear: RunGear): (turn: Turn) => string {
  const { t } = useTranslation();
  const { number } = useFormats();
  const { g, seconds, side, turnNumber } = useTurnFormats(gear);
  return (turn) =>
    t('run.panel.spoken', {
      number: turnNumber(turn.index),
      side: side(turn.direction, 'sideInSentence'),
      score: number(turn.score, 1),
      peak: g(turn.peakLatG),
      duration: seconds(turn.durationMs),
    });
}
