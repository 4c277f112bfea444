import type { TrackPoint } from '../results';
import { paceBetweenMps } from './geo';
import { indexAfter } from './timeOrder';

/** Receivers that save power report every few seconds. A longer silence is a gap in the track. */
export const FIX_GAP_MS = 10_000;

/** The parts of a track that have fixes, so that a gap is not drawn as a line. */
export function unbrokenParts<Point extends Pick<TrackPoint, 't'>>(points: readonly Point[]): Point[][] {
  const parts: Point[][] = [];
  points.forEach((point, i) => {
    if (i === 0 || point.t - points[i - 1].t > FIX_GAP_MS) parts.push([]);
    parts[parts.length - 1].push(point);
  });
  return parts;
}

/** The points on either side of `t`, or the two nearest at an end of the track. */
function around(points: readonly TrackPoint[], t: number): [TrackPoint, TrackPoint] {
  const after = Math.min(points.length - 1, Math.max(1, indexAfter(points, t)));
  return [points[Math.max(0, after - 1)], points[after]];
}

function pointAt(points: readonly TrackPoint[], t: number): TrackPoint {
  const [a, b] = around(points, t);
  if (t <= a.t) return { ...a, t };
  if (t >= b.t) return { ...b, t };
  const share = (t - a.t) / (b.t - a.t);
  const mix = (from: number, to: number): number => from + (to - from) * share;
  return {
    t,
    lat: mix(a.lat, b.lat),
    lon: mix(a.lon, b.lon),
    altM: mix(a.altM, b.altM),
    hAccM: a.hAccM === null || b.hAccM === null ? null : mix(a.hAccM, b.hAccM),
    speedMs: a.speedMs === null || b.speedMs === null ? null : mix(a.speedMs, b.speedMs),
  };
}

/** Where the rider was at `t`, held at the ends of the track. `points` must not be empty. */
export function positionAt(points: readonly TrackPoint[], t: number): Pick<TrackPoint, 'lat' | 'lon' | 'altM'> {
  const { lat, lon, altM } = pointAt(points, t);
  return { lat, lon, altM };
}

/** The part of a track from `startT` to `endT`, with both ends interpolated. Empty for an empty track. */
export function pointsBetween(points: readonly TrackPoint[], startT: number, endT: number): TrackPoint[] {
  if (points.length === 0) return [];
  const inside = points.slice(indexAfter(points, startT), indexAfter(points, endT)).filter(({ t }) => t < endT);
  return [pointAt(points, startT), ...inside, pointAt(points, endT)];
}

/** The receiver's speed at `t`, else the pace between the fixes on either side. 0 for an empty track. */
export function speedAtMps(points: readonly TrackPoint[], t: number): number {
  if (points.length === 0) return 0;
  const [a, b] = around(points, t);
  const reportedMps = b.t - a.t > FIX_GAP_MS ? null : pointAt(points, t).speedMs;
  return reportedMps ?? paceBetweenMps(a, b);
}
