import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Animated, Platform, View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '../../theme';

const PULSE = { duration: 800, useNativeDriver: Platform.OS !== 'web', isInteraction: false } as const;
const [FAINT, STRONG] = [0.3, 0.7];
/** Most reads from the phone's database are over sooner, and an outline would only flash. */
const UNSEEN_MS = 200;
const ROW_WIDTHS = ['70%', '45%', '60%'] as const;

/** The outline of a few rows, in the place of content that is on its way. */
export function Skeleton(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const fade = (toValue: number): Animated.CompositeAnimation => Animated.timing(opacity, { ...PULSE, toValue });
    const pulse = Animated.loop(Animated.sequence([fade(STRONG), fade(FAINT)]));
    const timer = setTimeout(() => {
      opacity.setValue(FAINT);
      pulse.start();
      void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => isReduced && pulse.stop());
    }, UNSEEN_MS);
    return () => {
      clearTimeout(timer);
      pulse.stop();
    };
  }, [opacity]);
  return (
    <Animated.View accessible role="progressbar" aria-label={t('common.loading')} style={[styles.rows, { opacity }]}>
      {ROW_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <View style={[styles.bar, { width }]} />
          <View style={[styles.bar, styles.figure]} />
        </View>
      ))}
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  rows: { gap: SPACE.xxxl, padding: SPACE.gutter },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  bar: { height: 24, borderRadius: RADIUS.xs, backgroundColor: palette.muted },
  figure: { width: 48 },
}));
