import { expect, onTestFinished, test, vi } from 'vitest';
import type { MemoryRidersApi } from '../../src/services/ridersApiMemory';
import { callNames, createPhone, holdAnswer, runsOnServer, secondPhone, signedInPhone } from './phone';

const profileOn = (server: MemoryRidersApi) => server.riders.get('ada@example.com')!.account.profile;

test("signing in takes the account's profile in place of the phone's", async () => {
  const { server, phone } = await signedInPhone();
  await phone.edit({ birthYear: 1990, publicOnBoards: false });
  const other = await createPhone(server.apiFor);
  await other.edit({ displayName: 'Somebody else', units: 'imperial' });
  await other.signIn();
  expect([other.profile, profileOn(server)]).toEqual([phone.profile, phone.profile]);
});

test('an edit on a stale phone does not turn visibility back on', async () => {
  const { server, phone } = await signedInPhone();
  const stale = await secondPhone(server);
  await phone.edit({ publicOnBoards: false });
  await stale.edit({ country: 'CH' });
  expect(profileOn(server)).toMatchObject({ country: 'CH', publicOnBoards: false });
  expect(stale.profile).toEqual(profileOn(server));
});

test('a phone that was suspended in the middle of an edit does not turn visibility back on', async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  onTestFinished(() => void vi.useRealTimers());
  const { server, phone } = await signedInPhone();
  const sleeper = await secondPhone(server);
  const held = holdAnswer(server, 'getAccount');
  const edited = sleeper.edit({ country: 'CH' });
  const wake = await held;
  await phone.edit({ publicOnBoards: false });
  vi.advanceTimersByTime(3_600_000);
  wake();
  await edited;
  await sleeper.cloud.syncNow();
  expect(profileOn(server)).toMatchObject({ country: 'CH', publicOnBoards: false });
});

test('turning visibility on is not retried: the rider is told, and stays hidden', async () => {
  const { server, phone } = await signedInPhone();
  await phone.edit({ publicOnBoards: false });
  server.script.fail = () => 'unreachable';
  await phone.edit({ publicOnBoards: true });
  expect([phone.profile.publicOnBoards, phone.stillHiddenCount]).toEqual([false, 1]);

  server.script.fail = undefined;
  await phone.cloud.syncNow();
  expect(profileOn(server).publicOnBoards).toBe(false);
  await phone.edit({ publicOnBoards: true });
  expect([profileOn(server).publicOnBoards, phone.profile.publicOnBoards]).toEqual([true, true]);
});

test('a request to be visible that the process did not live to send is dropped', async () => {
  const { server, phone } = await signedInPhone();
  await phone.edit({ publicOnBoards: false });
  await phone.settle();
  const held = holdAnswer(server, 'getAccount');
  void phone.edit({ publicOnBoards: true });
  await held;
  await phone.restart();
  await phone.cloud.syncNow();
  expect([profileOn(server).publicOnBoards, phone.profile.publicOnBoards]).toEqual([false, false]);
});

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
  expect([runsOnServer(server), phone.profile.publicOnBoards]).toEqual([[], false]);

  server.script.fail = undefined;
  server.calls.length = 0;
  await phone.restart();
  await phone.cloud.syncNow();
  expect(callNames(server).slice(0, 2)).toEqual(['getAccount', 'putProfile']);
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
  expect([profileOn(server), phone.profile]).toMatchObject(Array(2).fill({ birthYear: null, country: 'FR' }));
});

test('a field that the server would refuse does not hold back turning visibility off', async () => {
  const { server, phone } = await signedInPhone();
  await phone.edit({ displayName: '', publicOnBoards: false });
  expect(profileOn(server)).toMatchObject({ displayName: 'Ada', publicOnBoards: false });
});

test('an unsent request to be hidden outlasts signing out', async () => {
  const { server, phone } = await signedInPhone();
  server.script.fail = () => 'unreachable';
  await phone.edit({ publicOnBoards: false });
  await phone.cloud.signOut();
  server.script.fail = undefined;
  await phone.signIn();
  expect([profileOn(server).publicOnBoards, phone.profile.publicOnBoards]).toEqual([false, false]);
});
