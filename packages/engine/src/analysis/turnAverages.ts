import { mean } from 'd3-array';

import type { Turn } from '../results';

export interface TurnAverages {
  count: number;
  peakLatG: number;
  durationMs: number;
  score: number;
}

/** The means of some turns. `turns` must not be empty. */
export function averageTurns(turns: readonly Turn[]): TurnAverages {
  const meanOf = (field: keyof TurnAverages & keyof Turn): number => mean(turns, (turn) => turn[field]) ?? NaN;
  return {
    count: turns.length,
    peakLatG: meanOf('peakLatG'),
    durationMs: meanOf('durationMs'),
    score: meanOf('score'),
  };
}

export function middleT(turn: Turn): number {
  return (turn.startT + turn.endT) / 2;
}
