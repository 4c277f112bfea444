import type { ScoredRun } from '@ski/engine';
import { expect, it } from 'vitest';
import { tableReport } from './tableReport';

const T = Date.UTC(2025, 0, 15, 9);
const scored = {
  startedAt: T,
  endedAt: T + 95_000,
  distanceM: 1234,
  verticalM: 210.4,
  maxSpeedMs: 15,
  turnCount: 30,
  gRank: 71,
  bestWindowStartTurn: 4,
  quality: { noGRankReason: null },
} as ScoredRun;

it('lists the runs with totals, and says why one has no G-Rank', () => {
  const unscored = {
    ...scored,
    startedAt: T + 600_000,
    endedAt: T + 4_140_000,
    maxSpeedMs: 20,
    turnCount: 0,
    gRank: null,
    bestWindowStartTurn: null,
    quality: { noGRankReason: 'noGyroscope' },
  } as ScoredRun;
  expect(tableReport('day.csv', { runs: [scored, unscored], segments: [] }).split('\n')).toEqual([
    'day.csv: 2 runs on 2025-01-15 (times in UTC)',
    '',
    'Run     Start     Time  Distance  Vertical  Max speed  Turns  G-Rank  Best 8',
    '  1  09:00:00     1:35   1.23 km     210 m  54.0 km/h     30    71.0    5–12',
    '  2  09:10:00    59:00   1.23 km     210 m  72.0 km/h      0       —',
    'All            1:00:35   2.47 km     421 m  72.0 km/h     30    71.0',
    '',
    '— No G-Rank for run 2: no gyroscope data.',
    '',
  ]);
});

it('says why descents did not count when there is no run', () => {
  const segments = ['practice', 'rest', 'lift', 'practice'].map((kind) => ({ kind, isDescent: kind !== 'rest' }));
  expect(tableReport('day.csv', { runs: [], segments }).split('\n')).toEqual([
    'day.csv: no runs',
    '2 descents did not count: too slow to start a run, or under 30 s or 30 m of vertical.',
    '1 descent did not count: a ride on a lift.',
    '',
  ]);
});
