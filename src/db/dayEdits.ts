import type { Gear } from '@ski/contract';
import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { Db } from './database';
import { raiseRevision } from './raiseRevision';
import { isRidersRun, isRidersSession } from './riderScope';
import { deleteRun } from './runs';
import { runs, segments, sessions, type Session } from './schema';
import { listAllSessionRuns } from './sessions';
import { deleteSpan, listSessionSegments } from './segments';

function isRunOfDay(dayKey: string): SQL | undefined {
  return and(isRidersRun, eq(runs.dayKey, dayKey));
}

/** With a session that began the evening before. */
function isSessionOfDay(db: Db, dayKey: string): SQL | undefined {
  const withSegments = db.select({ id: segments.sessionId }).from(segments).where(eq(segments.dayKey, dayKey));
  const withRuns = db.select({ id: runs.sessionId }).from(runs).where(eq(runs.dayKey, dayKey));
  const isOfDay = or(eq(sessions.dayKey, dayKey), inArray(sessions.id, withSegments), inArray(sessions.id, withRuns));
  return and(isRidersSession, isOfDay);
}

/** Says what a day was ridden on, which decides whether its turns are called toeside and heelside. */
export async function setDayGear(db: Db, dayKey: string, { equipment, stance }: Gear): Promise<void> {
  await db.update(sessions).set({ equipment, stance }).where(isSessionOfDay(db, dayKey));
  const isChanged = sql`(${runs.equipment} is not ${equipment} or ${runs.stance} is not ${stance})`;
  await db
    .update(runs)
    .set({ equipment, stance, ...raiseRevision('gear') })
    .where(and(isRunOfDay(dayKey), isChanged));
}

/** A session that is still open, or has descents on another day, loses only this day's share. */
async function deleteDayOfSession(db: Db, session: Session, dayKey: string): Promise<void> {
  const liveRuns = (await listAllSessionRuns(db, session.id)).filter((run) => !run.deleted);
  const timeline = await listSessionSegments(db, session.id);
  const descents = [...timeline.filter(({ isDescent }) => isDescent), ...liveRuns];
  if (session.state === 'finished' && descents.every((each) => each.dayKey === dayKey)) {
    await db.delete(sessions).where(eq(sessions.id, session.id));
    return;
  }
  const remaining = [...timeline, ...liveRuns];
  const earlierEnds = remaining.filter((each) => each.dayKey < dayKey).map((each) => each.endedAt + 1);
  const laterStarts = remaining.filter((each) => each.dayKey > dayKey).map((each) => each.startedAt - 1);
  const span = { startedAt: Math.max(0, ...earlierEnds), endedAt: Math.min(session.keptUntilT, ...laterStarts) };
  await deleteSpan(db, session, span);
  await db.delete(segments).where(and(eq(segments.sessionId, session.id), eq(segments.dayKey, dayKey)));
}

/** Deletes a day's runs, timeline and samples. */
export async function deleteDay(db: Db, dayKey: string): Promise<void> {
  const daySessions = await db.select().from(sessions).where(isSessionOfDay(db, dayKey));
  const dayRuns = await db.select({ id: runs.id }).from(runs).where(isRunOfDay(dayKey));
  // The samples go first and all at once, which leaves none to cut out run by run.
  for (const session of daySessions) await deleteDayOfSession(db, session, dayKey);
  for (const { id } of dayRuns) await deleteRun(db, id);
}
