// A double of react-native-maps 1.27, after its MapView.java, MapPolyline.java, AIRMap.mm and MapMarker.tsx.
import { fireEvent, screen } from '@testing-library/react-native';
import { createElement, useImperativeHandle, useState } from 'react';

export const animateToRegion = jest.fn();
export const renderPolyline = jest.fn();

let viewCount = 0;

function double(testID: string, methods: object = {}) {
  return function Double({ ref, ...props }: { ref: unknown }) {
    const [viewId] = useState(() => ++viewCount);
    useImperativeHandle(ref, () => methods);
    if (testID === 'polyline') renderPolyline();
    return createElement('View', { testID, viewId, ...props });
  };
}

export default double('tiles', { animateToRegion });
export const Marker = double('marker', { redraw() {} });
export const Polyline = double('polyline');
export const Polygon = double('polygon');

export const tiles = () => screen.getByTestId('tiles');
export const features = (testID: string | RegExp = /^(polyline|polygon|marker)$/) =>
  screen.queryAllByTestId(testID).map(({ props }) => props);

export function tapGround(latitude: number, longitude: number) {
  fireEvent(tiles(), 'press', { nativeEvent: { coordinate: { latitude, longitude } } });
}

/** A marker's press bubbles up to the map's, unless the marker stops it. */
export function tapMarker(marker) {
  const { coordinate, stopPropagation } = marker.props;
  const event = { nativeEvent: { action: 'marker-press', coordinate } };
  fireEvent(marker, 'press', event);
  if (!stopPropagation) fireEvent(tiles(), 'press', event);
}

/** Zooms about the middle of the first view, as a pinch does. */
export function pinch(growth: number) {
  const { latitudeDelta, longitudeDelta, ...centre } = tiles().props.initialRegion;
  const region = { ...centre, latitudeDelta: latitudeDelta / growth, longitudeDelta: longitudeDelta / growth };
  fireEvent(tiles(), 'regionChangeComplete', region);
}

/** Follows what each platform has on its map. Call the result after each change. */
export function watchNativeMaps() {
  let before = [];
  const androidRecords = [];
  const androidDashes = new Map();
  let iosOverlays = [];
  const looks = ({ coordinates, strokeColor, strokeWidth }) => JSON.stringify([coordinates, strokeColor, strokeWidth]);

  return () => {
    const now = features();
    const keptOf = (views, others) => views.filter(({ viewId }) => others.some((other) => other.viewId === viewId));
    for (let index = before.length - 1; index >= 0; index--) {
      if (keptOf([before[index]], now).length === 0) androidDashes.delete(androidRecords.splice(index, 1)[0]);
    }
    iosOverlays = keptOf(iosOverlays, now);
    now.forEach((view, index) => {
      const [earlier] = keptOf(before, [view]);
      // Android sets the record at that index, and does not make room for it.
      if (!earlier) androidRecords[index] = view.viewId;
      // It ignores a dash pattern that is taken away.
      if (!earlier || view.lineDashPattern) androidDashes.set(view.viewId, view.lineDashPattern);
      // iOS adds a changed line again, on top.
      if (view.coordinates && (!earlier || looks(earlier) !== looks(view))) {
        iosOverlays = [...iosOverlays.filter(({ viewId }) => viewId !== view.viewId), view];
      }
    });
    before = now;
    return {
      android: [...androidDashes].sort(([a], [b]) => a - b),
      ios: iosOverlays.map(({ viewId }) => viewId),
      wanted: {
        android: now.map(({ viewId, lineDashPattern }) => [viewId, lineDashPattern]).sort(([a], [b]) => a - b),
        ios: now.filter(({ coordinates }) => coordinates).map(({ viewId }) => viewId),
      },
    };
  };
}
