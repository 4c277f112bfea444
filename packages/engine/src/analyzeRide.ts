import { extent } from 'd3-array';
import type { ScoredRun } from './results';
import { createRideEngine, type EngineOutput } from './rideEngine';
import { scoreRun } from './runs/scoreRun';
import { MOTION_STRIDE, type RideSamples } from './samples';
import { withoutDisplaced } from './track/jumps';
import { toRunTrack } from './track/runTrack';
import { isTime } from './track/timeOrder';
import type { TrackSample } from './track/trackSample';
import { createTrackStream } from './track/trackStream';
import { DEFAULT_TUNING, type Tuning } from './track/tuning';
import { createTurnTracker, type TurnSignals, type TurnTracker } from './turns/turnTracker';

function trackerHolding({ motion }: RideSamples): TurnTracker {
  const tracker = createTurnTracker();
  tracker.addMotion(motion);
  return tracker;
}

/** The runs of a whole recording, found by the engine that the phone runs. */
export function analyzeRide(samples: RideSamples, tuning?: Tuning): EngineOutput {
  const engine = createRideEngine(tuning);
  const [early, last] = [engine.add(samples), engine.finish()];
  return { runs: [...early.runs, ...last.runs], missedDescents: [...early.missedDescents, ...last.missedDescents] };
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
  return scoreRun(startedAt, endedAt, toRunTrack(withoutDisplaced(kept), startedAt, endedAt), trackerHolding(samples));
}

/** The filtered signals that a run's turns were found in, for plots. */
export function turnSignals(samples: RideSamples, run: ScoredRun): TurnSignals[] {
  return trackerHolding(samples).finishRun(run.startedAt, run.endedAt, run.points).signals;
}
