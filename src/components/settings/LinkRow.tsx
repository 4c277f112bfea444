import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SPACE, themedStyles } from '../../theme';
import { Icon, Text, Touchable } from '../common';

interface LinkRowProps {
  title: string;
  hint?: string;
  onPress(): void;
}

/** A row in a card that opens a screen or a sheet. */
export function LinkRow({ title, hint, onPress }: LinkRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={title} accessibilityHint={hint} style={styles.row} onPress={onPress}>
      <View style={styles.words}>
        <Text variant="label">{title}</Text>
        {hint ? (
          <Text variant="caption" tone="inkSoft">
            {hint}
          </Text>
        ) : null}
      </View>
      <Icon name="chevron-forward" size={20} tone="inkSoft" />
    </Touchable>
  );
}

const useStyles = themedStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1, gap: 2 },
}));
