import { extent } from 'd3-array';
import { FRAME_MS } from './motion/frames';
import { createMotionBuffer, type MotionBuffer } from './motion/motionBuffer';
import type { LateralTrace, ScoredRun } from './results';
import { createRideEngine, type DeriveOptions } from './rideEngine';
import { runMotion, scoreRun } from './runs/scoreRun';
import { MOTION_STRIDE, type RideSamples } from './samples';
import type { DerivedDay } from './timeline';
import { withoutDisplaced } from './track/jumps';
import { toRunTrack } from './track/runTrack';
import { isTime } from './track/timeOrder';
import type { TrackSample } from './track/trackSample';
import { createTrackStream } from './track/trackStream';
import { DEFAULT_TUNING } from './track/tuning';
import { findRunTurns } from './turns/runTurns';

/** One unbroken piece of a run's filtered signals. Left is positive. */
export interface TurnSignals extends LateralTrace {
  headingRateDegS: number[];
}

function bufferOf({ motion }: RideSamples): MotionBuffer {
  const buffer = createMotionBuffer();
  buffer.add(motion);
  return buffer;
}

/** The segments and runs of a whole recording, found by the engine that the phone runs. */
export function analyzeRide(samples: RideSamples, options?: DeriveOptions): DerivedDay {
  const engine = createRideEngine(options);
  const [early, last] = [engine.add(samples), engine.finish()];
  return {
    segments: [...early.segments, ...last.segments],
    runs: [...early.runs, ...last.runs],
  };
}

/** Takes the whole recording as one run, with or without fixes. Null when it has neither fixes nor motion. */
export function analyzeSingleRun(samples: RideSamples): ScoredRun | null {
  const kept: TrackSample[] = [];
  const track = createTrackStream(DEFAULT_TUNING, {
    onSample: (sample) => kept.push(sample),
    onBreak: () => undefined,
  });
  track.add(samples);
  track.finish();

  const { motion } = samples;
  const times = [...kept.map(({ t }) => t), motion[0], motion[motion.length - MOTION_STRIDE]];
  const [firstT, lastT] = extent(times.filter(isTime));
  if (firstT === undefined) return null;
  const [startedAt, endedAt] = [Math.floor(firstT), Math.ceil(lastT)];
  return scoreRun(startedAt, endedAt, toRunTrack(withoutDisplaced(kept), startedAt, endedAt), bufferOf(samples));
}

/** The filtered signals that a run's turns were found in, for plots. */
export function turnSignals(samples: RideSamples, run: ScoredRun): TurnSignals[] {
  const { startedAt: startT, endedAt: endT, points } = run;
  return findRunTurns(runMotion(bufferOf(samples), startT, endT), { startT, endT, points }).signals.map((piece) => ({
    startT: piece.startT,
    stepMs: FRAME_MS,
    latG: Array.from(piece.latG),
    headingRateDegS: Array.from(piece.headingRateRadS, (rateRadS) => (rateRadS * 180) / Math.PI),
  }));
}
