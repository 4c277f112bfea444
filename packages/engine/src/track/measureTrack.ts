import type { RunFigures, TrackPoint } from '../results';
import { groundDistanceM } from './geo';
import { maxSpeedMs } from './maxSpeed';
import { roundTo } from './numbers';

export type TrackFigures = Pick<RunFigures, 'distanceM' | 'verticalM' | 'maxSpeedMs'>;

/** The figures that a run stores, from its stored points alone, so that a server can check them. */
export function measureTrack(points: readonly TrackPoint[]): TrackFigures {
  let distanceM = 0;
  let verticalM = 0;
  for (let i = 1; i < points.length; i++) {
    distanceM += groundDistanceM(points[i - 1], points[i]);
    verticalM += Math.max(0, points[i - 1].altM - points[i].altM);
  }
  // Rounding also hides the last digits, in which JavaScript engines differ.
  return {
    distanceM: roundTo(distanceM, 10),
    verticalM: roundTo(verticalM, 10),
    maxSpeedMs: roundTo(maxSpeedMs(points), 100),
  };
}
