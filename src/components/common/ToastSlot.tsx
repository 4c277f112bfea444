import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { dismissToast, useCurrentToast } from '../../stores/toasts';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = { info: 'information-circle', good: 'checkmark-circle', bad: 'alert-circle' } as const;
/** Beside the header's buttons, larger text would wrap until it filled the screen. */
const MAX_TEXT_SCALE = 1.5;

/**
 * A screen's title, which a toast stands in for while it shows. It is the one place that never holds anything to tap.
 * A long toast makes the header taller, and so covers nothing under it either.
 */
export function ToastSlot({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const currentToast = useCurrentToast();
  const toast = useIsFocused() ? currentToast : undefined;
  return (
    <View style={styles.slot}>
      <View style={[styles.title, toast && styles.unseen]}>{children}</View>
      {toast && (
        <Touchable role="alert" testID="toast" style={styles.toast} onPress={() => dismissToast(toast.id)}>
          <Icon name={ICONS[toast.tone]} size={20} tone="page" />
          <Text variant="label" tone="page" maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.message}>
            {toast.message}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  slot: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  title: { width: '100%' },
  // It keeps its room, so that a short toast moves nothing.
  unseen: { opacity: 0 },
  toast: {
    width: '100%',
    marginLeft: '-100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
    backgroundColor: palette.ink,
  },
  message: { flex: 1 },
}));
