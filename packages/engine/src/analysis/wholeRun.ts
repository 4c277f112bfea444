import { range } from 'd3-array';

import type { Turn } from '../results';
import { scoreWindow, toGRank, WINDOW_TURNS } from '../score';
import { median } from '../track/numbers';
import { averageTurns } from './turnAverages';

export interface WholeRun {
  /** The G-Rank that each window would give, by its first turn. */
  windowValues: number[];
  medianScore: number;
  turnsPerMinute: number;
  /** Mean scores of the first and the last third of the turns, which are the top and the bottom of the slope. */
  topThirdScore: number;
  bottomThirdScore: number;
}

/** `turns` must be enough for a G-Rank. */
export function describeWholeRun(turns: readonly Turn[], runDurationMs: number): WholeRun {
  const scores = turns.map((turn) => turn.score);
  const third = Math.round(turns.length / 3);
  return {
    windowValues: range(turns.length - WINDOW_TURNS + 1).map((start) => toGRank(scoreWindow(scores, start).value)),
    medianScore: median(scores) ?? NaN,
    turnsPerMinute: (60_000 * turns.length) / runDurationMs,
    topThirdScore: averageTurns(turns.slice(0, third)).score,
    bottomThirdScore: averageTurns(turns.slice(-third)).score,
  };
}
