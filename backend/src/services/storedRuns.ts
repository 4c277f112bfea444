import {
  partRevisionsOf,
  seasonKeyOf,
  REJECTION_REASONS,
  UNREVISED,
  type RejectionReason,
  type ResortSummary,
  type RunUpload,
} from '@ski/contract';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../core/database';
import { resorts } from '../models/resorts';
import { runs } from '../models/runs';
import { resolveResort, RESORT_SUMMARY } from './resorts';
import { placeRun } from './runPlacement';

export interface StoredRun {
  run: RunUpload;
  resort: ResortSummary | null;
  bytes: number;
  rejectionReason?: RejectionReason;
}

/** Oldest change first. */
export async function readRuns(tx: Database, which: SQL | undefined): Promise<StoredRun[]> {
  const rows = await tx
    .select({
      upload: runs.upload,
      name: runs.name,
      standing: runs.standing,
      bytes: runs.uploadBytes,
      resort: RESORT_SUMMARY,
    })
    .from(runs)
    .leftJoin(resorts, eq(resorts.id, runs.resortId))
    .where(which)
    .orderBy(runs.change);
  return rows.map(({ upload, name, standing, ...row }) => ({
    run: { ...UNREVISED, ...upload, name },
    rejectionReason: REJECTION_REASONS.find((reason) => reason === standing),
    ...row,
  }));
}

/** Adds a run, whose id must be free, and resolves its resort. */
export async function insertRun(
  tx: Database,
  riderId: string,
  run: RunUpload,
  change: number,
  rejectionReason?: RejectionReason,
): Promise<StoredRun> {
  const [start] = run.points;
  const resort = await resolveResort(tx, start);
  const { name, ...upload } = run;
  const { id, source, algorithmVersion, dayKey, startedAt, endedAt, distanceM, verticalM, gRank } = run;
  const uploadJson = JSON.stringify(upload);
  const bytes = Buffer.byteLength(uploadJson);
  await tx.insert(runs).values({
    riderId,
    id,
    change,
    name,
    source,
    standing: rejectionReason ?? run.standing,
    algorithmVersion,
    dayKey,
    startedAt,
    endedAt,
    distanceM,
    verticalM,
    gRank,
    ...placeRun(run, resort),
    revisedIn: partRevisionsOf(run),
    seasonKey: seasonKeyOf(dayKey),
    startLat: start.lat,
    startLon: start.lon,
    // Passed as text, so that it is serialised once for both the column and its size.
    upload: sql`${uploadJson}::text::json`,
    uploadBytes: bytes,
  });
  return { run, resort, bytes, rejectionReason };
}
