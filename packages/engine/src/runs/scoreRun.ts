import { ALGORITHM_VERSION, type ScoredRun } from '../results';
import type { RunTrack } from '../track/runTrack';
import type { TurnTracker } from '../turns/turnTracker';

/** Adds a run's turns and G-Rank to its track. */
export function scoreRun(startedAt: number, endedAt: number, track: RunTrack, tracker: TurnTracker): ScoredRun {
  const { points } = track;
  const { turns, gRank, bestWindowStartTurn, bestWindowTrace, quality } = tracker.finishRun(startedAt, endedAt, points);
  return {
    algorithmVersion: ALGORITHM_VERSION,
    startedAt,
    endedAt,
    ...track.figures,
    turnCount: turns.length,
    gRank,
    bestWindowStartTurn,
    points,
    turns,
    bestWindowTrace,
    quality: { ...quality, ...track.quality },
  };
}
