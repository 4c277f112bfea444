import { cellAt, packMap, type LatLon } from '@ski/contract';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { memoryDatabase } from '../../../tests/support/memoryDatabase';
import { METRES_PER_DEG } from '../../../tests/support/units';
import { paperRun, paperTurns } from '../../../tests/support/paperRuns';
import { resortAround } from '../../../tests/sync/resorts';
import { listStoredMaps, removeResortMap, saveResortMap } from '../../db/resortMaps';
import { findKnownResort, forgetResorts } from '../../db/resorts';
import { getRunWithDetail, insertRun } from '../../db/runs';
import { insertSession, listDueSessionIds, newSession } from '../../db/sessions';
import { createMemoryRidersApi } from '../ridersApiMemory';
import { createResortKeeper } from './resortKeeper';

const DAY_MS = 24 * 3_600_000;
const CENTRE = { lat: 46.75, lon: 9.8 };
const north = (metres: number): LatLon => ({ ...CENTRE, lat: CENTRE.lat + metres / METRES_PER_DEG });
const VALLEY = resortAround(CENTRE);

let versionCount = 0;
function mapOf(name: string, fromM = 0) {
  const line = [north(fromM), north(fromM - 800)].map(({ lat, lon }): [number, number] => [lon, lat]);
  const piste = { id: name, name, difficulty: 'easy', convention: 'europe', isArea: false, lines: [line] } as const;
  return { version: `v${++versionCount}`, map: packMap({ pistes: [{ ...piste, lines: [line] }], lifts: [] }) };
}

beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'], now: Date.UTC(2025, 0, 15, 10) }));
afterEach(() => void vi.useRealTimers());

function setUp() {
  const [server, database] = [createMemoryRidersApi(), memoryDatabase()];
  Object.assign(server.script, { resorts: [VALLEY], maps: { [VALLEY.id]: mapOf('Bowl') } });
  const network = { isOnline: true };
  const keeper = createResortKeeper({ database, api: server.apiFor(null), isOnline: () => network.isOnline });
  return {
    server,
    database,
    network,
    keeper,
    requests: () => server.calls.map(({ args }) => args[0]),
    storedNames: async () => (await database.read(listStoredMaps)).map(({ name }) => name),
    /** With no session, as a restored run has none. */
    saveRun(id: string) {
      const run = paperRun(paperTurns([]));
      const points = Array.from({ length: 60 }, (_, i) => ({ ...run.points[0], ...north(-10 * i), t: i * 1000 }));
      return database.write((db) => insertRun(db, { ...run, points, id, sessionId: id }));
    },
    async namesOf(id: string) {
      const run = await database.read((db) => getRunWithDetail(db, id));
      return [run!.resortName, run!.pistes?.map(({ name }) => name)];
    },
  };
}

test('at home the server is told one cell, once a day, and no resort', async () => {
  const { keeper, requests } = setUp();
  for (const metres of [9000, 9500, 20_000]) await keeper.visit(north(metres));
  expect(requests()).toEqual([cellAt(CENTRE)]);
  vi.advanceTimersByTime(DAY_MS);
  await keeper.visit(north(9000));
  expect(requests()).toHaveLength(2);
});

test('at a resort its map is fetched once, with that of a linked one but not of one across the valley', async () => {
  const { keeper, server, requests } = setUp();
  for (const [id, metres] of [
    ['linked', 2400],
    ['across', 9000],
  ] as const) {
    server.script.resorts.push({ ...resortAround(north(metres)), id, name: id });
    server.script.maps[id] = mapOf(id, metres);
  }
  for (const metres of [0, 300]) await keeper.visit(north(metres));
  expect(requests()).toEqual([cellAt(CENTRE), VALLEY.id, 'linked']);
});

