import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, Platform, Pressable, StyleSheet, type GestureResponderEvent } from 'react-native';
import { haptics } from '../../device/haptics';
import { RADIUS, SPACE, themedStyles } from '../../theme';
import { Icon, Text } from '../common';

const HOLD_MS = 1500;
const RELEASE_MS = 150;
const TICK_MS = 400;

interface HoldToStopProps {
  onStop: () => void;
  /** The rider let go too soon. */
  onTap: () => void;
}

/** Stops only when held, so that a pocket or a glove cannot end the day. A screen reader gets a plain button. */
export function HoldToStop({ onStop, onTap }: HoldToStopProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isHeld, setIsHeld] = useState(false);
  const [scaleX] = useState(() => new Animated.Value(0));
  const wasHeldThrough = useRef(false);
  const onHeldThrough = useEffectEvent(() => {
    wasHeldThrough.current = true;
    setIsHeld(false);
    onStop();
  });
  useEffect(() => {
    Animated.timing(scaleX, {
      toValue: isHeld ? 1 : 0,
      duration: isHeld ? HOLD_MS : RELEASE_MS,
      easing: Easing.linear,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
    if (!isHeld) return;
    const ticks = setInterval(haptics.tick, TICK_MS);
    // Not `onLongPress`, which gives up when the finger moves 10 points, as a glove on a chairlift does.
    const hold = setTimeout(onHeldThrough, HOLD_MS);
    return () => {
      clearInterval(ticks);
      clearTimeout(hold);
    };
  }, [isHeld, scaleX]);

  function onPress({ nativeEvent }: GestureResponderEvent): void {
    // A browser has no accessibility actions: there, a press that no pointer made has a click count of 0.
    if ('detail' in nativeEvent && nativeEvent.detail === 0) onStop();
    else if (!wasHeldThrough.current) onTap();
  }

  function onPressIn(): void {
    wasHeldThrough.current = false;
    setIsHeld(true);
  }

  return (
    <Pressable
      testID="stop"
      role="button"
      aria-label={t('record.stop')}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onStop}
      onAccessibilityTap={onStop}
      style={styles.button}
      onPressIn={onPressIn}
      onPressOut={() => setIsHeld(false)}
      onPress={onPress}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.sweep, { transform: [{ scaleX }] }]} />
      <Icon name="stop" size={20} tone="page" />
      <Text variant="heading" tone="page" centered isTight selectable={false} style={styles.label}>
        {t('record.holdToStop')}
      </Text>
    </Pressable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
    backgroundColor: palette.ink,
  },
  sweep: { backgroundColor: palette.bad, transformOrigin: 'left' },
  label: { flexShrink: 1 },
}));
