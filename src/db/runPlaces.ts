// The resort and pistes of runs that were saved before the phone knew their place.
import { fromPolyline, type LatLon } from '@ski/contract';
import { boundsAround, boundsOverlap, type Bounds, type RunPiste, type TrackPoint } from '@ski/engine';
import { and, desc, eq, inArray, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { Database, Db } from './database';
import { runDetails, runs, sessions, type Run } from './schema';

/** Enough of a polyline to hold its first position. */
const START_CHARACTERS = 12;
/** A run that starts further than this from a map is not on it. */
const MAP_REACH_M = 1000;
const RUNS_PER_READ = 200;

export interface RunPlace {
  id: string;
  start: LatLon;
  resortId: string | null;
  lacksPistes: boolean;
}

const lacksPistes = sql`coalesce(${runs.pistes}, '[]') = '[]'`;
const lacksName = and(eq(runs.deleted, false), or(isNull(runs.resortId), lacksPistes));

/** SQLite takes a list of any length as one value. */
function isAnyOf(runIds: readonly string[]): SQL {
  return sql`${runs.id} in (select value from json_each(${JSON.stringify(runIds)}))`;
}

async function listPlaces(db: Db, where?: SQL): Promise<RunPlace[]> {
  const polyline = sql<string>`substr(${runDetails.polyline}, 1, ${START_CHARACTERS})`;
  const rows = await db
    .select({ id: runs.id, resortId: runs.resortId, lacksPistes: sql`${lacksPistes}`.mapWith(Boolean), polyline })
    .from(runs)
    .innerJoin(runDetails, eq(runDetails.runId, runs.id))
    .where(where)
    .orderBy(desc(runs.startedAt));
  return rows.flatMap(({ polyline, ...run }) =>
    fromPolyline(polyline)
      .slice(0, 1)
      .map((start) => ({ ...run, start })),
  );
}

/** The runs with no resort or no pistes, newest first. It may be all of ten seasons, so screens get turns in between. */
export async function readUnnamedRuns(database: Database): Promise<RunPlace[]> {
  const unnamed = await database.read((db) =>
    db.select({ id: runs.id }).from(runs).where(lacksName).orderBy(desc(runs.startedAt)),
  );
  const places: RunPlace[] = [];
  for (let i = 0; i < unnamed.length; i += RUNS_PER_READ) {
    const runIds = unnamed.slice(i, i + RUNS_PER_READ).map(({ id }) => id);
    places.push(...(await database.read((db) => listPlaces(db, isAnyOf(runIds)))));
  }
  return places;
}

/** Changes whenever a run joins or leaves `readUnnamedRuns`, and is far quicker to read. */
export async function getUnnamedRunsStamp(db: Db): Promise<string> {
  const stamp = sql<string>`count(*) || ' ' || total(${runs.startedAt}) || ' ' || count(${runs.resortId}) || ' ' || total(${lacksPistes})`;
  const [row] = await db.select({ stamp }).from(runs).where(lacksName);
  return row.stamp;
}

export function surroundingsOf(start: LatLon): Bounds {
  return boundsAround(start, MAP_REACH_M);
}

export async function listRunsNear(db: Db, bounds: Bounds): Promise<RunPlace[]> {
  return (await listPlaces(db)).filter(({ start }) => boundsOverlap(bounds, surroundingsOf(start)));
}

/** Deriving those sessions again names their lifts. */
export async function markDaysDueNear(db: Db, bounds: Bounds): Promise<void> {
  const isNear = isAnyOf((await listRunsNear(db, bounds)).map(({ id }) => id));
  const sessionIds = db.select({ id: runs.sessionId }).from(runs).where(isNear);
  await db.update(sessions).set({ derivedVersion: 0 }).where(inArray(sessions.id, sessionIds));
}

export async function setResortOfRuns(db: Db, runIds: readonly string[], resortId: string): Promise<void> {
  await db
    .update(runs)
    .set({ resortId })
    .where(and(isAnyOf(runIds), isNull(runs.resortId)));
}

export type RunTrack = Pick<Run, 'id' | 'startedAt' | 'endedAt'> & { points: TrackPoint[] };

export function getRunTracks(db: Db, runIds: string[]): Promise<RunTrack[]> {
  return db
    .select({ id: runs.id, startedAt: runs.startedAt, endedAt: runs.endedAt, points: runDetails.points })
    .from(runs)
    .innerJoin(runDetails, eq(runDetails.runId, runs.id))
    .where(inArray(runs.id, runIds));
}

/** A run that was trimmed since `track` was read has been matched by the trim, and is left alone. */
export async function setRunPistes(db: Db, track: RunTrack, pistes: RunPiste[]): Promise<void> {
  await db
    .update(runs)
    .set({ pistes })
    .where(and(eq(runs.id, track.id), eq(runs.startedAt, track.startedAt), eq(runs.endedAt, track.endedAt)));
}
