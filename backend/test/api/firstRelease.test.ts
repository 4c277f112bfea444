// What a phone of release 1.0.0 sends, and what it can read. The fixtures were made by that release: never change them.
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { NIL, v5 as uuidFromName } from 'uuid';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { call, PASSWORD, PROFILE } from '../client';
import { FIXTURES_DIR } from '../storedData';
import { server } from './testServer';

const fixture = (name: string) => JSON.parse(gunzipSync(readFileSync(`${FIXTURES_DIR}/${name}`)).toString());
/** By name: the schemas with which that release reads answers, as JSON Schema. */
const SCHEMAS = fixture('1.0.0.answers.json.gz');
const [{ run }] = fixture('1.0.0.json.gz').stored[0].answers['/runs?cursor=0'].runs;

async function oldPhone() {
  let token: string | undefined;
  const ask = async (route: string, schemaName: string | null, body?: unknown) => {
    const answer = await call(server.url, route, { token, body });
    expect(answer.status).toBe(schemaName ? 200 : 204);
    if (schemaName) z.fromJSONSchema(SCHEMAS[schemaName]).parse(answer.body);
    return answer.body;
  };
  const request = { email: 'old@example.com', password: PASSWORD, profile: PROFILE };
  ({ token } = await ask('POST /auth/sign-up', 'signedInWithCodeSchema', request));
  expect(await ask('POST /runs', 'uploadResultSchema', run)).toMatchObject({ status: 'accepted' });
  return { ask, fetchRuns: async () => (await ask('GET /runs?cursor=0', 'runChangesSchema')).runs };
}

test('it uploads, is ranked, renames, agrees on the digest and deletes', async () => {
  const { ask, fetchRuns } = await oldPhone();
  expect(run).not.toHaveProperty('revision');
  const board = await ask('GET /leaderboard?metric=distance&period=season&periodKey=2024/25', 'boardPageSchema');
  expect(board.own.value).toBe(run.distanceM);

  await ask(`PATCH /runs/${run.id}`, null, { name: 'Face' });
  await ask('POST /runs', 'uploadResultSchema', run);
  expect(await fetchRuns()).toMatchObject([{ run: { ...run, name: 'Face' } }]);
  const digest = uuidFromName(JSON.stringify([`${run.id}Face`]), NIL);
  expect(await ask(`GET /runs/index?digest=${digest}`, 'runComparisonSchema')).toEqual({ index: null });
  await ask(`DELETE /runs/${run.id}`, null);
  expect(await fetchRuns()).toEqual([]);
});

test("it reads what a newer phone has revised, and neither undoes the other's changes", async () => {
  const { ask, fetchRuns } = await oldPhone();
  await ask(`PATCH /runs/${run.id}`, null, { name: 'Face' });
  const revisedIn = { name: 0, gear: 1, correction: 0, figures: 2 };
  await ask('POST /runs', 'uploadResultSchema', { ...run, revision: 2, revisedIn, equipment: 'snowboard' });
  await ask('POST /runs', 'uploadResultSchema', run);
  expect(await fetchRuns()).toMatchObject([{ run: { name: 'Face', equipment: 'snowboard', revision: 2 } }]);
  await ask(`GET /runs/index?digest=${NIL}`, 'runComparisonSchema');

  await ask('PUT /profile', 'accountSchema', { equipment: 'snowboard' });
  const { profile } = await ask('PUT /profile', 'accountSchema', { country: 'CH', timesHidden: 0 });
  expect(profile).toMatchObject({ country: 'CH', equipment: 'snowboard' });
});
