import { simulateRide } from '@ski/engine/simulator';
import { expect, test } from 'vitest';
import { storedDay } from '../../tests/support/storedDay';
import { databaseWith, runOn } from '../../tests/support/storedRuns';
import type { Database } from './database';
import { deleteDay } from './dayEdits';
import { deleteRun } from './runs';
import { recordingParts } from './schema';
import { getHistory } from './seasons';

const lift = { kind: 'lift', verticalM: 120, durationS: 90 } as const;
const descent = { kind: 'descent', durationS: 60 } as const;
const rest = { kind: 'rest', durationS: 120 } as const;
const sensors = { hasMotion: false };

const partCount = (database: Database) => database.read((db) => db.$count(recordingParts));
const listedDays = async (database: Database) =>
  (await database.read((db) => getHistory(db, null, '2025/26'))).days.map(({ dayKey }) => dayKey);

test("deleting a session's last descent erases the rest of its recording", async () => {
  const day = await storedDay(simulateRide({ segments: [lift, descent, rest, descent, rest], sensors }));
  const [first, last] = await day.keptRuns();
  await day.database.write((db) => deleteRun(db, first.id));
  expect(await partCount(day.database)).toBeGreaterThan(0);
  await day.database.write((db) => deleteRun(db, last.id));
  expect([await partCount(day.database), await listedDays(day.database)]).toEqual([0, []]);
});

test('History lists a recording with no descent, so that it can be deleted', async () => {
  const { database } = await storedDay(simulateRide({ segments: [rest, lift, rest], sensors }));
  const [dayKey] = await listedDays(database);
  await database.write((db) => deleteDay(db, dayKey));
  expect([await partCount(database), await listedDays(database)]).toEqual([0, []]);
});

test('such a recording does not take History away from the last season ridden', async () => {
  const { database } = await storedDay(simulateRide({ segments: [rest], sensors }));
  await databaseWith([runOn('2023-01-14', 9)], database);
  expect(await listedDays(database)).toEqual(['2023-01-14']);
});

test('a rest after midnight is no day of its own, and is deleted with the evening', async () => {
  const startT = Date.parse('2025-01-15T23:58+01:00');
  const { database } = await storedDay(simulateRide({ startT, segments: [descent, rest, lift, rest], sensors }));
  expect(await listedDays(database)).toEqual(['2025-01-15']);
  await database.write((db) => deleteDay(db, '2025-01-15'));
  expect([await partCount(database), await listedDays(database)]).toEqual([0, []]);
});

test('History lists a day whose only run is dismissed, also without its recording', async () => {
  const database = await databaseWith([runOn('2025-01-14', 9, { standing: 'dismissed' })]);
  expect(await listedDays(database)).toEqual(['2025-01-14']);
});
