import { dayKeyAt, seasonKeyOf } from '@ski/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Loaded, Screen } from '../../components/common';
import { SeasonDays } from '../../components/history/SeasonDays';
import { SeasonPicker } from '../../components/history/SeasonPicker';
import { getHistory } from '../../db/seasons';
import { useDbQuery } from '../../hooks/useDbQuery';
import { useLastLoaded } from '../../hooks/useLastLoaded';
import type { ScreenProps } from '../../navigation/routes';
import { SPACE } from '../../theme';

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  const { t } = useTranslation();
  const [chosenKey, setChosenKey] = useState<string | null>(null);
  const query = useLastLoaded(
    useDbQuery(['history', chosenKey], (db) => getHistory(db, chosenKey, seasonKeyOf(dayKeyAt(Date.now())))),
  );
  return (
    <Screen
      isTabRoot
      scrolls={false}
      title={t('common.tabs.history')}
      actions={
        query.data && (
          <View style={styles.picker}>
            <SeasonPicker
              label={t('history.season')}
              seasonKeys={query.data.seasonKeys}
              value={chosenKey ?? query.data.totals.seasonKey}
              onChange={setChosenKey}
            />
          </View>
        )
      }
    >
      <Loaded query={query}>
        {(season) => (
          <SeasonDays
            key={season.totals.seasonKey}
            season={season}
            onOpenDay={(dayKey) => navigation.navigate('DaySummary', { dayKey })}
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ picker: { marginRight: SPACE.md } });
