import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { RADIUS, SPACE, themedStyles, usePalette } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const INK = { primary: 'onBrand', secondary: 'ink', bare: 'brandInk', danger: 'bad' } as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: keyof typeof INK;
  icon?: IconName;
  isBusy?: boolean;
}

export function Button({
  label,
  kind = 'primary',
  icon,
  isBusy,
  disabled,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const tone = INK[kind];
  return (
    <Touchable
      style={[styles.pill, styles[kind], style]}
      disabled={disabled || isBusy}
      aria-busy={isBusy}
      aria-label={label}
      {...props}
    >
      {isBusy ? <ActivityIndicator color={palette[tone]} /> : icon && <Icon name={icon} size={20} tone={tone} />}
      <Text variant="heading" tone={tone} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
}

export function IconButton({ icon, label, style, ...props }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.disc, style]} {...props}>
      <Icon name={icon} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  pill: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xl,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: palette.brand },
  secondary: { backgroundColor: palette.raised },
  bare: {},
  danger: { borderWidth: 1.5, borderColor: palette.bad },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
}));
