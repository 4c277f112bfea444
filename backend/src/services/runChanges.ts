import { digestOfRuns, RUN_STANDINGS, type RunChanges, type RunIndex } from '@ski/contract';
import { and, eq, gt, inArray, lte, sql } from 'drizzle-orm';
import { ONE_SNAPSHOT, type Database } from '../core/database';
import { deletedRuns, runs } from '../models/runs';
import { readRuns } from './storedRuns';

const MAX_PAGE_CHANGES = 500;
export const MAX_PAGE_BYTES = 2 ** 20;

type Change = { change: number; bytes: number; deletedRunId: string | null };

/** The leading changes that fit a page. The first always does, or a long run could never be fetched. */
function fitPage(changes: Change[]): Change[] {
  let bytes = 0;
  return changes.slice(0, MAX_PAGE_CHANGES).filter((next, i) => (bytes += next.bytes) <= MAX_PAGE_BYTES || i === 0);
}

export function readRunChanges(db: Database, riderId: string, cursor: number): Promise<RunChanges> {
  return db.transaction(async (tx) => {
    const { rows: waiting } = await tx.execute<Change>(sql`
      select change, upload_bytes as bytes, null as "deletedRunId"
      from ${runs} where rider_id = ${riderId} and change > ${cursor}
      union all
      select change, 0, id from ${deletedRuns} where rider_id = ${riderId} and change > ${cursor}
      order by change limit ${MAX_PAGE_CHANGES + 1}`);
    const page = fitPage(waiting);
    const nextCursor = page.at(-1)?.change ?? cursor;
    const isOnPage = and(eq(runs.riderId, riderId), gt(runs.change, cursor), lte(runs.change, nextCursor));
    return {
      runs: await readRuns(tx, isOnPage),
      deletedRunIds: page.flatMap(({ deletedRunId }) => deletedRunId ?? []),
      cursor: nextCursor,
      hasMore: waiting.length > page.length,
    };
  }, ONE_SNAPSHOT);
}

/** Lists the rider's accepted runs, unless the phone's digest shows that it has the same ones. */
export async function compareRuns(db: Database, riderId: string, digest: string): Promise<RunIndex | null> {
  const index = await db
    .select({ id: runs.id, name: runs.name, revisedIn: runs.revisedIn, change: runs.change })
    .from(runs)
    .where(and(eq(runs.riderId, riderId), inArray(runs.standing, RUN_STANDINGS)));
  return digestOfRuns(index) === digest ? null : index;
}
