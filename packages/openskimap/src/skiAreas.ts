import { latSchema, lineOfText, lonSchema, resortIdSchema, type Boundary } from '@ski/contract';
import type { LonLat } from '@ski/engine';
import { z } from 'zod';
import type { FeatureReader } from './features';
import { AREAS, POINT } from './geometry';

export interface SkiArea {
  id: string;
  name: string;
  country: string | null;
  center: LonLat | null;
  /** Null where the map has the area only as a point. */
  boundary: Boundary | null;
}

const countryCodeSchema = z.string().regex(/^[A-Z]{2}$/);

/** Takes both shapes: `country` and `center` are the plain file's, and `places` is OpenSkiMap's. */
const skiAreaSchema = z.object({
  properties: z.object({
    type: z.literal('skiArea', 'This is not the export of ski areas').optional(),
    id: resortIdSchema,
    name: lineOfText(1, 500, 'A name has 1 to 500 characters'),
    country: countryCodeSchema.nullish(),
    center: z.tuple([lonSchema, latSchema]).optional(),
    places: z.array(z.object({ iso3166_1Alpha2: countryCodeSchema })).optional(),
  }),
  geometry: z.discriminatedUnion('type', [POINT, ...AREAS]),
});

/** OpenSkiMap also lists areas that have no name, no downhill runs, or that are not in operation. */
const unusableSchema = z.object({
  properties: z.union([
    z.object({ name: z.null() }),
    z.object({ status: z.string().refine((status) => status !== 'operating') }),
    z.object({ activities: z.array(z.string()).refine((all) => !all.includes('downhill')) }),
  ]),
});

export function readSkiArea(feature: FeatureReader): SkiArea | null {
  if (feature.matches(unusableSchema)) return null;
  const { geometry, properties } = feature.parse(skiAreaSchema);
  const { id, name, country, center, places } = properties;
  return {
    id,
    name,
    country: country ?? places?.[0]?.iso3166_1Alpha2 ?? null,
    center: center ?? null,
    boundary: geometry.type === 'Point' ? null : geometry.coordinates,
  };
}
