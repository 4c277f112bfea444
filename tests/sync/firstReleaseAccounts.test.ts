import { expect, test } from 'vitest';
import { createDatabase } from '../../src/db/database';
import migrations from '../../src/db/migrations/statements.json';
import { isKept } from '../../src/db/riderScope';
import { runs } from '../../src/db/schema';
import { connectionTo, openSqlJs } from '../support/memoryDatabase';

test.each([
  ['the one who is signed in', 'signedIn', 'ada'],
  ['whoever rode last, if nobody is', 'signedOut', 'bea'],
])('of two accounts on a phone of release 1.0.0, the rider is %s', async (_, adasState, rider) => {
  const connection = connectionTo(await openSqlJs());
  for (const statement of [...migrations[0], 'pragma user_version = 1']) await connection.query(statement);
  for (const [startedAt, [id, state]] of Object.entries({ ada: adasState, bea: 'signedOut' }).entries()) {
    await connection.query('insert into accounts (id, email, state) values (?, ?, ?)', [id, id, state]);
    await connection.query(
      `insert into runs (id, account_id, started_at, session_id, day_key, algorithm_version, ended_at, distance_m,
        vertical_m, max_speed_ms, turn_count, updated_at) values (?, ?, ?, '', '2025-01-15', 1, 9, 0, 0, 0, 0, 0)`,
      [id, id, startedAt],
    );
  }
  const database = createDatabase(async () => connection);
  expect(await database.read((db) => db.select({ id: runs.id }).from(runs).where(isKept))).toEqual([{ id: rider }]);
  expect(await database.read((db) => db.$count(runs))).toBe(2);
});
