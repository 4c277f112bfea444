import { packLine, type ResortMap } from '@ski/contract';
import { DIFFICULTIES, PISTE_CONVENTIONS } from '@ski/engine';
import { z } from 'zod';
import type { FeatureReader } from './features';
import { AREAS, LINES } from './geometry';

/** What a feature adds to the map of each ski area that it belongs to. */
export interface MapPart extends Omit<ResortMap, 'bounds'> {
  skiAreaIds: string[];
}

/** Anyone can edit the map, so a stray line break or direction mark in a name is mended, not refused. */
const nameSchema = z
  .string()
  .nullish()
  .transform((name) => name?.replace(/[\s\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]+/gu, ' ').trim() || null);

const sharedSchema = z.object({
  id: z.string().min(1),
  name: nameSchema,
  /** The number on the signs, which is all that many European pistes have for a name. */
  ref: nameSchema,
  status: z.string().nullish(),
  skiAreas: z.array(z.object({ properties: z.object({ id: z.string() }) })),
});

const runSchema = z.object({
  properties: z.object({
    type: z.literal('run', 'This is not the export of runs'),
    ...sharedSchema.shape,
    uses: z.array(z.string()),
    difficulty: z.enum(DIFFICULTIES).nullable().catch(null),
    difficultyConvention: z.enum(PISTE_CONVENTIONS).catch('europe'),
  }),
});
const runShapeSchema = z.object({ geometry: z.discriminatedUnion('type', [...LINES, ...AREAS]) });

const liftSchema = z.object({
  properties: z.object({
    type: z.literal('lift', 'This is not the export of lifts'),
    ...sharedSchema.shape,
    liftType: z.string(),
  }),
});
const liftShapeSchema = z.object({ geometry: z.discriminatedUnion('type', LINES) });

/** Empty for a piste or lift that is closed for good, or only planned. */
function servedAreaIds({ status, skiAreas }: z.infer<typeof sharedSchema>): string[] {
  return (status ?? 'operating') === 'operating' ? [...new Set(skiAreas.map((area) => area.properties.id))] : [];
}

export function readPiste(feature: FeatureReader): MapPart | null {
  const { properties } = feature.parse(runSchema);
  const { id, name, ref, uses, difficulty, difficultyConvention: convention } = properties;
  if (!uses.includes('downhill')) return null;
  const { geometry } = feature.parse(runShapeSchema);
  const isArea = geometry.type === 'Polygon' || geometry.type === 'MultiPolygon';
  const lines = (isArea ? geometry.coordinates.flat() : geometry.coordinates).map(packLine);
  const piste = { id, name: name ?? ref, difficulty, convention, isArea, lines };
  return { skiAreaIds: servedAreaIds(properties), pistes: [piste], lifts: [] };
}

export function readLift(feature: FeatureReader): MapPart {
  const { properties } = feature.parse(liftSchema);
  const { id, name, ref, liftType: kind } = properties;
  const lifts = feature.parse(liftShapeSchema).geometry.coordinates.map((line, section) => ({
    id: section === 0 ? id : `${id}:${section}`,
    name: name ?? ref,
    kind,
    line: packLine(line),
  }));
  return { skiAreaIds: servedAreaIds(properties), pistes: [], lifts };
}
