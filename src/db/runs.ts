import { dayKeyAt, encodePolyline } from '@ski/contract';
import type { RunDetail, ScoredRun } from '@ski/engine';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Db } from './database';
import { raiseRevision } from './raiseRevision';
import { isKept, isKeptAs, isRidersRun } from './riderScope';
import { putRunDigest } from './runDigests';
import { resorts, runDetails, runs, type Run } from './schema';
import { getCurrentAccount } from './syncAccounts';

/** Selects a run's place among its day's kept runs, from 1. In raw SQL, since Drizzle drops table names without a join. */
export const numberInDay: SQL<number> = sql<number>`(
  select count(*) from runs as earlier
  where earlier.day_key = runs.day_key and earlier.started_at <= runs.started_at and ${isKeptAs('earlier')}
)`;

export type NewRun = ScoredRun &
  Pick<Run, 'id' | 'sessionId'> &
  Partial<Pick<Run, 'name' | 'dayKey' | 'resortId' | 'accountId' | 'syncState'>>;

export type RunWithDetail = Run & RunDetail & { polyline: string; numberInDay: number; resortName: string | null };

/** Stores a run. Unless it says otherwise, its day is the local date at its start and its owner is whoever is signed in. */
export async function insertRun(db: Db, run: NewRun): Promise<void> {
  const { points, turns, bestWindowTrace, quality, dayKey = dayKeyAt(run.startedAt), ...figures } = run;
  const accountId = run.accountId ?? (await getCurrentAccount(db))?.id;
  await db.insert(runs).values({ ...figures, dayKey, accountId, updatedAt: Date.now() });
  await db
    .insert(runDetails)
    .values({ runId: run.id, polyline: encodePolyline(points), points, turns, bestWindowTrace, quality });
  await putRunDigest(db, run.id, run);
}

export async function getRunWithDetail(db: Db, runId: string): Promise<RunWithDetail | null> {
  const { runId: _runId, ...detailColumns } = getTableColumns(runDetails);
  const [run] = await db
    .select({ ...getTableColumns(runs), ...detailColumns, numberInDay, resortName: resorts.name })
    .from(runs)
    .innerJoin(runDetails, eq(runDetails.runId, runs.id))
    .leftJoin(resorts, eq(resorts.id, runs.resortId))
    .where(and(eq(runs.id, runId), isKept));
  return run ?? null;
}

/** An empty name restores the default one. */
export async function renameRun(db: Db, runId: string, name: string): Promise<void> {
  await db
    .update(runs)
    .set({ name: name || null, renamePending: true, ...raiseRevision('name') })
    .where(and(eq(runs.id, runId), isRidersRun));
}

/** Hides a run at once. It is purged now if it was never sent, and otherwise once the server knows. */
export async function deleteRun(db: Db, runId: string): Promise<void> {
  const isTheRun = and(eq(runs.id, runId), isRidersRun);
  await db.delete(runs).where(and(isTheRun, eq(runs.syncState, 'local')));
  await db.update(runs).set({ deleted: true, updatedAt: Date.now() }).where(isTheRun);
}
