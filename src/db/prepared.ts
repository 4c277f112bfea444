import { getTableColumns, sql, type Placeholder, type Table } from 'drizzle-orm';
import type { Db } from './database';

/** Builds a query once for each database. Drizzle takes longer to build one than SQLite takes to run it. */
export function prepared<Query>(build: (db: Db) => { prepare(): Query }): (db: Db) => Query {
  const queries = new WeakMap<Db, Query>();
  return (db) => {
    const query = queries.get(db) ?? build(db).prepare();
    queries.set(db, query);
    return query;
  };
}

/** A placeholder for each column, under the column's own name. */
export function placeholdersFor<Of extends Table>(table: Of): Record<keyof Of['$inferInsert'], Placeholder> {
  const entries = Object.keys(getTableColumns(table)).map((name) => [name, sql.placeholder(name)]);
  return Object.fromEntries(entries) as Record<keyof Of['$inferInsert'], Placeholder>;
}
