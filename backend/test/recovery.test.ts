import { execFileSync } from 'node:child_process';
import { cpSync, fstatSync, mkdirSync, mkdtempSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { readSettings } from '../src/core/settings';
import { startServer } from '../src/server';
import { restore } from '../src/services/restore';
import { asRider, call, PASSWORD, signUpRider } from './client';
import { exactRun } from './exactRun';
import { createTestDatabase } from './support';

const disk = vi.hoisted(() => ({ onFlush: (_descriptor: number) => {} }));
vi.mock('node:fs', async (original) => ({
  ...(await original<object>()),
  fsyncSync: (descriptor: number) => disk.onFlush(descriptor),
}));

const onPostgres = Boolean(process.env.TEST_DATABASE_URL);
const scratch = mkdtempSync(join(tmpdir(), 'ski-recovery-'));
const settingsOf = (env: Record<string, string>) =>
  readSettings({ PORT: '0', LOG_LEVEL: 'silent', DEMO_MODE: 'true', ...env });
let database: Awaited<ReturnType<typeof createTestDatabase>>;

async function serve(env: Record<string, string>) {
  const server = await startServer(settingsOf(env));
  let closing: Promise<void>;
  const close = () => (closing ??= server.close());
  onTestFinished(close);
  return { url: server.url, close };
}

beforeAll(async () => void (database = await createTestDatabase()));
afterAll(async () => {
  await database.drop();
  rmSync(scratch, { recursive: true });
});

test.skipIf(onPostgres)('a first start that was cut short leaves nothing in the way of the next', async () => {
  const { DATA_DIR } = database.env;
  disk.onFlush = () => {
    throw new Error('The power went.');
  };
  await expect(serve(database.env)).rejects.toThrow('The power went.');
  disk.onFlush = () => {};
  expect(readdirSync(DATA_DIR)).toEqual(['postgres.draft']);
  rmSync(join(DATA_DIR, 'postgres.draft', 'global'), { recursive: true });

  expect((await call((await serve(database.env)).url, 'GET /health')).status).toBe(200);
});

test('data with no account is not called restored', async () => {
  await expect(restore(settingsOf(database.env))).rejects.toThrow(/holds no account/);
});

test('half a database is left as it is, and the operator is told what to do', async () => {
  const folder = join(scratch, 'half', 'postgres');
  mkdirSync(join(folder, 'base'), { recursive: true });
  await expect(serve({ DATA_DIR: join(scratch, 'half') })).rejects.toThrow(/move that folder away/);
  expect(readdirSync(folder)).toEqual(['base']);
});

test.skipIf(onPostgres)('an accepted run outlives a power cut, which keeps only what was flushed', async () => {
  const [live, survived] = [join(database.env.DATA_DIR, 'postgres'), join(scratch, 'survived', 'postgres')];
  const server = await serve(database.env);
  cpSync(live, survived, { recursive: true });
  disk.onFlush = (descriptor) => {
    const flushed = fstatSync(descriptor);
    const paths = readdirSync(live, { recursive: true, encoding: 'utf8' });
    const path = paths.find((path) => statSync(join(live, path)).ino === flushed.ino)!;
    if (flushed.isFile()) cpSync(join(live, path), join(survived, path));
  };
  const rider = await signUpRider(server.url);
  const run = exactRun();
  await rider.upload(run);
  disk.onFlush = () => {};

  const next = await serve({ DATA_DIR: join(scratch, 'survived') });
  expect((await asRider(next.url, rider.token).changes()).runs).toMatchObject([{ run: { id: run.id } }]);
});

test('a restore revokes every token, and keeps each rider off the boards until they sign in again', async () => {
  const server = await serve(database.env);
  const [stays, leaves] = [await signUpRider(server.url), await signUpRider(server.url)];
  for (const rider of [stays, leaves])
    await rider.upload(exactRun({ dayKey: '2025-01-15', peaksG: Array(8).fill(0.8) }));
  await server.close();
  const backup = join(scratch, 'backup');
  if (onPostgres) writeFileSync(backup, execFileSync('pg_dump', [database.env.DATABASE_URL]));
  else cpSync(database.env.DATA_DIR, backup, { recursive: true });
  await expect(restore(settingsOf(database.env), backup)).rejects.toThrow(/already (holds|exists)/);

  const empty = await createTestDatabase();
  onTestFinished(empty.drop);
  expect(await restore(settingsOf(empty.env), backup)).toBeGreaterThanOrEqual(2);
  const { url } = await serve(empty.env);
  for (const { token } of [stays, leaves]) expect((await call(url, 'GET /profile', { token })).status).toBe(401);
  const { body } = await call(url, 'POST /auth/sign-in', { body: { email: stays.email, password: PASSWORD } });
  const back = asRider(url, body.token);
  const { rows } = await back.board({ metric: 'grank', period: 'season', periodKey: '2024/25' });
  const { tracks } = await back.ok('GET /resorts/demo-mountain/best-tracks?period=season&periodKey=2024/25');
  expect([rows, tracks]).toMatchObject([[{ profileId: stays.id }], [{ profileId: stays.id }]]);
});

test('a folder that is no backup is refused by name', async () => {
  mkdirSync(join(scratch, 'photos', 'postgres'), { recursive: true });
  const settings = settingsOf({ DATA_DIR: join(scratch, 'unused') });
  await expect(restore(settings, join(scratch, 'photos'))).rejects.toThrow(/photos is not a copy of DATA_DIR/);
});
