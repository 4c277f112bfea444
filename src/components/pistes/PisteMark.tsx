import type { RunPiste } from '@ski/engine';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { pisteColor } from '../../services/map/pisteColors';
import { RADIUS } from '../../theme';
import { MAP_GROUND } from '../../theme/mapColors';
import { useMapGround } from '../map/useMapGround';

/** A disc in the colour of the piste's signs. Its outline shows a black one on a dark page. */
export function PisteMark({ piste }: { piste: RunPiste }): ReactElement {
  const color = pisteColor(piste);
  const borderColor = useMapGround().pistes[color];
  return <View aria-hidden style={[styles.disc, { borderColor, backgroundColor: MAP_GROUND.light.pistes[color] }]} />;
}

const styles = StyleSheet.create({
  disc: { width: 14, height: 14, margin: 2, borderWidth: 1.5, borderRadius: RADIUS.pill },
});
