import {
  isCounting,
  mergeRevisions,
  newerParts,
  partRevisionsOf,
  type RunUpload,
  type UploadResult,
} from '@ski/contract';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../core/database';
import { RequestRefusal } from '../core/errors';
import { boardEntries } from '../models/boardEntries';
import { deletedRuns, runs } from '../models/runs';
import { enterRuns } from './boardEntries';
import { chargeBytes, CORRECTION_HEADROOM, DELETION_MARK_BYTES } from './quota';
import { beginChange } from './riderLock';
import { checkForm, checkRun, OVERLAP, type Rejection } from './runChecks/checkRun';
import { insertRun, readRuns, type StoredRun } from './storedRuns';

export function isRun(riderId: string, runId: string): SQL | undefined {
  return and(eq(runs.riderId, riderId), eq(runs.id, runId));
}

type History = { isDeleted: boolean; isStored: boolean; lastChange: number };

async function readHistory(tx: Database, riderId: string, runId: string): Promise<History> {
  const { rows } = await tx.execute<History>(sql`
    select
      exists (select from deleted_runs where rider_id = ${riderId} and id = ${runId}) as "isDeleted",
      exists (select from runs where rider_id = ${riderId} and id = ${runId}) as "isStored",
      greatest(
        0,
        (select max(change) from runs where rider_id = ${riderId}),
        (select max(change) from deleted_runs where rider_id = ${riderId})
      ) as "lastChange"`);
  return rows[0];
}

async function checkOverlap(tx: Database, riderId: string, run: RunUpload): Promise<Rejection | null> {
  if (!isCounting(run.standing)) return null;
  const { rows } = await tx.execute(sql`
    select from runs
    where rider_id = ${riderId} and ended_at > ${run.startedAt} and started_at < ${run.endedAt}
      and id <> ${run.id} and standing in ('found', 'counted')`);
  return rows.length > 0 ? OVERLAP : null;
}

/** A new name or new gear leaves the ride as it was accepted. */
function isAcceptedRide(run: RunUpload, kept: StoredRun): boolean {
  return !kept.rejectionReason && !newerParts(partRevisionsOf(run), partRevisionsOf(kept.run)).ride;
}

/** The next best runs of its season take its places on the boards. Returns the bytes that this frees. */
async function removeRun(tx: Database, riderId: string, runId: string): Promise<number> {
  const entryCount = await tx.$count(
    boardEntries,
    and(eq(boardEntries.riderId, riderId), eq(boardEntries.runId, runId)),
  );
  const [removed] = await tx
    .delete(runs)
    .where(isRun(riderId, runId))
    .returning({ seasonKey: runs.seasonKey, bytes: runs.uploadBytes });
  if (entryCount > 0) await enterRuns(tx, and(eq(runs.riderId, riderId), eq(runs.seasonKey, removed.seasonKey)));
  return removed?.bytes ?? 0;
}

/**
 * Stores a run or a revision of it, and the boards follow. A repeat changes nothing, and nor does a rejected new run.
 * A rejected revision is stored unranked: it may hold the rider's edits, and the figures before it are out of date.
 */
export function uploadRun(
  db: Database,
  riderId: string,
  offered: RunUpload,
  quotaBytes = Infinity,
): Promise<UploadResult> {
  return db.transaction(async (tx): Promise<UploadResult> => {
    const change = await beginChange(tx, riderId);
    const { isDeleted, isStored, lastChange } = await readHistory(tx, riderId, offered.id);
    if (isDeleted) return { status: 'deleted' };
    const [kept] = isStored ? await readRuns(tx, isRun(riderId, offered.id)) : [];
    const run = kept ? mergeRevisions(offered, kept.run) : offered;
    const rejection =
      kept && isAcceptedRide(run, kept) ? null : (checkRun(run, Date.now()) ?? (await checkOverlap(tx, riderId, run)));
    const rejected = rejection && { status: 'rejected' as const, ...rejection };
    if (rejected && (!kept || checkForm(run))) return rejected;
    if (run === kept?.run && rejection?.reason === kept.rejectionReason) {
      return rejected ?? { status: 'accepted', resort: kept.resort };
    }

    const freedBytes = kept ? await removeRun(tx, riderId, run.id) : 0;
    const { resort, bytes } = await insertRun(tx, riderId, run, change, rejection?.reason);
    await chargeBytes(tx, riderId, bytes - freedBytes, kept ? quotaBytes * CORRECTION_HEADROOM : quotaBytes);
    await enterRuns(tx, isRun(riderId, run.id));
    return rejected ?? { status: 'accepted', resort, cursorStep: { from: lastChange, to: change } };
  });
}

/** For phones that know no revisions. It raises none, or it would outrank that phone's first rename after its update. */
export function renameRun(db: Database, riderId: string, runId: string, name: string | null): Promise<void> {
  return db.transaction(async (tx) => {
    const change = await beginChange(tx, riderId);
    const renamed = await tx.update(runs).set({ name, change }).where(isRun(riderId, runId)).returning({ id: runs.id });
    if (renamed.length === 0) throw new RequestRefusal('notFound', 'You have no such run.');
  });
}

/** Marks the id as deleted even where the run has not arrived, since its upload may still be on the way. */
export function deleteRun(db: Database, riderId: string, runId: string, quotaBytes: number): Promise<void> {
  return db.transaction(async (tx) => {
    const change = await beginChange(tx, riderId);
    const marks = await tx.insert(deletedRuns).values({ riderId, id: runId, change }).onConflictDoNothing().returning();
    const freedBytes = await removeRun(tx, riderId, runId);
    await chargeBytes(tx, riderId, marks.length * DELETION_MARK_BYTES - freedBytes, quotaBytes * CORRECTION_HEADROOM);
  });
}
