import { dayKeyAt, toPolyline, visibleOrNull } from '@ski/contract';
import type { RunDetail, ScoredRun } from '@ski/engine';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Db } from './database';
import { raiseRevision } from './raiseRevision';
import { isKept, isKeptAs, isRidersRun } from './riderScope';
import { putRunDigest } from './runDigests';
import { resorts, runDetails, runs, type Run } from './schema';
import { eraseRunRecording } from './segments';
import { getCurrentAccount } from './syncAccounts';

/** Selects a run's place among its day's kept runs, from 1. In raw SQL, since Drizzle drops table names without a join. */
export const numberInDay: SQL<number> = sql<number>`(
  select count(*) from runs as earlier
  where earlier.day_key = runs.day_key and earlier.started_at <= runs.started_at and ${isKeptAs('earlier')}
)`;

export type NewRun = ScoredRun & Pick<Run, 'id' | 'sessionId'> & Partial<Run>;

export type RunWithDetail = Run & RunDetail & { polyline: string; numberInDay: number; resortName: string | null };

/** Everything that is kept of a run beside its row. */
export async function putDetails(db: Db, runId: string, run: ScoredRun): Promise<void> {
  const { points, turns, bestWindowTrace, quality } = run;
  await db.delete(runDetails).where(eq(runDetails.runId, runId));
  await db.insert(runDetails).values({ runId, polyline: toPolyline(points), points, turns, bestWindowTrace, quality });
  await putRunDigest(db, runId, run);
}

/** Stores a run. Unless it says otherwise, its day is the local date at its start and its owner is whoever is signed in. */
export async function insertRun(db: Db, run: NewRun): Promise<void> {
  const { points, turns, bestWindowTrace, quality, ...row } = run;
  const { dayKey = dayKeyAt(run.startedAt), accountId = (await getCurrentAccount(db))?.id } = run;
  await db.insert(runs).values({ ...row, dayKey, accountId, updatedAt: Date.now() });
  await putDetails(db, run.id, run);
}

/** Gives a run the figures that deriving it again gave. Its id, name, day and corrections stay. */
export async function replaceFigures(db: Db, stored: Run, scored: ScoredRun): Promise<void> {
  const { points, turns, bestWindowTrace, quality, ...figures } = scored;
  await db
    .update(runs)
    .set({ ...figures, ...raiseRevision('figures') })
    .where(eq(runs.id, stored.id));
  await putDetails(db, stored.id, scored);
}

/** Stores the rider's word on a run. */
export async function setCorrection(
  db: Db,
  runId: string,
  { standing, trim }: Pick<Run, 'standing' | 'trim'>,
): Promise<void> {
  await db
    .update(runs)
    .set({ standing, trim, ...raiseRevision('correction') })
    .where(eq(runs.id, runId));
}

/** One of the rider's runs, whether it counts or not. */
export async function getRidersRun(db: Db, runId: string): Promise<Run | null> {
  const [run] = await db
    .select()
    .from(runs)
    .where(and(eq(runs.id, runId), isRidersRun));
  return run ?? null;
}

/** What the engine gave for a stored run, and nothing else. */
export async function getScoredRun(db: Db, runId: string): Promise<ScoredRun | null> {
  const { algorithmVersion, startedAt, endedAt, distanceM, verticalM, maxSpeedMs } = runs;
  const { turnCount, gRank, bestWindowStartTurn, pistes } = runs;
  const track = { algorithmVersion, startedAt, endedAt, distanceM, verticalM, maxSpeedMs, pistes };
  const { points, turns, bestWindowTrace, quality } = runDetails;
  const [run] = await db
    .select({ ...track, turnCount, gRank, bestWindowStartTurn, points, turns, bestWindowTrace, quality })
    .from(runs)
    .innerJoin(runDetails, eq(runDetails.runId, runs.id))
    .where(eq(runs.id, runId));
  return run ?? null;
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

/** An empty or invisible name restores the default one. */
export async function renameRun(db: Db, runId: string, name: string): Promise<void> {
  await db
    .update(runs)
    .set({ name: visibleOrNull(name), ...raiseRevision('name') })
    .where(and(eq(runs.id, runId), isRidersRun));
}

/** Hides a run and erases its samples at once. It is purged now if it was never sent, and otherwise once the server knows. */
export async function deleteRun(db: Db, runId: string): Promise<void> {
  const run = await getRidersRun(db, runId);
  if (!run) return;
  await eraseRunRecording(db, run);
  if (run.syncState === 'local') await db.delete(runs).where(eq(runs.id, runId));
  else await db.update(runs).set({ deleted: true, updatedAt: Date.now() }).where(eq(runs.id, runId));
}
