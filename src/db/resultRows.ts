import type { SQLiteExecuteAsyncResult } from 'expo-sqlite';
import type { SqlValue } from './connection';

export async function readRows(result: SQLiteExecuteAsyncResult<unknown>): Promise<SqlValue[][]> {
  return (await result.getAllAsync()) as SqlValue[][];
}
