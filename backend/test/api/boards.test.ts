import { boundaryContains, fromPolyline, type BoardPage, type ProfileFields } from '@ski/contract';
import { groundDistanceM, positionAt } from '@ski/engine';
import { SIMULATED_RESORT } from '@ski/engine/simulator';
import { afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { readAsExports, squareResort } from '../../../packages/openskimap/tests/features';
import { METRES_PER_DEG } from '../../../tests/support/units';
import { riders } from '../../src/models/riders';
import { BOARD_PAGE_ROWS } from '../../src/services/boards';
import { addDemoRiders, removeDemoRiders } from '../../src/services/demoRiders';
import { importResorts } from '../../src/services/resortImport';
import { uploadRun } from '../../src/services/runs';
import { PROFILE, signUpRider, type Rider } from '../client';
import { evenTurns, exactRun, NO_RESORT } from '../exactRun';
import { server } from './testServer';

// Before the server starts, whose database dislikes a clock that jumps by months.
const NOW = vi.hoisted(() => {
  const now = new Date(2025, 11, 31, 12);
  vi.useFakeTimers({ toFake: ['Date'], now, shouldAdvanceTime: true });
  return now;
});
afterEach(() => void vi.setSystemTime(NOW));

const YEAR = NOW.getFullYear();
const SEASON = { period: 'season', periodKey: '2024/25' };
const DAY = { period: 'day', periodKey: '2025-01-15' };
const G_RANK = { ...SEASON, metric: 'grank' };
const HILL = { lat: 40, lon: 40 };
/** The hill ends this far south of its middle. */
const HILL_REACH_M = 200;

beforeAll(async () => {
  const hill = squareResort('hill', HILL.lat, HILL.lon, HILL_REACH_M / METRES_PER_DEG);
  await importResorts(server.db, (await readAsExports([hill])).resorts, false);
});

/** Even turns of these peaks have G-Ranks of 60, 80 and 100. */
const [G_60, G_80, G_100] = [0.5, 0.85, 1.2].map((peakG) => evenTurns(peakG));
const table = (page: BoardPage) => page.rows.map(({ rank, displayName, value }) => [rank, displayName, value]);

async function riderWith(profile: Partial<ProfileFields>, ...runs: Parameters<typeof exactRun>[0][]) {
  const rider = await signUpRider(server.url, profile);
  const uploads = runs.map((options, i) => exactRun({ hour: 9 + i, ...options }));
  for (const run of uploads) expect((await rider.upload(run)).status).toBe('accepted');
  return { ...rider, runs: uploads };
}

describe('boards', () => {
  test('show each rider once, with their best single run for each metric and its resort', async () => {
    const ann = await riderWith({ displayName: 'Ann' }, { peaksG: G_100, start: HILL }, { peaksG: G_60, sinkMps: 5 });
    await riderWith({ displayName: 'Ben' }, { peaksG: G_80, speedMps: 20 });
    const page = await ann.board(G_RANK);
    expect(table(page)).toEqual([
      [1, 'Ann', 100],
      [2, 'Ben', 80],
    ]);
    expect(page.own).toEqual({
      rank: 1,
      profileId: ann.id,
      displayName: 'Ann',
      value: 100,
      resort: { id: 'hill', name: 'hill' },
    });
    expect((await ann.board({ ...G_RANK, resortId: SIMULATED_RESORT.id })).own).toMatchObject({ rank: 2, value: 60 });
    expect((await ann.board({ ...DAY, metric: 'vertical' })).own).toMatchObject({ rank: 1, value: 300 });
    expect((await ann.board({ ...DAY, metric: 'distance' })).own).toMatchObject({
      rank: 2,
      value: expect.closeTo(600, 0),
    });
  });

  test('page through ties without a gap or a repeat, and give the true own rank on every page', async () => {
    const count = 2 * BOARD_PAGE_ROWS + 20;
    const others = await server.db.insert(riders).values(Array(count).fill(PROFILE)).returning();
    for (const [i, { id }] of others.entries()) await uploadRun(server.db, id, exactRun({ sinkMps: 1 + (i % 7) }));
    const me = await riderWith({}, { sinkMps: 2 });

    const query = { ...SEASON, metric: 'vertical' };
    const pages = [await me.board(query)];
    while (pages.at(-1)!.nextCursor) pages.push(await me.board({ ...query, cursor: pages.at(-1)!.nextCursor! }));
    const rows = pages.flatMap((page) => page.rows);
    const rankOf = (value: number) => 1 + rows.filter((row) => row.value > value).length;
    expect(pages.map((page) => page.rows.length)).toEqual([50, 50, 21]);
    expect(new Set(rows.map((row) => row.profileId)).size).toBe(count + 1);
    expect(rows.map((row) => row.rank)).toEqual(rows.map((row) => rankOf(row.value)).sort((a, b) => a - b));
    expect(pages.map((page) => page.own?.rank)).toEqual(Array(3).fill(rankOf(120)));
  });

  test('put 31 December and 1 January in one season, and 30 June and 1 July in two', async () => {
    const rider = await riderWith(
      {},
      { dayKey: '2022-12-31', peaksG: G_80 },
      { dayKey: '2023-01-01', sinkMps: 3 },
      { dayKey: '2024-06-30', peaksG: G_60 },
      { dayKey: '2024-07-01', peaksG: G_100 },
    );
    const best = async (periodKey: string, metric = 'grank') =>
      (await rider.board({ period: 'season', periodKey, metric })).own?.value;
    expect([await best('2022/23'), await best('2022/23', 'vertical')]).toEqual([80, 180]);
    expect([await best('2023/24'), await best('2024/25')]).toEqual([60, 100]);
  });

  test('count a run with no resort for the country and the world, and one with 6 turns for all but G-Rank', async () => {
    const rider = await riderWith({ country: 'NO' }, { start: NO_RESORT, peaksG: evenTurns(0.5, 6) });
    const distance = { ...SEASON, metric: 'distance' };
    expect((await rider.board(distance)).own).toMatchObject({ rank: 1, resort: null });
    expect((await rider.board({ ...distance, country: 'NO' })).rows).toHaveLength(1);
    for (const query of [{ ...distance, country: 'SE' }, { ...distance, resortId: SIMULATED_RESORT.id }, G_RANK]) {
      expect(await rider.board(query)).toEqual({ rows: [], own: null, nextCursor: null });
    }
  });

  test('take the age from the current year, and leave a rider with no birth year out of age filters only', async () => {
    const rider = await riderWith({ birthYear: YEAR - 44 }, {});
    const groups = async () => {
      const all = ['under18', '18-29', '30-44', '45-59', '60+'];
      const pages = await Promise.all(all.map((ageGroup) => rider.board({ ...G_RANK, ageGroup })));
      return all.filter((_, i) => pages[i].own);
    };
    expect(await groups()).toEqual(['30-44']);
    vi.setSystemTime(new Date(YEAR + 1, 0, 1));
    expect(await groups()).toEqual(['45-59']);
    await rider.ok('PUT /profile', { birthYear: null, displayName: 'Ageless' });
    expect(await groups()).toEqual([]);
    expect(table(await rider.board(G_RANK))).toEqual([[1, 'Ageless', 60]]);
  });

  test("give a deleted run's place to the next best", async () => {
    const rider = await riderWith({}, { peaksG: G_100 }, { peaksG: G_60 }, { peaksG: G_80, dayKey: '2025-02-01' });
    const bests = () =>
      Promise.all([SEASON, DAY].map(async (period) => (await rider.board({ ...G_RANK, ...period })).own?.value));
    expect(await bests()).toEqual([100, 100]);
    await rider.ok(`DELETE /runs/${rider.runs[0].id}`);
    expect(await bests()).toEqual([80, 60]);
    await rider.ok(`DELETE /runs/${rider.runs[1].id}`);
    expect(await bests()).toEqual([80, undefined]);
  });

  test('hold marked demo riders, who can be removed without touching the real ones', async () => {
    const rider = await riderWith({}, {});
    const count = await addDemoRiders(server.db);
    const { tracks } = await rider.ok(
      `GET /resorts/${SIMULATED_RESORT.id}/best-tracks?period=season&periodKey=2025/26`,
    );
    expect(tracks.map(({ displayName }) => displayName)).toEqual(Array(count).fill(expect.stringContaining('(demo)')));
    expect(await removeDemoRiders(server.db)).toBe(count);
    expect((await rider.board(G_RANK)).rows).toHaveLength(1);
  });
});

describe('what others see', () => {
  const tracksSeenBy = async (viewer: Rider, period = SEASON) =>
    (await viewer.ok(`GET /resorts/hill/best-tracks?${new URLSearchParams(period)}`)).tracks;
  const trackOf = async (rider: Rider, viewer: Rider, period = SEASON) =>
    (await viewer.ok(`GET /resorts/hill/best-tracks/${rider.id}?${new URLSearchParams(period)}`)).track;

  test('a hidden rider appears nowhere and takes no rank, from the moment of hiding', async () => {
    const viewer = await riderWith({}, { start: HILL });
    const shy = await riderWith({ publicOnBoards: false }, { start: HILL, peaksG: G_100 });
    const seen = async () => [
      (await viewer.board(G_RANK)).own?.rank,
      (await viewer.board({ ...DAY, metric: 'distance', resortId: 'hill' })).rows.length,
      (await tracksSeenBy(viewer)).length,
      (await trackOf(shy, viewer))?.gRank,
      (await shy.board(G_RANK)).own?.rank,
    ];
    const hidden = [1, 1, 1, undefined, undefined];
    expect(await seen()).toEqual(hidden);
    await shy.ok('PUT /profile', { publicOnBoards: true });
    expect(await seen()).toEqual([2, 2, 2, 100, 1]);
    await Promise.all([
      shy.upload(exactRun({ start: HILL, hour: 15 })),
      shy.ok('PUT /profile', { publicOnBoards: false }),
    ]);
    expect(await seen()).toEqual(hidden);
  });

  test("a run that ends at the rider's chalet shows only its best window, with the day and no time", async () => {
    const rider = await riderWith(
      { displayName: 'Ann' },
      { start: HILL, speedMps: 3, peaksG: [0.2, 0.2, ...G_80, 0.2] },
    );
    const [{ points, turns }] = rider.runs;
    const { polyline, ...rest } = await trackOf(rider, await riderWith({}));
    expect(rest).toEqual({ profileId: rider.id, displayName: 'Ann', gRank: 80, dayKey: '2025-01-15' });
    const line = fromPolyline(polyline);
    expect(groundDistanceM(line[0], positionAt(points, turns[2].startT))).toBeLessThan(1);
    expect(groundDistanceM(line.at(-1)!, positionAt(points, turns[9].endT))).toBeLessThan(1);
  });

  test('a best window is cut at the boundary, and one wholly outside is not shown', async () => {
    const leaving = await riderWith({}, { start: HILL, speedMps: 11 });
    const outside = await riderWith({}, { start: HILL, speedMps: 25 });
    const { boundary } = (await leaving.ok(`GET /resorts?lat=${HILL.lat}&lon=${HILL.lon}`)).resort;
    const line = fromPolyline((await trackOf(leaving, outside)).polyline);
    // Seconds 10 to 18 of the window, which lasts until second 26.
    expect(line.map((position) => boundaryContains(boundary, position))).toEqual(Array(9).fill(true));
    expect(await trackOf(outside, leaving)).toBeNull();
    expect(await tracksSeenBy(leaving)).toHaveLength(1);
  });

  test('the track of a rider who may be under 18 has no date, and asking by day does not find it', async () => {
    const young = await riderWith({ birthYear: YEAR - 18 }, { start: HILL, peaksG: G_80 });
    const adult = await riderWith({ birthYear: YEAR - 19 }, { start: HILL });
    expect((await tracksSeenBy(adult)).map(({ dayKey }) => dayKey)).toEqual([null, '2025-01-15']);
    expect((await tracksSeenBy(adult, DAY)).map(({ profileId }) => profileId)).toEqual([adult.id]);
    expect(await trackOf(young, adult, DAY)).toBeNull();
  });

  test('a rider who may be under 18 is ranked by season, and has no row or rank on any day', async () => {
    const child = await riderWith({ displayName: 'Child', birthYear: YEAR - 12 }, { start: HILL, peaksG: G_100 });
    await riderWith({ displayName: 'Turning 18', birthYear: YEAR - 18 }, { start: HILL, peaksG: G_80 });
    await riderWith({ displayName: 'Adult', birthYear: YEAR - 19 }, { start: HILL });
    expect(table(await child.board({ ...G_RANK, ageGroup: 'under18' }))).toEqual([[1, 'Child', 100]]);
    for (const filter of [{}, { resortId: 'hill' }, { ageGroup: '18-29' }]) {
      const page = await child.board({ ...G_RANK, ...DAY, ...filter });
      expect([table(page), page.own]).toEqual([[[1, 'Adult', 60]], null]);
    }
    expect((await child.board({ ...G_RANK, ...DAY, ageGroup: 'under18' })).rows).toEqual([]);
  });
});
