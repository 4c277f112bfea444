import { visibleOrNull } from '@ski/contract';
import { useTranslation } from 'react-i18next';

interface NamedRun {
  name: string | null;
  numberInDay: number;
}

/** What a run is called: the rider's name for it, or else its place in its day. */
export function useRunName(): (run: NamedRun) => string {
  const { t } = useTranslation();
  return ({ name, numberInDay }) => visibleOrNull(name) ?? t('common.defaultRunName', { number: numberInDay });
}
