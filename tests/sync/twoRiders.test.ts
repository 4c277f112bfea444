import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { isRidersSession } from '../../src/db/riderScope';
import { getRunWithDetail } from '../../src/db/runs';
import { recordingParts, segments, sessions } from '../../src/db/schema';
import { adoptUnownedRides, clearAccount, findUnownedRides } from '../../src/db/syncOwnership';
import { getTotals } from '../../src/db/totals';
import { createPhone, runsOnServer, signedInPhone, type Phone } from './phone';

const BEA = 'bea@example.com';

/** A finished session of the current account, with a practice descent and a recording. */
async function addSession(phone: Phone) {
  const [sessionId, accountId] = [randomUUID(), (await phone.account())?.id];
  const when = { dayKey: '2025-01-15', startedAt: 0, endedAt: 1 };
  const figures = { verticalM: 9, distanceM: 80, isDescent: true, outline: [] };
  await phone.database.write(async (db) => {
    await db.insert(sessions).values({ id: sessionId, accountId, profileId: '', state: 'finished', ...when });
    await db.insert(segments).values({ sessionId, kind: 'practice', ...when, ...figures });
    await db.insert(recordingParts).values({ sessionId, firstT: 0, lastT: 1, samples: new Uint8Array(1) });
  });
  return sessionId;
}

const shown = (phone: Phone) =>
  phone.database.read(async (db) => ({
    runCount: (await getTotals(db, '2000-01-01', '2100-01-01')).runCount,
    sessionCount: await db.$count(sessions, isRidersSession),
  }));
const recordedSessionIds = async (phone: Phone) =>
  (await phone.database.read((db) => db.select().from(recordingParts))).map(({ sessionId }) => sessionId);

test("the next rider neither sees nor changes the first one's rides, also after signing out again", async () => {
  const { server, phone } = await signedInPhone();
  const [renamed, deleted] = [await phone.record({ sessionId: await addSession(phone) }), await phone.record()];
  await phone.settle();
  await phone.cloud.signOut();
  expect(await shown(phone)).toEqual({ runCount: 2, sessionCount: 1 });

  await phone.signUp(BEA);
  const beas = await phone.record();
  expect(await phone.database.read((db) => getRunWithDetail(db, beas))).toMatchObject({ numberInDay: 1 });
  await phone.rename(renamed, "Bea's now");
  await phone.remove(deleted);
  await phone.cloud.signOut();
  expect(await shown(phone)).toEqual({ runCount: 1, sessionCount: 0 });

  await phone.signIn();
  expect(await shown(phone)).toEqual({ runCount: 2, sessionCount: 1 });
  expect(runsOnServer(server)).toMatchObject([{ name: null }, { id: deleted }]);
});

test('signing out can remove the synced rides, spares all that has no backup, and signing in brings the runs back', async () => {
  const { phone } = await signedInPhone();
  const [synced, halfSynced, practice] = [await addSession(phone), await addSession(phone), await addSession(phone)];
  await phone.record({ sessionId: synced });
  const spared = [await phone.record({ sessionId: halfSynced }), await phone.record()];
  await phone.settle();
  phone.isOnline = false;
  await phone.rename(spared[1], 'Unsent');
  spared.push(await phone.record({ sessionId: halfSynced }));

  await phone.cloud.signOut({ removesSyncedRides: true });
  expect((await phone.runs()).map(({ id }) => id)).toEqual(spared);
  expect(await recordedSessionIds(phone)).toEqual([halfSynced, practice]);
  phone.isOnline = true;
  await phone.signIn();
  expect(await phone.states()).toEqual(Array(4).fill('synced'));
});

test('a day of practice alone is offered to an account, and is cleared only if it was taken', async () => {
  const { phone } = await signedInPhone();
  await phone.cloud.signOut();
  await addSession(phone);
  await phone.signIn();
  const { id } = (await phone.account())!;
  expect(await phone.database.read(findUnownedRides)).toEqual({ runCount: 0 });
  await phone.database.write((db) => adoptUnownedRides(db, id));
  expect(await phone.database.read(findUnownedRides)).toBeNull();

  await phone.cloud.signOut();
  const declined = await addSession(phone);
  await phone.database.write((db) => clearAccount(db, id));
  expect([await recordedSessionIds(phone), await phone.database.read((db) => db.$count(segments))]).toEqual([
    [declined],
    1,
  ]);
});

test("a run that belongs to nobody here becomes the account's when the server has it, and is not doubled", async () => {
  const { server, phone } = await signedInPhone();
  const id = await phone.record();
  await phone.settle();
  const other = await createPhone(server.apiFor);
  await other.record({ id, sessionId: await addSession(other) });
  await other.signIn();
  expect([await other.states(), await other.database.read(findUnownedRides)]).toEqual([['synced'], null]);
});
