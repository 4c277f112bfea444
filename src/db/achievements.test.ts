import { expect, test } from 'vitest';
import { z } from 'zod';
import { databaseWith, runOn } from '../../tests/support/storedRuns';
import { badgesOf, listAchievements } from './achievements';
import type { Database } from './database';
import { deleteRun, type NewRun } from './runs';
import { runDetails, runs } from './schema';
import { getHistory } from './seasons';

const DAY = '2025-01-15';

/** A run that earns nothing by its own figures. */
const run = (id: string, dayKey: string, hour: number, figures: Partial<NewRun> = {}) =>
  runOn(dayKey, hour, { id, distanceM: 500, verticalM: 50, gRank: null, ...figures });

const list = (database: Database, firstDayKey = '2024-07-01', lastDayKey = '2025-06-30') =>
  database.read((db) => listAchievements(db, 'rider', { firstDayKey, lastDayKey }));

async function earnersOf(code: string, ...reading: Parameters<typeof list>) {
  return (await list(...reading)).filter((earned) => earned.code === code).map(({ runId }) => runId);
}

test('the first run earns one achievement, dated at its end, whose id never changes', async () => {
  const first = run('a', DAY, 9);
  const database = await databaseWith([run('b', DAY, 10), first]);
  const earned = await list(database);
  expect(earned).toEqual([
    { id: z.uuid().parse(earned[0].id), profileId: 'rider', code: 'firstRun', runId: 'a', earnedAt: first.endedAt },
  ]);
  expect(await list(database, DAY, DAY)).toEqual(earned);
});

test('a new best must beat every earlier G-Rank, and the first only sets the baseline', async () => {
  const gRanks = [null, 0, 50, 50, 49.9, null, 50.1];
  const database = await databaseWith(gRanks.map((gRank, index) => run(`r${index}`, DAY, 8 + index, { gRank })));
  expect(await earnersOf('personalBest', database)).toEqual(['r2', 'r6']);
  expect(badgesOf(await list(database))).toEqual([
    { code: 'personalBest', count: 2 },
    { code: 'firstRun', count: 1 },
  ]);
});

test('the first run and the best to beat carry over from earlier seasons', async () => {
  const database = await databaseWith([
    run('old', '2023-02-01', 9, { gRank: 70 }),
    run('a', DAY, 9, { gRank: 60 }),
    run('b', DAY, 10, { gRank: 65 }),
    run('c', DAY, 11, { gRank: 71 }),
  ]);
  expect(await list(database)).toMatchObject([{ code: 'personalBest', runId: 'c' }]);
});

test.each([
  ['dayDistance', 'distanceM', [4000, 5999.9, 0.1, 10_000], ['r2']],
  ['dayDistance', 'distanceM', [4000, 5999.9], []],
  ['dayVertical', 'verticalM', [1000, 1000], ['r0']],
  ['dayVertical', 'verticalM', [500, 499.9], []],
  // As doubles these add up to 999.9999999999999.
  ['dayVertical', 'verticalM', [300.2, 400.4, 299.4], ['r2']],
])('%s goes once to the run that reaches it: %s of %j', async (code, figure, amounts, earners) => {
  const database = await databaseWith(amounts.map((amount, i) => run(`r${i}`, DAY, 9 + i, { [figure]: amount })));
  expect(await earnersOf(code, database)).toEqual(earners);
});

test('each day starts from nothing, and can earn its badges again', async () => {
  const days = { '2025-01-15': 600, '2025-01-16': 600, '2025-01-17': 1200, '2025-01-18': 1000 };
  const database = await databaseWith(Object.entries(days).map(([day, verticalM]) => run(day, day, 9, { verticalM })));
  expect(await earnersOf('dayVertical', database)).toEqual(['2025-01-17', '2025-01-18']);
  expect(await earnersOf('dayVertical', database, '2025-01-18', '2025-01-18')).toEqual(['2025-01-18']);
});

const twoRunsOn = (days: string[]) => days.flatMap((day) => [run(`${day} am`, day, 9), run(`${day} pm`, day, 14)]);
const daysOf = (month: string, count: number) => Array.from({ length: count }, (_, i) => `${month}-${10 + i}`);

test('the first run of the tenth day earns the season, until that day or an earlier one is deleted', async () => {
  const database = await databaseWith(twoRunsOn(daysOf('2025-01', 11)));
  const afterDeleting = async (...ids: string[]) => {
    for (const id of ids) await database.write((db) => deleteRun(db, id));
    return earnersOf('seasonDays', database);
  };
  expect(await earnersOf('seasonDays', database, '2025-01-19', '2025-01-19')).toEqual(['2025-01-19 am']);
  expect(await afterDeleting('2025-01-19 am')).toEqual(['2025-01-19 pm']);
  expect(await afterDeleting('2025-01-19 pm')).toEqual(['2025-01-20 am']);
  expect(await afterDeleting('2025-01-10 am', '2025-01-10 pm')).toEqual([]);
});

test('days before 1 July do not count for the next season', async () => {
  const database = await databaseWith(twoRunsOn([...daysOf('2024-06', 9), '2024-06-30', ...daysOf('2024-07', 9)]));
  expect(await earnersOf('seasonDays', database, '2023-07-01', '2024-06-30')).toEqual(['2024-06-30 am']);
  expect(await earnersOf('seasonDays', database)).toEqual([]);
});

test.each(['local', 'synced'] as const)(
  'deleting a %s run takes it from History, totals, bests and badges at once',
  async (syncState) => {
    const database = await databaseWith([
      run('a', DAY, 9, { gRank: 50, distanceM: 3000, verticalM: 600 }),
      run('gone', DAY, 10, { gRank: 80, distanceM: 7000, verticalM: 400, syncState }),
      run('c', DAY, 11, { gRank: 60, distanceM: 3000, verticalM: 500 }),
    ]);
    const earned = async () => (await list(database)).map(({ runId, code }) => `${runId} ${code}`);
    expect(await earned()).toEqual(['a firstRun', 'gone personalBest', 'gone dayDistance', 'gone dayVertical']);

    await database.write((db) => deleteRun(db, 'gone'));

    expect(await earned()).toEqual(['a firstRun', 'c personalBest', 'c dayVertical']);
    const left = { runCount: 2, distanceM: 6000, verticalM: 1100, bestGRank: 60 };
    expect(await database.read((db) => getHistory(db, null, '2024/25'))).toMatchObject({ totals: left, days: [left] });
  },
);

test('a deleted run of an earlier season is neither the first run nor the best to beat', async () => {
  const database = await databaseWith([
    run('old', '2023-02-01', 9, { gRank: 90, syncState: 'synced' }),
    run('a', DAY, 9, { gRank: 60 }),
    run('b', DAY, 10, { gRank: 65 }),
  ]);
  await database.write((db) => deleteRun(db, 'old'));
  expect((await list(database)).map(({ code }) => code)).toEqual(['firstRun', 'personalBest']);
});

test('a run that was never sent is purged with its points and turns', async () => {
  const database = await databaseWith([run('gone', DAY, 9), run('kept', DAY, 10)]);
  await database.write((db) => deleteRun(db, 'gone'));
  expect(await database.read((db) => db.select().from(runs))).toMatchObject([{ id: 'kept' }]);
  expect(await database.read((db) => db.select().from(runDetails))).toMatchObject([{ runId: 'kept' }]);
});
