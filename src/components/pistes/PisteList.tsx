import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { usePisteName } from '../../hooks/usePisteName';
import { SPACE } from '../../theme';
import { Card, Text } from '../common';
import type { RunViewProps } from '../run/types';
import { bestPisteOf } from './bestPiste';
import { PisteMark } from './PisteMark';

/** A run's pistes in riding order. */
export function PisteList(view: RunViewProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const pisteName = usePisteName();
  const bestPiste = bestPisteOf(view);
  return (
    <Card>
      {view.run.pistes?.map((piste) => (
        <View key={piste.startT} style={styles.row} accessible testID="run-piste">
          <PisteMark piste={piste} />
          <View style={styles.words}>
            <Text variant="label">{pisteName(piste.name)}</Text>
            <Text variant="caption" tone="inkSoft">
              {[
                t(`mountain.difficulty.${piste.difficulty ?? 'ungraded'}`),
                formats.distance(piste.distanceM).text,
              ].join(' · ')}
            </Text>
          </View>
          {piste === bestPiste && (
            <Text variant="label" tone="brandInk" isTight>
              {t('run.best8')}
            </Text>
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1 },
});
