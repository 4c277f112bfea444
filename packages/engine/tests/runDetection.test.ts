import { describe, expect, it } from 'vitest';
import { analyzeRide, analyzeSingleRun, sliceSamples } from '../src';
import { simulateDay, type Segment } from '../src/simulator';
import { changeFixes, expectWithin, kinds, rest, ride } from './rides';

const descent = (durationS: number): Segment => ({ kind: 'descent', durationS });

describe.each([
  ['a barometer', { hasBarometer: true }],
  ['GPS altitude alone', { hasBarometer: false }],
])('with %s', (_, altitude) => {
  const withMotion = { sensors: { ...altitude, rateHz: 10 } };
  const noMotion = { sensors: { ...altitude, hasMotion: false } };

  it('dates each run of a day from pushing off to stopping', () => {
    const { samples, truth } = simulateDay({ runs: 4, ...noMotion });
    const day = analyzeRide(samples);
    const { runs } = day;
    expect(runs).toHaveLength(4);
    expect(kinds(day).filter((kind) => kind !== 'lift')).toEqual(['run', 'run', 'run', 'run']);
    truth.descents.forEach((real, i) => {
      expect(Math.abs(runs[i].startedAt - real.startT)).toBeLessThan(3000);
      expect(Math.abs(runs[i].endedAt - real.endT)).toBeLessThan(4000);
      expectWithin(runs[i].distanceM, real.distanceM, 0.03);
      expectWithin(runs[i].verticalM, real.verticalM, 0.05);
      expectWithin(runs[i].maxSpeedMs, real.maxSpeedMs, 0.05);
    });
  });

  it('makes no run of 5 minutes on a lift', () => {
    const found = ride([rest(20), { kind: 'lift', durationS: 300 }, rest(20)], withMotion);
    expect(found.segments).toMatchObject([
      { kind: 'rest' },
      { kind: 'lift', isDescent: false },
      { kind: 'rest', isDescent: false },
    ]);
  });

  it('counts only the 1 km descent after 5 minutes up a lift', () => {
    const { runs } = ride([{ kind: 'lift', durationS: 300, speedMs: 5 }, descent(112)], noMotion);
    expect(runs).toHaveLength(1);
    expectWithin(runs[0].distanceM, 1000, 0.05);
  });

  it("keeps a tram's 10 m/s out of the max speed of a 7 m/s run", () => {
    const tram: Segment = { kind: 'lift', type: 'tram', speedMs: 10, durationS: 120 };
    const { runs } = ride([tram, { kind: 'descent', speedMs: 7, durationS: 90 }, tram], noMotion);
    expect(runs).toHaveLength(1);
    expectWithin(runs[0].maxSpeedMs, 7, 0.05);
  });

  it.each<[string, Segment]>([
    ['a cable car across a valley', { kind: 'lift', type: 'cableCar', verticalM: 150 }],
    ['a gondola at 7 m/s across one', { kind: 'lift', type: 'cableCar', speedMs: 7, verticalM: 210 }],
    ['a gondola 500 m down', { kind: 'lift', type: 'gondola', verticalM: -500 }],
    ['a gondola down that halts on the way', { kind: 'lift', type: 'gondola', verticalM: -300, stopS: 20 }],
    ['a short chair down', { kind: 'lift', verticalM: -50 }],
  ])('calls %s a ride', (_name, segment) => {
    for (const options of [withMotion, noMotion]) {
      const found = ride([rest(20), segment, rest(20)], options);
      expect(kinds(found)).toEqual(['lift']);
    }
  });

  it('finds the run that follows straight on from a chair down', () => {
    const { runs, truth } = ride([{ kind: 'lift', verticalM: -200 }, descent(60)], withMotion);
    expect(runs).toHaveLength(1);
    expectWithin(runs[0].verticalM, truth.descents[0].verticalM, 0.1);
  });

  it('makes one lift of a chair that stops for 90 s and swings', () => {
    expect(kinds(ride([{ kind: 'lift', stopS: 90 }], withMotion))).toEqual(['lift']);
  });

  it.each([
    [15_000, 900],
    [3000, 180],
  ])('calls a drive of %i m down hairpins a ride', (distanceM, verticalM) => {
    const found = ride([{ kind: 'drive', distanceM, verticalM }], noMotion);
    expect(found.runs).toEqual([]);
    expect(kinds(found)).toEqual(['vehicle']);
  });

  it('calls a drive down a steep road a ride when the phone is calm', () => {
    expect(kinds(ride([{ kind: 'drive', distanceM: 2000, verticalM: 260 }], withMotion))).toEqual(['vehicle']);
  });

  it('counts a straight cat track, with or without motion', () => {
    const catTrack: Segment = { kind: 'descent', turns: 0, grade: 0.08, speedMs: 8, durationS: 200 };
    for (const options of [withMotion, noMotion]) expect(ride([catTrack], options).runs).toHaveLength(1);
  });

  it('calls a straight nursery descent practice, and not a ride', () => {
    const nursery: Segment = { kind: 'descent', turns: 0, verticalM: 22, speedMs: 4, grade: 0.16 };
    expect(kinds(ride([rest(20), nursery, rest(60)], noMotion))).toEqual(['practice']);
  });

  it.each([
    [71, 0.755],
    [89, 0.895],
  ])('cuts no ride out of gentle turns (seed %i)', (seed, form) => {
    const found = analyzeRide(simulateDay({ runs: 4, seed, form, ...noMotion }).samples);
    expect(found.segments.filter(({ isDescent }) => isDescent).map(({ kind }) => kind)).toEqual(Array(4).fill('run'));
  });

  it('tells linked turns down the fall line from a gondola by positions alone', () => {
    const { samples } = ride([descent(120)], noMotion);
    const fixes = samples.fixes.map((fix) => ({ ...fix, speedMs: null, courseDeg: null }));
    expect(analyzeRide({ ...samples, fixes }).runs).toHaveLength(1);
  });

  it.each<[string, Segment]>([
    ['sidestepping 6 m uphill', { kind: 'sidestep', durationS: 30, verticalM: 6 }],
    ['coasting 12 m up a counter-slope', { kind: 'counterSlope', verticalM: 12 }],
    ['a halt of 30 s', rest(30)],
    ['a fall', { kind: 'fall' }],
    ['a long flat', { kind: 'flat', durationS: 90 }],
  ])('keeps one run through %s', (_name, between) => {
    const fast: Segment = { kind: 'descent', durationS: 40, level: 'expert', speedMs: 17 };
    expect(ride([fast, between, fast], noMotion).runs).toHaveLength(1);
  });

  it('ends a run after 45 s of rest', () => {
    expect(ride([descent(40), rest(50), descent(40)], noMotion).runs).toHaveLength(2);
  });

  it("keeps a beginner's first few turns before a halt", () => {
    const firstTurns: Segment = { kind: 'descent', level: 'beginner', turns: 2, grade: 0.2 };
    const { runs, truth } = ride([firstTurns, rest(15), descent(40)], { ...noMotion, seed: 2 });
    expect(runs[0].startedAt).toBeLessThan(truth.descents[0].startT + 3000);
  });

  it('counts 32 laps of a 60 m hill on a rope tow, with no waiting', () => {
    const lap: Segment[] = [
      { kind: 'lift', type: 'ropeTow', speedMs: 1.2, verticalM: 60 },
      { kind: 'descent', level: 'beginner', verticalM: 60 },
    ];
    const { runs } = ride(Array.from({ length: 32 }, () => lap).flat(), noMotion);
    expect(runs).toHaveLength(32);
    expectWithin(runs.reduce((sumM, run) => sumM + run.verticalM, 0) / 32, 60, 0.06);
  });

  it.each<[string, Segment]>([
    ['too slow', { kind: 'descent', speedMs: 2, turnMs: 5000, peakLatG: 0.08, grade: 0.2, verticalM: 40 }],
    ['too low', { kind: 'descent', level: 'beginner', verticalM: 20 }],
    ['too short', { kind: 'descent', level: 'expert', verticalM: 45 }],
  ])('calls a descent that is %s practice', (_name, segment) => {
    const found = ride([rest(20), segment, rest(60)], withMotion);
    expect(found.runs).toEqual([]);
    expect(kinds(found)).toEqual(['practice']);
  });

  it('finds nothing in walking and standing about', () => {
    const found = ride([rest(300), { kind: 'walk', durationS: 300 }], noMotion);
    expect(kinds(found)).toEqual([]);
  });
});

