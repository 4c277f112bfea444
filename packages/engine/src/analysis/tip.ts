import { greatest, least, sum, variance } from 'd3-array';

import type { Turn, TurnSide } from '../results';
import { bestWindow, bestWindowTurns, RHYTHM_POINTS, turnScores, type TurnMeasure } from '../score';
import { roundTo } from '../track/numbers';
import { LOW_RATE_HZ } from './caveats';
import { splitBySide } from './sides';
import { averageTurns } from './turnAverages';

/** A gain this small can show in a ride whose turns were all alike, from the errors of measuring them. */
const NOISE_POINTS = { fullRate: 1, lowRate: 3 };
/** How uneven turns of one length can seem, from the timing of their edges alone. One sample, if that is longer. */
const TIMING_NOISE_MS = 60;

/** Each change asks only for what the rider already did in other turns of the window, so none needs more speed. */
export type TipChange =
  | { kind: 'weakestTurn'; turnIndex: number; score: number; othersScore: number }
  | { kind: 'evenTiming'; durationMs: number; shortestMs: number; longestMs: number }
  | { kind: 'weakerSide'; direction: TurnSide; peakLatG: number; strongerPeakLatG: number };

export type Tip = TipChange & { gainPoints: number; gRank: number };

interface Trial {
  change: TipChange;
  /** Where this change is noisier than the others. */
  noisePoints?: number;
  alter: (turn: Turn) => TurnMeasure;
}

function weakestTurn(window: Turn[]): Trial {
  const weakest = least(window, (turn) => turn.score) ?? window[0];
  const others = averageTurns(window.filter((turn) => turn !== weakest));
  return {
    change: { kind: 'weakestTurn', turnIndex: weakest.index, score: weakest.score, othersScore: others.score },
    alter: (turn) => (turn === weakest ? { ...others, peakLatG: Math.max(turn.peakLatG, others.peakLatG) } : turn),
  };
}

function evenTiming(window: Turn[], motionRateHz: number | null): Trial {
  const { durationMs } = averageTurns(window);
  const durationsMs = window.map((turn) => turn.durationMs);
  const noiseMs = Math.max(TIMING_NOISE_MS, motionRateHz ? 1000 / motionRateHz : 0);
  return {
    change: {
      kind: 'evenTiming',
      durationMs,
      shortestMs: Math.min(...durationsMs),
      longestMs: Math.max(...durationsMs),
    },
    noisePoints: (RHYTHM_POINTS * noiseMs) / durationMs,
    alter: (turn) => ({ ...turn, durationMs }),
  };
}

function weakerSide(window: Turn[]): Trial[] {
  const { left, right } = splitBySide(window);
  if (!left || !right) return [];
  // With four turns a side, one side is always a little ahead by chance.
  const standardErrorG = Math.sqrt(
    sum(['left', 'right'], (side) => {
      const peaks = window.filter((turn) => turn.direction === side).map((turn) => turn.peakLatG);
      return (variance(peaks) ?? Infinity) / peaks.length;
    }),
  );
  if (Math.abs(left.peakLatG - right.peakLatG) <= 2 * standardErrorG) return [];
  const direction = left.peakLatG < right.peakLatG ? 'left' : 'right';
  const [{ peakLatG }, { peakLatG: strongerPeakLatG }] = direction === 'left' ? [left, right] : [right, left];
  return [
    {
      change: { kind: 'weakerSide', direction, peakLatG, strongerPeakLatG },
      alter: (turn) => (turn.direction === direction ? { ...turn, peakLatG: strongerPeakLatG } : turn),
    },
  ];
}

/** The change to the best 8 turns that gains most when the whole run is scored again, or null if none beats the noise. */
export function chooseTip(turns: readonly Turn[], motionRateHz: number | null): Tip | null {
  const actual = bestWindow(turnScores(turns));
  if (!actual) return null;
  const window = bestWindowTurns(turns, actual.startTurn);
  const trials = [weakestTurn(window), evenTiming(window, motionRateHz), ...weakerSide(window)];
  const floorPoints =
    motionRateHz !== null && motionRateHz < LOW_RATE_HZ ? NOISE_POINTS.lowRate : NOISE_POINTS.fullRate;
  const tips = trials.flatMap(({ change, noisePoints = 0, alter }) => {
    const altered = turns.map((turn) => (window.includes(turn) ? alter(turn) : turn));
    const { gRank } = bestWindow(turnScores(altered)) ?? actual;
    const gainPoints = roundTo(gRank - actual.gRank, 10);
    return gainPoints > Math.max(noisePoints, floorPoints) ? [{ ...change, gainPoints, gRank }] : [];
  });
  return greatest(tips, (tip) => tip.gainPoints) ?? null;
}
