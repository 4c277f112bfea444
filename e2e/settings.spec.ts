import { readFileSync } from 'node:fs';
import { expect, test, type Page } from '@playwright/test';
import { enter, field, openApp, openTab, watchAlerts } from './support/app';
import { onCard } from './support/cards';
import { descentOf, seedRuns } from './support/rides';

const picker = (page: Page, name: string) => page.getByRole('combobox', { name, exact: true });
const stored = (page: Page) => page.evaluate(() => JSON.parse(localStorage.getItem('settings')!).state);

test('bad input stays in its field with the reason, and saves nothing', async ({ page }) => {
  await openApp(page, { displayName: 'Ada', birthYear: 1990 });
  await openTab(page, 'settings');
  await enter(page, 'Display name', 'A name of twenty-five xxx');
  await enter(page, 'Birth year', '19x0');
  await expect(page.getByText('Use 2 to 24 characters.')).toBeVisible();
  await expect(page.getByText('Enter a four-digit year')).toBeVisible();

  await picker(page, 'Country').selectOption('JP');
  const expectAlert = await watchAlerts(page);
  await openTab(page, 'home');
  await expectAlert('Display name was not saved');
  await expectAlert('Birth year was not saved');
  await openTab(page, 'settings');
  await expect(field(page, 'Display name')).toHaveValue('A name of twenty-five xxx');
  expect(await stored(page)).toMatchObject({ displayName: 'Ada', birthYear: 1990, country: 'JP' });

  await enter(page, 'Display name', ' 山田 ');
  await enter(page, 'Birth year', '');
  await expect(field(page, 'Display name')).toHaveValue('山田');
  await expect(page.getByText(/Use 2 to 24|Enter a four-digit/)).toHaveCount(0);
  expect(await stored(page)).toMatchObject({ displayName: '山田', birthYear: null });
});

test('typed text is saved on leaving the screen, and every choice survives a restart', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'settings');
  const { version } = JSON.parse(readFileSync('package.json', 'utf8'));
  await expect(page.getByRole('button', { name: 'About' })).toContainText(`Ski Run Tracker ${version}`);
  await expect(picker(page, 'Stance')).toBeHidden();
  await picker(page, 'I ride on').selectOption('snowboard');
  await picker(page, 'Stance').selectOption('goofy');
  await picker(page, 'Appearance').selectOption('dark');
  const expectAlert = await watchAlerts(page);
  await field(page, 'Birth year').fill('1984');
  await openTab(page, 'home');
  await expectAlert('Birth year saved');

  await page.reload();
  await openTab(page, 'settings');
  await expect(field(page, 'Birth year')).toHaveValue('1984');
  await expect(picker(page, 'Stance')).toHaveValue('goofy');
  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', 'rgb(245, 245, 245)');
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('units start as imperial, and a change reaches History and the cards', async ({ page }) => {
    await openApp(page);
    const [{ distanceM, verticalM }] = await seedRuns(page, [descentOf(12)]);
    await openTab(page, 'history');
    await expect(page.getByTestId('season-distance')).toHaveText(`${(distanceM / 1609.344).toFixed(1)} mi`);
    await page.getByRole('button', { name: 'Season card' }).click();
    await expect(onCard(page, 'vertical')).toHaveText(/ ft$/);

    await openTab(page, 'settings');
    await picker(page, 'Units').selectOption('metric');
    await openTab(page, 'history');
    await expect(onCard(page, 'distance')).toHaveText(`${(distanceM / 1000).toFixed(1)} km`);
    await expect(onCard(page, 'vertical')).toHaveText(`${Math.round(verticalM)} m`);
  });
});
