import type { RideSamples } from '@ski/engine';
import { writeGpx, writeRideLog } from '@ski/ride-files';
import type { Database } from '../db/database';
import { getRunWithDetail, type RunWithDetail } from '../db/runs';
import { getRunSamples } from '../db/runSamples';
import { unpackCompactly } from '../recorder/packing/compactSamples';
import { mergeSamples } from '../recorder/sampleOrder';

export const EXPORT_FORMATS = {
  gpx: { extension: 'gpx', mimeType: 'application/gpx+xml' },
  rideLog: { extension: 'csv', mimeType: 'text/csv' },
} as const;
export type ExportFormat = keyof typeof EXPORT_FORMATS;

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
async function samplesOf(database: Database, { id, points }: RunWithDetail): Promise<Partial<RideSamples>> {
  const packed = await database.read((db) => getRunSamples(db, id));
  if (packed) return unpackCompactly(packed);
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
  const parts: Partial<RideSamples>[] = [];
  for (const run of await readRuns(database, runIds)) parts.push(await samplesOf(database, run));
  return writeRideLog(mergeSamples(parts));
}
