import { shared, toPick } from './fileModules';
import { Paths } from 'expo-file-system';
import { Dimensions, Platform } from 'react-native';
import { shareCardImage } from '../../src/components/cards/CardImage';
import { pickFiles } from '../../src/services/pickFiles';
import { shareText } from '../../src/services/shareFile';

jest.mock('../../src/components/cards/ShareCard', () => ({}));

const VIEW = { current: 7 };
const cachedNames = () => Paths.cache.list().map(({ name }) => name);

afterEach(() => {
  shared.length = 0;
  Paths.cache.list().forEach((file) => file.delete());
});

test.each([
  ['ios', 3],
  ['android', 2.625],
] as const)('a card captured on %s reaches the share sheet at full size, also a second time', async (system, scale) => {
  jest.replaceProperty(Platform, 'OS', system);
  Dimensions.set({ window: { width: 390, height: 844, scale, fontScale: 1 } });
  await shareCardImage(VIEW, 'day');
  await shareCardImage(VIEW, 'day');
  expect(shared).toEqual(Array(2).fill({ name: 'day.png', mimeType: 'image/png', text: 'png 1080 × 1350' }));
  expect(cachedNames()).toEqual(['day.png']);
});

test('a shared text replaces the last of its name, and no name leaves the cache', async () => {
  await shareText('../Zürs #1?.gpx', 'application/gpx+xml', 'a longer first text');
  await shareText('../Zürs #1?.gpx', 'application/gpx+xml', 'Zürs');
  expect(shared.map(({ text }) => text)).toEqual(['a longer first text', 'Zürs']);
  expect(cachedNames()).toEqual([expect.stringMatching(/^[^/#?]+\.gpx$/)]);
});

test('picked files are read in parts and discarded, and a cancelled picker gives none', async () => {
  toPick.push({ name: 'one.gpx', text: '0123456789' }, { name: 'two.slopes', text: 'abc' });
  const files = await pickFiles({ multiple: true });
  expect(files).toMatchObject([
    { name: 'one.gpx', sizeBytes: 10 },
    { name: 'two.slopes', sizeBytes: 3 },
  ]);
  expect(String.fromCharCode(...(await files[0].readAt(7, 5)))).toBe('789');
  files.forEach((file) => file.discard());
  expect([cachedNames(), await pickFiles({ multiple: true })]).toEqual([[], []]);
});
