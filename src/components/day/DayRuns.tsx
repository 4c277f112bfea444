import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Day, DayTotals } from '../../db/days';
import { EarnedBadges } from '../cards/EarnedBadges';
import { Button, Card, Section, StatGrid } from '../common';
import { BestRun } from './BestRun';
import { DayChart } from './DayChart';
import { DayMap } from './DayMap';
import { listStyles, SHOWS_NEW_ROWS } from './listStyles';
import { RunRow } from './RunRow';
import { useTotalsStats } from './useTotalsStats';

interface DayRunsProps {
  day: Day;
  totals: DayTotals;
  onOpenRun: (runId: string) => void;
  onExport: () => void;
}

/** A day that has runs: its best, map, totals and chart, over the runs themselves. */
export function DayRuns({ day: { runs, bestRun }, totals, onOpenRun, onExport }: DayRunsProps): ReactElement {
  const { t } = useTranslation();
  const stats = useTotalsStats(totals, 'day');
  return (
    <FlashList
      data={runs}
      keyExtractor={(run) => run.id}
      renderItem={({ item }) => (
        <RunRow run={item} isBest={runs.length > 1 && item.id === bestRun?.id} onOpenRun={onOpenRun} />
      )}
      maintainVisibleContentPosition={SHOWS_NEW_ROWS}
      contentContainerStyle={listStyles.content}
      ListHeaderComponent={
        <View style={listStyles.header}>
          <BestRun run={bestRun} onOpenRun={onOpenRun} />
          <DayMap runs={runs} resortNames={totals.resortNames} onOpenRun={onOpenRun} />
          <Card>
            <StatGrid columns={2} stats={[stats.runs, stats.distance, stats.vertical, stats.maxSpeed]} />
            <EarnedBadges firstDayKey={totals.dayKey} lastDayKey={totals.dayKey} testID="day-badges" />
          </Card>
          {bestRun && <DayChart runs={runs} bestRun={bestRun} onOpenRun={onOpenRun} />}
          <Section title={t('common.runs')}>{null}</Section>
        </View>
      }
      ListFooterComponent={
        <View style={listStyles.footer}>
          <Button kind="secondary" icon="download-outline" label={t('day.export')} onPress={onExport} />
        </View>
      }
    />
  );
}
