import { seasonDays, seasonKeyOf } from '@ski/contract';
import { and, between, count, lt, max } from 'drizzle-orm';
import { v5 as uuidFromName } from 'uuid';
import { ACHIEVEMENT_CODES, seasonEarnings, type AchievementCode } from './achievementRules';
import type { Db } from './database';
import { isKept } from './riderScope';
import { runs } from './schema';

const ID_NAMESPACE = '6f1d0c52-8b7e-4a39-9c64-2e5a7d3b91f8';

interface Achievement {
  /** The same on every reading, and on every phone. */
  id: string;
  profileId: string;
  code: AchievementCode;
  /** The run that completed it. */
  runId: string;
  earnedAt: number;
}

/** An achievement as it is shown: once, however often it was earned. */
export interface Badge {
  code: AchievementCode;
  count: number;
}

/** Days of one season. Both ends are included. */
export interface DaySpan {
  firstDayKey: string;
  lastDayKey: string;
}

/** Worked out from the kept runs and never stored, so that deleted and restored runs need no bookkeeping. */
export async function listAchievements(db: Db, profileId: string, span: DaySpan): Promise<Achievement[]> {
  const seasonStart = seasonDays(seasonKeyOf(span.firstDayKey)).firstDayKey;
  const { id, dayKey, startedAt, endedAt, distanceM, verticalM, gRank } = runs;
  const [earlier] = await db
    .select({ runCount: count(), bestGRank: max(gRank) })
    .from(runs)
    .where(and(isKept, lt(dayKey, seasonStart)));
  const seasonRuns = await db
    .select({ id, dayKey, endedAt, distanceM, verticalM, gRank })
    .from(runs)
    .where(and(isKept, between(dayKey, seasonStart, span.lastDayKey)))
    .orderBy(dayKey, startedAt);
  return seasonEarnings(seasonRuns, earlier)
    .filter(({ run }) => run.dayKey >= span.firstDayKey)
    .map(({ code, run }) => ({
      id: uuidFromName(`${run.id}/${code}`, ID_NAMESPACE),
      profileId,
      code,
      runId: run.id,
      earnedAt: run.endedAt,
    }));
}

export function badgesOf(achievements: readonly Achievement[]): Badge[] {
  return ACHIEVEMENT_CODES.map((code) => ({
    code,
    count: achievements.filter((achievement) => achievement.code === code).length,
  })).filter((badge) => badge.count > 0);
}
