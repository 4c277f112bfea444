// Checks that a run's figures are what today's engine makes of its points and turns. Each returns the fault, or null.
import { toPolyline, type RunUpload } from '@ski/contract';
import { bestWindow, MAX_TURN_MS, MIN_PEAK_LAT_G, MIN_TURN_MS, turnScores, type measureTrack } from '@ski/engine';

export type TrackFigures = ReturnType<typeof measureTrack>;

export const TRACK_FIGURES = ['distanceM', 'verticalM', 'maxSpeedMs'] as const;
/** JavaScript engines differ in the last digits of a sine, which can tip a rounding. */
const FIGURE_SLACK = 0.11;
const SCORE_SLACK = 0.002;
const DURATION_SLACK_MS = 2;

export function figuresFault(run: RunUpload, measured: TrackFigures): string | null {
  const wrong = TRACK_FIGURES.find((figure) => Math.abs(run[figure] - measured[figure]) > FIGURE_SLACK);
  if (wrong) return `${wrong} is ${run[wrong]}, but the track gives ${measured[wrong].toFixed(1)}.`;
  return run.polyline === toPolyline(run.points) ? null : 'The polyline is not that of the track.';
}

export function scoreFault({ turns, turnCount, gRank, bestWindowStartTurn }: RunUpload): string | null {
  if (turnCount !== turns.length) return `turnCount is ${turnCount}, but there are ${turns.length} turns.`;
  const scores = turnScores(turns);
  for (const [i, { index, startT, endT, durationMs, peakLatG, score }] of turns.entries()) {
    if (index !== i || Math.abs(endT - startT - durationMs) > DURATION_SLACK_MS) {
      return `The index or duration of turn ${i + 1} disagrees with its times.`;
    }
    if (durationMs < MIN_TURN_MS || durationMs > MAX_TURN_MS || peakLatG < MIN_PEAK_LAT_G) {
      return `Turn ${i + 1} is too short, long or gentle to count.`;
    }
    if (Math.abs(score - scores[i]) > SCORE_SLACK) {
      return `Turn ${i + 1} scores ${scores[i].toFixed(1)}, not ${score}.`;
    }
  }
  const best = bestWindow(turns.map(({ score }) => score));
  if (gRank !== (best?.gRank ?? null)) return `G-Rank is ${gRank}, but the turns give ${best?.gRank ?? 'none'}.`;
  return bestWindowStartTurn === (best?.startTurn ?? null) ? null : 'The best window is not the best 8 turns.';
}
