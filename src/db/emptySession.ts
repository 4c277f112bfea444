import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from './database';
import { runs, segments, sessions } from './schema';

/** Deletes a session, with its samples, unless something was ridden in it. */
export async function deleteSessionIfEmpty(db: Db, sessionId: string): Promise<void> {
  const isRidden = and(eq(segments.sessionId, sessionId), inArray(segments.kind, ['practice', 'lift']));
  const riddenCount = (await db.$count(runs, eq(runs.sessionId, sessionId))) + (await db.$count(segments, isRidden));
  if (riddenCount === 0) await db.delete(sessions).where(eq(sessions.id, sessionId));
}
