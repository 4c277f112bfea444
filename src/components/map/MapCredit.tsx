import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { SPACE } from '../../theme';
import { Text } from '../common';
import { useMapGround } from './useMapGround';

/** Apple's own notice stands in that corner, and must stay uncovered. */
const BOTTOM = Platform.OS === 'ios' ? 30 : SPACE.xs;

/** The licence of the pistes and lifts asks for this wherever they are drawn. */
export function MapCredit(): ReactElement {
  const { t } = useTranslation();
  const { ground, ink } = useMapGround();
  return (
    <Text variant="caption" maxFontSizeMultiplier={1} style={[styles.credit, { color: ink, backgroundColor: ground }]}>
      {t('mountain.credit')}
    </Text>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    right: SPACE.sm,
    bottom: BOTTOM,
    paddingHorizontal: SPACE.xs,
    borderRadius: 4,
    fontSize: 10,
    lineHeight: 14,
    pointerEvents: 'none',
  },
});
