import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Day } from '../../db/days';
import { useFormats } from '../../hooks/useFormats';
import { MAP_INK, runColor } from '../../theme/mapColors';
import { Card, Icon, StatGrid, Text, Touchable } from '../common';
import { RouteThumbnail } from '../map';

const THUMBNAIL = { width: 96, height: 64 };

/** Today's totals, which open the Day Summary once there is something in it. */
export function TodayCard({ dayKey, day }: { dayKey: string; day: Day }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const { totals, runs, missedDescents } = day;
  const routes = useMemo(
    () => ({ polylines: runs.map((run) => run.polyline), color: runs.map((run) => runColor(run.numberInDay)) }),
    [runs],
  );
  const canOpen = totals !== null || missedDescents.length > 0;
  const bestGRank = totals?.bestGRank ?? null;
  const card = (
    <Card>
      <View>
        <View style={styles.row}>
          <Text variant="section" tone="inkSoft" style={styles.lead}>
            {t('record.bestToday')}
          </Text>
          {canOpen && <Icon name="chevron-forward" size={18} tone="inkSoft" />}
        </View>
        <View style={styles.row}>
          <Text variant="hero" tone={bestGRank === null ? 'inkSoft' : 'ink'} style={styles.lead} testID="today-g-rank">
            {formats.gRank(bestGRank)}
          </Text>
          {totals && <RouteThumbnail {...routes} {...THUMBNAIL} casingColor={MAP_INK.casing} />}
        </View>
      </View>
      <StatGrid
        stats={[
          { label: t('common.runs'), value: formats.number(runs.length), testID: 'today-runs' },
          { label: t('common.distance'), ...formats.distance(totals?.distanceM ?? 0), testID: 'today-distance' },
          { label: t('common.vertical'), ...formats.vertical(totals?.verticalM ?? 0), testID: 'today-vertical' },
        ]}
      />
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
