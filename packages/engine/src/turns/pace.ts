import type { TrackPoint } from '../results';
import { paceBetweenMps } from '../track/geo';
import { indexAfter } from '../track/timeOrder';
import { FIX_GAP_MS, speedAtMps } from '../track/trackPoints';

/** A receiver's speed is smoothed and runs seconds late, so a turn is judged by the speeds around and after it. */
const BEFORE_MS = 2000;
const AFTER_MS = 5000;

/** Stands in where the track has no speed to give. */
export const USUAL_SPEED_MPS = 8;

export interface Pace {
  lowestMps: number;
  middleMps: number;
  highestMps: number;
}

/** The rider's speed around a turn, or null where the track has a gap there. */
export function paceAround(points: readonly TrackPoint[], startT: number, endT: number): Pace | null {
  if (points.length === 0) return null;
  const first = Math.max(0, indexAfter(points, startT - BEFORE_MS) - 1);
  const last = Math.min(points.length - 1, indexAfter(points, endT + AFTER_MS));
  if (points[first].t - startT > AFTER_MS || endT - points[last].t > AFTER_MS) return null;

  const middleT = (startT + endT) / 2;
  const pace = { lowestMps: Infinity, middleMps: 0, highestMps: 0 };
  let lastT = points[first].t;
  let lastMps = 0;
  for (let i = first; i <= last; i++) {
    const { t, speedMs } = points[i];
    if (t - lastT > FIX_GAP_MS) return null;
    const speedMps = speedMs ?? speedAtMps(points, t);
    if (speedMps < pace.lowestMps) pace.lowestMps = speedMps;
    if (speedMps > pace.highestMps) pace.highestMps = speedMps;
    if (t <= middleT || i === first) pace.middleMps = speedMps;
    else if (lastT < middleT) pace.middleMps += ((speedMps - lastMps) * (middleT - lastT)) / (t - lastT);
    lastT = t;
    lastMps = speedMps;
  }
  return pace;
}

/** The rider's speed at `count` even steps from `firstT`, or null with no track. A gap has the pace across it. */
export function speedsMpsFrom(
  points: readonly TrackPoint[],
  firstT: number,
  stepMs: number,
  count: number,
): Float64Array | null {
  if (points.length < 2) return null;
  const speedsMps = new Float64Array(count);
  for (let i = 0, next = 1; i < count; i++) {
    while (next < points.length - 1 && points[next].t < firstT + i * stepMs) next++;
    const before = points[next - 1];
    const after = points[next];
    speedsMps[i] = (after.t - before.t > FIX_GAP_MS ? null : after.speedMs) ?? paceBetweenMps(before, after);
  }
  return speedsMps;
}
