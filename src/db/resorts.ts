import { resortAt, type LatLon, type Resort, type ResortSummary } from '@ski/contract';
import { eq, getTableColumns, isNotNull } from 'drizzle-orm';
import type { Db } from './database';
import { resorts } from './schema';

/** Keeps what the server said of a resort. A summary leaves a stored boundary as it is. */
export async function rememberResort(db: Db, resort: Resort | ResortSummary): Promise<void> {
  await db.insert(resorts).values(resort).onConflictDoUpdate({ target: resorts.id, set: resort });
}

export function listResorts(db: Db): Promise<ResortSummary[]> {
  const { boundary, areaM2, ...summary } = getTableColumns(resorts);
  return db.select(summary).from(resorts).orderBy(resorts.name);
}

export async function getResortName(db: Db, resortId: string): Promise<string | undefined> {
  const [resort] = await db.select({ name: resorts.name }).from(resorts).where(eq(resorts.id, resortId));
  return resort?.name;
}

export async function listBoundedResorts(db: Db): Promise<Resort[]> {
  return (await db.select().from(resorts).where(isNotNull(resorts.boundary))) as Resort[];
}

/** The resort at a position, among those whose boundary the phone has been given. */
export async function findKnownResort(db: Db, position: LatLon): Promise<Resort | null> {
  return resortAt(await listBoundedResorts(db), position);
}
