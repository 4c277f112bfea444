import type { Bounds } from '@ski/engine';
import { sort } from 'd3-array';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type Region } from 'react-native-maps';
import { cameraFitting, visibleBounds, type Camera, type Size } from '../../services/map/camera';
import type { MapLine } from '../../services/map/lines';
import { placeNames } from '../../services/map/mountainNames';
import { shapesInView } from '../../services/map/mountainShapes';
import { useIsDark } from '../../theme';
import { createAppendOnlyKeys } from './appendOnlyKeys';
import { MarkerFace } from './MarkerFace';
import { SHAPE_LAYERS } from './mountainStyle';
import { NameFace, TileLine, TileMarker, TileShape } from './TileFeatures';
import type { SurfaceProps } from './types';
import { useMountainView } from './useMountainView';

const MOVE_MS = 300;
/** Each is a native view. Of a larger mountain, the most important in view are drawn, and zooming in brings the rest. */
export const MAX_NATIVE_SHAPES = 250;
const MAX_NATIVE_NAMES = 20;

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

function identityOf({ id, color, width, isDashed, coordinates }: MapLine): string {
  return JSON.stringify([id, color, width, isDashed, coordinates.length, coordinates[0]]);
}

/** The phone's own map. Offline its ground may be blank, and the lines are still drawn. */
export function TileSurface(props: SurfaceProps): ReactElement {
  const { camera, size, mountain, lines, markers, label, isInteractive, onCameraChange, onTap, onMarkerPress } = props;
  const map = useRef<MapView>(null);
  const shownCamera = useRef(camera);
  const [initialRegion] = useState(() => regionOf(camera, size));
  const isDark = useIsDark();
  const view = useMountainView(camera, size, isInteractive);
  const shapes = useMemo(() => {
    const drawn =
      mountain.length <= MAX_NATIVE_SHAPES ? mountain : shapesInView(mountain, view).slice(0, MAX_NATIVE_SHAPES);
    return sort(drawn, ({ kind }) => SHAPE_LAYERS.indexOf(kind));
  }, [mountain, view]);
  const names = useMemo(() => placeNames(mountain, view, MAX_NATIVE_NAMES, false), [mountain, view]);
  const keyFor = createAppendOnlyKeys();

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
      userInterfaceStyle={isDark ? 'dark' : 'light'}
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
      {[
        ...shapes.map((shape) => <TileShape key={keyFor(`${shape.bounds} ${shape.color} ${isDark}`)} shape={shape} />),
        ...lines.map((line, order) => <TileLine key={keyFor(identityOf(line))} line={line} order={order} />),
        ...markers.map((marker, order) => (
          <TileMarker
            key={keyFor(marker.id)}
            position={marker.position}
            order={order + 1}
            label={marker.label}
            faceKey={`${marker.kind} ${marker.text} ${marker.color}`}
            onPress={() => (marker.label && onMarkerPress ? onMarkerPress(marker.id) : onTap(marker.position))}
          >
            <MarkerFace {...marker} />
          </TileMarker>
        )),
        ...names.map((name) => (
          <TileMarker
            key={keyFor(name.text)}
            position={name.position}
            order={0}
            faceKey={name.text}
            onPress={() => onTap(name.position)}
          >
            <NameFace {...name} />
          </TileMarker>
        )),
      ]}
    </MapView>
  );
}
