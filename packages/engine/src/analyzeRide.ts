import type { ScoredRun } from './results';
import { createRideEngine, type EngineOutput } from './rideEngine';
import { scoreRun } from './runs/scoreRun';
import { MOTION_STRIDE, type RideSamples } from './samples';
import { createTurnTracker, type TurnSignals } from './turns/turnTracker';

/** The runs of a whole recording, found by the engine that the phone runs. */
export function analyzeRide(samples: RideSamples): EngineOutput {
  const engine = createRideEngine();
  const [a, b] = [engine.add(samples), engine.finish()];
  return { runs: [...a.runs, ...b.runs], missedDescents: [...a.missedDescents, ...b.missedDescents] };
}

/** Takes the whole recording as one run. Null when it has no samples. */
export function analyzeSingleRun({ fixes, motion }: RideSamples): ScoredRun | null {
  const times = fixes.map((fix) => fix.t);
  if (motion.length > 0) times.push(motion[0], motion[motion.length - MOTION_STRIDE]);
  if (times.length === 0) return null;
  const points = fixes
    .filter((fix) => (fix.hAccM ?? 0) <= 25)
    .map(({ t, lat, lon, altM, hAccM, speedMs }) => ({ t: Math.round(t), lat, lon, altM: altM ?? 0, hAccM, speedMs }));
  const tracker = createTurnTracker();
  tracker.addMotion(motion);
  return scoreRun(Math.floor(Math.min(...times)), Math.ceil(Math.max(...times)), points, tracker);
}

/** The filtered signals that a run's turns were found in, for plots. */
export function turnSignals(samples: RideSamples, run: ScoredRun): TurnSignals[] {
  const tracker = createTurnTracker();
  tracker.addMotion(samples.motion);
  return tracker.finishRun(run.startedAt, run.endedAt, run.points).signals;
}
