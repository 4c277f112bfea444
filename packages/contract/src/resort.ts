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

/** The resort at a position. Where boundaries overlap, the smallest wins. */
export function resortAt<T extends Pick<Resort, 'boundary' | 'areaM2'>>(
  resorts: readonly T[],
  position: LatLon,
): T | null {
  const containing = resorts.filter((resort) => boundaryContains(resort.boundary, position));
  return containing.sort((a, b) => a.areaM2 - b.areaM2)[0] ?? null;
}
