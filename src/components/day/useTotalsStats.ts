import { useTranslation } from 'react-i18next';
import type { Totals } from '../../db/totals';
import { useFormats } from '../../hooks/useFormats';
import type { Stat } from '../common';

type TotalsStats = Record<'days' | 'runs' | 'distance' | 'vertical' | 'maxSpeed', Stat>;

/** Totals as labelled figures. Their test ids are `scope-runs` and so on. */
export function useTotalsStats(totals: Totals, scope: string): TotalsStats {
  const { t } = useTranslation();
  const formats = useFormats();
  const stat = (name: keyof TotalsStats, { value, unit }: Pick<Stat, 'value' | 'unit'>): Stat => ({
    label: t(`common.${name}`),
    value,
    unit,
    testID: `${scope}-${name}`,
  });
  return {
    days: stat('days', { value: formats.number(totals.dayCount) }),
    runs: stat('runs', { value: formats.number(totals.runCount) }),
    distance: stat('distance', formats.distance(totals.distanceM)),
    vertical: stat('vertical', formats.vertical(totals.verticalM)),
    maxSpeed: stat('maxSpeed', formats.speed(totals.maxSpeedMs)),
  };
}
