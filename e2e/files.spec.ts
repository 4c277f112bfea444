import { readFile } from 'node:fs/promises';
import { expect, test, type Page } from '@playwright/test';
import { sliceSamples } from '@ski/engine';
import { simulateDay } from '@ski/engine/simulator';
import { writeRideLog } from '@ski/ride-files';
import { gpxFile, slopesFiles, tcxFile, zipFile } from '../packages/ride-files/tests/madeUpFiles';
import { laps } from '../tests/support/recordedRides';
import { button, openApp, openTab } from './support/app';
import { descentOf, seedRuns } from './support/rides';

async function importFiles(page: Page, files: Record<string, string | Uint8Array>) {
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (more )?files$/ }).click();
  const uploads = Object.entries(files).map(([name, file]) => ({ name, mimeType: '', buffer: Buffer.from(file) }));
  await (await choosing).setFiles(uploads);
}

async function download(page: Page, start: () => Promise<void>) {
  const [file] = await Promise.all([page.waitForEvent('download'), start()]);
  return readFile(await file.path());
}

test('an import lists what was added, skipped and refused, and an added day opens', async ({ page }) => {
  const { fixes } = simulateDay({ runs: 2, sensors: { hasMotion: false } }).samples;
  const nextDay = fixes.map((fix) => ({ ...fix, t: fix.t + 86_400_000 }));
  await openApp(page);
  await openTab(page, 'history');
  await button(page, 'Import past seasons').click();
  await importFiles(page, {
    'flat.gpx': gpxFile([fixes.map((fix) => ({ ...fix, altM: 0 }))]),
    'monday.slopes': zipFile(slopesFiles(fixes)),
    'export.zip': zipFile({ 'monday.gpx': gpxFile([fixes]), 'bike.tcx': tcxFile(nextDay, 'Biking') }),
  });
  await expect(page.getByTestId('import-refused')).toHaveText([/flat\.gpx.*no heights/]);
  await expect(page.getByTestId('import-added')).toHaveText([/15 Jan 2025.*2 runs.*monday\.slopes/]);
  await expect(page.getByTestId('import-skipped')).toHaveText([/Already in History/, /bike\.tcx.*another sport/]);

  await button(page, 'Add as a ski day').click();
  await expect(page.getByTestId('import-added-count')).toHaveText('2');
  await page.getByTestId('import-added').filter({ hasText: '16 Jan' }).click();
  await expect(page.getByTestId('run-row')).toHaveCount(2);
});

test('a ride log takes the place of the run that a GPX had brought, and the other stays', async ({ page }) => {
  const { samples } = laps(2, { sensors: { rateHz: 10 } });
  const firstLap = sliceSamples(samples, 0, samples.fixes[0].t + 120_000);
  await openApp(page);
  await openTab(page, 'history');
  await button(page, 'Import past seasons').click();
  await importFiles(page, { 'day.gpx': gpxFile([samples.fixes]), 'first.csv': writeRideLog(firstLap) });
  const replacing = page.getByTestId('import-added').filter({ hasText: 'first.csv' });
  await expect(replacing).toContainText('1 run from an earlier import was replaced');
  await replacing.click();
  await expect(page.getByTestId('run-row')).toHaveText([/\d+\sturns/, /not\smeasured/]);
});

test('a backup gives an empty phone the same History, settings and exports', async ({ page, browser }) => {
  async function historyAndExport(phone: Page) {
    await openTab(phone, 'history');
    await expect(phone.getByTestId('day-row')).toHaveCount(2);
    const days = await phone.getByTestId('day-row').allTextContents();
    const vertical = await phone.getByTestId('season-vertical').textContent();
    await phone.getByTestId('day-row').first().click();
    await phone.getByRole('button', { name: /^Export/ }).click();
    const rideLog = await download(phone, () => phone.getByTestId('export-rideLog').click());
    return { days, vertical, rideLog: rideLog.toString() };
  }

  await openApp(page, { units: 'imperial' });
  await seedRuns(
    page,
    ['2025-01-10', '2025-01-11'].map((dayKey, seed) => ({ ...descentOf(12, seed), dayKey })),
  );
  await openTab(page, 'settings');
  await button(page, 'Back up').click();
  const backup = await download(page, () => button(page, 'Make a backup').click());

  const emptyPhone = await (await browser.newContext()).newPage();
  await openApp(emptyPhone, { units: 'metric' });
  await openTab(emptyPhone, 'settings');
  await button(emptyPhone, 'Import').click();
  await importFiles(emptyPhone, { 'backup.zip': backup });
  await expect(emptyPhone.getByTestId('import-restored')).toContainText('2 runs restored');
  expect(await historyAndExport(emptyPhone)).toEqual(await historyAndExport(page));
  await emptyPhone.context().close();
});
