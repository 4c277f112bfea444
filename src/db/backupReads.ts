// All that the current rider has stored, a session at a time. Another account's rides are never read.
import type { ResortSummary } from '@ski/contract';
import type { Focus, RunDetail } from '@ski/engine';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Db } from './database';
import type { RecordingPart } from './packing/recordingParts';
import { listResorts } from './resorts';
import { isRidersRun, isRidersSession } from './riderScope';
import { recordingParts, runDetails, runDigests, runs, sessions } from './schema';
import type { Run, Session, StoredSegment } from './schema';
import { listSessionSegments } from './segments';

export type WholeRun = Run & RunDetail & { polyline: string; chosenFocus: Focus | null };

export interface WholeSession {
  session: Session | null;
  segments: StoredSegment[];
  parts: RecordingPart[];
  runs: WholeRun[];
}

/** With the sessions that only their runs tell of, which came from the server. */
export async function listRidersSessionIds(db: Db): Promise<string[]> {
  const recorded = await db
    .select({ id: sessions.id })
    .from(sessions)
    .where(isRidersSession)
    .orderBy(sessions.startedAt);
  const ofRuns = await db.selectDistinct({ id: runs.sessionId }).from(runs).where(isRidersRun);
  return [...new Set([...recorded, ...ofRuns].map(({ id }) => id))];
}

export async function listRidersResorts(db: Db): Promise<ResortSummary[]> {
  const ridden = await db.selectDistinct({ id: runs.resortId }).from(runs).where(isRidersRun);
  const ids = new Set(ridden.map(({ id }) => id));
  return (await listResorts(db)).filter(({ id }) => ids.has(id));
}

export function listWholeRuns(db: Db, sessionId: string): Promise<WholeRun[]> {
  const { runId: _runId, ...details } = getTableColumns(runDetails);
  return db
    .select({ ...getTableColumns(runs), ...details, chosenFocus: runDigests.chosenFocus })
    .from(runs)
    .innerJoin(runDetails, eq(runDetails.runId, runs.id))
    .leftJoin(runDigests, eq(runDigests.runId, runs.id))
    .where(and(eq(runs.sessionId, sessionId), isRidersRun))
    .orderBy(runs.startedAt);
}

export async function getWholeSession(db: Db, sessionId: string): Promise<WholeSession> {
  const [session] = await db
    .select()
    .from(sessions)
    .where(and(eq(sessions.id, sessionId), isRidersSession));
  const wholeRuns = await listWholeRuns(db, sessionId);
  if (!session) return { session: null, segments: [], parts: [], runs: wholeRuns };
  const parts = await db
    .select()
    .from(recordingParts)
    .where(eq(recordingParts.sessionId, sessionId))
    .orderBy(recordingParts.firstT);
  return { session, segments: await listSessionSegments(db, sessionId), parts, runs: wholeRuns };
}
