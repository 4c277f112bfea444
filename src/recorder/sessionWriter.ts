import type { ScoredRun } from '@ski/engine';
import type { Db } from '../db/database';
import { appendToJournal, trimJournal } from '../db/journal';
import { findKnownResort } from '../db/resorts';
import { insertRun } from '../db/runs';
import { insertRunSamples } from '../db/runSamples';
import type { Session } from '../db/schema';
import { putSession } from '../db/sessions';
import type { JournalUpdate } from './stretch';

export interface FinishedRun {
  id: string;
  run: ScoredRun;
  packedSamples: Uint8Array;
}

/** Everything in which the database is behind the recorder. */
interface Checkpoint {
  session: Session;
  finishedRuns: FinishedRun[];
  /** Null between stretches, when the journal is emptied. */
  journal: JournalUpdate | null;
}

/**
 * Run this in one transaction: a run is then either still in the journal or saved, never both or neither.
 * Returns the session's resort, which is that of its first run inside a known boundary.
 */
export async function writeCheckpoint(db: Db, { session, finishedRuns, journal }: Checkpoint): Promise<string | null> {
  // Trimming comes first, so that on a full disk its pages can be used again.
  await trimJournal(db, journal?.trimBeforeT ?? Number.MAX_SAFE_INTEGER);
  if (journal?.entry) await appendToJournal(db, journal.entry);
  let sessionResortId = session.resortId;
  for (const { id, run, packedSamples } of finishedRuns) {
    const resortId = (await findKnownResort(db, run.points[0]))?.id ?? null;
    await insertRun(db, { ...run, id, sessionId: session.id, resortId });
    await insertRunSamples(db, id, packedSamples);
    sessionResortId ??= resortId;
  }
  await putSession(db, { ...session, resortId: sessionResortId });
  return sessionResortId;
}
