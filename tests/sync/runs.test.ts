import { expect, test } from 'vitest';
import { getRunWithDetail } from '../../src/db/runs';
import { resortAround } from './resorts';
import { callNames, holdAnswer, runsOnServer, secondPhone, signedInPhone } from './phone';

test('a run is queued before it is sent, and then takes the resort that the server names', async () => {
  const { server, phone } = await signedInPhone();
  server.script.resorts = [resortAround({ lat: 46.8, lon: 9.8 })];
  const held = holdAnswer(server, 'uploadRun');
  const id = await phone.record();
  const release = await held;
  expect(await phone.states()).toEqual(['queued']);
  release();
  await phone.settle();
  expect(await phone.database.read((db) => getRunWithDetail(db, id))).toMatchObject({
    syncState: 'synced',
    resortName: 'Test Valley',
  });
});

test('a rejected run stays, with its reason, and is sent again only once it is revised', async () => {
  const { server, phone } = await signedInPhone();
  server.script.reject = () => 'impossible';
  const id = await phone.record();
  await phone.settle();
  await phone.cloud.syncNow();
  expect(await phone.runs()).toMatchObject([{ syncState: 'rejected', rejectionReason: 'impossible' }]);
  expect(callNames(server)).toEqual(['uploadRun', 'getAccount', 'getRunChanges', 'compareRuns']);

  server.script.reject = undefined;
  await phone.revise(id, 'figures', { maxSpeedMs: 9 });
  await phone.settle();
  expect(await phone.runs()).toMatchObject([{ syncState: 'synced', rejectionReason: null }]);
});

test('of two recordings of one descent, the rejected one is sent again if the rider deletes the other', async () => {
  const { server, phone } = await signedInPhone();
  server.script.reject = () => (runsOnServer(server).length > 0 ? 'overlapsRun' : undefined);
  const first = await phone.record();
  await phone.settle();
  const [{ startedAt, endedAt }] = await phone.runs();
  const second = await phone.record({ startedAt: startedAt + 1000, endedAt });
  await phone.settle();
  expect(await phone.states()).toEqual(['synced', 'rejected']);
  await phone.remove(first);
  await phone.settle();
  expect([await phone.states(), runsOnServer(server)]).toMatchObject([['synced'], [{ id: second }]]);
});

test("a phone does not fetch its own uploads back, and still gets another phone's from between them", async () => {
  const { server, phone } = await signedInPhone();
  const other = await secondPhone(server);
  const api = server.apiFor([...phone.keychain.values()][0]);
  await phone.record();
  await phone.record();
  await phone.settle();
  expect((await api.getRunChanges((await phone.account())!.runCursor)).runs).toEqual([]);

  for (const recorder of [other, phone]) {
    await recorder.record();
    await recorder.settle();
  }
  await phone.cloud.syncNow();
  expect(await phone.runs()).toHaveLength(4);
});

test('a deleted run is purged only once the server knows', async () => {
  const { server, phone } = await signedInPhone();
  const id = await phone.record();
  await phone.settle();
  server.script.fail = ({ name }) => (name === 'deleteRun' ? 'internal' : undefined);
  await phone.remove(id);
  await phone.cloud.syncNow();
  expect(await phone.runs()).toMatchObject([{ id, deleted: true }]);

  server.script.fail = undefined;
  await phone.cloud.syncNow();
  expect([await phone.runs(), runsOnServer(server)]).toEqual([[], []]);
});

test('a run that is deleted during its upload ends up nowhere', async () => {
  const { server, phone } = await signedInPhone();
  const held = holdAnswer(server, 'uploadRun');
  const id = await phone.record();
  const release = await held;
  await phone.remove(id);
  release();
  await phone.settle();
  expect([await phone.runs(), runsOnServer(server)]).toEqual([[], []]);
});

test.each(['uploadRun', 'getRunChanges'] as const)('a name typed during %s is kept', async (call) => {
  const { server, phone } = await signedInPhone();
  phone.isOnline = false;
  const id = await phone.record();
  await phone.rename(id, 'Earlier');
  const held = holdAnswer(server, call);
  phone.isOnline = true;
  void phone.cloud.syncNow();
  const release = await held;
  await phone.rename(id, 'Later');
  release();
  await phone.settle();
  expect(await phone.runs()).toMatchObject([{ name: 'Later', revision: 2, syncedRevision: 2 }]);
  expect(runsOnServer(server)).toMatchObject([{ name: 'Later' }]);
});

test('an upload whose answer is lost with the process is stored once', async () => {
  const { server, phone } = await signedInPhone();
  const held = holdAnswer(server, 'uploadRun');
  await phone.record();
  await held;
  await phone.restart();
  await phone.cloud.syncNow();
  expect(await phone.states()).toEqual(['synced']);
  expect(runsOnServer(server)).toHaveLength(1);
});

test('a new phone gets every run back whole, and then follows renames and deletions', async () => {
  const { server, phone } = await signedInPhone();
  const ids = [];
  while (ids.length < 5) ids.push(await phone.record({ dayKey: '2025-01-14' }));
  await phone.settle();
  const other = await secondPhone(server);
  for (const id of ids) {
    const [original, restored] = await Promise.all(
      [phone, other].map(({ database }) => database.read((db) => getRunWithDetail(db, id))),
    );
    expect(restored).toEqual({ ...original, updatedAt: expect.any(Number) });
  }

  await phone.rename(ids[0], 'Face');
  await phone.remove(ids[1]);
  await phone.settle();
  await other.cloud.syncNow();
  expect((await other.runs()).map((run) => run.name)).toEqual(['Face', null, null, null]);
});

test('a restore that is cut off goes on from its last page', async () => {
  const { server, phone } = await signedInPhone();
  for (let count = 0; count < 5; count++) await phone.record();
  await phone.settle();
  server.script.fail = ({ name, args }) => (name === 'getRunChanges' && args[0] !== 0 ? 'unreachable' : undefined);
  const other = await secondPhone(server);
  expect(await other.runs()).toHaveLength(2);
  expect(other.status.syncedAt).toBeNull();

  server.script.fail = ({ args }) => (args[0] === 0 ? 'unreachable' : undefined);
  await other.cloud.syncNow();
  expect(await other.runs()).toHaveLength(5);
});

test('renaming a run that another phone has deleted ends with the run gone and nothing waiting', async () => {
  const { server, phone } = await signedInPhone();
  const id = await phone.record();
  await phone.settle();
  const other = await secondPhone(server);
  await other.remove(id);
  await other.settle();
  await phone.rename(id, 'Gone');
  await phone.cloud.syncNow();
  await phone.settle();
  expect(await phone.runs()).toEqual([]);
  expect(phone.status.retryAt).toBeNull();
});
