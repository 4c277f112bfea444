import { useTranslation } from 'react-i18next';
import type { RunChoice } from '../../db/runComparisons';
import { useFormats } from '../../hooks/useFormats';

/** A run's day, and its resort where it has one. */
export function useRunWhere(): (run: Pick<RunChoice, 'dayKey' | 'resortName'>) => string {
  const { t } = useTranslation();
  const formats = useFormats();
  return ({ dayKey, resortName }) =>
    resortName ? t('run.subtitle', { day: formats.day(dayKey), resort: resortName }) : formats.day(dayKey);
}
