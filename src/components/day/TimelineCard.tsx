import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import type { WholeDay } from '../../hooks/useWholeDay';
import { SPACE } from '../../theme';
import { Card, Section, StatGrid, Text } from '../common';
import { TimelineChart } from './TimelineChart';

/** How the day went by. */
export function TimelineCard({ day, onSelect }: { day: WholeDay; onSelect?: (runId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { hasRecording, isFragmentary, timeSpent } = day.timeline;
  if (!hasRecording) {
    return (
      <Text variant="caption" tone="inkSoft" testID="runs-only">
        {t('day.timeline.runsOnly')}
      </Text>
    );
  }
  const lifts = t('day.timeline.onLifts', { count: timeSpent.liftCount });
  return (
    <Section title={t('day.timeline.title')}>
      <Card style={styles.card}>
        <Text variant="caption" tone="inkSoft">
          {t('run.profile.altM', { unit: formats.vertical(0).unit })}
        </Text>
        <TimelineChart day={day} height={150} onSelect={onSelect} />
        {isFragmentary ? (
          <Text variant="caption" tone="inkSoft">
            {t('day.timeline.fragmentary')}
          </Text>
        ) : (
          <StatGrid
            stats={[
              { label: t('day.timeline.riding'), value: formats.timeSpent(timeSpent.ridingMs), testID: 'time-riding' },
              { label: lifts, value: formats.timeSpent(timeSpent.liftMs), testID: 'time-on-lifts' },
              { label: t('day.timeline.resting'), value: formats.timeSpent(timeSpent.restMs), testID: 'time-resting' },
            ]}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.sm } });
