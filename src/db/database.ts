import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { inTransaction, type SqlConnection } from './connection';
import { migrate } from './migrate';
import { createSerialQueue } from './serialQueue';

/** What query functions take. */
export type Db = SqliteRemoteDatabase;

/** `rides` is anything that a screen shows. `journal` is the recorder's own checkpoints, which no screen reads. */
export type WriteScope = 'rides' | 'journal';

/**
 * All work takes turns on the one connection, since a query that ran during another caller's transaction would
 * become part of it. So `work` must not call `read` or `write` itself, nor wait for the network.
 */
export interface Database {
  read<T>(work: (db: Db) => Promise<T>): Promise<T>;
  /** Runs `work` in a transaction. */
  write<T>(work: (db: Db) => Promise<T>, scope?: WriteScope): Promise<T>;
  /** Runs one statement that no screen's query depends on. SQLite commits it by itself, in a third of the calls. */
  writeOne(statement: (db: Db) => Promise<void>): Promise<void>;
  /** Calls `listener` after each committed write of rides, until the returned function is called. */
  onChange(listener: () => void): () => void;
}

export function createDatabase(connect: () => Promise<SqlConnection>): Database {
  let opened: { connection: SqlConnection; db: Db } | null = null;
  const inTurn = createSerialQueue();
  const listeners = new Set<() => void>();

  async function open(): Promise<{ connection: SqlConnection; db: Db }> {
    const connection = await connect();
    await migrate(connection);
    const db = drizzle(async (sql, params, method) => {
      const rows = await connection.query(sql, params);
      return { rows: method === 'get' ? rows[0] : rows };
    });
    return { connection, db };
  }

  function takeTurn<T>(work: (db: Db, connection: SqlConnection) => Promise<T>): Promise<T> {
    return inTurn(async () => {
      opened ??= await open();
      return work(opened.db, opened.connection);
    });
  }

  return {
    read: (work) => takeTurn((db) => work(db)),
    writeOne: (statement) => takeTurn((db) => statement(db)),
    async write(work, scope = 'rides') {
      const result = await takeTurn((db, connection) => inTransaction(connection, () => work(db)));
      if (scope === 'rides') listeners.forEach((listener) => listener());
      return result;
    },
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
