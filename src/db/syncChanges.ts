// What the rider's other phones have done, as the server passes it on.
import { mergeRevisions, partRevisionsOf, type RunChanges, type RunUpload } from '@ski/contract';
import { and, eq, isNull } from 'drizzle-orm';
import type { Db } from './database';
import { deleteImportedCopies } from './importedCopies';
import { insertRun, putDetails, type NewRun } from './runs';
import { accounts, purgedRuns, runs, sessions, type Run } from './schema';
import { getSignedInAccount } from './syncAccounts';
import { getUpload, purgeRun, retryOverlaps, syncedFields } from './syncRuns';
import { isSameSpan } from './timeSpans';

/** The recording's timeline follows a correction from another phone, and its new runs follow a change of gear. */
async function updateSession(db: Db, before: Run, { standing, trim, equipment, stance }: RunUpload): Promise<void> {
  const isTheSession = eq(sessions.id, before.sessionId);
  if (standing !== before.standing || JSON.stringify(trim) !== JSON.stringify(before.trim)) {
    await db.update(sessions).set({ derivedVersion: 0 }).where(isTheSession);
  }
  if (equipment !== before.equipment || stance !== before.stance) {
    await db.update(sessions).set({ equipment, stance }).where(isTheSession);
  }
}

function toScored({ polyline, ...merged }: RunUpload, pistes: Run['pistes']): NewRun {
  return { ...merged, revisedIn: partRevisionsOf(merged), pistes };
}

/** Replaces a run by the merge of it and another phone's copy. */
export async function storeMergedRun(db: Db, stored: Run, merged: RunUpload & Partial<Run>): Promise<void> {
  const scored = toScored(merged, isSameSpan(stored, merged) ? stored.pistes : null);
  const { points, turns, bestWindowTrace, quality, ...row } = scored;
  await db.update(runs).set(row).where(eq(runs.id, stored.id));
  await putDetails(db, stored.id, scored);
  await updateSession(db, stored, merged);
}

async function applyServerRun(
  db: Db,
  accountId: string,
  { run, resort, rejectionReason }: RunChanges['runs'][number],
): Promise<void> {
  if (await db.$count(purgedRuns, and(eq(purgedRuns.accountId, accountId), eq(purgedRuns.id, run.id)))) return;
  const [stored] = await db.select().from(runs).where(eq(runs.id, run.id));
  if (stored?.accountId === null) {
    // It came from a backup file while nobody was signed in, and the server shows whose it is.
    await db.update(runs).set({ accountId }).where(eq(runs.id, run.id));
    await db
      .update(sessions)
      .set({ accountId })
      .where(and(eq(sessions.id, stored.sessionId), isNull(sessions.accountId)));
  }
  const own = stored ? await getUpload(db, accountId, run.id) : null;
  // The stored run is another account's, or its deletion has yet to be sent.
  if (stored && !own) return;

  // Where this phone has a newer part, the merged revision is above the server's, and so is sent.
  const merged = own ? mergeRevisions(own, run) : run;
  const synced = { ...merged, ...(await syncedFields(db, resort, rejectionReason)), syncedRevision: run.revision };
  if (!stored) return insertRun(db, { ...toScored(synced, null), accountId });
  await storeMergedRun(db, stored, synced);
  await retryOverlaps(db, accountId, run.dayKey);
}

/** Stores one page of the server's changes together with its cursor, so that no page is skipped or half applied. */
export async function applyRunChanges(db: Db, accountId: string, changes: RunChanges): Promise<void> {
  if (!(await getSignedInAccount(db, accountId))) return;
  for (const change of changes.runs) await applyServerRun(db, accountId, change);
  for (const runId of changes.deletedRunIds) await purgeRun(db, accountId, runId);
  await deleteImportedCopies(db, accountId);
  await db.update(accounts).set({ runCursor: changes.cursor }).where(eq(accounts.id, accountId));
}
