import { expect, test } from 'vitest';
import { memoryDatabase } from '../../tests/support/memoryDatabase';
import { getTotals } from './totals';

test('a new database has zero totals and no G-Rank', async () => {
  const totals = await memoryDatabase().read((db) => getTotals(db, '2025-01-01', '2025-01-01'));
  expect(totals).toEqual({
    dayCount: 0,
    runCount: 0,
    distanceM: 0,
    verticalM: 0,
    maxSpeedMs: 0,
    bestGRank: null,
    averageGRank: null,
  });
});
