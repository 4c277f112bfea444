import { expect, test } from '@playwright/test';
import { button, openApp, openTab } from './support/app';
import { recordRide } from './support/rides';

const API = '**/api/v1/**';

test('a run recorded with no server gets its names later, and the server hears of no position', async ({ page }) => {
  await page.route(API, (route) => route.abort());
  await openApp(page);
  await recordRide(page, { runs: 1, seed: 1, sensors: { rateHz: 25 } });
  await expect(page.getByTestId('run-row')).toContainText('Run 1');

  const asked: string[] = [];
  page.on('request', (request) => {
    const [, path] = request.url().split('/api/v1');
    if (path) asked.push(path + (request.headers().authorization ?? ''));
  });
  await page.unroute(API);
  await page.reload();
  await page.getByTestId('open-today').click();
  await expect(page.getByTestId('run-row')).toContainText(/Ibex|Glacier Run/);
  expect(asked).toEqual([
    expect.stringMatching(/^\/resorts\/cells\/\d+-\d+$/),
    expect.stringMatching(/^\/resorts\/demo-mountain\/map\?version=\w+$/),
  ]);

  await page.route(API, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Demo Mountain').first()).toBeVisible();
  await page.getByTestId('open-today').click();
  await expect(page.getByTestId('day-map')).toContainText('© OpenStreetMap contributors');
  await page.getByTestId('run-row').click();
  await expect(page.getByTestId('best-piste')).toContainText(/Ibex · Advanced|Glacier Run · Intermediate/);
  await button(page, 'Pistes').click();
  const gRank = await page.getByTestId('run-g-rank').innerText();
  await expect(page.getByTestId('piste-record')).toContainText(`1 run${gRank}${gRank}`);
});

test('with no account a resort is fetched by name and removed, and a damaged download stores nothing', async ({
  page,
}) => {
  await page.route('**/map?*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replace(/"line":"/, '"line":"!') });
  });
  await openApp(page);
  await openTab(page, 'settings');
  await button(page, 'Resort maps').click();
  await button(page, 'Add a resort').click();
  await page.getByLabel('Search by name').fill('demo');
  await page.getByTestId('resort-choice').click();
  await expect(page.getByRole('dialog')).toContainText('The download was damaged');
  await expect(page.getByTestId('stored-map')).toHaveCount(0);

  await page.unrouteAll();
  await page.getByTestId('resort-choice').click();
  await expect(page.getByTestId('stored-map')).toContainText('Demo Mountain6 named pistes · 3 lifts');
  await button(page, 'Remove the map of Demo Mountain').click();
  await expect(page.getByTestId('stored-map')).toHaveCount(0);
});
