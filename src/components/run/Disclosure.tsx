import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SPACE, themedStyles } from '../../theme';
import { Icon, Text, Touchable, type IconName } from '../common';

interface DisclosureProps {
  icon: IconName;
  title: string;
  /** Mounted only while open. */
  children: ReactNode;
}

/** A row that opens in place, so that a turn picked in it is still marked on the chart and the map. */
export function Disclosure({ icon, title, children }: DisclosureProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.frame}>
      <Touchable aria-label={title} aria-expanded={isOpen} style={styles.row} onPress={() => setIsOpen(!isOpen)}>
        <Icon name={icon} size={20} tone="inkSoft" />
        <Text variant="label" style={styles.title}>
          {title}
        </Text>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={20} tone="inkSoft" />
      </Touchable>
      {isOpen && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { borderBottomWidth: 1, borderColor: palette.outline },
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  title: { flex: 1 },
  content: { gap: SPACE.md, paddingBottom: SPACE.lg },
}));
