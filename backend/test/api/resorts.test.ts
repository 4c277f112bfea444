import { cellAt, mapDownloadSchema } from '@ski/contract';
import { SIMULATED_RESORT } from '@ski/engine/simulator';
import { expect, test } from 'vitest';
import {
  liftFeature,
  pointResort,
  readAsExports,
  runFeature,
  squareResort,
} from '../../../packages/openskimap/tests/features';
import { METRES_PER_DEG } from '../../../tests/support/units';
import { importResorts } from '../../src/services/resortImport';
import { call, signUpRider } from '../client';
import { exactRun, NO_RESORT } from '../exactRun';
import { server } from './testServer';

const newRider = () => signUpRider(server.url);
const getPublic = (path: string, headers?: object) => call(server.url, `GET ${path}`, { headers });

async function importFeatures(features: object[], removeOthers = false, maps?: { runs: object[]; lifts: object[] }) {
  const { resorts, unoutlinedIds } = await readAsExports(features, maps);
  return importResorts(server.db, resorts, removeOthers, unoutlinedIds);
}

test('the smallest boundary around a position wins, and a hole is outside', async () => {
  const [large, small] = [squareResort('large', 20, 20, 2), squareResort('small', 20, 20, 0.5)];
  large.geometry.coordinates.push(squareResort('hole', 21, 21, 0.1).geometry.coordinates[0]);
  await importFeatures([large, small]);
  const rider = await newRider();
  const idAt = async (degrees: number) => (await rider.ok(`GET /resorts?lat=${degrees}&lon=${degrees}`)).resort?.id;
  expect(await Promise.all([20, 19, 21, 30].map(idAt))).toEqual(['small', 'large', undefined, undefined]);
});

test('search ignores case, accents and the punctuation of names, and takes % and _ as text', async () => {
  const names = ['Sölden', 'Røldal Skisenter', '100% Snow', 'Val d’Isère', 'Красная Поляна', 'Golden Peak'];
  await importFeatures(names.map((name, i) => squareResort(`named-${i}`, -40, i, 0.1, { name })));
  const rider = await newRider();
  const found = async (q: string) =>
    (await rider.ok(`GET /resorts/search?${new URLSearchParams({ q })}`)).resorts.map(({ name }) => name);
  expect(await found('SOLDEN')).toEqual(['Sölden']);
  expect(await found('roldal')).toEqual(['Røldal Skisenter']);
  expect(await found('isère val')).toEqual(['Val d’Isère']);
  expect(await found("val-d'isere")).toEqual(['Val d’Isère']);
  expect(await found('Gold. Peak')).toEqual(['Golden Peak']);
  expect(await found('КРАСНАЯ')).toEqual(['Красная Поляна']);
  expect(await found('%')).toEqual(['100% Snow']);
  expect(await found('_')).toEqual([]);
});

test('an import moves earlier runs, their entries and their best tracks, and tells the phone', async () => {
  const rider = await newRider();
  expect(await rider.upload(exactRun({ start: NO_RESORT }))).toMatchObject({ status: 'accepted', resort: null });
  const { cursor } = await rider.changes();
  const season = { period: 'season', periodKey: '2024/25' };
  const ownAt = async (resortId: string) => (await rider.board({ ...season, metric: 'grank', resortId })).own;
  const first = squareResort('first', NO_RESORT.lat, NO_RESORT.lon, 0.1);

  expect(await importFeatures([first])).toEqual({
    changedResorts: 1,
    changedMaps: 0,
    removedResorts: 0,
    changedRuns: 1,
  });
  expect((await rider.changes(cursor)).runs[0].resort?.id).toBe('first');
  expect(await ownAt('first')).toMatchObject({ rank: 1, resort: { id: 'first' } });
  expect((await rider.ok(`GET /resorts/first/best-tracks?${new URLSearchParams(season)}`)).tracks).toHaveLength(1);
  expect(await importFeatures([first])).toEqual({
    changedResorts: 0,
    changedMaps: 0,
    removedResorts: 0,
    changedRuns: 0,
  });

  await importFeatures([squareResort('second', NO_RESORT.lat, NO_RESORT.lon, 0.2)], true);
  expect([await ownAt('first'), (await ownAt('second'))?.rank]).toEqual([null, 1]);
  const { resorts } = await rider.ok('GET /resorts/search?q=');
  expect(resorts.map(({ id }) => id)).toEqual(['second', SIMULATED_RESORT.id]);

  await importFeatures([squareResort('second', 50, 50, 0.2)]);
  expect((await rider.changes(cursor)).runs[0].resort).toBeNull();
  expect(await ownAt('second')).toBeNull();
});

test('a run that starts just outside a boundary is in that resort, also when the resort comes later', async () => {
  const rider = await newRider();
  await rider.upload(exactRun({ start: NO_RESORT }));
  const endingShortBy = (metres: number) =>
    squareResort('top', NO_RESORT.lat - 0.01 - metres / METRES_PER_DEG, NO_RESORT.lon, 0.01);
  const resortOfRun = async () => (await rider.changes()).runs[0].resort?.id;
  await importFeatures([endingShortBy(40), squareResort('region', NO_RESORT.lat, NO_RESORT.lon, 1)], true);
  expect(await resortOfRun()).toBe('top');
  await importFeatures([endingShortBy(300)], true);
  expect(await resortOfRun()).toBeUndefined();
});

test('with no account, a cell lists its resorts, and a map is downloaded once', async () => {
  const line = [
    [12, 47],
    [12.01, 47.01],
  ];
  const hill = pointResort('hill-top', 47, 12);
  const mapsWith = (name: string) => ({
    runs: [runFeature('a', 'hill-top', line, { name })],
    lifts: [liftFeature('b', 'hill-top', line)],
  });
  const listed = async () => (await getPublic(`/resorts/cells/${cellAt({ lat: 47.005, lon: 12.005 })}`)).body.resorts;
  await importFeatures([hill, squareResort('far', 49, 12, 0.1)], true, mapsWith('Bowl'));
  const [{ id, mapVersion }, ...others] = await listed();
  expect([id, others]).toEqual(['hill-top', []]);

  const { headers, body } = await getPublic('/resorts/hill-top/map');
  expect(mapDownloadSchema.parse(body)).toMatchObject({ version: mapVersion, map: { pistes: [{ name: 'Bowl' }] } });
  expect(headers.get('content-encoding')).toBe('gzip');
  expect((await getPublic('/resorts/hill-top/map', { 'accept-encoding': 'identity' })).body).toEqual(body);
  const askAgain = async () =>
    (await getPublic('/resorts/hill-top/map', { 'if-none-match': headers.get('etag') })).status;
  expect(await askAgain()).toBe(304);

  // The ski areas alone remove neither the outline nor the map.
  await importFeatures([hill, squareResort('far', 49, 12, 0.1)], true);
  expect(await listed()).toMatchObject([{ mapVersion }]);
  expect(await importFeatures([hill], false, mapsWith('Basin'))).toMatchObject({ changedMaps: 1, changedResorts: 0 });
  expect(await askAgain()).toBe(200);

  const paths = [
    '/resorts/far/map',
    '/resorts/cells/0-999',
    '/resorts/cells/here',
    `/resorts/${SIMULATED_RESORT.id}/map`,
  ];
  expect((await Promise.all(paths.map((path) => getPublic(path)))).map(({ status }) => status)).toEqual([
    404, 400, 400, 200,
  ]);
});
