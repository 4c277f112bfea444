// History, Home and the cards with long names, large figures and single things, on the narrowest phone.
import { expect, test, type Locator, type Page } from '@playwright/test';
import { API_URL } from '../src/config/api';
import type { Settings } from '../src/stores/settings';
import { button, openApp, openTab } from './support/app';
import { onCard } from './support/cards';
import { readDatabase, reopenWith } from './support/databaseFile';
import { descentOf, recordRide, seedRuns } from './support/rides';

const LONG_NAME = 'St. Anton/St. Christoph/Stuben/Lech/Zürs/Warth/Schröcken – Ski Arlberg';

test.use({ viewport: { width: 320, height: 640 } });

/** Opens the app with one run of today, after `sql` has changed it. */
async function openWithRun(page: Page, units: Settings['units'], sql: string) {
  // The server would give the resort its own name back.
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await openApp(page, { units });
  await seedRuns(page, [descentOf(12)]);
  const sqlite = await readDatabase(page);
  sqlite.exec(sql);
  await reopenWith(page, sqlite);
}

const heightOf = async (text: Locator) => (await text.boundingBox())!.height;
const isCutOff = (text: Locator) =>
  text.evaluate((node) => node.scrollWidth > node.clientWidth || node.scrollHeight > node.clientHeight + 1);

test('a long resort name and large imperial figures fit Home, History and a card that can be enlarged', async ({
  page,
}) => {
  const sql = `update resorts set name = '${LONG_NAME}'; update runs set distance_m = 61000, vertical_m = 8800`;
  await openWithRun(page, 'imperial', sql);
  await expect(page.getByTestId('today-vertical')).toHaveText('28,871 ft');
  expect(await heightOf(page.getByTestId('today-vertical'))).toBeLessThan(
    1.5 * (await heightOf(page.getByTestId('today-runs'))),
  );

  await openTab(page, 'history');
  await expect(page.getByLabel('Day: 1', { exact: true })).toBeVisible();
  expect(await isCutOff(page.getByTestId('day-row').getByText('Ski Arlberg · 1 run'))).toBe(false);
  await page.getByTestId('day-row').click();
  await expect(page.getByTestId('day-badges')).toContainText(/6\.2\smi day.*3,281\sft day/);

  await button(page, 'Share').click();
  await expect(onCard(page, 'badges')).toContainText(/6\.2\smi day/);
  await expect(onCard(page, 'face').getByText('Run', { exact: true })).toBeVisible();
  expect(await isCutOff(onCard(page, 'face').getByText('Ski Arlberg'))).toBe(false);
  await page.getByTestId('card-preview').click();
  expect(await heightOf(page.getByTestId('card-enlarged').getByText('Vertical'))).toBeGreaterThanOrEqual(11);
});

test('a day just short of its badges does not show their figures', async ({ page }) => {
  await openWithRun(page, 'metric', 'update runs set distance_m = 9960, vertical_m = 999.6');
  await page.getByTestId('open-today').click();
  await expect(page.getByTestId('day-distance')).toHaveText('9.9 km');
  await expect(page.getByTestId('day-vertical')).toHaveText('999 m');
  await expect(page.getByTestId('day-badges').getByRole('listitem')).toHaveText([/First run/]);
});

test('the older of two seasons is compared with the newer, and a ride brings History back to today', async ({
  page,
}) => {
  await openApp(page);
  await seedRuns(
    page,
    ['2023-02-01', '2024-02-01'].map((dayKey) => ({ ...descentOf(12), dayKey })),
  );
  await openTab(page, 'history');
  await page.getByLabel('Season', { exact: true }).selectOption('2022/23');
  await expect(page.getByTestId('day-row')).toContainText('1 Feb 2023');
  await button(page, 'Compare Seasons').click();
  await expect(page.getByLabel('Earlier season')).toHaveValue('2022/23');
  await expect(page.getByLabel('Later season')).toHaveValue('2023/24');
  await button(page, 'Back').click();

  await recordRide(page, descentOf(12));
  await openTab(page, 'history');
  await expect(page.getByLabel('Season', { exact: true })).not.toHaveValue(/2022\/23|2023\/24/);
  await expect(page.getByTestId('day-row').locator('visible=true')).toHaveCount(1);
});
