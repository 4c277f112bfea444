import { previousSeasonKey, seasonDays, seasonKeyOf } from '@ski/contract';
import { compareGRanks, typicalDays, type Change, type TypicalDay } from '@ski/engine';
import { sort } from 'd3-array';
import { and, between, desc, isNotNull, sql } from 'drizzle-orm';
import type { Db } from './database';
import { listDays, type DayTotals } from './days';
import { isKept } from './riderScope';
import { runs } from './schema';
import { getTotals, type Totals } from './totals';
import { listUncountedDays, type UncountedDay } from './uncountedDays';

export interface SeasonTotals extends Totals {
  seasonKey: string;
}

export interface Season {
  totals: SeasonTotals;
  /** Newest first, with those that have no run. */
  days: (DayTotals | UncountedDay)[];
  /** The seasons to choose from. */
  seasonKeys: string[];
}

export interface SeasonComparison {
  later: SeasonTotals;
  earlier: SeasonTotals;
  /** Of the typical G-Rank. Null unless both seasons have one. */
  change: Change | null;
  /** The seasons to choose from. */
  seasonKeys: string[];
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

async function listTypicalDays(db: Db, seasonKey: string): Promise<TypicalDay[]> {
  const { firstDayKey, lastDayKey } = seasonDays(seasonKey);
  const scored = await db
    .select({ dayKey: runs.dayKey, value: sql<number>`${runs.gRank}` })
    .from(runs)
    .where(and(isKept, isNotNull(runs.gRank), between(runs.dayKey, firstDayKey, lastDayKey)));
  return typicalDays(scored);
}

/** The chosen season, or else the newest that was ridden, so that History does not go blank on 1 July. */
export async function getHistory(db: Db, chosenKey: string | null, currentKey: string): Promise<Season> {
  const uncountedDays = await listUncountedDays(db);
  const seasonsOf = (days: UncountedDay[]): string[] => days.map(({ dayKey }) => seasonKeyOf(dayKey));
  const practisedKeys = seasonsOf(uncountedDays.filter(({ practiceCount }) => practiceCount > 0));
  const riddenKeys = [...(await listSeasonKeys(db)), ...practisedKeys].sort().reverse();
  const listedKeys = [...riddenKeys, ...seasonsOf(uncountedDays)].sort().reverse();
  const seasonKey = chosenKey ?? riddenKeys[0] ?? listedKeys[0] ?? currentKey;
  const { firstDayKey, lastDayKey } = seasonDays(seasonKey);
  const days = [
    ...(await listDays(db, firstDayKey, lastDayKey)),
    ...uncountedDays.filter(({ dayKey }) => seasonKeyOf(dayKey) === seasonKey),
  ];
  return {
    totals: await getSeasonTotals(db, seasonKey),
    days: sort(days, ({ dayKey }) => dayKey).reverse(),
    seasonKeys: [...new Set([currentKey, ...listedKeys])],
  };
}

async function compare(
  db: Db,
  [earlierKey, laterKey]: string[],
  seasonKeys: string[],
  laterDays: TypicalDay[],
): Promise<SeasonComparison> {
  const earlier = await getSeasonTotals(db, earlierKey);
  const later = await getSeasonTotals(db, laterKey);
  return { later, earlier, seasonKeys, change: compareGRanks(await listTypicalDays(db, earlierKey), laterDays) };
}

/** A season, whose `days` have been read already, against the last one ridden before it, over any winters off. */
export async function compareWithLast(db: Db, seasonKey: string, days: TypicalDay[]): Promise<SeasonComparison> {
  const seasonKeys = await listSeasonKeys(db);
  const lastKey = seasonKeys.find((key) => key < seasonKey) ?? previousSeasonKey(seasonKey);
  return compare(db, [lastKey, seasonKey], seasonKeys, days);
}

/** Takes two seasons in either order. The other is by default the last one ridden before, or else the next one after. */
export async function compareSeasons(db: Db, seasonKey: string, otherSeasonKey?: string): Promise<SeasonComparison> {
  const seasonKeys = await listSeasonKeys(db);
  const nearestKey = seasonKeys.find((key) => key < seasonKey) ?? seasonKeys.findLast((key) => key > seasonKey);
  const pair = [seasonKey, otherSeasonKey ?? nearestKey ?? previousSeasonKey(seasonKey)].sort();
  return compare(db, pair, seasonKeys, await listTypicalDays(db, pair[1]));
}
