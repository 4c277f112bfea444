import { fromPolyline } from '@ski/contract';
import { memo, type ReactElement } from 'react';
import Svg from 'react-native-svg';
import { mainAreaBounds } from '../../services/map/areas';
import { cameraFitting, type Size } from '../../services/map/camera';
import { SvgLines } from './SvgLines';

const LINE_WIDTH = 2;
const PADDING = 6;

interface RouteThumbnailProps extends Size {
  /** Encoded, as runs store them. Memoise the array. */
  polylines: readonly string[];
  /** One for all, or one for each polyline. */
  color: string | readonly string[];
}

/** The shape of some routes, on no ground. */
export const RouteThumbnail = memo(function RouteThumbnail({
  polylines,
  width,
  height,
  color,
}: RouteThumbnailProps): ReactElement {
  const size = { width, height };
  const lines = polylines.map((polyline, index) => ({
    id: String(index),
    coordinates: fromPolyline(polyline),
    color: typeof color === 'string' ? color : color[index],
    width: LINE_WIDTH,
  }));
  const camera = cameraFitting(mainAreaBounds(lines), size, PADDING);
  return (
    <Svg {...size} aria-hidden>
      <SvgLines camera={camera} size={size} lines={lines} />
    </Svg>
  );
});
