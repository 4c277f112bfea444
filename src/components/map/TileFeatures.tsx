// What stands on the phone's own map.
import type { LatLon } from '@ski/contract';
import { memo, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Marker, Polygon, Polyline, type LatLng, type MapMarker as NativeMarker } from 'react-native-maps';
import { strokesOf, type MapLine } from '../../services/map/lines';
import { NAME_FONT_SIZE, type PlacedName } from '../../services/map/mountainNames';
import type { MountainShape } from '../../services/map/mountainShapes';
import { FONT } from '../../theme';
import { MAP_INK } from '../../theme/mapColors';
import { Text } from '../common';
import { nameColorOf, SHAPE_LAYERS, styleOf } from './mountainStyle';
import { useMapGround } from './useMapGround';

const CENTRED = { x: 0.5, y: 0.5 };

const toLatLng = ({ lat, lon }: LatLon): LatLng => ({ latitude: lat, longitude: lon });

export const TileShape = memo(function TileShape({ shape }: { shape: MountainShape }): ReactElement {
  const { color, width, dashes } = styleOf(shape, useMapGround());
  const [coordinates, ...holes] = shape.lines.map((line) => line.map(toLatLng));
  const shared = { coordinates, strokeColor: color, strokeWidth: width, zIndex: SHAPE_LAYERS.indexOf(shape.kind) };
  if (shape.kind === 'area') return <Polygon {...shared} fillColor={color} {...(holes.length > 0 && { holes })} />;
  // With round ends, Android would draw each dash as a dot.
  return <Polyline {...shared} lineDashPattern={dashes} lineCap="butt" />;
});

export const TileLine = memo(function TileLine({ line, order }: { line: MapLine; order: number }): ReactElement[] {
  const coordinates = line.coordinates.map(toLatLng);
  return strokesOf(line, MAP_INK.casing).map(({ color, width, dashes }, layer) => (
    <Polyline
      key={layer}
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      lineDashPattern={dashes}
      zIndex={SHAPE_LAYERS.length + 2 * order + layer}
    />
  ));
});

interface TileMarkerProps {
  position: LatLon;
  order: number;
  label?: string;
  /** Changes whenever the face does. */
  faceKey: string;
  onPress: () => void;
  children: ReactNode;
}

export function TileMarker({ position, order, label, faceKey, onPress, children }: TileMarkerProps): ReactElement {
  const native = useRef<NativeMarker>(null);
  // Tracking view changes would redraw every marker on every frame, so each is drawn when its face changes.
  useEffect(() => native.current?.redraw(), [faceKey]);
  return (
    <Marker
      ref={native}
      coordinate={toLatLng(position)}
      anchor={CENTRED}
      zIndex={order}
      tracksViewChanges={false}
      accessibilityLabel={label}
      stopPropagation
      onPress={onPress}
    >
      {children}
    </Marker>
  );
}

export function NameFace({ shape, text }: PlacedName): ReactElement {
  const ground = useMapGround();
  return (
    <View collapsable={false} aria-hidden>
      <Text
        maxFontSizeMultiplier={1}
        style={[styles.name, { color: nameColorOf(shape, ground), textShadowColor: ground.ground }]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  name: { fontFamily: FONT.bold, fontSize: NAME_FONT_SIZE, lineHeight: 14, textShadowRadius: 3 },
});
