import type { BoardQuery, ProfileFields } from '@ski/contract';
import { expect, test } from 'vitest';
import { joinPages, offeredPeriods, periodAsOf, whyAbsent } from './boardRules';

const NOW = new Date(2025, 0, 1, 0, 30).getTime();

test('the periods on offer begin with the likeliest, and hold every day of the last year', () => {
  const periods = offeredPeriods(NOW);
  const keys = periods.map(({ periodKey }) => periodKey);
  expect(keys.slice(0, 4)).toEqual(['2024/25', '2025-01-01', '2024-12-31', '2023/24']);
  expect([new Set(keys).size, periods.at(-1)]).toEqual([376, { period: 'day', periodKey: '2024-01-02' }]);
});

test('a rider who moved onto the next page between two requests is listed once', () => {
  const page = (...ids: string[]) => ({
    rows: ids.map((profileId) => ({ profileId, rank: 1, displayName: '', value: 1, resort: null })),
    own: null,
    nextCursor: null,
  });
  expect(joinPages([page('a', 'b'), page('b', 'c')]).map((row) => row.profileId)).toEqual(['a', 'b', 'c']);
});

test.each<[string, Partial<ProfileFields>, Partial<BoardQuery>]>([
  ['hidden', { publicOnBoards: false }, { ageGroup: '60+' }],
  ['mayBeMinor', { birthYear: 2007 }, { period: 'day' }],
  ['noScore', { birthYear: 2006 }, { period: 'day' }],
  ['noScore', { birthYear: 2010 }, { ageGroup: 'under18' }],
  ['noBirthYear', { birthYear: null }, { ageGroup: '30-44' }],
  ['otherAgeGroup', { birthYear: 1996 }, { ageGroup: '30-44' }],
  ['noScore', { birthYear: 1995 }, { ageGroup: '30-44', country: 'CH' }],
  ['noCountry', { country: null }, { country: 'FR' }],
  ['otherCountry', {}, { country: 'FR' }],
  ['noRun', { birthYear: null, country: null }, { metric: 'vertical' }],
])('a missing row is explained as %s for %o on %o', (absence, profile, query) => {
  const rider = { displayName: 'Ada', birthYear: 1990, country: 'CH', units: 'metric', publicOnBoards: true } as const;
  const board = { metric: 'grank', period: 'season', periodKey: '2024/25' } as const;
  expect(whyAbsent({ ...rider, ...profile }, { ...board, ...query }, NOW)).toBe(absence);
});

test('"Today" left open overnight is the new day, and a date that was picked stays', () => {
  const lastNight = new Date(2024, 11, 31, 22).getTime();
  const asOfNow = (periodKey: string) => periodAsOf(NOW, { period: 'day', periodKey }, lastNight).periodKey;
  expect(['2024-12-31', '2024-12-30', '2024-12-20'].map(asOfNow)).toEqual(['2025-01-01', '2024-12-31', '2024-12-20']);
});
