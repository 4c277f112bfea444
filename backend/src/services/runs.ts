import { seasonKeyOf, type ResortSummary, type RunUpload, type UploadResult } from '@ski/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../core/database';
import { ApiError } from '../core/errors';
import { resorts } from '../models/resorts';
import { deletedRuns, runs } from '../models/runs';
import { enterRuns } from './boardEntries';
import { resolveResort, RESORT_SUMMARY } from './resorts';
import { beginChange } from './riderLock';
import { checkRun, OVERLAP } from './runChecks/checkRun';
import { placeRun } from './runPlacement';

export function isRun(riderId: string, runId: string): SQL | undefined {
  return and(eq(runs.riderId, riderId), eq(runs.id, runId));
}

type History = { isDeleted: boolean; isStored: boolean; overlaps: boolean; lastChange: number };

async function compareWithHistory(tx: Database, riderId: string, run: RunUpload): Promise<History> {
  const { rows } = await tx.execute<History>(sql`
    select
      exists (select from deleted_runs where rider_id = ${riderId} and id = ${run.id}) as "isDeleted",
      exists (select from runs where rider_id = ${riderId} and id = ${run.id}) as "isStored",
      exists (
        select from runs where rider_id = ${riderId} and ended_at > ${run.startedAt} and started_at < ${run.endedAt}
      ) as overlaps,
      greatest(
        0,
        (select max(change) from runs where rider_id = ${riderId}),
        (select max(change) from deleted_runs where rider_id = ${riderId})
      ) as "lastChange"`);
  return rows[0];
}

async function storedResort(tx: Database, riderId: string, runId: string): Promise<ResortSummary | null> {
  const [resort = null] = await tx
    .select(RESORT_SUMMARY)
    .from(runs)
    .innerJoin(resorts, eq(resorts.id, runs.resortId))
    .where(isRun(riderId, runId));
  return resort;
}

/** Stores a run and enters it on the boards. A repeat changes nothing, and a rejected run is not kept. */
export function uploadRun(db: Database, riderId: string, run: RunUpload): Promise<UploadResult> {
  const rejection = checkRun(run, Date.now());
  return db.transaction(async (tx): Promise<UploadResult> => {
    const change = await beginChange(tx, riderId);
    const { isDeleted, isStored, overlaps, lastChange } = await compareWithHistory(tx, riderId, run);
    if (isDeleted) return { status: 'deleted' };
    if (isStored) return { status: 'accepted', resort: await storedResort(tx, riderId, run.id) };
    if (rejection) return { status: 'rejected', ...rejection };
    if (overlaps) return { status: 'rejected', ...OVERLAP };

    const [start] = run.points;
    const resort = await resolveResort(tx, start);
    const { name, ...upload } = run;
    const uploadJson = JSON.stringify(upload);
    await tx.insert(runs).values({
      riderId,
      id: run.id,
      change,
      name,
      dayKey: run.dayKey,
      startedAt: run.startedAt,
      endedAt: run.endedAt,
      distanceM: run.distanceM,
      verticalM: run.verticalM,
      gRank: run.gRank,
      ...placeRun(run, resort),
      seasonKey: seasonKeyOf(run.dayKey),
      startLat: start.lat,
      startLon: start.lon,
      // Passed as text, so that it is serialised once for both the column and its size.
      upload: sql`${uploadJson}::text::json`,
      uploadBytes: Buffer.byteLength(uploadJson),
    });
    await enterRuns(tx, isRun(riderId, run.id));
    return { status: 'accepted', resort, cursorStep: { from: lastChange, to: change } };
  });
}

export function renameRun(db: Database, riderId: string, runId: string, name: string | null): Promise<void> {
  return db.transaction(async (tx) => {
    const change = await beginChange(tx, riderId);
    const renamed = await tx.update(runs).set({ name, change }).where(isRun(riderId, runId)).returning({ id: runs.id });
    if (renamed.length === 0) throw new ApiError('notFound', 'You have no such run.');
  });
}

/** Marks the id as deleted even where the run has not arrived, since its upload may still be on the way. */
export function deleteRun(db: Database, riderId: string, runId: string): Promise<void> {
  return db.transaction(async (tx) => {
    const change = await beginChange(tx, riderId);
    await tx.insert(deletedRuns).values({ riderId, id: runId, change }).onConflictDoNothing();
    const [run] = await tx.delete(runs).where(isRun(riderId, runId)).returning({ seasonKey: runs.seasonKey });
    // Its entries went with it. The next best runs of that season take their places.
    if (run) await enterRuns(tx, and(eq(runs.riderId, riderId), eq(runs.seasonKey, run.seasonKey)));
  });
}
