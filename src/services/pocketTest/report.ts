import {
  joinSamples,
  MOTION_ACC,
  MOTION_GYRO,
  MOTION_QUAT,
  MOTION_STRIDE,
  sliceSamples,
  type MotionBatch,
  type RideSamples,
} from '@ski/engine';
import { mean, range, sum } from 'd3-array';
import { CUES, POCKET_TEST_MS, TURN_WINDOW_MS } from './plan';

/** Four fifths of what a recording asks for. A barometer's rate cannot be set, and a third of it still serves. */
const ENOUGH_HZ = { fixes: 0.8, motion: 40, pressure: 0.3 };
/** Half of the circle that is asked for, and more than a corner on the way. */
const CLEAR_TURN_DEG = 180;

export const STREAMS = ['fixes', 'motion', 'pressure'] as const;
export type Stream = (typeof STREAMS)[number];

export interface StreamResult {
  rateHz: number;
  verdict: 'good' | 'slow' | 'none';
}

/** It holds no position and no time of day, so that it can be shared. */
export interface PocketReport {
  lockedMs: number;
  isComplete: boolean;
  isGpsOffWhenLocked: boolean;
  streams: Record<Stream, StreamResult>;
  /** The angles after the two cues, anticlockwise seen from above. */
  turns: { leftDeg: number; rightDeg: number; verdict: 'good' | 'mirrored' | 'unclear' | 'unmeasured' };
}

/** The world's vertical in the phone's axes, for the sample that begins at `row`. */
type UpAt = (row: number) => number[];

const AXES = [0, 1, 2];

function rowsOf(motion: MotionBatch): number[] {
  return range(0, motion.length, MOTION_STRIDE);
}

function upByForce(motion: MotionBatch): UpAt {
  const force = AXES.map((axis) => mean(rowsOf(motion), (row) => motion[row + MOTION_ACC + axis]) ?? NaN);
  const up = force.map((part) => part / Math.hypot(...force));
  return () => up;
}

export function upByAttitude(motion: MotionBatch): UpAt {
  return (row) => {
    const [w, x, y, z] = motion.subarray(row + MOTION_QUAT);
    return [2 * (x * z - w * y), 2 * (y * z + w * x), 1 - 2 * (x * x + y * y)];
  };
}

/** 0 without a gyroscope, since d3's `sum` leaves out NaN. */
function turnedDeg(motion: MotionBatch, upAt: UpAt): number {
  const turnedRad = sum(rowsOf(motion).slice(1), (row) => {
    const rateRadS = sum(upAt(row), (part, axis) => part * motion[row + MOTION_GYRO + axis]);
    return (rateRadS * (motion[row] - motion[row - MOTION_STRIDE])) / 1000;
  });
  return (turnedRad * 180) / Math.PI;
}

/** The engine takes the vertical from both the force and the attitude, so the one that does worse counts. */
function cuedTurnDeg(motion: MotionBatch, sign: number): number {
  const hasAttitude = rowsOf(motion).some((row) => !Number.isNaN(motion[row + MOTION_QUAT]));
  const verticals = hasAttitude ? [upByForce, upByAttitude] : [upByForce];
  return sign * Math.min(...verticals.map((upOf) => sign * turnedDeg(motion, upOf(motion))));
}

function judgeTurns(samples: RideSamples, lockedT: number): PocketReport['turns'] {
  const [leftDeg, rightDeg] = CUES.map(({ side, atMs }) => {
    const { motion } = sliceSamples(samples, lockedT + atMs, lockedT + atMs + TURN_WINDOW_MS);
    return cuedTurnDeg(motion, side === 'left' ? 1 : -1);
  });
  const angles = { leftDeg, rightDeg };
  if (leftDeg === 0 || rightDeg === 0) return { ...angles, verdict: 'unmeasured' };
  if (leftDeg >= CLEAR_TURN_DEG && rightDeg <= -CLEAR_TURN_DEG) return { ...angles, verdict: 'good' };
  return { ...angles, verdict: leftDeg <= -CLEAR_TURN_DEG && rightDeg >= CLEAR_TURN_DEG ? 'mirrored' : 'unclear' };
}

function judgeStream(stream: Stream, count: number, lockedMs: number): StreamResult {
  if (count === 0) return { rateHz: 0, verdict: 'none' };
  const rateHz = (1000 * count) / lockedMs;
  return { rateHz, verdict: rateHz >= ENOUGH_HZ[stream] ? 'good' : 'slow' };
}

interface LockedSpell {
  /** What arrived while the phone was locked. */
  deliveries: Partial<RideSamples>[];
  lockedT: number;
  lockedMs: number;
  isGpsOffWhenLocked: boolean;
}

export function reportOn({ deliveries, lockedT, lockedMs, isGpsOffWhenLocked }: LockedSpell): PocketReport {
  const samples = sliceSamples(joinSamples(deliveries), lockedT, Infinity);
  return {
    lockedMs,
    isComplete: lockedMs >= POCKET_TEST_MS,
    isGpsOffWhenLocked,
    streams: {
      fixes: judgeStream('fixes', samples.fixes.length, lockedMs),
      motion: judgeStream('motion', samples.motion.length / MOTION_STRIDE, lockedMs),
      pressure: judgeStream('pressure', samples.pressure.length, lockedMs),
    },
    turns: judgeTurns(samples, lockedT),
  };
}
