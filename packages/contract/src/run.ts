import { NO_G_RANK_REASONS, type RunDetail } from '@ski/engine';
import { z } from 'zod';
import { lineOfText } from './profile';
import { latSchema, lonSchema, resortSummarySchema } from './resort';
import { EQUIPMENT, RIDE_SOURCES, RUN_STANDINGS, STANCES } from './ride';

const timeSchema = z.number().min(0).max(8.64e15);
const countSchema = z.int32().nonnegative();

export const dayKeySchema = z.iso.date();
const MAX_RUN_NAME_LENGTH = 60;
export const runNameSchema = lineOfText(0, MAX_RUN_NAME_LENGTH, 'runNameLength');

const MAX_LOAD_STEPS = 32;
const turnShapeSchema = z.object({
  radiusM: z.number().nullable(),
  angleDeg: z.number().nullable(),
  speedMps: z.number().nullable(),
  loadCentre: z.number(),
  buildMs: z.number(),
  hold: z.number(),
  deadMs: z.number().nullable(),
});

const runDetailSchema = z.object({
  points: z.array(
    z.object({
      t: timeSchema,
      lat: latSchema,
      lon: lonSchema,
      altM: z.number(),
      hAccM: z.number().nullable(),
      speedMs: z.number().nullable(),
    }),
  ),
  turns: z.array(
    z.object({
      index: countSchema,
      startT: timeSchema,
      endT: timeSchema,
      direction: z.enum(['left', 'right']),
      peakLatG: z.number(),
      durationMs: z.number(),
      angleDeg: z.number().nullable(),
      score: z.number(),
      shape: turnShapeSchema.optional(),
      loadPercents: z.array(z.number()).max(MAX_LOAD_STEPS).optional(),
    }),
  ),
  bestWindowTrace: z
    .object({ startT: timeSchema, stepMs: z.number().positive(), latG: z.array(z.number()) })
    .nullable(),
  quality: z.object({
    motionRateHz: z.number().nullable(),
    motionGapCount: countSchema,
    motionGapMs: z.number(),
    skippedTurns: z.object({ tooLong: countSchema, tooShort: countSchema, tooGentle: countSchema }),
    handledMs: z.number().optional(),
    noGRankReason: z.enum(NO_G_RANK_REASONS).nullable(),
    altitudeSource: z.enum(['barometer', 'gps']),
    fixGapMs: z.number(),
    mocked: z.boolean(),
  }),
}) satisfies z.ZodType<RunDetail>;

const revisionSchema = z.int().nonnegative();

/** The revision in which each part of a run last changed. A `correction` is the rider's change of `standing` or `trim`. */
export const partRevisionsSchema = z.object({
  name: revisionSchema,
  gear: revisionSchema,
  correction: revisionSchema,
  figures: revisionSchema,
});
export type PartRevisions = z.infer<typeof partRevisionsSchema>;
export type RunPart = keyof PartRevisions;

const MINUTES_PER_DAY = 24 * 60;

/** An upload may leave these out, as release 1.0.0 does. */
const runRevisionSchema = z.object({
  revision: revisionSchema.default(0),
  /** Without it, every part counts as changed in `revision`. */
  revisedIn: partRevisionsSchema.optional(),
  source: z.enum(RIDE_SOURCES).default('recorded'),
  standing: z.enum(RUN_STANDINGS).default('found'),
  trim: z.object({ startedAt: timeSchema, endedAt: timeSchema }).nullable().default(null),
  equipment: z.enum(EQUIPMENT).nullable().default(null),
  stance: z.enum(STANCES).nullable().default(null),
  utcOffsetMin: z.number().min(-MINUTES_PER_DAY).max(MINUTES_PER_DAY).nullable().default(null),
});

/** What an upload that leaves them out stands for. */
export const UNREVISED: z.infer<typeof runRevisionSchema> = runRevisionSchema.parse({});

/** A run as it is uploaded, and as a new phone gets it back. Raw motion stays on the phone. */
export const runUploadSchema = runDetailSchema.extend({
  ...runRevisionSchema.shape,
  id: z.uuid(),
  sessionId: z.uuid(),
  name: runNameSchema.nullable(),
  dayKey: dayKeySchema,
  algorithmVersion: z.int32().positive(),
  startedAt: timeSchema,
  endedAt: timeSchema,
  distanceM: z.number(),
  verticalM: z.number(),
  maxSpeedMs: z.number(),
  turnCount: countSchema,
  gRank: z.number().nullable(),
  bestWindowStartTurn: countSchema.nullable(),
  polyline: z.string(),
});
export type RunUpload = z.infer<typeof runUploadSchema>;

export const REJECTION_REASONS = [
  'scoreMismatch',
  'figuresMismatch',
  'impossible',
  'inFuture',
  'overlapsRun',
  'mockedLocation',
] as const;
export type RejectionReason = (typeof REJECTION_REASONS)[number];

export const uploadResultSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('accepted'),
    resort: resortSummarySchema.nullable(),
    /** Only this run lies between these cursors, so a phone that has reached `from` need not fetch it. Not on a repeat. */
    cursorStep: z.object({ from: z.int(), to: z.int() }).optional(),
  }),
  z.object({ status: z.literal('rejected'), reason: z.enum(REJECTION_REASONS), detail: z.string() }),
  /** The rider has already deleted this run, and a deletion beats a late upload. */
  z.object({ status: z.literal('deleted') }),
]);
export type UploadResult = z.infer<typeof uploadResultSchema>;

export const runRenameSchema = z.object({ name: runNameSchema.nullable() });

/** One page of what happened to a rider's runs after a cursor, oldest first. The first cursor is 0. */
export const runChangesSchema = z.object({
  runs: z.array(
    z.object({
      run: runUploadSchema,
      resort: resortSummarySchema.nullable(),
      /** The run's newest revision was rejected, so it is kept but not ranked. */
      rejectionReason: z.enum(REJECTION_REASONS).optional(),
    }),
  ),
  deletedRunIds: z.array(z.uuid()),
  cursor: z.int(),
  hasMore: z.boolean(),
});
export type RunChanges = z.infer<typeof runChangesSchema>;
