// A row of zeros claims room in the database's file. Deleting it frees those pages for rides, however full the disk is.
import { sql } from 'drizzle-orm';
import type { Db } from './database';
import { diskReserve } from './schema';

/** A 10-hour day, and the journal of a long descent. */
const RESERVE_BYTES = 12_000_000;

/** Throws if the disk has no room for it. */
export async function holdReserve(db: Db, bytes: number = RESERVE_BYTES): Promise<void> {
  await releaseReserve(db);
  await db.insert(diskReserve).values({ zeros: sql`zeroblob(${bytes})` });
}

/** Returns whether one was held. */
export async function releaseReserve(db: Db): Promise<boolean> {
  const wasHeld = (await db.$count(diskReserve)) > 0;
  if (wasHeld) await db.delete(diskReserve);
  return wasHeld;
}
