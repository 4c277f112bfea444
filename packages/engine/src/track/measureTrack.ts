import type { RunFigures, TrackPoint } from '../results';
import { haversineM } from './geo';

export type TrackFigures = Pick<RunFigures, 'distanceM' | 'verticalM' | 'maxSpeedMs'>;

/** The figures that a run stores, from its points alone. */
export function measureTrack(points: readonly TrackPoint[]): TrackFigures {
  let distanceM = 0;
  let verticalM = 0;
  let maxSpeedMs = 0;
  for (let i = 1; i < points.length; i++) {
    distanceM += haversineM(points[i - 1], points[i]);
    verticalM += Math.max(0, points[i - 1].altM - points[i].altM);
    const from = points[Math.max(0, i - 3)];
    maxSpeedMs = Math.max(maxSpeedMs, (1000 * haversineM(from, points[i])) / Math.max(3000, points[i].t - from.t));
  }
  return { distanceM, verticalM, maxSpeedMs };
}
