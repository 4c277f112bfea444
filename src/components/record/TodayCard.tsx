import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Totals } from '../../db/totals';
import type { WholeDay } from '../../hooks/useWholeDay';
import { runColor } from '../../theme/mapColors';
import { Card, Icon, StatGrid, Text, Touchable } from '../common';
import { LeadFigure } from '../day/LeadFigure';
import { useTotalsStats } from '../day/useTotalsStats';
import { RouteThumbnail } from '../map';
import { PracticeLine } from './PracticeLine';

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
          <LeadFigure {...stats.lead} />
        </View>
        {totals && totals.bestGRank !== null && <RouteThumbnail {...routes} {...THUMBNAIL} />}
      </View>
      <StatGrid stats={[stats.runs, stats.distance, stats.afterDistance]} />
      {timeline.practice && <PracticeLine practice={timeline.practice} />}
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
