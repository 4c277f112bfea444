import { mean } from 'd3-array';

import type { Turn } from '../results';
import { scoreWindow, toGRank, turnPoints } from '../score';

/** In tenths of a point, `gForce` + `rhythm` - `variation` is exactly the G-Rank. */
export interface GRankBreakdown {
  gForce: number;
  /** Negative where turns lasted over twice as long as their neighbours. */
  rhythm: number;
  variation: number;
}

const tenths = (points: number): number => Math.round(points * 10);

/**
 * Where the G-Rank of these 8 turns came from. The running total is rounded, not each part, so that the parts add up.
 * Points that a clamp at 0 forgave are not counted as lost.
 */
export function breakDownGRank(windowTurns: readonly Turn[]): GRankBreakdown {
  const scores = windowTurns.map((turn) => turn.score);
  const { meanScore, value } = scoreWindow(scores, 0);
  const afterGForce = tenths(mean(windowTurns, (_, index) => turnPoints(windowTurns, index).gForce) ?? 0);
  const afterRhythm = tenths(meanScore);
  return {
    gForce: afterGForce / 10,
    rhythm: (afterRhythm - afterGForce) / 10,
    variation: (afterRhythm - tenths(toGRank(value))) / 10,
  };
}
