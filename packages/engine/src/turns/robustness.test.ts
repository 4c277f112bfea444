import { median } from 'd3-array';
import { describe, expect, test } from 'vitest';
import { analyzeRide, analyzeSingleRun, MOTION_QUAT, MOTION_STRIDE } from '..';
import { f1Of } from '../../validation/matchTurns';
import { LEVELS, matchedRun as ride, RIDE_CHANGES } from '../../validation/rideChanges';
import { simulateRide } from '../simulator';

const SEEDS = [11, 12];

const directions = (run) => run.turns.map((turn) => turn.direction);

describe.each(LEVELS.flatMap((level) => SEEDS.map((seed) => ({ level, seed }))))(
  'the same ride ($level, seed $seed)',
  ({ level, seed }) => {
    const same = { seed, rider: { level } };
    const usual = ride(same);

    test('has every turn found', () => {
      expect(f1Of([usual.match])).toBe(1);
    });

    test.each([[[0, 0, 0]], [[180, 0, 0]], [[90, 0, 45]]])(
      'gives the same turns with the phone turned by %j',
      (orientationDeg) => {
        const run = ride({ ...same, phone: { orientationDeg } });
        expect(directions(run)).toEqual(directions(usual));
        expect(Math.abs(run.gRank - usual.gRank)).toBeLessThanOrEqual(0.5);
      },
    );

    test.each(RIDE_CHANGES)('keeps its turns and G-Rank with %s', (_, change, points) => {
      const run = ride({ ...same, ...change });
      expect(f1Of([run.match])).toBeGreaterThanOrEqual(0.98);
      expect(Math.abs(run.gRank - usual.gRank)).toBeLessThanOrEqual(points);
    });

    test('gives the same turns through 20 s without GPS', () => {
      const run = ride({ ...same, sensors: { gpsOutages: [{ fromS: 40, toS: 60 }] } });
      expect(directions(run)).toEqual(directions(usual));
      expect(Math.abs(run.gRank - usual.gRank)).toBeLessThanOrEqual(1);
    });

    test.each(['regular', 'goofy'])('has the right directions on a %s snowboard', (stance) => {
      expect(f1Of([ride({ seed, rider: { level, stance } }).match])).toBeGreaterThanOrEqual(0.98);
    });
  },
);

// The longest stops just short of 6 s, where half of the turns would rightly measure too long.
test.each([800, 1200, 2000, 4000, 5900])(
  'turns of %i ms have their peak within 10 %% and their start within 0.1 s',
  (durationMs) => {
    const startErrorsMs = [0.2, 0.5, 0.8, 1.2].flatMap((peakLatG) => {
      const turns = Array(Math.ceil(50_000 / durationMs)).fill({ durationMs, peakLatG });
      const { hits } = ride({ seed: 13, segments: [{ kind: 'descent', turns }] }).match;
      expect(Math.abs(median(hits, ({ found }) => found.peakLatG) / peakLatG - 1)).toBeLessThanOrEqual(0.1);
      return hits.map(({ known, found }) => Math.abs(found.startT - known.startT));
    });
    expect(median(startErrorsMs)).toBeLessThanOrEqual(100);
  },
);

test('a phone that slips in a loose pocket moves G-Rank by at most 3', () => {
  for (const seed of [100, 101, 102, 103]) {
    const gRankWith = (phone) => ride({ seed, rider: { level: 'expert' }, phone: { vibration: 3, ...phone } }).gRank;
    expect(Math.abs(gRankWith({ slipAtS: 50 }) - gRankWith({}))).toBeLessThanOrEqual(3);
  }
});

test('a straight traverse is not part of the turn before it', () => {
  const turns = Array(12).fill({ durationMs: 2000, peakLatG: 0.6, traverseMs: 5000 });
  const run = ride({ seed: 14, segments: [{ kind: 'descent', turns }] });
  expect(run.turnCount).toBe(12);
  expect(median(run.turns, (turn) => turn.durationMs)).toBeCloseTo(2000, -3);
});

test('two turns to the same side with a traverse between them are two turns', () => {
  const turns = ['left', 'left', 'right', 'right', 'left', 'right'].map((direction) => ({
    direction,
    durationMs: 1500,
    peakLatG: 0.5,
    traverseMs: 5000,
  }));
  expect(directions(ride({ seed: 14, segments: [{ kind: 'descent', turns }] }))).toEqual(
    turns.map((turn) => turn.direction),
  );
});

