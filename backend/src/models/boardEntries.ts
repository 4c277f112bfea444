import type { BoardMetric } from '@ski/contract';
import { doublePrecision, foreignKey, index, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { runs } from './runs';

/** The scope of the boards that span all resorts, and runs with none. No resort can have this id. */
export const EVERYWHERE = '';

/**
 * A visible rider's best run on one board. The boards of all resorts have entries of their own, and country and birth
 * year are copied from the profile, so that any page or rank is read from one stretch of one index.
 */
export const boardEntries = pgTable(
  'board_entries',
  {
    riderId: uuid().notNull(),
    /** A day key or a season key. */
    periodKey: text().notNull(),
    /** A resort's id, or `EVERYWHERE`. */
    scope: text().notNull(),
    metric: text().$type<BoardMetric>().notNull(),
    value: doublePrecision().notNull(),
    runId: uuid().notNull(),
    country: text(),
    birthYear: smallint(),
  },
  (table) => {
    const board = [table.scope, table.periodKey, table.metric] as const;
    return [
      primaryKey({ columns: [table.riderId, table.periodKey, table.scope, table.metric] }),
      foreignKey({
        name: 'board_entries_run',
        columns: [table.riderId, table.runId],
        foreignColumns: [runs.riderId, runs.id],
      }).onDelete('cascade'),
      index('board_order').on(...board, table.value, table.riderId, table.birthYear),
      index('board_order_in_country').on(...board, table.country, table.value, table.riderId, table.birthYear),
    ];
  },
);
