import { titlePistes } from '@ski/engine';
import { useTranslation } from 'react-i18next';
import type { Run } from '../db/schema';
import { usePisteName } from './usePisteName';

type NamedRun = Pick<Run, 'name' | 'pistes' | 'distanceM'> & { numberInDay: number };

/** What a run is called: the rider's name for it, or else its main pistes, or else its place in its day. */
export function useRunName(): (run: NamedRun) => string {
  const { t } = useTranslation();
  const pisteName = usePisteName();
  return ({ name, pistes, distanceM, numberInDay }) => {
    if (name !== null) return name;
    const [first, second] = titlePistes(pistes ?? [], distanceM).map(pisteName);
    if (second) return t('mountain.twoPistes', { first, second });
    return first ?? t('common.defaultRunName', { number: numberInDay });
  };
}
