// Checks that hold for every algorithm version. Each returns the fault, or null. A rejection is final, so every bound
// lies well beyond what a rider or a poor receiver can produce.
import type { RunUpload } from '@ski/contract';
import {
  bestWindowTurns,
  groundDistanceM,
  MAX_IMPLIED_SPEED_MPS,
  MIN_RUN_MS,
  MIN_VERTICAL_M,
  RHYTHM_POINTS,
  turnPoints,
  WINDOW_TURNS,
} from '@ski/engine';
import { TRACK_FIGURES, type TrackFigures } from './agreement';

const HOUR_MS = 3_600_000;
/** Local time runs from 12 hours behind UTC to 14 ahead, and a day lasts 24. */
const DAY_START_HOURS = { earliest: -14, latest: 36 };
const MAX_RUN_MS = 12 * HOUR_MS;
/** How far a point or a turn may lie outside the run. */
const EDGE_SLACK_MS = 2000;
const MAX_DISTANCE_M = 100_000;
const MAX_VERTICAL_M = 8000;
const ALTITUDE_M = { lowest: -1000, highest: 9000 };
const MAX_MEAN_SINK_MPS = 35;
/** A span that the rider chose may be spent standing, while the altitude drifts. */
const STANDING_DRIFT_M = 100;
/** For a single step. The mean speed has no such slack. */
const JUMP_SLACK_M = 100;
/** The speed skiing record is 71 m/s. */
const MAX_TOP_SPEED_MPS = 75;
/** No receiver comes near it, and the time that max speed takes to work out grows with it. */
const MAX_POINTS_PER_S = 100;
/** Hard carving peaks near 2 g. */
const MAX_PEAK_LAT_G = 5;
/** What a later algorithm version may claim beyond today's reading of the same track and turns. */
const OTHER_VERSION = { factor: 1.25, margin: { distanceM: 50, verticalM: 20, maxSpeedMs: 10 }, gRankPoints: 15 };

export function timeFault({ startedAt, endedAt, dayKey, points }: RunUpload): string | null {
  const durationMs = endedAt - startedAt;
  if (durationMs <= 0 || durationMs > MAX_RUN_MS) return 'A run ends after its start, and within 12 hours.';
  const hoursIntoDay = (startedAt - Date.parse(dayKey)) / HOUR_MS;
  if (hoursIntoDay < DAY_START_HOURS.earliest || hoursIntoDay >= DAY_START_HOURS.latest) {
    return `It was not ${dayKey} anywhere when the run started.`;
  }
  if (points.length < 2 || points.some(({ t }, i) => i > 0 && t <= points[i - 1].t)) {
    return 'The track needs two points or more, in time order.';
  }
  if (points.some(({ t }, i) => i >= MAX_POINTS_PER_S && t - points[i - MAX_POINTS_PER_S].t < 1000)) {
    return `No receiver gives over ${MAX_POINTS_PER_S} positions a second.`;
  }
  const isInside = points[0].t >= startedAt - EDGE_SLACK_MS && points[points.length - 1].t <= endedAt + EDGE_SLACK_MS;
  return isInside ? null : 'The track reaches outside the run.';
}

function isRidersSpan({ standing, trim }: RunUpload): boolean {
  return standing === 'counted' || trim !== null;
}

/** The minimums are the engine's. They do not bind a run that the rider has counted or trimmed. */
export function minimumsFault(run: RunUpload): string | null {
  if (isRidersSpan(run)) return null;
  const { startedAt, endedAt, verticalM } = run;
  if (endedAt - startedAt < MIN_RUN_MS) return `A run lasts ${MIN_RUN_MS / 1000} seconds or more.`;
  return verticalM < MIN_VERTICAL_M ? `A run drops ${MIN_VERTICAL_M} m or more.` : null;
}

export function trackFault(run: RunUpload, measured: TrackFigures): string | null {
  const { points } = run;
  const durationS = (points[points.length - 1].t - points[0].t) / 1000;
  if (measured.distanceM > MAX_DISTANCE_M || measured.verticalM > MAX_VERTICAL_M) return 'No run is that long.';
  if (points.some(({ altM }) => altM < ALTITUDE_M.lowest || altM > ALTITUDE_M.highest)) {
    return 'No slope lies at that altitude.';
  }
  const jumps = points.some(
    (to, i) =>
      i > 0 &&
      groundDistanceM(points[i - 1], to) > (MAX_IMPLIED_SPEED_MPS * (to.t - points[i - 1].t)) / 1000 + JUMP_SLACK_M,
  );
  if (jumps || measured.distanceM > MAX_IMPLIED_SPEED_MPS * durationS || run.maxSpeedMs > MAX_TOP_SPEED_MPS) {
    return 'No rider is that fast.';
  }
  const steepestM = 2 * measured.distanceM + (isRidersSpan(run) ? STANDING_DRIFT_M : 0);
  const isFall = measured.verticalM > Math.min(MAX_MEAN_SINK_MPS * durationS, steepestM);
  return isFall ? 'The track drops faster or more steeply than a slope allows.' : null;
}

export function turnsFault({ turns, startedAt, endedAt }: RunUpload): string | null {
  for (const [i, { startT, endT, peakLatG }] of turns.entries()) {
    if (startT < startedAt - EDGE_SLACK_MS || endT > endedAt + EDGE_SLACK_MS) {
      return `Turn ${i + 1} lies outside the run.`;
    }
    if (endT <= startT || (i > 0 && startT < turns[i - 1].endT)) return `Turn ${i + 1} is out of time order.`;
    if (peakLatG > MAX_PEAK_LAT_G) return `No rider holds the ${peakLatG} g of turn ${i + 1}.`;
  }
  return null;
}

/** Bounds the figures of a run that today's engine cannot be asked to reproduce. */
export function claimsFault(run: RunUpload, measured: TrackFigures): string | null {
  const { factor, margin, gRankPoints } = OTHER_VERSION;
  const inflated = TRACK_FIGURES.find((name) => run[name] < 0 || run[name] > measured[name] * factor + margin[name]);
  if (inflated) return `The track cannot give a ${inflated} of ${run[inflated]}.`;

  const window = bestWindowTurns(run.turns, run.bestWindowStartTurn);
  if (run.gRank === null) return run.bestWindowStartTurn === null ? null : 'A best window needs a G-Rank.';
  if (window.length < WINDOW_TURNS) return `A G-Rank needs a window of ${WINDOW_TURNS} turns.`;
  const gForcePoints = window.reduce((sum, _, i) => sum + turnPoints(window, i).gForce, 0) / WINDOW_TURNS;
  const ceiling = Math.min(100, gForcePoints + RHYTHM_POINTS + gRankPoints);
  return run.gRank < 0 || run.gRank > ceiling ? `These turns cannot give a G-Rank of ${run.gRank}.` : null;
}
