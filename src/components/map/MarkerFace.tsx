import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_SIZE, usePalette } from '../../theme';
import { MAP_INK } from '../../theme/mapColors';
import { Text } from '../common';
import type { MapMarker } from './types';

type BadgeProps = Pick<MapMarker, 'text' | 'color'>;

/** A few characters on a colour. Lists use it too, as the key to the map. */
export function MapBadge({ text, color = MAP_INK.ring }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: color }]}>
      <Text variant="figureSmall" maxFontSizeMultiplier={1} numberOfLines={1} style={styles.badgeText}>
        {text}
      </Text>
    </View>
  );
}

export function MarkerFace({ kind, text, color, label }: MapMarker): ReactElement {
  const { brand } = usePalette();
  // A native marker takes its size from its first child, and Fabric would leave out a view that only lays out.
  return (
    <View collapsable={false} style={[styles.box, Boolean(label) && styles.target]}>
      {kind === 'badge' ? (
        <MapBadge text={text} color={color} />
      ) : (
        <View style={[styles.dot, styles[kind], kind === 'selection' && { backgroundColor: brand }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', padding: 2 },
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
  badge: {
    minWidth: 24,
    alignItems: 'center',
    paddingHorizontal: 5,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: MAP_INK.casing,
  },
  badgeText: { color: MAP_INK.casing, fontSize: 13 },
  dot: {
    width: 14,
    height: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 2.5,
    borderColor: MAP_INK.ring,
    boxShadow: `0 0 0 1.5px ${MAP_INK.casing}`,
  },
  start: { backgroundColor: MAP_INK.start },
  // Square, so that the two ends differ by more than colour.
  end: { backgroundColor: MAP_INK.casing, borderRadius: 3 },
  selection: { width: 22, height: 22, borderWidth: 4 },
});
