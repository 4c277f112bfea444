import type { Run } from './schema';

/** In the order that badges are shown. */
export const ACHIEVEMENT_CODES = ['personalBest', 'seasonDays', 'dayDistance', 'dayVertical', 'firstRun'] as const;
export type AchievementCode = (typeof ACHIEVEMENT_CODES)[number];

export const DAY_DISTANCE_M = 10_000;
export const DAY_VERTICAL_M = 1000;
const SEASON_DAY_COUNT = 10;
/** Figures that add up to a threshold on paper can fall this far short of it in floating point. */
const ROUNDING_M = 1e-6;

type CountedRun = Pick<Run, 'id' | 'dayKey' | 'endedAt' | 'distanceM' | 'verticalM' | 'gRank'>;

/** The rider's record before a season. */
interface EarlierRuns {
  runCount: number;
  bestGRank: number | null;
}

interface Earning {
  code: AchievementCode;
  run: CountedRun;
}

export function reaches(thresholdM: number, totalM: number): boolean {
  return totalM >= thresholdM - ROUNDING_M;
}

function crosses(thresholdM: number, beforeM: number, addedM: number): boolean {
  return !reaches(thresholdM, beforeM) && reaches(thresholdM, beforeM + addedM);
}

/** What one season's runs earn. They come in the order ridden, from the season's start. */
export function seasonEarnings(seasonRuns: readonly CountedRun[], earlier: EarlierRuns): Earning[] {
  let { bestGRank } = earlier;
  let day = { dayKey: '', numberInSeason: 0, distanceM: 0, verticalM: 0 };
  return seasonRuns.flatMap((run, index) => {
    const opensDay = run.dayKey !== day.dayKey;
    if (opensDay) day = { dayKey: run.dayKey, numberInSeason: day.numberInSeason + 1, distanceM: 0, verticalM: 0 };
    const earns: Record<AchievementCode, boolean> = {
      firstRun: index === 0 && earlier.runCount === 0,
      // The first G-Rank only sets the baseline.
      personalBest: run.gRank !== null && bestGRank !== null && run.gRank > bestGRank,
      dayDistance: crosses(DAY_DISTANCE_M, day.distanceM, run.distanceM),
      dayVertical: crosses(DAY_VERTICAL_M, day.verticalM, run.verticalM),
      seasonDays: opensDay && day.numberInSeason === SEASON_DAY_COUNT,
    };
    day.distanceM += run.distanceM;
    day.verticalM += run.verticalM;
    if (run.gRank !== null) bestGRank = Math.max(bestGRank ?? 0, run.gRank);
    return ACHIEVEMENT_CODES.filter((code) => earns[code]).map((code) => ({ code, run }));
  });
}
