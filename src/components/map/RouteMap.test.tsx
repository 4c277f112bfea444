import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import '../../i18n';
import { RouteMap, type RouteMapProps } from './RouteMap';
import type { MapLine, MapMarker } from './types';

const mockAnimateToRegion = jest.fn();
const mockDrawLine = jest.fn();

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const double = (testID: string, methods: () => object) =>
    function Double({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, methods);
      if (testID === 'polyline') mockDrawLine();
      return createElement('View', { testID, ...props });
    };
  return {
    __esModule: true,
    default: double('tiles', () => ({ animateToRegion: mockAnimateToRegion })),
    Marker: double('marker', () => ({ redraw() {} })),
    Polyline: double('polyline', () => ({})),
  };
});

const TOP = { lat: 46.81, lon: 9.8 };
const MIDDLE = { lat: 46.805, lon: 9.8 };
const BOTTOM = { lat: 46.8, lon: 9.8 };
const LINES: MapLine[] = [{ id: 'run', coordinates: [TOP, BOTTOM], color: 'yellow', width: 4 }];

function show(props: Partial<RouteMapProps> = {}) {
  const map = (more: Partial<RouteMapProps>) => <RouteMap label="Route" lines={LINES} {...props} {...more} />;
  render(map({}));
  fireEvent(screen.getByTestId('route-map'), 'layout', { nativeEvent: { layout: { width: 300, height: 300 } } });
  return (more: Partial<RouteMapProps>) => screen.rerender(map(more));
}

const tiles = () => screen.getByTestId('tiles');
const tapTiles = (latitude: number, longitude: number, action?: string) =>
  fireEvent(tiles(), 'press', { nativeEvent: { action, coordinate: { latitude, longitude } } });

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe('on map tiles', () => {
  test('a still map opens on its lines, each over a wider casing, and dashes a gap', () => {
    show({ lines: [...LINES, { ...LINES[0], isDashed: true }] });
    const { initialRegion, scrollEnabled, zoomEnabled, accessibilityLabel } = tiles().props;
    expect([scrollEnabled, zoomEnabled, accessibilityLabel]).toEqual([false, false, 'Route']);
    expect(initialRegion.latitude).toBeCloseTo(MIDDLE.lat, 4);
    expect(initialRegion.latitudeDelta).toBeCloseTo((0.01 * 300) / 220, 4);
    const [casing, line, , gap] = screen.getAllByTestId('polyline').map((polyline) => polyline.props);
    expect(line).toMatchObject({ strokeColor: 'yellow', lineDashPattern: undefined });
    expect(line.coordinates[0]).toEqual({ latitude: TOP.lat, longitude: TOP.lon });
    expect(casing.strokeWidth).toBeGreaterThan(line.strokeWidth);
    expect(casing.zIndex).toBeLessThan(line.zIndex);
    expect(gap.lineDashPattern).toHaveLength(2);
  });

  test('moving a marker neither draws the lines again nor moves the view', () => {
    const selection: MapMarker = { id: 'turn', kind: 'selection', position: TOP };
    const update = show({ markers: [selection] });
    mockDrawLine.mockClear();
    update({ markers: [{ ...selection, position: MIDDLE }] });
    expect(screen.getByTestId('marker').props.coordinate.latitude).toBe(MIDDLE.lat);
    expect(mockDrawLine).not.toHaveBeenCalled();
    expect(mockAnimateToRegion).not.toHaveBeenCalled();
  });

  test('the view moves once to a new region', () => {
    const update = show();
    update({ fitTo: [TOP, MIDDLE] });
    update({ fitTo: [TOP, MIDDLE] });
    expect(mockAnimateToRegion).toHaveBeenCalledTimes(1);
    expect(mockAnimateToRegion.mock.calls[0][0].latitude).toBeCloseTo(46.8075, 4);
  });

  test('a tap goes to a badge, else to a line, else to the ground', () => {
    const [onMarkerPress, onLinePress, onPress] = [jest.fn(), jest.fn(), jest.fn()];
    const markers: MapMarker[] = [{ id: 'score', kind: 'badge', text: '71.2', label: 'Ana, 71.2', position: TOP }];
    show({ markers, onMarkerPress, onLinePress, onPress });
    fireEvent.press(screen.getByLabelText('Ana, 71.2'));
    tapTiles(TOP.lat, TOP.lon, 'marker-press');
    tapTiles(MIDDLE.lat, 9.8005);
    tapTiles(MIDDLE.lat, 9.805);
    expect(onMarkerPress.mock.calls).toEqual([['score']]);
    expect(onLinePress.mock.calls).toEqual([['run']]);
    expect(onPress.mock.calls).toEqual([[{ lat: MIDDLE.lat, lon: 9.805 }]]);
  });

  test('of two lines that overlap, a tap near a badge goes to the line that it names', () => {
    const onLinePress = jest.fn();
    const markers: MapMarker[] = [{ id: 'lap', kind: 'badge', text: '2', position: MIDDLE }];
    show({ lines: [...LINES, { ...LINES[0], id: 'lap' }], markers, onLinePress });
    tapTiles(46.8055, 9.8);
    expect(onLinePress.mock.calls).toEqual([['lap']]);
  });

  test('a pinch is reported and left alone, until the rider recentres', () => {
    const onZoomChange = jest.fn();
    show({ isInteractive: true, onZoomChange });
    const region = tiles().props.initialRegion;
    const halved = { ...region, latitudeDelta: region.latitudeDelta / 2, longitudeDelta: region.longitudeDelta / 2 };
    fireEvent(tiles(), 'regionChangeComplete', halved);
    const [[before], [after]] = onZoomChange.mock.calls;
    expect(after - before).toBeCloseTo(1, 2);
    expect(mockAnimateToRegion).not.toHaveBeenCalled();
    fireEvent.press(screen.getByLabelText('Recentre the map'));
    expect(mockAnimateToRegion.mock.calls[0][0]).toEqual(region);
  });
});

describe('on Android', () => {
  function showOnAndroid(hasAndroidMapsKey: boolean, props?: Partial<RouteMapProps>) {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.replaceProperty(Constants.expoConfig!, 'extra', { hasAndroidMapsKey });
    show(props);
  }

  function touch(handler: string, ...points: [number, number][]) {
    const touches = points.map(([x, y]) => ({ pageX: x, pageY: y, locationX: x, locationY: y }));
    fireEvent(screen.getByLabelText('Route'), handler, { nativeEvent: { ...touches[0], touches } });
  }

  test('tiles are shown with a maps key', () => {
    showOnAndroid(true);
    expect(tiles()).toBeTruthy();
  });

  test('without a key no tiles are shown, and the route can still be tapped', () => {
    const onLinePress = jest.fn();
    showOnAndroid(false, { onLinePress });
    expect(screen.queryByTestId('tiles')).toBeNull();
    for (const handler of ['responderGrant', 'responderStart', 'responderRelease']) touch(handler, [160, 150]);
    expect(onLinePress).toHaveBeenCalledWith('run');
  });

  test('without a key two fingers zoom, and lifting them is no tap', () => {
    const [onZoomChange, onPress] = [jest.fn(), jest.fn()];
    showOnAndroid(false, { isInteractive: true, onZoomChange, onPress });
    touch('responderGrant', [125, 150]);
    touch('responderStart', [125, 150], [175, 150]);
    touch('responderMove', [100, 150], [200, 150]);
    touch('responderRelease', [100, 150]);
    const [[before], [after]] = onZoomChange.mock.calls;
    expect(after - before).toBeCloseTo(1);
    expect(onPress).not.toHaveBeenCalled();
  });
});
