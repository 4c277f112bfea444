import { inArray, like, lte, sql } from 'drizzle-orm';
import type { Database } from '../core/database';
import { RequestRefusal } from '../core/errors';
import { digest } from '../core/secrets';
import { attempts } from '../models/riders';

const WINDOW_MS = 15 * 60_000;
/** It takes this many addresses, each at its limit, to shut out a rider's password. The recovery code still works. */
export const ADDRESSES_PER_CEILING = 100;

/** Who is trying a password. */
export interface Attempt {
  email: string;
  address: string;
}

/** Hex, which has no character that `like` takes for a wildcard. */
function accountKey(email: string): string {
  return Buffer.from(digest(email), 'base64url').toString('hex');
}

function addressKey({ email, address }: Attempt): string {
  return `${accountKey(email)} ${digest(`${email} ${address}`)}`;
}

async function countUnder(db: Database, key: string, limit: number): Promise<void> {
  const nowT = Date.now();
  const [{ count, expiresAt }] = await db
    .insert(attempts)
    .values({ key, count: 1, expiresAt: new Date(nowT + WINDOW_MS) })
    .onConflictDoUpdate({ target: attempts.key, set: { count: sql`${attempts.count} + 1` } })
    .returning();
  if (count > limit) {
    const retryAfterS = Math.ceil((expiresAt.getTime() - nowT) / 1000);
    throw new RequestRefusal('rateLimited', 'Too many tries for this account. Try again later.', retryAfterS);
  }
}

/** Counts a try before it is checked, so that tries made at once cannot pass the limit together. */
export async function countAttempt(db: Database, attempt: Attempt, limitPerAddress: number): Promise<void> {
  await db.delete(attempts).where(lte(attempts.expiresAt, new Date()));
  // In this order, so that an address past its limit adds nothing to the account's count.
  await countUnder(db, addressKey(attempt), limitPerAddress);
  await countUnder(db, accountKey(attempt.email), limitPerAddress * ADDRESSES_PER_CEILING);
}

/** After the right password. Other addresses keep their counts. */
export async function forgetAttemptsFrom(db: Database, attempt: Attempt): Promise<void> {
  await db.delete(attempts).where(inArray(attempts.key, [addressKey(attempt), accountKey(attempt.email)]));
}

export async function forgetAllAttempts(db: Database, email: string): Promise<void> {
  await db.delete(attempts).where(like(attempts.key, `${accountKey(email)}%`));
}
