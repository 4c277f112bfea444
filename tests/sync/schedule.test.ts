import type { RunUpload } from '@ski/contract';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { MINUTE_MS } from '../support/units';
import { callNames, runsOnServer, signedInPhone, type Phone } from './phone';

const START_T = Date.UTC(2025, 2, 1, 12);

beforeEach(() => void vi.useFakeTimers({ now: START_T, toFake: ['Date', 'setTimeout', 'clearTimeout'] }));
afterEach(() => void vi.useRealTimers());

const minutesPass = (minutes: number) => vi.advanceTimersByTimeAsync(minutes * MINUTE_MS);

/** A phone with one run, and a server that notes the minute of each upload and fails it. */
async function failingUpload() {
  const { server, phone } = await signedInPhone();
  const triedAtMinutes: number[] = [];
  server.script.fail = ({ name }) => {
    if (name !== 'uploadRun') return;
    triedAtMinutes.push((Date.now() - START_T) / MINUTE_MS);
    return 'internal';
  };
  await phone.record();
  await phone.settle();
  return { server, phone, triedAtMinutes };
}

async function recordOffline(phone: Phone, count: number) {
  phone.isOnline = false;
  const ids = [];
  while (ids.length < count) ids.push(await phone.record());
  await phone.settle();
  return ids;
}

test('a failed upload is retried after 1, 5 and 30 minutes, and then every 30', async () => {
  const { server, phone, triedAtMinutes } = await failingUpload();
  await minutesPass(100);
  expect(triedAtMinutes).toEqual([0, 1, 6, 36, 66, 96]);
  expect(phone.status).toEqual({ isSyncing: false, syncedAt: START_T, retryAt: START_T + 126 * MINUTE_MS });

  server.script.fail = undefined;
  await minutesPass(30);
  expect(await phone.states()).toEqual(['synced']);
  expect(phone.status).toEqual({ isSyncing: false, syncedAt: START_T + 126 * MINUTE_MS, retryAt: null });
});

test('a background fetch in a new process keeps to the stored schedule', async () => {
  const { phone, triedAtMinutes } = await failingUpload();
  await minutesPass(2);
  await phone.restart();
  await phone.cloud.syncDue();
  await minutesPass(5);
  expect(triedAtMinutes).toEqual([0, 1, 6]);
});

test('coming online or to the foreground tries at once, and starts the schedule again', async () => {
  const { phone, triedAtMinutes } = await failingUpload();
  await minutesPass(10);
  await phone.cloud.syncNow();
  await minutesPass(1);
  expect(triedAtMinutes).toEqual([0, 1, 6, 10, 11]);
});

test('a clock that is set back a year does not put off the retry', async () => {
  const { phone, triedAtMinutes } = await failingUpload();
  vi.setSystemTime(Date.UTC(2024, 2, 1));
  await phone.cloud.syncDue();
  expect(triedAtMinutes).toHaveLength(2);
});

test.each([
  ['coming to the foreground', 'syncNow'],
  ['a background fetch', 'syncDue'],
] as const)(
  '%s offers a run that a fast clock dated in the future again hourly, until the server takes it',
  async (_, sync) => {
    const { server, phone } = await signedInPhone();
    server.script.reject = () => (Date.now() < START_T + 90 * MINUTE_MS ? 'inFuture' : undefined);
    await phone.record();
    await phone.settle();
    const states = [];
    for (let round = 0; round < 4; round++) {
      await minutesPass(40);
      await phone.cloud[sync]();
      states.push(...(await phone.states()));
    }
    expect(states).toEqual(['rejected', 'rejected', 'rejected', 'synced']);
    expect(callNames(server).filter((name) => name === 'uploadRun')).toHaveLength(3);
  },
);

test.each([undefined, 'not JSON', '{"tasks":7}'])('a queue that reads %s is rebuilt from SQLite', async (stored) => {
  const { server, phone } = await signedInPhone();
  const [renamed, removed] = [await phone.record(), await phone.record()];
  await phone.settle();
  const [added] = await recordOffline(phone, 1);
  await phone.rename(renamed, 'First tracks');
  await phone.remove(removed);

  await phone.restart();
  if (stored) phone.storage.set('syncQueue', stored);
  else phone.storage.clear();
  phone.isOnline = true;
  await phone.settle();
  expect(runsOnServer(server)).toMatchObject([{ id: renamed, name: 'First tracks' }, { id: added }]);
});

test('offline, a run stays local and nothing is sent', async () => {
  const { server, phone } = await signedInPhone();
  await recordOffline(phone, 1);
  await phone.cloud.syncNow();
  await minutesPass(60);
  expect(await phone.states()).toEqual(['local']);
  expect(server.calls).toEqual([]);
});

test('with nothing to send, the phone stays silent', async () => {
  const { server, phone } = await signedInPhone();
  await phone.record();
  await minutesPass(24 * 60);
  expect(callNames(server)).toEqual(['uploadRun']);
});

test.each([
  ['internal', 0],
  ['unreachable', 1],
] as const)('a run that always fails as %s holds up the others for %i minutes', async (code, minutes) => {
  const { server, phone } = await signedInPhone();
  const [bad] = await recordOffline(phone, 3);
  server.script.fail = ({ args: [run] }) => ((run as RunUpload | undefined)?.id === bad ? code : undefined);
  phone.isOnline = true;
  await phone.cloud.syncNow();
  await minutesPass(minutes);
  expect(await phone.states()).toEqual(['queued', 'synced', 'synced']);
});

test('a run that a full account has no room for says so, and is offered again after an hour', async () => {
  const { server, phone } = await signedInPhone();
  server.script.fail = ({ name }) => (name === 'uploadRun' ? 'tooLarge' : undefined);
  await phone.record();
  await phone.settle();
  await minutesPass(59);
  expect([await phone.runs(), callNames(server)]).toMatchObject([[{ rejectionReason: 'tooLarge' }], ['uploadRun']]);
  server.script.fail = undefined;
  await minutesPass(2);
  await phone.settle();
  expect(await phone.states()).toEqual(['synced']);
});

test('a run that the phone cannot put into an upload is reported, kept, and holds up nothing', async () => {
  const { phone } = await signedInPhone();
  await phone.record({ sessionId: 'damaged' });
  await phone.record();
  await phone.settle();
  expect(await phone.states()).toEqual(['queued', 'synced']);
  expect(phone.faults.splice(0)).toHaveLength(1);
});

test('a server that is down gets one request a pass, however many runs wait', async () => {
  const { server, phone } = await signedInPhone();
  await recordOffline(phone, 5);
  server.script.fail = () => 'unreachable';
  phone.isOnline = true;
  await phone.settle();
  expect(server.calls).toHaveLength(1);
});

test('a backlog that keeps meeting the rate limit goes on every minute', async () => {
  const { server, phone } = await signedInPhone();
  await recordOffline(phone, 8);
  server.script.fail = () => (server.calls.length % 3 === 0 ? 'rateLimited' : undefined);
  phone.isOnline = true;
  await phone.settle();
  await minutesPass(3);
  expect(runsOnServer(server)).toHaveLength(8);
});
