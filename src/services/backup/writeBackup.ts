import { BACKUP_MANIFEST, createZipWriter } from '@ski/ride-files';
import {
  getWholeSession,
  listRidersResorts,
  listRidersSessionIds,
  type WholeRun,
  type WholeSession,
} from '../../db/backupReads';
import type { Database } from '../../db/database';
import { createPacer } from '../pacer';
import {
  BACKUP_FORMAT,
  samplesPath,
  sessionPath,
  toPointRow,
  type Manifest,
  type WrittenSession,
} from './backupFormat';

export interface BackupOptions {
  settings: Manifest['settings'];
  signal: AbortSignal;
  onProgress(share: number): void;
  /** Takes the file's next bytes. */
  write(bytes: Uint8Array): void;
}

/** Without its owner and the state of its sync, which are this phone's own business. */
function toWrittenRun(run: WholeRun): WrittenSession['runs'][number] {
  const { accountId, syncState, syncedRevision, rejectionReason, deleted, updatedAt, polyline, ...written } = run;
  return { ...written, points: run.points.map(toPointRow) };
}

function toWrittenRecording({ session, segments, parts }: WholeSession): WrittenSession['recording'] {
  if (!session) return null;
  const { source, equipment, stance, utcOffsetMin, dayKey, resortId, recordedMs, derivedVersion, startedAt } = session;
  return {
    ...{ source, equipment, stance, utcOffsetMin, dayKey, resortId, recordedMs, derivedVersion, startedAt },
    // A session that is still open goes as far as it has been saved.
    endedAt: session.endedAt ?? Math.max(startedAt, session.derivedUntilT),
    deletedSpans: session.deletedSpans,
    segments: segments.map(({ sessionId, ...segment }) => segment),
    parts: parts.map(({ firstT, lastT, samples }) => ({
      startedAt: firstT,
      endedAt: lastT,
      sizeBytes: samples.length,
    })),
  };
}

/** Writes all that the current rider has, holding one session in memory at a time. Throws `Cancelled` if told to stop. */
export async function writeBackup(
  database: Database,
  { settings, signal, onProgress, write }: BackupOptions,
): Promise<void> {
  const pace = createPacer(signal);
  const zip = createZipWriter(write);
  const resorts = await database.read(listRidersResorts);
  const manifest: Manifest = { format: BACKUP_FORMAT, createdAt: Date.now(), settings, resorts };
  zip.addText(BACKUP_MANIFEST, JSON.stringify(manifest));

  const sessionIds = await database.read(listRidersSessionIds);
  for (const [index, id] of sessionIds.entries()) {
    await pace();
    onProgress(index / sessionIds.length);
    const whole = await database.read((db) => getWholeSession(db, id));
    const written: WrittenSession = { id, recording: toWrittenRecording(whole), runs: whole.runs.map(toWrittenRun) };
    zip.addText(sessionPath(id), JSON.stringify(written));
    if (whole.session)
      zip.addPacked(
        samplesPath(id),
        whole.parts.map(({ samples }) => samples),
      );
  }
  zip.finish();
}
