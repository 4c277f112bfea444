import { expect, test } from '@playwright/test';
import { openApp, openTab } from './support/app';
import { seedRuns } from './support/rides';

test.use({ locale: 'de-DE' });

test('a German phone is spoken to in German, and a switch to French reaches open screens and outlives a restart', async ({
  page,
}) => {
  await openApp(page);
  await seedRuns(page, [{ dayKey: '2024-03-03', runs: 2, seed: 2 }]);
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
  await expect(page.getByTestId('preview-status')).toHaveText('Browser-Vorschau');
  await openTab(page, 'history');
  await expect(page.getByTestId('day-row')).toContainText(/So\. 3\. März 2024.*2\sAbfahrten/);
  await page.getByTestId('day-row').click();
  await expect(page.getByTestId('day-best-g-rank')).toHaveText(/^\d+,\d$/);

  await openTab(page, 'settings');
  await page.getByRole('combobox', { name: 'Land', exact: true }).selectOption({ label: 'Österreich' });
  await page.getByRole('combobox', { name: 'Sprache' }).selectOption('fr');
  await expect(page.getByRole('combobox', { name: 'Pays' }).locator(':checked')).toHaveText('Autriche');
  await openTab(page, 'history');
  await expect(page.getByRole('heading', { name: 'Descentes', exact: true })).toBeVisible();

  await page.reload();
  await expect(page.getByTestId('tab-history')).toContainText('Carnet');
  await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
});
