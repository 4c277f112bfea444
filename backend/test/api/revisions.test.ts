import type { RunUpload } from '@ski/contract';
import { ALGORITHM_VERSION } from '@ski/engine';
import { describe, expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../../src/core/settings';
import { boardRules } from '../../src/models/boardEntries';
import { riders } from '../../src/models/riders';
import { applyBoardRules } from '../../src/services/boardEntries';
import { PASSWORD, signUpRider, type Rider } from '../client';
import { evenTurns, exactRun, NO_RESORT } from '../exactRun';
import { server } from './testServer';

const [G_60, G_80, G_100] = [0.5, 0.85, 1.2].map((peakG) => evenTurns(peakG));
const rankedValue = async (rider: Rider) =>
  (await rider.board({ metric: 'grank', period: 'season', periodKey: '2024/25' })).own?.value ?? null;

async function riderWith(...runs: RunUpload[]) {
  const rider = await signUpRider(server.url);
  for (const run of runs) expect(await rider.upload(run)).toMatchObject({ status: 'accepted' });
  return rider;
}

test('the higher revision wins, and the board follows it up and down', async () => {
  const run = exactRun({ peaksG: G_60 });
  const revised = (revision: number, peaksG: number[]) => ({ ...exactRun({ peaksG }), id: run.id, revision });
  const rider = await riderWith(run, exactRun({ hour: 12, peaksG: G_80 }));
  const values = [];
  for (const upload of [revised(2, G_100), revised(1, G_60), revised(2, G_60), revised(3, G_60)]) {
    expect(await rider.upload(upload)).toMatchObject({ status: 'accepted' });
    values.push(await rankedValue(rider));
  }
  expect(values).toEqual([100, 100, 100, 80]);
  expect((await rider.changes()).runs).toMatchObject([{}, { run: { id: run.id, revision: 3, gRank: 60 } }]);
});

test('a rejected revision is kept with its edits, and neither it nor the one before is ranked', async () => {
  const run = exactRun({ peaksG: G_100 });
  const rider = await riderWith(run, exactRun({ hour: 12, peaksG: G_60 }));
  const revised = { ...run, revision: 1, name: 'Face', gRank: 99 };
  expect(await rider.upload(revised)).toMatchObject({ reason: 'scoreMismatch' });
  const { runs, cursor } = await rider.changes();
  expect([await rankedValue(rider), runs]).toMatchObject([
    60,
    [{}, { run: revised, rejectionReason: 'scoreMismatch' }],
  ]);

  for (const repeat of [revised, run]) expect(await rider.upload(repeat)).toMatchObject({ reason: 'scoreMismatch' });
  expect((await rider.changes(cursor)).runs).toEqual([]);
  await rider.upload({ ...run, revision: 2 });
  expect(await rankedValue(rider)).toBe(100);
});

test('a revision that overlaps another run is ranked when it is offered again after that run has gone', async () => {
  const [run, next] = [exactRun(), exactRun({ hour: 11, peaksG: G_80 })];
  const rider = await riderWith(run, next);
  const moved = { ...exactRun({ hour: 11, peaksG: G_100 }), revision: 1, id: run.id };
  expect([await rider.upload(moved), await rankedValue(rider)]).toMatchObject([{ reason: 'overlapsRun' }, 80]);
  await rider.ok(`DELETE /runs/${next.id}`);
  expect([await rider.upload(moved), await rankedValue(rider)]).toMatchObject([{ status: 'accepted' }, 100]);
});

test('a padded revision is not stored', async () => {
  const run = exactRun();
  const rider = await riderWith(run);
  const bestWindowTrace = { startT: run.startedAt, stepMs: 20, latG: Array(50_000).fill(0) };
  expect(await rider.upload({ ...run, revision: 1, bestWindowTrace })).toMatchObject({ reason: 'impossible' });
  expect((await rider.changes()).runs).toMatchObject([{ run }]);
});

test('a run that stops counting leaves the boards whatever its figures, and stands in the way of no other', async () => {
  const run = exactRun({ peaksG: G_100 });
  const rider = await riderWith(run, { ...run, revision: 1, standing: 'dismissed', verticalM: 1 }, exactRun());
  expect(await rankedValue(rider)).toBe(60);
});

test('the minimums do not bind a run that the rider has counted or trimmed', async () => {
  const [counted, trimmed] = [9, 10].map((hour) => exactRun({ hour, durationS: 20, sinkMps: 1, peaksG: [] }));
  const trim = { startedAt: trimmed.startedAt, endedAt: trimmed.endedAt };
  const rider = await riderWith({ ...counted, standing: 'counted' }, { ...trimmed, trim });
  expect((await rider.changes()).runs).toMatchObject([{ run: { standing: 'counted' } }, { run: { trim } }]);
});

describe('ranking', () => {
  test.each<Partial<RunUpload>>([
    { source: 'imported' },
    { standing: 'counted' },
    { standing: 'lapsed' },
    { algorithmVersion: 999, gRank: 91 },
  ])('a run with %o is kept, and not ranked', async (fields) => {
    const rider = await riderWith({ ...exactRun({ peaksG: G_80 }), ...fields });
    await rider.ok('PUT /profile', { country: 'CH' });
    expect([await rankedValue(rider), (await rider.changes()).runs]).toMatchObject([null, [{ run: fields }]]);
  });

  test('replayed runs and Demo Mountain are ranked only in demo mode, which is off by default', async () => {
    const real = exactRun({ hour: 12, start: NO_RESORT, peaksG: G_60 });
    const replayed = { ...exactRun({ start: NO_RESORT, peaksG: G_80 }), source: 'replayed' as const };
    const early = [await riderWith(real, replayed), await riderWith(exactRun({ peaksG: G_100 }))];
    onTestFinished(() => applyBoardRules(server.db, true));
    await applyBoardRules(server.db, readSettings({}).DEMO_MODE);
    const everyone = [...early, await riderWith(replayed)];
    expect(await Promise.all(everyone.map(rankedValue))).toEqual([60, null, null]);
    await applyBoardRules(server.db, true);
    expect(await Promise.all(everyone.map(rankedValue))).toEqual([80, 100, 80]);
  });

  test('a run of a later version is ranked once the server knows that version', async () => {
    await server.db.update(boardRules).set({ algorithmVersion: ALGORITHM_VERSION - 1 });
    const rider = await riderWith(exactRun({ start: NO_RESORT }));
    expect(await rankedValue(rider)).toBeNull();
    await applyBoardRules(server.db, true);
    expect(await rankedValue(rider)).toBe(60);
  });

  test('a rider of a restored database is off the boards until they sign in', async () => {
    const rider = await riderWith();
    await server.db.update(riders).set({ awaitsSignIn: true });
    await rider.upload(exactRun());
    expect(await rankedValue(rider)).toBeNull();
    await rider.ok('POST /auth/sign-in', { email: rider.email, password: PASSWORD });
    expect(await rankedValue(rider)).toBe(60);
  });
});
