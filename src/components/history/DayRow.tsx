import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayTotals } from '../../db/days';
import { useFormats } from '../../hooks/useFormats';
import { ScoreRow } from '../day/ScoreRow';
import { useResortNames } from '../day/useResortNames';

export function DayRow({ day, onPress }: { day: DayTotals; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const resortNames = useResortNames();
  return (
    <ScoreRow
      testID="day-row"
      title={formats.day(day.dayKey)}
      gRank={day.bestGRank}
      gRankLabel={t('common.bestGRank')}
      subtitle={t('history.dayDetails', {
        resort: resortNames(day.resortNames),
        runs: t('common.runCount', { count: day.runCount }),
      })}
      onPress={onPress}
    />
  );
}
