import type { NotNull } from 'drizzle-orm';
import { index, pgTable, primaryKey, text, timestamp, uuid, type PgUUIDBuilderInitial } from 'drizzle-orm/pg-core';
import { riders } from './riders';

function riderColumn(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => riders.id, { onDelete: 'cascade' });
}

/** The riders that a viewer has chosen not to see. */
export const hiddenRiders = pgTable(
  'hidden_riders',
  {
    viewerId: riderColumn(),
    riderId: riderColumn(),
    /** As it stood on the boards then. A later name may be private. */
    displayName: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.viewerId, table.riderId] }),
    index('hidden_riders_by_rider').on(table.riderId),
  ],
);

/** The reports that the operator has yet to deal with. */
export const reports = pgTable(
  'reports',
  {
    reporterId: riderColumn(),
    riderId: riderColumn(),
    /** The name that was reported. */
    displayName: text().notNull(),
    reportedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.reporterId, table.riderId] }), index('reports_by_rider').on(table.riderId)],
);
