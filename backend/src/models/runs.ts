import type { PartRevisions, RejectionReason, RideSource, RunStanding, RunUpload } from '@ski/contract';
import { doublePrecision, index, integer, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { riders } from './riders';

/** Runs that were once accepted. Phones make the ids, so an id is unique only within its rider. */
export const runs = pgTable(
  'runs',
  {
    riderId: uuid()
      .notNull()
      .references(() => riders.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    change: doublePrecision().notNull(),
    name: text(),
    revisedIn: json().$type<PartRevisions>().notNull().default({ name: 0, gear: 0, correction: 0, figures: 0 }),
    source: text().$type<RideSource>().notNull().default('recorded'),
    /** The upload's own, or why its newest revision was rejected. */
    standing: text().$type<RunStanding | RejectionReason>().notNull().default('found'),
    algorithmVersion: integer().notNull().default(1),
    dayKey: text().notNull(),
    seasonKey: text().notNull(),
    startedAt: doublePrecision().notNull(),
    endedAt: doublePrecision().notNull(),
    startLat: doublePrecision().notNull(),
    startLon: doublePrecision().notNull(),
    distanceM: doublePrecision().notNull(),
    verticalM: doublePrecision().notNull(),
    gRank: doublePrecision(),
    /** No foreign key: an import removes a resort first, and then moves its runs in the same transaction. */
    resortId: text(),
    /** All of the route that others may see, as a polyline. */
    bestTrack: text(),
    /** The run's newest revision, to hand to the rider's other phones. */
    upload: json().$type<Omit<RunUpload, 'name'>>().notNull(),
    uploadBytes: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.riderId, table.id] }),
    index('runs_by_change').on(table.riderId, table.change),
    index('runs_by_end').on(table.riderId, table.endedAt),
  ],
);

/** All that is left of a deleted run: enough to tell other phones, and to refuse a late upload. */
export const deletedRuns = pgTable(
  'deleted_runs',
  {
    riderId: uuid()
      .notNull()
      .references(() => riders.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    change: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.riderId, table.id] })],
);
