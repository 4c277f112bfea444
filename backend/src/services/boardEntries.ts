import { ALGORITHM_VERSION } from '@ski/engine';
import { SIMULATED_RESORT } from '@ski/engine/simulator';
import { eq, gt, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../core/database';
import { boardEntries, boardRules, EVERYWHERE } from '../models/boardEntries';
import { runs } from '../models/runs';
import { lockAllRiders } from './riderLock';

const IS_DEMO_RUN = sql`(source = 'replayed' or resort_id is not distinct from ${SIMULATED_RESORT.id})`;

/** Only what a phone recorded and an engine that this server knows has found. */
const IS_RANKED = sql`(
  standing = 'found' and source <> 'imported'
  and runs.algorithm_version <= (select algorithm_version from board_rules)
  and (not ${IS_DEMO_RUN} or (select is_demo_mode from board_rules)))`;

/**
 * Offers runs to every board that they count for. An entry gives way only to a better run, and the runs of hidden
 * riders enter nothing. The caller holds the riders' locks.
 */
export async function enterRuns(tx: Database, whichRuns: SQL | undefined): Promise<void> {
  await tx.execute(sql`
    insert into board_entries (rider_id, period_key, scope, metric, value, run_id, country, birth_year)
    select distinct on (rider_id, period_key, scope, metric)
      rider_id, period_key, scope, metric, value, runs.id, country, birth_year
    from runs
    join riders on riders.id = rider_id and public_on_boards and not is_barred and not awaits_sign_in,
    lateral (values (day_key), (season_key)) as periods (period_key),
    lateral (values (${EVERYWHERE}), (resort_id)) as scopes (scope),
    lateral (values ('grank', g_rank), ('distance', distance_m), ('vertical', vertical_m)) as metrics (metric, value)
    where scope is not null and value is not null and ${IS_RANKED} and ${whichRuns}
    order by rider_id, period_key, scope, metric, value desc, started_at
    on conflict (rider_id, board_id) do update
      set value = excluded.value, run_id = excluded.run_id where excluded.value > board_entries.value`);
}

export async function rebuildEntries(tx: Database, riderId: string): Promise<void> {
  await tx.delete(boardEntries).where(eq(boardEntries.riderId, riderId));
  await enterRuns(tx, eq(runs.riderId, riderId));
}

/** At each start: where demo mode or the algorithm version has changed, rebuilds the entries that this touches. */
export function applyBoardRules(db: Database, isDemoMode: boolean): Promise<void> {
  return db.transaction(async (tx) => {
    const [before] = await tx.select().from(boardRules).for('update');
    if (before.isDemoMode === isDemoMode && before.algorithmVersion === ALGORITHM_VERSION) return;
    await lockAllRiders(tx);
    await tx.update(boardRules).set({ isDemoMode, algorithmVersion: ALGORITHM_VERSION });
    const knownToBoth = Math.min(before.algorithmVersion, ALGORITHM_VERSION);
    const isTouched = or(
      gt(runs.algorithmVersion, knownToBoth),
      before.isDemoMode === isDemoMode ? undefined : IS_DEMO_RUN,
    );
    const riderIds = tx.select({ riderId: runs.riderId }).from(runs).where(isTouched);
    await tx.delete(boardEntries).where(inArray(boardEntries.riderId, riderIds));
    await enterRuns(tx, inArray(runs.riderId, riderIds));
  });
}
