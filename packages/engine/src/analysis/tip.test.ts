import { expect, test } from 'vitest';
import { gFor, paperTurns } from '../../../../tests/support/paperRuns';
import { analyzeSingleRun } from '../analyzeRide';
import { simulateRide } from '../simulator';
import { chooseTip } from './tip';

const steady = (count) => Array(count).fill(gFor(30));

test('one poor turn is named, with what matching the others is worth', () => {
  // Seven of 80 and one of 40 give 75 - 1.76 = 73.2. Eight of 80 give 80.
  const tip = chooseTip(paperTurns([40, 40, 40, 0, 40, 40, 40, 40].map(gFor)), 50);
  expect(tip).toMatchObject({ kind: 'weakestTurn', turnIndex: 3, gainPoints: 6.8, gRank: 80 });
});

test('a side that is weaker turn after turn is named', () => {
  const tip = chooseTip(paperTurns([40, 20, 40, 20, 40, 20, 40, 20].map(gFor)), 50);
  expect(tip).toMatchObject({ kind: 'weakerSide', direction: 'right', gainPoints: 11.4, gRank: 80 });
  expect([tip.peakLatG, tip.strongerPeakLatG]).toEqual([expect.closeTo(0.5), expect.closeTo(0.85)]);
});

test('a side that is behind only by chance is not blamed', () => {
  // Left 45, 25, 45, 25 and right 20, 40, 20, 40: 5 points apart, with a standard error of 8.
  const tip = chooseTip(paperTurns([45, 20, 25, 40, 45, 20, 25, 40].map(gFor)), 50);
  expect(tip.kind).toBe('weakestTurn');
});

test('uneven timing asks for the mean length of the same turns', () => {
  expect(chooseTip(paperTurns(steady(8), [1500, 2000]), 50)).toEqual({
    kind: 'evenTiming',
    durationMs: 1750,
    shortestMs: 1500,
    longestMs: 2000,
    gainPoints: 12,
    gRank: 70,
  });
});

test('the gain counts the neighbours outside the window, which stay as they were', () => {
  // Evened to 1.75 s, the first turn still follows one of 5 s: 1 - 1.625 / 3.375 of its rhythm, so it scores 50.7.
  const turns = paperTurns([0.15, ...steady(8)], [5000, 1500, 2000, 1500, 2000, 1500, 2000, 1500, 2000]);
  expect(chooseTip(turns, 50)).toMatchObject({ kind: 'evenTiming', gRank: 66.7 });
});

test('even turns get no tip, however gentle: more g-force is never the advice', () => {
  expect(chooseTip(paperTurns(Array(12).fill(0.2)), 50)).toBeNull();
});

test('a gain of under a point gets no tip', () => {
  expect(chooseTip(paperTurns([30, 30, 30, 26, 30, 30, 30, 30].map(gFor)), 50)).toBeNull();
});

test('unevenness of one sample is advice at 50 Hz and noise at 10 Hz', () => {
  const turns = paperTurns(steady(8), [1455, 1545]);
  expect(chooseTip(turns, 50)).toMatchObject({ kind: 'evenTiming', gainPoints: 2.4 });
  expect(chooseTip(turns, 10)).toBeNull();
});

test.each([50, 10])('the errors of measuring identical turns at %i Hz make no tip', (rateHz) => {
  for (const level of ['beginner', 'intermediate', 'expert'] as const) {
    const segments = [{ kind: 'descent', level, turns: 20, irregularity: 0 }] as const;
    const run = analyzeSingleRun(simulateRide({ seed: 11, sensors: { rateHz }, segments }).samples);
    expect(run.gRank).not.toBeNull();
    expect(chooseTip(run.turns, run.quality.motionRateHz)).toBeNull();
  }
});

test('a run with no G-Rank gets no tip', () => {
  expect(chooseTip(paperTurns(steady(7), [1000, 2000]), 50)).toBeNull();
});
