import type { RejectionReason, ResortSummary, RunChanges, RunUpload, UploadResult } from '@ski/contract';
import { and, asc, between, eq, gt, inArray, lt, notBetween, or, type SQL } from 'drizzle-orm';
import type { Db } from './database';
import { rememberResort } from './resorts';
import { insertRun } from './runs';
import { accounts, purgedRuns, runs, type Run } from './schema';
import { eraseRunRecording } from './segments';
import { getCurrentAccount, getSignedInAccount, hasProfileEdits } from './syncAccounts';

const EARLY_RUN_RETRY_MS = 3_600_000;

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
  return (await listUnsentRuns(db, account.id)).length + Number(hasProfileEdits(account));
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

async function listRejectedIds(db: Db, accountId: string, reason: RejectionReason, ...which: SQL[]): Promise<string[]> {
  const rejected = await db
    .select({ id: runs.id })
    .from(runs)
    .where(and(eq(runs.accountId, accountId), eq(runs.rejectionReason, reason), ...which));
  return rejected.map(({ id }) => id);
}

/** The runs that a fast clock dated in the future, and that the server may take by now. */
export function listEarlyRunIds(db: Db, accountId: string, now: number): Promise<string[]> {
  const hasWaited = notBetween(runs.updatedAt, now - EARLY_RUN_RETRY_MS, now);
  return listRejectedIds(db, accountId, 'inFuture', lt(runs.endedAt, now), hasWaited);
}

export async function queueRunsAgain(db: Db, runIds: string[]): Promise<void> {
  await db.update(runs).set({ syncState: 'queued', rejectionReason: null }).where(inArray(runs.id, runIds));
}

/** A run that was rejected for overlapping this one gets another try: it may be the copy that the rider chose to keep. */
export async function purgeRun(db: Db, accountId: string, runId: string): Promise<void> {
  if ((await db.$count(accounts, eq(accounts.id, accountId))) === 0) return;
  await db.insert(purgedRuns).values({ accountId, id: runId }).onConflictDoNothing();
  const run = await getOwnRun(db, accountId, runId);
  if (!run) return;
  if (!run.deleted) await eraseRunRecording(db, run);
  await db.delete(runs).where(eq(runs.id, runId));
  const overlaps = [lt(runs.startedAt, run.endedAt), gt(runs.endedAt, run.startedAt)];
  await queueRunsAgain(db, await listRejectedIds(db, accountId, 'overlapsRun', ...overlaps));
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
      : { syncState: 'rejected' as const, rejectionReason: result.reason, updatedAt: Date.now() };
  await db.update(runs).set(fields).where(ownRun(accountId, runId));
  if (result.status !== 'accepted' || !result.cursorStep) return;
  const { from, to } = result.cursorStep;
  await db
    .update(accounts)
    .set({ runCursor: to })
    .where(and(eq(accounts.id, accountId), between(accounts.runCursor, from, to)));
}

/** A name typed while `sentName` was on its way stays pending. */
export async function settleRename(db: Db, accountId: string, runId: string, sentName: string | null): Promise<void> {
  const run = await getOwnRun(db, accountId, runId);
  if (run?.name === sentName) await db.update(runs).set({ renamePending: false }).where(eq(runs.id, runId));
}

async function applyServerRun(db: Db, accountId: string, run: RunUpload, resort: ResortSummary | null): Promise<void> {
  if (await db.$count(purgedRuns, and(eq(purgedRuns.accountId, accountId), eq(purgedRuns.id, run.id)))) return;
  const fields = { accountId, ...(await syncedFields(db, resort)) };
  const [stored] = await db.select().from(runs).where(eq(runs.id, run.id));
  if (!stored) {
    const { polyline, ...restored } = run;
    await insertRun(db, { ...restored, ...fields, pistes: null });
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
