import { fromPolyline, type LatLon } from '@ski/contract';
import { unbrokenParts, type RunQuality, type TrackPoint } from '@ski/engine';
import { greatest } from 'd3-array';
import { and, between, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Db } from './database';
import { isKept } from './riderScope';
import { numberInDay } from './runs';
import { resorts, runDetails, runs, type Run } from './schema';
import { totalsColumns, type Totals } from './totals';

export interface DayTotals extends Totals {
  dayKey: string;
  /** In alphabetical order. Empty when no run was in a known resort. */
  resortNames: string[];
}

export interface DayRun extends Run {
  numberInDay: number;
  polyline: string;
  /** The parts of the route that have fixes. */
  routeParts: LatLon[][];
  /** False where turns could not be measured, so that its count of 0 says nothing. */
  hasMotion: boolean;
}

export interface Day {
  /** Null for a day without a run, which does not count as a day. */
  totals: DayTotals | null;
  /** In the order ridden. */
  runs: DayRun[];
  /** The first run to reach the day's highest G-Rank. */
  bestRun: DayRun | null;
}

export function hasMotion({ noGRankReason }: RunQuality): boolean {
  return noGRankReason !== 'noMotion' && noGRankReason !== 'noGyroscope';
}

/** The days that have a run, newest first. Both ends are included. */
export async function listDays(db: Db, firstDayKey: string, lastDayKey: string): Promise<DayTotals[]> {
  const resortNames = sql`json_group_array(distinct ${resorts.name}) filter (where ${resorts.name} is not null)`;
  return db
    .select({
      ...totalsColumns,
      dayKey: runs.dayKey,
      resortNames: resortNames.mapWith((json: string) => (JSON.parse(json) as string[]).sort()),
    })
    .from(runs)
    .leftJoin(resorts, eq(resorts.id, runs.resortId))
    .where(and(isKept, between(runs.dayKey, firstDayKey, lastDayKey)))
    .groupBy(runs.dayKey)
    .orderBy(desc(runs.dayKey));
}

async function listDayRuns(db: Db, dayKey: string): Promise<DayRun[]> {
  // A polyline has no times, so the bulky points are read, but only for the few runs that have a gap to show.
  const pointsAroundGaps =
    sql`case when json_extract(${runDetails.quality}, '$.fixGapMs') > 0 then ${runDetails.points} end`.mapWith(
      runDetails.points,
    ) as SQL<TrackPoint[] | null>;
  const rows = await db
    .select({
      ...getTableColumns(runs),
      numberInDay,
      quality: runDetails.quality,
      polyline: runDetails.polyline,
      points: pointsAroundGaps,
    })
    .from(runs)
    .innerJoin(runDetails, eq(runDetails.runId, runs.id))
    .where(and(isKept, eq(runs.dayKey, dayKey)))
    .orderBy(runs.startedAt);
  return rows.map(({ points, quality, ...run }) => ({
    ...run,
    hasMotion: hasMotion(quality),
    routeParts: points ? unbrokenParts(points) : [fromPolyline(run.polyline)],
  }));
}

/** Everything ridden on one day, over all of its sessions. */
export async function getDay(db: Db, dayKey: string): Promise<Day> {
  const [totals = null] = await listDays(db, dayKey, dayKey);
  const dayRuns = await listDayRuns(db, dayKey);
  return {
    totals,
    runs: dayRuns,
    bestRun: greatest(dayRuns, (run) => run.gRank ?? undefined) ?? null,
  };
}
