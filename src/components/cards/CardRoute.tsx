import type { Bounds } from '@ski/engine';
import { useId, type ReactElement } from 'react';
import Svg, { Defs, G, Mask, RadialGradient, Rect, Stop } from 'react-native-svg';
import { cameraFitting, type Size } from '../../services/map/camera';
import type { MapLine } from '../../services/map/lines';
import type { MountainShape } from '../../services/map/mountainShapes';
import type { CardTheme } from '../../theme/cardThemes';
import { MAP_INK } from '../../theme/mapColors';
import { SvgLines } from '../map/SvgLines';
import { SvgShapes } from '../map/SvgShapes';

/** In steps of the card's grid. */
const PADDING = 10;
/** Pistes are drawn finer than on a map, since a card's routes are too. */
const PISTE_WIDTH_SHARE = 0.8;

interface CardRouteProps {
  lines: readonly MapLine[];
  bounds: Bounds;
  mountain: readonly MountainShape[];
  size: Size;
  theme: CardTheme;
  /** Points to one step of the card's grid. */
  scale: number;
}

/** A card's routes, on pistes and lifts that fade into its backdrop. */
export function CardRoute({ lines, bounds, mountain, size, theme, scale }: CardRouteProps): ReactElement {
  const [fadeId, maskId] = [useId(), useId()];
  const box = { width: size.width, height: size.height };
  const camera = cameraFitting(bounds, box, PADDING * scale);
  return (
    <Svg {...box} aria-hidden>
      <Defs>
        <RadialGradient id={fadeId}>
          <Stop offset={0.6} stopColor={MAP_INK.ring} />
          <Stop offset={1} stopColor={MAP_INK.ring} stopOpacity={0} />
        </RadialGradient>
        <Mask id={maskId} maskUnits="userSpaceOnUse" x={0} y={0} {...box}>
          <Rect {...box} fill={`url(#${fadeId})`} />
        </Mask>
      </Defs>
      <G mask={`url(#${maskId})`}>
        <SvgShapes
          view={{ camera, size: box }}
          mountain={mountain}
          ground={theme.mountain}
          scale={PISTE_WIDTH_SHARE * scale}
        />
      </G>
      {/* A casing keeps its width at any scale, so the PNG would differ from the preview. */}
      <SvgLines camera={camera} size={box} lines={lines} casingColor="none" />
    </Svg>
  );
}
