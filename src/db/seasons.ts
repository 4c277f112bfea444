import { previousSeasonKey, seasonDays, seasonKeyOf } from '@ski/contract';
import { greatest, groups } from 'd3-array';
import { and, between, desc, isNotNull, lt, sql } from 'drizzle-orm';
import type { Db } from './database';
import { listDays, type DayTotals } from './days';
import { isKept } from './riderScope';
import { numberInDay } from './runs';
import { runs, type Run } from './schema';
import { getTotals, type Totals } from './totals';

export interface SeasonTotals extends Totals {
  seasonKey: string;
}

export interface Season {
  totals: SeasonTotals;
  days: DayTotals[];
  /** The seasons to choose from. */
  seasonKeys: string[];
}

export interface SeasonComparison {
  later: SeasonTotals;
  earlier: SeasonTotals;
  /** The later best G-Rank less the earlier one. Null unless both seasons have one. */
  bestGRankChange: number | null;
  /** The seasons to choose from. */
  seasonKeys: string[];
}

export interface ProgressRun extends Pick<Run, 'id' | 'name' | 'dayKey'> {
  numberInDay: number;
  gRank: number;
  /** The highest G-Rank up to and including this run, earlier seasons too. */
  personalBest: number;
  isDayBest: boolean;
}

export interface Progress {
  /** The season's scored runs, in the order ridden. */
  runs: ProgressRun[];
  sinceLastSeason: SeasonComparison;
}

/** The seasons that have a run, newest first. */
async function listSeasonKeys(db: Db): Promise<string[]> {
  const days = await db.selectDistinct({ dayKey: runs.dayKey }).from(runs).where(isKept).orderBy(desc(runs.dayKey));
  return [...new Set(days.map(({ dayKey }) => seasonKeyOf(dayKey)))];
}

async function getSeasonTotals(db: Db, seasonKey: string): Promise<SeasonTotals> {
  const { firstDayKey, lastDayKey } = seasonDays(seasonKey);
  return { seasonKey, ...(await getTotals(db, firstDayKey, lastDayKey)) };
}

/** The chosen season, or else the newest that has a run, so that History does not go blank on 1 July. */
export async function getHistory(db: Db, chosenKey: string | null, currentKey: string): Promise<Season> {
  const riddenKeys = await listSeasonKeys(db);
  const seasonKey = chosenKey ?? riddenKeys[0] ?? currentKey;
  const { firstDayKey, lastDayKey } = seasonDays(seasonKey);
  return {
    totals: await getSeasonTotals(db, seasonKey),
    days: await listDays(db, firstDayKey, lastDayKey),
    seasonKeys: [...new Set([currentKey, ...riddenKeys])],
  };
}

/** Takes two seasons in either order. The other is by default the last one ridden before, over any winters off. */
export async function compareSeasons(db: Db, seasonKey: string, otherSeasonKey?: string): Promise<SeasonComparison> {
  const seasonKeys = await listSeasonKeys(db);
  const otherKey = otherSeasonKey ?? seasonKeys.find((key) => key < seasonKey) ?? previousSeasonKey(seasonKey);
  const [earlierKey, laterKey] = [seasonKey, otherKey].sort();
  const earlier = await getSeasonTotals(db, earlierKey);
  const later = await getSeasonTotals(db, laterKey);
  const bestGRankChange =
    later.bestGRank === null || earlier.bestGRank === null ? null : later.bestGRank - earlier.bestGRank;
  return { later, earlier, bestGRankChange, seasonKeys };
}

export async function getProgress(db: Db, seasonKey: string): Promise<Progress> {
  const { firstDayKey, lastDayKey } = seasonDays(seasonKey);
  const { id, name, dayKey, startedAt, gRank } = runs;
  const scored = await db
    .select({ id, name, dayKey, numberInDay, gRank: sql<number>`${gRank}` })
    .from(runs)
    .where(and(isKept, isNotNull(gRank), between(dayKey, firstDayKey, lastDayKey)))
    .orderBy(dayKey, startedAt);
  const [before] = await db
    .select({ best: sql<number>`coalesce(max(${gRank}), 0)` })
    .from(runs)
    .where(and(isKept, lt(dayKey, firstDayKey)));

  const days = groups(scored, (run) => run.dayKey);
  const dayBests = new Set(days.map(([, dayRuns]) => greatest(dayRuns, (run) => run.gRank)));
  let personalBest = before.best;
  return {
    runs: scored.map((run) => {
      personalBest = Math.max(personalBest, run.gRank);
      return { ...run, personalBest, isDayBest: dayBests.has(run) };
    }),
    sinceLastSeason: await compareSeasons(db, seasonKey),
  };
}
