import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { analyzeRide, bestWindow, bestWindowTurns, MOTION_STRIDE, turnScores } from '..';
import { simulateRide } from '../simulator';

const simulate = (descent = {}, sensors = {}) =>
  simulateRide({ seed: 31, sensors, segments: [{ kind: 'descent', turns: 30, ...descent }] }).samples;
const runOf = (samples) => analyzeRide(samples).runs[0];
const scripted = (count, durationMs, peakLatG) => Array(count).fill({ durationMs, peakLatG });

test('the scores and G-Rank can be recomputed exactly from the stored turns', () => {
  const run = JSON.parse(JSON.stringify(runOf(simulate())));
  const scores = turnScores(run.turns);
  expect(run.turns.map((turn) => turn.score)).toEqual(scores);
  expect(bestWindow(scores)).toEqual({ gRank: run.gRank, startTurn: run.bestWindowStartTurn });
});

test('the trace covers the best 8, with each peak on its side', () => {
  const { turns, bestWindowStartTurn, bestWindowTrace: trace } = runOf(simulate());
  for (const { startT, endT, direction, peakLatG } of bestWindowTurns(turns, bestWindowStartTurn)) {
    const during = trace.latG.filter(
      (_, i) => trace.startT + i * trace.stepMs > startT && trace.startT + i * trace.stepMs < endT,
    );
    expect(Math.max(...during.map((latG) => (direction === 'left' ? latG : -latG)))).toBeCloseTo(peakLatG, 1);
  }
});

test('6 turns give no G-Rank, and the turns that broke a rule are counted', () => {
  const run = runOf(
    simulate({ turns: [...scripted(4, 8000, 0.3), ...scripted(6, 4000, 0.11), ...scripted(6, 2500, 0.5)] }),
  );
  expect(run).toMatchObject({ turnCount: 6, gRank: null, bestWindowStartTurn: null, bestWindowTrace: null });
  expect(run.quality).toMatchObject({
    noGRankReason: 'tooFewTurns',
    skippedTurns: { tooLong: 4, tooShort: 0, tooGentle: 6 },
  });
});

test.each([
  ['no motion', { hasMotion: false }, 'noMotion'],
  ['no gyroscope', { hasGyroscope: false }, 'noGyroscope'],
  ['motion that stops', { motionGaps: [{ fromS: 15, toS: 999 }] }, 'motionGaps'],
])('a phone with %s still gets its run, and the reason for no G-Rank', (_, sensors, noGRankReason) => {
  const run = runOf(simulate({}, sensors));
  expect(run).toMatchObject({ gRank: null, quality: { noGRankReason } });
  expect(run.verticalM).toBeGreaterThan(100);
});

test('a gap in the motion is recorded, and the turns either side of it still score', () => {
  const { gRank, quality } = runOf(simulate({}, { rateHz: 25, motionGaps: [{ fromS: 30, toS: 35 }] }));
  expect(gRank).toBeGreaterThan(50);
  expect(quality).toMatchObject({ motionRateHz: 25, motionGapCount: 1, motionGapMs: 5040, noGRankReason: null });
});

test.each([true, false])('corrupt, repeated and backward samples change no turn (attitude: %s)', (hasAttitude) => {
  const samples = simulate({}, { hasAttitude });
  const clean = runOf(samples);
  const row = fc.integer({ min: 1, max: samples.motion.length / MOTION_STRIDE - 2 });
  const value = fc.constantFrom(NaN, Infinity, -Infinity, 1e300, -1e9, 'repeat');
  fc.assert(
    fc.property(
      fc.array(fc.tuple(row, fc.nat(MOTION_STRIDE - 1), value), { minLength: 1, maxLength: 30 }),
      (faults) => {
        const motion = samples.motion.slice();
        for (const [at, column, fault] of faults) {
          if (fault === 'repeat')
            motion.copyWithin(
              at * MOTION_STRIDE,
              Math.max(0, at - 1 - column) * MOTION_STRIDE,
              Math.max(1, at - column) * MOTION_STRIDE,
            );
          else motion[at * MOTION_STRIDE + column] = fault;
        }
        const run = runOf({ ...samples, motion });
        expect(run.turnCount).toBe(clean.turnCount);
        expect(Math.abs(run.gRank - clean.gRank)).toBeLessThan(1);
      },
    ),
    { seed: 3, numRuns: 40 },
  );
});

test('a sensor that reads nothing but zeros gives no turns and no NaN', () => {
  const samples = simulate({}, { hasAttitude: false });
  const motion = samples.motion.map((value, i) => (i % MOTION_STRIDE === 0 || Number.isNaN(value) ? value : 0));
  expect(runOf({ ...samples, motion })).toMatchObject({ turns: [], gRank: null });
});

test('analysing leaves the caller’s samples as they were', () => {
  const samples = simulate({}, { hasAttitude: false });
  const before = samples.motion.slice();
  runOf(samples);
  expect(Buffer.from(samples.motion.buffer).equals(Buffer.from(before.buffer))).toBe(true);
});
