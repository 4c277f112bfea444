import { describe, expect, test } from 'vitest';
import { gFor, paperRun, paperTrack, paperTurns, withShape } from '../../../../tests/support/paperRuns';
import { explainRun } from './explainRun';
import { measuredPartsBetween } from './measuredParts';
import { turnIndexAt, turnIndexNear } from './nearestTurn';
import { typicalTurn } from './typicalTurn';
import { overlayShape } from './windowShape';

const runOf = (points, durationsMs?) => paperRun(paperTurns(points.map(gFor), durationsMs));
const EVEN = Array(8).fill(30);

test('each side has its own count and means', () => {
  const { sides } = explainRun(runOf([40, 20, 40, 20, 40, 20, 40]));
  expect(sides.left).toMatchObject({ count: 4, peakLatG: expect.closeTo(0.85), score: expect.closeTo(80) });
  expect(sides.right).toMatchObject({ count: 3, score: expect.closeTo(60), radiusM: null, loadCurveG: [] });
});

test('a typical turn has the median shape and the mean load, from no load to no load', () => {
  const turns = paperTurns([0.4, 0.6, 0.8]).map((turn) =>
    withShape(turn, { radiusM: [10, 12, 90][turn.index], deadMs: [300, 500, null][turn.index] }),
  );
  const { radiusM, deadMs, loadCurveG } = typicalTurn(turns);
  expect([radiusM, deadMs]).toEqual([12, 400]);
  expect([loadCurveG[0], loadCurveG[4], loadCurveG[8]]).toEqual([0, expect.closeTo(0.6), 0]);
});

test('the best 8 have their speed, slope and angle, and a near-straight wiggle is called one', () => {
  const run = runOf(EVEN);
  expect(explainRun(run).window.context).toMatchObject({
    speedMps: 10,
    slopeDeg: expect.closeTo(11.3, 1),
    angleDeg: 70,
    isWiggle: false,
    isLinked: true,
    longestBreak: null,
  });
  const wiggles = run.turns.map((turn) => ({ ...turn, angleDeg: 15 }));
  expect(explainRun({ ...run, turns: wiggles }).window.context.isWiggle).toBe(true);
});

test('what a span of the track has in a GPS gap is left out of its measured parts', () => {
  const points = paperTrack(60).filter(({ t }) => t <= 20_000 || t >= 50_000);
  const times = (fromT, toT) => measuredPartsBetween(points, fromT, toT).map((part) => part.map(({ t }) => t / 1000));
  expect(times(30_000, 32_000)).toEqual([[30], [32]]);
  expect(times(18_500, 24_000)).toEqual([[18.5, 19, 20], [24]]);
  expect(times(1000, 3000)).toEqual([[1, 2, 3]]);
});

test('the whole run has a value for each window, a median, a rate and its two ends', () => {
  // Eight turns of 80, then four of 50, in 30 s. Seven of 80 and one of 50 give 76.25 - 1.30.
  const { wholeRun } = explainRun(runOf([...Array(8).fill(40), ...Array(4).fill(10)])).window;
  expect(wholeRun).toEqual({
    windowValues: [80, 74.9, 70.7, 66.6, 62.7],
    medianScore: expect.closeTo(80),
    turnsPerMinute: 24,
    topThirdScore: expect.closeTo(80),
    bottomThirdScore: expect.closeTo(50),
  });
});

describe('a break inside the best 8', () => {
  function withBreak(speedMs) {
    const late = (turn) => ({ ...turn, startT: turn.startT + 20_000, endT: turn.endT + 20_000 });
    const run = paperRun(paperTurns(EVEN.map(gFor)).map((turn) => (turn.index > 2 ? late(turn) : turn)));
    run.points = run.points.map((point) => (point.t > 10_000 && point.t < 20_000 ? { ...point, speedMs } : point));
    return explainRun(run).window.context.longestBreak;
  }

  test('is a stop when the rider came to rest', () => {
    expect(withBreak(0.2)).toEqual({ afterTurnIndex: 2, breakMs: 20_000, isStop: true });
  });

  test('is still a break when the rider kept traversing', () => {
    expect(withBreak(6)).toEqual({ afterTurnIndex: 2, breakMs: 20_000, isStop: false });
  });
});

describe('the shape of the best 8', () => {
  const shapeOf = (run) => explainRun(run).window.shape;
  const at = (shape, progress) => shape.find(([x]) => x === progress)[1];

  test('peaks in the middle of each turn whatever its length, left upwards', () => {
    const shape = shapeOf(runOf(EVEN, [1000, 3000]));
    expect([at(shape, 0.5), at(shape, 7.5)]).toEqual([expect.closeTo(0.675), expect.closeTo(-0.675)]);
  });

  test('is mirrored under a window that starts on the other side, and only then', () => {
    const [leftFirst, rightFirst] = [shapeOf(runOf(EVEN)), shapeOf(runOf([0, ...Array(8).fill(40)]))];
    const overlay = overlayShape(leftFirst, rightFirst);
    expect([overlay.isMirrored, at(overlay.shape, 0.5)]).toEqual([true, expect.closeTo(0.85)]);
    expect(overlayShape(leftFirst, leftFirst).isMirrored).toBe(false);
  });
});

test('the profile of a long run is thinned, keeps its ends and breaks at a gap', () => {
  const points = paperTrack(2000).filter(({ t }) => t <= 500_000 || t >= 560_000);
  const { profile } = explainRun({ ...runOf(EVEN), points });
  expect(profile.map((part) => [part[0].t, part.at(-1).t])).toEqual([
    [0, 500_000],
    [560_000, 2_000_000],
  ]);
  expect(profile.flat().length).toBeLessThan(250);
  expect(profile[1].at(-1)).toEqual({ t: 2_000_000, altM: -1500, speedMps: 10 });
});

test('handling, a low rate and gaps are caveats, and a clean recording has none', () => {
  const run = runOf(EVEN);
  expect(explainRun(run).caveats).toEqual([]);
  const quality = {
    ...run.quality,
    motionRateHz: 10,
    motionGapMs: 4000,
    fixGapMs: 15_000,
    mocked: true,
    handledMs: 6000,
  };
  expect(explainRun({ ...run, quality }).caveats).toEqual([
    { kind: 'handled', durationMs: 6000 },
    { kind: 'lowRate', motionRateHz: 10 },
    { kind: 'motionGaps', durationMs: 4000 },
    { kind: 'fixGaps', durationMs: 15_000 },
    { kind: 'mocked' },
  ]);
});

test('a run with no turns and no track is explained without them', () => {
  expect(explainRun({ ...paperRun([]), points: [] })).toMatchObject({
    window: null,
    sides: { left: null, right: null },
    profile: [],
  });
});

test('a time or a place picks the nearest turn', () => {
  const { turns, points } = runOf(EVEN, [1000, 5000]);
  expect([-500, 1200, 5900, 6100, 99_000].map((t) => turnIndexAt(turns, t))).toEqual([0, 1, 1, 2, 7]);
  expect(turnIndexNear(turns, points, { lat: points[9].lat, lon: 7.0002 })).toBe(3);
  expect([turnIndexAt([], 0), turnIndexNear([], points, points[0])]).toEqual([null, null]);
});
