import type { Account, ProfileFields } from '@ski/contract';
import { and, eq, inArray, ne } from 'drizzle-orm';
import type { Db } from './database';
import { accounts, unconfirmedCodes, type StoredAccount } from './schema';

export type ProfileEdits = Partial<ProfileFields>;

const isCurrent = inArray(accounts.state, ['signedIn', 'expired']);

/** The account whose rides are shown, even if it has since been signed out or deleted. */
export async function getLastAccount(db: Db): Promise<StoredAccount | null> {
  const [account] = await db.select().from(accounts).where(ne(accounts.state, 'replaced'));
  return account ?? null;
}

/** The account that new rides belong to, even while its sign-in has expired. */
export async function getCurrentAccount(db: Db): Promise<StoredAccount | null> {
  const [account] = await db.select().from(accounts).where(isCurrent);
  return account ?? null;
}

/** The account, for as long as it is the one that is signed in. */
export async function getSignedInAccount(db: Db, accountId: string): Promise<StoredAccount | null> {
  const account = await getCurrentAccount(db);
  return account?.id === accountId && account.state === 'signedIn' ? account : null;
}

/** The accounts that had this one's email before it. An email has one account, so they have been deleted. */
export async function listEarlierAccountIds(db: Db, { id, email }: Account): Promise<string[]> {
  const earlier = await db
    .select()
    .from(accounts)
    .where(and(eq(accounts.email, email), ne(accounts.id, id)));
  return earlier.map((account) => account.id);
}

export async function markSignedIn(db: Db, { id, email, profile, timesHidden }: Account): Promise<void> {
  await db.update(accounts).set({ state: 'replaced' });
  const fields = { email, profile, state: 'signedIn' } as const;
  await db
    .insert(accounts)
    .values({ id, timesHidden, ...fields })
    // A stored `timesHidden` stays, since it dates the edits that are still unsent.
    .onConflictDoUpdate({ target: accounts.id, set: fields });
}

/** Edits that are still unsent wait for the next sign-in. */
export async function markSignedOut(db: Db): Promise<void> {
  await db.update(accounts).set({ state: 'signedOut', profile: null }).where(isCurrent);
}

/** The server no longer takes the account's token, or no longer has the account. */
export async function markEnded(db: Db, accountId: string, state: 'expired' | 'deleted'): Promise<void> {
  await db
    .update(accounts)
    .set({ state })
    .where(and(eq(accounts.id, accountId), isCurrent));
}

/** As the server last gave it, under the edits that are still unsent. */
export function profileOf({ profile, profileEdits }: StoredAccount): ProfileEdits {
  return { ...profile, ...profileEdits };
}

export function hasProfileEdits({ profileEdits }: StoredAccount): boolean {
  return Object.keys(profileEdits).length > 0;
}

/** Returns the id of the account that the edits now wait for, if there is one. */
export async function addProfileEdits(db: Db, edits: ProfileEdits): Promise<string | null> {
  const account = await getCurrentAccount(db);
  if (!account) return null;
  const profileEdits = { ...account.profileEdits, ...edits };
  await db.update(accounts).set({ profileEdits }).where(eq(accounts.id, account.id));
  return account.id;
}

/** Stores the server's answer. A field that was edited again while `sent` was on its way stays pending. */
export async function settleProfile(db: Db, { id, profile, timesHidden }: Account, sent: ProfileEdits): Promise<void> {
  const account = await getSignedInAccount(db, id);
  if (!account) return;
  const profileEdits = Object.fromEntries(
    Object.entries(account.profileEdits).filter(([field, value]) => value !== sent[field as keyof ProfileEdits]),
  );
  await db.update(accounts).set({ profile, profileEdits, timesHidden }).where(eq(accounts.id, id));
}

export async function isCodeUnconfirmed(db: Db, email: string): Promise<boolean> {
  return (await db.$count(unconfirmedCodes, eq(unconfirmedCodes.email, email))) > 0;
}

export async function markCodeUnconfirmed(db: Db, email: string): Promise<void> {
  await db.insert(unconfirmedCodes).values({ email }).onConflictDoNothing();
}

export async function markCodeConfirmed(db: Db, email: string): Promise<void> {
  await db.delete(unconfirmedCodes).where(eq(unconfirmedCodes.email, email));
}
