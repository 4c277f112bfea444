// expo-sqlite's web worker gives each blob as a view into SQLite's memory, which the next row overwrites.
// A blob is whole only if its row leaves the worker alone, and it then brings a copy of all that memory with it.
import type { SQLiteExecuteAsyncResult } from 'expo-sqlite';
import type { SqlValue } from './connection';

function isBlob(value: SqlValue): value is Uint8Array {
  return value instanceof Uint8Array;
}

function withOwnBlobs(row: SqlValue[]): SqlValue[] {
  return row.map((value) => (isBlob(value) ? value.slice() : value));
}

/** The first row always comes alone. If a later one has a blob, the query is stepped through again, row by row. */
export async function readRows(result: SQLiteExecuteAsyncResult<unknown>): Promise<SqlValue[][]> {
  const together = (await result.getAllAsync()) as SqlValue[][];
  if (!together.some((row, index) => index > 0 && row.some(isBlob))) return together.map(withOwnBlobs);
  await result.resetAsync();
  const rows: SqlValue[][] = [];
  for await (const row of result) rows.push(withOwnBlobs(row as SqlValue[]));
  return rows;
}
