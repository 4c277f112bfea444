import { pairs } from 'd3-array';
import { describe, expect, it } from 'vitest';
import { analyzeRide, indexMountain, joinSamples, sliceSamples, thinMotion } from '../src';
import type { Correction, DerivedDay, Fix, Lift, RideSamples, TimeSpan } from '../src';
import type { Segment } from '../src/simulator';
import { changeFixes, expectWithin, feed, inBatches, kinds, rest, ride } from './rides';

const descent: Segment = { kind: 'descent', durationS: 70 };
const day = ride(
  [
    rest(30),
    { kind: 'lift', durationS: 150, stopS: 70 },
    descent,
    rest(60),
    { kind: 'descent', level: 'beginner', verticalM: 20 },
    rest(60),
    { kind: 'lift', type: 'gondola', verticalM: -200 },
    descent,
    rest(60),
    { kind: 'drive', distanceM: 1200, verticalM: 150 },
    rest(60),
  ],
  { sensors: { rateHz: 25 } },
);
const { samples, truth } = day;

function expectUnbroken({ segments, runs }: DerivedDay) {
  const timesOf = ({ startedAt, endedAt }: TimeSpan) => [startedAt, endedAt];
  for (const [before, after] of pairs(segments)) expect(after.startedAt).toBe(before.endedAt);
  expect(segments.every(({ startedAt, endedAt }) => endedAt > startedAt)).toBe(true);
  expect(segments.filter(({ kind }) => kind === 'run').map(timesOf)).toEqual(runs.map(timesOf));
}

describe('a day', () => {
  it('is an unbroken row of what happened, from the first fix to the last', () => {
    expect(kinds(day)).toEqual(['lift', 'run', 'practice', 'lift', 'run', 'vehicle']);
    expectUnbroken(day);
    expect([day.segments[0].startedAt, day.segments.at(-1)!.endedAt]).toEqual([truth.startT, samples.fixes.at(-1)!.t]);
  });

  it('measures a lift between its ends, and asks to keep motion only for descents', () => {
    const [up, down] = day.segments.filter(({ kind }) => kind === 'lift');
    expectWithin(up.verticalM, 180, 0.08);
    expectWithin(down.verticalM, 200, 0.08);
    expect([up.isDescent, down.isDescent]).toEqual([false, true]);
    expect(day.segments.filter(({ kind, isDescent }) => kind === 'rest' && isDescent)).toEqual([]);
  });

  it('comes out the same from the thinned motion of its descents alone', () => {
    const kept = day.segments
      .filter(({ isDescent }) => isDescent)
      .map(({ startedAt, endedAt }) => ({
        motion: thinMotion(sliceSamples(samples, startedAt - 15_000, endedAt + 15_000).motion),
      }));
    expect(analyzeRide({ ...samples, motion: joinSamples(kept).motion }).segments).toEqual(day.segments);
  });

  it('has a gap for a pause, and nothing is counted across it', () => {
    const { startedAt } = day.runs[0];
    const [before, after] = [
      sliceSamples(samples, 0, startedAt + 35_001),
      sliceSamples(samples, startedAt + 50_000, Infinity),
    ];
    const paused = analyzeRide(joinSamples([before, changeFixes(after, 0, 1, () => ({ resumed: true }))]));
    expectUnbroken(paused);
    expect(paused.runs[0].endedAt).toBe(startedAt + 35_000);
    expect(paused.segments.filter(({ kind }) => kind === 'gap')).toMatchObject([
      { startedAt: startedAt + 35_000, endedAt: startedAt + 50_000, distanceM: 0, verticalM: 0 },
    ]);
  });

  it('says live what the rider is doing', () => {
    const live: (string | null)[] = [];
    feed(inBatches(day, 1000), (engine) => live.push(engine.live().kind));
    const nearEndOf = (index: number) => live[Math.floor((truth.segments[index].endT - truth.startT) / 1000) - 1];
    expect([1, 2, 3, 6, 7, 9].map(nearEndOf)).toEqual(['lift', 'run', 'rest', 'lift', 'run', 'vehicle']);
  });
});

