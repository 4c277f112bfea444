import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { G, Text } from 'react-native-svg';
import { offsetFrom } from '../../services/map/camera';
import { NAME_FONT_SIZE, placeNames } from '../../services/map/mountainNames';
import type { MapView, MountainShape } from '../../services/map/mountainShapes';
import { FONT } from '../../theme';
import { nameColorOf } from './mountainStyle';
import { SvgShapes } from './SvgShapes';
import type { SurfaceProps } from './types';
import { useMapGround } from './useMapGround';
import { useMountainView } from './useMountainView';

const MAX_NAMES = 40;
/** A browser then keeps the picture, and does not paint it again for each step of a drag. */
const KEPT_AS_PICTURE = Platform.select({ web: { willChange: 'transform' } as ViewStyle });

interface NamesProps {
  view: MapView;
  mountain: readonly MountainShape[];
}

const Names = memo(function Names({ view, mountain }: NamesProps): ReactElement[] {
  const ground = useMapGround();
  const font = {
    fontFamily: FONT.bold,
    fontSize: NAME_FONT_SIZE,
    textAnchor: 'middle',
    y: NAME_FONT_SIZE / 3,
  } as const;
  return placeNames(mountain, view, MAX_NAMES, true).map(({ shape, text, x, y, angleDeg }, index) => (
    <G key={index} transform={`translate(${x} ${y}) rotate(${angleDeg})`}>
      <Text {...font} fill={ground.ground} stroke={ground.ground} strokeWidth={3} strokeLinejoin="round">
        {text}
      </Text>
      <Text {...font} fill={nameColorOf(shape, ground)} testID="mountain-name">
        {text}
      </Text>
    </G>
  ));
});

/** The pistes and lifts with their names: one picture, which is moved as the map is. */
export function SvgMountain(
  props: Pick<SurfaceProps, 'camera' | 'size' | 'mountain' | 'isInteractive'>,
): ReactElement | null {
  const { camera, size, mountain, isInteractive } = props;
  const view = useMountainView(camera, size, isInteractive);
  const ground = useMapGround();
  if (mountain.length === 0) return null;
  const { x, y } = offsetFrom(camera, view.camera);
  const transform = [
    { translateX: x - (view.size.width - size.width) / 2 },
    { translateY: y - (view.size.height - size.height) / 2 },
    { scale: 2 ** (camera.zoom - view.camera.zoom) },
  ];
  return (
    <View style={[styles.picture, view.size, { transform }, isInteractive && KEPT_AS_PICTURE]} aria-hidden>
      <Svg {...view.size}>
        <SvgShapes view={view} mountain={mountain} ground={ground} />
        <Names view={view} mountain={mountain} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ picture: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' } });
