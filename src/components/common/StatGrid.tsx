import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, useHasLargeText } from '../../theme';
import { Text } from './Text';

/** A figure cannot wrap, and any larger would not fit half of the narrowest phone. */
const MAX_FIGURE_SCALE = 1.35;

export interface Stat {
  label: string;
  value: string;
  unit?: string;
  testID?: string;
}

interface StatGridProps {
  stats: Stat[];
  columns?: number;
}

/** Heavy figures over small captions. Large system text gets two columns. */
export function StatGrid({ stats, columns = 3 }: StatGridProps): ReactElement {
  const width = `${100 / (useHasLargeText() ? Math.min(columns, 2) : columns)}%` as const;
  // In a single row, a long figure borrows room from the short ones.
  const size = stats.length <= columns ? styles.fitted : { width };
  return (
    <View style={styles.grid}>
      {stats.map(({ label, value, unit, testID }) => (
        <View key={label} style={[styles.cell, size]} accessible aria-label={`${label}: ${value} ${unit ?? ''}`.trim()}>
          <Text variant="figure" maxFontSizeMultiplier={MAX_FIGURE_SCALE} testID={testID}>
            {value}
            {unit ? <Text variant="caption" tone="inkSoft">{`\u00a0${unit}`}</Text> : null}
          </Text>
          <Text variant="caption" tone="inkSoft">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.lg },
  cell: { gap: 2, paddingRight: SPACE.xs },
  fitted: { flexGrow: 1 },
});
