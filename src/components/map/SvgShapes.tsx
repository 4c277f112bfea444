import { group } from 'd3-array';
import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { svgPath } from '../../services/map/lines';
import { shapesInView, type MapView, type MountainShape } from '../../services/map/mountainShapes';
import type { MountainColors } from '../../theme/mapColors';
import { SHAPE_LAYERS, styleOf } from './mountainStyle';

interface SvgShapesProps {
  view: MapView;
  mountain: readonly MountainShape[];
  ground: MountainColors;
  /** Of the lines' widths and dashes. */
  scale?: number;
}

/** Pistes and lifts. All the shapes of one kind and colour are one path, so the largest resort is a dozen elements. */
export const SvgShapes = memo(function SvgShapes({
  view,
  mountain,
  ground,
  scale = 1,
}: SvgShapesProps): ReactElement[] {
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
          : {
              fill: 'none',
              stroke: color,
              strokeWidth: width * scale,
              strokeDasharray: dashes?.map((dash) => dash * scale),
            };
      return <Path key={`${kind} ${colorName}`} testID={`mountain-${kind}`} d={path} {...paint} />;
    }),
  );
});
