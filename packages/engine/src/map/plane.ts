// A map's lines as seen from one position: in metres east and north of it.
import { METRES_PER_DEG, RAD_PER_DEG, type Position } from '../track/geo';
import type { Bounds, LonLat } from './mountain';

export function boundsOf(places: Iterable<LonLat>): Bounds {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const place of places) {
    if (place[0] < west) west = place[0];
    if (place[0] > east) east = place[0];
    if (place[1] < south) south = place[1];
    if (place[1] > north) north = place[1];
  }
  return [west, south, east, north];
}

export function boundsOfPositions(positions: readonly Position[]): Bounds {
  return boundsOf(positions.map(({ lat, lon }) => [lon, lat]));
}

function metresPerLonDeg(lat: number): number {
  return METRES_PER_DEG * Math.cos(lat * RAD_PER_DEG);
}

export function widenBounds([west, south, east, north]: Bounds, marginM: number): Bounds {
  const latDeg = marginM / METRES_PER_DEG;
  const lonDeg = marginM / metresPerLonDeg(south);
  return [west - lonDeg, south - latDeg, east + lonDeg, north + latDeg];
}

export function boundsAround({ lat, lon }: Position, marginM: number): Bounds {
  return widenBounds([lon, lat, lon, lat], marginM);
}

export function boundsOverlap(a: Bounds, b: Bounds): boolean {
  return a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];
}

/** The point of a line that is nearest to a position. */
export interface NearestPoint {
  offM: number;
  /** Of that point, from the line's first. */
  alongM: number;
  lengthM: number;
  /** The way that the line runs there, as a unit vector. */
  east: number;
  north: number;
}

export function nearestOnLine(line: readonly LonLat[], { lat, lon }: Position): NearestPoint {
  const lonScale = metresPerLonDeg(lat);
  const nearest = { offM: Infinity, alongM: 0, lengthM: 0, east: 0, north: 0 };
  for (let i = 1; i < line.length; i++) {
    const fromEastM = (line[i - 1][0] - lon) * lonScale;
    const fromNorthM = (line[i - 1][1] - lat) * METRES_PER_DEG;
    const stepEastM = (line[i][0] - line[i - 1][0]) * lonScale;
    const stepNorthM = (line[i][1] - line[i - 1][1]) * METRES_PER_DEG;
    const stepM = Math.sqrt(stepEastM * stepEastM + stepNorthM * stepNorthM);
    if (stepM === 0) continue;
    const east = stepEastM / stepM;
    const north = stepNorthM / stepM;
    const intoStepM = Math.min(stepM, Math.max(0, -fromEastM * east - fromNorthM * north));
    const offEastM = fromEastM + intoStepM * east;
    const offNorthM = fromNorthM + intoStepM * north;
    const offM = Math.sqrt(offEastM * offEastM + offNorthM * offNorthM);
    if (offM < nearest.offM) {
      nearest.offM = offM;
      nearest.alongM = nearest.lengthM + intoStepM;
      nearest.east = east;
      nearest.north = north;
    }
    nearest.lengthM += stepM;
  }
  return nearest;
}
