import { inTransaction, type SqlConnection } from './connection';
import migrations from './migrations/statements.json';

/** The database was written by a later release, whose tables this one must not touch. */
export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`The database has version ${version}, and this release reads up to version ${migrations.length}.`);
    this.name = 'NewerDatabaseError';
  }
}

/** Brings a connection up to date. `user_version` counts the migrations that it has had. */
export async function migrate(connection: SqlConnection): Promise<void> {
  const [[storedVersion]] = await connection.query('pragma user_version');
  const version = Number(storedVersion);
  if (version > migrations.length) throw new NewerDatabaseError(version);

  // The browser has no WAL. Both modes keep their file between transactions, so a full disk can still commit.
  const [[journalMode]] = await connection.query('pragma journal_mode = wal');
  if (journalMode !== 'wal') {
    await connection.query('pragma journal_mode = persist');
    // A private window takes milliseconds for each write, whatever its size. Only a new database takes this up.
    await connection.query('pragma page_size = 65536');
  }
  await connection.query('pragma busy_timeout = 5000');
  for (let next = version; next < migrations.length; next++) {
    await inTransaction(connection, async () => {
      for (const statement of migrations[next]) await connection.query(statement);
      await connection.query(`pragma user_version = ${next + 1}`);
    });
  }
  // Only now: with foreign keys on, a migration that rebuilds a table would cascade into its children.
  await connection.query('pragma foreign_keys = on');
}
