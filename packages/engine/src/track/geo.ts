import type { Timed } from './timeOrder';

const EARTH_RADIUS_M = 6_371_008.8;
export const RAD_PER_DEG = Math.PI / 180;
export const METRES_PER_DEG = EARTH_RADIUS_M * RAD_PER_DEG;

export interface Position {
  lat: number;
  lon: number;
}

export type Placed = Position & Timed;

/** Distance over the ground, taking no account of height. */
export function groundDistanceM(a: Position, b: Position): number {
  const sinLat = Math.sin(((b.lat - a.lat) * RAD_PER_DEG) / 2);
  const sinLon = Math.sin(((b.lon - a.lon) * RAD_PER_DEG) / 2);
  const chord = sinLat * sinLat + Math.cos(a.lat * RAD_PER_DEG) * Math.cos(b.lat * RAD_PER_DEG) * sinLon * sinLon;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, chord)));
}

/** The mean speed from one timed position to another, in either order. */
export function paceBetweenMps(a: Placed, b: Placed): number {
  return a.t === b.t ? 0 : (1000 * groundDistanceM(a, b)) / Math.abs(b.t - a.t);
}

/** With `northOfM`, a plane around `origin` that is true for a few kilometres. */
export function eastOfM(origin: Position, to: Position): number {
  const eastDeg = to.lon - origin.lon;
  return (eastDeg - 360 * Math.round(eastDeg / 360)) * METRES_PER_DEG * Math.cos(origin.lat * RAD_PER_DEG);
}

export function northOfM(origin: Position, to: Position): number {
  return (to.lat - origin.lat) * METRES_PER_DEG;
}
