import type { MotionBuffer } from '../motion/motionBuffer';
import { ALGORITHM_VERSION, type ScoredRun } from '../results';
import type { RunTrack } from '../track/runTrack';
import { findRunTurns } from '../turns/runTurns';

/** Adds a run's turns and G-Rank to its track. */
export function scoreRun(startedAt: number, endedAt: number, track: RunTrack, motion: MotionBuffer): ScoredRun {
  const { points } = track;
  const { turns, gRank, bestWindowStartTurn, bestWindowTrace, quality } = findRunTurns(
    motion.between(startedAt, endedAt),
    { startT: startedAt, endT: endedAt, points },
  );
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
