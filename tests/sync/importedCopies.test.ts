import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../backend/test/support';
import { insertRun, type NewRun } from '../../src/db/runs';
import { createHttpRidersApi } from '../../src/services/ridersApiHttp';
import { madeUpRun } from '../support/madeUpRun';
import { createPhone, syncAll, type Phone } from './phone';

const server = await startTestServer();
afterAll(() => server.close());

const START_T = Date.UTC(2025, 0, 15, 9);

async function twoPhones(email: string) {
  const apiFor = createHttpRidersApi(server.url, fetch);
  const phones = [await createPhone(apiFor), await createPhone(apiFor)];
  await phones[0].signUp(email);
  await phones[1].signIn(email);
  for (const phone of phones) phone.isOnline = false;
  return phones;
}

async function add(phone: Phone, overrides: Partial<NewRun>) {
  const run = madeUpRun(START_T, { sessionId: randomUUID(), ...overrides });
  await phone.database.write((db) => insertRun(db, run));
  return run.id;
}

test.each(['recorded', 'imported'])(
  'a run and its imported copy become one, when the %s one is sent first',
  async (first) => {
    const [recorder, importer] = await twoPhones(`${first}@example.com`);
    const id = await add(recorder, {});
    await add(importer, { source: 'imported', name: 'Powder' });
    const inOrder = first === 'recorded' ? [recorder, importer] : [importer, recorder];
    await syncAll(...inOrder, ...inOrder);
    for (const phone of inOrder)
      expect(await phone.runs()).toMatchObject([{ id, name: 'Powder', syncState: 'synced' }]);
  },
);

test('of two recorded runs at one time, neither is deleted', async () => {
  const [one, other] = await twoPhones('two@example.com');
  for (const phone of [one, other]) await add(phone, {});
  await syncAll(one, other, one, other);
  expect((await other.states()).sort()).toEqual(['rejected', 'synced']);
});