describe("the rider's word", () => {
  const [first, second] = day.runs;
  const say = (verdict: Correction['verdict'], { startedAt, endedAt }: TimeSpan): Correction => ({
    verdict,
    startedAt,
    endedAt,
  });
  function correct(...corrections: Correction[]) {
    const corrected = analyzeRide(samples, { corrections });
    expectUnbroken(corrected);
    expect(feed(inBatches(day, 7000), undefined, { corrections })).toEqual(corrected);
    return corrected;
  }

  it('dismisses a run, which stays a descent', () => {
    const { runs, segments } = correct(say('notRun', first));
    expect(runs).toEqual([second]);
    expect(segments).toContainEqual(
      expect.objectContaining({ startedAt: first.startedAt, kind: 'rest', isDescent: true }),
    );
  });

  it.each(['practice', 'vehicle'])('counts a %s segment, whatever the minimums', (kind) => {
    const span = day.segments.find((segment) => segment.kind === kind)!;
    const { runs } = correct(say('run', span));
    expect(runs.filter(({ startedAt }) => startedAt !== span.startedAt)).toEqual(day.runs);
    expect(runs).toContainEqual(expect.objectContaining({ startedAt: span.startedAt, endedAt: span.endedAt }));
  });

  it('trims a run to the millisecond, and the last word holds', () => {
    const kept = { startedAt: first.startedAt + 10_250, endedAt: first.endedAt - 20_750 };
    const { runs } = correct(say('notRun', first), say('run', kept));
    expect(runs).toEqual([expect.objectContaining(kept), second]);
    expect(runs[0].turnCount).toBeLessThan(first.turnCount);
    expect(runs[0].turnCount).toBeGreaterThan(8);
  });

  it('changes nothing where there are no samples', () => {
    expect(correct(say('run', { startedAt: 1000, endedAt: 90_000 })).segments).toEqual(day.segments);
  });
});

describe('the map', () => {
  const noMotion = { sensors: { hasMotion: false } };
  const liftFrom = (from: Fix, to: Fix, name: string, kind = 'chair_lift', eastDeg = 0): Lift => ({
    id: name,
    name,
    kind,
    line: [from, to].map(({ lon, lat }) => [lon + eastDeg, lat]),
  });
  const along = ({ fixes }: RideSamples, kind?: string, eastDeg?: number) =>
    liftFrom(fixes[0], fixes.at(-1)!, 'Peak', kind, eastDeg);
  const withLifts = (given: RideSamples, ...lifts: Lift[]) =>
    analyzeRide(given, { mountain: indexMountain({ pistes: [], lifts }) });

  it('names each of two lifts that lead straight on, and not the one beside them', () => {
    const { samples: up } = ride([{ kind: 'lift', durationS: 240 }], noMotion);
    const [foot, middle, top] = [up.fixes[0], up.fixes[120], up.fixes.at(-1)!];
    const lifts = [
      liftFrom(foot, top, 'Beside', 't-bar', 0.0003),
      liftFrom(foot, middle, 'Lower'),
      liftFrom(middle, top, 'Upper'),
    ];
    expect(withLifts(up, ...lifts).segments.flatMap(({ lift }) => lift?.name ?? [])).toEqual(['Lower', 'Upper']);
  });

  it('knows a chair that falls as gently as a cat track', () => {
    const { samples: gentle } = ride([rest(20), { kind: 'lift', durationS: 150, verticalM: -48 }, rest(20)], noMotion);
    expect(kinds(withLifts(gentle, along(gentle)))).toEqual(['lift']);
  });

  it('calls a steady descent away from every lift a run, but says nothing off the map', () => {
    const { samples: steady } = ride(
      [rest(20), { kind: 'descent', turns: 0, speedMs: 4, grade: 0.25, durationS: 120 }, rest(20)],
      noMotion,
    );
    expect(kinds(withLifts(steady, along(steady, 'gondola', 0.006)))).toEqual(['run']);
    expect(withLifts(steady, along(steady, 'gondola', 1)).segments).toEqual(analyzeRide(steady).segments);
  });

  it.each(['chair_lift', 'gondola'])('keeps skiing under a %s a run', (kind) => {
    const { samples: under } = ride([rest(20), { kind: 'descent', speedMs: 5, durationS: 180 }, rest(20)], noMotion);
    expect(kinds(withLifts(under, along(under, kind)))).toEqual(['run']);
  });

  it('loses nothing when it lacks the lifts that were ridden', () => {
    expect(withLifts(samples, along(samples, 'chair_lift', 0.01)).runs.map(({ startedAt }) => startedAt)).toEqual(
      day.runs.map(({ startedAt }) => startedAt),
    );
  });
});
