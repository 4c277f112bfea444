import { expect, test } from 'vitest';
import { readResortFile } from '../src/services/resortFile';
import { featureCollection, squareResort } from './resortFeatures';

const plain = squareResort('plain', 46, 8, 1, { country: 'CH', center: [8.5, 46.5] });
const [ring] = plain.geometry.coordinates;
const withRing = (positions: number[][]) => ({ ...plain, geometry: { type: 'Polygon', coordinates: [positions] } });

test('reads the plain shape', () => {
  expect(readResortFile(featureCollection([plain])).outlines).toEqual([
    { id: 'plain', name: 'plain', country: 'CH', centerLat: 46.5, centerLon: 8.5, boundary: [[ring]] },
  ]);
});

test('reads a file that an editor saved with a byte order mark', () => {
  expect(readResortFile(`\ufeff${featureCollection([plain])}`).outlines).toHaveLength(1);
});

test("reads OpenSkiMap's shape, and skips areas that nobody can ski down in", () => {
  const area = (id: string, change: object = {}) =>
    squareResort(id, 46, 8, 1, {
      type: 'skiArea',
      activities: ['downhill', 'nordic'],
      status: 'operating',
      places: [{ iso3166_1Alpha2: 'AT', iso3166_2: 'AT-7' }],
      ...change,
    });
  const { outlines, skippedCount } = readResortFile(
    featureCollection([
      { ...area('open'), geometry: { type: 'MultiPolygon', coordinates: [[ring.map((place) => [...place, 2000])]] } },
      area('unplaced', { places: [], status: null }),
      { ...area('point'), geometry: { type: 'Point', coordinates: [8, 46] } },
      area('nameless', { name: null }),
      area('closed', { status: 'abandoned' }),
      area('flat', { activities: ['nordic'] }),
    ]),
  );
  expect(skippedCount).toBe(4);
  expect(outlines).toMatchObject([
    { id: 'open', country: 'AT', centerLat: 46, centerLon: 8, boundary: [[ring]] },
    { id: 'unplaced', country: null },
  ]);
});

test.each([
  ['{"cut off', /not JSON/],
  [JSON.stringify(plain), /not a GeoJSON FeatureCollection/],
  [featureCollection([]), /no named ski area/],
  [featureCollection([plain, plain]), /Feature 2 repeats the id plain/],
  [featureCollection([plain, squareResort('swapped', 140, 40, 1)]), /Feature 2, geometry/],
  [featureCollection([withRing(ring.slice(0, -1))]), /Feature 1, geometry: A ring is not closed/],
  [featureCollection([withRing([])]), /Feature 1, geometry/],
  [featureCollection([squareResort('', 46, 8, 1)]), /Feature 1, properties.id/],
])('refuses a bad file and says where (%#)', (text, message) => {
  expect(() => readResortFile(text)).toThrow(message);
});
