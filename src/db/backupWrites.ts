// Merges a session from a backup into what the phone holds. Nothing that is here already is lost or doubled.
import {
  hasNewerPart,
  mergeRevisions,
  partRevisionsOf,
  runUploadSchema,
  type ResortSummary,
  type RunUpload,
} from '@ski/contract';
import type { Focus } from '@ski/engine';
import { eq, inArray } from 'drizzle-orm';
import { listWholeRuns } from './backupReads';
import type { Db } from './database';
import { mergeCopies, type MergedCopies } from './mergeCopies';
import type { RecordingPart } from './packing/recordingParts';
import { eraseRunRecording } from './segments';
import { insertParts } from './recordings';
import { insertRun } from './runs';
import { purgedRuns, resorts, runDigests, runs, segments, sessions } from './schema';
import type { Run, Session, StoredSegment } from './schema';
import { getSession, insertSession } from './sessions';
import { storeMergedRun } from './syncChanges';
import { getLastAccount } from './syncAccounts';
import { overlaps, spanning } from './timeSpans';

export type RestoredRun = RunUpload & Pick<Run, 'resortId' | 'pistes'> & { chosenFocus: Focus | null };

export interface RestoredSession {
  id: string;
  recording: { session: Session & { endedAt: number }; segments: StoredSegment[]; parts: RecordingPart[] } | null;
  runs: RestoredRun[];
}

/** What the server has said of a resort stays as it is. */
export async function restoreResorts(db: Db, summaries: readonly ResortSummary[]): Promise<void> {
  for (const summary of summaries) await db.insert(resorts).values(summary).onConflictDoNothing();
}

/** Of these runs, those that the rider deleted here, or that belong to another account on this phone. */
async function findBarredIds(db: Db, ids: string[], ownIds: Set<string>): Promise<Set<string>> {
  const stored = await db.select({ id: runs.id }).from(runs).where(inArray(runs.id, ids));
  const account = await getLastAccount(db);
  const purged = await db.select().from(purgedRuns).where(inArray(purgedRuns.id, ids));
  const barred = [...stored, ...purged.filter(({ accountId }) => accountId === account?.id)];
  return new Set(barred.map(({ id }) => id).filter((id) => !ownIds.has(id)));
}

async function addRun(db: Db, { chosenFocus, polyline, ...run }: RestoredRun): Promise<void> {
  await insertRun(db, run);
  if (chosenFocus) await db.update(runDigests).set({ chosenFocus }).where(eq(runDigests.runId, run.id));
}

/** Call it in a transaction. */
export async function restoreSession(
  db: Db,
  { id, recording, runs: restored }: RestoredSession,
): Promise<MergedCopies & { addedIds: string[] }> {
  const own = new Map((await listWholeRuns(db, id)).map((run) => [run.id, run]));
  const barredIds = await findBarredIds(
    db,
    restored.map((run) => run.id),
    new Set(own.keys()),
  );
  const stored = await getSession(db, id);
  // A run that the phone's own copy of this session lacks was deleted from it.
  const wasDeleted = (run: RestoredRun): boolean =>
    stored !== null && overlaps(run, { startedAt: stored.startedAt, endedAt: stored.endedAt ?? Infinity });
  const added = restored.filter((run) => !own.has(run.id) && !barredIds.has(run.id) && !wasDeleted(run));
  const isAllBarred = restored.length > 0 && barredIds.size === restored.length;

  const isRecordingNew = recording !== null && !stored && !isAllBarred;
  if (isRecordingNew) {
    await insertSession(db, recording.session);
    await insertParts(db, id, recording.parts);
    for (const segment of recording.segments) await db.insert(segments).values(segment);
    for (const run of restored) if (barredIds.has(run.id)) await eraseRunRecording(db, run);
    // Runs that came from the server may have been corrected since the backup.
    if (own.size > 0) await db.update(sessions).set({ derivedVersion: 0 }).where(eq(sessions.id, id));
  }
  for (const run of added) await addRun(db, run);
  for (const { chosenFocus, resortId, pistes, ...offered } of restored) {
    const kept = own.get(offered.id);
    if (!kept || !hasNewerPart(partRevisionsOf(offered), kept.revisedIn)) continue;
    await storeMergedRun(db, kept, mergeRevisions(offered, runUploadSchema.parse(kept)));
  }
  const addedIds = added.map((run) => run.id);
  const arrived = isRecordingNew ? [recording.session, ...added] : added;
  if (arrived.length === 0) return { addedIds, replacedCount: 0, corrections: [] };
  const merged = await mergeCopies(db, id, spanning(arrived));
  const remaining = await db.select({ id: runs.id }).from(runs).where(inArray(runs.id, addedIds));
  return { ...merged, addedIds: remaining.map((run) => run.id) };
}
