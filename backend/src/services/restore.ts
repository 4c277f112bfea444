import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { promisify } from 'node:util';
import { isNotNull } from 'drizzle-orm';
import { embeddedFolderIn, lockDataDir, openDatabase, openEmbeddedFolder, type OpenDatabase } from '../core/database';
import { createFolder } from '../core/embeddedFolder';
import { OperatorError } from '../core/errors';
import type { Settings } from '../core/settings';
import { boardEntries } from '../models/boardEntries';
import { riders, tokens } from '../models/riders';

/** A backup cannot know who has since signed out, hidden or left, so it trusts no token and shows nobody. */
function signEveryoneOut({ db, close }: OpenDatabase): Promise<void> {
  return db
    .transaction(async (tx) => {
      await tx.update(riders).set({ awaitsSignIn: true }).where(isNotNull(riders.email));
      await tx.delete(tokens);
      await tx.delete(boardEntries);
    })
    .finally(close);
}

async function restoreEmbedded(dataDir: string, backup: string): Promise<void> {
  const [from, to] = [embeddedFolderIn(backup), embeddedFolderIn(dataDir)];
  if (!existsSync(from)) throw new OperatorError(`${backup} is not a copy of DATA_DIR: it has no postgres folder.`);
  const unlock = await lockDataDir(dataDir);
  try {
    if (existsSync(to)) throw new OperatorError(`${dataDir} already holds a database. Move it away first.`);
    await createFolder(to, async (draft) => {
      await cp(from, draft, { recursive: true });
      await signEveryoneOut(await openEmbeddedFolder(draft));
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

/** Without `backup`, the operator has already put the data back by other means. */
export async function restore(settings: Settings, backup?: string): Promise<void> {
  if (backup && !settings.DATABASE_URL) return restoreEmbedded(settings.DATA_DIR, backup);
  if (backup && settings.DATABASE_URL) await loadDump(settings.DATABASE_URL, backup);
  await signEveryoneOut(await openDatabase(settings));
}
