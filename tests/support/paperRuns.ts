import { bestWindow, turnScores, type ScoredRun, type TrackPoint, type Turn, type TurnShape } from '@ski/engine';
import { METRES_PER_DEG } from './units';

/** The peak that earns this many of the 60 g-force points. */
export const gFor = (points: number) => 0.15 + (1.05 * points) / 60;

/** Linked turns, left first, scored by the rules. A list of durations repeats. */
export function paperTurns(peaksG: number[], durationsMs: number[] = [2000], startT = 0): Turn[] {
  const measures = peaksG.map((peakLatG, index) => ({ peakLatG, durationMs: durationsMs[index % durationsMs.length] }));
  let t = startT;
  return turnScores(measures).map((score, index) => ({
    ...measures[index],
    index,
    startT: t,
    endT: (t += measures[index].durationMs),
    direction: index % 2 === 0 ? 'left' : 'right',
    angleDeg: 70,
    score,
  }));
}

const SOUND_SHAPE = { radiusM: 15, angleDeg: 70, speedMps: 10, loadCentre: 0.5, buildMs: 330, hold: 0.63, deadMs: 330 };

/** The turn with the shape of half a sine wave, but for `changes`. */
export function withShape(turn: Turn, changes: Partial<TurnShape> = {}): Turn {
  return { ...turn, shape: { ...SOUND_SHAPE, ...changes }, loadPercents: [38, 71, 92, 100, 92, 71, 38] };
}

const SLOPE = { lat: 46, lon: 7, altM: 2500, speedMps: 10, sinkMps: 2 };

/** A fix a second, due south and steadily down. */
export function paperTrack(seconds: number, startT = 0, { lat, lon, altM, speedMps, sinkMps } = SLOPE): TrackPoint[] {
  return Array.from({ length: seconds + 1 }, (_, second) => ({
    t: startT + second * 1000,
    lat: lat - (second * speedMps) / METRES_PER_DEG,
    lon,
    altM: altM - second * sinkMps,
    hAccM: 5,
    speedMs: speedMps,
  }));
}

/** A run of these turns down a paper track, each turn half a sine wave. */
export function paperRun(turns: Turn[], startedAt = turns[0]?.startT ?? 0): ScoredRun {
  const seconds = Math.max(30, Math.ceil(((turns.at(-1)?.endT ?? startedAt) - startedAt) / 1000));
  const best = bestWindow(turns.map((turn) => turn.score));
  const window = best ? turns.slice(best.startTurn, best.startTurn + 8) : [];
  const latG = window.flatMap(({ durationMs, peakLatG, direction }) =>
    Array.from(
      { length: Math.round(durationMs / 100) },
      (_, step) => (direction === 'left' ? 1 : -1) * peakLatG * Math.sin((Math.PI * step * 100) / durationMs),
    ),
  );
  return {
    algorithmVersion: 1,
    pistes: null,
    startedAt,
    endedAt: startedAt + seconds * 1000,
    distanceM: seconds * 10,
    verticalM: seconds * 2,
    maxSpeedMs: 10,
    turnCount: turns.length,
    gRank: best?.gRank ?? null,
    bestWindowStartTurn: best?.startTurn ?? null,
    points: paperTrack(seconds, startedAt),
    turns,
    bestWindowTrace: best && { startT: window[0].startT, stepMs: 100, latG: [...latG, 0] },
    quality: {
      motionRateHz: 50,
      motionGapCount: 0,
      motionGapMs: 0,
      skippedTurns: { tooLong: 0, tooShort: 0, tooGentle: 0 },
      noGRankReason: best ? null : 'tooFewTurns',
      altitudeSource: 'barometer',
      fixGapMs: 0,
      mocked: false,
    },
  };
}
