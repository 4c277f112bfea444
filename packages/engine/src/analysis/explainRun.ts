import type { ScoredRun, Turn } from '../results';
import { bestWindowTurns } from '../score';
import { breakDownGRank, type GRankBreakdown } from './breakdown';
import { caveatsOf, type Caveat } from './caveats';
import { profileOf, type ProfilePoint } from './profile';
import { splitBySide, type Sides } from './sides';
import { averageTurns, type TurnAverages } from './turnAverages';
import { describeWholeRun, type WholeRun } from './wholeRun';
import { contextOfWindow, type WindowContext } from './windowContext';
import { shapeOfWindow, type WindowShape } from './windowShape';

export interface WindowAnalysis {
  turns: Turn[];
  averages: TurnAverages;
  breakdown: GRankBreakdown;
  context: WindowContext;
  shape: WindowShape;
  wholeRun: WholeRun;
}

export interface RunAnalysis {
  durationMs: number;
  /** Null for a run with no G-Rank. */
  window: WindowAnalysis | null;
  sides: Sides;
  profile: ProfilePoint[][];
  caveats: Caveat[];
}

function explainWindow(run: ScoredRun, durationMs: number): WindowAnalysis | null {
  const turns = bestWindowTurns(run.turns, run.bestWindowStartTurn);
  if (turns.length === 0) return null;
  return {
    turns,
    averages: averageTurns(turns),
    breakdown: breakDownGRank(turns),
    context: contextOfWindow(run, turns),
    shape: shapeOfWindow(run.bestWindowTrace, turns),
    wholeRun: describeWholeRun(run.turns, durationMs),
  };
}

/** Everything that can be said about a stored run. It needs no raw samples. */
export function explainRun(run: ScoredRun): RunAnalysis {
  const durationMs = run.endedAt - run.startedAt;
  return {
    durationMs,
    window: explainWindow(run, durationMs),
    sides: splitBySide(run.turns),
    profile: profileOf(run),
    caveats: caveatsOf(run.quality),
  };
}
