import { expect, test } from 'vitest';
import { memoryDatabase } from '../../tests/support/memoryDatabase';
import { paperRun, paperTurns } from '../../tests/support/paperRuns';
import { getPisteRecords } from './pisteRecords';
import { insertRun } from './runs';

test('a G-Rank counts for the piste of its best 8: by name at this resort, and by difficulty at all', async () => {
  const database = memoryDatabase();
  const run = paperRun(paperTurns(Array(8).fill(50)));
  const [startT, endT] = [run.turns[0].startT, run.turns[7].endT];
  const piste = (name, difficulty, span = { startT, endT }) => ({
    name,
    difficulty,
    convention: 'europe',
    ids: [],
    distanceM: 500,
    ...span,
  });
  const outrun = piste('Outrun', 'novice', { startT: endT, endT: endT + 600_000 });
  const bestWindowTrace = { startT, stepMs: endT - startT, latG: [0, 0] };
  const rides = [
    { gRank: 40, resortId: 'here', pistes: [piste('Bowl', 'advanced'), outrun], bestWindowTrace },
    { gRank: 70, resortId: 'here', pistes: [piste('Bowl', 'advanced')], bestWindowTrace: null },
    { gRank: 50, resortId: 'here', pistes: [piste('Bowl', 'advanced')] },
    { gRank: 55, resortId: 'here', pistes: [piste('Meadow', 'easy')] },
    { gRank: 90, resortId: 'away', pistes: [piste('Bowl', 'advanced')] },
    { gRank: 99, resortId: 'here', pistes: [outrun] },
    { gRank: null, resortId: 'here', pistes: [piste('Meadow', 'easy')] },
  ];
  await database.write(async (db) => {
    for (const [i, ride] of rides.entries()) await insertRun(db, { ...run, ...ride, id: `${i}`, sessionId: 'day' });
  });
  const { byPiste, byDifficulty } = await database.read((db) => getPisteRecords(db, rides[3]));
  const table = (records, label) =>
    records.map(({ piste, runCount, best, typical }) => [piste[label], runCount, best, typical]);
  expect(table(byPiste, 'name')).toEqual([
    ['Meadow', 1, 55, 55],
    ['Bowl', 3, 70, 50],
  ]);
  expect(table(byDifficulty, 'difficulty')).toEqual([
    ['easy', 1, 55, 55],
    ['advanced', 4, 90, 60],
  ]);
});
