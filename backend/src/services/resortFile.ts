import { boundarySchema, latSchema, lineOfText, lonSchema, resortIdSchema } from '@ski/contract';
import { bbox } from '@turf/bbox';
import { z } from 'zod';
import { OperatorError } from '../core/errors';
import type { ResortOutline } from './resortImport';

const countryCodeSchema = z.string().regex(/^[A-Z]{2}$/);
/** A position may carry an altitude, which a boundary has no use for. */
const positionSchema = z.array(z.number()).transform((position) => position.slice(0, 2));
const ringsSchema = z.array(z.array(positionSchema));

const geometrySchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('Polygon'), coordinates: ringsSchema.transform((rings) => [rings]) }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(ringsSchema) }),
  ])
  .transform(({ coordinates }): unknown => coordinates)
  .pipe(boundarySchema)
  .refine((parts) => parts.flat().every((ring) => String(ring[0]) === String(ring.at(-1))), 'A ring is not closed');

/** Takes both shapes: `country` and `center` are the plain file's, and `places` is OpenSkiMap's. */
const featureSchema = z.object({
  geometry: geometrySchema,
  properties: z.object({
    id: resortIdSchema,
    name: lineOfText(1, 500, 'A name has 1 to 500 characters'),
    country: countryCodeSchema.nullish(),
    center: z.tuple([lonSchema, latSchema]).optional(),
    places: z.array(z.object({ iso3166_1Alpha2: countryCodeSchema })).optional(),
  }),
});

/** OpenSkiMap also lists areas that have no outline, no name, no downhill runs, or that are not in operation. */
const unusableSchema = z.union([
  z.object({ geometry: z.object({ type: z.literal('Point') }) }),
  z.object({ properties: z.object({ name: z.null() }) }),
  z.object({ properties: z.object({ status: z.string().refine((status) => status !== 'operating') }) }),
  z.object({ properties: z.object({ activities: z.array(z.string()).refine((all) => !all.includes('downhill')) }) }),
]);

const collectionSchema = z.object({ type: z.literal('FeatureCollection'), features: z.array(z.unknown()) });

function refuse(problem: string): never {
  throw new OperatorError(`${problem}\nNothing was imported.`);
}

function parseJson(text: string): unknown {
  try {
    // Trimming removes a byte order mark.
    return JSON.parse(text.trimStart());
  } catch {
    return refuse('The file is not JSON.');
  }
}

function toOutline({ geometry, properties }: z.infer<typeof featureSchema>): ResortOutline {
  const { id, name, country, center, places } = properties;
  const [west, south, east, north] = bbox({ type: 'MultiPolygon', coordinates: geometry });
  const [centerLon, centerLat] = center ?? [(west + east) / 2, (south + north) / 2];
  return {
    id,
    name,
    country: country ?? places?.[0]?.iso3166_1Alpha2 ?? null,
    centerLat,
    centerLon,
    boundary: geometry,
  };
}

/** Reads a GeoJSON file of ski areas. One faulty feature refuses the whole file. */
export function readResortFile(text: string): { outlines: ResortOutline[]; skippedCount: number } {
  const { data: collection } = collectionSchema.safeParse(parseJson(text));
  if (!collection) refuse('The file is not a GeoJSON FeatureCollection.');
  const outlines = new Map<string, ResortOutline>();
  for (const [i, feature] of collection.features.entries()) {
    if (unusableSchema.safeParse(feature).success) continue;
    const { data, error } = featureSchema.safeParse(feature);
    if (error) refuse(`Feature ${i + 1}, ${error.issues[0].path.join('.')}: ${error.issues[0].message}.`);
    if (outlines.has(data.properties.id)) refuse(`Feature ${i + 1} repeats the id ${data.properties.id}.`);
    outlines.set(data.properties.id, toOutline(data));
  }
  if (outlines.size === 0) refuse('The file holds no named ski area with an outline.');
  return { outlines: [...outlines.values()], skippedCount: collection.features.length - outlines.size };
}
