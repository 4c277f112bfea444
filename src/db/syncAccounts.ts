import type { Account, ProfileFields } from '@ski/contract';
import { and, count, eq, inArray, isNull, not, notInArray } from 'drizzle-orm';
import type { Db } from './database';
import { accounts, resorts, runs, sessions, type StoredAccount } from './schema';

export type ProfileEdits = Partial<ProfileFields>;

const isCurrent = inArray(accounts.state, ['signedIn', 'expired']);

/** The account that new runs belong to, even while its session has expired. */
export async function getCurrentAccount(db: Db): Promise<StoredAccount | null> {
  const [account] = await db.select().from(accounts).where(isCurrent);
  return account ?? null;
}

/** The account, for as long as it is the one that is signed in. */
export async function getSignedInAccount(db: Db, accountId: string): Promise<StoredAccount | null> {
  const account = await getCurrentAccount(db);
  return account?.id === accountId && account.state === 'signedIn' ? account : null;
}

export async function markSignedOut(db: Db): Promise<void> {
  await db.update(accounts).set({ state: 'signedOut' }).where(isCurrent);
}

/** Returns the edits that were left unsent when the account was last signed in here. */
export async function markSignedIn(db: Db, { id, email, timesHidden }: Account): Promise<ProfileEdits> {
  await db.update(accounts).set({ state: 'replaced' });
  const fields = { email, state: 'signedIn' } as const;
  await db
    .insert(accounts)
    .values({ id, timesHidden, ...fields })
    // A stored `timesHidden` stays, since it dates the edits that are still unsent.
    .onConflictDoUpdate({ target: accounts.id, set: fields });
  return getProfileEdits(db, id);
}

export async function markExpired(db: Db, accountId: string): Promise<void> {
  await db
    .update(accounts)
    .set({ state: 'expired' })
    .where(and(eq(accounts.id, accountId), eq(accounts.state, 'signedIn')));
}

async function getProfileEdits(db: Db, accountId: string): Promise<ProfileEdits> {
  const [account] = await db.select().from(accounts).where(eq(accounts.id, accountId));
  return account?.profileEdits ?? {};
}

export function hasProfileEdits({ profileEdits }: StoredAccount): boolean {
  return Object.keys(profileEdits).length > 0;
}

/** Returns the id of the account that the edits now wait for, if there is one. */
export async function addProfileEdits(db: Db, edits: ProfileEdits): Promise<string | undefined> {
  const account = await getCurrentAccount(db);
  if (!account) return undefined;
  const profileEdits = { ...account.profileEdits, ...edits };
  await db.update(accounts).set({ profileEdits }).where(eq(accounts.id, account.id));
  return account.id;
}

/** A field that was edited again while `sent` was on its way stays pending. */
export async function settleProfileEdits(db: Db, { id, timesHidden }: Account, sent: ProfileEdits): Promise<void> {
  const edits = Object.entries(await getProfileEdits(db, id));
  const profileEdits = Object.fromEntries(
    edits.filter(([field, value]) => value !== sent[field as keyof ProfileEdits]),
  );
  await db.update(accounts).set({ profileEdits, timesHidden }).where(eq(accounts.id, id));
}

export async function listSignedOutAccountIds(db: Db): Promise<string[]> {
  return (await db.select().from(accounts).where(not(isCurrent))).map(({ id }) => id);
}

/** The runs that were recorded while nobody was signed in, or whose account has been deleted. */
export async function countUnownedRuns(db: Db): Promise<number> {
  const [{ runCount }] = await db.select({ runCount: count() }).from(runs).where(isNull(runs.accountId));
  return runCount;
}

export async function adoptUnownedRuns(db: Db, accountId: string): Promise<void> {
  await db.update(runs).set({ accountId }).where(isNull(runs.accountId));
  await db.update(sessions).set({ accountId }).where(isNull(sessions.accountId));
}

/** Forgets an account that the server has deleted. Its runs stay, as if they had been recorded signed out. */
export async function releaseAccount(db: Db, accountId: string): Promise<void> {
  const isOwned = eq(runs.accountId, accountId);
  await db.delete(runs).where(and(isOwned, eq(runs.deleted, true)));
  await db
    .update(runs)
    .set({ accountId: null, syncState: 'local', rejectionReason: null, renamePending: false })
    .where(isOwned);
  await db.update(sessions).set({ accountId: null }).where(eq(sessions.accountId, accountId));
  await db.delete(accounts).where(eq(accounts.id, accountId));
}

/** Erases the rides that no account owns, and where they were. Another account's runs and an open session stay. */
export async function clearUnownedRides(db: Db): Promise<void> {
  await db.delete(runs).where(isNull(runs.accountId));
  const sessionsInUse = db.select({ id: runs.sessionId }).from(runs);
  await db
    .delete(sessions)
    .where(and(isNull(sessions.accountId), eq(sessions.state, 'finished'), notInArray(sessions.id, sessionsInUse)));
  const resortsInUse = db.select({ id: resorts.id }).from(resorts).innerJoin(runs, eq(runs.resortId, resorts.id));
  await db.delete(resorts).where(notInArray(resorts.id, resortsInUse));
}
