import { and, eq, inArray, or, sql } from 'drizzle-orm';
import type { Db } from './database';
import { isKept, isRidersRun, isRidersSession } from './riderScope';
import { runs, segments, sessions } from './schema';

export interface UncountedDay {
  dayKey: string;
  practiceCount: number;
}

/** A finished recording with no descent, which no other day leads to. */
const isStrayRecording = sql`(
  sessions.state = 'finished' and segments.kind != 'gap'
  and not exists (select 1 from segments as others where others.session_id = sessions.id and others.is_descent)
)`;

/** The days that hold something, but no run. History lists them, so that they can be seen, corrected and deleted. */
export async function listUncountedDays(db: Db): Promise<UncountedDay[]> {
  const withRuns = db.select({ dayKey: runs.dayKey }).from(runs).where(isKept);
  const withoutRuns = db.selectDistinct({ dayKey: segments.dayKey }).from(segments).except(withRuns);
  // Only those few days' segments are read.
  const recorded = await db
    .select({ dayKey: segments.dayKey, practiceCount: sql<number>`sum(${eq(segments.kind, 'practice')})` })
    .from(segments)
    .innerJoin(sessions, eq(sessions.id, segments.sessionId))
    .where(
      and(isRidersSession, inArray(segments.dayKey, withoutRuns), or(eq(segments.isDescent, true), isStrayRecording)),
    )
    .groupBy(segments.dayKey);
  // A dismissed run that came from the server has no segment.
  const dismissed = await db
    .select({ dayKey: runs.dayKey })
    .from(runs)
    .where(and(isRidersRun, eq(runs.standing, 'dismissed')))
    .except(withRuns);
  const unrecorded = dismissed.filter(({ dayKey }) => !recorded.some((day) => day.dayKey === dayKey));
  return [...recorded, ...unrecorded.map(({ dayKey }) => ({ dayKey, practiceCount: 0 }))];
}
