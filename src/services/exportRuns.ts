import { joinSamples, usableFix, type Fix, type RideSamples } from '@ski/engine';
import { writeGpx, writeRideLog, type GpxTrack } from '@ski/ride-files';
import type { Database } from '../db/database';
import { getExportSources, type ExportSubject } from '../db/exportSources';
import { takeBefore } from '../db/packing/takeBefore';
import { readRecording } from '../db/recordings';
import { getRunWithDetail, type RunWithDetail } from '../db/runs';
import { mergeSamples } from '../recorder/sampleOrder';

export const EXPORT_FORMATS = {
  gpx: { extension: 'gpx', mimeType: 'application/gpx+xml' },
  rideLog: { extension: 'csv', mimeType: 'text/csv' },
} as const;
export type ExportFormat = keyof typeof EXPORT_FORMATS;

/** A little at a time, so that a recording can save in between. */
async function readSubject(
  database: Database,
  subject: ExportSubject,
): Promise<{ runs: RunWithDetail[]; samples: RideSamples }> {
  const sources = await database.read((db) => getExportSources(db, subject));
  const runs: RunWithDetail[] = [];
  const unbroken: RideSamples[] = [];
  for (const { id, isRecorded } of sources.runs) {
    const run = await database.read((db) => getRunWithDetail(db, id));
    if (!run) continue;
    runs.push(run);
    if (isRecorded) continue;
    unbroken.push(joinSamples([{ fixes: run.points.map((point) => ({ ...point, vAccM: null, courseDeg: null })) }]));
  }
  for (const span of sources.recorded) {
    const parts: RideSamples[] = [];
    for await (const part of readRecording(database, span.sessionId, span)) parts.push(part);
    unbroken.push(joinSamples(parts));
  }
  const ordered = unbroken.filter(({ fixes }) => fixes.length > 0).sort((a, b) => a.fixes[0].t - b.fixes[0].t);
  for (const { fixes } of ordered.slice(1)) fixes[0].resumed = true;
  return { runs, samples: mergeSamples(ordered) };
}

/** Other apps would draw the fixes that the engine drops. The mark of a break passes to the next fix. */
function withoutPoorFixes(fixes: readonly Fix[]): Fix[] {
  let resumed = false;
  return fixes.flatMap((fix) => {
    resumed ||= fix.resumed === true;
    if (!usableFix(fix)) return [];
    const kept = { ...fix, resumed };
    resumed = false;
    return kept;
  });
}

/** Each run is a track with its name, and what lies between two runs is a track without one. */
export async function exportGpx(
  database: Database,
  subject: ExportSubject,
  nameOf: (run: RunWithDetail) => string,
): Promise<string> {
  const { runs, samples } = await readSubject(database, subject);
  const fixes = withoutPoorFixes(samples.fixes);
  const tracks = runs.flatMap((run): GpxTrack[] => [
    { name: null, points: takeBefore(fixes, run.startedAt) },
    { name: nameOf(run), points: takeBefore(fixes, run.endedAt + 1), run },
  ]);
  return writeGpx([...tracks, { name: null, points: fixes }], samples.pressure);
}

export async function exportRideLog(database: Database, subject: ExportSubject): Promise<string> {
  return writeRideLog((await readSubject(database, subject)).samples);
}
