import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SlopeStanding } from '../../db/runComparisons';
import { useFormats } from '../../hooks/useFormats';
import { SPACE } from '../../theme';
import { Icon, Text } from '../common';

/** The run against the rider's earlier ones down the same slope. */
export function SlopeLine({
  slope: { visit, isVisitExact, againstUsual },
}: {
  slope: SlopeStanding;
}): ReactElement | null {
  const { t } = useTranslation();
  const { delta } = useFormats();
  if (visit === 1) return null;
  const visitText = isVisitExact
    ? t('run.slope.visit', { count: visit, ordinal: true })
    : t('run.slope.many', { count: visit - 1 });
  return (
    <View style={styles.line}>
      <Icon name="repeat" size={18} tone="inkSoft" />
      <Text variant="label" style={styles.words} testID="same-slope">
        {againstUsual === null ? visitText : t('run.slope.usual', { visit: visitText, points: delta(againstUsual) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, marginTop: -SPACE.md },
  words: { flex: 1 },
});
