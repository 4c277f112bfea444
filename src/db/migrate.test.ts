// What the first release's stored data does not hold by itself is added to it here, in that release's tables.
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { connectionTo, openSqlJs } from '../../tests/support/memoryDatabase';
import { sessionIn } from '../../tests/support/storedDay';
import { rederiveSession } from '../recorder/rederive/rederiveSession';
import { createDatabase } from './database';
import { sessions } from './schema';

async function migratedAfter(changes: (runs: Record<string, any>[]) => string) {
  const folder = `${import.meta.dirname}/../../tests/fixtures/1.0.0`;
  const runs = JSON.parse(readFileSync(`${folder}/facts.json`, 'utf8')).runs.map(({ run }) => run);
  const sqlite = await openSqlJs(readFileSync(`${folder}/rides.db`));
  sqlite.exec(changes(runs));
  const database = createDatabase(async () => connectionTo(sqlite));
  return { runs, day: sessionIn(database, runs[0].sessionId) };
}

test('a session’s runs become its recording, and its missed descents stay in its timeline when it is scored again', async () => {
  const { runs, day } = await migratedAfter(([first, second]) => {
    const missed = [
      { startedAt: first.endedAt + 600_000, endedAt: first.endedAt + 620_000, reason: 'tooShort' },
      { startedAt: first.endedAt + 900_000, endedAt: first.endedAt + 990_000, reason: 'ride' },
    ];
    return `update runs set session_id = '${first.sessionId}' where id = '${second.id}';
      update sessions set missed_descents = '${JSON.stringify(missed)}' where id = '${first.sessionId}'`;
  });
  expect((await day.samples()).fixes.filter((fix) => fix.resumed)).toHaveLength(1);
  expect(await rederiveSession(day, day.sessionId)).toBe(2);

  const descents = (await day.timeline()).filter(({ isDescent }) => isDescent);
  expect(descents.map(({ kind }) => kind)).toEqual(['run', 'practice', 'lift', 'run']);
  const again = await day.allRuns();
  expect(again).toMatchObject(
    runs.slice(0, 2).map(({ id, name, dayKey }) => ({ id, name, dayKey, standing: 'found' })),
  );
  again.forEach((run, i) => expect(Math.abs(run.gRank! - runs[i].gRank)).toBeLessThan(3));
});

test('runs that the preview stored without a session get one, as replayed and in their account', async () => {
  const { runs, day } = await migratedAfter(([first]) => `delete from sessions where id = '${first.sessionId}'`);
  const stored = await day.database.read((db) => db.select().from(sessions));
  const facts = { source: 'replayed', accountId: runs[0].accountId };
  expect([stored.find(({ id }) => id === day.sessionId), ...(await day.allRuns())]).toMatchObject([facts, facts]);
  expect(await rederiveSession(day, day.sessionId)).toBe(1);
});
