import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { appDatabase } from '../../db/appDatabase';
import { removeResortMap, type StoredMap } from '../../db/resortMaps';
import { useAction } from '../../hooks/useAction';
import { useFormats } from '../../hooks/useFormats';
import { Failure, IconButton, Text, Touchable } from '../common';

export function StoredMapRow({ stored, onOpen }: { stored: StoredMap; onOpen: () => void }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const removal = useAction(() => appDatabase.write((db) => removeResortMap(db, stored.resortId)));
  const facts = [
    t('mountain.stored.pisteCount', { count: stored.pisteCount }),
    t('mountain.stored.liftCount', { count: stored.liftCount }),
    t('mountain.stored.size', { kilobytes: formats.number(Math.ceil(stored.sizeBytes / 1000)) }),
  ];
  return (
    <>
      <View style={styles.row}>
        <Touchable style={styles.words} onPress={onOpen} testID="stored-map">
          <Text variant="label">{stored.name}</Text>
          <Text variant="caption" tone="inkSoft">
            {facts.join(' · ')}
          </Text>
        </Touchable>
        <IconButton
          icon="trash-outline"
          label={t('mountain.stored.remove', { name: stored.name })}
          onPress={() => removal.run()}
        />
      </View>
      <Failure message={removal.failure} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, justifyContent: 'center', gap: 2 },
});
