import { expect, test, type Page } from '@playwright/test';
import { button, openApp, openTab, tapChart } from './support/app';
import { descentOf, recordRide, seedRuns, startRide } from './support/rides';

const carpetLap = [
  { kind: 'lift', type: 'ropeTow', verticalM: 14, speedMs: 1.2 },
  { kind: 'rest', durationS: 15 },
  { kind: 'descent', level: 'beginner', verticalM: 14, speedMs: 3, grade: 0.12 },
  { kind: 'rest', durationS: 15 },
] as const;

async function openDay(page: Page, runs: number) {
  await openApp(page, { units: 'metric' });
  const seeded = await seedRuns(page, [{ dayKey: '2025-01-15', runs, seed: 2 }]);
  await openTab(page, 'history');
  await page.getByTestId('day-row').click();
  return seeded;
}

test('a beginner’s laps are shown and listed as practice, and one can be counted as a run and back', async ({
  page,
}) => {
  await openApp(page, { units: 'metric' });
  await recordRide(page, { segments: [...carpetLap, ...carpetLap, ...carpetLap] });
  await expect(page.getByTestId('practice')).toContainText(/3 practice descents.*Distance.*Vertical.*Turns/);
  await openTab(page, 'history');
  await expect(page.getByTestId('day-row')).toContainText('3 practice descents');
  await expect(page.getByTestId('season-days')).toHaveText('0');

  await page.getByTestId('day-row').click();
  await button(page, 'Correct this day').click();
  await button(page, 'This was a run').first().click();
  await expect(button(page, 'This was a run')).toHaveCount(2);
  await button(page, 'Back').click();
  await page.getByRole('button').and(page.getByTestId('run-row')).click();
  await button(page, 'Correct this run').click();
  await button(page, 'This was not a run').click();
  await expect(page.getByTestId('day-row')).toContainText('3 practice descents');
});

test('the full map, the timeline and the numbers select the same run', async ({ page }) => {
  await openDay(page, 3);
  await button(page, 'Open the map full screen').click();
  const selected = page.getByTestId('selected-run');
  await page.getByTestId('run-chip').nth(1).click();
  await expect(page.getByTestId('full-day-map').getByText('2', { exact: true })).toBeVisible();
  const timeline = page.getByRole('img', { name: /^Altitude from/ });
  await tapChart(timeline, { x: (await timeline.boundingBox())!.width - 8, y: 50 });
  await expect(page.getByTestId('run-chip').nth(2)).toHaveAttribute('aria-selected', 'true');
  await button(page, 'Zoom in').click();
  const gRank = await selected.getByTestId('selected-run-g-rank').innerText();
  await selected.click();
  await expect(page.getByTestId('run-g-rank')).toHaveText(gRank);
});

test('a trim and a dismissal outlive a reload, and each can be undone', async ({ page }) => {
  const runs = await openDay(page, 2);
  const vertical = page.getByTestId('day-vertical');
  const whole = (await vertical.textContent())!;
  const reopenDay = async () => {
    await page.reload();
    await openTab(page, 'history');
    await page.getByTestId('day-row').click();
  };
  const correctFirstRun = async () => {
    await page.getByTestId('run-row').first().click();
    await button(page, 'Correct this run').click();
  };

  await correctFirstRun();
  await tapChart(page.getByTestId('trim-profile'), { x: 100, y: 40 });
  await button(page, 'Save the trim').click();
  await expect(button(page, 'Undo the trim')).toBeVisible();
  await reopenDay();
  await expect(vertical).not.toHaveText(whole);
  await correctFirstRun();
  await button(page, 'Undo the trim').click();
  await expect(vertical).toHaveText(whole);

  await button(page, 'This was not a run').click();
  await expect(page.getByTestId('day-runs')).toHaveText('1');
  await reopenDay();
  await button(page, 'Correct this day').click();
  await button(page, 'Undo').click();
  await expect(vertical).toHaveText(whole);
  await expect(page.getByTestId('run-row').filter({ hasText: '9:00' })).toContainText(runs[0].gRank!.toFixed(1));

  await button(page, 'Delete this day').click();
  await page.getByTestId('confirm-delete').click();
  await expect(page.getByText('No rides yet — tap Start on the slope.')).toBeVisible();
});

test('a day without motion leads with its vertical, and says that turns were not measured', async ({ page }) => {
  await openApp(page, { units: 'metric' });
  await recordRide(page, { ...descentOf(12), sensors: { hasMotion: false } });
  await expect(page.getByText('Turns were not measured')).toBeVisible();
  await expect(page.getByTestId('day-best-g-rank')).toHaveCount(0);
  await expect(page.getByTestId('run-row')).toContainText('turns not measured');
});

test('after a second Start, the live screen shows the whole day', async ({ page }) => {
  await openApp(page, { units: 'metric' });
  await recordRide(page, descentOf(12));
  const vertical = (await page.getByTestId('day-vertical').textContent())!;
  await startRide(page, { segments: [{ kind: 'rest', durationS: 120 }] }, '1');
  await expect(page.getByTestId('live-runs')).toHaveText('1');
  await expect(page.getByTestId('live-vertical')).toHaveText(vertical);
});
