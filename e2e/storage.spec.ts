// The promises about stored data, on the SQLite driver that ships.
import { readFile } from 'node:fs/promises';
import { expect, test, type Page } from '@playwright/test';
import { ALGORITHM_VERSION } from '@ski/engine';
import type { Database as Sqlite } from 'sql.js';
import { unpackCompactly } from '../src/db/packing/compactSamples';
import { openSqlJs } from '../tests/support/memoryDatabase';
import { button, openApp, openTab, watchAlerts } from './support/app';
import { readDatabase, reopenWith } from './support/databaseFile';
import { descentOf, finishRide, holdStop, replayToEnd, seedRuns, startRide } from './support/rides';

const rowsOf = (sqlite: Sqlite, sql: string) => sqlite.exec(sql)[0]?.values ?? [];

/** Lets the origin store only so much more than it has. */
async function leaveFree(page: Page, bytes: number) {
  const devTools = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  const { usage } = await devTools.send('Storage.getUsageAndQuota', { origin });
  await devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage + bytes });
}

test.beforeEach(async ({ page }) => {
  await page.clock.setSystemTime('2025-01-15T20:00+01:00');
  await openApp(page);
  await expect(page.getByTestId('today-runs')).toHaveText('0');
});

test('three reloads in a descent keep its turns, and it is marked as replayed', async ({ page }) => {
  await startRide(page, { seed: 1, segments: [{ kind: 'descent', turns: 90, durationS: 300 }] }, '10');
  for (const minute of [1, 2, 3]) {
    await expect(page.getByTestId('elapsed')).toHaveText(new RegExp(`0?[${minute}-5]:\\d\\d$`));
    await page.reload();
  }
  await finishRide(page);
  await expect(page.getByRole('heading', { name: 'Day Summary' })).toBeVisible();
  const runs = rowsOf(await readDatabase(page), 'select turn_count, source from runs');
  expect(runs).toEqual([[expect.any(Number), 'replayed']]);
  // A reload may lose 5 s, which can spoil three of these turns.
  expect(runs[0][0]).toBeGreaterThanOrEqual(81);
});

test('a damaged journal entry is skipped, and the rider is told', async ({ page }) => {
  await startRide(page, { seed: 1, segments: [{ kind: 'descent', turns: 40, durationS: 200 }] }, '60');
  await expect(page.getByTestId('preview-status')).toHaveText('Replay ended');
  const sqlite = await readDatabase(page);
  sqlite.exec('update sample_journal set samples = substr(samples, 1, 999) where id = 9');
  await reopenWith(page, sqlite);
  await expect(page.getByTestId('warning-samplesLost')).toBeVisible();
  await holdStop(page);
  await expect(page.getByRole('heading', { name: 'Day Summary' })).toBeVisible();
  const [[runCount, turnCount]] = rowsOf(await readDatabase(page), 'select count(*), sum(turn_count) from runs');
  expect(runCount).toBe(1);
  expect(turnCount).toBeGreaterThanOrEqual(35);
});

test('Start is refused on a full disk, and a disk that fills later still keeps the day', async ({ page }) => {
  const expectAlert = await watchAlerts(page);
  await leaveFree(page, 1_000_000);
  await page.getByTestId('start').click();
  await expectAlert('The phone is too full to save a day.');

  await leaveFree(page, 100_000_000);
  await startRide(page, { runs: 2, seed: 3 }, '1');
  await page.getByTestId('pause').click();
  await expect(page.getByTestId('resume')).toBeEnabled();
  await leaveFree(page, 0);
  // The browser lends an open file some room ahead, which a reload takes back.
  await page.reload();
  await page.getByTestId('resume').click();
  await replayToEnd(page);
  await expect(page.getByTestId('warning-lowSpace')).toBeVisible();
  await holdStop(page);
  await expect(page.getByRole('heading', { name: 'Day Summary' })).toBeVisible();
  await page.reload();
  await expect(page.getByTestId('today-runs')).toHaveText('2');
});

test('a double tap on Pause pauses', async ({ page }) => {
  await startRide(page, descentOf(10), '1');
  // The page taps again the moment that Pause has become Resume, which a slow test could miss.
  const secondTap = page.waitForFunction(() => {
    const resume = document.querySelector<HTMLElement>('[data-testid="resume"]');
    resume?.click();
    return resume !== null;
  });
  await page.getByTestId('pause').click();
  await secondTap;
  // Time enough for a Resume to take effect.
  await page.waitForTimeout(2000);
  await expect(page.getByTestId('recording-state')).toHaveText('Paused');
});

test('deleting a run erases its samples, and keeps those of the next', async ({ page }) => {
  await seedRuns(page, [{ runs: 2, seed: 3 }]);
  const spans = rowsOf(await readDatabase(page), 'select started_at, ended_at from runs order by 1') as number[][];
  await page.goto('/');
  await openTab(page, 'history');
  await page.getByTestId('day-row').click();
  await page.getByTestId('run-row').first().click();
  await page.getByTestId('run-delete').click();
  await page.getByTestId('confirm-delete').click();
  await expect(page.getByTestId('run-row')).toHaveCount(1);

  const parts = rowsOf(await readDatabase(page), 'select samples from recording_parts') as Uint8Array[][];
  const fixes = parts.flatMap(([samples]) => unpackCompactly(samples).fixes);
  expect(spans.map(([fromT, toT]) => fixes.some(({ t }) => t >= fromT && t <= toT))).toEqual([false, true]);
});

test('what 1.0.0 stored is scored again under its ids and names, and the rider is told once', async ({ page }) => {
  const KEPT = 'select id, name from runs where not deleted order by started_at';
  const stored = await openSqlJs(await readFile('tests/fixtures/1.0.0/rides.db'));
  const before = rowsOf(stored, KEPT);
  // The server does not know the stored account, and its refusal would open Sign in.
  await page.route('**/api/v1/**', (route) => route.abort());
  await reopenWith(page, stored);
  await expect(page.getByTestId('recording-state')).toHaveText('Recording');
  await holdStop(page);
  await expect(page.getByRole('heading', { name: 'Day Summary' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByTestId('rescored')).toContainText('5 earlier runs were scored again');
  await button(page, 'Got it').click();
  await page.reload();
  await expect(page.getByTestId('today-runs')).toHaveText('6');
  expect(await page.evaluate(() => localStorage.getItem('rescoring'))).toContain('"untoldCount":0');

  const after = await readDatabase(page);
  expect(rowsOf(after, KEPT).slice(0, 5)).toEqual(before);
  expect(rowsOf(after, 'select distinct algorithm_version from runs where not deleted')).toEqual([[ALGORITHM_VERSION]]);
});
