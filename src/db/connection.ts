export type SqlValue = string | number | null | Uint8Array;

/** One SQLite connection: expo-sqlite in the app, sql.js in tests. */
export interface SqlConnection {
  /** Runs one statement, and returns its rows as arrays of column values. */
  query(sql: string, params?: SqlValue[]): Promise<SqlValue[][]>;
}

export async function inTransaction<T>(connection: SqlConnection, work: () => Promise<T>): Promise<T> {
  await connection.query('begin');
  try {
    const result = await work();
    await connection.query('commit');
    return result;
  } catch (error) {
    // A full disk has already rolled back, and the first error is the one to report.
    await connection.query('rollback').catch(() => undefined);
    throw error;
  }
}
