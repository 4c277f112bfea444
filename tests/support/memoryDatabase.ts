import initSqlJs, { type Database as SqlJsDatabase, type Statement } from 'sql.js';
import type { SqlConnection, SqlValue } from '../../src/db/connection';
import { createDatabase, type Database } from '../../src/db/database';

export async function openSqlJs(file?: Uint8Array): Promise<SqlJsDatabase> {
  const { Database: SqlJs } = await initSqlJs();
  return new SqlJs(file);
}

/** It keeps its statements prepared, as the app's connection does. `sqlite.export()` ends its use. */
export function connectionTo(sqlite: SqlJsDatabase): SqlConnection {
  const kept = new Map<string, Statement>();
  return {
    async query(sql, params) {
      const statement = kept.get(sql) ?? sqlite.prepare(sql);
      kept.set(sql, statement);
      const rows: SqlValue[][] = [];
      try {
        statement.bind(params);
        while (statement.step()) rows.push(statement.get());
      } finally {
        statement.reset();
      }
      return rows;
    },
  };
}

/** The app's database on real SQLite, in memory. */
export function memoryDatabase(): Database {
  return createDatabase(async () => connectionTo(await openSqlJs()));
}
