// Rides pass to an account, from it, or off the phone. A session takes its recording and its segments with it.
import { and, eq, exists, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import type { Db } from './database';
import { forgetResorts } from './resorts';
import { isKept } from './riderScope';
import { accounts, runs, segments, sessions } from './schema';
import { markCodeConfirmed } from './syncAccounts';
import { isUnsent } from './syncRuns';

/** What was recorded while nobody was signed in, or belonged to an account that has been deleted. */
export interface UnownedRides {
  /** It is 0 for a day of practice alone, and for a session that has only just begun. */
  runCount: number;
}

export async function findUnownedRides(db: Db): Promise<UnownedRides | null> {
  const runCount = await db.$count(runs, and(isNull(runs.accountId), isKept));
  const descents = db
    .select({ sessionId: segments.sessionId })
    .from(segments)
    .where(and(eq(segments.sessionId, sessions.id), eq(segments.isDescent, true)));
  const isWorthOwning = or(ne(sessions.state, 'finished'), exists(descents));
  const sessionCount = await db.$count(sessions, and(isNull(sessions.accountId), isWorthOwning));
  return runCount + sessionCount > 0 ? { runCount } : null;
}

export async function adoptUnownedRides(db: Db, accountId: string): Promise<void> {
  await db.update(runs).set({ accountId }).where(isNull(runs.accountId));
  await db.update(sessions).set({ accountId }).where(isNull(sessions.accountId));
}

/** Forgets an account that the server has deleted. Its rides stay, as if they had been recorded signed out. */
export async function releaseAccount(db: Db, accountId: string): Promise<void> {
  const isOwned = eq(runs.accountId, accountId);
  await db.delete(runs).where(and(isOwned, eq(runs.deleted, true)));
  await db.update(runs).set({ accountId: null, syncState: 'local', rejectionReason: null }).where(isOwned);
  await db.update(sessions).set({ accountId: null }).where(eq(sessions.accountId, accountId));
  const [forgotten] = await db.delete(accounts).where(eq(accounts.id, accountId)).returning({ email: accounts.email });
  // A new account may have taken the email since, and its code is not confirmed by this.
  if (forgotten && (await db.$count(accounts, eq(accounts.email, forgotten.email))) === 0) {
    await markCodeConfirmed(db, forgotten.email);
  }
}

/** Erases an account's finished rides, but for the sessions that `spared` lists, and the places that the phone knows. */
async function eraseRides(db: Db, accountId: string, spared: SQL): Promise<void> {
  await db.delete(sessions).where(and(eq(sessions.accountId, accountId), sql`${sessions.id} not in (${spared})`));
  await db.delete(runs).where(and(eq(runs.accountId, accountId), sql`${runs.sessionId} not in (${spared})`));
  await forgetResorts(db);
}

const OPEN_SESSIONS = sql`select id from sessions where state != 'finished'`;

/** Erases the rides of an account that the server has deleted. Nobody else's go, and nor does an open session. */
export async function clearAccount(db: Db, accountId: string): Promise<void> {
  await eraseRides(db, accountId, OPEN_SESSIONS);
  await releaseAccount(db, accountId);
}

/** Erases the sessions whose runs are all on the server, and lets the next sign-in fetch those runs again. */
export async function removeSyncedRides(db: Db, accountId: string): Promise<void> {
  const lacksBackup = or(isUnsent, ne(runs.syncState, 'synced'));
  const spared = sql`${OPEN_SESSIONS}
    union select session_id from runs where ${lacksBackup}
    union select id from sessions where id not in (select session_id from runs where ${isKept})`;
  await eraseRides(db, accountId, spared);
  await db.update(accounts).set({ runCursor: 0 }).where(eq(accounts.id, accountId));
}
