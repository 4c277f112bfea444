import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePisteName } from '../../hooks/usePisteName';
import { SPACE } from '../../theme';
import { Text } from '../common';
import type { RunViewProps } from '../run/types';
import { bestPisteOf } from './bestPiste';
import { PisteMark } from './PisteMark';

/** Where the best 8 were ridden. */
export function BestPisteLine(view: RunViewProps): ReactElement | null {
  const { t } = useTranslation();
  const pisteName = usePisteName();
  const piste = bestPisteOf(view);
  if (!piste) return null;
  return (
    <View style={styles.line}>
      <PisteMark piste={piste} />
      <Text variant="label" style={styles.words} testID="best-piste">
        {`${pisteName(piste.name)} · ${t(`mountain.difficulty.${piste.difficulty ?? 'ungraded'}`)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flex: 1 },
});
