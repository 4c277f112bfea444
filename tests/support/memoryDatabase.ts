import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';
import type { SqlConnection } from '../../src/db/connection';
import { createDatabase, type Database } from '../../src/db/database';

export async function openSqlJs(file?: Uint8Array): Promise<SqlJsDatabase> {
  const { Database: SqlJs } = await initSqlJs();
  return new SqlJs(file);
}

export function connectionTo(sqlite: SqlJsDatabase): SqlConnection {
  return { query: async (sql, params) => sqlite.exec(sql, params)[0]?.values ?? [] };
}

/** The app's database on real SQLite, in memory. */
export function memoryDatabase(): Database {
  return createDatabase(async () => connectionTo(await openSqlJs()));
}
