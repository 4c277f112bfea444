import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { Touchable } from '../common';
import { fromScreen, offsetFrom, snapped, toScreen } from '../../services/map/camera';
import { MarkerFace } from './MarkerFace';
import { SvgGround, SvgScale } from './SvgGround';
import { SvgLines } from './SvgLines';
import { SvgMountain } from './SvgMountain';
import type { SurfaceProps } from './types';
import { useMapGestures } from './useMapGestures';
import { useSameCamera } from './useMountainView';

/** Keeps a browser from scrolling the page under a dragged map. */
const OWNS_TOUCHES = Platform.select({ web: { touchAction: 'none' } as ViewStyle });

/** A marker is centred in a square that is wider than any marker. */
const PLACE_SIZE = 96;
/** Routes are projected once for a zoom and then moved, but not so far that a drawing's numbers lose precision. */
const ROUTE_STEP = 8192;

/** The map without tiles, for the browser and for Android without a maps key. */
export function SvgSurface(props: SurfaceProps): ReactElement {
  const { camera, size, mountain, lines, markers, label, isInteractive, onMarkerPress } = props;
  const gestures = useMapGestures(props);
  const [gridOrigin] = useState(() => fromScreen(camera, size, { x: 0, y: 0 }));
  const routeCamera = useSameCamera(snapped(camera, ROUTE_STEP));
  const routeOffset = offsetFrom(camera, routeCamera);
  return (
    <>
      <Svg {...size} style={StyleSheet.absoluteFill} aria-hidden>
        <SvgGround camera={camera} size={size} gridOrigin={gridOrigin} />
      </Svg>
      <SvgMountain camera={camera} size={size} mountain={mountain} isInteractive={isInteractive} />
      <Svg {...size} style={StyleSheet.absoluteFill} aria-hidden>
        <G transform={`translate(${routeOffset.x} ${routeOffset.y})`}>
          <SvgLines camera={routeCamera} size={size} lines={lines} />
        </G>
        <SvgScale camera={camera} size={size} />
      </Svg>
      <View
        style={[StyleSheet.absoluteFill, isInteractive && OWNS_TOUCHES]}
        accessible
        role="img"
        aria-label={label}
        {...gestures}
      />
      {markers.map((marker) => {
        const { x, y } = toScreen(camera, size, marker.position);
        if (x < 0 || x > size.width || y < 0 || y > size.height) return null;
        const face = <MarkerFace {...marker} />;
        return (
          <View
            key={marker.id}
            testID={`map-marker-${marker.id}`}
            style={[styles.place, { left: x - PLACE_SIZE / 2, top: y - PLACE_SIZE / 2 }]}
          >
            {marker.label && onMarkerPress ? (
              <Touchable aria-label={marker.label} onPress={() => onMarkerPress(marker.id)}>
                {face}
              </Touchable>
            ) : (
              <View style={styles.inert} aria-hidden>
                {face}
              </View>
            )}
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    width: PLACE_SIZE,
    height: PLACE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  inert: { pointerEvents: 'none' },
});
