import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';
import { Touchable } from '../common';
import { fromScreen, toScreen } from './camera';
import { MARKER_BOX, MarkerFace } from './MarkerFace';
import { SvgGround } from './SvgGround';
import { SvgLines } from './SvgLines';
import type { SurfaceProps } from './types';
import { useMapGestures } from './useMapGestures';

/** Keeps a browser from scrolling the page under a dragged map. */
const OWNS_TOUCHES = Platform.select({ web: { touchAction: 'none' } as ViewStyle });

/** The map without tiles, for the browser and for Android without a maps key. */
export function SvgSurface(props: SurfaceProps): ReactElement {
  const { camera, size, lines, markers, label, isInteractive, onMarkerPress } = props;
  const gestures = useMapGestures(props);
  const [gridOrigin] = useState(() => fromScreen(camera, size, { x: 0, y: 0 }));
  return (
    <>
      <Svg {...size} style={StyleSheet.absoluteFill} aria-hidden>
        <SvgGround camera={camera} size={size} gridOrigin={gridOrigin} />
        <SvgLines camera={camera} size={size} lines={lines} />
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
        const place = [styles.marker, { left: x - MARKER_BOX.width / 2, top: y - MARKER_BOX.height / 2 }];
        const testID = `map-marker-${marker.id}`;
        return marker.label && onMarkerPress ? (
          <Touchable
            key={marker.id}
            testID={testID}
            style={place}
            aria-label={marker.label}
            onPress={() => onMarkerPress(marker.id)}
          >
            <MarkerFace {...marker} />
          </Touchable>
        ) : (
          <View key={marker.id} testID={testID} style={[place, styles.inert]} aria-hidden>
            <MarkerFace {...marker} />
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ marker: { position: 'absolute' }, inert: { pointerEvents: 'none' } });
