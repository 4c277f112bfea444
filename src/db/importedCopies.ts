// An import merges with what the phone has. But the account may have had the ride already, or get it from another phone.
import { and, eq, gt, lt } from 'drizzle-orm';
import type { Db } from './database';
import { worthOfRun } from './rideCopies';
import { isKept } from './riderScope';
import { deleteRun, renameRun } from './runs';
import { runs } from './schema';

/** Where the server has rejected a run for overlapping another, deletes the one that is only an imported copy. */
export async function deleteImportedCopies(db: Db, accountId: string): Promise<void> {
  const isOwn = and(isKept, eq(runs.accountId, accountId));
  const rejectedRuns = await db
    .select()
    .from(runs)
    .where(and(eq(runs.rejectionReason, 'overlapsRun'), isOwn));
  for (const rejected of rejectedRuns) {
    const isAtSameTime = and(lt(runs.startedAt, rejected.endedAt), gt(runs.endedAt, rejected.startedAt));
    const accepted = await db
      .select()
      .from(runs)
      .where(and(isAtSameTime, eq(runs.syncState, 'synced'), isOwn));
    const rival = accepted.find((run) => worthOfRun(run) >= worthOfRun(rejected));
    const [kept, copies] = rival ? [rival, [rejected]] : [rejected, accepted];
    for (const copy of copies.filter(({ source }) => source === 'imported')) {
      if (copy.name !== null && kept.name === null) await renameRun(db, kept.id, copy.name);
      await deleteRun(db, copy.id);
    }
  }
}
