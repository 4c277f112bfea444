import { expect, test } from '@playwright/test';
import { button, openApp } from '../support/app';
import { chooseTab, downloadCard, inkInPng, onCard } from '../support/cards';
import { descentOf, recordRide } from '../support/rides';

const [WHITE, ORANGE] = [
  [245, 245, 245],
  [255, 122, 51],
];

test('9. Share card', async ({ page }) => {
  await openApp(page);
  await recordRide(page, descentOf(12));
  const distance = await page.getByTestId('day-distance').innerText();
  const vertical = await page.getByTestId('day-vertical').innerText();
  const gRank = await page.getByTestId('day-best-g-rank').innerText();
  expect(Number(gRank)).toBeGreaterThan(0);

  await button(page, 'Share').click();
  await chooseTab(page, 'Day');
  await chooseTab(page, 'Night');
  await expect(onCard(page, 'distance')).toHaveText(distance);
  await expect(onCard(page, 'vertical')).toHaveText(vertical);
  await expect(onCard(page, 'g-rank')).toHaveText(gRank);
  await expect(onCard(page, 'badges')).toContainText('First run');

  // A browser downloads the file that a phone hands to its share sheet.
  const { fileName, header, png } = await downloadCard(page);
  expect(fileName).toMatch(/^day-\d{4}-\d\d-\d\d\.png$/);
  expect(header).toEqual({ format: 'PNG', width: 1080, height: 1350 });
  for (const part of ['distance', 'vertical', 'g-rank']) {
    expect(await inkInPng(page, png, part, WHITE), part).toBeGreaterThan(0.1);
  }
  expect(await inkInPng(page, png, 'badges', ORANGE)).toBeGreaterThan(0.1);
  expect(await inkInPng(page, png, 'route', ORANGE)).toBeGreaterThan(0.005);
});
