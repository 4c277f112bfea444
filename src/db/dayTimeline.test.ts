import type { SegmentKind } from '@ski/engine';
import { expect, test } from 'vitest';
import { databaseWith, runOn } from '../../tests/support/storedRuns';
import type { Database } from './database';
import { getDayTimeline } from './dayTimeline';
import { sessions } from './schema';
import { getHistory } from './seasons';
import { placeSegments } from './segments';

const MINUTE_MS = 60_000;

async function addSession(database: Database, start: string, minutesByKind: [SegmentKind, number][]) {
  let t = Date.parse(start);
  const facts = { id: start, profileId: 'rider', startedAt: t, dayKey: start.slice(0, 10), utcOffsetMin: 0 };
  const segments = minutesByKind.map(([kind, minutes]) => {
    const span = { startedAt: t, endedAt: (t += minutes * MINUTE_MS) };
    const outline = [span.startedAt, span.endedAt].map((time) => ({ t: time, lat: 46, lon: 9, altM: 1500 }));
    const isDescent = kind === 'run' || kind === 'practice';
    return { ...span, kind, outline, isDescent, verticalM: 12, distanceM: 90, turnCount: null, lift: null };
  });
  await database.write(async (db) => {
    const [session] = await db
      .insert(sessions)
      .values({ ...facts, state: 'finished' })
      .returning();
    await placeSegments(db, session, segments);
  });
}

test("a day's times leave out the way to the mountain and back", async () => {
  const database = await databaseWith([]);
  await addSession(database, '2025-01-15T08:00Z', [
    ['vehicle', 40],
    ['rest', 20],
    ['lift', 6],
    ['run', 4],
    ['rest', 30],
    ['lift', 5],
    ['practice', 1],
    ['rest', 90],
  ]);
  const { timeSpent, practice } = await database.read((db) => getDayTimeline(db, '2025-01-15'));
  expect(timeSpent).toEqual({ ridingMs: 5 * MINUTE_MS, liftMs: 11 * MINUTE_MS, liftCount: 2, restMs: 30 * MINUTE_MS });
  expect(practice).toEqual({ descentCount: 1, distanceM: 90, verticalM: 12, turnCount: null });
});

test('each day of a session across midnight points to the other', async () => {
  const database = await databaseWith([]);
  await addSession(database, '2025-01-15T23:50Z', [
    ['run', 5],
    ['lift', 8],
    ['run', 5],
  ]);
  const linksOf = async (dayKey: string) => (await database.read((db) => getDayTimeline(db, dayKey))).linkedDayKeys;
  expect([await linksOf('2025-01-15'), await linksOf('2025-01-16')]).toEqual([['2025-01-16'], ['2025-01-15']]);
});

test('History lists a day of practice and one of lifts alone, and counts neither', async () => {
  const database = await databaseWith([runOn('2025-01-14', 9)]);
  await addSession(database, '2025-01-15T09:00Z', [
    ['lift', 2],
    ['practice', 1],
    ['lift', 2],
    ['practice', 1],
  ]);
  await addSession(database, '2025-01-16T09:00Z', [['lift', 9]]);
  const { days, totals } = await database.read((db) => getHistory(db, null, '2025/26'));
  expect(days).toMatchObject([
    { dayKey: '2025-01-16', practiceCount: 0 },
    { dayKey: '2025-01-15', practiceCount: 2 },
    { dayKey: '2025-01-14', runCount: 1 },
  ]);
  expect(totals).toMatchObject({ dayCount: 1, runCount: 1 });
});

test('a day that came back from the server has no recording', async () => {
  const database = await databaseWith([runOn('2025-01-14', 9)]);
  expect(await database.read((db) => getDayTimeline(db, '2025-01-14'))).toMatchObject({ hasRecording: false });
});
