import {
  cellAt,
  cellBounds,
  resortAt,
  type LatLon,
  type ListedResort,
  type Resort,
  type ResortSummary,
} from '@ski/contract';
import { widenBounds, type Bounds } from '@ski/engine';
import { and, between, count, eq, getTableColumns, inArray, isNotNull, notInArray, or, type SQL } from 'drizzle-orm';
import type { Db } from './database';
import { isRidersRun } from './riderScope';
import { resortCells, resortMaps, resorts, runs } from './schema';

/** No resort's boundary lies further than this from its centre. */
const RESORT_REACH_M = 60_000;

export interface KnownResort extends ListedResort {
  /** Of the map on this phone. */
  storedVersion: string | null;
  isMapRemoved: boolean;
}

function isCentredIn([west, south, east, north]: Bounds): SQL | undefined {
  return and(between(resorts.centerLat, south, north), between(resorts.centerLon, west, east));
}

/** Keeps what the server said of a resort. A summary leaves a stored boundary as it is. */
export async function rememberResort(db: Db, resort: ListedResort | Resort | ResortSummary): Promise<void> {
  await db.insert(resorts).values(resort).onConflictDoUpdate({ target: resorts.id, set: resort });
}

/** Keeps the server's answer for a cell. A resort that it no longer lists keeps its name, for its runs, but no boundary. */
export async function rememberCell(db: Db, cell: string, listed: readonly ListedResort[]): Promise<void> {
  await db
    .update(resorts)
    .set({ boundary: null })
    .where(isCentredIn(cellBounds(cell)));
  for (const resort of listed) await rememberResort(db, resort);
  const row = { cell, fetchedAt: Date.now() };
  await db.insert(resortCells).values(row).onConflictDoUpdate({ target: resortCells.cell, set: row });
}

export async function getCellFetchedAt(db: Db, cell: string): Promise<number | null> {
  const [row] = await db.select().from(resortCells).where(eq(resortCells.cell, cell));
  return row?.fetchedAt ?? null;
}

/** The resorts that have one of the rider's runs, or a map on this phone. */
export function listResorts(db: Db): Promise<ResortSummary[]> {
  const { id, name, country, centerLat, centerLon } = resorts;
  const isRidden = inArray(id, db.select({ id: runs.resortId }).from(runs).where(isRidersRun));
  const isMapped = inArray(id, db.select({ id: resortMaps.resortId }).from(resortMaps));
  return db
    .select({ id, name, country, centerLat, centerLon })
    .from(resorts)
    .where(or(isRidden, isMapped))
    .orderBy(name);
}

export async function getResortName(db: Db, resortId: string): Promise<string | undefined> {
  const [resort] = await db.select({ name: resorts.name }).from(resorts).where(eq(resorts.id, resortId));
  return resort?.name;
}

/** Every resort with a boundary that may lie in a cell. */
export async function listResortsInCell(db: Db, cell: string): Promise<KnownResort[]> {
  return (await db
    .select({ ...getTableColumns(resorts), storedVersion: resortMaps.version })
    .from(resorts)
    .leftJoin(resortMaps, eq(resortMaps.resortId, resorts.id))
    .where(and(isNotNull(resorts.boundary), isCentredIn(widenBounds(cellBounds(cell), RESORT_REACH_M))))
    .orderBy(resorts.id)) as KnownResort[];
}

/** The resort at a position, among those whose boundary the phone has been given. */
export async function findKnownResort(db: Db, position: LatLon): Promise<Resort | null> {
  return resortAt(await listResortsInCell(db, cellAt(position)), position);
}

export async function countBoundaries(db: Db): Promise<number> {
  const [{ total }] = await db.select({ total: count(resorts.boundary) }).from(resorts);
  return total;
}

/** Removes every map, boundary and cell, since they tell where the phone has been. Runs keep their resorts' names. */
export async function forgetResorts(db: Db): Promise<void> {
  await db.delete(resortCells);
  await db.delete(resortMaps);
  const ridden = db.select({ id: runs.resortId }).from(runs).where(isNotNull(runs.resortId));
  await db.delete(resorts).where(notInArray(resorts.id, ridden));
  await db.update(resorts).set({ boundary: null, isMapRemoved: true });
}
