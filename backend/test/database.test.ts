import { readdirSync, readFileSync, utimesSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { embeddedFolderIn, openDatabase } from '../src/core/database';
import { unpackEmptyDatabase } from '../src/core/emptyDatabase';
import { readSettings } from '../src/core/settings';
import { startServer } from '../src/server';
import { asRider, call, PASSWORD, signUpRider } from './client';
import { exactRun } from './exactRun';
import { spawnServer } from './serverProcess';
import { answersFor, FIXTURES_DIR, type StoredRider } from './storedData';
import { createTestDatabase } from './support';

const onPostgres = Boolean(process.env.TEST_DATABASE_URL);
const fixture = (name: string) => gunzipSync(readFileSync(join(FIXTURES_DIR, name))).toString();
const settingsOf = (env: Record<string, string>) =>
  readSettings({ PORT: '0', LOG_LEVEL: 'silent', DEMO_MODE: 'true', ...env });

let database: Awaited<ReturnType<typeof createTestDatabase>>;

/** Runs SQL past the server's own checks, and returns the rows of its last statement. */
async function runSql(statements: string, { DATABASE_URL, DATA_DIR } = database.env) {
  if (!DATABASE_URL) {
    const embedded = new PGlite(embeddedFolderIn(DATA_DIR));
    return (await embedded.exec(statements).finally(() => embedded.close())).at(-1)!.rows;
  }
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  return [await client.query(statements).finally(() => client.end())].flat().at(-1)!.rows;
}

async function databaseOf(release: string) {
  const stored = await createTestDatabase();
  if (!onPostgres) await unpackEmptyDatabase(embeddedFolderIn(stored.env.DATA_DIR));
  await runSql(fixture(`${release}.sql.gz`), stored.env);
  return stored;
}

beforeAll(async () => void (database = await databaseOf('1.0.0')));
afterAll(() => database.drop());

const releases = readdirSync(FIXTURES_DIR).flatMap((name) => /^(.*)\.sql\.gz$/.exec(name)?.[1] ?? []);

test.each(releases)('release %s’s database opens with every account, token, run, board and track', async (release) => {
  const { env, drop } = await databaseOf(release);
  onTestFinished(drop);
  const { madeAt, stored }: { madeAt: number; stored: StoredRider[] } = JSON.parse(fixture(`${release}.json.gz`));
  vi.useFakeTimers({ toFake: ['Date'], now: madeAt });
  const server = await startServer(settingsOf(env));
  onTestFinished(() => server.close().finally(vi.useRealTimers));

  expect(stored).toHaveLength(3);
  for (const { email, token, recoveryCode, answers } of stored) {
    expect(await answersFor(server.url, token)).toMatchObject(answers);
    const body = { email, password: PASSWORD, recoveryCode };
    expect((await call(server.url, 'POST /auth/sign-in', { body })).status).toBe(200);
    expect((await call(server.url, 'POST /auth/reset', { body })).status).toBe(200);
  }
});

test('an accepted run outlives kill -9, and while the server lives no second one opens its folder', async () => {
  const killed = await spawnServer(database.env);
  onTestFinished(async () => void (await killed.stop()));
  if (!onPostgres) await expect(openDatabase(settingsOf(database.env))).rejects.toThrow(/Another process is using/);
  const rider = await signUpRider(killed.url);
  const run = exactRun();
  await rider.upload(run);
  await killed.stop('SIGKILL');
  // Ages the lock that was left behind, in place of waiting for that.
  if (!onPostgres) utimesSync(join(database.env.DATA_DIR, 'lock'), 0, 0);

  const next = await startServer(settingsOf(database.env));
  onTestFinished(() => next.close());
  expect((await asRider(next.url, rider.token).changes()).runs).toMatchObject([{ run }]);
});

test.runIf(onPostgres)('instances that start together share one new database, and stop cleanly', async () => {
  const { env, drop } = await createTestDatabase();
  const servers = await Promise.all([1, 2, 3].map(() => startServer(settingsOf(env))));
  const spawned = await spawnServer(env);
  onTestFinished(() => Promise.all([spawned.stop(), ...servers.map((server) => server.close())]).then(drop));
  const { token } = await signUpRider(spawned.url);
  const run = exactRun();
  await Promise.all(servers.map(({ url }) => asRider(url, token).upload(run)));
  expect((await asRider(spawned.url, token).changes()).runs).toHaveLength(1);
  expect(await spawned.stop()).toBe(0);
});

test('a database from a newer release is refused and left as it is', async () => {
  const snapshot = `select (select json_agg(m) from drizzle.__drizzle_migrations m), (select count(*) from resorts)`;
  const before = await runSql(`
    insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 9000000000000);
    delete from resorts; ${snapshot}`);
  await expect(startServer(settingsOf(database.env))).rejects.toThrow(/newer release/);
  expect(await runSql(snapshot)).toEqual(before);
});
