import { expect, test } from 'vitest';
import { sessions } from '../../src/db/schema';
import { holdAnswer, runsOnServer, secondPhone, signedInPhone, syncAll, type Phone } from './phone';

/** One run on the server and on two phones, both of which are offline. */
async function sharedRun() {
  const { server, phone } = await signedInPhone();
  const id = await phone.record();
  await phone.settle();
  const other = await secondPhone(server);
  phone.isOnline = other.isOnline = false;
  async function expectEverywhere(fields: object) {
    const copies = [...runsOnServer(server), ...(await phone.runs()), ...(await other.runs())];
    expect(copies).toMatchObject(Array(3).fill({ ...fields, revisedIn: copies[0].revisedIn }));
    for (const run of copies.slice(1)) expect(run).toMatchObject({ syncedRevision: run.revision });
  }
  return { server, phone, other, id, expectEverywhere };
}

const scoreThrice = async (phone: Phone, id: string) => {
  for (const gRank of [71, 72, 73]) await phone.revise(id, 'figures', { gRank });
};

test.each(['first', 'second'])('scoring again keeps the name and gear from a phone that syncs %s', async (order) => {
  const { phone, other, id, expectEverywhere } = await sharedRun();
  await scoreThrice(phone, id);
  await other.rename(id, 'Face');
  await other.revise(id, 'gear', { equipment: 'snowboard', stance: 'goofy' });
  await (order === 'first' ? syncAll(other, phone, other) : syncAll(phone, other, phone));
  await expectEverywhere({ gRank: 73, name: 'Face', equipment: 'snowboard', stance: 'goofy' });
});

test.each(['first', 'second'])('scoring again yields to a correction from a phone that syncs %s', async (order) => {
  const { phone, other, id, expectEverywhere } = await sharedRun();
  const [{ sessionId, dayKey }] = await phone.runs();
  const session = { id: sessionId, profileId: '', startedAt: 0, dayKey, derivedVersion: 2 };
  await phone.database.write((db) => db.insert(sessions).values({ ...session, state: 'finished' }));
  await scoreThrice(phone, id);
  await other.revise(id, 'correction', { standing: 'dismissed' });
  await (order === 'first' ? syncAll(other, phone, other) : syncAll(phone, other, phone));
  await expectEverywhere({ standing: 'dismissed' });
  expect(await phone.database.read((db) => db.select().from(sessions))).toMatchObject([{ derivedVersion: 0 }]);
});

test('of two names with one revision, the first to arrive stays, and the other phone shows it at once', async () => {
  const { phone, other, id, expectEverywhere } = await sharedRun();
  await phone.rename(id, 'Late');
  await other.rename(id, 'Early');
  await syncAll(other);
  phone.isOnline = true;
  await phone.settle();
  await expectEverywhere({ name: 'Early' });
});

test('undoing a correction holds, though the answer to the correction was lost', async () => {
  const { server, phone, other, id, expectEverywhere } = await sharedRun();
  const held = holdAnswer(server, 'uploadRun');
  phone.isOnline = true;
  await phone.revise(id, 'correction', { standing: 'dismissed' });
  await held;
  await phone.restart();
  await phone.revise(id, 'correction', { standing: 'found' });
  await syncAll(phone, other);
  await expectEverywhere({ standing: 'found' });
});

test('a run that grew into its neighbour goes up once the neighbour has given way', async () => {
  const { server, phone, id } = await sharedRun();
  const neighbour = await phone.record();
  await syncAll(phone);
  server.script.reject = (run) =>
    run.id === id && runsOnServer(server)[1].standing === 'found' ? 'overlapsRun' : undefined;
  phone.isOnline = false;
  await phone.revise(id, 'figures', { distanceM: 3000 });
  await phone.revise(neighbour, 'figures', { standing: 'lapsed' });
  await syncAll(phone);
  expect([await phone.states(), runsOnServer(server)[0].distanceM]).toEqual([['synced', 'synced'], 3000]);
});
