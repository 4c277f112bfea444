import { z } from 'zod';
import { AGE_GROUPS } from './ageGroups';
import { countrySchema } from './profile';
import { resortSummarySchema } from './resort';
import { dayKeySchema } from './run';

export const BOARD_METRICS = ['grank', 'distance', 'vertical'] as const;
export type BoardMetric = (typeof BOARD_METRICS)[number];

export const resortIdSchema = z.string().regex(/^[\w.:-]{1,100}$/);

/** `periodKey` is a day key or a season key, as `period` says. */
export const boardPeriodSchema = z.object({
  period: z.enum(['day', 'season']),
  periodKey: z.union([dayKeySchema, z.string().regex(/^\d{4}\/\d{2}$/)]),
});
export type BoardPeriod = z.infer<typeof boardPeriodSchema>;

export const boardQuerySchema = boardPeriodSchema.extend({
  metric: z.enum(BOARD_METRICS),
  resortId: resortIdSchema.optional(),
  country: countrySchema.optional(),
  ageGroup: z.enum(AGE_GROUPS).optional(),
  /** `nextCursor` of the page before. */
  cursor: z.string().max(200).optional(),
});
export type BoardQuery = z.infer<typeof boardQuerySchema>;

export const boardRowSchema = z.object({
  rank: z.int(),
  profileId: z.uuid(),
  displayName: z.string(),
  value: z.number(),
  resort: z.object({ id: z.string(), name: z.string() }).nullable(),
});
export type BoardRow = z.infer<typeof boardRowSchema>;

export const boardPageSchema = z.object({
  rows: z.array(boardRowSchema),
  /** The caller's row with its true rank, whatever the page. Null where the caller is not on this board. */
  own: boardRowSchema.nullable(),
  nextCursor: z.string().nullable(),
  /** Set where the operator has taken the caller off all boards. */
  isBarred: z.boolean().optional(),
});
export type BoardPage = z.infer<typeof boardPageSchema>;

/** All that others see of a run: the part of its best window that lies inside the resort. */
export const bestTrackSchema = z.object({
  profileId: z.uuid(),
  displayName: z.string(),
  gRank: z.number(),
  /** Null where the rider may be under 18. */
  dayKey: dayKeySchema.nullable(),
  polyline: z.string(),
});
export type BestTrack = z.infer<typeof bestTrackSchema>;

export const bestTracksSchema = z.object({ resort: resortSummarySchema, tracks: z.array(bestTrackSchema) });
export type BestTracks = z.infer<typeof bestTracksSchema>;
export const riderBestTrackSchema = z.object({ track: bestTrackSchema.nullable() });

export const hiddenRiderSchema = boardRowSchema.pick({ profileId: true, displayName: true });
export type HiddenRider = z.infer<typeof hiddenRiderSchema>;
export const hiddenRidersSchema = z.object({ riders: z.array(hiddenRiderSchema) });

/** `isReported` also tells the operator. */
export const hidingSchema = z.object({ isReported: z.boolean() });
export type Hiding = z.infer<typeof hidingSchema>;
