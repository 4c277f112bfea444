import type { RideSamples } from '@ski/engine';
import { writeGpx, writeRideLog } from '@ski/ride-files';
import type { Database } from '../db/database';
import { readRecording } from '../db/recordings';
import { getRunWithDetail, type RunWithDetail } from '../db/runs';
import { mergeSamples } from '../recorder/sampleOrder';

export const EXPORT_FORMATS = {
  gpx: { extension: 'gpx', mimeType: 'application/gpx+xml' },
  rideLog: { extension: 'csv', mimeType: 'text/csv' },
} as const;
export type ExportFormat = keyof typeof EXPORT_FORMATS;

type RunSamples = Partial<RideSamples> & Pick<RideSamples, 'fixes'>;

/** In the order ridden, and a run at a time, so that a recording can save in between. */
async function readRuns(database: Database, runIds: readonly string[]): Promise<RunWithDetail[]> {
  const runs: RunWithDetail[] = [];
  for (const runId of runIds) {
    const run = await database.read((db) => getRunWithDetail(db, runId));
    if (run) runs.push(run);
  }
  return runs.sort((a, b) => a.startedAt - b.startedAt);
}

/** A run restored from the server has only its track. */
async function samplesOf(database: Database, run: RunWithDetail): Promise<RunSamples> {
  const { sessionId, startedAt, endedAt, points } = run;
  const parts: RideSamples[] = [];
  for await (const part of readRecording(database, sessionId, { startedAt, endedAt: endedAt + 1 })) parts.push(part);
  if (parts.length > 0) return mergeSamples(parts);
  return { fixes: points.map((point) => ({ ...point, vAccM: null, courseDeg: null })) };
}

export async function exportGpx(
  database: Database,
  runIds: readonly string[],
  nameOf: (run: RunWithDetail) => string,
): Promise<string> {
  const runs = await readRuns(database, runIds);
  return writeGpx(runs.map((run) => ({ name: nameOf(run), points: run.points })));
}

export async function exportRideLog(database: Database, runIds: readonly string[]): Promise<string> {
  const parts: RunSamples[] = [];
  let lastFixT = Infinity;
  for (const run of await readRuns(database, runIds)) {
    const samples = await samplesOf(database, run);
    const { fixes } = samples;
    // Runs that follow closely in one recording share fixes. Otherwise there was a pause, or the log leaves time out.
    if (fixes[0]?.t > lastFixT) fixes[0].resumed = true;
    lastFixT = fixes[fixes.length - 1]?.t ?? lastFixT;
    parts.push(samples);
  }
  return writeRideLog(mergeSamples(parts));
}
