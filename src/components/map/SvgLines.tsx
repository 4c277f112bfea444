import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { MAP_INK } from '../../theme/mapColors';
import type { Camera, Size } from '../../services/map/camera';
import { strokesOf, svgPath, type MapLine } from '../../services/map/lines';

interface SvgLinesProps {
  camera: Camera;
  size: Size;
  lines: readonly MapLine[];
  casingColor?: string;
}

const SvgLine = memo(function SvgLine({
  camera,
  size,
  line,
  casingColor = MAP_INK.casing,
}: Omit<SvgLinesProps, 'lines'> & { line: MapLine }): ReactElement[] {
  const path = svgPath(camera, size, line.coordinates);
  return strokesOf(line, casingColor).map(({ color, width, dashes }, layer) => (
    <Path key={layer} d={path} fill="none" stroke={color} strokeWidth={width} strokeDasharray={dashes} />
  ));
});

/** Later lines lie over earlier ones. A line is projected again only when it or the view changes. */
export const SvgLines = memo(function SvgLines({ lines, ...view }: SvgLinesProps): ReactElement {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      {lines.map((line, index) => (
        <SvgLine key={index} line={line} {...view} />
      ))}
    </G>
  );
});
