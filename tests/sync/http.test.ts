import type { RidersApi, RunUpload } from '@ski/contract';
import { afterEach, expect, test, vi } from 'vitest';
import type { Fetch } from '../../src/services/ridersApiClient';
import { createHttpRidersApi } from '../../src/services/ridersApiHttp';
import { createMemoryRidersApi } from '../../src/services/ridersApiMemory';
import { createPhone } from './phone';

const BASE_URL = 'http://server.test/';
const BOARD = { metric: 'grank', period: 'season', periodKey: '2024/25' } as const;
const EMPTY_PAGE = { rows: [], own: null, nextCursor: null };

const refusal = (status: number, code: string) => () => Response.json({ error: { code, message: code } }, { status });
const html = (status: number) => () => new Response('<html><body>Accept the terms</body></html>', { status });

afterEach(() => void vi.useRealTimers());

test.each([
  ['a 401', refusal(401, 'unauthorized'), 'expired'],
  ['a 404', refusal(404, 'notFound'), 'signedIn'],
  ['a 429', refusal(429, 'rateLimited'), 'signedIn'],
  ['a 500', refusal(500, 'internal'), 'signedIn'],
  ["a captive portal's page", html(200), 'signedIn'],
  ["a proxy's own 401", html(401), 'signedIn'],
  ["somebody else's JSON", () => Response.json({ status: 'ok' }), 'signedIn'],
])('a run recorded offline and then met with %s is still on the phone, still queued', async (_, answer, state) => {
  let apiFor = createMemoryRidersApi().apiFor;
  const phone = await createPhone((token) => apiFor(token));
  await phone.signUp();
  phone.isOnline = false;
  const id = await phone.record();

  apiFor = createHttpRidersApi(BASE_URL, async () => answer());
  phone.isOnline = true;
  await phone.settle();
  expect(await phone.runs()).toMatchObject([{ id, syncState: 'queued', deleted: false }]);
  expect(await phone.account()).toMatchObject({ state });
});

test("a captive portal's 200 is no proof that a run or an account was deleted", async () => {
  const api = createHttpRidersApi(BASE_URL, async () => html(200)())('token');
  await expect(api.deleteRun('run')).rejects.toMatchObject({ code: 'unexpectedAnswer' });
  await expect(api.deleteAccount()).rejects.toMatchObject({ code: 'unexpectedAnswer' });
});

test.each<[string, number, (api: RidersApi) => Promise<unknown>]>([
  ['a request', 30, (api) => api.getAccount()],
  [
    'a board, which the rider is waiting for,',
    8,
    (api) => api.getBoard({ metric: 'grank', period: 'season', periodKey: '2024/25' }),
  ],
  ['an upload of a megabyte', 130, (api) => api.uploadRun({ polyline: 'x'.repeat(1e6) } as RunUpload)],
])('%s is given up after %i seconds', async (_, seconds, request) => {
  vi.useFakeTimers();
  const hang: Fetch = (_, { signal }) => new Promise((_, reject) => signal!.addEventListener('abort', reject));
  const onFailure = vi.fn();
  request(createHttpRidersApi(BASE_URL, hang)('token')).catch(onFailure);
  await vi.advanceTimersByTimeAsync(seconds * 1000 - 1);
  expect(onFailure).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(5);
  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ code: 'unreachable' }));
});

test("a phone whose clock is before the rider's birth can still read the account", async () => {
  vi.useFakeTimers({ now: new Date(2000, 0, 1) });
  const profile = { displayName: 'Ada', birthYear: 2005, country: null, units: 'metric', publicOnBoards: true };
  const account = { id: crypto.randomUUID(), email: 'ada@example.com', timesHidden: 0, profile };
  expect(await createHttpRidersApi(BASE_URL, async () => Response.json(account))('ada').getAccount()).toEqual(account);
});

test("a rider's text is escaped in the address, and the token travels only in the header", async () => {
  const send = vi.fn<Fetch>(async () => Response.json({ resorts: [] }));
  await createHttpRidersApi(BASE_URL, send)('secret').searchResorts('Val & #1?');
  expect(send).toHaveBeenCalledWith(
    'http://server.test/api/v1/resorts/search?q=Val+%26+%231%3F',
    expect.objectContaining({ headers: { authorization: 'Bearer secret' } }),
  );
});

test('identical reads share a request, but not across riders', async () => {
  const send = vi.fn<Fetch>(async () => Response.json(EMPTY_PAGE));
  const apiFor = createHttpRidersApi(BASE_URL, send);
  await Promise.all(['ada', 'ada', 'bea'].map((token) => apiFor(token).getBoard(BOARD)));
  expect(send).toHaveBeenCalledTimes(2);
  await apiFor('ada').getBoard(BOARD);
  expect(send).toHaveBeenCalledTimes(3);
});

test('a read after a write does not join one from before it', async () => {
  const slowAnswers: ((response: Response) => void)[] = [];
  const api = createHttpRidersApi(BASE_URL, async (_, { method }) =>
    method === 'GET' ? new Promise((answer) => slowAnswers.push(answer)) : new Response(null, { status: 204 }),
  )('ada');
  const before = api.getBoard(BOARD);
  await api.deleteRun('run');
  const after = api.getBoard(BOARD);
  expect(slowAnswers).toHaveLength(2);
  slowAnswers.forEach((answer) => answer(Response.json(EMPTY_PAGE)));
  await Promise.all([before, after]);
});
