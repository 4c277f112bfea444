import { eq, sql } from 'drizzle-orm';
import type { Database } from '../core/database';
import { RequestRefusal } from '../core/errors';
import { riders } from '../models/riders';

/** A deletion mark's row and index entry, rounded up. */
export const DELETION_MARK_BYTES = 200;

/** Revisions and deletions may pass the quota by this factor, so that a full account can still be put right. */
export const CORRECTION_HEADROOM = 1.1;

/** Counts bytes towards a rider's quota. Growth past it fails the transaction, and shrinking never does. */
export async function chargeBytes(tx: Database, riderId: string, bytes: number, quotaBytes: number): Promise<void> {
  const [{ storedBytes }] = await tx
    .update(riders)
    .set({ storedBytes: sql`${riders.storedBytes} + ${bytes}` })
    .where(eq(riders.id, riderId))
    .returning({ storedBytes: riders.storedBytes });
  if (bytes > 0 && storedBytes > quotaBytes) {
    throw new RequestRefusal('tooLarge', 'This account is full. Delete some runs to make room.');
  }
}
