import { runUploadSchema, type RunUpload } from '@ski/contract';
import { ALGORITHM_VERSION, analyzeRide, type Turn } from '@ski/engine';
import { simulateDay, simulateRide, type RideOptions } from '@ski/engine/simulator';
import { describe, expect, test } from 'vitest';
import { newUpload } from '../src/services/newUpload';
import { checkRun } from '../src/services/runChecks/checkRun';
import { evenTurns, exactRun } from './exactRun';

const NOW_T = Date.parse('2025-06-01');
const honest = exactRun({ peaksG: [0.2, 0.2, ...evenTurns(0.5)] });
const reasonOf = (run: RunUpload) => checkRun(run, NOW_T)?.reason ?? null;
const changed = (change: Partial<RunUpload>) => ({ ...honest, ...change });
const withTurn = (index: number, change: Partial<Turn>) =>
  changed({ turns: honest.turns.map((turn, i) => (i === index ? { ...turn, ...change } : turn)) });

describe('an honest run', () => {
  const descent = { kind: 'descent', turns: 30, durationS: 70 } as const;
  const rides: Record<string, RideOptions> = {
    'a beginner': { rider: { level: 'beginner' }, segments: [{ ...descent, verticalM: 80, grade: 0.25 }] },
    'hard carving at speed': { segments: [{ ...descent, level: 'expert', speedMs: 25, peakLatG: 2 }] },
    'a fall and a spin': { segments: [descent, { kind: 'spin' }, { kind: 'fall' }, descent] },
    'a poor receiver and no barometer': { sensors: { gpsNoiseM: 8, hasBarometer: false }, segments: [descent] },
    'a GPS outage': { sensors: { gpsOutages: [{ fromS: 40, toS: 65 }] }, segments: [descent, descent] },
    'no motion': { sensors: { hasMotion: false }, segments: [descent] },
    'patchy motion at 10 Hz': {
      sensors: { rateHz: 10, jitterMs: 20, motionGaps: [{ fromS: 20, toS: 26 }] },
      segments: [descent],
    },
  };
  const rejections = (runs: Parameters<typeof newUpload>[0][]) =>
    runs.map((run) => checkRun(runUploadSchema.parse(JSON.parse(JSON.stringify(newUpload(run)))), NOW_T));

  test.each(Object.entries(rides))('is accepted with %s', (_, ride) => {
    expect(new Set(rejections(analyzeRide(simulateRide(ride).samples).runs))).toEqual(new Set([null]));
  });

  test('is accepted on every lap of a day', () => {
    expect(rejections(analyzeRide(simulateDay({ runs: 3 }).samples).runs)).toEqual([null, null, null]);
  });

  test('keeps its local day in any time zone', () => {
    expect(reasonOf(exactRun({ hour: -14 }))).toBeNull();
    expect(reasonOf(exactRun({ hour: 35.9 }))).toBeNull();
  });

  test('is accepted from a phone whose clock is ten minutes ahead', () => {
    expect(checkRun(honest, honest.endedAt - 600_000)).toBeNull();
  });
});

