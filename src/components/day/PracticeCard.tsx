import { MIN_VERTICAL_M } from '@ski/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Practice } from '../../db/dayTimeline';
import { useFormats } from '../../hooks/useFormats';
import { Card, StatGrid, Text, type Stat } from '../common';

interface PracticeCardProps {
  practice: Practice;
  /** On a day without a run, practice is the day. */
  isWholeDay: boolean;
}

export function PracticeCard({ practice, isWholeDay }: PracticeCardProps): ReactElement {
  const { descentCount, distanceM, verticalM, turnCount } = practice;
  const { t } = useTranslation();
  const formats = useFormats();
  const stats: Stat[] = [
    { label: t('common.distance'), ...formats.distance(distanceM) },
    { label: t('common.vertical'), ...formats.vertical(verticalM), testID: 'practice-vertical' },
  ];
  if (turnCount !== null)
    stats.push({ label: t('day.turnsLabel', { count: turnCount }), value: formats.number(turnCount) });
  return (
    <Card testID="practice">
      <Text variant={isWholeDay ? 'display' : 'heading'}>{t('day.practice.count', { count: descentCount })}</Text>
      {/* Of the practice that 1.0.0 recorded, only the times are known. */}
      {distanceM > 0 && <StatGrid stats={stats} />}
      <Text variant="caption" tone="inkSoft">
        {t(isWholeDay ? 'day.practice.wholeDay' : 'day.practice.besideRuns', {
          vertical: formats.vertical(MIN_VERTICAL_M).text,
        })}
      </Text>
    </Card>
  );
}
