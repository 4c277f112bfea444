// What the engine reports. Times are Unix milliseconds.
import type { RunPiste } from './map/mountain';
import type { SegmentKind } from './timeline';

/** Raised whenever the same samples would give other figures. Stored with each run. */
export const ALGORITHM_VERSION = 2;

export interface TrackPoint {
  t: number;
  lat: number;
  lon: number;
  /** Smoothed, and from the barometer where there is one. */
  altM: number;
  hAccM: number | null;
  /** The receiver's own speed. */
  speedMs: number | null;
}

/** Left is anticlockwise seen from above. */
export type TurnSide = 'left' | 'right';

/**
 * What a pocket can measure of a turn besides its peak. Load is the lateral acceleration. A measure that could not be
 * taken is null.
 */
export interface TurnShape {
  /** At the peak of the load, where the turn is tightest. */
  radiusM: number | null;
  angleDeg: number | null;
  speedMps: number | null;
  /** Where the middle of the load lies, from 0 at the turn's start to 1 at its end. */
  loadCentre: number;
  /** From the turn's start to half of its peak load. */
  buildMs: number;
  /** The mean load over the peak, from 0 to 1: high when the load is held. */
  hold: number;
  /** Time under a quarter of the peak load before the next turn. Null for the last turn, and before a stop or a gap. */
  deadMs: number | null;
}

export interface Turn {
  index: number;
  startT: number;
  endT: number;
  direction: TurnSide;
  peakLatG: number;
  durationMs: number;
  /** How far the direction of travel changed. Null where it could not be measured. */
  angleDeg: number | null;
  score: number;
  /** Absent from the turns of algorithm version 1. */
  shape?: TurnShape;
  /** The load at each eighth of the turn between its ends, in percent of its peak. Absent where `shape` is. */
  loadPercents?: number[];
}

/** Signed lateral acceleration at even steps. Left is positive. */
export interface LateralTrace {
  startT: number;
  stepMs: number;
  latG: number[];
}

/** Turns that were seen but fall outside the rules for a valid turn. */
export interface SkippedTurns {
  tooLong: number;
  tooShort: number;
  tooGentle: number;
}

export const NO_G_RANK_REASONS = ['noMotion', 'noGyroscope', 'motionGaps', 'tooFewTurns'] as const;
export type NoGRankReason = (typeof NO_G_RANK_REASONS)[number];

export interface MotionQuality {
  /** Achieved rate outside the gaps. Null when no motion arrived. */
  motionRateHz: number | null;
  motionGapCount: number;
  /** Time within the run that has no motion samples. */
  motionGapMs: number;
  skippedTurns: SkippedTurns;
  /** Time within the run in which the phone was moved by hand. Absent from algorithm version 1. */
  handledMs?: number;
  /** Set exactly when the run has no G-Rank. */
  noGRankReason: NoGRankReason | null;
}

export interface RunQuality extends MotionQuality {
  altitudeSource: 'barometer' | 'gps';
  /** Time within the run that has no usable fix. */
  fixGapMs: number;
  mocked: boolean;
}

/** The figures of a run that lists and totals need. */
export interface RunFigures {
  algorithmVersion: number;
  startedAt: number;
  endedAt: number;
  distanceM: number;
  verticalM: number;
  maxSpeedMs: number;
  turnCount: number;
  gRank: number | null;
  bestWindowStartTurn: number | null;
}

/** What the figures were computed from. */
export interface RunDetail {
  points: TrackPoint[];
  turns: Turn[];
  bestWindowTrace: LateralTrace | null;
  quality: RunQuality;
}

export interface ScoredRun extends RunFigures, RunDetail {
  /** In riding order. Null with no map. */
  pistes: RunPiste[] | null;
}

/** The state at the newest fix. The totals are those of the open run alone, and 0 between runs. */
export interface LiveReading {
  /** What the rider is doing, as far as can be told yet. Null before the first fixes. */
  kind: SegmentKind | null;
  isInRun: boolean;
  distanceM: number;
  verticalM: number;
  speedMs: number | null;
}
