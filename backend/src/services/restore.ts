import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { promisify } from 'node:util';
import { isNotNull } from 'drizzle-orm';
import { embeddedFolderIn, lockDataDir, openDatabase, openEmbeddedFolder, type OpenDatabase } from '../core/database';
import { createFolder, holdsDatabase } from '../core/embeddedFolder';
import { OperatorError } from '../core/errors';
import type { Settings } from '../core/settings';
import { boardEntries } from '../models/boardEntries';
import { riders, tokens } from '../models/riders';

/** A backup cannot know who has since signed out, hidden or left, so it trusts no token and shows nobody. */
function signEveryoneOut({ db, close }: OpenDatabase): Promise<number> {
  return db
    .transaction(async (tx) => {
      const accountCount = await tx.$count(riders, isNotNull(riders.email));
      // Served as it is, it would tell every phone that its account has been deleted.
      if (accountCount === 0) throw new OperatorError('Nothing was restored: this data holds no account.');
      await tx.update(riders).set({ awaitsSignIn: true }).where(isNotNull(riders.email));
      await tx.delete(tokens);
      await tx.delete(boardEntries);
      return accountCount;
    })
    .finally(close);
}

async function restoreEmbedded(dataDir: string, backup: string): Promise<number> {
  const [from, to] = [embeddedFolderIn(backup), embeddedFolderIn(dataDir)];
  if (!holdsDatabase(from)) throw new OperatorError(`${backup} is not a copy of DATA_DIR: it holds no database.`);
  const unlock = await lockDataDir(dataDir);
  try {
    if (existsSync(to)) throw new OperatorError(`${dataDir} already holds a database. Move it away first.`);
    return await createFolder(to, async (draft) => {
      await cp(from, draft, { recursive: true });
      const copy = await openEmbeddedFolder(draft, `The backup in ${backup} cannot be opened. Try an earlier one.`);
      return signEveryoneOut(copy);
    });
  } finally {
    await unlock();
  }
}

/** All or nothing, so a database that already has the tables stays as it is. */
async function loadDump(databaseUrl: string, dump: string): Promise<void> {
  const url = new URL(databaseUrl);
  // Other users of the machine can read a command's arguments.
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';
  const flags = ['--no-psqlrc', '--quiet', '--single-transaction', '--set=ON_ERROR_STOP=1'];
  await promisify(execFile)('psql', [...flags, `--file=${dump}`, url.href], { env }).catch((error: Error) => {
    throw new OperatorError(`psql did not load the backup, and nothing was changed. ${error.message}`);
  });
}

/** Returns the number of accounts. Without `backup`, the operator has already put the data back by other means. */
export async function restore(settings: Settings, backup?: string): Promise<number> {
  if (backup && !settings.DATABASE_URL) return restoreEmbedded(settings.DATA_DIR, backup);
  if (backup && settings.DATABASE_URL) await loadDump(settings.DATABASE_URL, backup);
  return signEveryoneOut(await openDatabase(settings));
}