it('ends a run at a marked break in the recording, though the fix after it is unusable', () => {
  const { samples, truth } = ride([descent(120)], { sensors: { hasMotion: false } });
  const { runs } = analyzeRide(changeFixes(samples, 60, 1, () => ({ resumed: true, hAccM: 80 })));
  expect(runs).toMatchObject([{ endedAt: truth.startT + 59_000 }, { startedAt: truth.startT + 61_000 }]);
});

describe('a clip from the middle of a descent', () => {
  const { samples, truth } = ride([descent(120)], { sensors: { rateHz: 25 } });
  const [fromT, toT] = [truth.startT + 30_000, truth.startT + 80_000];
  const clip = sliceSamples(samples, fromT, toT + 1);

  it('is one run from end to end', () => {
    expect(analyzeRide(clip).runs).toMatchObject([{ startedAt: fromT, endedAt: toT }]);
  });

  it('is taken whole as a single run, also without fixes', () => {
    const run = analyzeSingleRun({ ...clip, fixes: [], pressure: [] });
    expect(run).toMatchObject({ startedAt: fromT, endedAt: toT, points: [], distanceM: 0, maxSpeedMs: 0 });
    expect(run?.turnCount).toBeGreaterThan(15);
  });

  it('is no single run when it is empty', () => {
    expect(analyzeSingleRun(sliceSamples(samples, 0, 1))).toBeNull();
  });
});
