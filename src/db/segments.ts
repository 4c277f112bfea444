import { dayKeyAt } from '@ski/contract';
import type { Segment, TimeSpan } from '@ski/engine';
import { least, sort } from 'd3-array';
import { and, between, eq, ne, sql } from 'drizzle-orm';
import type { Db } from './database';
import { placeholdersFor, prepared } from './prepared';
import { eraseSamples } from './recordings';
import { runs, segments, sessions, type Run, type Session, type StoredSegment } from './schema';
import { gapOver, overlay } from './segmentOverlay';
import { getSession } from './sessions';
import { overlaps, spanning } from './timeSpans';

type PlacedRun = Pick<Run, 'id' | 'sessionId' | 'startedAt' | 'endedAt' | 'trim'>;

export function listSessionSegments(db: Db, sessionId: string): Promise<StoredSegment[]> {
  return db.select().from(segments).where(eq(segments.sessionId, sessionId)).orderBy(segments.startedAt);
}

/** The day that each time of a session falls on. The phone may since have moved to another zone, so it is not asked. */
export async function getSessionCalendar(db: Db, session: Session): Promise<(t: number) => string> {
  const { utcOffsetMin } = session;
  if (utcOffsetMin !== null) return (t) => dayKeyAt(t, utcOffsetMin);
  const { startedAt, dayKey } = runs;
  const dated = await db.select({ startedAt, dayKey }).from(runs).where(eq(runs.sessionId, session.id));
  return (t) => (least(dated, (run) => Math.abs(run.startedAt - t)) ?? session).dayKey;
}

/** Deletes and returns a session's segments in a span, with the one before and the one that begins at its end. */
const takeTouched = prepared((db) => {
  const sessionId = sql.placeholder('sessionId');
  const previousStartT = sql`coalesce((
    select max(started_at) from segments where session_id = ${sessionId} and started_at < ${sql.placeholder('startedAt')}
  ), 0)`;
  const isTouched = between(segments.startedAt, previousStartT, sql.placeholder('endedAt'));
  return db
    .delete(segments)
    .where(and(eq(segments.sessionId, sessionId), isTouched))
    .returning();
});

const insertSegment = prepared((db) => {
  const values = placeholdersFor(segments);
  // Drizzle would store a null that comes through a placeholder as JSON's null.
  return db.insert(segments).values({ ...values, lift: sql`nullif(${sql.param(values.lift, segments.lift)}, 'null')` });
});

/** Lays an unbroken row of segments over the session's timeline. */
export async function placeSegments(db: Db, session: Session, placed: readonly Segment[]): Promise<void> {
  if (placed.length === 0) return;
  const touched = await takeTouched(db).all({ ...spanning(placed), sessionId: session.id });
  const dayKeyOf = await getSessionCalendar(db, session);
  const rows = overlay(
    sort(touched, (segment) => segment.startedAt),
    placed,
  );
  for (const segment of rows) {
    await insertSegment(db).run({ ...segment, sessionId: session.id, dayKey: dayKeyOf(segment.startedAt) });
  }
}

/** A run's span with the ends that the rider trimmed off it, which are the descents that border on it. */
export async function getUntrimmedSpan(db: Db, run: PlacedRun): Promise<TimeSpan> {
  let span = spanning([run]);
  if (!run.trim) return span;
  const ends = (await listSessionSegments(db, run.sessionId)).filter(
    ({ isDescent, kind }) => isDescent && (kind === 'practice' || kind === 'rest'),
  );
  for (const end of [...ends].reverse()) if (end.endedAt === span.startedAt) span = spanning([span, end]);
  for (const end of ends) if (end.startedAt === span.endedAt) span = spanning([span, end]);
  return span;
}

/** Erases the samples of a time, and notes it so that importing the same day does not bring it back. */
export async function deleteSpan(db: Db, session: Session, span: TimeSpan): Promise<void> {
  await eraseSamples(db, session.id, span);
  const deletedSpans = [...session.deletedSpans, span];
  await db.update(sessions).set({ deletedSpans }).where(eq(sessions.id, session.id));
}

/**
 * Erases a run's samples, so that it cannot be derived again, and leaves a gap in the timeline.
 * A finished session goes whole with its last descent, since what is left would only tell where the rider was.
 */
export async function eraseRunRecording(db: Db, run: PlacedRun): Promise<void> {
  const session = await getSession(db, run.sessionId);
  if (!session) return;
  const span = await getUntrimmedSpan(db, run);
  const timeline = await listSessionSegments(db, session.id);
  const isOtherRun = and(eq(runs.sessionId, session.id), ne(runs.id, run.id), eq(runs.deleted, false));
  const hasOtherDescent = timeline.some((segment) => segment.isDescent && !overlaps(segment, span));
  if (session.state === 'finished' && !hasOtherDescent && (await db.$count(runs, isOtherRun)) === 0) {
    await db.delete(sessions).where(eq(sessions.id, session.id));
    return;
  }
  await deleteSpan(db, session, span);
  if (timeline.some((segment) => overlaps(segment, span))) await placeSegments(db, session, [gapOver(span)]);
}
