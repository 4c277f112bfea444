import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DayTotals } from '../../db/days';
import type { WholeDay } from '../../hooks/useWholeDay';
import { EarnedBadges } from '../cards/EarnedBadges';
import { Card, Section, StatGrid } from '../common';
import { BestRun } from './BestRun';
import { DayLinks } from './DayLinks';
import { DayMap } from './DayMap';
import { LeadFigure } from './LeadFigure';
import { listStyles, SHOWS_NEW_ROWS } from './listStyles';
import { PracticeCard } from './PracticeCard';
import { RunRow } from './RunRow';
import { TimelineCard } from './TimelineCard';
import { useTotalsStats } from './useTotalsStats';

interface DayRunsProps {
  day: WholeDay;
  totals: DayTotals;
  actions: ReactElement;
}

/** A day that has runs: its best, totals, map and timeline, over the runs themselves. */
export function DayRuns({ day, totals, actions }: DayRunsProps): ReactElement {
  const { dayKey, runs, bestRun, timeline } = day;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const stats = useTotalsStats(totals, 'day');
  const openRun = (runId: string): void => navigate('RunDetail', { runId });
  return (
    <FlashList
      data={runs}
      keyExtractor={(run) => run.id}
      renderItem={({ item }) => (
        <RunRow run={item} isBest={runs.length > 1 && item.id === bestRun?.id} onOpenRun={openRun} />
      )}
      maintainVisibleContentPosition={SHOWS_NEW_ROWS}
      contentContainerStyle={listStyles.content}
      ListHeaderComponent={
        <View style={listStyles.header}>
          {bestRun ? (
            <BestRun run={bestRun} onOpenRun={openRun} />
          ) : (
            <LeadFigure
              {...stats.vertical}
              note={t(runs.some((run) => run.hasMotion) ? 'day.noScoredRun' : 'day.noMotion')}
            />
          )}
          <Card>
            <StatGrid
              columns={bestRun ? 2 : 3}
              stats={[stats.runs, stats.distance, ...(bestRun ? [stats.vertical] : []), stats.maxSpeed]}
            />
            <EarnedBadges firstDayKey={dayKey} lastDayKey={dayKey} testID="day-badges" />
          </Card>
          <DayLinks day={day} />
          <DayMap runs={runs} resortNames={totals.resortNames} onOpen={(at) => navigate('DayMap', { dayKey, ...at })} />
          <TimelineCard day={day} onSelect={(runId) => navigate('DayMap', { dayKey, runId, isSelected: true })} />
          <Section title={t('common.runsLabel', { count: runs.length })}>{null}</Section>
        </View>
      }
      ListFooterComponent={
        <View style={listStyles.footer}>
          {timeline.practice && <PracticeCard practice={timeline.practice} isWholeDay={false} />}
          {actions}
        </View>
      }
    />
  );
}
