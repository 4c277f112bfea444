import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Totals } from '../../db/totals';
import type { WholeDay } from '../../hooks/useWholeDay';
import { MAP_INK, runColor } from '../../theme/mapColors';
import { Card, Icon, StatGrid, Text, Touchable } from '../common';
import { BestGRank } from '../day/BestGRank';
import { useTotalsStats } from '../day/useTotalsStats';
import { RouteThumbnail } from '../map';

const THUMBNAIL = { width: 96, height: 64 };
const NO_TOTALS: Totals = {
  dayCount: 0,
  runCount: 0,
  distanceM: 0,
  verticalM: 0,
  maxSpeedMs: 0,
  bestGRank: null,
  averageGRank: null,
};

/** Today's totals, which open the Day Summary once there is something in it. */
export function TodayCard({ day }: { day: WholeDay }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dayKey, totals, runs, timeline } = day;
  const routes = useMemo(
    () => ({ polylines: runs.map((run) => run.polyline), color: runs.map((run) => runColor(run.numberInDay)) }),
    [runs],
  );
  const canOpen = totals !== null || timeline.hasRecording;
  const stats = useTotalsStats(totals ?? NO_TOTALS, 'today');
  const card = (
    <Card>
      <View style={styles.row}>
        <Text variant="label" style={styles.lead}>
          {t('record.today')}
        </Text>
        {canOpen && <Icon name="chevron-forward" size={18} tone="inkSoft" />}
      </View>
      <View style={styles.row}>
        <View style={styles.lead}>
          <BestGRank gRank={totals?.bestGRank ?? null} testID="today-g-rank" />
        </View>
        {totals && <RouteThumbnail {...routes} {...THUMBNAIL} casingColor={MAP_INK.casing} />}
      </View>
      <StatGrid stats={[stats.runs, stats.distance, stats.vertical]} />
      {timeline.practice && (
        <Text variant="caption" tone="inkSoft">
          {t('day.practice.count', { count: timeline.practice.descentCount })}
        </Text>
      )}
    </Card>
  );
  if (!canOpen) return card;
  return (
    <Touchable
      testID="open-today"
      accessibilityHint={t('record.openToday')}
      onPress={() => navigation.navigate('DaySummary', { dayKey })}
    >
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  lead: { flex: 1 },
});
