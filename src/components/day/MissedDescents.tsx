import { MIN_RUN_MS, MIN_VERTICAL_M, START_SPEED_MPS, type MissedDescent } from '@ski/engine';
import { rollups } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { Card, Section, Text } from '../common';

/** How many descents missed each of the rules for a run. */
export function MissedDescents({ descents }: { descents: readonly MissedDescent[] }): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  if (descents.length === 0) return null;
  const limits = {
    speed: formats.speed(START_SPEED_MPS).text,
    seconds: MIN_RUN_MS / 1000,
    vertical: formats.vertical(MIN_VERTICAL_M).text,
  };
  const counts = rollups(
    descents,
    (group) => group.length,
    (descent) => descent.reason,
  );
  return (
    <Section title={t('day.missed.title')}>
      <Card testID="missed-descents">
        {counts.map(([reason, count]) => (
          <View key={reason} accessible>
            <Text variant="label">{t(`day.missed.${reason}.count`, { count })}</Text>
            <Text tone="inkSoft">{t(`day.missed.${reason}.rule`, limits)}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}
