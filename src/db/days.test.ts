import { expect, test } from 'vitest';
import { madeUpRun } from '../../tests/support/madeUpRun';
import { databaseWith, runOn } from '../../tests/support/storedRuns';
import { getDay, listDays } from './days';
import { rememberResort } from './resorts';
import { deleteRun } from './runs';
import { runDetails } from './schema';

const DAY = '2025-01-15';

test('several sessions make one day, with its runs numbered in the order ridden', async () => {
  const database = await databaseWith([
    runOn(DAY, 14, { id: 'afternoon', sessionId: 'b', distanceM: 500, verticalM: 100, maxSpeedMs: 20, gRank: 40 }),
    runOn(DAY, 9, { id: 'morning', sessionId: 'a', distanceM: 1000, verticalM: 250, maxSpeedMs: 12, gRank: 60 }),
    runOn('2025-01-16', 9),
  ]);
  const day = await database.read((db) => getDay(db, DAY));
  expect(day.runs.map((run) => [run.numberInDay, run.id])).toEqual([
    [1, 'morning'],
    [2, 'afternoon'],
  ]);
  expect(day.totals).toMatchObject({ runCount: 2, distanceM: 1500, verticalM: 350, maxSpeedMs: 20, bestGRank: 60 });
});

test.each([
  ['the first of two equal runs', [null, 55, 55, 20], 2],
  ['a run that scored 0 rather than one with no score', [null, 0], 2],
  ['no run when none is scored', [null, null], undefined],
])('the best run is %s', async (_name, gRanks, numberInDay) => {
  const database = await databaseWith(gRanks.map((gRank, index) => runOn(DAY, 9 + index, { gRank })));
  const { bestRun } = await database.read((db) => getDay(db, DAY));
  expect(bestRun?.numberInDay).toBe(numberInDay);
});

test('a deleted run vanishes while the server has yet to hear of it, and its day goes with the last one', async () => {
  const database = await databaseWith([
    runOn(DAY, 9, { id: 'best', gRank: 80, syncState: 'synced' }),
    runOn(DAY, 10, { id: 'other', gRank: 50, syncState: 'synced' }),
  ]);
  await database.write((db) => deleteRun(db, 'best'));
  expect(await database.read((db) => getDay(db, DAY))).toMatchObject({
    totals: { runCount: 1, bestGRank: 50 },
    runs: [{ id: 'other', numberInDay: 1 }],
    bestRun: { id: 'other' },
  });
  await database.write((db) => deleteRun(db, 'other'));
  expect(await database.read((db) => getDay(db, DAY))).toMatchObject({ totals: null, runs: [] });
  expect(await database.read((db) => listDays(db, DAY, DAY))).toEqual([]);
});

test('a route is split where it had no fixes', async () => {
  const whole = madeUpRun(Date.parse('2025-01-15T12:00Z'), { dayKey: DAY });
  const points = whole.points.filter((_, second) => second < 40 || second > 70);
  const database = await databaseWith([
    runOn(DAY, 9),
    { ...whole, points, quality: { ...whole.quality, fixGapMs: 32_000 } },
  ]);
  const { runs } = await database.read((db) => getDay(db, DAY));
  expect(runs.map((run) => run.routeParts.map((part) => part.length))).toEqual([[121], [40, 50]]);
});

test('days come newest first, each naming its resorts once, without their tracks being needed', async () => {
  const database = await databaseWith([
    runOn(DAY, 9, { resortId: 'z' }),
    runOn(DAY, 10, { resortId: 'l' }),
    runOn(DAY, 11, { resortId: 'z' }),
    runOn(DAY, 12),
    runOn('2025-01-16', 9),
  ]);
  await database.write(async (db) => {
    const place = { country: 'AT', centerLat: 47, centerLon: 10 };
    await rememberResort(db, { id: 'z', name: 'Zürs', ...place });
    await rememberResort(db, { id: 'l', name: 'Lech, "Oberlech"', ...place });
    await db.delete(runDetails);
  });
  expect(await database.read((db) => listDays(db, '2025-01-01', '2025-01-31'))).toMatchObject([
    { dayKey: '2025-01-16', runCount: 1, resortNames: [] },
    { dayKey: DAY, runCount: 4, resortNames: ['Lech, "Oberlech"', 'Zürs'] },
  ]);
});
