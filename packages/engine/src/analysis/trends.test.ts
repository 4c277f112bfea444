import { range } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';
import { expect, test } from 'vitest';
import { compareGRanks, judgeSides, pointsTrend, typicalDays, usualGRank } from './trends';

const TRIALS = 500;
const normal = randomNormal.source(randomLcg(3))();
const shareOf = (holds) => range(TRIALS).filter(holds).length / TRIALS;

/** Runs whose days differ by `daySpread`, and that differ within a day by `runSpread`. */
function season(level, dayCount, runsPerDay, daySpread = 5, runSpread = 6) {
  return range(dayCount).flatMap((day) => {
    const dayLevel = level + daySpread * normal();
    return range(runsPerDay).map(() => ({ dayKey: String(day), value: dayLevel + runSpread * normal() }));
  });
}

const verdictOn = (earlier, later) => compareGRanks(typicalDays(earlier), typicalDays(later)).verdict;

test.each([
  [1, 4, 8, 12],
  [1, 10, 1, 10],
  [3, 1, 20, 10],
  [12, 8, 12, 8],
])('%d days of %d runs against %d of %d by an unchanged rider give a verdict at most 1 time in 10', (...sizes) => {
  const hasVerdict = () => verdictOn(season(60, sizes[0], sizes[1]), season(60, sizes[2], sizes[3])) !== 'unclear';
  expect(shareOf(hasVerdict)).toBeLessThanOrEqual(0.1);
});

test('a gain of 10 points between two seasons of 6 days is mostly seen', () => {
  expect(shareOf(() => verdictOn(season(60, 6, 8), season(70, 6, 8)) === 'higher')).toBeGreaterThan(0.7);
});

test('two runs prove nothing, however far apart', () => {
  expect(verdictOn(season(20, 1, 2), season(90, 5, 5))).toBe('unclear');
});

test.each([4, 9, 12])('a level season of %d days has a trend at most 1 time in 10', (days) => {
  expect(shareOf(() => pointsTrend(season(60, days, 6)).verdict !== 'unclear')).toBeLessThanOrEqual(0.1);
});

test('a rider who varies half as much again is not given a trend more often than that', () => {
  expect(shareOf(() => pointsTrend(season(60, 10, 6, 7.5, 9)).verdict !== 'unclear')).toBeLessThanOrEqual(0.1);
});

test('a steady rise of 13 points over 10 days of 3 runs is a trend', () => {
  const runs = season(60, 10, 3, 0, 0).map((run) => ({ ...run, value: run.value + (13 * Number(run.dayKey)) / 9 }));
  expect(pointsTrend(runs).verdict).toBe('better');
});

test('a trend is not claimed against the two figures on show', () => {
  // Each half rises, and the second is a little lower than the first.
  const days = range(60).map((day) => 45 + (day % 30) - (day < 30 ? 0 : 1));
  const { change, verdict } = pointsTrend(days.map((value, day) => ({ dayKey: String(day), value })));
  expect(change.after).toBeLessThan(change.before);
  expect(verdict).toBe('unclear');
});

test.each([3, 10])(
  'over %d days on slopes that hang to a side, an even rider has a stronger one at most 1 time in 10',
  (days) => {
    expect(shareOf(() => judgeSides(season(0, days, 10, 0.1, 0.1)).kind === 'stronger')).toBeLessThanOrEqual(0.1);
  },
);

test('a side is called stronger, or the two even, only over several days', () => {
  expect(judgeSides(season(-0.3, 2, 20, 0, 0.01)).kind).toBe('unclear');
  expect(judgeSides(season(-0.3, 5, 5, 0.02, 0.05))).toMatchObject({ side: 'right', gap: expect.closeTo(0.3, 1) });
  expect(judgeSides(season(0, 8, 5, 0.02, 0.05)).kind).toBe('even');
});

test('the usual G-Rank on a slope follows the last ten visits', () => {
  expect([usualGRank([]), usualGRank([...Array(20).fill(40), ...Array(6).fill(70)])]).toEqual([null, 70]);
});
