import { setTimeout as sleep } from 'node:timers/promises';
import type { RidersApi, RunUpload } from '@ski/contract';
import { shuffler } from 'd3-array';
import { randomLcg } from 'd3-random';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../backend/test/support';
import type { Fetch } from '../../src/services/ridersApiClient';
import { createHttpRidersApi } from '../../src/services/ridersApiHttp';
import { createPhone, PASSWORD, syncAll, type Phone } from './phone';

const server = await startTestServer();
afterAll(() => server.close());

const STEPS = 90;
const BOARD = { metric: 'grank', period: 'season', periodKey: '2024/25' } as const;

/** A network on which half of all requests go wrong, until it is calmed. */
function faultyNetwork(random: () => number) {
  const stragglers: Promise<unknown>[] = [];
  const sendLate: Fetch = (url, init) => {
    const late = sleep(random() * 60).then(() => fetch(url, init));
    stragglers.push(late.catch(() => undefined));
    return late;
  };
  const lose = () => Promise.reject(new TypeError('Network request failed'));
  const serverError = () => Response.json({ error: { code: 'internal', message: '' } }, { status: 500 });
  const faults: Record<string, Fetch> = {
    requestDropped: lose,
    answerDropped: (url, init) => fetch(url, init).then(lose),
    delayed: sendLate,
    arrivesAfterTimeout: (url, init) => (void sendLate(url, init), lose()),
    repeated: (url, init) => (void sendLate(url, init), fetch(url, init)),
    failedBefore: async () => serverError(),
    failedAfter: (url, init) => fetch(url, init).then(serverError),
    portal: async () => new Response('<html>Log in</html>'),
  };
  const deck: (string | null)[] = [];
  const network = {
    isCalm: true,
    unusedFaults: new Set(Object.keys(faults)),
    async calm() {
      network.isCalm = true;
      await Promise.all(stragglers);
    },
    send: ((url, init) => {
      if (deck.length === 0) deck.push(...shuffler(random)(Object.keys(faults).flatMap((name) => [name, null])));
      const fault = network.isCalm ? null : deck.pop();
      if (!fault) return fetch(url, init);
      network.unusedFaults.delete(fault);
      return faults[fault](url, init);
    }) as Fetch,
  };
  return network;
}

async function fetchRuns(api: RidersApi, cursor = 0): Promise<RunUpload[]> {
  const page = await api.getRunChanges(cursor);
  return [...page.runs.map(({ run }) => run), ...(page.hasMore ? await fetchRuns(api, page.cursor) : [])];
}

const SYNCED_FIELDS = ['id', 'name', 'gRank', 'distanceM', 'standing', 'stance', 'revisedIn'] as const;
const summary = (run: Pick<RunUpload, (typeof SYNCED_FIELDS)[number]>) => SYNCED_FIELDS.map((field) => run[field]);

