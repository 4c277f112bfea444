import {
  runUploadSchema,
  type RejectionReason,
  type ResortSummary,
  type RunUpload,
  type UploadResult,
} from '@ski/contract';
import { and, asc, between, eq, gt, inArray, lt, notBetween, or, type SQL } from 'drizzle-orm';
import type { Db } from './database';
import { deleteImportedCopies } from './importedCopies';
import { rememberResort } from './resorts';
import { accounts, purgedRuns, runDetails, runs, type Run } from './schema';
import { eraseRunRecording } from './segments';
import { getCurrentAccount, hasProfileEdits } from './syncAccounts';

const PASSING_REJECTION_RETRY_MS = 3_600_000;

/** The server's answer to an upload, or its refusal for lack of room. */
export type UploadOutcome = UploadResult | { status: 'rejected'; reason: 'tooLarge' };

export type UnsentRun = Pick<Run, 'id' | 'syncState' | 'deleted'>;

// An answer can arrive after its account has gone, so each write names the owner that it expects.
function ownRun(accountId: string, runId: string): SQL | undefined {
  return and(eq(runs.accountId, accountId), eq(runs.id, runId));
}

/** The server lacks the run, its newest revision or its deletion. */
export const isUnsent: SQL | undefined = or(
  eq(runs.deleted, true),
  inArray(runs.syncState, ['local', 'queued']),
  gt(runs.revision, runs.syncedRevision),
);

/** Oldest first. */
export function listUnsentRuns(db: Db, accountId: string): Promise<UnsentRun[]> {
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

/** A run as the server takes it, whether it counts or not. Parsing drops the columns that are the phone's own business. */
export async function getUpload(db: Db, accountId: string, runId: string): Promise<RunUpload | null> {
  const [found] = await db
    .select()
    .from(runs)
    .innerJoin(runDetails, eq(runDetails.runId, runs.id))
    .where(and(ownRun(accountId, runId), eq(runs.deleted, false)));
  return found ? runUploadSchema.parse({ ...found.runs, ...found.run_details }) : null;
}

async function listRejectedIds(db: Db, accountId: string, ...which: (SQL | undefined)[]): Promise<string[]> {
  const rejected = await db
    .select({ id: runs.id })
    .from(runs)
    .where(and(eq(runs.accountId, accountId), ...which));
  return rejected.map(({ id }) => id);
}

/** The runs that the server may take by now: a fast clock dated them in the future, or the account was full. */
export function listRunIdsToRetry(db: Db, accountId: string, now: number): Promise<string[]> {
  const hasWaited = notBetween(runs.updatedAt, now - PASSING_REJECTION_RETRY_MS, now);
  const wasEarly = and(eq(runs.rejectionReason, 'inFuture'), lt(runs.endedAt, now));
  return listRejectedIds(db, accountId, or(wasEarly, eq(runs.rejectionReason, 'tooLarge')), hasWaited);
}

export async function queueRunsAgain(db: Db, runIds: string[]): Promise<void> {
  await db.update(runs).set({ syncState: 'queued', rejectionReason: null }).where(inArray(runs.id, runIds));
}

/** For when a run has gone or moved: another of that day, rejected for overlapping it, gets another try. */
export async function retryOverlaps(db: Db, accountId: string, dayKey: string): Promise<void> {
  await queueRunsAgain(
    db,
    await listRejectedIds(db, accountId, eq(runs.rejectionReason, 'overlapsRun'), eq(runs.dayKey, dayKey)),
  );
}

/** Erases a run that the server knows to be deleted, with its samples. */
export async function purgeRun(db: Db, accountId: string, runId: string): Promise<void> {
  if ((await db.$count(accounts, eq(accounts.id, accountId))) === 0) return;
  await db.insert(purgedRuns).values({ accountId, id: runId }).onConflictDoNothing();
  const [run] = await db.select().from(runs).where(ownRun(accountId, runId));
  if (!run) return;
  // A run that was deleted on this phone lost its samples then.
  if (!run.deleted) await eraseRunRecording(db, run);
  await db.delete(runs).where(eq(runs.id, runId));
  await retryOverlaps(db, accountId, run.dayKey);
}

export async function syncedFields(
  db: Db,
  resort: ResortSummary | null,
  rejectionReason: RejectionReason | null = null,
): Promise<Pick<Run, 'syncState' | 'rejectionReason' | 'resortId'>> {
  if (resort) await rememberResort(db, resort);
  return { syncState: rejectionReason ? 'rejected' : 'synced', rejectionReason, resortId: resort?.id ?? null };
}

/** A revision that was made while `sent` was on its way stays unsent. */
export async function applyUploadResult(
  db: Db,
  accountId: string,
  sent: RunUpload,
  result: UploadOutcome,
): Promise<void> {
  if (result.status === 'deleted') return purgeRun(db, accountId, sent.id);
  const fields =
    result.status === 'accepted'
      ? await syncedFields(db, result.resort)
      : { syncState: 'rejected' as const, rejectionReason: result.reason, updatedAt: Date.now() };
  await db
    .update(runs)
    .set({ ...fields, syncedRevision: sent.revision })
    .where(ownRun(accountId, sent.id));
  if (result.status !== 'accepted') return deleteImportedCopies(db, accountId);
  if (sent.revision > 0) await retryOverlaps(db, accountId, sent.dayKey);
  if (!result.cursorStep) return;
  const { from, to } = result.cursorStep;
  await db
    .update(accounts)
    .set({ runCursor: to })
    .where(and(eq(accounts.id, accountId), between(accounts.runCursor, from, to)));
}
