import { range } from 'd3-array';
import { describe, expect, test } from 'vitest';
import { analyzeSingleRun, analyzeRide } from '..';
import { later } from '../../validation/degrade';
import { withHandMovement } from '../../validation/handMovements';
import { simulateRide } from '../simulator';

const ride = (descent = {}, setup = {}) =>
  simulateRide({ seed: 41, segments: [{ kind: 'descent', turns: 24, ...descent }], ...setup }).samples;

describe.each([
  ['at 50 Hz', {}, 1],
  ['at 10 Hz in a loose pocket', { sensors: { rateHz: 10 }, phone: { vibration: 3 } }, 5],
])('%s', (_, setup, mostGain) => {
  const samples = ride({}, setup);
  const honest = analyzeSingleRun(samples);

  test('an honest ride is not said to be handled', () => {
    expect(honest.quality.handledMs).toBe(0);
  });

  test.each([0.3, 0.5, 0.7, 1, 2])(`shaking the phone at %d Hz earns at most ${mostGain}`, (rateHz) => {
    const run = analyzeSingleRun(ride({ handling: { kind: 'shake', rateHz } }, setup));
    expect(run.gRank).toBeLessThanOrEqual(honest.gRank + mostGain);
  });

  test.each(
    [0.3, 0.65, 1.4].flatMap((rateHz) =>
      [
        [1, 0, 0],
        [0, 1, 0],
      ].map((along) => ({ rateHz, along })),
    ),
  )('a sway at $rateHz Hz along $along earns nothing, keeps a score, and is reported', (movement) => {
    const run = analyzeSingleRun(withHandMovement(samples, { swayG: 0.8, axes: 'ground', ...movement }));
    expect(run.gRank).toBeLessThanOrEqual(honest.gRank + 1);
    expect(run.gRank).toBeGreaterThan(honest.gRank - 15);
    expect(run.quality.handledMs).toBeGreaterThan(10_000);
  });
});

describe.each([41, 42, 43])('an honest ride in a loose pocket (seed %d)', (seed) => {
  const looseRide = (sensors) => ride({}, { seed, sensors, phone: { vibration: 4 } });

  test.each([25, 50, 75])('scores the same at 10 Hz with its samples %d ms off the tenths of the clock', (offMs) => {
    const samples = looseRide({ rateHz: 10 });
    const run = analyzeSingleRun(later(samples, offMs));
    expect(run.quality.handledMs).toBe(0);
    expect(Math.abs(run.gRank - analyzeSingleRun(samples).gRank)).toBeLessThanOrEqual(1.5);
  });

  test.each([
    ['at 6 Hz', { rateHz: 6 }],
    ['with a fifth of 10 Hz lost', { rateHz: 10, lostShare: 0.2 }],
    ['with a gap every 5 s', { rateHz: 10, motionGaps: range(5, 60, 5).map((fromS) => ({ fromS, toS: fromS + 1 })) }],
  ])('is not said to be handled %s', (_, sensors) => {
    expect(analyzeSingleRun(looseRide(sensors)).quality.handledMs).toBe(0);
  });
});

test('a burst of shaking as long as the best 8 earns nothing, and only its own time is reported', () => {
  const runWith = (handling) => {
    const segments = [
      { kind: 'descent', turns: 24 },
      { kind: 'descent', turns: 8, handling },
      { kind: 'descent', turns: 24 },
    ];
    return analyzeSingleRun(simulateRide({ seed: 42, segments }).samples);
  };
  const run = runWith({ kind: 'shake', rateHz: 0.7 });
  expect(run.gRank).toBeLessThanOrEqual(runWith().gRank + 1);
  expect(run.quality.handledMs).toBeGreaterThan(10_000);
  expect(run.quality.handledMs).toBeLessThan(35_000);
});

test.each([
  ['a fall', { kind: 'fall' }],
  ['a spin', { kind: 'spin' }],
  ['skating', { kind: 'skate', durationS: 20 }],
  ['a look at the phone while resting', { kind: 'rest', durationS: 20, handling: { kind: 'shake', rateHz: 0.7 } }],
])('%s between turns is not reported', (_, interlude) => {
  const turning = { kind: 'descent', turns: 14 };
  const { samples } = simulateRide({ seed: 43, segments: [turning, interlude, turning] });
  expect(analyzeSingleRun(samples).quality.handledMs).toBe(0);
});

test.each([
  ['thigh', 'ski'],
  ['chest', 'ski'],
  ['chest', 'regular'],
])('quick turns from a %s pocket (%s) are not taken for a hand', (pocket, stance) => {
  const run = analyzeSingleRun(
    ride({ turns: 40, turnMs: 900, peakLatG: 0.8 }, { phone: { pocket }, rider: { stance } }),
  );
  expect(run.quality.handledMs).toBe(0);
  expect(run.turns[20].peakLatG).toBeGreaterThan(0.6);
});

test('the quickest turns score from a chest pocket nearly as from a thigh', () => {
  const [chest, thigh] = ['chest', 'thigh'].map((pocket) =>
    analyzeSingleRun(ride({ turns: 40, turnMs: 850 }, { phone: { pocket } })),
  );
  expect(chest.gRank).toBeGreaterThan(thigh.gRank - 5);
});

test.each([
  { rateHz: 0.35, swayG: 0.25, tiltRad: 0.35 },
  { rateHz: 0.8, swayG: 0.8, tiltRad: 0.35, twistRad: 0.2 },
])('a swing at $rateHz Hz that tilts the phone as a rider leans earns under 5 points', (movement) => {
  const samples = ride();
  const run = analyzeSingleRun(withHandMovement(samples, { ...movement, axes: 'ground', along: [1, 0, 0] }));
  expect(run.gRank).toBeLessThan(analyzeSingleRun(samples).gRank + 5);
});

test('a swing that mimics turns in a gondola going down earns no G-Rank', () => {
  const { samples } = simulateRide({ segments: [{ kind: 'lift', type: 'gondola', verticalM: -200 }] });
  const swing = { rateHz: 0.65, swayG: 0.8, tiltRad: 0.35, twistRad: 0.2, axes: 'ground', along: [1, 0, 0] };
  expect(analyzeRide(withHandMovement(samples, swing)).runs.filter((run) => run.gRank !== null)).toEqual([]);
});
