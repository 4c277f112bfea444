import { group } from 'd3-array';
import { memo, type ReactElement } from 'react';
import { G, Path, Text } from 'react-native-svg';
import { svgPath } from '../../services/map/lines';
import { NAME_FONT_SIZE, placeNames } from '../../services/map/mountainNames';
import { shapesInView, type MapView, type MountainShape } from '../../services/map/mountainShapes';
import { FONT } from '../../theme';
import { nameColorOf, SHAPE_LAYERS, styleOf } from './mountainStyle';
import { useMapGround } from './useMapGround';

const MAX_NAMES = 40;

interface SvgMountainProps {
  view: MapView;
  mountain: readonly MountainShape[];
}

/** All the shapes of one kind and colour are one path, so the largest resort is a dozen elements. */
export const SvgMountain = memo(function SvgMountain({ view, mountain }: SvgMountainProps): ReactElement[] {
  const ground = useMapGround();
  const layers = group(
    shapesInView(mountain, view),
    ({ kind }) => kind,
    ({ color }) => color,
  );
  return SHAPE_LAYERS.flatMap((kind) =>
    [...(layers.get(kind) ?? [])].map(([colorName, shapes]) => {
      const { color, width, dashes } = styleOf(shapes[0], ground);
      const path = shapes.flatMap(({ lines }) => lines.map((line) => svgPath(view.camera, view.size, line))).join('');
      const paint =
        kind === 'area'
          ? { fill: color }
          : { fill: 'none', stroke: color, strokeWidth: width, strokeDasharray: dashes };
      return <Path key={`${kind} ${colorName}`} testID={`mountain-${kind}`} d={path} {...paint} />;
    }),
  );
});

export const SvgNames = memo(function SvgNames({ view, mountain }: SvgMountainProps): ReactElement[] {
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
