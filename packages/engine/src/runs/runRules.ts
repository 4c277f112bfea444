// When a run starts and ends.
import { STANDARD_GRAVITY_MS2 } from '../samples';
import { haversineM } from '../track/geo';
import { indexAfter } from '../track/timeOrder';
import { heightAtM, type TrackSample } from '../track/trackSample';

export const START_SPEED_MPS = 2.5;
const START_DROP_M = 15;
const START_WINDOW_MS = 30_000;
export const REST_MS = 45_000;
export const MIN_RUN_MS = 30_000;
export const MIN_VERTICAL_M = 30;

const LIFT_GAIN_M = 10;
const LIFT_MS = 20_000;
/** The slowest tow covers this in 20 s. Altitude that climbs while the rider stands still is noise. */
const LIFT_TRAVEL_M = 20;

/** Whether the start rule holds at `sample`, one of `samples`. */
export function meetsStartRule(samples: readonly TrackSample[], sample: TrackSample): boolean {
  return (
    sample.paceMps > START_SPEED_MPS && heightAtM(samples, sample.t - START_WINDOW_MS) - sample.heightM > START_DROP_M
  );
}

/** Whether the newest sample is in a sustained ascent from `foot`. */
export function isAscending(samples: readonly TrackSample[], foot: TrackSample): boolean {
  const newest = samples[samples.length - 1];
  const coastedM = foot.paceMps ** 2 / (2 * STANDARD_GRAVITY_MS2);
  const sinceT = newest.t - LIFT_MS;
  if (newest.heightM - foot.heightM < LIFT_GAIN_M + newest.noiseM + coastedM || foot.t > sinceT) return false;
  // A step in the altitude gains as much, but does not rise in both halves of the time.
  const halfwayM = heightAtM(samples, sinceT + LIFT_MS / 2);
  return (
    heightAtM(samples, sinceT) < halfwayM &&
    halfwayM < newest.heightM &&
    haversineM(samples[indexAfter(samples, sinceT) - 1], newest) >= LIFT_TRAVEL_M
  );
}
