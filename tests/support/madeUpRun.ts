import { randomUUID } from 'node:crypto';
import { ALGORITHM_VERSION, bestWindow, bestWindowTurns, measureTrack, turnScores, type TrackPoint } from '@ski/engine';
import { range } from 'd3-array';
import { randomLcg } from 'd3-random';
import type { NewRun } from '../../src/db/runs';

const DURATION_S = 120;
const TURN_COUNT = 40;
const TRACE_STEP_MS = 100;

/**
 * A two-minute run of ordinary size, for filling a database far faster than the simulator can. Its figures agree with
 * its points and turns until `overrides` says otherwise. The same start gives the same track and turns.
 */
export function madeUpRun(startedAt: number, overrides: Partial<NewRun> = {}, typicalG = 0.6): NewRun {
  const random = randomLcg(Math.floor(startedAt / 1000));
  const [bend, drift] = [random() * 6, random() - 0.5];
  const points: TrackPoint[] = range(DURATION_S + 1).map((second) => ({
    t: startedAt + second * 1000,
    lat: Number((46.8 - second * 8e-5).toFixed(6)),
    lon: Number((9.8 + second * drift * 1e-4 + 8e-4 * Math.sin(bend + second / 18)).toFixed(6)),
    altM: 2400 - second * 2,
    hAccM: 5,
    speedMs: 10,
  }));

  let endT = startedAt;
  const runG = typicalG + 0.2 * (random() - 0.5);
  const measures = range(TURN_COUNT).map((index) => {
    const startT = endT;
    const durationMs = Math.round(1800 + 900 * random());
    endT += durationMs;
    const direction = index % 2 ? ('left' as const) : ('right' as const);
    return { index, startT, endT, direction, durationMs, peakLatG: runG + 0.2 * (random() - 0.5), angleDeg: 80 };
  });
  const scores = turnScores(measures);
  const turns = measures.map((turn, index) => ({ ...turn, score: scores[index] }));
  const { gRank, startTurn } = bestWindow(scores)!;
  const best = bestWindowTurns(turns, startTurn);
  const latG = range(best[0].startT, best.at(-1)!.endT, TRACE_STEP_MS).map((t) => {
    const turn = best.find((candidate) => t < candidate.endT)!;
    const swing = turn.peakLatG * Math.sin((Math.PI * (t - turn.startT)) / turn.durationMs);
    return Number((turn.direction === 'left' ? swing : -swing).toFixed(3));
  });

  return {
    id: randomUUID(),
    sessionId: 'session',
    algorithmVersion: ALGORITHM_VERSION,
    pistes: null,
    startedAt,
    endedAt: startedAt + DURATION_S * 1000,
    ...measureTrack(points),
    turnCount: TURN_COUNT,
    gRank,
    bestWindowStartTurn: startTurn,
    points,
    turns,
    bestWindowTrace: { startT: best[0].startT, stepMs: TRACE_STEP_MS, latG },
    quality: {
      motionRateHz: 50,
      motionGapCount: 0,
      motionGapMs: 0,
      skippedTurns: { tooLong: 0, tooShort: 0, tooGentle: 0 },
      noGRankReason: null,
      altitudeSource: 'barometer',
      fixGapMs: 0,
      mocked: false,
    },
    ...overrides,
  };
}
