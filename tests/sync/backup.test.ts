import { sql } from 'drizzle-orm';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../backend/test/support';
import { createHttpRidersApi } from '../../src/services/ridersApiHttp';
import { createPhone, syncAll, type Phone } from './phone';

const server = await startTestServer();
beforeEach(async () => void (await server.db.execute(sql`delete from riders`)));
afterAll(() => server.close());

/** Parents first. */
const TABLES = ['riders', 'tokens', 'runs', 'deleted_runs'];

/** Copies the tables that sync reads, and returns the way to put them back under the running server. */
async function backUp() {
  const run = (statement: string) => server.db.execute(sql.raw(statement));
  await run('drop schema if exists backup cascade');
  await run('create schema backup');
  for (const table of TABLES) await run(`create table backup.${table} as table ${table}`);
  // At once, or a request that is still under way would find no account and end its phone's session.
  return () =>
    server.db.transaction(async (tx) => {
      await tx.execute(sql`delete from riders`);
      for (const table of TABLES) await tx.execute(sql.raw(`insert into ${table} table backup.${table}`));
    });
}

const uploads: string[] = [];
const apiFor = createHttpRidersApi(server.url, (url, init) => {
  if (init.method === 'POST' && url.endsWith('/runs')) uploads.push(JSON.parse(init.body as string).id);
  return fetch(url, init);
});

async function signedIn(how: 'signUp' | 'signIn' = 'signIn') {
  const phone = await createPhone(apiFor);
  await phone[how]();
  return phone;
}

async function recordAndSend(phone: Phone) {
  const id = await phone.record();
  await phone.settle();
  return id;
}

/** On these phones, and on a new one, which shows what the server has. */
async function expectEverywhere(phones: Phone[], runs: { id: string; name?: string; standing?: string }[]) {
  for (const phone of [...phones, await signedIn()]) {
    expect(await phone.runs()).toMatchObject(runs.map((run) => ({ ...run, syncState: 'synced', deleted: false })));
    expect(phone.status.retryAt).toBeNull();
  }
}

test('the runs that the backup lacks go up again, and no others', async () => {
  const phone = await signedIn('signUp');
  const old = await recordAndSend(phone);
  const restore = await backUp();
  const lost = await recordAndSend(phone);
  await restore();
  const later = await recordAndSend(phone);
  uploads.length = 0;
  await syncAll(phone, phone);
  expect(uploads).toEqual([lost]);
  await expectEverywhere([phone], [{ id: old }, { id: lost }, { id: later }]);
});

test("a run goes up again even if it first went up behind another phone's change", async () => {
  const [phone, other] = [await signedIn('signUp'), await signedIn()];
  const unseen = await recordAndSend(other);
  const restore = await backUp();
  const lost = await recordAndSend(phone);
  await restore();
  await syncAll(phone);
  await expectEverywhere([phone], [{ id: unseen }, { id: lost }]);
});

test('a phone that was ahead of the backup gets what another phone does afterwards', async () => {
  const [phone, other] = [await signedIn('signUp'), await signedIn()];
  const [renamed, deleted] = [await recordAndSend(other), await recordAndSend(other)];
  const restore = await backUp();
  await syncAll(phone);
  const lost = [];
  while (lost.length < 5) lost.push({ id: await recordAndSend(phone) });
  await restore();
  await other.rename(renamed, 'Afterwards');
  await other.remove(deleted);
  const added = await recordAndSend(other);
  await syncAll(phone, other);
  await expectEverywhere([phone, other], [{ id: renamed, name: 'Afterwards' }, ...lost, { id: added }]);
});

test('a deletion and a name that the backup lacks are sent again', async () => {
  const phone = await signedIn('signUp');
  const [renamed, deleted] = [await recordAndSend(phone), await recordAndSend(phone)];
  const restore = await backUp();
  await phone.rename(renamed, 'Powder');
  await phone.remove(deleted);
  await phone.settle();
  await restore();
  await syncAll(phone);
  await expectEverywhere([phone], [{ id: renamed, name: 'Powder' }]);
});

test('a correction that the backup lacks is sent again', async () => {
  const phone = await signedIn('signUp');
  const id = await recordAndSend(phone);
  const restore = await backUp();
  await phone.revise(id, 'correction', { standing: 'dismissed' });
  await phone.settle();
  await restore();
  await syncAll(phone);
  await expectEverywhere([phone], [{ id, standing: 'dismissed' }]);
});

test('a deleted run does not come back when a phone that missed the deletion uploads it again', async () => {
  const [phone, stale] = [await signedIn('signUp'), await signedIn()];
  const restore = await backUp();
  const deleted = await recordAndSend(phone);
  await syncAll(stale);
  await phone.remove(deleted);
  await phone.settle();
  await restore();
  await syncAll(stale, phone);
  expect(await phone.runs()).toEqual([]);
  await syncAll(stale);
  await expectEverywhere([phone, stale], []);
});

test('a run that lies behind the cursor of a phone that never had it is fetched', async () => {
  const [phone, other] = [await signedIn('signUp'), await signedIn()];
  const behind = await recordAndSend(other);
  const restore = await backUp();
  // As if an older backup had been restored first, and then the right one.
  await server.db.execute(sql`delete from runs`);
  const lost = await recordAndSend(phone);
  await restore();
  await syncAll(phone);
  await expectEverywhere([phone], [{ id: behind }, { id: lost }]);
});

test('a rider who hid after the backup is hidden again', async () => {
  const phone = await signedIn('signUp');
  const restore = await backUp();
  await phone.edit({ publicOnBoards: false });
  await phone.settle();
  await restore();
  await syncAll(phone);
  expect([await phone.profile(), await (await signedIn()).profile()]).toMatchObject(
    Array(2).fill({ publicOnBoards: false }),
  );
  await phone.edit({ publicOnBoards: true });
  await phone.settle();
  expect((await (await signedIn()).profile()).publicOnBoards).toBe(true);
});
