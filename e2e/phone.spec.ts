import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { button, openApp, openTab } from './support/app';
import { descentOf, setPermission, startRide } from './support/rides';

test('Settings says when notifications are off, and the first Start asks for them', async ({ page }) => {
  await openApp(page);
  await setPermission(page, 'notifications', 'undetermined');
  await openTab(page, 'settings');
  await expect(page.getByTestId('notifications-off')).toContainText('nothing can warn you');

  await startRide(page, descentOf(10), '1');
  await setPermission(page, 'location', 'denied');
  await expect(page.getByTestId('notification')).toContainText('Recording is paused');
  await openTab(page, 'settings');
  await expect(page.getByTestId('notifications-off')).toBeHidden();

  await setPermission(page, 'notifications', 'denied');
  await expect(page.getByTestId('notifications-off').getByRole('button')).toHaveText('Open settings');
});

test('the pocket test passes on a simulated walk, and its report can be shared', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'settings');
  await button(page, 'Pocket test').click();
  await button(page, 'Start the test').click();
  await expect(page.getByText('Ready to ride')).toBeVisible({ timeout: 90_000 });
  const download = page.waitForEvent('download');
  await button(page, 'Share the report').click();
  const report = readFileSync(await (await download).path(), 'utf8');
  expect(report).toContain('Motion: 50 Hz');
  expect(report).toMatch(/Left and right: 3\d\d° left, then 3\d\d° right/);
});

test('About has the privacy notice, the map’s credit and the licences', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'settings');
  await button(page, 'About').click();
  await expect(page.getByText('OpenStreetMap contributors, by way')).toBeVisible();
  await button(page, 'Privacy notice').click();
  await expect(page.getByRole('dialog')).toContainText('about 50 km');
  await button(page, 'Close').click();
  await button(page, 'MIT').click();
  await expect(page.getByRole('dialog')).toContainText(/react-native · Copyright .*Permission is hereby granted/s);
});

test('the preview’s bar is clear of a notch, and the app leaves no second gap under it', async ({ page }) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 59 } });
  await openApp(page);
  await expect.poll(async () => (await page.getByTestId('preview-bar').boundingBox())!.y).toBe(59);
  const bar = (await page.getByTestId('preview-bar').boundingBox())!;
  const title = (await page.getByRole('heading').first().boundingBox())!;
  expect(title.y - bar.y - bar.height).toBeLessThan(30);
});
