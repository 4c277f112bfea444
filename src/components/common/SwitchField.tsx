import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { LIGHT, SPACE, usePalette } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchFieldProps {
  label: string;
  hint: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, which makes it large enough for a glove. */
export function SwitchField({ label, hint, value, onChange, disabled }: SwitchFieldProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      style={styles.row}
      onPress={() => onChange(!value)}
    >
      <View style={styles.lines}>
        <Text variant="label">{label}</Text>
        <Text variant="caption" tone="inkSoft">
          {hint}
        </Text>
      </View>
      <View aria-hidden style={styles.picture}>
        <Switch
          value={value}
          trackColor={{ false: palette.inkSoft, true: palette.brand }}
          thumbColor={LIGHT.card}
          // Only react-native-web reads this one, and is teal without it.
          {...{ activeThumbColor: LIGHT.card }}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  lines: { flex: 1, gap: 2 },
  picture: { pointerEvents: 'none' },
});
