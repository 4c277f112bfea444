// Rows of zeros claim room in the database's file. Deleting them frees those pages for rides, however full the disk is.
import { sql } from 'drizzle-orm';
import type { Database, Db } from './database';
import { diskReserve } from './schema';

/** A 10-hour day, and the journal of a long descent. */
const RESERVE_BYTES = 12_000_000;
/** Of the reserve, and more than any one checkpoint writes. */
const LOGGED_SHARE = 1 / 4;

async function addZeros(db: Db, bytes: number): Promise<void> {
  await db.insert(diskReserve).values({ zeros: sql`zeroblob(${Math.round(bytes)})` });
}

/** Throws if the disk has no room for it. */
export async function holdReserve(database: Database, bytes: number = RESERVE_BYTES): Promise<void> {
  await database.write(async (db) => {
    await releaseReserve(db);
    await addZeros(db, bytes * (1 - LOGGED_SHARE));
    await addZeros(db, bytes * LOGGED_SHARE);
  }, 'journal');
  // SQLite's own log needs room too. It keeps its greatest size, but in the browser only rewritten pages make it grow.
  await database.write(async (db) => {
    await db.delete(diskReserve).where(sql`rowid = (select max(rowid) from disk_reserve)`);
    await addZeros(db, bytes * LOGGED_SHARE);
  }, 'journal');
}

/** Returns whether one was held. */
export async function releaseReserve(db: Db): Promise<boolean> {
  const wasHeld = (await db.$count(diskReserve)) > 0;
  if (wasHeld) await db.delete(diskReserve);
  return wasHeld;
}
