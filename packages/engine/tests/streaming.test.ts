import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  analyzeRide,
  createRideEngine,
  joinSamples,
  MOTION_STRIDE,
  sliceSamples,
  type DerivedDay,
  type RideSamples,
} from '../src';
import { changeFixes, expectWithin, feed, inBatches, rest, ride } from './rides';

const laps = ride(
  [
    rest(15),
    { kind: 'descent', durationS: 70 },
    rest(10),
    { kind: 'lift', durationS: 200 },
    { kind: 'descent', durationS: 50 },
    rest(150),
    { kind: 'descent', durationS: 40 },
  ],
  { sensors: { rateHz: 10 } },
);
const { samples, truth } = laps;
const inOrder = { segments: laps.segments, runs: laps.runs };
const seconds = inBatches(laps, 1000);
const tens = inBatches(laps, 10_000);

describe('the same runs come out', () => {
  it('as there were descents, each with a G-Rank', () => {
    expect(inOrder.runs.map(({ gRank }) => gRank !== null)).toEqual([true, true, true]);
  });

  it('for any batching', () => {
    const cutsMs = fc.array(fc.integer({ min: 0, max: truth.endT - truth.startT }), { maxLength: 200, size: 'max' });
    fc.assert(
      fc.property(cutsMs, (cuts) => {
        const times = [0, ...cuts.sort((a, b) => a - b).map((ms) => truth.startT + ms), Infinity];
        expect(feed(times.slice(1).map((toT, i) => sliceSamples(samples, times[i], toT)))).toEqual(inOrder);
      }),
      { seed: 1, numRuns: 12 },
    );
    expect(feed(seconds)).toEqual(inOrder);
  });

  it.each([
    ['fixes', 10],
    ['fixes', 118],
    ['motion', 25],
    ['pressure', 25],
  ] as const)('when %s are late by %i s', (stream, lateS) => {
    const batches = Array.from({ length: seconds.length + lateS }, (_, i) => ({
      ...seconds[i],
      [stream]: seconds[i - lateS]?.[stream],
    }));
    expect(feed(batches)).toEqual(inOrder);
  });

  it('when batches of fixes are repeated, reversed and swapped in threes', () => {
    const swapped = (i: number) => tens[i - (i % 3) + 2 - (i % 3)]?.fixes ?? [];
    const batches = [...tens, {}, {}].map((batch, i) => ({
      ...batch,
      fixes: [...swapped(i).slice().reverse(), ...swapped(i), ...(tens[i - 9]?.fixes ?? [])],
    }));
    expect(feed(batches)).toEqual(inOrder);
  });
});

it('20 s without fixes leave the turns and the G-Rank as they were', () => {
  const [run] = analyzeRide({ ...samples, fixes: samples.fixes.filter((_, i) => i < 40 || i >= 60) }).runs;
  // The speed has a small say in how the signals are weighed, and so in the last milliseconds of an edge.
  expect(run.turns.map(({ startT }) => startT)).toEqual(
    inOrder.runs[0].turns.map(({ startT }) => expect.closeTo(startT, -1)),
  );
  expect(Math.abs(run.gRank! - inOrder.runs[0].gRank!)).toBeLessThanOrEqual(1);
});

describe('as time passes', () => {
  it('a run is returned within 55 s of its end', () => {
    const delaysMs: number[] = [];
    feed(seconds, (_, { runs }, i) => delaysMs.push(...runs.map((run) => truth.startT + i * 1000 - run.endedAt)));
    expect(delaysMs).toHaveLength(2);
    expect(Math.max(...delaysMs)).toBeLessThan(55_000);
  });

  it('a rider who steps straight onto the lift has the run within 35 s', () => {
    const lap = ride([{ kind: 'descent' }, { kind: 'lift', durationS: 60 }], { sensors: { rateHz: 10 } });
    const delaysMs: number[] = [];
    feed(inBatches(lap, 1000), (_, { runs }, i) =>
      delaysMs.push(...runs.map((run) => lap.truth.startT + i * 1000 - run.endedAt)),
    );
    expect(delaysMs).toHaveLength(1);
    expect(delaysMs[0]).toBeLessThan(35_000);
  });

  it('the live totals follow the open run, and are 0 once it is returned', () => {
    const readings: ReturnType<ReturnType<typeof createRideEngine>['live']>[] = [];
    let returnedAt = 0;
    feed(seconds, (engine, { runs }, i) => {
      readings.push(engine.live());
      if (runs.length > 0) returnedAt ||= i;
    });
    expect(readings[10]).toMatchObject({ isInRun: false, distanceM: 0, verticalM: 0 });
    expect(readings[35].isInRun).toBe(true);
    expectWithin(readings[35].speedMs!, 9, 0.15);
    expectWithin(readings[returnedAt - 1].distanceM, inOrder.runs[0].distanceM, 0.05);
    expectWithin(readings[returnedAt - 1].verticalM, inOrder.runs[0].verticalM, 0.03);
    expect(readings[returnedAt]).toMatchObject({ isInRun: false, distanceM: 0, verticalM: 0 });
  });

  it('a new engine, resumed at any moment, returns exactly what the old one had not', () => {
    const returned: DerivedDay = { segments: [], runs: [] };
    feed(tens, (engine, { segments, runs }, i) => {
      returned.segments.push(...segments);
      returned.runs.push(...runs);
      if (i % 3 > 0) return;
      const resumeAtT = returned.segments.at(-1)?.endedAt;
      const track = sliceSamples(samples, (resumeAtT ?? 0) - 300_000, Infinity);
      const { motion } = sliceSamples(samples, engine.replayFromT(), Infinity);
      expect(analyzeRide({ ...track, motion }, { resumeAtT })).toEqual({
        segments: inOrder.segments.slice(returned.segments.length),
        runs: inOrder.runs.slice(returned.runs.length),
      });
    });
  });

  it('replayFromT keeps up during a lift and a rest', () => {
    const lagsMs: number[] = [];
    feed(seconds, (engine, _, i) => lagsMs.push(truth.startT + i * 1000 - engine.replayFromT()));
    const endOf = (segment: number) => Math.floor((truth.segments[segment].endT - truth.startT) / 1000);
    expect(lagsMs[endOf(3)]).toBeLessThan(110_000);
    expect(lagsMs[endOf(5)]).toBeLessThan(60_000);
  });

  it('an open run closes when fixes stop for good, and nothing old is held', () => {
    const lastFixT = truth.startT + 70_000;
    const returned: number[] = [];
    let lagMs = 0;
    feed(
      seconds.map(({ fixes, motion }) => ({ motion, fixes: fixes.filter(({ t }) => t <= lastFixT) })),
      (engine, { runs }, i) => {
        returned.push(...runs.map((run) => run.endedAt));
        lagMs = truth.startT + i * 1000 - engine.replayFromT();
      },
    );
    expect(returned).toEqual([lastFixT]);
    expect(lagMs).toBeLessThan(140_000);
  });

  it('a wild time on the last fix does not keep the run open', () => {
    const engine = createRideEngine();
    const runs = seconds.flatMap((batch, i) => {
      const fixes = i < 70 ? batch.fixes : i === 70 ? [{ ...batch.fixes[0], t: 5 }] : [];
      return engine.add({ ...batch, fixes }).runs;
    });
    expect(runs).toHaveLength(1);
  });

  it('motion with never a fix is not held either', () => {
    const engine = createRideEngine();
    for (const { motion } of seconds) engine.add({ motion });
    expect(truth.endT - engine.replayFromT()).toBeLessThan(140_000);
  });

  it("fixes on a clock 10 minutes behind the phone's still make their runs", () => {
    const batches = seconds.map((batch) => changeFixes(batch, 0, Infinity, ({ t }) => ({ t: t - 600_000 })));
    expect(feed(batches).runs).toHaveLength(3);
  });
});

