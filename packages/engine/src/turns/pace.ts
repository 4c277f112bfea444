import type { TrackPoint } from '../results';
import { indexAfter } from '../track/timeOrder';
import { FIX_GAP_MS, speedAtMps } from '../track/trackPoints';

/** A receiver's speed is smoothed and runs seconds late, so a turn is judged by the speeds around and after it. */
const BEFORE_MS = 2000;
const AFTER_MS = 5000;

export interface Pace {
  lowestMs: number;
  middleMs: number;
  highestMs: number;
}

/** The rider's speed around a turn, or null where the track has a gap there. */
export function paceAround(points: readonly TrackPoint[], startT: number, endT: number): Pace | null {
  if (points.length === 0) return null;
  const first = Math.max(0, indexAfter(points, startT - BEFORE_MS) - 1);
  const last = Math.min(points.length - 1, indexAfter(points, endT + AFTER_MS));
  if (points[first].t - startT > AFTER_MS || endT - points[last].t > AFTER_MS) return null;

  const pace = { lowestMs: Infinity, middleMs: speedAtMps(points, (startT + endT) / 2), highestMs: 0 };
  for (let i = first; i <= last; i++) {
    const { t, speedMs } = points[i];
    if (i > first && t - points[i - 1].t > FIX_GAP_MS) return null;
    const speed = speedMs ?? speedAtMps(points, t);
    if (speed < pace.lowestMs) pace.lowestMs = speed;
    if (speed > pace.highestMs) pace.highestMs = speed;
  }
  return pace;
}
