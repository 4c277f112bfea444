import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from './connection';
import { createDatabase, type Database } from './database';

async function connect(): Promise<SqlConnection> {
  const sqlite = await openDatabaseAsync('rides.db');
  return {
    async query(sql, params = []) {
      const statement = await sqlite.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync(params);
        return (await result.getAllAsync()) as SqlValue[][];
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}

/** The app's one database. It opens on first use. */
export const appDatabase: Database = createDatabase(connect);
