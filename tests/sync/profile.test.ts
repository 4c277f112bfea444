import { expect, test } from 'vitest';
import type { MemoryRidersApi } from '../../src/services/ridersApiMemory';
import { callNames, createPhone, holdAnswer, runsOnServer, secondPhone, signedInPhone } from './phone';

const profileOn = (server: MemoryRidersApi) => server.riders.get('ada@example.com')!.account.profile;

test("signing in takes the account's profile in place of the phone's", async () => {
  const { server, phone } = await signedInPhone();
  await phone.edit({ birthYear: 1990, publicOnBoards: false });
  const other = await createPhone(server.apiFor);
  await other.edit({ displayName: 'Somebody else', units: 'imperial' });
  await other.signIn();
  expect([await other.profile(), profileOn(server)]).toEqual([await phone.profile(), await phone.profile()]);
});

test('an edit on a stale phone does not turn visibility back on', async () => {
  const { server, phone } = await signedInPhone();
  const stale = await secondPhone(server);
  await phone.edit({ publicOnBoards: false });
  await stale.edit({ country: 'CH' });
  expect(profileOn(server)).toMatchObject({ country: 'CH', publicOnBoards: false });
  expect(await stale.profile()).toEqual(profileOn(server));
});

test('turning visibility on with no signal holds, and is sent later, even after a restart', async () => {
  const { server, phone } = await signedInPhone();
  await phone.edit({ publicOnBoards: false });
  server.script.fail = () => 'unreachable';
  await phone.edit({ publicOnBoards: true });
  expect([profileOn(server).publicOnBoards, (await phone.profile()).publicOnBoards]).toEqual([false, true]);

  await phone.restart();
  server.script.fail = undefined;
  await phone.cloud.syncNow();
  expect([profileOn(server).publicOnBoards, (await phone.profile()).publicOnBoards]).toEqual([true, true]);
  expect(phone.stillHiddenCount).toBe(0);
});

test.each(['stays signed in', 'signs out and in'])(
  'a waiting request to be visible does not undo a later hiding, on a phone that %s',
  async (course) => {
    const { server, phone } = await signedInPhone();
    await phone.edit({ publicOnBoards: false });
    const stale = await secondPhone(server);
    server.script.fail = () => 'unreachable';
    await stale.edit({ publicOnBoards: true, country: 'CH' });
    await stale.settle();
    if (course === 'signs out and in') await stale.cloud.signOut();
    server.script.fail = undefined;
    await phone.edit({ publicOnBoards: true });
    await phone.edit({ publicOnBoards: false });

    await (course === 'signs out and in' ? stale.signIn() : stale.cloud.syncNow());
    expect(profileOn(server)).toMatchObject({ country: 'CH', publicOnBoards: false });
    expect([await stale.profile(), stale.stillHiddenCount]).toEqual([profileOn(server), 1]);
    await stale.edit({ publicOnBoards: true });
    expect(profileOn(server).publicOnBoards).toBe(true);
  },
);

test('turning visibility off does not wait for an upload that hangs', async () => {
  const { server, phone } = await signedInPhone();
  const held = holdAnswer(server, 'uploadRun');
  await phone.record();
  await held;
  await phone.edit({ publicOnBoards: false });
  expect(profileOn(server).publicOnBoards).toBe(false);
});

test('no run is uploaded until the server knows that the rider is hidden', async () => {
  const { server, phone } = await signedInPhone();
  server.script.fail = ({ name }) => (name === 'putProfile' ? 'internal' : undefined);
  await phone.edit({ publicOnBoards: false });
  await phone.record();
  await phone.settle();
  expect([runsOnServer(server), (await phone.profile()).publicOnBoards]).toEqual([[], false]);

  server.script.fail = undefined;
  server.calls.length = 0;
  await phone.restart();
  await phone.cloud.syncNow();
  expect(callNames(server)).toEqual(['putProfile', 'getRunChanges', 'compareRuns', 'uploadRun']);
  expect(runsOnServer(server)).toHaveLength(1);
});

test('an edit made while another is on its way is kept', async () => {
  const { server, phone } = await signedInPhone();
  const held = holdAnswer(server, 'putProfile');
  void phone.edit({ birthYear: 1990, country: 'FR' });
  const release = await held;
  const cleared = phone.edit({ birthYear: null });
  release();
  await cleared;
  expect([profileOn(server), await phone.profile()]).toMatchObject(Array(2).fill({ birthYear: null, country: 'FR' }));
});

test('an unsent request to be hidden outlasts signing out', async () => {
  const { server, phone } = await signedInPhone();
  server.script.fail = () => 'unreachable';
  await phone.edit({ publicOnBoards: false });
  await phone.cloud.signOut();
  server.script.fail = undefined;
  await phone.signIn();
  expect([profileOn(server).publicOnBoards, (await phone.profile()).publicOnBoards]).toEqual([false, false]);
});

test('a birth year that only a wrong clock allows is dropped, and holds back neither hiding nor runs', async () => {
  const { server, phone } = await signedInPhone();
  server.script.fail = ({ args: [sent] }) => (Object(sent).birthYear ? 'invalidRequest' : undefined);
  await phone.edit({ birthYear: 2020, publicOnBoards: false });
  await phone.record();
  await phone.settle();
  expect([profileOn(server), await phone.profile()]).toMatchObject(
    Array(2).fill({ birthYear: null, publicOnBoards: false }),
  );
  expect(await phone.states()).toEqual(['synced']);
});

test("a second phone gets the rider's gear", async () => {
  const { server, phone } = await signedInPhone();
  await phone.edit({ equipment: 'snowboard', stance: 'goofy' });
  expect(await (await secondPhone(server)).profile()).toMatchObject({ equipment: 'snowboard', stance: 'goofy' });
});
