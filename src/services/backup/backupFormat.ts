// The backup file, as docs/files.md describes it. Every later release must open each format that was ever written.
// A new field needs a default, and a change that an older release would misread needs a new `BACKUP_FORMAT`.
import {
  EQUIPMENT,
  RIDE_SOURCES,
  STANCES,
  dayKeySchema,
  latSchema,
  lonSchema,
  resortSummarySchema,
  runUploadSchema,
} from '@ski/contract';
import { DIFFICULTIES, PISTE_CONVENTIONS, FOCUSES, SEGMENT_KINDS, type TrackPoint } from '@ski/engine';
import { z } from 'zod';

export const BACKUP_FORMAT = 1;
/** A long day's runs are 3 MB, and its recording 10 MB. */
export const MAX_ENTRY_BYTES = 100e6;
export const SESSION_PATH = /^sessions\/[^/]+\.json$/;

export const sessionPath = (sessionId: string): string => `sessions/${sessionId}.json`;
export const samplesPath = (sessionId: string): string => `sessions/${sessionId}.samples`;

export const formatSchema = z.object({ format: z.int().positive() });

export const manifestSchema = formatSchema.extend({
  createdAt: z.number(),
  settings: z.record(z.string(), z.unknown()),
  resorts: z.array(resortSummarySchema),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** Points are most of a backup, and as rows they take half the room and time. */
export type PointRow = [
  t: number,
  lat: number,
  lon: number,
  altM: number,
  hAccM: number | null,
  speedMs: number | null,
];

export function toPointRow({ t, lat, lon, altM, hAccM, speedMs }: TrackPoint): PointRow {
  return [t, lat, lon, altM, hAccM, speedMs];
}

const measured = z.number().nullable();
const pointSchema = z
  .tuple([z.number(), latSchema, lonSchema, z.number(), measured, measured])
  .transform(([t, lat, lon, altM, hAccM, speedMs]): TrackPoint => ({ t, lat, lon, altM, hAccM, speedMs }));

const spanSchema = z.object({ startedAt: runUploadSchema.shape.startedAt, endedAt: runUploadSchema.shape.endedAt });

const pisteSchema = z.object({
  name: z.string().nullable(),
  difficulty: z.enum(DIFFICULTIES).nullable(),
  convention: z.enum(PISTE_CONVENTIONS),
  ids: z.array(z.string()),
  startT: z.number(),
  endT: z.number(),
  distanceM: z.number(),
});

/** As the server takes it, with what only the phone knows. */
const runSchema = runUploadSchema.omit({ polyline: true }).extend({
  points: z.array(pointSchema).min(1),
  resortId: z.string().nullable(),
  pistes: z.array(pisteSchema).nullable(),
  chosenFocus: z.enum(FOCUSES).nullable().catch(null),
});

const segmentSchema = spanSchema.extend({
  dayKey: dayKeySchema,
  kind: z.enum(SEGMENT_KINDS),
  verticalM: z.number(),
  distanceM: z.number(),
  turnCount: z.int().nullable(),
  isDescent: z.boolean(),
  lift: z.object({ id: z.string(), name: z.string().nullable() }).nullable(),
  outline: z.array(z.object({ t: z.number(), lat: latSchema, lon: lonSchema, altM: z.number() })),
});

const recordingSchema = spanSchema.extend({
  source: z.enum(RIDE_SOURCES),
  equipment: z.enum(EQUIPMENT).nullable(),
  stance: z.enum(STANCES).nullable(),
  utcOffsetMin: runUploadSchema.shape.utcOffsetMin,
  dayKey: dayKeySchema,
  resortId: z.string().nullable(),
  recordedMs: z.number(),
  derivedVersion: z.int(),
  deletedSpans: z.array(z.object({ startedAt: z.number(), endedAt: z.number() })).default([]),
  segments: z.array(segmentSchema),
  /** They lie end to end in the session's samples file. */
  parts: z.array(spanSchema.extend({ sizeBytes: z.int().nonnegative() })),
});

export const sessionSchema = z.object({
  id: z.string(),
  /** Null where the runs came from the server, which keeps no recording. */
  recording: recordingSchema.nullable(),
  runs: z.array(runSchema),
});
export type WrittenSession = z.input<typeof sessionSchema>;
export type BackedUpSession = z.output<typeof sessionSchema>;
