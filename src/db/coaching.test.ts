import { expect, test } from 'vitest';
import { paperRun, paperTurns, withShape } from '../../tests/support/paperRuns';
import { databaseWith } from '../../tests/support/storedRuns';
import { chooseFocus, getCoaching } from './coaching';
import { getFocusProgress } from './progress';
import { fillRunDigests } from './runDigests';
import { deleteRun, getRidersRun, replaceFigures } from './runs';
import { runDigests } from './schema';
import { findTwins } from './twins';

function scoredWith(deadMs, place = 0) {
  return paperRun(paperTurns(Array(10).fill(0.6), [2000], place * 60_000).map((turn) => withShape(turn, { deadMs })));
}

/** Runs "0", "1"… of one day. They count as synced, so a deleted one stays in the table. */
async function ride(deadTimesMs, equipments = []) {
  const facts = { sessionId: 'day', dayKey: '2025-01-04', syncState: 'synced' } as const;
  const database = await databaseWith(
    deadTimesMs.map((deadMs, place) => ({
      ...scoredWith(deadMs, place),
      ...facts,
      id: String(place),
      equipment: equipments[place],
    })),
  );
  const coaching = (id) => database.read(async (db) => getCoaching(db, await getRidersRun(db, id)));
  return { database, coaching };
}

test('an older run keeps what was said then, and a deleted one leaves no trace', async () => {
  const { database, coaching } = await ride([1200, 900, 800]);
  expect(await coaching('1')).toMatchObject({ held: { from: 1200, now: 900 }, isLatest: false });
  await database.write((db) => deleteRun(db, '0'));
  expect(await coaching('2')).toMatchObject({ held: { from: 900, now: 800 }, isLatest: true });
});

test('skis and a board are coached apart', async () => {
  const { coaching } = await ride([1200, 330, 900], ['ski', 'snowboard', 'ski']);
  expect([(await coaching('1')).held, (await coaching('2')).held.from]).toEqual([null, 1200]);
});

test('scoring a run again renews its habits, and keeps the rider’s choice', async () => {
  const { database, coaching } = await ride([1200]);
  await database.write(async (db) => {
    await chooseFocus(db, '0', 'beat');
    await replaceFigures(db, await getRidersRun(db, '0'), scoredWith(330));
  });
  expect(await coaching('0')).toMatchObject({ habits: { focus: null }, held: { focus: 'beat' } });
});

test('runs that an earlier release stored are coached, matched and charted once their digests are filled', async () => {
  const { database, coaching } = await ride(Array(60).fill(900));
  await database.write((db) => db.delete(runDigests).then());
  expect(await coaching('59')).toBeNull();
  await fillRunDigests(database);
  expect((await coaching('59')).held.focus).toBe('link');
  expect((await database.read((db) => findTwins(db, '59'))).runs).toHaveLength(59);
  const focus = await database.read((db) => getFocusProgress(db, '2024/25'));
  expect(focus.trend.days).toEqual([{ dayKey: '2025-01-04', value: 900, runCount: 60 }]);
});
