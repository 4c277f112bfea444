import type { TimeSpan } from '@ski/engine';
import { and, gt, lt, sql } from 'drizzle-orm';
import type { Db } from './database';
import { isRidersRun, isRidersSession } from './riderScope';
import { runs, sessions } from './schema';

const DAY_MS = 24 * 3_600_000;

/** A recording that never had a fix stands for no ride, and is just when a rider brings the watch's file. */
const mayHoldTrack = sql`(
  sessions.state != 'finished' or exists (select 1 from segments where session_id = sessions.id and kind != 'gap')
)`;

/** The times near `span` for which the rider has a ride already, so that a file cannot add them again. */
export async function listRiddenSpans(db: Db, span: TimeSpan): Promise<(TimeSpan & { sessionId: string })[]> {
  // A session that is still open has no end yet.
  const sessionEnd = sql<number>`coalesce(${sessions.endedAt}, ${Number.MAX_SAFE_INTEGER})`;
  const recorded = await db
    .select({ sessionId: sessions.id, startedAt: sessions.startedAt, endedAt: sessionEnd })
    .from(sessions)
    .where(and(isRidersSession, mayHoldTrack, lt(sessions.startedAt, span.endedAt), gt(sessionEnd, span.startedAt)));
  // Runs that came from the server have no session here. From the first to the last, they stand for it.
  const fromRuns = await db
    .select({
      sessionId: runs.sessionId,
      startedAt: sql<number>`min(${runs.startedAt})`,
      endedAt: sql<number>`max(${runs.endedAt})`,
    })
    .from(runs)
    .where(and(isRidersRun, gt(runs.startedAt, span.startedAt - DAY_MS), lt(runs.startedAt, span.endedAt + DAY_MS)))
    .groupBy(runs.sessionId);
  return [...recorded, ...fromRuns];
}
