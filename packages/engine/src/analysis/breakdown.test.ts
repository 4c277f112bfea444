import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { gFor, paperRun, paperTurns } from '../../../../tests/support/paperRuns';
import { explainRun } from './explainRun';

function explain(turns) {
  const run = paperRun(turns);
  return { gRank: run.gRank, ...explainRun(run).window.breakdown };
}

test('turns of 80 and 60 in even time give 30 for g-force, 40 for rhythm and lose 1.4', () => {
  // Mean 70, deviation 10, so 10 × 10 / 70 = 1.43 is lost.
  const turns = paperTurns([40, 20, 40, 20, 40, 20, 40, 20].map(gFor));
  expect(explain(turns)).toEqual({ gRank: 68.6, gForce: 30, rhythm: 40, variation: 1.4 });
});

test('uneven timing comes out of the rhythm points', () => {
  // 1.5 s between two of 2 s keeps 3/4 of 40, and 2 s between two of 1.5 s keeps 2/3.
  const turns = paperTurns(Array(8).fill(gFor(30)), [1500, 2000]);
  expect(explain(turns)).toEqual({ gRank: 58, gForce: 30, rhythm: 28.3, variation: 0.3 });
});

test('g-force beyond 1.2 g earns no more than 60', () => {
  expect(explain(paperTurns(Array(8).fill(2)))).toEqual({ gRank: 100, gForce: 60, rhythm: 40, variation: 0 });
});

test('points that the clamps at 0 forgave are not shown as lost', () => {
  // Scores are 4, 0, 4, 0…: a mean of 2 and a penalty of 10, of which only 2 can be taken.
  const turns = paperTurns(Array(8).fill(0.15), [600, 6000]);
  expect(explain(turns)).toEqual({ gRank: 0, gForce: 0, rhythm: 2, variation: 2 });
});

test('the rounded parts add up to the displayed G-Rank, and stay within their limits', () => {
  const turn = fc.tuple(fc.integer({ min: 150, max: 1600 }), fc.integer({ min: 600, max: 6000 }));
  fc.assert(
    fc.property(fc.array(turn, { minLength: 8, maxLength: 20 }), (measures) => {
      const peaks = measures.map(([milliG]) => milliG / 1000);
      const durations = measures.map(([, durationMs]) => durationMs);
      const { gRank, gForce, rhythm, variation } = explain(paperTurns(peaks, durations));
      expect(gForce + rhythm - variation).toBeCloseTo(gRank, 9);
      expect([gForce <= 60, rhythm <= 40, variation >= 0]).toEqual([true, true, true]);
    }),
    { seed: 4, numRuns: 500 },
  );
});
