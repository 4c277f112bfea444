import { lt } from 'drizzle-orm';
import type { Db } from './database';
import { sampleJournal } from './schema';

export type JournalEntry = Omit<typeof sampleJournal.$inferSelect, 'id'>;

export async function appendToJournal(db: Db, entry: JournalEntry): Promise<void> {
  await db.insert(sampleJournal).values(entry);
}

/** In the order of writing. */
export function readJournal(db: Db): Promise<JournalEntry[]> {
  return db.select().from(sampleJournal).orderBy(sampleJournal.id);
}

/** Drops the entries that end before `t`. */
export async function trimJournal(db: Db, t: number): Promise<void> {
  await db.delete(sampleJournal).where(lt(sampleJournal.lastT, t));
}
