import { boundaryContains, unpackMaps } from '@ski/contract';
import { describe, expect, test } from 'vitest';
import { readExports } from '../src';
import { featureCollection, liftFeature, pointResort, readAsExports, runFeature, squareResort } from './features';

const plain = squareResort('plain', 46, 8, 1, { country: 'CH', center: [8.5, 46.5] });
const [ring] = plain.geometry.coordinates;
const withRing = (positions: number[][]) => ({ ...plain, geometry: { type: 'Polygon', coordinates: [positions] } });

test('reads the plain shape', async () => {
  expect((await readAsExports([plain])).resorts).toMatchObject([
    { id: 'plain', name: 'plain', country: 'CH', centerLat: 46.5, centerLon: 8.5, boundary: [[ring]] },
  ]);
});

test('reads a file that an editor saved with a byte order mark', async () => {
  expect((await readAsExports(`\ufeff${featureCollection([plain])}`)).resorts).toHaveLength(1);
});

test("reads OpenSkiMap's shape, and skips areas that nobody can ski down in", async () => {
  const area = (id: string, change: object = {}) =>
    squareResort(id, 46, 8, 1, {
      type: 'skiArea',
      activities: ['downhill', 'nordic'],
      status: 'operating',
      places: [{ iso3166_1Alpha2: 'AT', iso3166_2: 'AT-7' }],
      ...change,
    });
  const { resorts, skippedCount } = await readAsExports(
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
  expect(resorts).toMatchObject([
    { id: 'open', country: 'AT', centerLat: 46, centerLon: 8, boundary: [[ring]] },
    { id: 'unplaced', country: null },
  ]);
});

test.each([
  ['{"cut off', /not JSON/],
  ['', /not JSON/],
  [featureCollection([plain]).slice(0, -2), /cut short/],
  [JSON.stringify(plain), /not a GeoJSON FeatureCollection/],
  [featureCollection([]), /no named ski area/],
  [featureCollection([plain, plain]), /Feature 2, properties.id: plain is there twice/],
  [featureCollection([plain, squareResort('swapped', 140, 40, 1)]), /Feature 2, geometry/],
  [featureCollection([withRing(ring.slice(0, -1))]), /Feature 1, geometry.*: A ring is not closed/],
  [featureCollection([withRing([])]), /Feature 1, geometry/],
  [featureCollection([squareResort('', 46, 8, 1)]), /Feature 1, properties.id/],
])('refuses a bad file and says where (%#)', async (text, message) => {
  await expect(readAsExports(text)).rejects.toThrow(message);
});

test('names a file that is missing', async () => {
  await expect(readExports({ skiAreas: 'missing.geojson' })).rejects.toThrow(/^missing.geojson: Cannot read/);
});

describe('with runs and lifts', () => {
  const hill = pointResort('hill', 46, 8);
  const line = [
    [8, 46],
    [8.01, 46.01],
  ];
  const lift = liftFeature('Chair', 'hill', [
    [8, 46],
    [8, 46.01],
  ]);

  test('keeps the downhill pistes and the lifts that are in use, and takes a number for a name', async () => {
    const runs = [
      runFeature('a', 'hill', line, { name: ' <b>Upper</b>\n\u202eBowl ' }),
      runFeature('b', 'hill', line, { name: null, ref: '3a', difficulty: 'other' }),
      runFeature('trail', 'hill', line, { uses: ['nordic'] }),
      runFeature('elsewhere', 'other', line),
    ];
    const lifts = [lift, liftFeature('Old', 'hill', line, { status: 'abandoned' })];
    const [{ map }] = (await readAsExports([hill], { runs, lifts })).resorts;
    expect(unpackMaps([map!])).toMatchObject({
      pistes: [
        { name: '<b>Upper</b> Bowl', difficulty: 'easy', lines: [line] },
        { name: '3a', difficulty: null },
      ],
      lifts: [{ name: 'Chair', kind: 'chair_lift' }],
    });
  });

  test('outlines an area that is only a point, leaving out the valley between its slopes', async () => {
    const farLift = liftFeature('Far', 'hill', [
      [8.2, 46],
      [8.2, 46.01],
    ]);
    const areas = [hill, pointResort('bare', 40, 8)];
    const read = await readAsExports(areas, { runs: [runFeature('a', 'hill', line)], lifts: [lift, farLift] });
    const holds = (lon: number) => boundaryContains(read.resorts[0].boundary, { lat: 46.008, lon });
    expect([7.99, 8, 8.004, 8.1, 8.2].map(holds)).toEqual([false, true, true, false, true]);
    expect(read.unoutlinedIds).toEqual(['bare']);
  });

  test.each([
    [{ runs: [lift], lifts: [lift] }, /runs.geojson: Feature 1.*not the export of runs/],
    [{ runs: [], lifts: featureCollection([lift]).slice(0, 90) }, /lifts.geojson: .*cut short/],
    [
      {
        runs: [
          runFeature('a', 'hill', [
            [8, 46],
            [8, 146],
          ]),
        ],
        lifts: [],
      },
      /runs.geojson: Feature 1, geometry/,
    ],
  ])('refuses a damaged or swapped export (%#)', async (maps, message) => {
    await expect(readAsExports([hill], maps)).rejects.toThrow(message);
  });
});
