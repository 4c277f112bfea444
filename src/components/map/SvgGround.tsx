import type { LatLon } from '@ski/contract';
import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path, Rect, Text } from 'react-native-svg';
import { useFormats } from '../../hooks/useFormats';
import { useSettings } from '../../stores/settings';
import { FONT, SPACE } from '../../theme';
import { metresPerPoint, toScreen, type Camera, type Size } from '../../services/map/camera';
import { scaleBarFor, type ScaleBar } from '../../services/map/scaleBar';
import { useMapGround } from './useMapGround';

interface SvgGroundProps {
  camera: Camera;
  size: Size;
  /** Where the grid is pinned, so that it moves with the routes. */
  gridOrigin: LatLon;
}

function useScale(camera: Camera): ScaleBar & { step: number } {
  const units = useSettings((settings) => settings.units);
  const bar = scaleBarFor(metresPerPoint(camera), units);
  return { ...bar, step: bar.lengthM / metresPerPoint(camera) };
}

/** Stands in for map tiles: a grid whose squares are as long as the scale bar. */
export function SvgGround({ camera, size, gridOrigin }: SvgGroundProps): ReactElement {
  const colors = useMapGround();
  const { step } = useScale(camera);
  const origin = toScreen(camera, size, gridOrigin);
  const grid = [
    ...range(origin.x % step, size.width, step).map((x) => `M${x} 0V${size.height}`),
    ...range(origin.y % step, size.height, step).map((y) => `M0 ${y}H${size.width}`),
  ].join('');
  return (
    <>
      <Rect {...size} fill={colors.ground} />
      <Path d={grid} stroke={colors.grid} />
    </>
  );
}

/** A scale bar and a north mark. */
export function SvgScale({ camera, size }: Omit<SvgGroundProps, 'gridOrigin'>): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const colors = useMapGround();
  const { lengthM, format, step } = useScale(camera);
  return (
    <>
      <G transform={`translate(${SPACE.lg} ${size.height - SPACE.md})`}>
        <Path d={`M0 -5V0H${step}V-5`} stroke={colors.ink} strokeWidth={1.5} fill="none" />
        <Text x={step / 2} y={-6} textAnchor="middle" fontFamily={FONT.bold} fontSize={11} fill={colors.ink}>
          {formats[format](lengthM).text}
        </Text>
      </G>
      <G transform={`translate(${SPACE.xl} ${SPACE.md})`}>
        <Path d="M0 0L5 13L0 10L-5 13Z" fill={colors.ink} />
        <Text y={26} textAnchor="middle" fontFamily={FONT.bold} fontSize={11} fill={colors.ink}>
          {t('day.map.north')}
        </Text>
      </G>
    </>
  );
}
