import { expect, test, vi } from 'vitest';
import { listResorts, rememberResort } from '../../src/db/resorts';
import { getLastAccount } from '../../src/db/syncAccounts';
import { adoptUnownedRides, clearAccount, releaseAccount } from '../../src/db/syncOwnership';
import { RidersApiError } from '../../src/services/ridersApiError';
import { createMemoryRidersApi } from '../../src/services/ridersApiMemory';
import { callNames, createPhone, holdAnswer, runsOnServer, secondPhone, signedInPhone, type Phone } from './phone';
import { resortAround } from './resorts';

const BEA = 'bea@example.com';

async function adopt(phone: Phone) {
  const account = await phone.account();
  await phone.database.write((db) => adoptUnownedRides(db, account!.id));
  await phone.settle();
}

async function deleteAccount(phone: Phone, choice = releaseAccount) {
  const { id } = (await phone.account())!;
  await phone.cloud.deleteAccount(id);
  await phone.database.write((db) => choice(db, id));
}

const lastState = async (phone: Phone) => (await phone.database.read(getLastAccount))?.state;

test('runs recorded signed out are sent only once the rider adopts them', async () => {
  const server = createMemoryRidersApi();
  const phone = await createPhone(server.apiFor);
  await phone.record();
  await phone.signUp();
  expect([await phone.states(), runsOnServer(server)]).toEqual([['local'], []]);
  await adopt(phone);
  expect(await phone.states()).toEqual(['synced']);
});

test("one account's unsent runs wait for it, and never go to the next", async () => {
  const { server, phone } = await signedInPhone();
  phone.isOnline = false;
  const id = await phone.record();
  await phone.cloud.signOut();
  phone.isOnline = true;
  await phone.signUp(BEA);
  await adopt(phone);
  expect(callNames(server)).not.toContain('uploadRun');

  await phone.signIn();
  expect([runsOnServer(server), runsOnServer(server, BEA)]).toMatchObject([[{ id }], []]);
});

test('a change of account in the middle of a pass sends nothing more, to either', async () => {
  const { server, phone } = await signedInPhone();
  phone.isOnline = false;
  await phone.record();
  await phone.record();
  phone.isOnline = true;
  const held = holdAnswer(server, 'uploadRun');
  void phone.cloud.syncNow();
  const release = await held;
  await phone.cloud.signOut();
  const signedUp = phone.signUp(BEA);
  await vi.waitUntil(async () => (await phone.account())?.email === BEA);
  release();
  await signedUp;
  expect(await phone.states()).toEqual(['synced', 'queued']);
  expect(runsOnServer(server, BEA)).toEqual([]);
});

test('signing out works with no server, and leaves no token on the phone', async () => {
  const { server, phone } = await signedInPhone();
  server.script.fail = () => 'unreachable';
  await phone.cloud.signOut();
  expect([await phone.account(), phone.keychain.size]).toEqual([null, 0]);
});

test('after a 401 the phone keeps its runs, stops asking, and sends them after the next sign-in', async () => {
  const { server, phone } = await signedInPhone();
  server.revokeTokens();
  await phone.record();
  await phone.settle();
  await phone.record();
  await phone.cloud.syncNow();
  expect(await phone.account()).toMatchObject({ state: 'expired' });
  expect(callNames(server)).toEqual(['uploadRun', 'accountExists', 'accountExists']);

  await phone.signIn();
  expect(await phone.states()).toEqual(['synced', 'synced']);
});

test('a late 401 for an old token does not end the session that replaced it', async () => {
  const { server, phone } = await signedInPhone();
  const { id } = (await phone.account())!;
  const late = phone.cloud.callAs(id, async (api) => {
    server.revokeTokens();
    await phone.signIn();
    return api.getAccount();
  });
  await expect(late).rejects.toMatchObject({ code: 'unauthorized' });
  expect(await phone.account()).toMatchObject({ state: 'signedIn' });
});

