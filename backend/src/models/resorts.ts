import type { Boundary } from '@ski/contract';
import { customType, doublePrecision, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

const box = customType<{ data: string }>({ dataType: () => 'box' });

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
