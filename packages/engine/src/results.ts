// What the engine reports. Times are Unix milliseconds.

/** Raised whenever the same samples would give other figures. Stored with each run. */
export const ALGORITHM_VERSION = 1;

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

export type ScoredRun = RunFigures & RunDetail;

/** A descent that did not become a run, and the rule that it missed. */
export interface MissedDescent {
  startedAt: number;
  endedAt: number;
  reason: 'tooSlow' | 'tooShort' | 'tooLittleVertical' | 'ride';
}

/** The state at the newest fix. The totals are those of the open run alone, and 0 between runs. */
export interface LiveReading {
  isInRun: boolean;
  distanceM: number;
  verticalM: number;
  speedMs: number | null;
}