test('a turn has the angle that the path swept, from a chest pocket too', () => {
  const { hits } = ride({ seed: 15, phone: { pocket: 'chest' } }).match;
  expect(Math.abs(median(hits, ({ known, found }) => found.angleDeg / known.angleDeg) - 1)).toBeLessThan(0.15);
});

test('from a chest pocket, braking straight out of the last turn does not lengthen it', () => {
  for (const seed of [100, 104, 110]) {
    const { hits, missed } = ride({ seed, phone: { pocket: 'chest', vibration: 3 } }).match;
    const { known, found } = hits[hits.length - 1];
    expect(missed).toBe(0);
    expect(Math.abs(found.durationMs - known.durationMs)).toBeLessThan(500);
  }
});

describe('poor GPS leaves the turns and the G-Rank', () => {
  const straight = { kind: 'descent', turns: 0, durationS: 15 };
  const { samples, truth } = simulateRide({
    seed: 16,
    rider: { level: 'beginner' },
    segments: [straight, { kind: 'descent', turns: 30 }, straight],
  });
  const [usual] = analyzeRide(samples).runs;

  test.each([
    ['when its fixes are stamped 10 s late', (fix) => ({ t: fix.t + 10_000 })],
    [
      'when it has no speeds, and its track steps aside',
      (fix) => ({ speedMs: null, lat: fix.lat - (fix.t > truth.startT + 60_000 ? 0.0003 : 0) }),
    ],
  ])('%s', (_, change) => {
    const [run] = analyzeRide({ ...samples, fixes: samples.fixes.map((fix) => ({ ...fix, ...change(fix) })) }).runs;
    expect(directions(run)).toEqual(directions(usual));
    expect(Math.abs(run.gRank - usual.gRank)).toBeLessThanOrEqual(1);
  });
});

test('turns are found from a gyroscope read at 10 Hz in a loose pocket, with no attitude', () => {
  const matches = [1, 2, 3].map(
    (seed) =>
      ride({
        seed,
        rider: { level: 'intermediate' },
        phone: { vibration: 3 },
        sensors: { rateHz: 10, hasAttitude: false },
      }).match,
  );
  expect(f1Of(matches)).toBeGreaterThanOrEqual(0.95);
});

test('a brief counter-swing is part of its long turn', () => {
  const turns = ['left', 'right', 'left', 'right', 'left', 'right'].flatMap((direction) => {
    const half = { direction, durationMs: 2300, peakLatG: 0.55 };
    return [half, { durationMs: 1000, peakLatG: 0.28 }, half];
  });
  const run = ride({ seed: 17, segments: [{ kind: 'descent', turns }] });
  expect(directions(run)).toEqual(['left', 'right', 'left', 'right', 'left', 'right']);
});

test('turns to both sides are found, at their own g, while the rider bears one way', () => {
  const even = Array(10).fill({ durationMs: 1500, peakLatG: 0.5 });
  const bearing = Array.from({ length: 10 }, (_, i) => ({
    durationMs: i % 2 ? 1200 : 2000,
    peakLatG: i % 2 ? 0.3 : 0.6,
  }));
  const { match } = ride({ seed: 18, segments: [{ kind: 'descent', turns: [...even, ...bearing, ...even] }] });
  expect(f1Of([match])).toBe(1);
  const weak = match.hits.filter(({ known }) => known.peakLatG === 0.3);
  expect(median(weak, ({ found }) => found.peakLatG)).toBeCloseTo(0.3, 1);
});

test('10 Hz in a loose pocket moves an expert’s G-Rank by at most 3', () => {
  for (const seed of [100, 101, 102, 103]) {
    const gRankAt = (rateHz) =>
      ride({ seed, rider: { level: 'expert' }, phone: { vibration: 3 }, sensors: { rateHz } }).gRank;
    expect(Math.abs(gRankAt(10) - gRankAt(50))).toBeLessThanOrEqual(3);
  }
});

test('an attitude that is all zeros counts as none, and the gyroscope finds the turns', () => {
  const { samples } = simulateRide({ segments: [{ kind: 'descent', turns: 12 }] });
  const motion = samples.motion.map((value, i) => (i % MOTION_STRIDE < MOTION_QUAT ? value : 0));
  expect(analyzeSingleRun({ ...samples, motion }).turnCount).toBe(12);
});
