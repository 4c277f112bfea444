import { expect, test, type Page } from '@playwright/test';
import { button, openApp, openTab } from './support/app';
import { descentOf, holdStop, seedRuns, startRide } from './support/rides';

const bestOf = (runs: { gRank: number | null }[]) => Math.max(...runs.map((run) => run.gRank ?? 0));

function descent(dayKey: string, peakLatG: number, turns = 12) {
  return { dayKey, segments: [{ kind: 'descent' as const, turns, peakLatG, durationS: 60 }] };
}

async function openHistory(page: Page, rides: Parameters<typeof seedRuns>[1]) {
  await openApp(page, { units: 'metric' });
  const runs = await seedRuns(page, rides);
  await openTab(page, 'history');
  return runs;
}

test('History lists the chosen season’s days, newest first, under its totals', async ({ page }) => {
  const [earlier, ...runs] = await openHistory(page, [
    descent('2024-06-30', 0.4),
    descent('2024-12-31', 0.5),
    descent('2024-12-31', 0.7),
    descent('2025-01-01', 0.5, 6),
  ]);
  const rows = page.getByTestId('day-row');
  await expect(rows).toHaveText([/^Wed 1 Jan 2025.*1 run/, /^Tue 31 Dec 2024.*2 runs/]);
  await expect(page.getByTestId('season-days')).toHaveText('2');
  await expect(page.getByTestId('season-runs')).toHaveText('3');
  await expect(page.getByTestId('season-best-g-rank')).toHaveText(bestOf(runs).toFixed(1));

  await page.getByLabel('Season', { exact: true }).selectOption('2023/24');
  await expect(rows).toHaveText([/^Sun 30 Jun 2024/]);
  await expect(page.getByTestId('season-best-g-rank')).toHaveText(bestOf([earlier]).toFixed(1));
});

test('a Day Summary adds up its runs, and opens them from the list, the map and the best run', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 1500 });
  const runs = await openHistory(page, [{ dayKey: '2025-01-15', runs: 3, seed: 2 }]);
  await page.getByTestId('day-row').click();

  const distanceKm = runs.reduce((sum, run) => sum + run.distanceM / 1000, 0);
  await expect(page.getByTestId('day-distance')).toHaveText(`${distanceKm.toFixed(1)} km`);
  await expect(page.getByTestId('day-best-g-rank')).toHaveText(bestOf(runs).toFixed(1));
  await expect(page.getByTestId('run-row-g-rank')).toHaveText(runs.map((run) => run.gRank!.toFixed(1)));
  await expect(page.getByTestId('day-timeline')).toHaveAccessibleName(/3 runs and 2 lifts/);

  await page.getByTestId('run-row').nth(2).click();
  await expect(page.getByTestId('run-g-rank')).toHaveText(runs[2].gRank!.toFixed(1));
  await button(page, 'Back').click();

  await page.getByTestId(`map-marker-${runs[1].id}`).click({ force: true });
  await page.getByTestId('selected-run').click();
  await expect(page.getByTestId('run-g-rank')).toHaveText(runs[1].gRank!.toFixed(1));
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await page.getByTestId('best-run').click();
  await expect(page.getByTestId('run-g-rank')).toHaveText(bestOf(runs).toFixed(1));
  await button(page, 'Back').click();

  await button(page, 'Export runs').click();
  const download = page.waitForEvent('download');
  await page.getByTestId('export-gpx').click();
  expect((await download).suggestedFilename()).toBe('2025-01-15.gpx');
});

test('Compare Seasons says whether the score improved, for any two seasons', async ({ page }) => {
  const season = (year: number, peakLatG: number) => [1, 2, 3].map((day) => descent(`${year}-02-0${day}`, peakLatG));
  const runs = await openHistory(page, [
    descent('2022-02-01', 0.3),
    ...season(2023, 0.95),
    ...season(2024, 0.35),
    ...season(2025, 0.65),
  ]);
  const [best2023, typical2024, typical2025] = [runs[1], runs[4], runs[7]].map((run) => run.gRank!);
  await button(page, 'Compare Seasons').click();
  await expect(page.getByTestId('season-change')).toContainText('Improved since 2023/24');
  await expect(page.getByTestId('season-change-figure')).toHaveText(`+${(typical2025 - typical2024).toFixed(1)}`);

  await page.getByLabel('Earlier season').selectOption('2022/23');
  await expect(page.getByTestId('season-change')).toContainText('Lower than in 2022/23');
  await expect(page.getByTestId('earlier-best')).toHaveText(best2023.toFixed(1));
  await expect(page.getByTestId('later-average')).toHaveText(typical2025.toFixed(1));

  await page.getByLabel('Earlier season').selectOption('2021/22');
  await expect(page.getByTestId('season-change')).toContainText('Too few runs to tell');
});

test('Progress opens a run by its buttons, and by a tap on its point', async ({ page }) => {
  const [first, second] = await openHistory(page, [descent('2025-02-01', 0.4), descent('2025-02-02', 0.7)]);
  await button(page, 'Progress').click();
  const selected = page.getByTestId('progress-selected');
  await expect(selected).toContainText(second.gRank!.toFixed(1));
  await expect(button(page, 'Next run')).toBeDisabled();
  const chart = page.getByTestId('progress-chart');
  const [point, frame] = [(await page.getByTestId('progress-ring').boundingBox())!, (await chart.boundingBox())!];
  const position = { x: point.x + point.width / 2 - frame.x, y: point.y + point.height / 2 - frame.y };

  await button(page, 'Previous run').click();
  await expect(selected).toContainText(first.gRank!.toFixed(1));
  await button(page, 'Open run').click();
  await expect(page.getByTestId('run-g-rank')).toHaveText(first.gRank!.toFixed(1));
  await button(page, 'Back').click();

  await expect(selected).toBeVisible();
  await chart.click({ position });
  await expect(page.getByTestId('run-g-rank')).toHaveText(second.gRank!.toFixed(1));
});

test('a day ridden on two continents has a map for each', async ({ page }) => {
  const rockies = { lat: 39.6, lon: -106.3, altM: 3200 };
  await openHistory(page, [descent('2025-01-15', 0.5), { ...descent('2025-01-15', 0.6), origin: rockies }]);
  await page.getByTestId('day-row').click();
  await expect(page.getByTestId('day-map')).toHaveCount(2);
  for (const map of await page.getByTestId('day-map').all()) {
    await expect(map.getByTestId('map-marker-end')).toBeVisible();
  }
});

test('from History, Home’s tab says that a recording is going on', async ({ page }) => {
  await openApp(page);
  await startRide(page, descentOf(12), '1');
  await openTab(page, 'history');
  await expect(page.getByTestId('tab-home')).toHaveAccessibleName('Home, recording');
  await openTab(page, 'home');
  await holdStop(page);
  await expect(page.getByTestId('tab-home')).toHaveAccessibleName('Home');
});
