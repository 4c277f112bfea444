import type { LatLon } from '@ski/contract';
import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useMountainShapes } from '../../hooks/useMountainShapes';
import { RADIUS, SPACE, themedStyles, TOUCH_SIZE } from '../../theme';
import { IconButton } from '../common';
import { mainAreaBounds } from '../../services/map/areas';
import { cameraFitting, viewBounds, zoomed, type Camera, type Size } from '../../services/map/camera';
import { shapeNear, type MapLine, type Shape } from '../../services/map/lines';
import { MapCredit } from './MapCredit';
import { Surface } from './Surface';
import type { MapMarker } from './types';

const FIT_PADDING = 40;
const NO_MARKERS: readonly MapMarker[] = [];

export interface RouteMapProps {
  /** Memoise them: a line is drawn again only when its object changes. */
  lines: readonly MapLine[];
  markers?: readonly MapMarker[];
  /** What the view holds: by default, the lines of the busiest area. The view moves whenever their bounds change. */
  fitTo?: readonly LatLon[];
  /** Change it to return to unchanged bounds that the rider has moved away from. */
  fitKey?: string | number;
  /** Spoken in place of the picture. */
  label: string;
  /** Pans and zooms. Leave it off inside a scroll view. */
  isInteractive?: boolean;
  /** A tap that neither `onLinePress` nor `onMarkerPress` took. */
  onPress?: (position: LatLon) => void;
  /** A marker with a line's id counts as that line and comes first, which tells apart lines that overlap. */
  onLinePress?: (id: string) => void;
  onMarkerPress?: (id: string) => void;
  onZoomChange?: (zoom: number) => void;
  /** Must give it a size: a height, an aspect ratio or flex. */
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** Routes and markers on the area's stored pistes and lifts, over the phone's map where there is one and over a plain ground elsewhere. */
export function RouteMap({ style, testID = 'route-map', ...props }: RouteMapProps): ReactElement {
  const styles = useStyles();
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID={testID}
      style={[styles.frame, !props.isInteractive && styles.rounded, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        const { width, height } = layout;
        // A screen that is covered measures 0, and must find its view unchanged on return.
        if (width > 0 && height > 0 && (width !== size?.width || height !== size.height)) setSize({ width, height });
      }}
    >
      {size && <SizedMap size={size} {...props} />}
    </View>
  );
}

function SizedMap(props: RouteMapProps & { size: Size }): ReactElement {
  const { size, lines, markers = NO_MARKERS, fitTo, fitKey, label, isInteractive = false } = props;
  const { onPress, onLinePress, onMarkerPress, onZoomChange } = props;
  const styles = useStyles();
  const { t } = useTranslation();

  const bounds = useMemo(() => (fitTo ? viewBounds(fitTo) : mainAreaBounds(lines)), [fitTo, lines]);
  const [west, south, east, north] = bounds;
  const fitted = useMemo(
    () => cameraFitting([west, south, east, north], size, FIT_PADDING),
    [west, south, east, north, size],
  );
  const mountain = useMountainShapes(bounds);
  const fit = `${bounds.join()} ${fitKey}`;
  const [view, setView] = useState<{ fit: string; moved?: Camera }>({ fit });
  if (view.fit !== fit) setView({ fit });
  const camera = view.moved ?? fitted;
  const moveTo = (moved: Camera): void => setView({ fit, moved });

  const reportZoom = useEffectEvent((zoom: number) => onZoomChange?.(zoom));
  useEffect(() => reportZoom(camera.zoom), [camera.zoom]);

  // What was tapped is found here, since the map's own targets are too thin for a glove.
  function onTap(position: LatLon): void {
    const lineBadges = markers
      .filter((marker) => lines.some((line) => line.id === marker.id))
      .map((marker) => ({ id: marker.id, coordinates: [marker.position] }));
    const near = (shapes: readonly Shape[]): string | null => shapeNear(camera, size, shapes, position, TOUCH_SIZE / 2);
    const lineId = onLinePress && (near(lineBadges) ?? near(lines));
    if (lineId) onLinePress(lineId);
    else onPress?.(position);
  }

  return (
    <>
      <Surface
        {...{ camera, size, mountain, lines, markers, label, isInteractive, onTap, onMarkerPress }}
        onCameraChange={moveTo}
      />
      {mountain.length > 0 && <MapCredit />}
      {isInteractive && (
        <View style={styles.controls}>
          <IconButton icon="add" label={t('day.map.zoomIn')} onPress={() => moveTo(zoomed(camera, 1))} />
          <IconButton icon="remove" label={t('day.map.zoomOut')} onPress={() => moveTo(zoomed(camera, -1))} />
          <IconButton icon="scan-outline" label={t('day.map.recentre')} onPress={() => setView({ fit })} />
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { overflow: 'hidden', backgroundColor: palette.inset },
  rounded: { borderRadius: RADIUS.card },
  controls: {
    position: 'absolute',
    top: SPACE.md,
    right: SPACE.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
}));
