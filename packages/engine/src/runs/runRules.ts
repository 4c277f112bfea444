// When a run starts and ends.
import { groundDistanceM } from '../track/geo';
import { indexAfter } from '../track/timeOrder';
import { coastingM, heightAtM, type TrackSample } from '../track/trackSample';

export const START_SPEED_MPS = 2.5;
const START_DROP_M = 15;
const START_WINDOW_MS = 30_000;
export const REST_MS = 45_000;
/** Lifts are stopped for this long, and traffic too. */
export const MAX_STOP_MS = 600_000;
export const MIN_RUN_MS = 30_000;
export const MIN_VERTICAL_M = 30;

const LIFT_GAIN_M = 10;
const LIFT_MS = 20_000;
/** A climb that needs longer than this to show is on foot. */
export const LIFT_MEMORY_MS = 120_000;
/** The slowest carpet covers this in 20 s. Altitude that climbs while the rider stands still is noise. */
const LIFT_TRAVEL_M = 12;

/** Whether the start rule holds at `sample`, one of `samples`. */
export function meetsStartRule(samples: readonly TrackSample[], sample: TrackSample): boolean {
  return (
    sample.paceMps > START_SPEED_MPS && heightAtM(samples, sample.t - START_WINDOW_MS) - sample.heightM > START_DROP_M
  );
}

/** The foot of the sustained ascent that the newest sample is in, if it is in one. It lies at `first` or later. */
export function ascentFoot(samples: readonly TrackSample[], first: number): TrackSample | null {
  const newest = samples[samples.length - 1];
  const sinceT = newest.t - LIFT_MS;
  // A step in the altitude gains as much, but does not rise in both halves of the time.
  const halfwayM = heightAtM(samples, sinceT + LIFT_MS / 2);
  if (samples[first].t > sinceT || halfwayM >= newest.heightM || heightAtM(samples, sinceT) >= halfwayM) return null;
  const ceilingM = newest.heightM + newest.noiseM;
  let foot = newest;
  for (let i = samples.length - 2; i >= first; i--) {
    const sample = samples[i];
    if (sample.heightM >= ceilingM) break;
    if (sample.heightM < foot.heightM) foot = sample;
  }
  const hasGained = newest.heightM - foot.heightM >= LIFT_GAIN_M + newest.noiseM + coastingM(foot);
  if (!hasGained || foot.t > sinceT) return null;
  return groundDistanceM(samples[indexAfter(samples, sinceT) - 1], newest) >= LIFT_TRAVEL_M ? foot : null;
}
