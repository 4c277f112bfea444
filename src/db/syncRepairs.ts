// A server that was restored from a backup has lost changes that it once confirmed.
import type { RunIndex } from '@ski/contract';
import { and, eq } from 'drizzle-orm';
import type { Db } from './database';
import { accounts, purgedRuns, runs, type Run } from './schema';
import { getSignedInAccount } from './syncAccounts';
import { queueRunsAgain } from './syncRuns';

export function listSyncedRuns(db: Db, accountId: string): Promise<Pick<Run, 'id' | 'name'>[]> {
  return db
    .select({ id: runs.id, name: runs.name })
    .from(runs)
    .where(and(eq(runs.accountId, accountId), eq(runs.syncState, 'synced')));
}

/** The runs that the server lists although the rider deleted them. */
export async function listLostDeletions(db: Db, accountId: string, index: RunIndex): Promise<string[]> {
  const listedIds = new Set(index.map(({ id }) => id));
  const purged = await db.select().from(purgedRuns).where(eq(purgedRuns.accountId, accountId));
  return purged.map(({ id }) => id).filter((id) => listedIds.has(id));
}

/** Marks as unsent the runs and names that the server lacks, and moves the cursor back before any run that it skipped. */
export async function repairAgainst(db: Db, accountId: string, index: RunIndex): Promise<void> {
  const account = await getSignedInAccount(db, accountId);
  if (!account) return;
  const listed = new Map(index.map((run) => [run.id, run]));
  for (const { id, name } of await listSyncedRuns(db, accountId)) {
    const theirs = listed.get(id);
    if (!theirs) await queueRunsAgain(db, [id]);
    // A name past the cursor is the newer one, and has yet to be fetched.
    else if (theirs.name !== name && theirs.change <= account.runCursor) {
      await db.update(runs).set({ renamePending: true }).where(eq(runs.id, id));
    }
  }

  for (const { id } of await db.select({ id: runs.id }).from(runs)) listed.delete(id);
  const runCursor = [...listed.values()].reduce((cursor, run) => Math.min(cursor, run.change - 1), account.runCursor);
  await db.update(accounts).set({ runCursor }).where(eq(accounts.id, accountId));
}