describe('hostile samples', () => {
  const nonsense = fc.constantFrom(NaN, Infinity, -Infinity, -1, 0, 1e300, 4e12);
  const fixFields = ['t', 'lat', 'lon', 'altM', 'hAccM', 'vAccM', 'speedMs', 'courseDeg'];
  const firstRunSecond = fc.integer({ min: 0, max: 120 });
  const fault = fc.oneof(
    fc.tuple(fc.constantFrom(...fixFields), nonsense).map(([field, value]) => (batch: RideSamples) => ({
      ...batch,
      fixes: batch.fixes.map((fix) => ({ ...fix, [field]: value })),
    })),
    fc.tuple(fc.constantFrom('t', 'pressureHpa'), nonsense).map(([field, value]) => (batch: RideSamples) => ({
      ...batch,
      pressure: batch.pressure.map((reading) => ({ ...reading, [field]: value })),
    })),
    fc.tuple(fc.nat(10 * MOTION_STRIDE - 1), nonsense).map(([index, value]) => (batch: RideSamples) => ({
      ...batch,
      motion: batch.motion.map((old, i) => (i === index ? value : old)),
    })),
    fc.constant((batch: RideSamples) => joinSamples([batch, batch, seconds[0]])),
  );

  it('never throw, keep the run they fall in, and leave later runs as they were', () => {
    fc.assert(
      fc.property(fc.uniqueArray(fc.tuple(firstRunSecond, fault), { selector: ([s]) => s }), (faults) => {
        const batches = [...seconds];
        for (const [second, spoil] of faults) batches[second] = spoil(batches[second]);
        const { runs } = feed(batches, (engine) => {
          const { distanceM, verticalM, speedMs } = engine.live();
          if (!Number.isFinite(distanceM + verticalM + (speedMs ?? 0) + engine.replayFromT())) throw new Error('live');
        });
        expect(runs.slice(1)).toEqual(inOrder.runs.slice(1));
        expectWithin(runs[0].verticalM, inOrder.runs[0].verticalM, 0.05);
        expect(JSON.parse(JSON.stringify(runs[0].points))).toEqual(runs[0].points);
      }),
      { seed: 1, numRuns: 60 },
    );
  });

  it('of any values at all never throw', () => {
    const value = fc.oneof(fc.double(), fc.integer({ min: -50, max: 3000 }));
    const t = fc.oneof(value, fc.integer({ min: 0, max: 200_000 }));
    const near = fc.oneof(value, fc.double({ min: 0, max: 0.002 }));
    const maybe = fc.option(value);
    const fix = fc.record({
      t,
      lat: near,
      lon: near,
      altM: maybe,
      hAccM: maybe,
      vAccM: maybe,
      speedMs: maybe,
      courseDeg: maybe,
    });
    const batch = fc.record({
      fixes: fc.array(fix, { maxLength: 60, size: 'max' }),
      pressure: fc.array(fc.record({ t, pressureHpa: value })),
      motion: fc.float64Array({ maxLength: 40 }),
    });
    fc.assert(
      fc.property(fc.array(batch), (batches) => {
        for (const run of feed(batches).runs) expect(run.distanceM + run.verticalM + run.maxSpeedMs).not.toBeNaN();
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});
