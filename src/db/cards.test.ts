import { expect, test } from 'vitest';
import { databaseWith, runOn } from '../../tests/support/storedRuns';
import { getCard, type CardSubject } from './cards';
import { rememberResort } from './resorts';
import type { NewRun } from './runs';

const RUNS = [
  runOn('2024-02-01', 9, { id: 'last season', gRank: 40, distanceM: 9000, verticalM: 900 }),
  runOn('2025-01-14', 9, { id: 'season best', gRank: 80, distanceM: 1000, verticalM: 100 }),
  runOn('2025-01-15', 9, { id: 'day best', gRank: 60, distanceM: 4000, verticalM: 300 }),
  runOn('2025-01-15', 10, { id: 'long', gRank: null, distanceM: 6000, verticalM: 400 }),
];

async function cardOf(subject: Partial<CardSubject>, runs: NewRun[] = RUNS) {
  const database = await databaseWith(runs);
  const card = await database.read((db) => getCard(db, 'rider', { kind: 'day', dayKey: '2025-01-15', ...subject }));
  if (!card) return null;
  const { leadRun, totals, polylines, badges } = card;
  const codes = badges.map(({ code }) => code);
  return [leadRun.id, totals.bestGRank, totals.distanceM, totals.verticalM, polylines.length, codes];
}

test.each([
  ['a run', { kind: 'run', runId: 'long' }, ['long', null, 6000, 400, 1, ['dayDistance']]],
  ['the best run, when none is chosen', { kind: 'run' }, ['day best', 60, 4000, 300, 1, []]],
  ['a day', { kind: 'day' }, ['day best', 60, 10_000, 700, 2, ['dayDistance']]],
  ['a season', { kind: 'season' }, ['season best', 80, 11_000, 800, 1, ['personalBest', 'dayDistance']]],
] as const)('a card holds the figures, routes and badges of %s', async (_name, subject, expected) => {
  expect(await cardOf(subject)).toEqual(expected);
});

test('a season with no G-Rank draws its longest day', async () => {
  const unscored = RUNS.map((run) => ({ ...run, gRank: null }));
  expect(await cardOf({ kind: 'season' }, unscored)).toEqual(['day best', null, 11_000, 800, 2, ['dayDistance']]);
});

test.each(['run', 'day', 'season'] as const)('there is no %s card without a run', async (kind) => {
  expect(await cardOf({ kind, dayKey: '2026-01-15' })).toBeNull();
});

test("a run's card names its own resort, and none for a run outside any", async () => {
  const database = await databaseWith([
    runOn('2025-01-15', 9, { id: 'inside', resortId: 'z' }),
    runOn('2025-01-15', 10, { id: 'outside' }),
  ]);
  const resort = { id: 'z', name: 'Zürs', country: 'AT', centerLat: 47, centerLon: 10 };
  await database.write((db) => rememberResort(db, resort));
  const namesOn = async (runId: string) =>
    (await database.read((db) => getCard(db, 'rider', { kind: 'run', dayKey: '2025-01-15', runId })))?.resortNames;
  expect([await namesOn('inside'), await namesOn('outside')]).toEqual([['Zürs'], []]);
});
