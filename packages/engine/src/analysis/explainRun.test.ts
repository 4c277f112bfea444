import { describe, expect, test } from 'vitest';
import { gFor, paperRun, paperTrack, paperTurns } from '../../../../tests/support/paperRuns';
import { explainRun } from './explainRun';
import { turnIndexAt, turnIndexNear } from './nearestTurn';
import { overlayShape } from './windowShape';

const runOf = (points, durationsMs?) => paperRun(paperTurns(points.map(gFor), durationsMs));
const EVEN = Array(8).fill(30);

describe('left against right', () => {
  test('each side has its own count and means, and the stronger is named', () => {
    const { sides, sideVerdict } = explainRun(runOf([40, 20, 40, 20, 40, 20, 40]));
    expect(sides.left).toEqual({
      count: 4,
      peakLatG: expect.closeTo(0.85),
      durationMs: 2000,
      score: expect.closeTo(80),
    });
    expect(sides.right).toMatchObject({ count: 3, score: expect.closeTo(60) });
    expect(sideVerdict).toEqual({ stronger: 'left', leadPoints: 20 });
  });

  test('a small difference is even, and a few turns are no evidence', () => {
    expect(explainRun(runOf([31, 30, 31, 30, 31, 30])).sideVerdict).toBe('even');
    expect(explainRun(runOf([50, 10, 50, 10, 50])).sideVerdict).toBeNull();
  });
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
    return explainRun(run).window.stop;
  }

  test('is a stop when the rider came to rest', () => {
    expect(withBreak(0.2)).toEqual({ afterTurnIndex: 2, breakMs: 20_000 });
  });

  test('is no stop when the rider kept traversing', () => {
    expect(withBreak(6)).toBeNull();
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
  expect(profile.map((stretch) => [stretch[0].t, stretch.at(-1).t])).toEqual([
    [0, 500_000],
    [560_000, 2_000_000],
  ]);
  expect(profile.flat().length).toBeLessThan(250);
  expect(profile[1].at(-1)).toEqual({ t: 2_000_000, altM: -1500, speedMs: 10 });
});

test('a low rate and gaps are caveats, and a clean recording has none', () => {
  const run = runOf(EVEN);
  expect(explainRun(run).caveats).toEqual([]);
  const quality = { ...run.quality, motionRateHz: 10, motionGapMs: 4000, fixGapMs: 15_000, mocked: true };
  expect(explainRun({ ...run, quality }).caveats).toEqual([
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
    sideVerdict: null,
    profile: [],
  });
});

test('a time or a place picks the nearest turn', () => {
  const { turns, points } = runOf(EVEN, [1000, 5000]);
  expect([-500, 1200, 5900, 6100, 99_000].map((t) => turnIndexAt(turns, t))).toEqual([0, 1, 1, 2, 7]);
  expect(turnIndexNear(turns, points, { lat: points[9].lat, lon: 7.0002 })).toBe(3);
  expect([turnIndexAt([], 0), turnIndexNear([], points, points[0])]).toEqual([null, null]);
});
