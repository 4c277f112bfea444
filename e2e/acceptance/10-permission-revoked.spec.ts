import { expect, test } from '@playwright/test';
import { openApp } from '../support/app';
import { setPermission, startRide } from '../support/rides';

test('10. Permission revoked', async ({ page }) => {
  await openApp(page);
  await startRide(page, { runs: 1 }, '1');
  await expect(page.getByTestId('recording-state')).toHaveText('Recording');

  await setPermission(page, 'location', 'denied');
  await expect(page.getByTestId('recording-state')).toHaveText('Paused');
  await expect(page.getByTestId('notification')).toContainText('Recording is paused');
  await expect(page.getByTestId('permission-card')).toBeVisible();

  await setPermission(page, 'location', 'granted');
  await page.getByTestId('resume').click();
  await expect(page.getByTestId('recording-state')).toHaveText('Recording');
  await expect(page.getByTestId('notification')).toBeHidden();
});
