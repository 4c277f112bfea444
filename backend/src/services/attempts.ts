import { inArray, lte, sql } from 'drizzle-orm';
import type { Database } from '../core/database';
import { ApiError } from '../core/errors';
import { digest } from '../core/secrets';
import { attempts } from '../models/riders';

const WINDOW_MS = 15 * 60_000;
/** Counted apart, so that a rider who has used up the password's tries can still reset it. */
const SECRETS = ['password', 'recoveryCode'] as const;
type Secret = (typeof SECRETS)[number];

function keyOf(email: string, secret: Secret): string {
  return digest(`${secret} ${email}`);
}

/** Counts a try before it is checked, so that tries made at once cannot pass the limit together. */
export async function countAttempt(db: Database, email: string, secret: Secret, limit: number): Promise<void> {
  const nowT = Date.now();
  await db.delete(attempts).where(lte(attempts.expiresAt, new Date(nowT)));
  const [{ count, expiresAt }] = await db
    .insert(attempts)
    .values({ key: keyOf(email, secret), count: 1, expiresAt: new Date(nowT + WINDOW_MS) })
    .onConflictDoUpdate({ target: attempts.key, set: { count: sql`${attempts.count} + 1` } })
    .returning();
  if (count > limit) {
    const retryAfterS = Math.ceil((expiresAt.getTime() - nowT) / 1000);
    throw new ApiError('rateLimited', 'Too many tries for this account. Try again later.', retryAfterS);
  }
}

export async function forgetAttempts(db: Database, email: string): Promise<void> {
  const keys = SECRETS.map((secret) => keyOf(email, secret));
  await db.delete(attempts).where(inArray(attempts.key, keys));
}
