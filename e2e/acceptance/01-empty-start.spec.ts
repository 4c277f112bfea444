import { expect, test } from '@playwright/test';
import { openApp, openTab } from '../support/app';

test('1. Empty start', async ({ page }) => {
  await openApp(page, { units: 'metric' });
  await openTab(page, 'history');

  await expect(page.getByText('No rides yet — tap Start on the slope.', { exact: true })).toBeVisible();
  await expect(page.getByTestId('season-days')).toHaveText('0');
  await expect(page.getByTestId('season-runs')).toHaveText('0');
  await expect(page.getByTestId('season-distance')).toHaveText('0.0 km');
  await expect(page.getByTestId('season-vertical')).toHaveText('0 m');
  await expect(page.getByTestId('season-best-g-rank')).toHaveText('—');
  await expect(page.getByTestId('day-row')).toHaveCount(0);
});
