import { range } from 'd3-array';
import { describe, expect, test } from 'vitest';
import { databaseWith, runOn } from '../../tests/support/storedRuns';
import { deleteRun } from './runs';
import { compareSeasons, getHistory } from './seasons';

describe('history', () => {
  test('with no rides it shows the current season, at zero', async () => {
    const history = await (await databaseWith([])).read((db) => getHistory(db, null, '2025/26'));
    expect(history).toMatchObject({
      totals: { seasonKey: '2025/26', dayCount: 0, runCount: 0, distanceM: 0, bestGRank: null },
      days: [],
      seasonKeys: ['2025/26'],
    });
  });

  test('a season holds its days from 1 July to 30 June, across the new year', async () => {
    const dayKeys = ['2025-07-01', '2025-06-30', '2025-01-01', '2024-12-31', '2024-07-01', '2024-06-30'];
    const database = await databaseWith(dayKeys.map((dayKey) => runOn(dayKey, 9)));
    const history = await database.read((db) => getHistory(db, '2024/25', '2025/26'));
    expect(history.days.map((day) => day.dayKey)).toEqual(dayKeys.slice(1, 5));
    expect(history.totals.dayCount).toBe(4);
    expect(history.seasonKeys).toEqual(['2025/26', '2024/25', '2023/24']);
  });

  test('it opens on the newest season that has a run, and still offers the current one', async () => {
    const database = await databaseWith([
      runOn('2024-02-01', 9),
      runOn('2025-02-01', 9, { id: 'gone', syncState: 'synced' }),
    ]);
    await database.write((db) => deleteRun(db, 'gone'));
    const history = await database.read((db) => getHistory(db, null, '2025/26'));
    expect(history).toMatchObject({ totals: { seasonKey: '2023/24' }, seasonKeys: ['2025/26', '2023/24'] });
  });
});

describe('comparing seasons', () => {
  const rides = () =>
    databaseWith([
      runOn('2022-02-01', 9, { gRank: null }),
      runOn('2023-02-01', 9, { gRank: 70 }),
      runOn('2025-02-01', 9, { gRank: 40 }),
      runOn('2025-02-01', 10, { gRank: null }),
      runOn('2025-02-02', 9, { gRank: 60 }),
      runOn('2026-02-01', 9, { gRank: 64.5 }),
    ]);

  test('the change is in typical G-Rank since last season, and averages skip unscored runs', async () => {
    expect(await (await rides()).read((db) => compareSeasons(db, '2025/26'))).toMatchObject({
      earlier: { seasonKey: '2024/25', dayCount: 2, runCount: 3, bestGRank: 60, averageGRank: 50 },
      later: { seasonKey: '2025/26' },
      change: { before: 50, after: 64.5, verdict: 'unclear' },
    });
  });

  test('the best of many runs against the best of a few is no improvement', async () => {
    const many = range(48).map((run) =>
      runOn(`2026-02-0${1 + (run % 8)}`, 9, { gRank: run === 0 ? 80 : 55 + (run % 7) }),
    );
    const few = [58, 62, 60, 64].map((gRank, run) => runOn('2025-02-01', 9 + run, { gRank }));
    const { change } = await (await databaseWith([...few, ...many])).read((db) => compareSeasons(db, '2025/26'));
    expect(change.after).toBeLessThan(change.before);
    expect(change.verdict).toBe('unclear');
  });

  test('a winter off is skipped', async () => {
    const comparison = await (await rides()).read((db) => compareSeasons(db, '2024/25'));
    expect(comparison).toMatchObject({ earlier: { seasonKey: '2022/23' }, change: { before: 70, after: 50 } });
  });

  test('the change runs forward in time, whichever season is chosen first', async () => {
    const comparison = await (await rides()).read((db) => compareSeasons(db, '2022/23', '2025/26'));
    expect(comparison.change).toMatchObject({ before: 70, after: 64.5 });
  });

  test.each(['2021/22', '2022/23'])('%s has no change, since one side has no G-Rank', async (seasonKey) => {
    expect((await (await rides()).read((db) => compareSeasons(db, seasonKey))).change).toBeNull();
  });
});

test('opened from the older of two seasons, the comparison is of those two', async () => {
  const database = await databaseWith([runOn('2023-01-15', 9), runOn('2025-01-15', 9)]);
  const { earlier, later } = await database.read((db) => compareSeasons(db, '2022/23'));
  expect([earlier.seasonKey, later.seasonKey]).toEqual(['2022/23', '2024/25']);
});
