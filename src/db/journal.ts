import { lt, sql } from 'drizzle-orm';
import type { Db } from './database';
import { prepared } from './prepared';
import { sampleJournal } from './schema';

export type JournalEntry = Omit<typeof sampleJournal.$inferSelect, 'id'>;

const append = prepared((db) =>
  db.insert(sampleJournal).values({ lastT: sql.placeholder('lastT'), samples: sql.placeholder('samples') }),
);
const trim = prepared((db) => db.delete(sampleJournal).where(lt(sampleJournal.lastT, sql.placeholder('t'))));

export async function appendToJournal(db: Db, entry: JournalEntry): Promise<void> {
  await append(db).run(entry);
}

/** In the order of writing. */
export function readJournal(db: Db): Promise<JournalEntry[]> {
  return db.select().from(sampleJournal).orderBy(sampleJournal.id);
}

/** Drops the entries that end before `t`. */
export async function trimJournal(db: Db, t: number): Promise<void> {
  await trim(db).run({ t });
}
