import { describe, expect, it } from 'vitest';
import { analyzeRide, measureTrack, unbrokenParts, type Fix, type RideSamples } from '../src';
import type { Segment } from '../src/simulator';
import { METRES_PER_DEG } from '../src/track/geo';
import { changeFixes, expectWithin, rest, ride } from './rides';

const noMotion = { hasMotion: false };
const positionsOnly = (samples: RideSamples) => changeFixes(samples, 0, Infinity, () => ({ speedMs: null }));
const moved = (northM: number) => (fix: Fix) => ({ lat: fix.lat + northM / METRES_PER_DEG });

function onlyRun(samples: RideSamples) {
  const { runs } = analyzeRide(samples);
  expect(runs).toHaveLength(1);
  return runs[0];
}

describe('faults in a 20 m/s run', () => {
  const { samples } = ride([rest(20), { kind: 'descent', speedMs: 20, durationS: 90 }, rest(20)], {
    sensors: { ...noMotion, hasBarometer: false },
  });
  const clean = onlyRun(samples);

  it.each([
    ["the receiver's speed", samples],
    ['positions only', positionsOnly(samples)],
  ])('one displaced fix that implies 42 m/s changes nothing, given %s', (_, given) => {
    const ahead = changeFixes(given, 60, 1, moved(-22));
    const aside = changeFixes(given, 60, 1, ({ lon }) => ({ lon: lon + 50 / METRES_PER_DEG }));
    for (const run of [onlyRun(ahead), onlyRun(aside)]) {
      expectWithin(run.maxSpeedMs, 20, 0.06);
      expectWithin(run.distanceM, clean.distanceM, 0.002);
    }
  });

  it.each([1, 3, 12])('%i fixes that are 2 km off are dropped', (count) => {
    const run = onlyRun(changeFixes(samples, 60, count, moved(2000)));
    expect(run.points).toHaveLength(clean.points.length - count);
    expectWithin(run.distanceM, clean.distanceM, 0.01);
  });

  it('a first fix that is 50 km off does not reject the good ones', () => {
    expect(onlyRun(changeFixes(samples, 0, 1, moved(50_000)))).toEqual(clean);
  });

  it('fixes less accurate than 25 m are dropped, and those of 25 m or unknown accuracy kept', () => {
    const count = (hAccM: number | null) => onlyRun(changeFixes(samples, 60, 5, () => ({ hAccM }))).points.length;
    expect([25.1, 25, null].map(count)).toEqual([-5, 0, 0].map((change) => clean.points.length + change));
  });

  it.each([1, 3])("a burst of %i s in the receiver's speed is not the max speed", (count) => {
    const run = onlyRun(changeFixes(samples, 60, count, () => ({ speedMs: 40 })));
    expectWithin(run.maxSpeedMs, clean.maxSpeedMs, 0.02);
    expect(run.points.filter(({ speedMs }) => speedMs === null)).toHaveLength(count);
  });

  it.each<[string, number, (fix: Fix) => Partial<Fix>]>([
    ['steps up by 48 m for three fixes', 3, ({ altM }) => ({ altM: altM! + 48 })],
    ['steps down by 48 m for three fixes', 3, ({ altM }) => ({ altM: altM! - 48 })],
    ['reads 0 once', 1, () => ({ altM: 0 })],
  ])('totals hold when the altitude %s', (_, count, change) => {
    for (const from of [8, 22, 60, 110]) {
      const run = onlyRun(changeFixes(samples, from, count, change));
      expectWithin(run.verticalM, clean.verticalM, 0.015);
      expectWithin(run.distanceM, clean.distanceM, 0.002);
    }
  });

  it.each([6, 20, 999])(
    'altitudes 2,000 m too low for %i fixes add nothing, and each step costs under 10 s of descent',
    (count) => {
      const tenSecondsM = (10_000 * clean.verticalM) / (clean.endedAt - clean.startedAt);
      for (const from of [22, 60, 110]) {
        const run = onlyRun(changeFixes(samples, from, count, ({ altM }) => ({ altM: altM! - 2000 })));
        expect(run.verticalM).toBeLessThanOrEqual(1.01 * clean.verticalM);
        expect(run.verticalM).toBeGreaterThanOrEqual(clean.verticalM - 2 * tenSecondsM);
      }
    },
  );

  it('a series of altitudes that read 0 adds no vertical', () => {
    const run = onlyRun(changeFixes(samples, 60, 20, () => ({ altM: 0 })));
    expectWithin(run.verticalM, clean.verticalM, 0.01);
  });

  it('fixes without an altitude are kept, and leave the totals as they were', () => {
    const run = onlyRun(changeFixes(samples, 60, 15, () => ({ altM: null })));
    expect(run.points).toHaveLength(clean.points.length);
    expectWithin(run.verticalM, clean.verticalM, 0.005);
  });

  it('one mocked fix marks the run', () => {
    expect(clean.quality.mocked).toBe(false);
    expect(onlyRun(changeFixes(samples, 60, 1, () => ({ mocked: true }))).quality.mocked).toBe(true);
  });

  it('stored points are short, and give the stored figures again', () => {
    const stored = JSON.parse(JSON.stringify(clean));
    expect(stored).toEqual(clean);
    expect(clean).toMatchObject(measureTrack(stored.points));
    expect(JSON.stringify(clean.points)).not.toMatch(/\.\d{7}/);
  });

  it('times are whole milliseconds', () => {
    const run = onlyRun(changeFixes(samples, 0, Infinity, ({ t }) => ({ t: t + 0.37 })));
    expect([run.startedAt, run.endedAt, ...run.points.map(({ t }) => t)].every(Number.isInteger)).toBe(true);
  });
});

