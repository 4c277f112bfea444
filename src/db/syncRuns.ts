import type { ResortSummary, RunChanges, RunUpload, UploadResult } from '@ski/contract';
import { and, asc, eq, inArray, or, type SQL } from 'drizzle-orm';
import type { Db } from './database';
import { rememberResort } from './resorts';
import { insertRun } from './runs';
import { accounts, runs, type Run } from './schema';
import { getCurrentAccount, getSignedInAccount } from './syncAccounts';

export type UnsentRun = Pick<Run, 'id' | 'syncState' | 'deleted'>;

// An answer can arrive after its account has gone, so each write names the owner that it expects.
function ownRun(accountId: string, runId: string): SQL | undefined {
  return and(eq(runs.accountId, accountId), eq(runs.id, runId));
}

/** The runs of an account whose upload, name or deletion the server lacks, oldest first. */
export function listUnsentRuns(db: Db, accountId: string): Promise<UnsentRun[]> {
  const isUnsent = or(
    eq(runs.deleted, true),
    inArray(runs.syncState, ['local', 'queued']),
    and(eq(runs.syncState, 'synced'), eq(runs.renamePending, true)),
  );
  return db
    .select({ id: runs.id, syncState: runs.syncState, deleted: runs.deleted })
    .from(runs)
    .where(and(eq(runs.accountId, accountId), isUnsent))
    .orderBy(asc(runs.startedAt));
}

/** An edited profile counts as one change. */
export async function countUnsentChanges(db: Db): Promise<number> {
  const account = await getCurrentAccount(db);
  if (!account) return 0;
  return (await listUnsentRuns(db, account.id)).length + Math.min(1, Object.keys(account.profileEdits).length);
}

/** From here on the server may hold these runs, so deleting one has to tell it. */
export async function queueLocalRuns(db: Db, accountId: string): Promise<void> {
  await db
    .update(runs)
    .set({ syncState: 'queued' })
    .where(and(eq(runs.accountId, accountId), eq(runs.syncState, 'local')));
}

export async function getOwnRun(db: Db, accountId: string, runId: string): Promise<Run | null> {
  const [run] = await db.select().from(runs).where(ownRun(accountId, runId));
  return run ?? null;
}

export async function purgeRun(db: Db, accountId: string, runId: string): Promise<void> {
  await db.delete(runs).where(ownRun(accountId, runId));
}

async function syncedFields(db: Db, resort: ResortSummary | null): Promise<Pick<Run, 'syncState' | 'resortId'>> {
  if (resort) await rememberResort(db, resort);
  return { syncState: 'synced', resortId: resort?.id ?? null };
}

export async function applyUploadResult(db: Db, accountId: string, runId: string, result: UploadResult): Promise<void> {
  if (result.status === 'deleted') return purgeRun(db, accountId, runId);
  const fields =
    result.status === 'accepted'
      ? await syncedFields(db, result.resort)
      : { syncState: 'rejected' as const, rejectionReason: result.reason };
  await db.update(runs).set(fields).where(ownRun(accountId, runId));
}

/** A name typed while `sentName` was on its way stays pending. */
export async function settleRename(db: Db, accountId: string, runId: string, sentName: string | null): Promise<void> {
  const run = await getOwnRun(db, accountId, runId);
  if (run?.name === sentName) await db.update(runs).set({ renamePending: false }).where(eq(runs.id, runId));
}

async function applyServerRun(db: Db, accountId: string, run: RunUpload, resort: ResortSummary | null): Promise<void> {
  const fields = { accountId, ...(await syncedFields(db, resort)) };
  const [stored] = await db.select().from(runs).where(eq(runs.id, run.id));
  if (!stored) {
    const { polyline, ...restored } = run;
    await insertRun(db, { ...restored, ...fields });
  } else if ((stored.accountId ?? accountId) === accountId) {
    const name = stored.renamePending ? stored.name : run.name;
    await db
      .update(runs)
      .set({ ...fields, name, rejectionReason: null })
      .where(eq(runs.id, run.id));
  }
}

/** Stores one page of the server's changes together with its cursor, so that no page is skipped or half applied. */
export async function applyRunChanges(db: Db, accountId: string, changes: RunChanges): Promise<void> {
  if (!(await getSignedInAccount(db, accountId))) return;
  for (const { run, resort } of changes.runs) await applyServerRun(db, accountId, run, resort);
  for (const runId of changes.deletedRunIds) await purgeRun(db, accountId, runId);
  await db.update(accounts).set({ runCursor: changes.cursor }).where(eq(accounts.id, accountId));
}
