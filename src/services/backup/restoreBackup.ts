import { toPolyline, isCounting, type RideSource } from '@ski/contract';
import { BACKUP_MANIFEST, RideFileError, readWhole, type ZipEntry } from '@ski/ride-files';
import type { z } from 'zod';
import { listRidersSessionIds } from '../../db/backupReads';
import { restoreResorts, restoreSession, type RestoredSession } from '../../db/backupWrites';
import { newSession } from '../../db/sessions';
import type { ImportParts } from '../import/importOuting';
import type { Verdict } from '../import/outcomes';
import { makeCorrections } from '../import/passedCorrections';
import { BACKUP_FORMAT, MAX_ENTRY_BYTES, SESSION_PATH, formatSchema, manifestSchema } from './backupFormat';
import { samplesPath, sessionSchema, type BackedUpSession, type Manifest } from './backupFormat';

export interface RestoreParts extends ImportParts {
  /** Called only on a phone that had no rides, whose settings the rider has not lived with yet. */
  applySettings(settings: Manifest['settings']): void;
}

const damaged = (): RideFileError => new RideFileError('damaged', 'the backup is damaged');

/** Anyone can edit a backup or pass it on, so nothing in it shows that this rider's phone recorded it. */
const unranked = (source: RideSource): RideSource => (source === 'recorded' ? 'imported' : source);

function bytesOf(entry: ZipEntry | undefined): Promise<Uint8Array> {
  if (!entry) throw damaged();
  return readWhole(entry.chunks(), MAX_ENTRY_BYTES);
}

async function readJson<Schema extends z.ZodType>(
  entry: ZipEntry | undefined,
  schema: Schema,
): Promise<z.output<Schema>> {
  const text = new TextDecoder().decode(await bytesOf(entry));
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw damaged();
  }
}

function toRecording(
  { id, recording }: BackedUpSession,
  samples: Uint8Array,
  profileId: string,
): RestoredSession['recording'] {
  if (!recording) return null;
  const { segments, parts, ...stored } = recording;
  const facts = { ...stored, id, profileId, source: unranked(stored.source) };
  const { endedAt } = stored;
  const progress = { state: 'finished', activeAt: endedAt, derivedUntilT: endedAt, keptUntilT: endedAt + 1 } as const;
  let offset = 0;
  const packed = parts.map((part) => ({
    firstT: part.startedAt,
    lastT: part.endedAt,
    samples: samples.slice(offset, (offset += part.sizeBytes)),
  }));
  if (offset !== samples.length) throw damaged();
  return {
    session: { ...newSession({ ...facts, utcOffsetMin: 0 }), ...facts, ...progress },
    segments: segments.map((segment) => ({ ...segment, sessionId: id })),
    parts: packed,
  };
}

/** Merges a backup into the phone, each session in a transaction of its own. A damaged session does not stop the others. */
export async function* restoreBackup(parts: RestoreParts, entries: readonly ZipEntry[]): AsyncIterable<Verdict> {
  const { database } = parts;
  const byPath = new Map(entries.map((entry) => [entry.path, entry]));
  const { format } = await readJson(byPath.get(BACKUP_MANIFEST), formatSchema);
  if (format > BACKUP_FORMAT) return yield { kind: 'refused', cause: 'newerBackup', line: null };
  const manifest = await readJson(byPath.get(BACKUP_MANIFEST), manifestSchema);
  if ((await database.read(listRidersSessionIds)).length === 0) parts.applySettings(manifest.settings);
  await database.write((db) => restoreResorts(db, manifest.resorts));

  const counts = { runCount: 0, replacedCount: 0, keptRunCount: 0, damagedCount: 0 };
  for (const entry of entries.filter(({ path }) => SESSION_PATH.test(path))) {
    try {
      const session = await readJson(entry, sessionSchema);
      const { id } = session;
      const samples = session.recording ? await bytesOf(byPath.get(samplesPath(id))) : new Uint8Array(0);
      const recording = toRecording(session, samples, parts.rider().profileId);
      const runs = session.runs.map((run) => ({
        ...run,
        sessionId: id,
        source: unranked(run.source),
        polyline: toPolyline(run.points),
      }));
      const merged = await database.write((db) => restoreSession(db, { id, recording, runs }));
      await makeCorrections(parts, merged.corrections);
      const counting = runs.filter(({ standing }) => isCounting(standing));
      const addedCount = counting.filter((run) => merged.addedIds.includes(run.id)).length;
      counts.runCount += addedCount;
      counts.replacedCount += merged.replacedCount;
      counts.keptRunCount += counting.length - addedCount;
    } catch (error) {
      if (!(error instanceof RideFileError)) throw error;
      counts.damagedCount++;
    }
  }
  yield { kind: 'restored', ...counts };
}
