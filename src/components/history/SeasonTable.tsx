import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SeasonComparison, SeasonTotals } from '../../db/seasons';
import { useFormats } from '../../hooks/useFormats';
import { SPACE, themedStyles } from '../../theme';
import { Card, Text, type Stat } from '../common';
import { useTotalsStats } from '../day/useTotalsStats';
import { SeasonPicker } from './SeasonPicker';

function useSeasonStats(totals: SeasonTotals, scope: string): Stat[] {
  const { t } = useTranslation();
  const formats = useFormats();
  const { days, runs, distance, vertical, maxSpeed } = useTotalsStats(totals, scope);
  return [
    { label: t('common.bestGRank'), value: formats.gRank(totals.bestGRank), testID: `${scope}-best` },
    { label: t('history.compare.averageGRank'), value: formats.gRank(totals.averageGRank), testID: `${scope}-average` },
    // One label stands over both seasons, so it is never singular.
    { ...days, label: t('common.days') },
    { ...runs, label: t('common.runs') },
    distance,
    vertical,
    maxSpeed,
  ];
}

function Cell({ seasonKey, stat: { label, value, unit, testID } }: { seasonKey: string; stat: Stat }): ReactElement {
  const styles = useStyles();
  return (
    <Text
      variant="figure"
      testID={testID}
      style={styles.cell}
      aria-label={`${label}, ${seasonKey}: ${value} ${unit ?? ''}`}
    >
      {value}
      {unit ? <Text variant="caption" tone="inkSoft">{` ${unit}`}</Text> : null}
    </Text>
  );
}

interface SeasonTableProps {
  comparison: SeasonComparison;
  onChoose: (seasonKeys: [string, string]) => void;
}

/** Two seasons side by side, the earlier on the left, each under its selector. */
export function SeasonTable({ comparison: { earlier, later, seasonKeys }, onChoose }: SeasonTableProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const earlierStats = useSeasonStats(earlier, 'earlier');
  const laterStats = useSeasonStats(later, 'later');
  const columns = [
    { label: t('history.compare.earlier'), own: earlier.seasonKey, other: later.seasonKey },
    { label: t('history.compare.later'), own: later.seasonKey, other: earlier.seasonKey },
  ];
  return (
    <Card>
      <View style={styles.cells}>
        {columns.map(({ label, own, other }) => (
          <View key={label} style={styles.picker}>
            <SeasonPicker
              label={label}
              seasonKeys={seasonKeys.filter((key) => key !== other)}
              value={own}
              onChange={(chosen) => onChoose([chosen, other])}
            />
          </View>
        ))}
      </View>
      {earlierStats.map((stat, row) => (
        <View key={stat.label} style={styles.row}>
          <Text variant="caption" tone="inkSoft" centered aria-hidden>
            {stat.label}
          </Text>
          <View style={styles.cells}>
            <Cell seasonKey={earlier.seasonKey} stat={stat} />
            <Cell seasonKey={later.seasonKey} stat={laterStats[row]} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { paddingTop: SPACE.sm, borderTopWidth: 1, borderColor: palette.rule },
  cells: { flexDirection: 'row', gap: SPACE.sm },
  picker: { flex: 1 },
  cell: { flex: 1, textAlign: 'center' },
}));
