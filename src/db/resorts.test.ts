import { SIMULATED_RESORT } from '@ski/engine/simulator';
import { expect, test } from 'vitest';
import { databaseWith, runOn } from '../../tests/support/storedRuns';
import { listResorts, rememberResort } from './resorts';

test.each([
  [null, 1],
  ['another account', 0],
])('the resort of a run that belongs to %s is listed %i times', async (accountId, count) => {
  const database = await databaseWith([runOn('2025-01-14', 9, { accountId, resortId: SIMULATED_RESORT.id })]);
  await database.write((db) => rememberResort(db, SIMULATED_RESORT));
  expect(await database.read(listResorts)).toHaveLength(count);
});
