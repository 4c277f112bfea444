import { describe, expect, it } from 'vitest';
import { analyzeRide, MOTION_ACC, MOTION_STRIDE, sliceSamples, type RideSamples } from '../src';
import type { Descent, Segment } from '../src/simulator';
import { changeFixes, expectWithin, kinds, rest, ride } from './rides';

const straight = (more: Partial<Descent> = {}): Segment => ({ kind: 'descent', turns: 0, durationS: 90, ...more });
const turning: Segment = { kind: 'descent', speedMs: 7, durationS: 40 };
const gondolaDown: Segment = { kind: 'lift', type: 'gondola', verticalM: -300 };
const noMotion = { sensors: { hasMotion: false } };

function expectOneWholeRun(day: ReturnType<typeof ride>) {
  expect(kinds(day)).toEqual(['run']);
  expectWithin(day.runs[0].verticalM, day.truth.descents[0].verticalM, 0.05);
}

function expectOnlyRides(samples: RideSamples) {
  expect(kinds(analyzeRide(samples)).filter((kind) => kind !== 'gap')).toEqual(['lift']);
}

describe.each(['thigh', 'chest'] as const)('the snow shakes a %s pocket enough to keep', (pocket) => {
  it.each<[string, Segment]>([
    ['a slow, straight glide', straight({ speedMs: 3.5, grade: 0.2 })],
    ['a short one', straight({ speedMs: 4, grade: 0.25, durationS: 45 })],
    ['a fast one', straight()],
    ['small turns that GPS cannot see', { kind: 'descent', speedMs: 5, turnMs: 1000, peakLatG: 0.2, durationS: 90 }],
    ['a long, fast cat track', straight({ speedMs: 8, grade: 0.08, durationS: 200 })],
  ])('%s', (_name, segment) => {
    expectOneWholeRun(ride([rest(20), segment, rest(20)], { phone: { pocket }, sensors: { rateHz: 10 } }));
  });
});

describe('with no motion, a dead straight and steady descent is a run', () => {
  it('when it starts and stops harder than a cable may', () => {
    for (const durationS of [45, 90]) expectOneWholeRun(ride([rest(20), straight({ durationS }), rest(20)], noMotion));
  });

  it.each([
    [5, 70],
    [9, 150],
  ])('when the rider turns into it and out of it at %i m/s, and it lasts %i s', (speedMs, durationS) => {
    const turns: Segment = { kind: 'descent', level: 'beginner', speedMs, durationS: 40 };
    expectOneWholeRun(ride([rest(20), turns, straight({ speedMs, durationS }), turns, rest(20)], noMotion));
  });

  it('when the air alone could hold the rider at that speed', () => {
    const { samples, truth } = ride([straight({ speedMs: 12, grade: 0.17, durationS: 120 })], noMotion);
    expect(analyzeRide(sliceSamples(samples, truth.startT + 20_000, truth.endT - 20_000)).runs).toHaveLength(1);
  });
});

describe('a ride down stays a ride', () => {
  it('when the passenger fidgets for most of it', () => {
    const { samples } = ride([rest(20), gondolaDown, rest(20)], { sensors: { rateHz: 10 } });
    const motion = samples.motion.map((value, i) => {
      const row = Math.floor(i / MOTION_STRIDE);
      const isForce = i % MOTION_STRIDE >= MOTION_ACC && i % MOTION_STRIDE < MOTION_ACC + 3;
      return isForce && row % 400 < 300 ? value * (1 + 0.2 * Math.sin(row)) : value;
    });
    expectOnlyRides({ ...samples, motion });
  });

  it('when the roofs of both stations hide its slowing down', () => {
    const { samples, truth } = ride([rest(20), gondolaDown, rest(20)], noMotion);
    const { startT, endT } = truth.segments[1];
    const fixes = samples.fixes.filter(({ t }) => Math.abs(t - startT - 5000) > 8000 && Math.abs(t - endT) > 15_000);
    expectOnlyRides({ ...samples, fixes });
  });

  it('when the receiver drops to 0 m/s on the way', () => {
    const { samples } = ride([rest(20), gondolaDown, rest(20)], noMotion);
    const fixes = samples.fixes.map((fix, i) => (i % 25 === 0 ? { ...fix, speedMs: 0 } : fix));
    expectOnlyRides({ ...samples, fixes });
  });

  it('to its station, when reception is poor for its last minute', () => {
    const { samples } = ride([rest(20), gondolaDown, rest(20)], noMotion);
    expectOnlyRides(changeFixes(samples, 100, 200, ({ t, lon }) => ({ lon: lon + 0.00016 * Math.sin(t / 3000) })));
  });

  it('in a tram at 12 m/s', () => {
    expectOnlyRides(ride([rest(20), { ...gondolaDown, type: 'tram', speedMs: 12, verticalM: -600 }], noMotion).samples);
  });

  it('between two runs, with no wait at either station', () => {
    expect(kinds(ride([turning, gondolaDown, turning], noMotion))).toEqual(['run', 'lift', 'run']);
  });
});
