import { latSchema, lonSchema } from '@ski/contract';
import type { LonLat } from '@ski/engine';
import { z } from 'zod';

/** A position may carry an altitude, which a map has no use for. */
const positionSchema = z.tuple([lonSchema, latSchema], z.number()).transform(([lon, lat]): LonLat => [lon, lat]);
const lineSchema = z.array(positionSchema).min(2);
const ringSchema = z
  .array(positionSchema)
  .min(4)
  .refine((ring) => String(ring[0]) === String(ring.at(-1)), 'A ring is not closed');
const ringsSchema = z.array(ringSchema).min(1);

// Each shape is read as a list of parts, whether it has one or several.
export const POINT = z.object({ type: z.literal('Point') });
export const LINES = [
  z.object({ type: z.literal('LineString'), coordinates: lineSchema.transform((line) => [line]) }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineSchema).min(1) }),
] as const;
export const AREAS = [
  z.object({ type: z.literal('Polygon'), coordinates: ringsSchema.transform((rings) => [rings]) }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(ringsSchema).min(1) }),
] as const;
