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

  // One bar of signal: connected, but nothing gets through until Retry is pressed.
  // A sync and a return to the tab fetch the board too, and must not be what brings it back.
  const signal = await page.evaluateHandle(() => {
    const signal = { isBack: false };
    const onPress = ({ target }) => (signal.isBack ||= target.textContent === 'Retry');
    document.addEventListener('pointerup', onPress, { capture: true });
    return signal;
  });
  await page.route('**/api/v1/**', async (route) =>
    (await signal.evaluate(({ isBack }) => isBack)) ? route.continue() : route.abort(),
  );
  await openTab(page, 'settings');
  await context.setOffline(false);
  await expect(page.getByTestId('sync-status')).toContainText('Trying again');
  await openTab(page, 'boards');
  await expect(page.getByText('The server could not be reached')).toBeVisible();

  await button(page, 'Retry').click();
  await expect(page.getByTestId('own-row')).toContainText(ada.profile.displayName);
  expect(crashes).toEqual([]);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
