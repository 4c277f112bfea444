import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Text } from './Text';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

interface SectionProps {
  title: string;
  children: ReactNode;
}

/** Content under a small spaced label. */
export function Section({ title, children }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text variant="section" tone="inkSoft" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  section: { gap: SPACE.sm, marginTop: SPACE.sm },
}));
