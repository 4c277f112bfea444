import { toLatLon } from './positionSensors';
import type { Origin, Place } from './script';

/** The summit. It lies on a glacier with no real ski area near it. */
export const SUMMIT: Origin = { lat: 46.53, lon: 8.07, altM: 2650 };

export const BASE: Place = { eastM: 150, northM: -1700, upM: -440 };

/** Metres east and north of the summit, anticlockwise. */
const OUTLINE_M = [
  [0, 700],
  [-1300, 200],
  [-1700, -1200],
  [-900, -2600],
  [1100, -2600],
  [1900, -1200],
  [1500, 200],
  [0, 700],
];

const centre = toLatLon(SUMMIT, BASE.eastM / 2, BASE.northM / 2);
const ring = OUTLINE_M.map(([eastM, northM]): [number, number] => {
  const { lat, lon } = toLatLon(SUMMIT, eastM, northM);
  return [lon, lat];
});

export const SIMULATED_RESORT = {
  id: 'demo-mountain',
  name: 'Demo Mountain',
  country: 'CH',
  centerLat: centre.lat,
  centerLon: centre.lon,
  boundary: [[ring]],
  areaM2: OUTLINE_M.slice(1).reduce((sum, [x, y], i) => sum + (OUTLINE_M[i][0] * y - x * OUTLINE_M[i][1]) / 2, 0),
};