test.each<[string, RunUpload, string]>([
  ['a G-Rank that its turns do not give', changed({ gRank: honest.gRank! + 0.1 }), 'scoreMismatch'],
  ['a G-Rank with 6 turns', { ...exactRun({ peaksG: evenTurns(0.5, 6) }), gRank: 60 }, 'scoreMismatch'],
  ['another window than the best', changed({ bestWindowStartTurn: 0 }), 'scoreMismatch'],
  ['a raised turn score', withTurn(0, { score: 45 }), 'scoreMismatch'],
  ['a wrong turn count', changed({ turnCount: 99 }), 'scoreMismatch'],
  ['a duration that its turn does not have', withTurn(9, { endT: honest.turns[9].endT + 900 }), 'scoreMismatch'],
  ['turns under 0.15 g', exactRun({ peaksG: evenTurns(0.14) }), 'scoreMismatch'],
  ['a longer distance than its track', changed({ distanceM: honest.distanceM + 1 }), 'figuresMismatch'],
  ['more vertical than its track', changed({ verticalM: honest.verticalM + 1 }), 'figuresMismatch'],
  ['another max speed than its track', changed({ maxSpeedMs: 0 }), 'figuresMismatch'],
  ['the polyline of another track', changed({ polyline: exactRun({ speedMps: 9 }).polyline }), 'figuresMismatch'],
  ['a day on which it did not start', changed({ dayKey: '2025-01-17' }), 'impossible'],
  ['less than 30 s', exactRun({ durationS: 29 }), 'impossible'],
  ['less than 30 m of vertical', exactRun({ sinkMps: 0.4 }), 'impossible'],
  ['50 m/s', exactRun({ speedMps: 50 }), 'impossible'],
  ['a free fall', exactRun({ speedMps: 25, sinkMps: 45 }), 'impossible'],
  [
    '1,000 positions a second',
    changed({ points: Array.from({ length: 30_000 }, (_, i) => ({ ...honest.points[0], t: honest.startedAt + i })) }),
    'impossible',
  ],
  [
    '50 positions a second throughout',
    changed({
      points: Array.from({ length: 3000 }, (_, i) => ({ ...honest.points[0], t: honest.startedAt + 20 * i })),
    }),
    'impossible',
  ],
  [
    'a trace longer than the run',
    changed({ bestWindowTrace: { startT: 0, stepMs: 100, latG: Array(700).fill(0) } }),
    'impossible',
  ],
  [
    'a trace in tiny steps',
    changed({ bestWindowTrace: { startT: 0, stepMs: 0.01, latG: Array(4000).fill(0) } }),
    'impossible',
  ],
  ['no track', changed({ points: [] }), 'impossible'],
  ['points out of order', changed({ points: [...honest.points].reverse() }), 'impossible'],
  ['a track longer than the run', changed({ endedAt: honest.endedAt - 20_000 }), 'impossible'],
  [
    'a jump of a kilometre',
    changed({ points: honest.points.map((point, i) => (i > 30 ? { ...point, lat: point.lat - 0.01 } : point)) }),
    'impossible',
  ],
  ['turns after its end', exactRun({ peaksG: evenTurns(0.5, 40) }), 'impossible'],
  ['overlapping turns', withTurn(3, { startT: honest.turns[2].startT }), 'impossible'],
  ['turns of 8 g', exactRun({ peaksG: evenTurns(8) }), 'impossible'],
  ['a date tomorrow', exactRun({ dayKey: '2025-06-02' }), 'inFuture'],
  ['a mocked location', changed({ quality: { ...honest.quality, mocked: true } }), 'mockedLocation'],
])('a run with %s is rejected', (_, run, reason) => {
  expect(reasonOf(run)).toBe(reason);
});

test('a drop on the spot passes only in a span that the rider chose', () => {
  const run = exactRun({ speedMps: 0.2, sinkMps: 0.6 });
  const words: Partial<RunUpload>[] = [{}, { standing: 'counted' }, { trim: run }];
  expect(words.map((word) => reasonOf({ ...run, ...word }))).toEqual(['impossible', null, null]);
});

test('a run from an earlier algorithm version is ranked, and so may differ only in its top speed', () => {
  const claims = [{ maxSpeedMs: 14 }, { gRank: 66 }, { distanceM: 660 }, { verticalM: 130 }];
  const reasons = claims.map((claim) => reasonOf(changed({ algorithmVersion: 1, ...claim })));
  expect(reasons).toEqual([null, 'scoreMismatch', 'figuresMismatch', 'figuresMismatch']);
});

describe('a run from a later algorithm version', () => {
  const other = (change: Partial<RunUpload>) => changed({ algorithmVersion: ALGORITHM_VERSION + 1, ...change });

  test("may disagree with today's engine", () => {
    expect(reasonOf(other({ gRank: 66, distanceM: 660, verticalM: 110, bestWindowStartTurn: 1 }))).toBeNull();
  });

  test.each<Partial<RunUpload>>([
    { distanceM: 5000 },
    { distanceM: -1 },
    { verticalM: 900 },
    { maxSpeedMs: 40 },
    { gRank: 99 },
    { gRank: -5 },
    { bestWindowStartTurn: 5 },
    { turns: [] },
    { polyline: '?'.repeat(1000) },
  ])('may not claim %o', (claim) => {
    expect(reasonOf(other(claim))).toBe('impossible');
  });

  test('may not hold more turns than fit into it', () => {
    const turns = Array.from({ length: 1000 }, (_, i) => ({
      ...honest.turns[0],
      startT: honest.startedAt + i,
      endT: honest.startedAt + i + 1,
    }));
    expect(checkRun(other({ turns }), NOW_T)?.detail).toBe('turns is longer than this run can fill.');
  });
});
