import type { Caveat } from '@ski/engine';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { useTurnFormats } from '../../hooks/useTurnFormats';
import { SPACE } from '../../theme';
import { Icon, Text } from '../common';
import type { RunViewProps } from './types';

export function Note({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.note} testID="run-note">
      <Icon name="alert-circle-outline" size={18} tone="caution" />
      <Text variant="caption" tone="inkSoft" style={styles.words}>
        {text}
      </Text>
    </View>
  );
}

/** What the rider should know before trusting the figures. */
export function RunNotes({ analysis: { caveats } }: RunViewProps): ReactElement[] {
  const { t } = useTranslation();
  const { number } = useFormats();
  const { seconds } = useTurnFormats();
  const describe = (caveat: Caveat): string =>
    t(`run.notes.${caveat.kind}`, {
      rate: 'motionRateHz' in caveat ? number(caveat.motionRateHz) : '',
      duration: 'durationMs' in caveat ? seconds(caveat.durationMs, 0) : '',
    });
  return caveats.map((caveat) => <Note key={caveat.kind} text={describe(caveat)} />);
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.sm },
  words: { flex: 1 },
});
