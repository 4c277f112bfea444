import { eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../core/database';
import { boardEntries, EVERYWHERE } from '../models/boardEntries';
import { runs } from '../models/runs';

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
    join riders on riders.id = rider_id and public_on_boards,
    lateral (values (day_key), (season_key)) as periods (period_key),
    lateral (values (${EVERYWHERE}), (resort_id)) as scopes (scope),
    lateral (values ('grank', g_rank), ('distance', distance_m), ('vertical', vertical_m)) as metrics (metric, value)
    where scope is not null and value is not null and ${whichRuns}
    order by rider_id, period_key, scope, metric, value desc, started_at
    on conflict (rider_id, board_id) do update
      set value = excluded.value, run_id = excluded.run_id where excluded.value > board_entries.value`);
}

export async function rebuildEntries(tx: Database, riderId: string): Promise<void> {
  await tx.delete(boardEntries).where(eq(boardEntries.riderId, riderId));
  await enterRuns(tx, eq(runs.riderId, riderId));
}
