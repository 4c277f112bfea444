import type { LatLon } from '@ski/contract';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polyline, type LatLng, type MapMarker as NativeMarker, type Region } from 'react-native-maps';
import { useIsDark } from '../../theme';
import { MAP_INK } from '../../theme/mapColors';
import { cameraFitting, visibleBounds, type Bounds, type Camera, type Size } from './camera';
import { strokesOf } from './lines';
import { MarkerFace } from './MarkerFace';
import type { MapLine, MapMarker, SurfaceProps } from './types';

const MOVE_MS = 300;
const CENTRED = { x: 0.5, y: 0.5 };

const toLatLng = ({ lat, lon }: LatLon): LatLng => ({ latitude: lat, longitude: lon });

function regionOf(camera: Camera, size: Size): Region {
  const [west, south, east, north] = visibleBounds(camera, size);
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function boundsOfRegion({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  const [halfHeight, halfWidth] = [latitudeDelta / 2, longitudeDelta / 2];
  return [longitude - halfWidth, latitude - halfHeight, longitude + halfWidth, latitude + halfHeight];
}

const TileLine = memo(function TileLine({ line, order }: { line: MapLine; order: number }): ReactElement[] {
  const coordinates = line.coordinates.map(toLatLng);
  return strokesOf(line, MAP_INK.casing).map(({ color, width, dashes }, layer) => (
    <Polyline
      key={layer}
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={width}
      lineDashPattern={dashes}
      zIndex={2 * order + layer}
    />
  ));
});

interface TileMarkerProps {
  marker: MapMarker;
  order: number;
  onPress: () => void;
}

function TileMarker({ marker, order, onPress }: TileMarkerProps): ReactElement {
  const native = useRef<NativeMarker>(null);
  // Tracking view changes would redraw every marker on every frame, so each is drawn when its face changes.
  useEffect(() => native.current?.redraw(), [marker.kind, marker.text, marker.color]);
  return (
    <Marker
      ref={native}
      coordinate={toLatLng(marker.position)}
      anchor={CENTRED}
      zIndex={order}
      tracksViewChanges={false}
      accessibilityLabel={marker.label}
      stopPropagation
      onPress={onPress}
    >
      <MarkerFace {...marker} />
    </Marker>
  );
}

/** The phone's own map. Offline its ground may be blank, and the lines are still drawn. */
export function TileSurface(props: SurfaceProps): ReactElement {
  const { camera, size, lines, markers, label, isInteractive, onCameraChange, onTap, onMarkerPress } = props;
  const map = useRef<MapView>(null);
  const shownCamera = useRef(camera);
  const [initialRegion] = useState(() => regionOf(camera, size));

  useEffect(() => {
    if (camera === shownCamera.current) return;
    shownCamera.current = camera;
    map.current?.animateToRegion(regionOf(camera, size), MOVE_MS);
  }, [camera, size]);

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={label}
      initialRegion={initialRegion}
      userInterfaceStyle={useIsDark() ? 'dark' : 'light'}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={(region) => {
        if (!isInteractive) return;
        shownCamera.current = cameraFitting(boundsOfRegion(region), size, 0);
        onCameraChange(shownCamera.current);
      }}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== 'marker-press') onTap({ lat: coordinate.latitude, lon: coordinate.longitude });
      }}
    >
      {lines.map((line, order) => (
        <TileLine key={order} line={line} order={order} />
      ))}
      {markers.map((marker, order) => (
        <TileMarker
          key={marker.id}
          marker={marker}
          order={order}
          onPress={() => (marker.label && onMarkerPress ? onMarkerPress(marker.id) : onTap(marker.position))}
        />
      ))}
    </MapView>
  );
}
