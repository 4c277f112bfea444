import type { LatLon } from '@ski/contract';
import { groundDistanceM } from '@ski/engine';
import { greatest, min, range } from 'd3-array';
import type { DayRun } from '../../db/days';
import { MAP_INK, runColor } from '../../theme/mapColors';
import { routeLines, type MapLine } from '../../services/map/lines';
import type { MapMarker } from '../map/types';

const WIDTHS = { usual: 3, crowded: 2, selected: 5, faded: 1.5 };
/** More numbers than this would bury the routes. */
const MOST_NUMBERED = 6;
/** How many places along a route are tried for its number. */
const BADGE_PLACES = 30;
/** The part of a route that they span. Different pistes meet at their ends, where a number could mean any of them. */
const BADGE_SPAN = { from: 0.08, length: 0.8 };

/** The place on a route that is farthest from the badges so far, since laps of one piste share their start. */
function badgePlace(route: readonly LatLon[], taken: readonly MapMarker[]): LatLon {
  const places = range(BADGE_PLACES).map(
    (place) => route[Math.floor((BADGE_SPAN.from + (BADGE_SPAN.length * place) / BADGE_PLACES) * route.length)],
  );
  return greatest(places, (place) => min(taken, ({ position }) => groundDistanceM(place, position)) ?? 0) ?? route[0];
}

type DrawnRun = Pick<DayRun, 'id' | 'numberInDay' | 'routeParts'>;

/** Each run as a line in its own colour. A selected run lies on top of the others, which fade, and has its two ends. */
export function dayMapShapes(
  runs: readonly DrawnRun[],
  selectedId?: string,
): { lines: MapLine[]; markers: MapMarker[] } {
  const drawn = runs.filter(({ routeParts }) => routeParts.flat().length > 0);
  const selected = drawn.length === 1 ? drawn[0] : drawn.find(({ id }) => id === selectedId);
  const isCrowded = drawn.length > MOST_NUMBERED;
  const lines = drawn
    .filter((run) => run !== selected)
    .flatMap(({ id, routeParts, numberInDay }) =>
      selected
        ? routeLines(id, routeParts, MAP_INK.faded, WIDTHS.faded)
        : routeLines(id, routeParts, runColor(numberInDay), isCrowded ? WIDTHS.crowded : WIDTHS.usual),
    );
  const markers: MapMarker[] = [];
  if (selected) {
    const route = selected.routeParts.flat();
    lines.push(...routeLines(selected.id, selected.routeParts, runColor(selected.numberInDay), WIDTHS.selected));
    markers.push(
      { id: 'start', kind: 'start', position: route[0] },
      { id: 'end', kind: 'end', position: route[route.length - 1] },
    );
  }
  for (const { id, numberInDay, routeParts } of selected ? [selected] : isCrowded ? [] : drawn) {
    const position = badgePlace(routeParts.flat(), markers);
    markers.push({ id, kind: 'badge', text: String(numberInDay), color: runColor(numberInDay), position });
  }
  return { lines, markers };
}
