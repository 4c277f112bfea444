import type { BoardMetric } from '@ski/contract';
import { sql, type SQL } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { runs } from './runs';

/** The scope of the boards that span all resorts, and runs with none. No resort can have this id. */
export const EVERYWHERE = '';

/** One short key in place of three texts, which makes the indexes small and counting a rank several times faster. */
export function boardId(scope: string | SQL, periodKey: string | SQL, metric: BoardMetric | SQL): SQL {
  return sql`md5(${scope} || ' ' || ${periodKey} || ' ' || ${metric})::uuid`;
}

/**
 * A visible rider's best run on one board. The boards of all resorts have entries of their own, and country and birth
 * year are copied from the profile, so that any page or rank is read from one range of one index.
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
    boardId: uuid()
      .notNull()
      .generatedAlwaysAs(boardId(sql`scope`, sql`period_key`, sql`metric`)),
    value: doublePrecision().notNull(),
    runId: uuid().notNull(),
    country: text(),
    birthYear: smallint(),
  },
  (table) => [
    primaryKey({ columns: [table.riderId, table.boardId] }),
    foreignKey({
      name: 'board_entries_run',
      columns: [table.riderId, table.runId],
      foreignColumns: [runs.riderId, runs.id],
    }).onDelete('cascade'),
    index('board_order').on(table.boardId, table.value, table.riderId, table.birthYear),
    index('board_order_in_country').on(table.boardId, table.country, table.value, table.riderId, table.birthYear),
  ],
);

/** One row: what the entries were last built for. The operator's commands follow it, whatever their own settings. */
export const boardRules = pgTable('board_rules', {
  isDemoMode: boolean().notNull(),
  /** Runs of a later version are not ranked. */
  algorithmVersion: integer().notNull(),
});
