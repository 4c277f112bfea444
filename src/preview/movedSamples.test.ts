import { analyzeRide, MOTION_STRIDE } from '@ski/engine';
import { simulateRide } from '@ski/engine/simulator';
import { expect, it } from 'vitest';
import { atRate, movedTo } from './movedSamples';

it('moves a ride in time without changing its score or the original', () => {
  const { samples, truth } = simulateRide({ segments: [{ kind: 'descent' }] });
  const [moved] = analyzeRide(movedTo(samples, truth.startT + 86_399_533)).runs;
  const [original] = analyzeRide(samples).runs;
  expect(original.gRank).toBeGreaterThan(0);
  expect(moved).toMatchObject({ gRank: original.gRank, startedAt: original.startedAt + 86_400_000 });
  expect(moved.turns.map((turn) => turn.score)).toEqual(original.turns.map((turn) => turn.score));
});

it.each([
  [50, 10, 10],
  [50, 50, 50],
  [10, 50, 10],
])('reads %i Hz motion with a sensor set to %i Hz at %i Hz', (fileHz, sensorHz, expectedHz) => {
  const { samples } = simulateRide({
    segments: [{ kind: 'rest', durationS: 20 }],
    sensors: { rateHz: fileHz, jitterMs: 1 },
  });
  expect(atRate(samples.motion, sensorHz).length / MOTION_STRIDE / 20).toBeCloseTo(expectedHz, 0);
});