test('a keychain that cannot be read is not taken for a sign-out', async () => {
  const { phone } = await signedInPhone();
  vi.spyOn(phone.keychain, 'get').mockImplementationOnce(() => {
    throw new Error('The phone is locked.');
  });
  await phone.record();
  await phone.settle();
  expect(phone.faults.splice(0)).toHaveLength(1);
  await phone.cloud.syncNow();
  expect(await phone.states()).toEqual(['synced']);
});

test("a deleted account's runs become local, even one in flight, and a new account can adopt them", async () => {
  const { server, phone } = await signedInPhone();
  await phone.record();
  await phone.settle();
  const held = holdAnswer(server, 'uploadRun');
  await phone.record();
  const release = await held;
  await deleteAccount(phone);
  release();
  await phone.settle();
  expect([await phone.states(), server.riders.size, phone.keychain.size]).toEqual([['local', 'local'], 0, 0]);

  await phone.signUp(BEA);
  await adopt(phone);
  expect(runsOnServer(server, BEA)).toHaveLength(2);
});

test.each(['ada@example.com', BEA])(
  'the runs of an account that was deleted on another phone can go to a new account for %s',
  async (email) => {
    const { server, phone } = await signedInPhone();
    await phone.record();
    await phone.settle();
    await deleteAccount(await secondPhone(server));
    await phone.record();
    await phone.settle();
    expect(await lastState(phone)).toBe('deleted');

    phone.isOnline = false;
    await phone.signUp(email);
    expect([await phone.states(), runsOnServer(server, email)]).toEqual([['local', 'local'], []]);
    phone.isOnline = true;
    await adopt(phone);
    expect(runsOnServer(server, email)).toHaveLength(2);
  },
);

test('runs that are hidden from the next rider stay so when their account is deleted, until its email returns', async () => {
  const { server, phone } = await signedInPhone();
  await phone.record();
  const owners = async () => (await phone.runs()).map((run) => run.accountId);
  const adas = await owners();
  await phone.signUp(BEA);
  await deleteAccount(await secondPhone(server));
  await phone.cloud.signOut();
  await phone.signIn(BEA);
  expect(await owners()).toEqual(adas);

  await phone.signUp();
  expect(await owners()).toEqual([null]);
});

test('a deletion of the account that fails changes nothing', async () => {
  const { server, phone } = await signedInPhone();
  await phone.record();
  await phone.settle();
  server.script.fail = () => 'unreachable';
  await expect(deleteAccount(phone)).rejects.toMatchObject({ code: 'unreachable' });
  expect([await phone.account(), await phone.states()]).toMatchObject([{ state: 'signedIn' }, ['synced']]);
});

test('a deletion of the account whose answer was lost can be repeated', async () => {
  const { server, phone } = await signedInPhone();
  const { id } = (await phone.account())!;
  server.script.delay = () => Promise.reject(new RidersApiError('unreachable'));
  await expect(phone.cloud.deleteAccount(id)).rejects.toMatchObject({ code: 'unreachable' });
  server.script.delay = undefined;
  await phone.cloud.deleteAccount(id);
  expect([await lastState(phone), phone.keychain.size]).toEqual(['deleted', 0]);
});

test('a deletion of the account is noticed later, if the signal went just after the 401', async () => {
  const { server, phone } = await signedInPhone();
  await deleteAccount(await secondPhone(server));
  server.script.fail = ({ name }) => (name === 'accountExists' ? 'unreachable' : undefined);
  await phone.cloud.syncNow();
  expect(await lastState(phone)).toBe('expired');
  server.script.fail = undefined;
  await phone.restart();
  await phone.cloud.syncNow();
  expect(await lastState(phone)).toBe('deleted');
});

test("clearing erases the deleted account's rides and their resorts, but not another's or a declined run", async () => {
  const { phone } = await signedInPhone();
  const adasRun = await phone.record();
  await phone.cloud.signOut();
  const declinedRun = await phone.record();
  await phone.signUp(BEA);
  await phone.database.write((db) => rememberResort(db, resortAround({ lat: 46.8, lon: 9.8 })));
  await phone.record();
  await deleteAccount(phone, clearAccount);
  expect(await phone.runs()).toMatchObject([{ id: adasRun }, { id: declinedRun }]);
  expect(await phone.database.read(listResorts)).toEqual([]);
});
