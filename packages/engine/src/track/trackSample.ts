import { STANDARD_GRAVITY_MPS2, type Fix } from '../samples';
import { indexAfter } from './timeOrder';

/** A kept fix, with what its neighbours and the barometer add to it. */
export interface TrackSample extends Fix {
  /** Unsmoothed, in the standard atmosphere. Faults in it, and in `altM`, are mended in place. */
  barometerAltM: number | null;
  /** Smoothed, and continuous when the source changes. Only its changes mean anything. */
  heightM: number;
  /** This fix's own reading on the scale of `heightM`, unless that is a fault. Medians cut the top off a hill. */
  ownHeightM: number;
  /** The smallest rise or fall of `heightM` that is more than noise. */
  noiseM: number;
  /** Smoothed speed: the receiver's, else from the positions. */
  paceMps: number;
  /** Whether the rider moved, rather than waited, between the sample before and this one. */
  isMoving: boolean;
}

/** Unsmoothed, where the receiver gives it. */
export function ownSpeedMps(sample: TrackSample): number {
  return sample.speedMs ?? sample.paceMps;
}

/** How far uphill the rider's speed alone could carry them. */
export function coastingM({ paceMps }: TrackSample): number {
  return (paceMps * paceMps) / (2 * STANDARD_GRAVITY_MPS2);
}

/** Quick riders sink at 3 m/s and lifts climb at about 1, so from this mean rate on, over half of the time was descent. */
const MOSTLY_DESCENDING_MPS = 1.1;

/** Whether a silence that may hide a lift's station was mostly descent. Its fall is then the least that was ridden. */
export function isMostlyDescent(from: TrackSample, to: TrackSample): boolean {
  return (1000 * (from.heightM - to.heightM)) / (to.t - from.t) >= MOSTLY_DESCENDING_MPS;
}

/** The height at `t`, held before the first sample. `t` must be before the last. */
export function heightAtM(samples: readonly TrackSample[], t: number): number {
  const next = indexAfter(samples, t);
  const after = samples[next];
  if (next === 0) return after.heightM;
  const before = samples[next - 1];
  return before.heightM + ((after.heightM - before.heightM) * (t - before.t)) / (after.t - before.t);
}

/** The highest and lowest sample of the greatest fall, as indexes. Both are 0 when nothing falls. */
export function greatestFall(samples: readonly TrackSample[]): { top: number; bottom: number; fallM: number } {
  const fall = { top: 0, bottom: 0, fallM: 0 };
  let highest = 0;
  samples.forEach(({ heightM }, i) => {
    if (heightM > samples[highest].heightM) highest = i;
    const fallM = samples[highest].heightM - heightM;
    if (fallM <= fall.fallM) return;
    fall.top = highest;
    fall.bottom = i;
    fall.fallM = fallM;
  });
  return fall;
}
