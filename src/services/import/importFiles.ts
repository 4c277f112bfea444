import type { RideSamples } from '@ski/engine';
import { RideFileError, findRides, type Finding, type OpenRide, type SeekableFile } from '@ski/ride-files';
import { restoreBackup, type RestoreParts } from '../backup/restoreBackup';
import { Cancelled, createPacer, type Pacer } from '../pacer';
import { importOuting, localTimeOf } from './importOuting';
import type { Outcome, Verdict } from './outcomes';
import { outingsOf } from './outings';

export interface ImportOptions {
  signal: AbortSignal;
  /** `share` is of all the files' bytes, from 0 to 1. */
  onProgress(share: number, fileIndex: number): void;
  onOutcome(outcome: Outcome): void;
  /** Only this is imported, which was skipped as another sport and which the rider says is skiing. */
  insistOn?: Pick<Outcome, 'fileIndex' | 'path'> & { dayKey: string | null };
}

/** All that an import of any file needs, a backup included. */
export type Importer = RestoreParts;

interface Job extends Importer, ImportOptions {
  pace: Pacer;
}

async function* paced(pieces: AsyncIterable<RideSamples>, pace: Pacer): AsyncIterable<RideSamples> {
  for await (const piece of pieces) {
    await pace();
    yield piece;
  }
}

async function* importRide(job: Job, { pieces, facts: told }: OpenRide): AsyncIterable<Verdict> {
  const { insistOn, pace } = job;
  const facts = insistOn ? { ...told, sport: 'snow' as const } : told;
  if (facts.sport === 'other') return yield { kind: 'skipped', cause: 'otherSport', dayKey: null };
  let outingCount = 0;
  for await (const outing of outingsOf(paced(pieces, pace), job.database, facts.corrections)) {
    outingCount++;
    await pace();
    if (insistOn?.dayKey && insistOn.dayKey !== localTimeOf(outing, facts).dayKey) continue;
    yield await importOuting(job, outing, facts);
  }
  if (outingCount === 0) yield { kind: 'refused', cause: 'noTrack', line: null };
}

async function* importFinding(job: Job, finding: Finding): AsyncIterable<Verdict> {
  if (finding.kind === 'ride') return yield* importRide(job, finding);
  if (finding.kind === 'backup') return yield* restoreBackup(job, finding.entries);
  // A watch's export is full of indoor workouts and step counts.
  if (finding.path === '' || finding.error.code !== 'noTrack') throw finding.error;
  yield { kind: 'skipped', cause: 'noRuns', dayKey: null };
}

function refusalFor(job: Job, error: unknown): Verdict {
  if (error instanceof Cancelled) throw error;
  if (error instanceof RideFileError) return { kind: 'refused', cause: error.code, line: error.line };
  job.reportError(error);
  return { kind: 'refused', cause: 'failed', line: null };
}

async function importFile(
  job: Job,
  file: SeekableFile,
  fileIndex: number,
  onProgress: (share: number) => void,
): Promise<void> {
  const onlyPath = job.insistOn?.path;
  const pacedFile: SeekableFile = {
    sizeBytes: file.sizeBytes,
    readAt: (offset, length) => job.pace().then(() => file.readAt(offset, length)),
  };
  try {
    for await (const finding of findRides(pacedFile, { onProgress, onlyPath })) {
      const { path } = finding;
      if (job.insistOn && path !== onlyPath) continue;
      try {
        for await (const verdict of importFinding(job, finding)) job.onOutcome({ ...verdict, fileIndex, path });
      } catch (error) {
        job.onOutcome({ ...refusalFor(job, error), fileIndex, path });
      }
    }
  } catch (error) {
    job.onOutcome({ ...refusalFor(job, error), fileIndex, path: '' });
  }
}

/** Imports one day at a time. A bad file does not stop the others, and cancelling keeps the days that were added. */
export async function importFiles(
  importer: Importer,
  files: readonly SeekableFile[],
  options: ImportOptions,
): Promise<void> {
  const job: Job = { ...importer, ...options, pace: createPacer(options.signal) };
  const allBytes = files.reduce((bytes, file) => bytes + file.sizeBytes, 1);
  let doneBytes = 0;
  try {
    for (const [index, file] of files.entries()) {
      if (options.insistOn && index !== options.insistOn.fileIndex) continue;
      await importFile(job, file, index, (share) =>
        job.onProgress((doneBytes + share * file.sizeBytes) / allBytes, index),
      );
      doneBytes += file.sizeBytes;
    }
  } catch (error) {
    if (!(error instanceof Cancelled)) throw error;
  }
}
