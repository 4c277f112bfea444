import type { Boundary } from '@ski/contract';
import { customType, doublePrecision, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

const box = customType<{ data: string }>({ dataType: () => 'box' });
const bytea = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

export const resorts = pgTable(
  'resorts',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    /** The name in lower case without accents. */
    searchName: text().notNull(),
    country: text(),
    centerLat: doublePrecision().notNull(),
    centerLon: doublePrecision().notNull(),
    boundary: jsonb().$type<Boundary>().notNull(),
    areaM2: doublePrecision('area_m2').notNull(),
    /** The box around the boundary, in longitude and latitude. */
    bounds: box().notNull(),
  },
  (table) => [index('resorts_by_bounds').using('gist', table.bounds)],
);

export const resortMaps = pgTable('resort_maps', {
  resortId: text()
    .primaryKey()
    .references(() => resorts.id, { onDelete: 'cascade' }),
  /** A digest of the map. */
  version: text().notNull(),
  /** The answer to a download, compressed once at the import. */
  gzipped: bytea().notNull(),
});
