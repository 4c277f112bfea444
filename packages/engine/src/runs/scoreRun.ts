import { ALGORITHM_VERSION, type ScoredRun, type TrackPoint } from '../results';
import { measureTrack } from '../track/measureTrack';
import type { TurnTracker } from '../turns/turnTracker';

export function scoreRun(startedAt: number, endedAt: number, points: TrackPoint[], tracker: TurnTracker): ScoredRun {
  const { turns, gRank, bestWindowStartTurn, bestWindowTrace, quality } = tracker.finishRun(startedAt, endedAt, points);
  return {
    algorithmVersion: ALGORITHM_VERSION,
    startedAt,
    endedAt,
    ...measureTrack(points),
    turnCount: turns.length,
    gRank,
    bestWindowStartTurn,
    points,
    turns,
    bestWindowTrace,
    quality: { ...quality, altitudeSource: 'gps', fixGapMs: 0, mocked: false },
  };
}
