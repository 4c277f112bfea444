import type { LiveReading, MissedDescent, ScoredRun } from './results';
import type { RideSamples } from './samples';

export interface EngineOutput {
  runs: ScoredRun[];
  missedDescents: MissedDescent[];
}

/** Turns one unbroken recording into runs. After a pause, make a new one. */
export interface RideEngine {
  /** Takes samples as they arrive, in batches of any size, and returns what they finished. */
  add(samples: Partial<RideSamples>): EngineOutput;
  /** Ends the recording, and closes an open run. */
  finish(): EngineOutput;
  live(): LiveReading;
  /** A new engine given the samples from this time on finds every run that this one has not yet returned. */
  replayFromT(): number;
}

export function createRideEngine(): RideEngine {
  throw new Error('createRideEngine is being written');
}
