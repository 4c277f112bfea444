import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast, useToasts, type Toast } from '../../stores/toasts';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SHOWN_MS = 4000;
const ICONS = { info: 'information-circle', good: 'checkmark-circle', bad: 'alert-circle' } as const;

function ToastRow({ id, message, tone }: Toast): ReactElement {
  const styles = useStyles();
  const [translateY] = useState(() => new Animated.Value(-60));
  useEffect(() => {
    Animated.spring(translateY, { toValue: 0, useNativeDriver: Platform.OS !== 'web' }).start();
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => dismissToast(id), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [id, message, translateY]);
  return (
    <Animated.View style={{ transform: [{ translateY }] }}>
      <Touchable role="alert" style={styles.toast} onPress={() => dismissToast(id)}>
        <Icon name={ICONS[tone]} tone="page" />
        <Text variant="label" tone="page" style={styles.message}>
          {message}
        </Text>
      </Touchable>
    </Animated.View>
  );
}

/** Mounted once, at the root. */
export function Toasts(): ReactElement {
  const styles = useStyles();
  const toasts = useToasts((state) => state.toasts);
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.stack, { top: top + SPACE.sm }]}>
      {toasts.map((toast) => (
        <ToastRow key={toast.id} {...toast} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  stack: { position: 'absolute', left: SPACE.lg, right: SPACE.lg, gap: SPACE.sm, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: RADIUS.md,
    backgroundColor: palette.ink,
  },
  message: { flex: 1 },
}));
