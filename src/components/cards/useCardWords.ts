import { seasonKeyOf } from '@ski/contract';
import { useTranslation } from 'react-i18next';
import type { CardContent } from '../../db/cards';
import { durationMs } from '../../db/dayTimeline';
import { useFormats } from '../../hooks/useFormats';
import { useRunName } from '../../hooks/useRunName';
import type { Stat } from '../common';
import { useResortNames } from '../day/useResortNames';
import { useTotalsStats } from '../day/useTotalsStats';

interface CardWords {
  kind: string;
  title: string;
  subtitle: string;
  /** The G-Rank, or the vertical where there is none. */
  lead: Stat;
  gRankSource: string | null;
  stats: Stat[];
}

/** Everything that a card says, in the rider's units. */
export function useCardWords({ kind, leadRun, totals, resortNames }: CardContent): CardWords {
  const { t } = useTranslation();
  const formats = useFormats();
  const runName = useRunName();
  const nameResorts = useResortNames();
  const stats = useTotalsStats(totals, 'card');
  const day = formats.day(leadRun.dayKey);
  const isScored = totals.bestGRank !== null;
  const duration = { label: t('common.duration'), value: formats.elapsed(durationMs(leadRun)) };
  const { title, detail, lastStat } = {
    run: { title: runName(leadRun), detail: day, lastStat: isScored ? stats.maxSpeed : duration },
    day: { title: day, detail: null, lastStat: stats.runs },
    season: {
      title: t('cards.seasonTitle', { seasonKey: seasonKeyOf(leadRun.dayKey) }),
      detail: t('common.runCount', { count: totals.runCount }),
      lastStat: stats.days,
    },
  }[kind];
  const place = resortNames.length > 0 && nameResorts(resortNames);
  const source = { turnCount: leadRun.turnCount, number: leadRun.numberInDay, day: formats.shortDay(leadRun.dayKey) };
  return {
    kind: t(`cards.kinds.${kind}`),
    title,
    subtitle: [place, detail?.replaceAll(' ', '\u00a0')].filter(Boolean).join(' · '),
    lead: isScored
      ? { ...stats.lead, label: t(kind === 'run' ? 'common.gRank' : 'common.bestGRank'), testID: 'card-g-rank' }
      : stats.lead,
    gRankSource: isScored ? t(`cards.gRankSource.${kind}`, source) : null,
    stats: [stats.distance, stats.afterDistance, lastStat],
  };
}
