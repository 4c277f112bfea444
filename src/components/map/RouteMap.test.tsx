import { toPolyline, packMap } from '@ski/contract';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import {
  animateToRegion,
  features,
  pinch,
  renderPolyline,
  tapGround,
  tapMarker,
  tiles,
  watchNativeMaps,
} from '../../../tests/support/reactNativeMaps';
import { resortAround } from '../../../tests/sync/resorts';
import { appDatabase } from '../../db/appDatabase';
import { saveResortMap } from '../../db/resortMaps';
import { forgetResorts, rememberResort } from '../../db/resorts';
import '../../i18n';
import type { MapLine } from '../../services/map/lines';
import { BestTracksMap } from '../boards/BestTracksMap';
import { RouteMap, type RouteMapProps } from './RouteMap';
import { MAX_NATIVE_SHAPES } from './TileSurface';
import type { MapMarker } from './types';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('react-native-maps', () => jest.requireActual('../../../tests/support/reactNativeMaps'));

const TOP = { lat: 46.81, lon: 9.8 };
const MIDDLE = { lat: 46.805, lon: 9.8 };
const BOTTOM = { lat: 46.8, lon: 9.8 };
const LINES: MapLine[] = [{ id: 'run', coordinates: [TOP, BOTTOM], color: 'yellow', width: 4 }];

/** Unless it `readsMaps`, the map stays bare and nothing happens after the test's own steps. */
function showElement(element: ReactElement, readsMaps = false) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity, enabled: readsMaps } } });
  render(element, {
    wrapper: ({ children }) => (
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <QueryClientProvider client={client}>{children}</QueryClientProvider>
      </SafeAreaInsetsContext>
    ),
  });
  fireEvent(screen.getByTestId('route-map'), 'layout', { nativeEvent: { layout: { width: 300, height: 300 } } });
}

function show(props: Partial<RouteMapProps> = {}, readsMaps = false) {
  const map = (more: Partial<RouteMapProps>) => <RouteMap label="Route" lines={LINES} {...props} {...more} />;
  showElement(map({}), readsMaps);
  return (more: Partial<RouteMapProps>) => screen.rerender(map(more));
}

function expectAsWanted({ wanted, ...shown }) {
  expect(shown).toEqual(wanted);
}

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
    renderPolyline.mockClear();
    update({ markers: [{ ...selection, position: MIDDLE }] });
    expect(screen.getByTestId('marker').props.coordinate.latitude).toBe(MIDDLE.lat);
    expect(renderPolyline).not.toHaveBeenCalled();
    expect(animateToRegion).not.toHaveBeenCalled();
  });

  test('the view moves once to a new region', () => {
    const update = show();
    update({ fitTo: [TOP, MIDDLE] });
    update({ fitTo: [TOP, MIDDLE] });
    expect(animateToRegion).toHaveBeenCalledTimes(1);
    expect(animateToRegion.mock.calls[0][0].latitude).toBeCloseTo(46.8075, 4);
  });

  test('a tap goes to a badge, else to a line, else to the ground', () => {
    const [onMarkerPress, onLinePress, onPress] = [jest.fn(), jest.fn(), jest.fn()];
    const markers: MapMarker[] = [{ id: 'score', kind: 'badge', text: '71.2', label: 'Ana, 71.2', position: TOP }];
    show({ markers, onMarkerPress, onLinePress, onPress });
    tapMarker(screen.getByLabelText('Ana, 71.2'));
    tapGround(MIDDLE.lat, 9.8005);
    tapGround(MIDDLE.lat, 9.805);
    expect(onMarkerPress.mock.calls).toEqual([['score']]);
    expect(onLinePress.mock.calls).toEqual([['run']]);
    expect(onPress.mock.calls).toEqual([[{ lat: MIDDLE.lat, lon: 9.805 }]]);
  });

  test('of two lines that overlap, a tap near a badge goes to the line that it names', () => {
    const onLinePress = jest.fn();
    const markers: MapMarker[] = [{ id: 'lap', kind: 'badge', text: '2', position: MIDDLE }];
    show({ lines: [...LINES, { ...LINES[0], id: 'lap' }], markers, onLinePress });
    tapGround(46.8055, 9.8);
    expect(onLinePress.mock.calls).toEqual([['lap']]);
  });

  test('a pinch is reported and left alone, until the rider recentres', () => {
    const onZoomChange = jest.fn();
    show({ isInteractive: true, onZoomChange });
    const region = tiles().props.initialRegion;
    pinch(2);
    const [[before], [after]] = onZoomChange.mock.calls;
    expect(after - before).toBeCloseTo(1, 2);
    expect(animateToRegion).not.toHaveBeenCalled();
    fireEvent.press(screen.getByLabelText('Recentre the map'));
    expect(animateToRegion.mock.calls[0][0]).toEqual(region);
  });

  test('as lines and markers come and go, Android keeps no dashes or ghosts, and iOS keeps their order', () => {
    const [run] = LINES;
    const [gap, best] = [
      { ...run, isDashed: true },
      { ...run, id: 'best', color: 'orange' },
    ];
    const badge = (id: string): MapMarker => ({ id, kind: 'badge', text: id, position: TOP });
    const readNative = watchNativeMaps();
    const update = show({ lines: [gap, run], markers: [badge('b')] });
    readNative();
    for (const change of [
      { lines: [run, best], markers: [badge('b')] },
      { lines: [gap, run, best], markers: [badge('a'), badge('b')] },
      { lines: [{ ...gap, color: 'grey' }, run, best], markers: [] },
    ]) {
      update(change);
      expectAsWanted(readNative());
    }
  });

  test("a badge's outer view, which gives it its size, is one that Fabric keeps", () => {
    show({ markers: [{ id: 'score', kind: 'badge', text: '71.2', label: 'Ana', position: TOP }] });
    const [outer] = screen.getByTestId('marker').findAll((node) => node.type === 'View' && !node.props.testID);
    expect(outer.props.collapsable).toBe(false);
    expect(outer).toHaveStyle({ minWidth: 48, minHeight: 48 });
  });

  test('best tracks cluster when zoomed out, the selected one too, and a tap on the cluster lists its riders', () => {
    const track = (displayName: string, gRank: number, lon: number) => {
      const polyline = toPolyline([TOP, BOTTOM].map(({ lat }) => ({ lat, lon })));
      return { profileId: displayName, displayName, gRank, dayKey: null, polyline };
    };
    showElement(<BestTracksMap tracks={[track('Ana', 70, 9.8), track('Ben', 60, 9.81)]} profileId="Ben" />);
    const labels = () => features('marker').map(({ accessibilityLabel }) => accessibilityLabel);
    expect(labels()).toEqual(['Ana, G-Rank 70.0', 'Ben, G-Rank 60.0']);
    tapMarker(screen.getByLabelText('Ana, G-Rank 70.0'));
    expect(screen.getByTestId('selected-track')).toHaveTextContent(/Ana/);
    pinch(1 / 8);
    expect(labels()).toEqual(['2 riders, best G-Rank 70.0']);
    tapMarker(screen.getByTestId('marker'));
    expect(screen.getAllByTestId('listed-track')).toHaveLength(2);
  });
});

