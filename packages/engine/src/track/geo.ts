const EARTH_RADIUS_M = 6_371_008.8;
const RAD_PER_DEG = Math.PI / 180;

export interface Position {
  lat: number;
  lon: number;
}

/** Distance over the ground, taking no account of height. */
export function haversineM(a: Position, b: Position): number {
  const sinLat = Math.sin(((b.lat - a.lat) * RAD_PER_DEG) / 2);
  const sinLon = Math.sin(((b.lon - a.lon) * RAD_PER_DEG) / 2);
  const chord = sinLat * sinLat + Math.cos(a.lat * RAD_PER_DEG) * Math.cos(b.lat * RAD_PER_DEG) * sinLon * sinLon;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, chord)));
}
