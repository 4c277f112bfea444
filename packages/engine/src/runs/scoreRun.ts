import { FRAME_MS } from '../motion/frames';
import type { MotionBuffer } from '../motion/motionBuffer';
import { ALGORITHM_VERSION, type ScoredRun } from '../results';
import type { MotionBatch } from '../samples';
import type { RunTrack } from '../track/runTrack';
import { findRunTurns } from '../turns/runTurns';

/** A run's motion over whole frames, so that its frames are the same ones at any sampling rate. */
export function runMotion(motion: MotionBuffer, startedAt: number, endedAt: number): MotionBatch {
  return motion.between(Math.ceil(startedAt / FRAME_MS) * FRAME_MS, Math.floor(endedAt / FRAME_MS) * FRAME_MS);
}

/** Adds a run's turns and G-Rank to its track. */
export function scoreRun(startedAt: number, endedAt: number, track: RunTrack, motion: MotionBuffer): ScoredRun {
  const { points } = track;
  const { turns, gRank, bestWindowStartTurn, bestWindowTrace, quality } = findRunTurns(
    runMotion(motion, startedAt, endedAt),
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
    pistes: null,
    turns,
    bestWindowTrace,
    quality: { ...quality, ...track.quality },
  };
}
