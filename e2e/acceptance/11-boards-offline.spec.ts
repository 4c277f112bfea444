import { expect } from '@playwright/test';
import { openAndSignIn, registerWithRun, test } from '../support/accounts';
import { button, openTab } from '../support/app';

test('11. Boards offline', async ({ page, context, newRider }) => {
  const crashes: Error[] = [];
  page.on('pageerror', (error) => crashes.push(error));
  const ada = newRider('Ada');
  await registerWithRun(ada);
  await openAndSignIn(page, ada);
  await openTab(page, 'home');

  await context.setOffline(true);
  await openTab(page, 'boards');
  await expect(page.getByText('The boards need a connection')).toBeVisible();
  await expect(page.getByTestId('board-row')).toHaveCount(0);
  await button(page, 'Retry').click();
  await expect(button(page, 'Retry')).toBeVisible();

  // One bar of signal: connected, but nothing gets through.
  await page.route('**/api/v1/**', (route) => route.abort());
  await openTab(page, 'settings');
  await context.setOffline(false);
  // The end of a sync fetches the board too, so it is waited out to leave that to Retry.
  await expect(page.getByTestId('sync-status')).toContainText('Trying again');
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.url().includes('/leaderboard')),
    openTab(page, 'boards'),
  ]);
  await expect(page.getByText('The server could not be reached')).toBeVisible();

  await page.unroute('**/api/v1/**');
  await button(page, 'Retry').click();
  await expect(page.getByTestId('own-row')).toContainText(ada.profile.displayName);
  expect(crashes).toEqual([]);
});
