import { useTranslation } from 'react-i18next';
import { DAY_DISTANCE_M, DAY_VERTICAL_M, reaches } from '../../db/achievementRules';
import type { Totals } from '../../db/totals';
import { useFormats } from '../../hooks/useFormats';
import type { Measure } from '../../i18n/formats';
import type { Stat } from '../common';

interface TotalsStats extends Record<'days' | 'runs' | 'distance' | 'vertical' | 'maxSpeed', Stat> {
  /** The best G-Rank, or the vertical where there are runs and none has a G-Rank. */
  lead: Stat;
  /** The vertical, or the max speed where the vertical leads. */
  afterDistance: Stat;
}

/** Totals as labelled figures. Their test ids are `scope-runs` and so on. */
export function useTotalsStats(totals: Totals, scope: string): TotalsStats {
  const { t } = useTranslation();
  const formats = useFormats();
  const stat = (name: string, label: string, { value, unit }: Pick<Stat, 'value' | 'unit'>): Stat => ({
    label,
    value,
    unit,
    testID: `${scope}-${name}`,
  });
  const towardsBadge = (kind: 'distance' | 'vertical', totalM: number, goalM: number): Measure =>
    reaches(goalM, totalM) ? formats[kind](totalM) : formats.shortOf(kind, totalM, goalM);
  const { dayCount, runCount, distanceM, verticalM, maxSpeedMs, bestGRank } = totals;
  const vertical = stat('vertical', t('common.vertical'), towardsBadge('vertical', verticalM, DAY_VERTICAL_M));
  const maxSpeed = stat('maxSpeed', t('common.maxSpeed'), formats.speed(maxSpeedMs));
  const best = stat('best-g-rank', t('common.bestGRank'), { value: formats.gRank(bestGRank) });
  const isUnscored = runCount > 0 && bestGRank === null;
  return {
    days: stat('days', t('common.daysLabel', { count: dayCount }), { value: formats.number(dayCount) }),
    runs: stat('runs', t('common.runsLabel', { count: runCount }), { value: formats.number(runCount) }),
    distance: stat('distance', t('common.distance'), towardsBadge('distance', distanceM, DAY_DISTANCE_M)),
    vertical,
    maxSpeed,
    lead: isUnscored ? vertical : best,
    afterDistance: isUnscored ? maxSpeed : vertical,
  };
}
