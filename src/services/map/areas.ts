import type { LatLon } from '@ski/contract';
import { groundDistanceM, type Bounds } from '@ski/engine';
import { greatest } from 'd3-array';
import { viewBounds } from './camera';
import type { MapLine } from './lines';

/** Wider than any linked ski area. Routes farther apart than this would be specks on one map. */
const AREA_REACH_M = 30_000;

/** Groups routes that can share a map, in their own order. Those with no position are left out. */
export function groupByArea<T>(routes: readonly T[], startOf: (route: T) => LatLon | undefined): T[][] {
  const areas: { anchor: LatLon; routes: T[] }[] = [];
  for (const route of routes) {
    const start = startOf(route);
    if (!start) continue;
    const area = areas.find(({ anchor }) => groundDistanceM(anchor, start) <= AREA_REACH_M);
    if (area) area.routes.push(route);
    else areas.push({ anchor: start, routes: [route] });
  }
  return areas.map((area) => area.routes);
}

/** The bounds of the area that has most of the lines. */
export function mainAreaBounds(lines: readonly MapLine[]): Bounds {
  const areas = groupByArea(lines, (line) => line.coordinates[0]);
  return viewBounds(greatest(areas, (area) => area.length)?.flatMap((line) => line.coordinates) ?? []);
}
