import type { Db } from '../db/database';
import { releaseReserve } from '../db/diskReserve';
import { appendToJournal, trimJournal } from '../db/journal';
import { insertParts } from '../db/recordings';
import { saveDerivedDay } from '../db/saveDerivedDay';
import type { Session } from '../db/schema';
import { insertSession, saveProgress } from '../db/sessions';
import type { JournalUpdate, Settled } from './unbrokenRecording';

/** Everything in which the database is behind the recorder. */
interface Checkpoint {
  session: Session;
  isFirst: boolean;
  settled: readonly Settled[];
  /** Null unless recording, and the journal is then emptied. */
  journal: JournalUpdate | null;
}

/** Run this in one transaction: a run is then either still in the journal or saved, never both or neither. */
export async function writeCheckpoint(db: Db, checkpoint: Checkpoint, newId: () => string): Promise<void> {
  const { session, isFirst, settled, journal } = checkpoint;
  // What frees pages comes first, so that on a full disk they can be used again.
  if (session.state === 'finished') await releaseReserve(db);
  if (!journal || settled.length > 0) await trimJournal(db, journal?.trimBeforeT ?? Number.MAX_SAFE_INTEGER);
  if (journal?.entry) await appendToJournal(db, journal.entry);
  await (isFirst ? insertSession : saveProgress)(db, session);
  for (const { parts, segments, runs } of settled) {
    await insertParts(db, session.id, parts);
    if (segments.length > 0) await saveDerivedDay(db, session.id, { segments, runs }, { newId });
  }
}
