import { SIMULATED_RESORT } from '@ski/engine/simulator';
import { Command } from 'commander';
import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { riders } from '../../src/models/riders';
import { addModerationCommands } from '../../src/moderationCommands';
import { signUpRider, type Rider } from '../client';
import { evenTurns, exactRun } from '../exactRun';
import { server } from './testServer';

const SEASON = { period: 'season', periodKey: '2024/25' };
const boardOf = (rider: Rider) => rider.board({ ...SEASON, metric: 'grank' });

async function seenBy(rider: Rider) {
  const { tracks } = await rider.ok(`GET /resorts/${SIMULATED_RESORT.id}/best-tracks?${new URLSearchParams(SEASON)}`);
  const { rows } = await boardOf(rider);
  expect(tracks.map(({ displayName }) => displayName)).toEqual(rows.map(({ displayName }) => displayName));
  return rows.map(({ rank, displayName }) => `${rank} ${displayName}`);
}

async function rankedRider(displayName: string, peakG: number) {
  const rider = await signUpRider(server.url, { displayName });
  await rider.upload(exactRun({ peaksG: evenTurns(peakG) }));
  return rider;
}

/** Runs an operator's command, and returns what it printed. */
async function operate(...words: string[]) {
  const printed = [];
  const spies = (['log', 'table'] as const).map((name) =>
    vi.spyOn(console, name).mockImplementation((line) => printed.push(line)),
  );
  const program = new Command();
  addModerationCommands(program, (work) => work(server.db));
  await program.parseAsync(words, { from: 'user' }).finally(() => spies.forEach((spy) => spy.mockRestore()));
  return printed[0];
}

test('a rider whom one viewer hides leaves only their view, changes no rank, and can be shown again', async () => {
  const [rude, ann] = [await rankedRider('Rude', 1), await rankedRider('Ann', 0.5)];
  await ann.ok(`PUT /hidden-riders/${rude.id}`, { isReported: false });
  expect([await seenBy(ann), await seenBy(rude)]).toEqual([['2 Ann'], ['1 Rude', '2 Ann']]);
  expect(await ann.ok('GET /hidden-riders')).toEqual({ riders: [{ profileId: rude.id, displayName: 'Rude' }] });
  expect(await operate('reports')).toBe('There are no open reports.');
  await ann.ok(`DELETE /hidden-riders/${rude.id}`);
  expect(await seenBy(ann)).toEqual(['1 Rude', '2 Ann']);
});

test('hiding tells nothing of a private rider, and nobody can hide themselves', async () => {
  const [secret, ann] = [await signUpRider(server.url, { publicOnBoards: false }), await signUpRider(server.url)];
  await ann.ok(`PUT /hidden-riders/${secret.id}`, { isReported: true });
  expect((await ann.ok('GET /hidden-riders')).riders).toMatchObject([{ displayName: '•••' }]);
  expect((await ann.send(`PUT /hidden-riders/${ann.id}`, { isReported: false })).status).toBe(400);
});

test('the operator sees who was reported under which name, and a rider whom they hide cannot return unaided', async () => {
  const [rude, ann] = [await rankedRider('Rude', 1), await rankedRider('Ann', 0.5)];
  for (let i = 0; i < 2; i++) await ann.ok(`PUT /hidden-riders/${rude.id}`, { isReported: true });
  await rude.ok('PUT /profile', { displayName: 'Angel' });
  expect(await operate('reports')).toMatchObject([{ id: rude.id, name: 'Angel', reportedAs: 'Rude', reportCount: 1 }]);

  await operate('hide-rider', rude.id);
  await rude.ok('PUT /profile', { country: 'CH', publicOnBoards: true });
  await rude.upload(exactRun({ hour: 12 }));
  expect([await seenBy(rude), (await boardOf(rude)).isBarred]).toEqual([['1 Ann'], true]);
  expect(await operate('reports')).toBe('There are no open reports.');
  await operate('show-rider', rude.id);
  expect(await seenBy(rude)).toEqual(['1 Angel', '2 Ann']);
  await expect(operate('hide-rider', 'Angel')).rejects.toThrow('No rider has the id Angel');
});

test('a name from before the rules is masked for others, and its owner can still use the account', async () => {
  const [old, ann] = [await rankedRider('Old', 1), await rankedRider('Ann', 0.5)];
  expect((await old.send('PUT /profile', { displayName: 'ski-deals.com' })).status).toBe(400);
  await server.db.update(riders).set({ displayName: 'ski-deals.com' }).where(eq(riders.id, old.id));
  expect((await old.ok('PUT /profile', { country: 'CH' })).profile.displayName).toBe('ski-deals.com');
  expect(await seenBy(ann)).toEqual(['1 •••', '2 Ann']);
});

test("a run's name of invisible characters is stored as none", async () => {
  const rider = await signUpRider(server.url);
  const [uploaded, renamed] = [
    { ...exactRun({ hour: 9 }), name: '\u3164' },
    { ...exactRun(), name: 'Face' },
  ];
  for (const run of [uploaded, renamed]) await rider.upload(run);
  await rider.ok(`PATCH /runs/${renamed.id}`, { name: '\u2800\u2800' });
  expect((await rider.changes()).runs.map(({ run }) => run.name)).toEqual([null, null]);
});
