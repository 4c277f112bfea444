import { eq } from 'drizzle-orm';
import type { Db } from './database';
import { runSamples } from './schema';

export async function insertRunSamples(db: Db, runId: string, samples: Uint8Array): Promise<void> {
  await db.insert(runSamples).values({ runId, samples });
}

/** Null for a run that was restored from the server. */
export async function getRunSamples(db: Db, runId: string): Promise<Uint8Array | null> {
  const [row] = await db.select().from(runSamples).where(eq(runSamples.runId, runId));
  return row?.samples ?? null;
}
