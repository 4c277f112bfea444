import { eq, sql } from 'drizzle-orm';
import type { Database } from '../core/database';
import { notSignedIn } from '../core/errors';
import { riders } from '../models/riders';

/** Numbers keep up with the clock, so that a database restored from a backup gives out none that a phone has seen. */
const DATABASE_NOW_MS = sql`floor(extract(epoch from now()) * 1000)`;

/**
 * Locks a rider until the transaction ends, and returns the number of their next change. Every write of runs or
 * entries begins with this, so one rider's changes commit in the order of their numbers and no cursor can pass one.
 */
export async function beginChange(tx: Database, riderId: string): Promise<number> {
  const [rider] = await tx
    .update(riders)
    .set({ lastChange: sql`greatest(${riders.lastChange} + 1, ${DATABASE_NOW_MS})` })
    .where(eq(riders.id, riderId))
    .returning({ change: riders.lastChange });
  // The account was deleted while this request waited.
  if (!rider) throw notSignedIn();
  return rider.change;
}

/** Waits for the changes under way, and holds off new ones until the transaction ends. Reading goes on. */
export async function lockAllRiders(tx: Database): Promise<void> {
  await tx.execute(sql`lock table ${riders} in exclusive mode`);
}
