import { clamp } from './turnScore';

export const WINDOW_TURNS = 8;
/** Points lost per unit of the coefficient of variation. */
const VARIATION_POINTS = 10;
/** Windows this close are a tie: the same scores summed in another order differ in the last bits. */
const TIE_POINTS = 1e-9;

interface WindowScore {
  meanScore: number;
  variationPenalty: number;
  /** Mean less penalty, neither clamped nor rounded. */
  value: number;
}

interface BestWindow {
  gRank: number;
  startTurn: number;
}

/** Scores the 8 turns from `startTurn` on. */
export function scoreWindow(scores: readonly number[], startTurn: number): WindowScore {
  const endTurn = startTurn + WINDOW_TURNS;
  let total = 0;
  for (let i = startTurn; i < endTurn; i++) total += scores[i];
  const meanScore = total / WINDOW_TURNS;
  let squares = 0;
  for (let i = startTurn; i < endTurn; i++) squares += (scores[i] - meanScore) * (scores[i] - meanScore);
  const variation = meanScore === 0 ? 0 : Math.sqrt(squares / WINDOW_TURNS) / meanScore;
  const variationPenalty = VARIATION_POINTS * variation;
  return { meanScore, variationPenalty, value: meanScore - variationPenalty };
}

/** A window's value as it is shown: clamped to 0-100 and rounded to 0.1. */
export function toGRank(windowValue: number): number {
  return Math.round(clamp(windowValue, 0, 100) * 10) / 10;
}

/** The best 8 consecutive turns, the earliest on a tie, or null with fewer than 8. */
export function bestWindow(scores: readonly number[]): BestWindow | null {
  let startTurn = -1;
  let best = -Infinity;
  for (let start = 0; start + WINDOW_TURNS <= scores.length; start++) {
    const { value } = scoreWindow(scores, start);
    if (value > best + TIE_POINTS) {
      best = value;
      startTurn = start;
    }
  }
  return startTurn < 0 ? null : { gRank: toGRank(best), startTurn };
}

/** The turns of a run's best window, or none where it has no G-Rank. */
export function bestWindowTurns<T>(turns: readonly T[], bestWindowStartTurn: number | null): T[] {
  return bestWindowStartTurn === null ? [] : turns.slice(bestWindowStartTurn, bestWindowStartTurn + WINDOW_TURNS);
}
