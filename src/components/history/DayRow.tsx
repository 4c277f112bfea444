import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Season } from '../../db/seasons';
import { useFormats } from '../../hooks/useFormats';
import { ScoreRow } from '../day/ScoreRow';
import { useResortNames } from '../day/useResortNames';

export function DayRow({ day, onPress }: { day: Season['days'][number]; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const resortNames = useResortNames();
  const row = { testID: 'day-row', title: formats.day(day.dayKey), gRankLabel: t('common.bestGRank'), onPress };
  if ('practiceCount' in day) {
    const count = day.practiceCount;
    return <ScoreRow {...row} subtitle={count > 0 ? t('day.practice.count', { count }) : t('day.empty.title')} />;
  }
  const runs = t('common.runCount', { count: day.runCount });
  const subtitle = t('history.dayDetails', { resort: resortNames(day.resortNames), runs });
  return <ScoreRow {...row} subtitle={subtitle} gRank={day.bestGRank ?? undefined} />;
}
