import { expect, test } from 'vitest';
import { memoryDatabase } from '../../tests/support/memoryDatabase';
import { paperRun, paperTrack } from '../../tests/support/paperRuns';
import { getRunPair, getRunReport, getSlopeStanding, listRunChoices } from './runComparisons';
import { deleteRun, getRunWithDetail, insertRun } from './runs';

const NEXT_PISTE = { lat: 46, lon: 7.002, altM: 2500, speedMps: 10, sinkMps: 2 };

/** Runs "0", "1"… of one day, in order. They count as synced, so a deleted one stays in the table. */
async function ride(gRanks, deletedIds = [], elsewhereIds = []) {
  const database = memoryDatabase();
  await database.write(async (db) => {
    for (const [index, gRank] of gRanks.entries()) {
      const run = { ...paperRun([], index * 60_000), gRank, dayKey: '2025-01-04' };
      if (elsewhereIds.includes(String(index))) run.points = paperTrack(30, run.startedAt, NEXT_PISTE);
      await insertRun(db, { ...run, id: String(index), sessionId: 'day', syncState: 'synced' });
    }
    for (const id of deletedIds) await deleteRun(db, id);
  });
  return {
    slopeOf: (id) => database.read(async (db) => getSlopeStanding(db, await getRunWithDetail(db, id))),
    report: (id) => database.read((db) => getRunReport(db, id)),
    pair: (id, otherId?) => database.read((db) => getRunPair(db, id, otherId)),
    choices: async (...args) => (await database.read((db) => listRunChoices(db, ...args))).map((run) => run.id),
  };
}

test('deltas skip unscored runs, and give the gap to a personal best that came later', async () => {
  const { report } = await ride([70, 50, null, 60, 90]);
  expect((await report('3')).deltas).toEqual({ previous: 10, bestBefore: -10, personalBest: -30 });
});

test('the only G-Rank and a run with none have no deltas', async () => {
  const { report } = await ride([null, 50, null]);
  const none = { previous: null, bestBefore: null, personalBest: null };
  expect([(await report('1')).deltas, (await report('2')).deltas]).toEqual([none, none]);
});

test('the rival is the personal best, the earliest of equals, and for that run the next best', async () => {
  const { report } = await ride([60, 80, 80, 70]);
  expect((await report('2')).rival).toMatchObject({ run: { id: '1' }, standing: 'personalBest' });
  expect((await report('1')).rival).toMatchObject({ run: { id: '2' }, standing: 'nextBest' });
});

test('the only scored run has no rival', async () => {
  const { report } = await ride([60, null]);
  expect((await report('0')).rival).toBeNull();
});

test('a deleted run has no report, and counts in no number, delta or comparison', async () => {
  const { report, pair, choices } = await ride([50, 90, 60], ['1']);
  expect(await report('1')).toBeNull();
  expect(await report('2')).toMatchObject({ run: { numberInDay: 2 }, deltas: { previous: 10, bestBefore: 10 } });
  expect(await pair('2', '1')).toMatchObject({ other: { id: '0' }, otherIs: 'nextBest' });
  expect(await choices('2', 'best', 9)).toEqual(['0']);
});

test('a chosen run takes the place of the personal best', async () => {
  const { pair } = await ride([50, 90, 60]);
  expect([(await pair('2')).other.id, (await pair('2', '0')).other.id]).toEqual(['1', '0']);
});

test('choices are the other scored runs, best or newest first', async () => {
  const { choices } = await ride([50, 90, null, 60, 70]);
  expect(await choices('4', 'best', 9)).toEqual(['1', '3', '0']);
  expect(await choices('4', 'recent', 2)).toEqual(['3', '1']);
});

test('a run is set against the earlier kept runs down the same slope, scored or not', async () => {
  const { slopeOf } = await ride([50, 99, null, 90, 54, 60, 57, 80], ['1'], ['3']);
  expect(await slopeOf('6')).toEqual({ visit: 5, isVisitExact: true, againstUsual: 3 });
  expect(await slopeOf('3')).toEqual({ visit: 1, isVisitExact: true, againstUsual: null });
});

test('runs down the same slope are compared and offered before a personal best elsewhere', async () => {
  const { pair, choices } = await ride([50, 90, 60, 55], [], ['1']);
  expect(await pair('3')).toMatchObject({ other: { id: '2' }, otherIs: 'sameSlope', hasTwins: true });
  expect(await pair('3', '1')).toMatchObject({ otherIs: 'personalBest', isSameSlope: false });
  expect(await choices('3', 'sameSlope', 9)).toEqual(['2', '0']);
});
