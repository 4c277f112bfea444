import { FlashList } from '@shopify/flash-list';
import { seasonDays } from '@ski/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Season } from '../../db/seasons';
import { EarnedBadges } from '../cards/EarnedBadges';
import { Card, Section, StateMessage, StatGrid } from '../common';
import { BestGRank } from '../day/BestGRank';
import { listStyles, SHOWS_NEW_ROWS } from '../day/listStyles';
import { useTotalsStats } from '../day/useTotalsStats';
import { DayRow } from './DayRow';
import { SeasonLinks } from './SeasonLinks';

interface SeasonDaysProps {
  season: Season;
  onOpenDay: (dayKey: string) => void;
}

/** A season's totals, over its days. */
export function SeasonDays({ season: { totals, days }, onOpenDay }: SeasonDaysProps): ReactElement {
  const { t } = useTranslation();
  const stats = useTotalsStats(totals, 'season');
  return (
    <FlashList
      data={days}
      keyExtractor={(day) => day.dayKey}
      renderItem={({ item }) => <DayRow day={item} onPress={() => onOpenDay(item.dayKey)} />}
      maintainVisibleContentPosition={SHOWS_NEW_ROWS}
      contentContainerStyle={listStyles.content}
      ListHeaderComponent={
        <View style={listStyles.header}>
          <Card>
            <BestGRank gRank={totals.bestGRank} testID="season-best-g-rank" />
            <StatGrid columns={2} stats={[stats.days, stats.runs, stats.distance, stats.vertical]} />
            <EarnedBadges {...seasonDays(totals.seasonKey)} testID="season-badges" />
          </Card>
          {days.length > 0 && (
            <>
              <SeasonLinks seasonKey={totals.seasonKey} dayKey={days[0].dayKey} />
              <Section title={t('common.days')}>{null}</Section>
            </>
          )}
        </View>
      }
      ListEmptyComponent={<StateMessage icon="snow-outline" title={t('history.empty')} />}
    />
  );
}
