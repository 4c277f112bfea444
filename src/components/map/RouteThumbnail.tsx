import { fromPolyline } from '@ski/contract';
import { memo, type ReactElement } from 'react';
import Svg from 'react-native-svg';
import { MAP_INK } from '../../theme/mapColors';
import { mainAreaBounds } from '../../services/map/areas';
import { cameraFitting, type Size } from '../../services/map/camera';
import { SvgLines } from './SvgLines';

interface RouteThumbnailProps extends Size {
  /** Encoded, as runs store them. Memoise the array. */
  polylines: readonly string[];
  /** One for all, or one for each polyline. */
  color?: string | readonly string[];
  casingColor?: string;
  lineWidth?: number;
}

/** The shape of some routes, on no ground. It needs no network, and can be captured in a picture. */
export const RouteThumbnail = memo(function RouteThumbnail({
  polylines,
  width,
  height,
  color = MAP_INK.route,
  casingColor,
  lineWidth = 2,
}: RouteThumbnailProps): ReactElement {
  const size = { width, height };
  const lines = polylines.map((polyline, index) => ({
    id: String(index),
    coordinates: fromPolyline(polyline),
    color: typeof color === 'string' ? color : color[index],
    width: lineWidth,
  }));
  const camera = cameraFitting(mainAreaBounds(lines), size, lineWidth + 4);
  return (
    <Svg {...size} aria-hidden>
      <SvgLines camera={camera} size={size} lines={lines} casingColor={casingColor} />
    </Svg>
  );
});
