import { index, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { riders } from './riders';

/** The riders that a viewer has chosen not to see. */
export const hiddenRiders = pgTable(
  'hidden_riders',
  {
    viewerId: uuid()
      .notNull()
      .references(() => riders.id, { onDelete: 'cascade' }),
    riderId: uuid()
      .notNull()
      .references(() => riders.id, { onDelete: 'cascade' }),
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
    reporterId: uuid()
      .notNull()
      .references(() => riders.id, { onDelete: 'cascade' }),
    riderId: uuid()
      .notNull()
      .references(() => riders.id, { onDelete: 'cascade' }),
    /** The name that was reported. */
    displayName: text().notNull(),
    reportedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.reporterId, table.riderId] }), index('reports_by_rider').on(table.riderId)],
);
