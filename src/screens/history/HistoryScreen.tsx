import { dayKeyAt, seasonKeyOf } from '@ski/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRecording } from '../../app/recordingStore';
import { IconButton, Loaded, Screen } from '../../components/common';
import { SeasonDays } from '../../components/history/SeasonDays';
import { SeasonPicker } from '../../components/history/SeasonPicker';
import { getHistory } from '../../db/seasons';
import { useDbQuery } from '../../hooks/useDbQuery';
import { useLastLoaded } from '../../hooks/useLastLoaded';
import type { ScreenProps } from '../../app/routes';

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactElement {
  const { t } = useTranslation();
  const [chosenKey, setChosenKey] = useState<string | null>(null);
  // Starting or ending a ride brings today back into view.
  useEffect(
    () => useRecording.subscribe((now, before) => now.session?.state !== before.session?.state && setChosenKey(null)),
    [],
  );
  const query = useLastLoaded(
    useDbQuery(['history', chosenKey], (db) => getHistory(db, chosenKey, seasonKeyOf(dayKeyAt(Date.now())))),
  );
  const openImport = (): void => navigation.navigate('Import');
  return (
    <Screen
      isTabRoot
      scrolls={false}
      title={t('common.tabs.history')}
      actions={
        query.data && (
          <View style={styles.actions}>
            <SeasonPicker
              label={t('history.season')}
              seasonKeys={query.data.seasonKeys}
              value={chosenKey ?? query.data.totals.seasonKey}
              onChange={setChosenKey}
            />
            <IconButton icon="download-outline" label={t('files.import.title')} onPress={openImport} />
          </View>
        )
      }
    >
      <Loaded query={query}>
        {(season) => (
          <SeasonDays
            key={season.totals.seasonKey}
            season={season}
            onImport={openImport}
            onOpenDay={(dayKey) => navigation.navigate('DaySummary', { dayKey })}
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', alignItems: 'center' } });
