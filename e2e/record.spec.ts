import { readFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { openApp, openTab, watchAlerts } from './support/app';
import { descentOf, finishRide, recordRide, replayToEnd, slowDownAt, startRide } from './support/rides';

test.beforeEach(async ({ page }) => {
  // In the evening, so that a replay in the past hours still falls on today.
  await page.clock.setSystemTime('2025-01-15T20:00+01:00');
  await openApp(page);
});

test('a day is recorded through a pause and a reload, and its totals reach Home', async ({ page }) => {
  await expect(page.getByTestId('gps')).toContainText('±');
  await expect(page.getByTestId('today-runs')).toHaveText('0');
  await startRide(page, { runs: 2, seed: 3 }, '60');
  await slowDownAt(page, 'last-run');
  await expect(page.getByTestId('motion')).toBeHidden();
  await expect(page.getByTestId('last-run-g-rank')).toHaveText(/\d+\.\d/);

  await page.getByTestId('pause').click();
  await expect(page.getByTestId('recording-state')).toHaveText('Paused');
  const elapsed = await page.getByTestId('elapsed').innerText();
  await page.reload();
  await expect(page.getByTestId('elapsed')).toHaveText(elapsed);
  await expect(page.getByTestId('live-runs')).toHaveText('1');

  await page.getByTestId('resume').click();
  await finishRide(page);
  await expect(page.getByRole('heading', { name: 'Day Summary' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('today-runs')).toHaveText('2');
  await expect(page.getByTestId('today-best-g-rank')).toHaveText(/\d+\.\d/);
});

test('the tabs, the last run and the day stay within reach while recording', async ({ page }) => {
  await startRide(page, { runs: 2, seed: 3 });
  await replayToEnd(page);
  await page.getByTestId('last-run').click();
  await expect(page.getByRole('heading', { name: /Ibex|Glacier Run/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByTestId('open-today').click();
  await expect(page.getByRole('heading', { name: 'Day Summary' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await openTab(page, 'history');
  await openTab(page, 'home');
  await expect(page.getByTestId('recording-state')).toHaveText('Recording');
});

test('a tap on Stop only shows a hint, and a keyboard or screen reader needs no hold', async ({ page }) => {
  await startRide(page, descentOf(10), '1');
  const expectAlert = await watchAlerts(page);
  await page.getByTestId('stop').click();
  await expectAlert('Keep holding until the button fills.');
  await expect(page.getByTestId('recording-state')).toHaveText('Recording');
  await page.getByTestId('stop').press('Enter');
  await expect(page.getByRole('heading', { name: 'Day Summary' })).toBeVisible();
});

test('a day is exported as GPX and as a ride log', async ({ page }) => {
  await recordRide(page, descentOf(10));
  // The map may arrive only after the run.
  await expect(page.getByTestId('run-row')).toContainText('Ibex');
  for (const [format, extension, content] of [
    ['gpx', 'gpx', /<name>Ibex<\/name>[\s\S]*<trkpt /],
    ['rideLog', 'csv', /^time_ms,acc_x,/],
  ] as const) {
    await page.getByRole('button', { name: /^Export/ }).click();
    const downloading = page.waitForEvent('download');
    await page.getByTestId(`export-${format}`).click();
    const download = await downloading;
    expect(download.suggestedFilename()).toMatch(new RegExp(`^[\\d-]{10}\\.${extension}$`));
    expect(await readFile(await download.path(), 'utf8')).toMatch(content);
    await expect(page.getByRole('dialog')).toBeHidden();
  }
});
