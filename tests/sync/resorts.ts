import type { LatLon, Resort } from '@ski/contract';

/** A square about 2 km across. */
export function resortAround({ lat, lon }: LatLon): Resort {
  const [west, east, south, north] = [lon - 0.01, lon + 0.01, lat - 0.01, lat + 0.01];
  const ring: [number, number][] = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  const summary = { id: 'test-valley', name: 'Test Valley', country: 'CH', centerLat: lat, centerLon: lon };
  return { ...summary, boundary: [[ring]], areaM2: 3.4e6 };
}
