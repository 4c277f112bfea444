import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StateMessageProps {
  icon: IconName;
  title: string;
  body?: string;
  /** The button that leads on from here. */
  children?: ReactNode;
}

/** Stands in for content that is empty or could not be loaded. */
export function StateMessage({ icon, title, body, children }: StateMessageProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} tone="brandInk" />
      </View>
      <Text variant="heading" centered>
        {title}
      </Text>
      {body ? (
        <Text tone="inkSoft" centered>
          {body}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.md, padding: SPACE.xxl },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.brandTint,
  },
}));
