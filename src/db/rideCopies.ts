// One ride can reach the phone several times: recorded here, from the server, in other apps' files and in a backup.
import type { Segment, TimeSpan } from '@ski/engine';
import { max } from 'd3-array';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Db } from './database';
import { isRidersRun, isRidersSession } from './riderScope';
import { runs, sessions, type Run, type Session } from './schema';
import { listSessionSegments } from './segments';
import { coveredShare, overlaps } from './timeSpans';

const DAY_MS = 24 * 3_600_000;

/** What a copy has that another may lack. Each outweighs all that follow it. */
const WORTH = { madeInApp: 4, turns: 2, ridersEdits: 1 };

/** A session, or the runs of one that came from the server. */
export interface RideCopy {
  session: Session | null;
  worth: number;
  /** With the dismissed ones. */
  runs: Run[];
  /** Its lifts, drives and descents. In its pauses, gaps and rests, another copy may know more. */
  moves: TimeSpan[];
  /** Times that a copy which arrives later may not fill: the rider deleted them, or they are being recorded. */
  barred: TimeSpan[];
}

export function worthOfRun({ source, turnCount }: Pick<Run, 'source' | 'turnCount'>): number {
  if (source !== 'imported') return WORTH.madeInApp;
  return turnCount > 0 ? WORTH.turns : 0;
}

function worthOfCopy(session: Session | null, copyRuns: readonly Run[]): number {
  const measured = max(copyRuns, worthOfRun) ?? 0;
  if (measured === WORTH.madeInApp || (session && session.source !== 'imported')) return WORTH.madeInApp;
  const isEdited = copyRuns.some(({ name, standing, trim }) => name !== null || standing !== 'found' || trim !== null);
  return measured + (isEdited ? WORTH.ridersEdits : 0);
}

const isMove = ({ kind, isDescent }: Segment): boolean => isDescent || (kind !== 'gap' && kind !== 'rest');

function barredSpansOf({ state, startedAt, derivedUntilT, deletedSpans }: Session): TimeSpan[] {
  if (state === 'finished') return deletedSpans;
  return [...deletedSpans, { startedAt: Math.max(startedAt, derivedUntilT), endedAt: Infinity }];
}

export async function getRideCopy(db: Db, sessionId: string): Promise<RideCopy> {
  const [session = null] = await db
    .select()
    .from(sessions)
    .where(and(eq(sessions.id, sessionId), isRidersSession));
  const sessionRuns = await db
    .select()
    .from(runs)
    .where(and(eq(runs.sessionId, sessionId), isRidersRun));
  const copyRuns = sessionRuns.filter(({ standing }) => standing !== 'lapsed');
  return {
    session,
    worth: worthOfCopy(session, copyRuns),
    runs: copyRuns,
    moves: session ? (await listSessionSegments(db, sessionId)).filter(isMove) : copyRuns,
    barred: session ? barredSpansOf(session) : [],
  };
}

/** The rider's copies that reach into `span`, the richest first. */
export async function listRideCopies(db: Db, span: TimeSpan, exceptId?: string): Promise<RideCopy[]> {
  // A session that is still open has no end yet.
  const sessionEnd = sql`coalesce(${sessions.endedAt}, ${Number.MAX_SAFE_INTEGER})`;
  const recorded = await db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(isRidersSession, lt(sessions.startedAt, span.endedAt), gt(sessionEnd, span.startedAt)));
  // No run lasts a day, and the bound lets the index on starts do the search.
  const beginsNear = and(gt(runs.startedAt, span.startedAt - DAY_MS), lt(runs.startedAt, span.endedAt));
  const ofRuns = await db
    .selectDistinct({ id: runs.sessionId })
    .from(runs)
    .where(and(isRidersRun, beginsNear, gt(runs.endedAt, span.startedAt)));
  const copies: RideCopy[] = [];
  for (const id of new Set([...recorded, ...ofRuns].map((each) => each.id))) {
    if (id !== exceptId) copies.push(await getRideCopy(db, id));
  }
  return copies.sort((one, other) => other.worth - one.worth);
}

/** Whether the copy accounts for most of that time. Two devices never place the ends of a lift or a run alike. */
export function accountsFor({ moves, barred }: RideCopy, span: TimeSpan): boolean {
  return coveredShare(span, [...moves, ...barred]) > 0.5;
}

/** Whether a descent from another copy would double something in this one. */
export function hasDescent(copy: RideCopy, descent: TimeSpan): boolean {
  return copy.runs.some((run) => overlaps(run, descent)) || accountsFor(copy, descent);
}
