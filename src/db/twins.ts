import { isSameSlope, twinSearchArea, type TrackSketch } from '@ski/engine';
import { and, between, eq, lte, ne, sql } from 'drizzle-orm';
import type { Db } from './database';
import { isKept } from './riderScope';
import { runDigests, runs, type Run } from './schema';

export type Twin = Pick<Run, 'id' | 'startedAt' | 'gRank'>;

/** Keeps the search quick for a rider with years of laps on one hill. The runs that lie nearest are tried. */
const MAX_CANDIDATES = 600;

const sketchColumns = { lat: runDigests.lat, lon: runDigests.lon, offsetsM: runDigests.offsetsM };

function hasSketch(row: { [Field in keyof TrackSketch]: TrackSketch[Field] | null }): row is TrackSketch {
  return row.offsetsM !== null;
}

export interface Twins {
  /** Earlier and later ones, in the order ridden. */
  runs: Twin[];
  /** False where too many runs lay near for all to be tried. */
  isComplete: boolean;
}

/** The rider's other runs down the same slope. */
export async function findTwins(db: Db, runId: string): Promise<Twins> {
  const [sketch] = await db.select(sketchColumns).from(runDigests).where(eq(runDigests.runId, runId));
  if (!sketch || !hasSketch(sketch)) return { runs: [], isComplete: true };
  const { lat, lon } = runDigests;
  const area = twinSearchArea(sketch);
  const isInBox = and(between(lat, area.south, area.north), between(lon, area.west, area.east));
  const acrossM = sql`abs((${lat} - ${sketch.lat}) * ${area.acrossPerLatM} + (${lon} - ${sketch.lon}) * ${area.acrossPerLonM})`;
  const nearby = await db
    .select({ ...sketchColumns, id: runs.id, startedAt: runs.startedAt, gRank: runs.gRank })
    .from(runDigests)
    .innerJoin(runs, eq(runs.id, runDigests.runId))
    .where(and(isInBox, lte(acrossM, area.maxAcrossM), isKept, ne(runs.id, runId)))
    .orderBy(acrossM)
    .limit(MAX_CANDIDATES);
  const twins = nearby
    .filter((other) => hasSketch(other) && isSameSlope(sketch, other))
    .map(({ id, startedAt, gRank }) => ({ id, startedAt, gRank }))
    .sort((first, second) => first.startedAt - second.startedAt);
  return { runs: twins, isComplete: nearby.length < MAX_CANDIDATES };
}
