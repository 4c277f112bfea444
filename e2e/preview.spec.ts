import { expect, test, type Page } from '@playwright/test';
import { simulateRide } from '@ski/engine/simulator';
import { writeRideLog } from '@ski/ride-files';
import { openApp, openTab, watchAlerts } from './support/app';
import {
  closePreviewControls,
  descentOf,
  finishRide,
  holdStop,
  openPreviewControls,
  pickFile,
  recordFile,
  recordRide,
  replayToEnd,
  startRide,
} from './support/rides';

const csv = (name: string, text: string) => ({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
const rideLog = csv('ride.csv', writeRideLog(simulateRide({ segments: [{ kind: 'descent', turns: 20 }] }).samples));

async function elapsedS(page: Page) {
  const [minutes, seconds] = (await page.getByTestId('elapsed').innerText()).split(':').map(Number);
  return 60 * minutes + seconds;
}

test('a replayed day gives runs with G-Ranks that survive a reload', async ({ page }) => {
  await openApp(page);
  await expect(page.getByTestId('preview-bar')).toContainText('Start replays a simulated day');
  await page.getByTestId('start').click();
  await expect(page.getByTestId('preview-status')).toHaveText('Replaying at 60×');
  await finishRide(page);

  await expect(page.getByTestId('day-runs')).toHaveText('6');
  await expect(page.getByTestId('run-row-g-rank').first()).toHaveText(/^\d\d\.\d$/);
  const best = await page.getByTestId('day-best-g-rank').innerText();
  await expect(page.getByTestId('preview-status')).toHaveText('Browser preview');

  await page.reload();
  await openTab(page, 'history');
  await page.getByTestId('day-row').click();
  await expect(page.getByTestId('day-runs')).toHaveText('6');
  await expect(page.getByTestId('day-best-g-rank')).toHaveText(best);
});

test('the same ride replayed twice makes two runs at different times', async ({ page }) => {
  await page.clock.setSystemTime('2026-01-10T16:00:00+01:00');
  await openApp(page);
  await recordRide(page, descentOf(12));
  await recordRide(page, descentOf(12));
  await expect(page.getByTestId('run-row')).toHaveText([/^1Ibex.*9:00/, /^2Ibex.*9:03/]);
});

test('a pause holds the replay, and a reload takes it up where it was', async ({ page }) => {
  await openApp(page);
  await startRide(page, { segments: [{ kind: 'lift', durationS: 600 }, { kind: 'descent' }] }, '10');
  await expect.poll(() => elapsedS(page)).toBeGreaterThan(10);
  await page.getByTestId('pause').click();
  await expect(page.getByTestId('resume')).toBeVisible();
  await expect(page.getByTestId('preview-status')).toHaveText('Replay paused');
  const pausedS = await elapsedS(page);

  await page.reload();
  await expect(page.getByTestId('resume')).toBeVisible();
  expect(await elapsedS(page)).toBe(pausedS);
  await page.getByTestId('resume').click();
  await expect.poll(() => elapsedS(page)).toBeGreaterThan(pausedS + 10);

  await page.reload();
  await expect(page.getByTestId('preview-status')).toHaveText('Replaying at 10×');
  await finishRide(page);
  await expect(page.getByTestId('run-row')).toHaveText([/24\sturns/]);
});

test('a picked ride log is replayed into a scored run', async ({ page }) => {
  await openApp(page);
  await recordFile(page, rideLog);
  await expect(page.getByTestId('run-row')).toHaveText([/20\sturns/]);
  await expect(page.getByTestId('run-row-g-rank')).toHaveText(/^\d\d\.\d$/);
});

test('a reload that loses the picked file says so, and the recording can still be stopped', async ({ page }) => {
  await openApp(page);
  await openPreviewControls(page);
  await pickFile(page, rideLog);
  await page.getByRole('tab', { name: '1×', exact: true }).click();
  await closePreviewControls(page);
  await expect(page.getByTestId('preview-bar')).toContainText('Start replays ride.csv');
  await page.getByTestId('start').click();
  await expect.poll(() => elapsedS(page)).toBeGreaterThan(0);

  await page.reload();
  await expect(page.getByTestId('preview-status')).toHaveText('Replay cut short');
  await holdStop(page);
  await expect(page.getByTestId('preview-status')).toHaveText('Browser preview');
});

test('a bad file is refused by name and cause, and the chosen ride stays', async ({ page }) => {
  await openApp(page);
  await openPreviewControls(page);
  await pickFile(page, csv('empty.csv', ''));
  await expect(page.getByTestId('file-problem')).toHaveText('empty.csv: The file is empty.');
  await pickFile(page, csv('shopping.csv', 'item,price\nwax,12\n'));
  await expect(page.getByTestId('file-problem')).toHaveText(/^shopping\.csv: This is not .* a ride log/);
  await closePreviewControls(page);
  await expect(page.getByTestId('preview-bar')).toContainText('Start replays a simulated day');
});

test('a low battery slows the motion to 10 Hz and shows one notification', async ({ page }) => {
  await openApp(page);
  await openPreviewControls(page);
  await page.getByTestId('battery').selectOption('low');
  await closePreviewControls(page);
  await startRide(page, descentOf(12));
  await replayToEnd(page);
  await expect(page.getByTestId('motion')).toContainText('Motion 10 Hz');
  await expect(page.getByTestId('notification')).toHaveText([/Battery is low/]);
});

test('a simulated season fills History', async ({ page }) => {
  await page.clock.setSystemTime('2026-03-10T16:00:00+01:00');
  await openApp(page);
  await openPreviewControls(page);
  const expectAlert = await watchAlerts(page);
  await page.getByRole('button', { name: 'Add a simulated season' }).click();
  await expect(page.getByRole('dialog')).toBeHidden({ timeout: 150_000 });
  await expectAlert('Added 41 simulated runs to History');
  await openTab(page, 'history');
  await expect(page.getByTestId('season-days')).toHaveText('10');
});
