import { expect, test } from '@playwright/test';
import { openApp } from '../support/app';
import { descentOf, recordRide } from '../support/rides';

test('2. Offline recording', async ({ page, context }) => {
  await openApp(page);
  // A browser fetches the database's own code, which a phone has installed.
  await expect(page.getByTestId('today-runs')).toHaveText('0');
  await context.setOffline(true);
  expect(await page.evaluate(() => navigator.onLine)).toBe(false);

  await recordRide(page, descentOf(10));

  await expect(page.getByTestId('day-runs')).toHaveText('1');
  const run = page.getByTestId('run-row');
  await expect(run).toHaveCount(1);
  await expect(run).toContainText('10 turns');
  await expect(run.getByTestId('run-row-g-rank')).toHaveText(/^\d{1,2}\.\d$/);
  await expect(run.getByTestId('sync-state')).toHaveText('Saved on this phone');
});