test('runs recorded offline get their resort and pistes once there is a signal, and their day is derived again', async () => {
  const { keeper, network, database, saveRun, namesOf, requests } = setUp();
  network.isOnline = false;
  const facts = { id: 'first', profileId: 'me', source: 'recorded', equipment: null, stance: null } as const;
  await database.write((db) =>
    insertSession(db, { ...newSession({ ...facts, startedAt: 0, utcOffsetMin: 0 }), state: 'finished' }),
  );
  await saveRun('first');
  await keeper.catchUp();
  expect([await namesOf('first'), requests()]).toEqual([[null, undefined], []]);

  network.isOnline = true;
  await keeper.catchUp();
  expect(await namesOf('first')).toEqual(['Test Valley', ['Bowl']]);
  expect(await database.read(listDueSessionIds)).toEqual(['first']);

  network.isOnline = false;
  await saveRun('restored');
  await keeper.catchUp();
  expect(await namesOf('restored')).toEqual(['Test Valley', ['Bowl']]);
});

test('a newer map renames earlier runs, and a resort that the server dropped is no longer found', async () => {
  const { keeper, server, database, saveRun, namesOf } = setUp();
  await saveRun('run');
  await keeper.catchUp();
  server.script.maps[VALLEY.id] = mapOf('Basin');
  vi.advanceTimersByTime(DAY_MS);
  await keeper.visit(CENTRE);
  expect(await namesOf('run')).toEqual(['Test Valley', ['Basin']]);

  server.script.resorts = [];
  vi.advanceTimersByTime(DAY_MS);
  await keeper.visit(CENTRE);
  expect(await database.read((db) => findKnownResort(db, CENTRE))).toBeNull();
  expect(await namesOf('run')).toEqual(['Test Valley', ['Basin']]);
});

test('a run keeps its pistes until a newer map has been matched, which goes on after a kill', async () => {
  const { keeper, server, database, saveRun, namesOf } = setUp();
  await saveRun('run');
  await keeper.catchUp();
  await database.write((db) => saveResortMap(db, VALLEY.id, mapOf('Basin')));
  expect(await namesOf('run')).toEqual(['Test Valley', ['Bowl']]);

  await createResortKeeper({ database, api: server.apiFor(null), isOnline: () => false }).catchUp();
  expect(await namesOf('run')).toEqual(['Test Valley', ['Basin']]);
});

test('a removed map stays away until the rider asks for it, and its runs keep their names', async () => {
  const { keeper, database, saveRun, namesOf, storedNames } = setUp();
  await saveRun('before');
  await keeper.catchUp();
  await database.write((db) => removeResortMap(db, VALLEY.id));
  await saveRun('after');
  await keeper.catchUp();
  expect([await storedNames(), await namesOf('before')]).toEqual([[], ['Test Valley', ['Bowl']]]);

  expect(await keeper.fetchResort(VALLEY)).toBe(true);
  expect([await storedNames(), await namesOf('after')]).toEqual([['Test Valley'], ['Test Valley', ['Bowl']]]);
  await database.write(forgetResorts);
  expect([await storedNames(), await namesOf('after')]).toEqual([[], ['Test Valley', ['Bowl']]]);
});

test('a damaged download changes nothing, is told to a rider who asked, and is tried again later', async () => {
  const { keeper, server, saveRun, namesOf, requests } = setUp();
  await saveRun('run');
  await keeper.catchUp();
  server.script.maps[VALLEY.id] = mapOf('Basin');
  server.script.fail = ({ name }) => (name === 'getResortMap' ? 'unexpectedAnswer' : undefined);
  await expect(keeper.fetchResort(VALLEY)).rejects.toMatchObject({ code: 'unexpectedAnswer' });
  await keeper.visit(CENTRE);
  const sentCount = requests().length;
  server.script.fail = undefined;
  await keeper.visit(CENTRE);
  expect([await namesOf('run'), requests().length]).toEqual([['Test Valley', ['Bowl']], sentCount]);
  vi.advanceTimersByTime(30_000);
  await keeper.visit(CENTRE);
  expect(await namesOf('run')).toEqual(['Test Valley', ['Basin']]);
});

test('a request that the signal cut off is sent again as soon as the signal is back', async () => {
  const { keeper, server, network, saveRun, namesOf } = setUp();
  await saveRun('run');
  server.script.fail = () => 'unreachable';
  await keeper.catchUp();
  server.script.fail = undefined;
  for (network.isOnline of [false, true]) await keeper.catchUp();
  expect(await namesOf('run')).toEqual(['Test Valley', ['Bowl']]);
});
