import { configure, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Dimensions, Platform, Text } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { ScreenAlone } from '../../../tests/support/ScreenAlone';
import { databaseWith, runOn } from '../../../tests/support/storedRuns';
import { appDatabase } from '../../db/appDatabase';
import { CardBuilderScreen } from './CardBuilderScreen';

configure({ asyncUtilTimeout: 30_000 });

const mockCopy = jest.fn();

jest.mock('../../components/map/Surface', () => ({}));
jest.mock('../../device/crashReports', () => ({ reportError: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (...parts) {
    const uri = parts.join('/');
    return { uri, copy: async (target) => mockCopy(uri, target.uri) };
  },
}));

const preview = () => within(screen.getByTestId('card-preview'));
const pressShare = () => fireEvent.press(screen.getByRole('button', { name: 'Share image' }));

async function show() {
  render(<ScreenAlone screen={CardBuilderScreen} params={{ kind: 'day', dayKey: '2025-01-15' }} />);
  const stage = await screen.findByTestId('card-preview');
  fireEvent(stage, 'layout', { nativeEvent: { layout: { width: 350, height: 450 } } });
}

beforeAll(async () => {
  await databaseWith([runOn('2025-01-15', 9, { gRank: 61.5 })], appDatabase);
});
beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(captureRef).mockResolvedValue('/tmp/shot.png');
});

test.each([
  ['ios', 3, '/tmp/shot.png', { width: 360, height: 450 }],
  ['ios', 2, '/tmp/shot.png', { width: 540, height: 675 }],
  ['android', 2.625, 'file:///tmp/shot.png', { width: 1080, height: 1350 }],
] as const)('on %s at %d pixels a point, the share sheet gets a PNG 1080 pixels wide', async (os, scale, uri, size) => {
  jest.replaceProperty(Platform, 'OS', os);
  Dimensions.set({ window: { width: 390, height: 844, scale, fontScale: 1 } });
  jest.mocked(captureRef).mockResolvedValue(uri);
  await show();
  pressShare();

  await waitFor(() => expect(releaseCapture).toHaveBeenCalledWith(uri));
  const [[view, options]] = jest.mocked(captureRef).mock.calls;
  expect(options).toEqual({ format: 'png', result: 'tmpfile', ...size });
  expect(view).toMatchObject({ current: { props: { testID: 'card-image', collapsable: false } } });
  expect(screen.getByTestId('card-image', { includeHiddenElements: true }).props.children.props.width).toBe(
    1080 / scale,
  );
  expect(mockCopy).toHaveBeenCalledWith('file:///tmp/shot.png', 'file:///cache/day-2025-01-15.png');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/day-2025-01-15.png', {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
});

test.each([
  ['capture', captureRef],
  ['copy', mockCopy],
  ['share sheet', shareAsync],
])('a failed %s is told, leaves the card on screen, and can be tried again', async (_step, fake) => {
  jest.mocked(fake).mockRejectedValueOnce(new Error('No space left on device'));
  await show();
  pressShare();
  expect(await screen.findByRole('alert')).toHaveTextContent(/could not be made or shared/);
  expect(preview().getByTestId('card-g-rank')).toHaveTextContent('61.5');

  jest.mocked(shareAsync).mockClear();
  pressShare();
  await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(1));
});

test('two taps on Share make one image', async () => {
  jest.mocked(captureRef).mockResolvedValue('/tmp/shot.png');
  await show();
  pressShare();
  pressShare();
  await waitFor(() => expect(releaseCapture).toHaveBeenCalled());
  expect(captureRef).toHaveBeenCalledTimes(1);
});

test('Share waits for the chosen card, so that the one before is not sent under its name', async () => {
  await show();
  let release;
  const held = new Promise((resolve) => (release = resolve));
  void appDatabase.read(() => held);
  fireEvent.press(screen.getByRole('tab', { name: 'Season' }));
  const share = screen.getByRole('button', { name: 'Share image' });
  expect(share).toBeDisabled();
  release();
  await waitFor(() => expect(share).toBeEnabled());
});

test("no text of a card follows the system's font size", async () => {
  await show();
  expect(preview().getByText('First run')).toBeTruthy();
  const scaling = preview()
    .UNSAFE_getAllByType(Text)
    .map((text) => text.props.allowFontScaling);
  expect(new Set(scaling)).toEqual(new Set([false]));
});
