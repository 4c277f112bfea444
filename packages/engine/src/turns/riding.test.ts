import { describe, expect, test } from 'vitest';
import { analyzeSingleRun } from '..';
import { withHandMovement } from '../../validation/handMovements';
import { simulateRide } from '../simulator';

const REST = { kind: 'rest', durationS: 20 };

describe.each([
  ['chest', 50],
  ['thigh', 10],
])('turns from a %s pocket at %d Hz', (pocket, rateHz) => {
  const runBefore = (next) => {
    const segments = [{ kind: 'descent', turns: 10 }, next];
    const setup = { seed: 1, phone: { pocket, vibration: 2 }, sensors: { rateHz } };
    return analyzeSingleRun(simulateRide({ ...setup, segments }).samples);
  };
  const plain = runBefore(REST);

  test.each([
    ['a fall', { kind: 'fall' }],
    ['skating', { kind: 'skate', durationS: 20 }],
    ['walking', { kind: 'walk', durationS: 20 }],
    ['fidgeting at rest', { ...REST, handling: { kind: 'twist' } }],
  ])('keep their score when followed by %s', (_, next) => {
    const run = runBefore(next);
    expect(Math.abs(run.gRank - plain.gRank)).toBeLessThanOrEqual(3);
    expect(run.quality.handledMs).toBe(0);
  });
});

test('a hand on a slow flat is not taken for skating', () => {
  const segments = [
    { kind: 'descent', turns: 4 },
    { kind: 'flat', durationS: 60, speedMs: 4 },
  ];
  const { samples } = simulateRide({ segments });
  const swayed = withHandMovement(samples, { rateHz: 0.65, swayG: 0.8, axes: 'ground', along: [1, 0, 0] });
  expect(analyzeSingleRun(swayed).quality.handledMs).toBeGreaterThan(45_000);
});
