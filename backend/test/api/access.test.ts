import { errorBodySchema } from '@ski/contract';
import { sql } from 'drizzle-orm';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { buildApp } from '../../src/api/app';
import type { Settings } from '../../src/core/settings';
import { ADDRESSES_PER_CEILING, countAttempt } from '../../src/services/attempts';
import { call, PASSWORD, PROFILE, signUpRider } from '../client';
import { exactRun } from '../exactRun';
import { dumpRows } from '../support';
import { log, server } from './testServer';

const post = (path: string, body: unknown) => call(server.url, `POST ${path}`, { body });
const signIn = (email: string, password: string) => post('/auth/sign-in', { email, password });
const skipAhead = (ms: number) => vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + ms });
afterEach(() => void vi.useRealTimers());
/** Another instance on the same database. */
const instance = (change: Partial<Settings> = {}) =>
  buildApp({ db: server.db, settings: { ...server.settings, LOG_LEVEL: 'silent', ...change } });

test('only the routes that need no account answer without a token', async () => {
  const { paths } = (await call(server.url, 'GET /openapi.json')).body;
  const routes = Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace('/api/v1', '')}`),
  );
  expect(routes).toHaveLength(26);
  for (const token of [undefined, 'made-up']) {
    const open = [];
    for (const route of routes) {
      const { status, body } = await call(server.url, route.replace(/{\w+}/g, crypto.randomUUID()), { token });
      if (status !== 401 || body.error.code !== 'unauthorized') open.push(route);
    }
    expect(open.sort()).toEqual([
      'GET /accounts/{id}',
      'GET /health',
      'GET /openapi.json',
      'GET /resorts',
      'GET /resorts/cells/{cell}',
      'GET /resorts/search',
      'GET /resorts/{resortId}/map',
      'POST /auth/reset',
      'POST /auth/sign-in',
      'POST /auth/sign-up',
    ]);
  }
});

describe('accounts', () => {
  test('an email has one account, whatever its case', async () => {
    const rider = await signUpRider(server.url);
    const email = rider.email.toUpperCase();
    expect((await post('/auth/sign-up', { email, password: PASSWORD, profile: PROFILE })).status).toBe(409);
    expect((await signIn(email, PASSWORD)).body.account).toEqual({
      id: rider.id,
      email: rider.email,
      profile: PROFILE,
      timesHidden: 0,
    });
  });

  test('a profile change sets only its own fields, and cannot undo a hiding that its sender has not heard of', async () => {
    const rider = await signUpRider(server.url, { birthYear: 1990 });
    await rider.ok('PUT /profile', { publicOnBoards: false });
    const stale = await rider.ok('PUT /profile', { country: 'CH', publicOnBoards: true, timesHidden: 0 });
    expect(stale.profile).toEqual({ ...PROFILE, birthYear: 1990, country: 'CH', publicOnBoards: false });
    await rider.ok('PUT /profile', { publicOnBoards: true, timesHidden: stale.timesHidden });
    expect((await rider.ok('GET /profile')).profile).toEqual({ ...stale.profile, publicOnBoards: true });
  });

  test.each([
    ['山田', 200],
    ["Zoë O'Neil 🏂", 200],
    ['👨‍👩‍👧', 200],
    ['\u200b\u200b', 400],
    ['Two\u2028lines', 400],
  ])('the display name %j gets %i', async (displayName, status) => {
    expect((await (await signUpRider(server.url)).send('PUT /profile', { displayName })).status).toBe(status);
  });

  test('a wrong password and an unknown email get the same answer', async () => {
    const wrong = await signIn((await signUpRider(server.url)).email, 'wrong');
    expect(wrong.body.error.code).toBe('wrongCredentials');
    expect((await signIn('nobody@example.com', 'wrong')).body).toEqual(wrong.body);
  });

  test('no password, token or recovery code is stored as it is', async () => {
    const { token, recoveryCode } = await signUpRider(server.url);
    const stored = await dumpRows(server.db);
    expect(stored).toContain('$argon2id$');
    for (const secret of [PASSWORD, token, recoveryCode, recoveryCode.replaceAll('-', '')]) {
      expect(stored).not.toContain(secret);
    }
  });

  test('signing out ends that token alone, and a year ends the other', async () => {
    const rider = await signUpRider(server.url);
    const { token } = (await signIn(rider.email, PASSWORD)).body;
    await rider.ok('POST /auth/sign-out');
    expect((await rider.send('GET /profile')).status).toBe(401);
    expect((await call(server.url, 'GET /profile', { token })).status).toBe(200);
    skipAhead(366 * 86_400_000);
    expect((await call(server.url, 'GET /profile', { token })).status).toBe(401);
  });

  test('a recovery code sets a new password once, and signs every phone out', async () => {
    const rider = await signUpRider(server.url);
    const reset = (recoveryCode: string, password = 'a new password') =>
      post('/auth/reset', { email: rider.email, recoveryCode, password });
    expect((await reset('AAAA-AAAA')).status).toBe(401);
    const { body } = await reset(rider.recoveryCode.toLowerCase().replaceAll('-', ' '));
    expect((await rider.send('GET /profile')).status).toBe(401);
    expect((await signIn(rider.email, PASSWORD)).status).toBe(401);
    expect((await signIn(rider.email, 'a new password')).status).toBe(200);
    expect((await reset(rider.recoveryCode, 'a third password')).status).toBe(401);
    expect((await reset(body.recoveryCode)).status).toBe(200);
  });

  test('a reset whose answer was lost can be repeated, and gives a code that works', async () => {
    const { email, recoveryCode } = await signUpRider(server.url);
    const request = { email, recoveryCode, password: 'a new password' };
    const [lost, repeated] = [await post('/auth/reset', request), await post('/auth/reset', request)];
    expect((await call(server.url, 'GET /profile', { token: repeated.body.token })).status).toBe(200);
    expect((await post('/auth/reset', { ...request, ...lost.body })).status).toBe(401);
    expect((await post('/auth/reset', { ...request, ...repeated.body })).status).toBe(200);
  });

  test('the password gets a signed-in rider a new recovery code, which ends the old one', async () => {
    const rider = await signUpRider(server.url);
    const reset = (recoveryCode: string) =>
      post('/auth/reset', { email: rider.email, recoveryCode, password: PASSWORD });
    const { recoveryCode } = await rider.ok('POST /auth/recovery-code', { password: PASSWORD });
    expect((await rider.send('GET /profile')).status).toBe(200);
    expect((await reset(rider.recoveryCode)).status).toBe(401);
    expect((await reset(recoveryCode)).status).toBe(200);
  });

  test('deleting an account removes every row of it', async () => {
    const other = await signUpRider(server.url);
    await other.upload(exactRun());
    await signIn(other.email, PASSWORD);
    const before = await dumpRows(server.db);
    const rider = await signUpRider(server.url);
    await rider.upload(exactRun());
    await rider.ok(`DELETE /runs/${crypto.randomUUID()}`);
    await signIn(rider.email, 'wrong');
    expect(await other.ok(`GET /accounts/${rider.id}`)).toEqual({ exists: true });
    await rider.ok('DELETE /account');
    expect(await other.ok(`GET /accounts/${rider.id}`)).toEqual({ exists: false });
    expect(await dumpRows(server.db)).toBe(before);
    expect((await rider.send('GET /profile')).status).toBe(401);
  });
});

describe('limits', () => {
  test("tries at one account's password are counted across instances, for 15 minutes", async () => {
    const { email } = await signUpRider(server.url);
    const guesses = await Promise.all([1, 2, 3, 4, 5].map(() => signIn(email, 'wrong')));
    expect(guesses.map(({ status }) => status).sort()).toEqual([401, 401, 401, 429, 429]);
    const answer = await (await instance()).inject().post('/api/v1/auth/sign-in').body({ email, password: PASSWORD });
    expect(answer.statusCode).toBe(429);
    expect(Number(answer.headers['retry-after'])).toBeGreaterThan(800);
    skipAhead(15 * 60_000);
    expect((await signIn(email, PASSWORD)).status).toBe(200);
  });

  test("a stranger's wrong tries shut out neither the password nor the recovery code", async () => {
    const { email, recoveryCode } = await signUpRider(server.url);
    const app = await instance();
    const fromElsewhere = (path: string) =>
      app.inject({
        method: 'POST',
        url: `/api/v1${path}`,
        remoteAddress: '192.0.2.1',
        body: { email, password: 'a wrong guess', recoveryCode: 'wrong' },
      });
    for (let i = 0; i < 4; i++) await Promise.all(['/auth/sign-in', '/auth/reset'].map(fromElsewhere));
    expect((await signIn(email, PASSWORD)).status).toBe(200);
    expect((await fromElsewhere('/auth/sign-in')).statusCode).toBe(429);
    expect((await post('/auth/reset', { email, recoveryCode, password: PASSWORD })).status).toBe(200);
  });

  test('tries from many addresses meet a ceiling for the account, to which a shut-out address adds nothing', async () => {
    const tryFrom = (address: number) => countAttempt(server.db, { email: 'a@example.com', address: `${address}` }, 1);
    await Promise.allSettled([0, 0, 0].map(tryFrom));
    for (let address = 1; address < ADDRESSES_PER_CEILING; address++) await tryFrom(address);
    await expect(tryFrom(ADDRESSES_PER_CEILING)).rejects.toMatchObject({ code: 'rateLimited' });
  });

  test('an account past its quota stores no new run but takes a dismissal, and deleting a run makes room', async () => {
    const [first, second] = [9, 10].map((hour) => exactRun({ hour }));
    const app = await instance({ MAX_ACCOUNT_BYTES: JSON.stringify(first).length });
    const rider = await signUpRider(server.url);
    const upload = async (run: object) =>
      (
        await app
          .inject()
          .post('/api/v1/runs')
          .headers({ authorization: `Bearer ${rider.token}` })
          .body(run)
      ).statusCode;
    const dismissed = {
      ...first,
      revision: 1,
      revisedIn: { name: 0, gear: 0, correction: 1, figures: 0 },
      standing: 'dismissed',
    };
    expect([await upload(first), await upload(dismissed), await upload(second)]).toEqual([200, 200, 413]);
    expect((await rider.changes()).runs).toHaveLength(1);
    await rider.ok(`DELETE /runs/${first.id}`);
    expect(await upload(exactRun({ durationS: 50 }))).toBe(200);
  });

  test('large uploads have a low rate of their own, which holds up no ordinary run', async () => {
    const app = await instance({ LARGE_UPLOADS_PER_MINUTE: 1 });
    const { token } = await signUpRider(server.url);
    const upload = (run: object) =>
      app
        .inject()
        .post('/api/v1/runs')
        .headers({ authorization: `Bearer ${token}` })
        .body(run);
    const padded = { ...exactRun(), bestWindowTrace: { startT: 0, stepMs: 100, latG: Array(300_000).fill(0) } };
    const answers = [await upload(padded), await upload(padded), await upload(exactRun())];
    expect(answers.map((answer) => answer.json())).toMatchObject([
      { status: 'rejected', reason: 'impossible' },
      { error: { code: 'rateLimited' } },
      { status: 'accepted' },
    ]);
  });

  test('a wrong password replaces no recovery code, and counts as a try at signing in', async () => {
    const { email, recoveryCode, send } = await signUpRider(server.url);
    const codes = [];
    for (const password of ['wrong', 'wrong', 'wrong', PASSWORD]) {
      codes.push((await send('POST /auth/recovery-code', { password })).body.error.code);
    }
    expect(codes).toEqual([...Array(3).fill('wrongCredentials'), 'rateLimited']);
    expect((await signIn(email, PASSWORD)).status).toBe(429);
    expect((await post('/auth/reset', { email, recoveryCode, password: PASSWORD })).status).toBe(200);
  });

  test('uploads are limited by rider, not by address', async () => {
    const app = await instance({ REQUESTS_PER_MINUTE: 1 });
    const [a, b] = [await signUpRider(server.url), await signUpRider(server.url)];
    const answers = [];
    for (const { token } of [a, b, a]) {
      const headers = { authorization: `Bearer ${token}` };
      answers.push((await app.inject().post('/api/v1/runs').headers(headers).body(exactRun())).json());
    }
    expect(answers).toMatchObject([{ status: 'accepted' }, { status: 'accepted' }, { error: { code: 'rateLimited' } }]);
  });

  test.each([
    [undefined, 429],
    [['127.0.0.1'], 400],
  ])('a forwarded address counts only from a trusted proxy (%s)', async (TRUSTED_PROXIES, secondStatus) => {
    const app = await instance({ AUTH_REQUESTS_PER_MINUTE: 1, TRUSTED_PROXIES });
    const from = (address: string) => app.inject().post('/api/v1/auth/sign-in').headers({ 'x-forwarded-for': address });
    await from('192.0.2.1');
    expect((await from('192.0.2.2')).statusCode).toBe(secondStatus);
  });

  test('an hour-long run fits an upload, and a body past the limit is refused', async () => {
    const rider = await signUpRider(server.url);
    const hourLong = exactRun({ durationS: 3600, sinkMps: 1, peaksG: Array(1790).fill(0.4) });
    expect((await rider.upload(hourLong)).status).toBe('accepted');
    const answer = await (
      await instance()
    )
      .inject()
      .post('/api/v1/runs')
      .headers({ authorization: `Bearer ${rider.token}` })
      .body({ ...hourLong, polyline: 'x'.repeat(server.settings.MAX_UPLOAD_BYTES) });
    expect([answer.statusCode, answer.json().error.code]).toEqual([413, 'tooLarge']);
  });
});

test('every bad request gets the one error shape', async () => {
  const rider = await signUpRider(server.url);
  const board = 'GET /leaderboard?metric=grank&period=day&periodKey=';
  const answers = await Promise.all([
    rider.send('POST /runs', '{"cut off'),
    rider.send('POST /runs', { ...exactRun(), points: Array(500_000).fill({}) }),
    rider.send('PUT /profile', { ...PROFILE, displayName: 'a\u0000b' }),
    rider.send('DELETE /runs/not-an-id'),
    rider.send('GET /runs?cursor=1e30'),
    rider.send('GET /resorts?lat=&lon=8'),
    rider.send('GET /resorts/search?q=%00'),
    rider.send(`${board}2024/25`),
    rider.send(`${board}2025-01-15&cursor=nonsense`),
    rider.send('GET /runs/%zz'),
  ]);
  for (const { status, body } of answers) {
    expect([status, errorBodySchema.parse(body).error.code]).toEqual([400, 'invalidRequest']);
  }
  expect((await rider.send('GET /nothing')).body.error.code).toBe('notFound');
});

test('browsers may call from the local preview and the listed origins only', async () => {
  const isAllowed = async (origin: string) => {
    const headers = { origin, 'access-control-request-method': 'PUT' };
    return (await call(server.url, 'OPTIONS /profile', { headers })).headers.has('access-control-allow-origin');
  };
  const origins = ['http://localhost:8081', 'https://ski.example', 'https://other.example', 'http://localhost.example'];
  expect(await Promise.all(origins.map(isAllowed))).toEqual([true, true, false, false]);
});

test('logs hold no token, email or position, even when a query fails', async () => {
  const rider = await signUpRider(server.url);
  await rider.ok('GET /resorts?lat=46.54321&lon=8.0789');
  await rider.send('GET /nothing?lat=46.54321');
  await server.db.execute(sql`alter table runs add constraint broken check (false) not valid`);
  const failure = await rider.send('POST /runs', exactRun({ start: { lat: 46.54321, lon: 8.0789 } }));
  await server.db.execute(sql`alter table runs drop constraint broken`);

  expect([failure.status, failure.body.error.code]).toEqual([500, 'internal']);
  expect(log.map((line) => JSON.parse(line).err?.cause?.code)).toContain('23514');
  for (const secret of [rider.token, rider.email, PASSWORD, '46.54321']) {
    expect(log.join() + JSON.stringify(failure.body)).not.toContain(secret);
  }
});

test('a shutdown answers the request under way, and then hangs up', async () => {
  const app = await instance();
  let closed: Promise<undefined> | undefined;
  app.addHook('preHandler', async () => void (closed = app.close()));
  const { status, headers } = await call(await app.listen({ host: '127.0.0.1', port: 0 }), 'POST /auth/sign-up', {
    body: { email: 'last@example.com', password: PASSWORD, profile: PROFILE },
  });
  expect([status, headers.get('connection')]).toEqual([200, 'close']);
  await closed;
});
