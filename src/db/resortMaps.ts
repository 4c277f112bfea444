import { indexResortMaps, type LatLon, type MapDownload, type ResortMap } from '@ski/contract';
import { boundsOfPositions, widenBounds, type Bounds, type MountainIndex } from '@ski/engine';
import { and, eq, gte, lte, sql } from 'drizzle-orm';
import type { Db } from './database';
import { prepared } from './prepared';
import { markDaysDueNear } from './runPlaces';
import { resortMaps, resorts } from './schema';

/** About as far as a day on linked lifts leads from where it began. */
const DAY_REACH_M = 20_000;
/** Enough for a linked area and the resort of another day. */
const MAX_PARSED_MAPS = 24;

export type StoredMap = Pick<typeof resortMaps.$inferSelect, 'resortId' | 'pisteCount' | 'liftCount' | 'sizeBytes'> & {
  name: string;
  /** Two opposite corners of the map. */
  corners: LatLon[];
};

/** By version, which is a digest of the content, so an entry is never out of date. The oldest comes first. */
const parsedMaps = new Map<string, ResortMap>();
let lastIndexed: { maps: ResortMap[]; mountain: MountainIndex } | null = null;

/** Stores a map, and leaves the days on it to be named again. */
export async function saveResortMap(db: Db, resortId: string, { version, map }: MapDownload): Promise<void> {
  const [west, south, east, north] = map.bounds;
  const counts = { pisteCount: countPistes(map), liftCount: map.lifts.length, sizeBytes: JSON.stringify(map).length };
  await removeResortMap(db, resortId);
  await db.insert(resortMaps).values({ resortId, version, west, south, east, north, ...counts, map });
  await db.update(resorts).set({ mapVersion: version, isMapRemoved: false }).where(eq(resorts.id, resortId));
  await markDaysDueNear(db, map.bounds);
}

/** A piste is many features, which share its name. */
function countPistes({ pistes }: ResortMap): number {
  return new Set(pistes.flatMap(({ name }) => name ?? [])).size;
}

export async function hasResortMap(db: Db, resortId: string): Promise<boolean> {
  return (await db.$count(resortMaps, eq(resortMaps.resortId, resortId))) > 0;
}

/** Runs keep the names that the map gave them. */
export async function removeResortMap(db: Db, resortId: string): Promise<void> {
  await db.delete(resortMaps).where(eq(resortMaps.resortId, resortId));
  await db.update(resorts).set({ isMapRemoved: true }).where(eq(resorts.id, resortId));
}

export async function listStoredMaps(db: Db): Promise<StoredMap[]> {
  const { resortId, pisteCount, liftCount, sizeBytes, west, south, east, north } = resortMaps;
  const rows = await db
    .select({ resortId, pisteCount, liftCount, sizeBytes, west, south, east, north, name: resorts.name })
    .from(resortMaps)
    .innerJoin(resorts, eq(resorts.id, resortId))
    .orderBy(resorts.name);
  return rows.map((row) => ({
    ...row,
    corners: [
      { lon: row.west, lat: row.south },
      { lon: row.east, lat: row.north },
    ],
  }));
}

export type MapCover = Pick<typeof resortMaps.$inferSelect, 'version' | 'areRunsMatched'> & { bounds: Bounds };

export async function listMapCovers(db: Db): Promise<MapCover[]> {
  const { version, areRunsMatched, west, south, east, north } = resortMaps;
  const rows = await db.select({ version, areRunsMatched, west, south, east, north }).from(resortMaps);
  return rows.map((row) => ({ ...row, bounds: [row.west, row.south, row.east, row.north] }));
}

export async function markRunsMatched(db: Db, mapVersion: string): Promise<void> {
  await db.update(resortMaps).set({ areRunsMatched: true }).where(eq(resortMaps.version, mapVersion));
}

const selectVersionsOver = prepared((db) =>
  db
    .select({ resortId: resortMaps.resortId, version: resortMaps.version })
    .from(resortMaps)
    .where(
      and(
        lte(resortMaps.west, sql.placeholder('east')),
        gte(resortMaps.east, sql.placeholder('west')),
        lte(resortMaps.south, sql.placeholder('north')),
        gte(resortMaps.north, sql.placeholder('south')),
      ),
    )
    .orderBy(resortMaps.resortId),
);

/** The stored maps that reach into an area. An unchanged map is the same object as last time. */
export async function getMapsOver(db: Db, [west, south, east, north]: Bounds): Promise<ResortMap[]> {
  const stored = await selectVersionsOver(db).all({ west, south, east, north });
  const maps: ResortMap[] = [];
  for (const { resortId, version } of stored) {
    const map =
      parsedMaps.get(version) ??
      (await db.select({ map: resortMaps.map }).from(resortMaps).where(eq(resortMaps.resortId, resortId)))[0].map;
    parsedMaps.delete(version);
    parsedMaps.set(version, map);
    maps.push(map);
  }
  for (const version of [...parsedMaps.keys()].slice(0, -MAX_PARSED_MAPS)) parsedMaps.delete(version);
  return maps;
}

export function areSameMaps(some: readonly ResortMap[], others: readonly ResortMap[]): boolean {
  return some.length === others.length && some.every((map, i) => map === others[i]);
}

/** The stored maps of a day that passes these positions, or null if there are none. */
export async function mountainOver(db: Db, positions: readonly LatLon[]): Promise<MountainIndex | null> {
  if (positions.length === 0) return null;
  const maps = await getMapsOver(db, widenBounds(boundsOfPositions(positions), DAY_REACH_M));
  if (maps.length === 0) return null;
  if (!lastIndexed || !areSameMaps(maps, lastIndexed.maps)) {
    lastIndexed = { maps, mountain: indexResortMaps(maps) };
  }
  return lastIndexed.mountain;
}
