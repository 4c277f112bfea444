import type { LatLon } from '@ski/contract';
import { haversineM } from '@ski/engine';
import { greatest, min, range } from 'd3-array';
import type { DayRun } from '../../db/days';
import { runColor } from '../../theme/mapColors';
import { routeLines } from '../map/lines';
import type { MapLine, MapMarker } from '../map/types';

const LINE_WIDTH = 3;
/** How many places along a route are tried for its number. */
const BADGE_PLACES = 30;
/** The part of a route that they span. Different pistes meet at their ends, where a number could mean any of them. */
const BADGE_SPAN = { from: 0.08, length: 0.8 };

/** The place on a route that is farthest from the badges so far, since laps of one piste share their start. */
function badgePlace(route: readonly LatLon[], taken: readonly MapMarker[]): LatLon {
  const places = range(BADGE_PLACES).map(
    (place) => route[Math.floor((BADGE_SPAN.from + (BADGE_SPAN.length * place) / BADGE_PLACES) * route.length)],
  );
  return greatest(places, (place) => min(taken, ({ position }) => haversineM(place, position)) ?? 0) ?? route[0];
}

/** Each run as a line in its own colour, with its number on it. Only a lone run has room for its two ends. */
export function dayMapShapes(runs: readonly Pick<DayRun, 'id' | 'numberInDay' | 'stretches'>[]): {
  lines: MapLine[];
  markers: MapMarker[];
} {
  const lines: MapLine[] = [];
  const markers: MapMarker[] = [];
  for (const { id, numberInDay, stretches } of runs) {
    const route = stretches.flat();
    if (route.length === 0) continue;
    if (runs.length === 1) {
      markers.push(
        { id: 'start', kind: 'start', position: route[0] },
        { id: 'end', kind: 'end', position: route[route.length - 1] },
      );
    }
    const color = runColor(numberInDay);
    lines.push(...routeLines(id, stretches, color, LINE_WIDTH));
    markers.push({ id, kind: 'badge', text: String(numberInDay), color, position: badgePlace(route, markers) });
  }
  return { lines, markers };
}
