import { boundsAround, boundsOf, boundsOverlap, nearestOnLine, type Bounds } from '@ski/engine';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { z } from 'zod';

export const latSchema = z.number().min(-90).max(90);
export const lonSchema = z.number().min(-180).max(180);

/** The coordinates of a GeoJSON MultiPolygon: parts, rings, then longitude and latitude. */
export const boundarySchema = z.array(z.array(z.array(z.tuple([lonSchema, latSchema])).min(4)).min(1)).min(1);
export type Boundary = z.infer<typeof boundarySchema>;

export const resortSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  country: z.string().nullable(),
  centerLat: latSchema,
  centerLon: lonSchema,
});
export type ResortSummary = z.infer<typeof resortSummarySchema>;

export const resortSchema = resortSummarySchema.extend({ boundary: boundarySchema, areaM2: z.number() });
export type Resort = z.infer<typeof resortSchema>;

export const resortLookupSchema = z.object({ resort: resortSchema.nullable() });
export const resortSearchSchema = z.object({ resorts: z.array(resortSummarySchema) });

export interface LatLon {
  lat: number;
  lon: number;
}

export function boundaryContains(boundary: Boundary, { lat, lon }: LatLon): boolean {
  return booleanPointInPolygon([lon, lat], { type: 'MultiPolygon', coordinates: boundary });
}

/** Each fix and each run is held against every boundary of a cell. */
const knownBounds = new WeakMap<Boundary, Bounds>();

export function boundaryBounds(boundary: Boundary): Bounds {
  const bounds = knownBounds.get(boundary) ?? boundsOf(boundary.flatMap(([outerRing]) => outerRing));
  knownBounds.set(boundary, bounds);
  return bounds;
}

/** Boundaries are drawn tightly, and a top station often stands just outside. */
export const RESORT_MARGIN_M = 100;

export function isNearEdge(boundary: Boundary, position: LatLon, reachM: number): boolean {
  return boundary.some((rings) => rings.some((ring) => nearestOnLine(ring, position).offM <= reachM));
}

/**
 * The resort at a position. Where boundaries overlap, the smallest wins. Just outside a boundary counts as inside,
 * unless the position lies in a neighbour. A region that holds the resort itself is no neighbour.
 */
export function resortAt<T extends Pick<Resort, 'boundary' | 'areaM2' | 'centerLat' | 'centerLon'>>(
  resorts: readonly T[],
  position: LatLon,
): T | null {
  const margin = boundsAround(position, RESORT_MARGIN_M);
  const smallestFirst = resorts
    .filter(({ boundary }) => boundsOverlap(boundaryBounds(boundary), margin))
    .sort((a, b) => a.areaM2 - b.areaM2);
  const holder = smallestFirst.find(({ boundary }) => boundaryContains(boundary, position));
  const isPartOfHolder = ({ centerLat, centerLon }: T): boolean =>
    !holder || boundaryContains(holder.boundary, { lat: centerLat, lon: centerLon });
  return (
    smallestFirst.find(
      (resort) =>
        resort === holder || (isPartOfHolder(resort) && isNearEdge(resort.boundary, position, RESORT_MARGIN_M)),
    ) ?? null
  );
}
