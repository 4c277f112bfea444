import { and, avg, between, count, countDistinct, max, sql } from 'drizzle-orm';
import type { Db } from './database';
import { isKept } from './riderScope';
import { runs } from './schema';

export interface Totals {
  dayCount: number;
  runCount: number;
  distanceM: number;
  verticalM: number;
  maxSpeedMs: number;
  bestGRank: number | null;
  /** Over the runs that have a G-Rank. */
  averageGRank: number | null;
}

/** Selects `Totals` over a group of runs. */
export const totalsColumns = {
  dayCount: countDistinct(runs.dayKey),
  runCount: count(),
  distanceM: sql<number>`total(${runs.distanceM})`,
  verticalM: sql<number>`total(${runs.verticalM})`,
  maxSpeedMs: sql<number>`coalesce(max(${runs.maxSpeedMs}), 0)`,
  bestGRank: max(runs.gRank),
  averageGRank: sql<number | null>`${avg(runs.gRank)}`,
};

/** Both ends are included. */
export async function getTotals(db: Db, firstDayKey: string, lastDayKey: string): Promise<Totals> {
  const [totals] = await db
    .select(totalsColumns)
    .from(runs)
    .where(and(isKept, between(runs.dayKey, firstDayKey, lastDayKey)));
  return totals;
}
