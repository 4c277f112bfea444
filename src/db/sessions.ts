import { dayKeyAt } from '@ski/contract';
import { ALGORITHM_VERSION } from '@ski/engine';
import { and, desc, eq, gte, lt, ne, sql, type SQL } from 'drizzle-orm';
import type { Db } from './database';
import { prepared } from './prepared';
import { isKept } from './riderScope';
import { runs, sessions, type Run, type Session } from './schema';
import { getCurrentAccount } from './syncAccounts';

export type SessionRun = Pick<Run, 'id' | 'dayKey' | 'distanceM' | 'verticalM' | 'gRank'>;

/** What is known of a session as it begins. */
export type SessionFacts = Pick<Session, 'id' | 'profileId' | 'source' | 'equipment' | 'stance' | 'startedAt'> & {
  utcOffsetMin: number;
};

/** The recorder writes only these columns. The others, such as the owner and the gear, can change under it. */
const PROGRESS_COLUMNS = [
  'state',
  'endedAt',
  'recordedMs',
  'resumedAt',
  'pauseReason',
  'activeAt',
  'replayFromT',
  'derivedUntilT',
  'keptUntilT',
  'hasWarnedOfBattery',
] as const;

const updateProgress = prepared((db) =>
  db
    .update(sessions)
    .set(Object.fromEntries(PROGRESS_COLUMNS.map((name): [string, SQL] => [name, sql`${sql.placeholder(name)}`])))
    .where(eq(sessions.id, sql.placeholder('id'))),
);

const selectSession = prepared((db) =>
  db
    .select()
    .from(sessions)
    .where(eq(sessions.id, sql.placeholder('sessionId'))),
);

export function newSession(facts: SessionFacts): Session {
  const { startedAt, utcOffsetMin } = facts;
  return {
    ...facts,
    accountId: null,
    derivedVersion: ALGORITHM_VERSION,
    endedAt: null,
    state: 'paused',
    resortId: null,
    dayKey: dayKeyAt(startedAt, utcOffsetMin),
    recordedMs: 0,
    resumedAt: null,
    pauseReason: null,
    activeAt: startedAt,
    replayFromT: startedAt,
    derivedUntilT: 0,
    keptUntilT: 0,
    deletedSpans: [],
    hasWarnedOfBattery: false,
  };
}

/** Stores a session as the current account's. */
export async function insertSession(db: Db, session: Session): Promise<void> {
  await db.insert(sessions).values({ ...session, accountId: (await getCurrentAccount(db))?.id ?? null });
}

export async function saveProgress(db: Db, session: Session): Promise<void> {
  await updateProgress(db).run({ ...session, hasWarnedOfBattery: Number(session.hasWarnedOfBattery) });
}

export async function getSession(db: Db, sessionId: string): Promise<Session | null> {
  const [session] = await selectSession(db).all({ sessionId });
  return session ?? null;
}

/** The session that is recording or paused. There is at most one. */
export async function getOpenSession(db: Db): Promise<Session | null> {
  const [session] = await db.select().from(sessions).where(ne(sessions.state, 'finished'));
  return session ?? null;
}

/** The finished sessions that wait to be derived again, newest first. */
export async function listDueSessionIds(db: Db): Promise<string[]> {
  const due = await db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.state, 'finished'), lt(sessions.derivedVersion, ALGORITHM_VERSION)))
    .orderBy(desc(sessions.startedAt));
  return due.map(({ id }) => id);
}

export async function markDerived(db: Db, sessionId: string): Promise<void> {
  await db.update(sessions).set({ derivedVersion: ALGORITHM_VERSION }).where(eq(sessions.id, sessionId));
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

/** Every run of a session in time order, whatever its owner and standing, and deleted or not. */
export function listAllSessionRuns(db: Db, sessionId: string): Promise<Run[]> {
  return db.select().from(runs).where(eq(runs.sessionId, sessionId)).orderBy(runs.startedAt);
}