describe('altitude', () => {
  const half: Segment = { kind: 'descent', verticalM: 150 };
  const withFlat: Segment[] = [rest(20), half, { kind: 'flat', durationS: 60 }, half, rest(20)];

  it.each([1, 2, 3, 4])('±3 m of barometer flutter and a flat leave the vertical within 3 % (seed %i)', (seed) => {
    const { runs, truth } = ride(withFlat, { seed, sensors: { ...noMotion, barometerFlutterM: 3 } });
    expect(runs).toHaveLength(1);
    expectWithin(runs[0].verticalM, truth.descents[0].verticalM, 0.03);
  });

  it.each([1, 2, 3, 4])('one track has the same vertical within 5 % with and without a barometer (seed %i)', (seed) => {
    // GPS altitude is some metres out at each end, whatever the drop. On 300 m that alone passes 5 % once in 60 rides.
    const { samples, runs } = ride([half, half, ...withFlat.slice(2)], { seed, sensors: noMotion });
    const byGps = onlyRun({ ...samples, pressure: [] });
    expect([runs[0].quality.altitudeSource, byGps.quality.altitudeSource]).toEqual(['barometer', 'gps']);
    expectWithin(byGps.verticalM, runs[0].verticalM, 0.05);
    expect(Math.abs(byGps.points[0].altM - runs[0].points[0].altM)).toBeLessThan(12);
  });

  it('a barometer that stops mid-run and comes back leaves no step', () => {
    const { samples, runs } = ride(withFlat, { sensors: noMotion });
    const pressure = samples.pressure.filter((_, i) => i < 50 || i > 90);
    expectWithin(onlyRun({ ...samples, pressure }).verticalM, runs[0].verticalM, 0.03);
  });

  it('a 3 hPa pulse of 2 s makes no run and no vertical', () => {
    const satOn = (samples: RideSamples) => ({
      ...samples,
      pressure: samples.pressure.map((p, i) => (i === 50 || i === 51 ? { ...p, pressureHpa: p.pressureHpa + 3 } : p)),
    });
    const skating = ride([{ kind: 'skate', durationS: 120 }], { sensors: noMotion });
    expect(analyzeRide(satOn(skating.samples)).segments.filter(({ isDescent }) => isDescent)).toEqual([]);
    const skiing = ride(withFlat, { sensors: noMotion });
    expect(onlyRun(satOn(skiing.samples)).verticalM).toBeCloseTo(skiing.runs[0].verticalM, 0);
  });

  it('a real rise within a run is descended twice', () => {
    const { runs, truth } = ride([half, { kind: 'sidestep', durationS: 30, verticalM: 9 }, half], {
      sensors: noMotion,
    });
    expectWithin(runs[0].verticalM, truth.descents[0].verticalM + truth.descents[1].verticalM, 0.01);
  });
});

describe('a gap in the fixes', () => {
  const leg: Segment = { kind: 'descent', durationS: 60 };

  it.each([20, 100])('of %i s is part of the run when the rider descended through it', (outageS) => {
    const sensors = { ...noMotion, gpsOutages: [{ fromS: 40, toS: 40 + outageS }] };
    const { runs, truth } = ride([{ kind: 'descent', durationS: 180 }], { sensors });
    expect(runs).toHaveLength(1);
    expectWithin(runs[0].verticalM, truth.descents[0].verticalM, 0.02);
    expectWithin(runs[0].quality.fixGapMs, outageS * 1000, 0.1);
    expect(unbrokenParts(runs[0].points)).toHaveLength(2);
  });

  it('is a rest when the rider stayed put', () => {
    const { runs } = ride([leg, rest(100), leg], { sensors: { ...noMotion, gpsOutages: [{ fromS: 72, toS: 165 }] } });
    expect(runs.map((run) => run.quality.fixGapMs)).toEqual([0, 0]);
  });

  it('is left out when it hides the foot of the lift', () => {
    const sensors = { ...noMotion, gpsOutages: [{ fromS: 40, toS: 100 }] };
    const { runs, truth } = ride([{ kind: 'descent', durationS: 70 }, { kind: 'lift' }], { sensors });
    expect(runs).toHaveLength(1);
    expect(runs[0].endedAt).toBeLessThan(truth.descents[0].endT);
  });

  it('is no run when it hides a whole gondola ride down', () => {
    const gondola: Segment = { kind: 'lift', type: 'gondola', verticalM: -300 };
    const sensors = { ...noMotion, gpsOutages: [{ fromS: 22, toS: 175 }] };
    expect(ride([rest(20), gondola, rest(60)], { sensors }).runs).toEqual([]);
  });
});
