import { describe, expect, it } from 'vitest';
import { analyzeRide, type RideSamples } from '../src';
import { simulateRide } from '../src/simulator';
import { expectWithin, kinds, rest, ride } from './rides';

const sensors = { hasMotion: false, hasBarometer: false };

function withoutFixes(samples: RideSamples, fromT: number, toT: number): RideSamples {
  return { ...samples, fixes: samples.fixes.filter(({ t }) => t <= fromT || t >= toT) };
}

describe('a blackout that hides a station', () => {
  const lift = { kind: 'lift', durationS: 240 } as const;
  const { samples, truth } = simulateRide({ segments: [lift, { kind: 'descent', durationS: 200 }, lift], sensors });
  const [{ startT, endT, verticalM }] = truth.descents;

  it.each([
    ['the top', startT - 5000, startT + 95_000],
    ['the foot', endT - 95_000, endT + 5000],
  ])('keeps the drop next to %s in the run', (_, fromT, toT) => {
    const { runs } = analyzeRide(withoutFixes(samples, fromT, toT));
    expect(runs).toHaveLength(1);
    expectWithin(runs[0].verticalM, verticalM, 0.1);
  });

  it('leaves out a silence that was mostly lift', () => {
    const { runs } = analyzeRide(withoutFixes(samples, startT - 90_000, startT + 10_000));
    expect(runs).toHaveLength(1);
    expect(runs[0].startedAt).toBeGreaterThanOrEqual(startT);
  });
});

it('keeps a chair down a ride after it has stood for a while', () => {
  const chair = { kind: 'lift', durationS: 240, speedMs: 4, verticalM: -200, stopS: 70 } as const;
  expect(kinds(ride([rest(20), chair, rest(20)], { sensors }))).toEqual(['lift']);
});
