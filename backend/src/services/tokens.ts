import { and, eq, gt, lte } from 'drizzle-orm';
import type { Database } from '../core/database';
import { digest, newToken } from '../core/secrets';
import { tokens } from '../models/riders';

const DAY_MS = 86_400_000;

export async function issueToken(db: Database, riderId: string, lifetimeDays: number): Promise<string> {
  const token = newToken();
  await db.delete(tokens).where(and(eq(tokens.riderId, riderId), lte(tokens.expiresAt, new Date())));
  const expiresAt = new Date(Date.now() + lifetimeDays * DAY_MS);
  await db.insert(tokens).values({ hash: digest(token), riderId, expiresAt });
  return token;
}

export async function riderIdOfToken(db: Database, token: string): Promise<string | null> {
  const [row] = await db
    .select({ riderId: tokens.riderId })
    .from(tokens)
    .where(and(eq(tokens.hash, digest(token)), gt(tokens.expiresAt, new Date())));
  return row?.riderId ?? null;
}

export async function revokeToken(db: Database, token: string): Promise<void> {
  await db.delete(tokens).where(eq(tokens.hash, digest(token)));
}

export async function revokeAllTokens(db: Database, riderId: string): Promise<void> {
  await db.delete(tokens).where(eq(tokens.riderId, riderId));
}
