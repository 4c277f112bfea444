import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme';
import { Text } from '../common';

interface CardHeaderProps {
  title: string;
  hint?: string;
  /** An icon button, which overhangs the card's padding so that its 48 points add no height. */
  children?: ReactNode;
}

export function CardHeader({ title, hint, children }: CardHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.words}>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {hint ? (
          <Text variant="caption" tone="inkSoft">
            {hint}
          </Text>
        ) : null}
      </View>
      <View style={styles.action}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { flex: 1 },
  action: { marginVertical: -13, marginRight: -SPACE.md },
});
