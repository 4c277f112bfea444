// A server that was restored from a backup has lost changes that it once confirmed.
import { fingerprintOf, hasNewerPart, type IndexedRun, type RunIndex } from '@ski/contract';
import { and, eq } from 'drizzle-orm';
import type { Db } from './database';
import { accounts, purgedRuns, runs } from './schema';
import { getSignedInAccount } from './syncAccounts';
import { queueRunsAgain } from './syncRuns';

export function listSyncedRuns(db: Db, accountId: string): Promise<IndexedRun[]> {
  return db
    .select({ id: runs.id, name: runs.name, revisedIn: runs.revisedIn })
    .from(runs)
    .where(and(eq(runs.accountId, accountId), eq(runs.syncState, 'synced')));
}

/** The runs that the server lists although the rider deleted them. */
export async function listLostDeletions(db: Db, accountId: string, index: RunIndex): Promise<string[]> {
  const listedIds = new Set(index.map(({ id }) => id));
  const purged = await db.select().from(purgedRuns).where(eq(purgedRuns.accountId, accountId));
  return purged.map(({ id }) => id).filter((id) => listedIds.has(id));
}

/** Marks as unsent the runs and revisions that the server lacks, and moves the cursor back before any that the phone does. */
export async function repairAgainst(db: Db, accountId: string, index: RunIndex): Promise<void> {
  const account = await getSignedInAccount(db, accountId);
  if (!account) return;
  const listed = new Map(index.map((run) => [run.id, run]));
  const heldIds = new Set((await db.select({ id: runs.id }).from(runs)).map(({ id }) => id));
  const toFetch = index.filter(({ id }) => !heldIds.has(id));
  for (const ours of await listSyncedRuns(db, accountId)) {
    const theirs = listed.get(ours.id);
    if (!theirs || hasNewerPart(ours.revisedIn, theirs.revisedIn)) await queueRunsAgain(db, [ours.id]);
    else if (fingerprintOf(ours) !== fingerprintOf(theirs)) toFetch.push(theirs);
  }
  const runCursor = toFetch.reduce((cursor, { change }) => Math.min(cursor, change - 1), account.runCursor);
  await db.update(accounts).set({ runCursor }).where(eq(accounts.id, accountId));
}
