// A simulated twin of each kind of fault that real recordings have.
import { describe, expect, it } from 'vitest';
import { analyzeRide, type Fix, type RideSamples } from '../src';
import type { Segment } from '../src/simulator';
import { METRES_PER_DEG } from '../src/track/geo';
import { changeFixes, expectWithin, kinds, rest, ride } from './rides';

const gpsAlone = { sensors: { hasMotion: false, hasBarometer: false } };
const withMotion = { sensors: { rateHz: 10 } };
const descent = (durationS: number, speedMs = 12): Segment => ({ kind: 'descent', durationS, speedMs });
const everyFix = (samples: RideSamples, change: (fix: Fix) => Partial<Fix>) =>
  changeFixes(samples, 0, Infinity, change);
const asGpx = (samples: RideSamples) => everyFix(samples, () => ({ speedMs: null, courseDeg: null }));

describe('bad readings', () => {
  const { samples, runs } = ride([rest(30), descent(140), rest(60)], gpsAlone);
  const [clean] = runs;
  const onlyRun = (changed: RideSamples) => {
    const day = analyzeRide(changed);
    expect(kinds(day)).toEqual(['run']);
    return day.runs[0];
  };

  it.each([20, 45, 90])('an altitude that is held for %i s at a time keeps the vertical', (heldS) => {
    const fixes = samples.fixes.map((fix, i) => ({ ...fix, altM: samples.fixes[i - (i % heldS)].altM }));
    expectWithin(onlyRun({ ...samples, fixes }).verticalM, clean.verticalM, 0.05);
  });

  it.each([48, -48])('an altitude that is %i m off for 10 or 30 fixes adds nothing', (offM) => {
    for (const count of [10, 30]) {
      const run = onlyRun(changeFixes(samples, 70, count, ({ altM }) => ({ altM: altM! + offM })));
      expectWithin(run.verticalM, clean.verticalM, 0.02);
    }
  });

  it.each([34, 90])('a spike of 100 m at fix %i that fades over 25 s adds nothing', (from) => {
    const spikeT = samples.fixes[from].t;
    const run = onlyRun(changeFixes(samples, from, 25, ({ t, altM }) => ({ altM: altM! + 100 - (t - spikeT) / 250 })));
    expectWithin(run.verticalM, clean.verticalM, 0.03);
  });

  it.each([1, 3])('a phone pressed by 3 hPa for 10 s, which takes %i s to come on, adds nothing', (rampS) => {
    const {
      samples: sensed,
      runs: [unpressed],
    } = ride([rest(30), descent(140, 6), rest(60)], { sensors: { hasMotion: false } });
    const pressedHpa = (i: number) => 3 * Math.max(0, Math.min(1, (i - 80) / rampS, (90 + rampS - i) / rampS));
    const pressure = sensed.pressure.map((reading, i) => ({
      ...reading,
      pressureHpa: reading.pressureHpa + pressedHpa(i),
    }));
    expectWithin(onlyRun({ ...sensed, pressure }).verticalM, unpressed.verticalM, 0.01);
  });

  it('a barometer that hangs on one value gives way to GPS', () => {
    const pressure = samples.fixes.map(({ t }) => ({ t, pressureHpa: 800 }));
    const run = onlyRun({ ...samples, pressure });
    expectWithin(run.verticalM, clean.verticalM, 0.1);
    expect(run.quality.altitudeSource).toBe('gps');
  });

  it('a speed that is always 0 is unknown', () => {
    const run = onlyRun(everyFix(samples, () => ({ speedMs: 0 })));
    expectWithin(run.verticalM, clean.verticalM, 0.1);
    expectWithin(run.maxSpeedMs, clean.maxSpeedMs, 0.15);
  });

  it('a course that is always 0 does not turn a gondola going down into a run', () => {
    const gondola = ride([rest(30), { kind: 'lift', type: 'gondola', verticalM: -300 }, rest(60)], gpsAlone).samples;
    expect(kinds(analyzeRide(everyFix(gondola, () => ({ courseDeg: 0 }))))).toEqual(['lift']);
  });

  it('a position that catches up by 30 m in two steps is not the max speed', () => {
    const ahead = (shiftM: number) => (fix: Fix) => ({ lat: fix.lat - shiftM / METRES_PER_DEG });
    const sparse = asGpx({ ...samples, fixes: samples.fixes.filter((_, i) => i % 2 === 0) });
    const run = onlyRun(changeFixes(changeFixes(sparse, 40, Infinity, ahead(12)), 41, Infinity, ahead(18)));
    expect(run.maxSpeedMs).toBeLessThan(1.3 * clean.maxSpeedMs);
  });

  it("the receiver's lone reading between two silences is not the max speed", () => {
    const fixes = changeFixes(samples, 80, 1, () => ({ speedMs: 21 })).fixes.filter(
      (_, i) => i === 80 || i < 73 || i > 98,
    );
    expectWithin(onlyRun({ ...samples, fixes }).maxSpeedMs, clean.maxSpeedMs, 0.03);
  });

  it('a position that leaps by 1.3 km is a gap, and adds no distance', () => {
    const { samples: slow, truth } = ride([descent(150, 4)], gpsAlone);
    const leapt = changeFixes(slow, 70, Infinity, ({ lat }) => ({ lat: lat - 1300 / METRES_PER_DEG }));
    const day = analyzeRide(leapt);
    expect(kinds(day)).toContain('gap');
    expect(day.segments.reduce((sumM, { distanceM }) => sumM + distanceM, 0)).toBeLessThan(truth.descents[0].distanceM);
  });
});

