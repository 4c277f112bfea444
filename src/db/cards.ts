import { seasonDays, seasonKeyOf } from '@ski/contract';
import { greatest } from 'd3-array';
import { badgesOf, listAchievements, type Badge } from './achievements';
import type { Db } from './database';
import { getDay, listDays, type DayRun } from './days';
import { getResortName } from './resorts';
import { getTotals, type Totals } from './totals';

export const CARD_KINDS = ['run', 'day', 'season'] as const;

export interface CardSubject {
  kind: (typeof CARD_KINDS)[number];
  /** The day, or any day of the season. */
  dayKey: string;
  /** By default, or once it is deleted, the day's best, or else the one with the most vertical. */
  runId?: string;
}

export interface CardContent {
  kind: CardSubject['kind'];
  /** The run itself, or the best of the day or season. */
  leadRun: DayRun;
  /** All of the lead run's day. */
  dayRuns: DayRun[];
  totals: Totals;
  resortNames: string[];
  polylines: string[];
  badges: Badge[];
}

async function getDayCard(db: Db, profileId: string, dayKey: string): Promise<CardContent | null> {
  const { totals, runs: dayRuns, bestRun } = await getDay(db, dayKey);
  if (!totals) return null;
  return {
    kind: 'day',
    leadRun: bestRun ?? dayRuns[0],
    dayRuns,
    totals,
    resortNames: totals.resortNames,
    polylines: dayRuns.map((run) => run.polyline),
    badges: badgesOf(await listAchievements(db, profileId, { firstDayKey: dayKey, lastDayKey: dayKey })),
  };
}

async function getRunCard(db: Db, profileId: string, { dayKey, runId }: CardSubject): Promise<CardContent | null> {
  const { runs: dayRuns, bestRun } = await getDay(db, dayKey);
  const leadRun = dayRuns.find((run) => run.id === runId) ?? bestRun ?? greatest(dayRuns, (run) => run.verticalM);
  if (!leadRun) return null;
  const { id, resortId, distanceM, verticalM, maxSpeedMs, gRank, polyline } = leadRun;
  const resortName = resortId && (await getResortName(db, resortId));
  const achievements = await listAchievements(db, profileId, { firstDayKey: dayKey, lastDayKey: dayKey });
  return {
    kind: 'run',
    leadRun,
    dayRuns,
    totals: { dayCount: 1, runCount: 1, distanceM, verticalM, maxSpeedMs, bestGRank: gRank, averageGRank: gRank },
    resortNames: resortName ? [resortName] : [],
    polylines: [polyline],
    badges: badgesOf(achievements.filter((achievement) => achievement.runId === id)),
  };
}

/** It draws only its best day, since runs in resorts far apart would shrink to dots. */
async function getSeasonCard(db: Db, profileId: string, dayKey: string): Promise<CardContent | null> {
  const span = seasonDays(seasonKeyOf(dayKey));
  const days = (await listDays(db, span.firstDayKey, span.lastDayKey)).reverse();
  const bestDay = greatest(days, (day) => day.bestGRank ?? undefined) ?? greatest(days, (day) => day.distanceM);
  if (!bestDay) return null;
  const { runs: dayRuns, bestRun } = await getDay(db, bestDay.dayKey);
  return {
    kind: 'season',
    leadRun: bestRun ?? dayRuns[0],
    dayRuns,
    totals: await getTotals(db, span.firstDayKey, span.lastDayKey),
    resortNames: [...new Set(days.flatMap((day) => day.resortNames))],
    polylines: dayRuns.map((run) => run.polyline),
    badges: badgesOf(await listAchievements(db, profileId, span)),
  };
}

/** What a share card shows. Null where no run is left to show. */
export function getCard(db: Db, profileId: string, subject: CardSubject): Promise<CardContent | null> {
  if (subject.kind === 'run') return getRunCard(db, profileId, subject);
  return (subject.kind === 'day' ? getDayCard : getSeasonCard)(db, profileId, subject.dayKey);
}