test.each([1, 2, 3])(
  'two phones and the server end up agreeing, with nothing lost or doubled (seed %i)',
  async (seed) => {
    const random = randomLcg(seed / 10);
    const pick = <T>(items: T[]) => items[Math.floor(random() * items.length)];
    const network = faultyNetwork(randomLcg(seed / 7));
    const email = `rider${seed}@example.com`;
    const newPhone = () => createPhone(createHttpRidersApi(server.url, network.send));
    const phones = [await newPhone(), await newPhone()];
    await phones[0].signUp(email);
    await phones[1].signIn(email);

    // What the rider did, kept apart from anything that sync writes.
    const namesOfKeptRuns = new Map<string, string[]>();
    const countries: string[] = [];
    const withRun = (act: (phone: Phone, id: string) => Promise<unknown>) => async (phone: Phone) => {
      const run = pick((await phone.runs()).filter(({ deleted }) => !deleted));
      if (run) await act(phone, run.id);
    };
    const record = async (phone: Phone) => namesOfKeptRuns.set(await phone.record(), []);
    const syncNow = (phone: Phone) => {
      phone.isOnline = true;
      return Promise.race([phone.cloud.syncNow(), sleep(random() * 80)]);
    };
    const actions = [
      ...[record, record, record, syncNow, syncNow, syncNow],
      withRun(async (phone, id) => {
        const name = `Name ${random()}`;
        namesOfKeptRuns.get(id)?.push(name);
        await phone.rename(id, name);
      }),
      withRun((phone, id) => phone.revise(id, 'correction', { standing: pick(['found', 'dismissed']) })),
      withRun((phone, id) => phone.revise(id, 'gear', { stance: pick(['regular', 'goofy']) })),
      withRun((phone, id) => (namesOfKeptRuns.delete(id), phone.remove(id))),
      async (phone: Phone) => {
        countries.push(pick(['AT', 'CH', 'FR', 'JP']));
        void phone.edit({ country: countries.at(-1) });
        await phone.account();
      },
      async (phone: Phone) => (phone.isOnline = false),
      async (phone: Phone) => {
        await phone.restart();
        if (random() < 0.3) phone.storage.clear();
      },
    ];

    network.isCalm = false;
    for (let step = 0; step < STEPS; step++) {
      await pick(actions)(pick(phones));
      await sleep(random() * 10);
      if (step === STEPS / 2) await server.restart();
    }
    await network.calm();
    await syncAll(...phones, ...phones, ...phones);

    const apiFor = createHttpRidersApi(server.url, fetch);
    const { token, account } = await apiFor(null).signIn({ email, password: PASSWORD });
    const stored = (await fetchRuns(apiFor(token))).sort((a, b) => a.startedAt - b.startedAt);
    expect([...network.unusedFaults]).toEqual([]);
    expect(stored.length).toBeGreaterThan(5);
    expect(stored.map((run) => run.id)).toEqual([...namesOfKeptRuns.keys()]);
    for (const { id, name } of stored) {
      const typed = namesOfKeptRuns.get(id)!;
      expect(typed.length > 0 ? typed : [null]).toContain(name);
    }
    expect(countries).toContain(account.profile.country);
    for (const phone of phones) {
      expect((await phone.runs()).map(summary)).toEqual(stored.map(summary));
      expect(new Set(await phone.states())).toEqual(new Set(['synced']));
      expect([await phone.profile(), phone.status.retryAt]).toEqual([account.profile, null]);
    }
    const ranked = stored.filter(({ standing }) => standing === 'found');
    expect((await apiFor(token).getBoard(BOARD)).own?.value).toBe(Math.max(...ranked.map((run) => run.gRank!)));
  },
);

test('a rejected revision reaches the other phone with its edits, unranked until its overlap has gone', async () => {
  const apiFor = createHttpRidersApi(server.url, fetch);
  const [phone, other] = [await createPhone(apiFor), await createPhone(apiFor)];
  const email = 'overlap@example.com';
  await phone.signUp(email);
  const [id, neighbourId] = [await phone.record(), await phone.record()];
  await phone.revise(neighbourId, 'correction', { standing: 'counted' });
  await syncAll(phone);
  await other.signIn(email);
  const { token } = await apiFor(null).signIn({ email, password: PASSWORD });
  const [{ gRank }, neighbour] = await phone.runs();
  const expectEverywhere = async (fields: object, rankedValue: number | null) => {
    await syncAll(phone, other, phone);
    expect([(await phone.runs())[0], (await other.runs())[0]]).toMatchObject([fields, fields]);
    expect((await apiFor(token).getBoard(BOARD)).own?.value ?? null).toBe(rankedValue);
  };

  await phone.revise(id, 'figures', { endedAt: neighbour.startedAt + 1000 });
  await phone.rename(id, 'Face');
  await expectEverywhere({ name: 'Face', syncState: 'rejected', rejectionReason: 'overlapsRun' }, null);
  await other.remove(neighbourId);
  await expectEverywhere({ name: 'Face', syncState: 'synced', rejectionReason: null }, gRank);
});
