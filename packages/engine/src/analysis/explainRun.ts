import type { ScoredRun, Turn } from '../results';
import { bestWindowTurns } from '../score';
import { breakDownGRank, type GRankBreakdown } from './breakdown';
import { caveatsOf, type Caveat } from './caveats';
import { profileOf, type ProfilePoint } from './profile';
import { judgeSides, splitBySide, type Sides, type SideVerdict } from './sides';
import { chooseTip, type Tip } from './tip';
import { averageTurns, type TurnAverages } from './turnAverages';
import { describeWholeRun, type WholeRun } from './wholeRun';
import { shapeOfWindow, type WindowShape } from './windowShape';
import { findWindowStop, type WindowStop } from './windowStop';

export interface WindowAnalysis {
  turns: Turn[];
  averages: TurnAverages;
  breakdown: GRankBreakdown;
  tip: Tip | null;
  stop: WindowStop | null;
  shape: WindowShape;
  wholeRun: WholeRun;
}

export interface RunAnalysis {
  durationMs: number;
  /** Null for a run with no G-Rank. */
  window: WindowAnalysis | null;
  sides: Sides;
  sideVerdict: SideVerdict;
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
    tip: chooseTip(run.turns, run.quality.motionRateHz),
    stop: findWindowStop(turns, run.points),
    shape: shapeOfWindow(run.bestWindowTrace, turns),
    wholeRun: describeWholeRun(run.turns, durationMs),
  };
}

/** Everything that can be said about a stored run. It needs no raw samples. */
export function explainRun(run: ScoredRun): RunAnalysis {
  const durationMs = run.endedAt - run.startedAt;
  const sides = splitBySide(run.turns);
  return {
    durationMs,
    window: explainWindow(run, durationMs),
    sides,
    sideVerdict: judgeSides(sides),
    profile: profileOf(run),
    caveats: caveatsOf(run.quality),
  };
}
