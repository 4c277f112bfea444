import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection } from './connection';
import { createDatabase, type Database } from './database';
import { readRows } from './resultRows';

/** Well above the number of different statements that the app repeats. */
const MAX_KEPT_STATEMENTS = 200;

async function connect(): Promise<SqlConnection> {
  const sqlite = await openDatabaseAsync('rides.db');
  // Preparing and finalising each cost a trip to a native thread. A statement leaves this map while it runs.
  const kept = new Map<string, SQLiteStatement>();
  return {
    async query(sql, params = []) {
      const statement = kept.get(sql) ?? (await sqlite.prepareAsync(sql));
      kept.delete(sql);
      try {
        const rows = await readRows(await statement.executeForRawResultAsync(params));
        if (kept.size < MAX_KEPT_STATEMENTS && !kept.has(sql)) kept.set(sql, statement);
        return rows;
      } finally {
        if (kept.get(sql) !== statement) await statement.finalizeAsync();
      }
    },
  };
}

/** The app's one database. It opens on first use. */
export const appDatabase: Database = createDatabase(connect);
