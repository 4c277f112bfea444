import { and, desc, eq, gte, ne } from 'drizzle-orm';
import type { Db } from './database';
import { isKept } from './riderScope';
import { runs, sessions, type Run, type Session } from './schema';

export type SessionRun = Pick<Run, 'id' | 'dayKey' | 'distanceM' | 'verticalM' | 'gRank'>;

/** The session that is recording or paused. There is at most one. */
export async function getOpenSession(db: Db): Promise<Session | null> {
  const [session] = await db.select().from(sessions).where(ne(sessions.state, 'finished'));
  return session ?? null;
}

export async function putSession(db: Db, session: Session): Promise<void> {
  await db.insert(sessions).values(session).onConflictDoUpdate({ target: sessions.id, set: session });
}

/** A session's kept runs, newest first. */
export function getSessionRuns(db: Db, session: Pick<Session, 'id' | 'startedAt'>): Promise<SessionRun[]> {
  const { id, dayKey, distanceM, verticalM, gRank } = runs;
  return db
    .select({ id, dayKey, distanceM, verticalM, gRank })
    .from(runs)
    .where(and(isKept, gte(runs.startedAt, session.startedAt), eq(runs.sessionId, session.id)))
    .orderBy(desc(runs.startedAt));
}
