import {
  AGE_RANGES,
  dayKeyAt,
  firstMinorBirthYear,
  previousSeasonKey,
  seasonKeyOf,
  type BoardPage,
  type BoardPeriod,
  type BoardQuery,
  type BoardRow,
  type ProfileFields,
} from '@ski/contract';
import { subDays } from 'date-fns/subDays';

const OFFERED_DAYS = 366;
const OFFERED_SEASONS = 10;

/** The first of the offered periods, which move with the date. */
export const RECENT_PERIODS = ['thisSeason', 'today', 'yesterday'] as const;

/** This season, today and yesterday, then earlier seasons, then earlier days. */
export function offeredPeriods(now: number): BoardPeriod[] {
  const dayKeys = Array.from({ length: OFFERED_DAYS }, (_, ago) => dayKeyAt(subDays(now, ago).getTime()));
  const seasonKeys = [seasonKeyOf(dayKeys[0])];
  while (seasonKeys.length < OFFERED_SEASONS) seasonKeys.push(previousSeasonKey(seasonKeys[seasonKeys.length - 1]));
  const [thisSeason, ...seasons] = seasonKeys.map((periodKey) => ({ period: 'season' as const, periodKey }));
  const [today, yesterday, ...days] = dayKeys.map((periodKey) => ({ period: 'day' as const, periodKey }));
  return [thisSeason, today, yesterday, ...seasons, ...days];
}

/** A period that was chosen as "Today", "Yesterday" or "This season" keeps that meaning as time passes. */
export function periodAsOf(now: number, chosen: BoardPeriod, chosenAt: number): BoardPeriod {
  const recent = offeredPeriods(chosenAt).slice(0, RECENT_PERIODS.length);
  const place = recent.findIndex(({ periodKey }) => periodKey === chosen.periodKey);
  return place < 0 ? chosen : offeredPeriods(now)[place];
}

/** A board can change between two pages, and a rider who is then on both is shown once. */
export function joinPages(pages: readonly BoardPage[]): BoardRow[] {
  const seen = new Set<string>();
  return pages.flatMap((page) => page.rows).filter(({ profileId }) => !seen.has(profileId) && seen.add(profileId));
}

export type Absence =
  'hidden' | 'mayBeMinor' | 'noBirthYear' | 'otherAgeGroup' | 'noCountry' | 'otherCountry' | 'noScore' | 'noRun';

/** Why a board has no row for the rider. */
export function whyAbsent(profile: ProfileFields, query: BoardQuery, now: number): Absence {
  const { metric, period, ageGroup, country } = query;
  if (!profile.publicOnBoards) return 'hidden';
  if (period === 'day' && (profile.birthYear ?? 0) >= firstMinorBirthYear(now)) return 'mayBeMinor';
  if (ageGroup) {
    if (profile.birthYear === null) return 'noBirthYear';
    const age = new Date(now).getFullYear() - profile.birthYear;
    const [youngest, oldest] = AGE_RANGES[ageGroup];
    if (age < youngest || age > oldest) return 'otherAgeGroup';
  }
  if (country && country !== profile.country) return profile.country === null ? 'noCountry' : 'otherCountry';
  return metric === 'grank' ? 'noScore' : 'noRun';
}
