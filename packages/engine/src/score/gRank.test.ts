import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { bestWindow, turnScores } from '.';

const turn = (peakLatG, durationMs) => ({ peakLatG, durationMs });
const SEEDED = { seed: 8, numRuns: 200 };

describe('a turn score', () => {
  test('is 60 points of g-force and 40 of rhythm', () => {
    // Half of the g range is 30 points. 3 s against neighbours of 2 s is a rhythm of 0.5.
    const scores = turnScores([turn(1.2, 1000), turn(0.675, 3000), turn(0.15, 3000)]);
    expect(scores[0]).toBeCloseTo(60 + 40 / 3);
    expect(scores[1]).toBeCloseTo(30 + 20);
    expect(scores[2]).toBeCloseTo(0 + 40);
  });

  test('gains nothing beyond 1.2 g', () => {
    expect(turnScores([turn(3, 2000), turn(1.2, 2000)])).toEqual([100, 100]);
  });

  test('has no rhythm without a neighbour', () => {
    expect(turnScores([turn(1.2, 2000)])).toEqual([60]);
  });

  test('loses g-force points to a rhythm below 0', () => {
    expect(turnScores([turn(1.2, 1000), turn(1.2, 3000), turn(1.2, 1000)])[1]).toBeCloseTo(60 - 40);
  });

  test('stays within 0-100', () => {
    const turns = fc.array(
      fc.record({
        peakLatG: fc.double({ min: 0.15, max: 9, noNaN: true }),
        durationMs: fc.integer({ min: 600, max: 6000 }),
      }),
    );
    fc.assert(
      fc.property(turns, (all) => turnScores(all).every((score) => score >= 0 && score <= 100)),
      SEEDED,
    );
  });
});

describe('G-Rank', () => {
  test('is null with 7 turns', () => {
    expect(bestWindow(Array(7).fill(80))).toBeNull();
  });

  test('is the mean less 10 times the coefficient of variation', () => {
    expect(bestWindow([40, 60, 40, 60, 40, 60, 40, 60])).toEqual({ gRank: 48, startTurn: 0 });
  });

  test('is 0, not NaN, where every turn scores 0', () => {
    expect(bestWindow(Array(8).fill(0))).toEqual({ gRank: 0, startTurn: 0 });
  });

  test('takes the earliest of equal windows', () => {
    expect(bestWindow([1, 70.1, 80.2, 60.3, 70.4, 75.5, 66.6, 71.7, 69.8, 70.1, 80.2])?.startTurn).toBe(1);
  });

  test('equals a brute-force search', () => {
    fc.assert(
      fc.property(fc.array(fc.double({ min: 0, max: 100, noNaN: true }), { minLength: 8, maxLength: 60 }), (scores) => {
        const values = scores.slice(7).map((_, start) => {
          const window = scores.slice(start, start + 8);
          const mean = window.reduce((a, b) => a + b) / 8;
          const deviation = Math.sqrt(window.reduce((sum, score) => sum + (score - mean) ** 2, 0) / 8);
          return mean === 0 ? 0 : mean - (10 * deviation) / mean;
        });
        const best = bestWindow(scores);
        expect(values[best.startTurn]).toBeCloseTo(Math.max(...values), 8);
        expect(best.gRank).toBe(Math.round(10 * Math.min(100, Math.max(0, values[best.startTurn]))) / 10);
      }),
      SEEDED,
    );
  });
});
