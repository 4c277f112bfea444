import { FlashList } from '@shopify/flash-list';
import { seasonDays } from '@ski/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Season } from '../../db/seasons';
import { EarnedBadges } from '../cards/EarnedBadges';
import { Button, Card, Section, StateMessage, StatGrid } from '../common';
import { LeadFigure } from '../day/LeadFigure';
import { listStyles, SHOWS_NEW_ROWS } from '../day/listStyles';
import { useTotalsStats } from '../day/useTotalsStats';
import { DayRow } from './DayRow';
import { SeasonLinks } from './SeasonLinks';

interface SeasonDaysProps {
  season: Season;
  onOpenDay: (dayKey: string) => void;
  onImport: () => void;
}

/** A season's totals, over its days. */
export function SeasonDays({ season: { totals, days }, onOpenDay, onImport }: SeasonDaysProps): ReactElement {
  const { t } = useTranslation();
  const stats = useTotalsStats(totals, 'season');
  const newestWithRun = days.find((day) => 'runCount' in day);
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
            <LeadFigure {...stats.lead} />
            <StatGrid columns={2} stats={[stats.days, stats.runs, stats.distance, stats.afterDistance]} />
            <EarnedBadges {...seasonDays(totals.seasonKey)} testID="season-badges" />
          </Card>
          {newestWithRun && <SeasonLinks seasonKey={totals.seasonKey} dayKey={newestWithRun.dayKey} />}
          {days.length > 0 && <Section title={t('common.days')}>{null}</Section>}
        </View>
      }
      ListEmptyComponent={
        <StateMessage icon="snow-outline" title={t('history.empty')}>
          <Button kind="secondary" label={t('files.import.pastSeasons')} onPress={onImport} />
        </StateMessage>
      }
    />
  );
}
