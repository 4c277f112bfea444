import { seasonDays } from '@ski/contract';
import { focusTrend, followFocus, pointsTrend, type FocusSubject, type Trend } from '@ski/engine';
import { greatest, groups } from 'd3-array';
import { and, between, desc, eq, isNotNull, lt, sql } from 'drizzle-orm';
import { listCoachedRuns } from './coaching';
import type { Db } from './database';
import { isKept } from './riderScope';
import { runDigests, runs, type Run } from './schema';
import { compareWithLast, type SeasonComparison } from './seasons';

export interface ProgressRun extends Pick<Run, 'id' | 'name' | 'pistes' | 'distanceM' | 'dayKey'> {
  numberInDay: number;
  gRank: number;
  /** The highest G-Rank up to and including this run, earlier seasons too. */
  personalBest: number;
  isDayBest: boolean;
}

export interface FocusProgress extends Pick<Run, 'equipment' | 'stance'> {
  subject: FocusSubject;
  trend: Trend;
}

export interface Progress {
  /** The season's scored runs, in the order ridden. */
  runs: ProgressRun[];
  sinceLastSeason: SeasonComparison;
  typicalTrend: Trend;
}

/** Of the focus held after the season's last scored run, if any. */
export async function getFocusProgress(db: Db, seasonKey: string): Promise<FocusProgress | null> {
  const { firstDayKey, lastDayKey } = seasonDays(seasonKey);
  const { dayKey, startedAt, gRank, equipment, stance } = runs;
  const [last] = await db
    .select({ dayKey, equipment, stance })
    .from(runs)
    .where(and(isKept, isNotNull(gRank), between(dayKey, firstDayKey, lastDayKey)))
    .orderBy(desc(dayKey), desc(startedAt))
    .limit(1);
  if (!last) return null;
  const season = await listCoachedRuns(db, last);
  const { held } = followFocus(season);
  return held && { subject: held, trend: focusTrend(held, season), equipment: last.equipment, stance: last.stance };
}

const PARTS = { gForce: runDigests.gForcePoints, rhythm: runDigests.rhythmPoints };
export type ScorePart = keyof typeof PARTS;

export async function getPartTrend(db: Db, seasonKey: string, part: ScorePart): Promise<Trend> {
  const { firstDayKey, lastDayKey } = seasonDays(seasonKey);
  const points = await db
    .select({ dayKey: runs.dayKey, value: sql<number>`${PARTS[part]}` })
    .from(runs)
    .innerJoin(runDigests, eq(runDigests.runId, runs.id))
    .where(and(isKept, isNotNull(PARTS[part]), between(runs.dayKey, firstDayKey, lastDayKey)))
    .orderBy(runs.dayKey, runs.startedAt);
  return pointsTrend(points);
}

export async function getProgress(db: Db, seasonKey: string): Promise<Progress> {
  const { firstDayKey, lastDayKey } = seasonDays(seasonKey);
  const { id, name, pistes, distanceM, dayKey, startedAt, gRank } = runs;
  const ridden = await db
    .select({ id, name, pistes, distanceM, dayKey, gRank })
    .from(runs)
    .where(and(isKept, between(dayKey, firstDayKey, lastDayKey)))
    .orderBy(dayKey, startedAt);
  const [before] = await db
    .select({ best: sql<number>`coalesce(max(${gRank}), 0)` })
    .from(runs)
    .where(and(isKept, lt(dayKey, firstDayKey)));

  const scored: ProgressRun[] = [];
  let personalBest = before.best;
  for (const [, dayRuns] of groups(ridden, (run) => run.dayKey)) {
    const dayBest = greatest(dayRuns, (run) => run.gRank ?? -Infinity);
    dayRuns.forEach((run, place) => {
      if (run.gRank === null) return;
      personalBest = Math.max(personalBest, run.gRank);
      scored.push({ ...run, gRank: run.gRank, numberInDay: place + 1, personalBest, isDayBest: run === dayBest });
    });
  }
  const typicalTrend = pointsTrend(scored.map((run) => ({ dayKey: run.dayKey, value: run.gRank })));
  return { runs: scored, sinceLastSeason: await compareWithLast(db, seasonKey, typicalTrend.days), typicalTrend };
}
