import { isSameSlope, twinSearchBox, type TrackSketch } from '@ski/engine';
import { and, between, eq, ne } from 'drizzle-orm';
import type { Db } from './database';
import { isKept } from './riderScope';
import { runDigests, runs, type Run } from './schema';

export type Twin = Pick<Run, 'id' | 'startedAt' | 'gRank'>;

const sketchColumns = { lat: runDigests.lat, lon: runDigests.lon, offsetsM: runDigests.offsetsM };

function hasSketch(row: { [Field in keyof TrackSketch]: TrackSketch[Field] | null }): row is TrackSketch {
  return row.offsetsM !== null;
}

/** The rider's other runs down the same slope, earlier and later, in the order ridden. */
export async function findTwins(db: Db, runId: string): Promise<Twin[]> {
  const [sketch] = await db.select(sketchColumns).from(runDigests).where(eq(runDigests.runId, runId));
  if (!sketch || !hasSketch(sketch)) return [];
  const { south, north, west, east } = twinSearchBox(sketch);
  const nearby = await db
    .select({ ...sketchColumns, id: runs.id, startedAt: runs.startedAt, gRank: runs.gRank })
    .from(runDigests)
    .innerJoin(runs, eq(runs.id, runDigests.runId))
    .where(and(between(runDigests.lat, south, north), between(runDigests.lon, west, east), isKept, ne(runs.id, runId)));
  return nearby
    .filter((other) => hasSketch(other) && isSameSlope(sketch, other))
    .map(({ id, startedAt, gRank }) => ({ id, startedAt, gRank }))
    .sort((first, second) => first.startedAt - second.startedAt);
}