describe('slow skiing', () => {
  const plough = (speedMs: number): Segment => ({
    kind: 'descent',
    speedMs,
    turnMs: 5000,
    peakLatG: 0.06,
    durationS: 55,
    grade: 0.2,
  });

  it.each([1, 2, 3])('that is nearly straight and steady is a run, by positions alone (seed %i)', (seed) => {
    const { samples } = ride([rest(20), plough(3.5), plough(4.2), plough(5), rest(20)], { ...gpsAlone, seed });
    const meandering = everyFix(asGpx(samples), ({ t, lon }) => ({ lon: lon + 0.00012 * Math.sin(t / 20_000) }));
    expect(kinds(analyzeRide(meandering))).toEqual(['run']);
  });

  it('in pieces too small to be runs is practice, with its figures', () => {
    const piece: Segment[] = [{ kind: 'descent', level: 'beginner', verticalM: 18 }, rest(70)];
    const { segments, runs, truth } = ride([...piece, ...piece, ...piece], withMotion);
    const practice = segments.filter(({ kind }) => kind === 'practice');
    expect([runs.length, practice.length]).toEqual([0, 3]);
    practice.forEach(({ verticalM, turnCount }, i) => {
      expectWithin(verticalM, truth.descents[i].verticalM, 0.1);
      expect(turnCount).toBeGreaterThan(0);
    });
  });
});

describe('lifts', () => {
  it('a level tow between two pistes is a lift', () => {
    const tow: Segment = { kind: 'lift', type: 'ropeTow', speedMs: 2.2, durationS: 240, verticalM: 2 };
    expect(kinds(ride([descent(50), tow, descent(50)], gpsAlone))).toEqual(['run', 'lift', 'run']);
  });

  it('one whose altitude is still settling from 250 m too high is no run', () => {
    const { samples, truth } = ride([{ kind: 'lift', type: 'gondola', durationS: 200 }], gpsAlone);
    const settling = everyFix(samples, ({ t, altM }) => ({
      altM: altM! + Math.max(0, 250 - (t - truth.startT) / 200),
    }));
    expect(kinds(analyzeRide({ ...settling, fixes: settling.fixes.slice(8) }))).toEqual(['lift']);
  });

  it.each([
    ['chair', 'shake', 0.7],
    ['chair', 'twist', 0.4],
    ['gondola', 'shake', 0.65],
    ['gondola', 'shake', 2],
  ] as const)('a %s down stays one when the passenger gives the phone a %s at %f Hz', (type, kind, rateHz) => {
    for (const verticalM of [-90, -300]) {
      const lift: Segment = { kind: 'lift', type, verticalM, handling: { kind, rateHz } };
      expect(kinds(ride([rest(20), lift, rest(20)], withMotion))).toEqual(['lift']);
    }
  });
});

it.each([
  ['a shuttle leg under 1 km', 900, 70],
  ['a car at 16 %', 2000, 320],
])('%s with the phone lying still is a vehicle', (_name, distanceM, verticalM) => {
  expect(kinds(ride([rest(20), { kind: 'drive', distanceM, verticalM }, rest(60)], withMotion))).toEqual(['vehicle']);
});
