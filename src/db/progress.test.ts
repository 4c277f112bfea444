import { expect, test } from 'vitest';
import { madeUpRun } from '../../tests/support/madeUpRun';
import { databaseWith, runOn } from '../../tests/support/storedRuns';
import { getPartTrend, getProgress } from './progress';
import { deleteRun } from './runs';

test('progress marks each day’s best, and carries the personal best over from earlier seasons only', async () => {
  const database = await databaseWith([
    runOn('2024-02-01', 9, { gRank: 55 }),
    runOn('2024-02-01', 10, { gRank: 99, id: 'gone', syncState: 'synced' }),
    runOn('2025-02-01', 9, { gRank: 50 }),
    runOn('2025-02-01', 10, { gRank: null }),
    runOn('2025-02-01', 11, { gRank: 50 }),
    runOn('2025-02-02', 9, { gRank: 52 }),
    runOn('2025-02-02', 10, { gRank: 61 }),
    runOn('2025-02-03', 9, { gRank: 58 }),
    runOn('2026-02-01', 9, { gRank: 90 }),
  ]);
  await database.write((db) => deleteRun(db, 'gone'));
  const { runs, sinceLastSeason } = await database.read((db) => getProgress(db, '2024/25'));
  expect(runs.map((run) => [run.numberInDay, run.gRank, run.isDayBest, run.personalBest])).toEqual([
    [1, 50, true, 55],
    [3, 50, false, 55],
    [1, 52, false, 55],
    [2, 61, true, 61],
    [1, 58, true, 61],
  ]);
  expect(sinceLastSeason).toMatchObject({ earlier: { bestGRank: 55 }, change: { before: 55, after: 54.8 } });
});

test('the trends follow each day’s middle run, and a rise in g-force is not one in rhythm', async () => {
  const day = (date, typicalG) => [9, 10, 11].map((hour) => madeUpRun(Date.UTC(2025, 1, date, hour), {}, typicalG));
  const database = await databaseWith([1, 2, 3, 4, 5, 6].flatMap((date) => day(date, date <= 3 ? 0.4 : 0.8)));
  const trends = await database.read(async (db) => ({
    typical: (await getProgress(db, '2024/25')).typicalTrend,
    gForce: await getPartTrend(db, '2024/25', 'gForce'),
    rhythm: await getPartTrend(db, '2024/25', 'rhythm'),
  }));
  expect([trends.typical.verdict, trends.gForce.verdict, trends.rhythm.verdict]).toEqual([
    'better',
    'better',
    'unclear',
  ]);
  expect(trends.typical.days).toHaveLength(6);
});
