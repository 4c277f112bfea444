import { expect, test } from '@playwright/test';
import { openApp } from '../support/app';
import { holdStop, replayToEnd, startRide } from '../support/rides';

test('5. Lift ride', async ({ page }) => {
  await openApp(page, { units: 'metric' });
  await startRide(page, { segments: [{ kind: 'lift', durationS: 300, speedMs: 5 }] });
  await replayToEnd(page);

  await expect(page.getByTestId('elapsed')).toHaveText(/^5:\d\d$/);
  await expect(page.getByTestId('live-runs')).toHaveText('0');
  await expect(page.getByTestId('live-distance')).toHaveText('0.0 km');

  await holdStop(page);
  await expect(page.getByText('No runs on this day')).toBeVisible();
  await expect(page.getByTestId('run-row')).toHaveCount(0);
});
