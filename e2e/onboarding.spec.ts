import { expect, test, type Page } from '@playwright/test';
import { button, openApp, openTab } from './support/app';
import { setPermission } from './support/rides';

const press = (page: Page, name: string) => button(page, name).click();
const card = (page: Page) => page.getByTestId('permission-card');
const expectStep = (page: Page, step: number) =>
  expect(page.getByRole('progressbar', { name: `Step ${step} of 4` })).toBeVisible({ timeout: 90_000 });

async function passPocketStep(page: Page) {
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  await page.goto('/');
  await expectStep(page, 1);
  await expect(page.getByText('snug, zipped pocket')).toBeVisible();
  await press(page, 'Continue');
}

for (const lastChoice of ['Set up warnings', 'Not now']) {
  test(`onboarding that ends with "${lastChoice}" leads to Start, and is not shown again`, async ({ page }) => {
    await passPocketStep(page);
    await press(page, 'Set up location');
    await press(page, 'Set up motion');
    await expectStep(page, 4);
    await press(page, lastChoice);
    await expect(page.getByTestId('start')).toBeVisible();
    await page.reload();
    await expect(page.getByTestId('start')).toBeVisible();
  });
}

test('each refusal blocks its step, and the card clears by itself once it is allowed', async ({ page }) => {
  await passPocketStep(page);
  await setPermission(page, 'motion', 'denied');
  for (const [state, title] of [
    ['denied', 'Location is not allowed'],
    ['approximate', 'Location is only approximate'],
    ['whileInUse', 'Location is not set to Always'],
  ] as const) {
    await setPermission(page, 'location', state);
    await expect(card(page)).toContainText(title);
    await expectStep(page, 2);
  }

  await press(page, 'Open settings');
  await page.getByTestId('permission-location').selectOption('granted');
  await press(page, 'Close');
  await expect(card(page)).toContainText('Motion is not allowed');

  await setPermission(page, 'motion', 'granted');
  await expectStep(page, 4);
  await expect(card(page)).toBeHidden();
});

test('a rider who refuses location can still open History, and is asked the rest on Home', async ({ page }) => {
  await passPocketStep(page);
  await setPermission(page, 'location', 'denied');
  await press(page, 'Look around first');
  await openTab(page, 'history');
  await expect(page.getByText('No rides yet')).toBeVisible();

  await openTab(page, 'home');
  await expect(card(page)).toContainText('Location is not allowed');
  await setPermission(page, 'location', 'granted');
  await press(page, 'Set up motion');
  await expect(page.getByTestId('start')).toBeVisible();
});

test('a permission withdrawn later puts the card in the place of Start, and leaves today’s totals', async ({
  page,
}) => {
  await openApp(page);
  await expect(page.getByTestId('start')).toBeVisible();
  await setPermission(page, 'motion', 'denied');
  await expect(card(page)).toContainText('Motion is not allowed');
  await expect(page.getByTestId('start')).toBeHidden();
  await expect(page.getByTestId('today-runs')).toBeVisible();
});
