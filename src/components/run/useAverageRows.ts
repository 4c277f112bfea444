import type { TurnAverages } from '@ski/engine';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';
import { useTurnFormats } from '../../hooks/useTurnFormats';
import type { VersusRow } from './VersusRows';

/** The rows that compare the average turn of two groups. */
export function useAverageRows(): VersusRow<TurnAverages>[] {
  const { t } = useTranslation();
  const { gRank } = useFormats();
  const { g, seconds } = useTurnFormats();
  return [
    { label: t('run.average.score'), read: (turns) => turns.score, format: gRank },
    { label: t('run.average.peak'), read: (turns) => turns.peakLatG, format: g },
    { label: t('run.average.duration'), read: (turns) => turns.durationMs, format: seconds },
  ];
}