describe('with a stored map', () => {
  afterEach(() => appDatabase.write(forgetResorts));

  async function showMountain(pisteCount: number, props?: Partial<RouteMapProps>) {
    const lineAt = (lon: number) => [TOP, BOTTOM].map(({ lat }) => [lon, lat]);
    const piste = { difficulty: 'easy', convention: 'europe', isArea: false };
    const pistes = Array.from({ length: pisteCount }, (_, i) => ({
      ...piste,
      id: `${i}`,
      name: `<b>${i}</b>`,
      lines: [lineAt(9.8 + i * 1e-5)],
    }));
    const map = packMap({ pistes, lifts: [{ id: 'lift', name: 'Chair', kind: 'chair_lift', line: lineAt(9.797) }] });
    await appDatabase.write(async (db) => {
      await rememberResort(db, resortAround(MIDDLE));
      await saveResortMap(db, 'test-valley', { version: `${pisteCount}`, map });
    });
    show(props, true);
  }

  test('pistes and lifts arrive under the route with their credit, and lose their names when zoomed out', async () => {
    const onLinePress = jest.fn();
    await showMountain(1, { isInteractive: true, onLinePress });
    const readNative = watchNativeMaps();
    readNative();
    await screen.findByText('© OpenStreetMap contributors');
    expectAsWanted(readNative());
    expect(features('polyline').map(({ strokeWidth }) => strokeWidth)).toEqual([1.25, 1, 7, 4]);
    expect(screen.getByText('<b>0</b>', { hidden: true })).toBeTruthy();
    tapMarker(screen.getAllByTestId('marker').at(-1));
    expect(onLinePress).toHaveBeenCalledWith('run');
    pinch(1 / 8);
    expect([features('marker').length, features('polyline').length]).toEqual([0, 4]);
  });

  test('of a large mountain a bounded number of lines is drawn, its lifts among them', async () => {
    await showMountain(MAX_NATIVE_SHAPES + 20);
    await screen.findByText('© OpenStreetMap contributors');
    expect(features('polyline')).toHaveLength(MAX_NATIVE_SHAPES + 2);
    expect(features('polyline').filter(({ lineDashPattern }) => lineDashPattern)).toHaveLength(1);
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
