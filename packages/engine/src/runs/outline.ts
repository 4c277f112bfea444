import type { OutlinePoint } from '../timeline';
import { altitudeOffsetM, isBarometric } from '../track/altitudeProfile';
import { roundTo } from '../track/numbers';
import type { TrackSample } from '../track/trackSample';

const MAX_POINTS = { moving: 24, waiting: 2 };
/** At most one point in this many is taken. */
const LEAST_STEP_POINTS = 5;

/** Evenly chosen items, with the first and the last. */
function few<T>(items: readonly T[], most: number): T[] {
  const count = Math.min(items.length, most, 2 + Math.floor(items.length / LEAST_STEP_POINTS));
  return Array.from({ length: count }, (_, i) => items[Math.round((i * (items.length - 1)) / Math.max(1, count - 1))]);
}

export function outlineOfPoints(points: readonly OutlinePoint[]): OutlinePoint[] {
  return few(points, MAX_POINTS.moving).map(({ t, lat, lon, altM }) => ({ t, lat, lon, altM }));
}

/** Heights are tied to GPS by one offset, as a run's are. */
export function outlineOfSamples(samples: readonly TrackSample[], isMoving: boolean, airScale: number): OutlinePoint[] {
  const spread = few(samples, MAX_POINTS.moving);
  const scale = isBarometric(spread) ? airScale : 1;
  const offsetM = altitudeOffsetM(spread, scale);
  return (isMoving ? spread : few(spread, MAX_POINTS.waiting)).map(({ t, lat, lon, heightM }) => ({
    t,
    lat,
    lon,
    altM: roundTo(scale * heightM + offsetM, 10),
  }));
}
