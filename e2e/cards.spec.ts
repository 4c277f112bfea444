import { expect, test } from '@playwright/test';
import { button, openApp, openTab } from './support/app';
import { chooseTab, downloadCard, onCard } from './support/cards';
import { descentOf, seedRuns } from './support/rides';

const DAY = '2025-01-15';

test('Run Detail shares its own run, under any name, and another run can be picked', async ({ page }) => {
  const name = '<b>{{gRank}}</b> $t(cards.title) WWWWWWWWWWWWWWWWWWWWWWWWWWW';
  await openApp(page);
  const runs = await seedRuns(
    page,
    [descentOf(12), descentOf(6, 2)].map((ride) => ({ ...ride, dayKey: DAY })),
  );
  await openTab(page, 'history');
  await page.getByTestId('day-row').click();
  await page.getByTestId('run-row').filter({ hasText: '—' }).click();
  await button(page, 'Rename run').click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await button(page, 'Save').click();
  await page.getByTestId('run-share').click();

  await expect(onCard(page, 'title')).toHaveText(name);
  await expect(onCard(page, 'g-rank')).toHaveCount(0);
  await expect(onCard(page, 'vertical')).toHaveText(`${Math.round(runs[1].verticalM)} m`);
  expect(await downloadCard(page)).toMatchObject({ fileName: `run-${DAY}.png`, header: { width: 1080 } });

  const picker = page.getByRole('combobox', { name: 'Run', exact: true });
  await expect(picker).toContainText(`${name} · ${Math.round(runs[1].verticalM)} m`);
  await picker.selectOption(runs[0].id);
  await expect(onCard(page, 'g-rank')).toHaveText(runs[0].gRank!.toFixed(1));
});

test.describe('on a small, sharp screen', () => {
  test.use({ viewport: { width: 320, height: 568 }, deviceScaleFactor: 2.625 });

  test('History shares its season, in three themes that are each 1080 pixels wide', async ({ page }) => {
    await openApp(page);
    const runs = await seedRuns(page, [
      { ...descentOf(12), dayKey: '2025-01-14' },
      { ...descentOf(12, 2), dayKey: DAY },
    ]);
    await openTab(page, 'history');
    await button(page, 'Season card').click();
    await expect(onCard(page, 'title')).toHaveText('Season 2024/25');
    await expect(onCard(page, 'days')).toHaveText('2');
    await expect(onCard(page, 'g-rank')).toHaveText(Math.max(...runs.map((run) => run.gRank!)).toFixed(1));

    const pictures = new Set<string>();
    for (const theme of ['Night', 'Alpenglow', 'Lift pass']) {
      await chooseTab(page, theme);
      const { header, png } = await downloadCard(page);
      expect(header).toEqual({ format: 'PNG', width: 1080, height: 1350 });
      pictures.add(png.toString('base64'));
    }
    expect(pictures.size).toBe(3);
  });
});

test('deleting a run withdraws its badge from Day Summary and History', async ({ page }) => {
  await openApp(page);
  const rideOf = (dayKey: string, peakLatG: number) => ({
    dayKey,
    segments: [{ kind: 'descent' as const, turns: 12, durationS: 60, peakLatG }],
  });
  await seedRuns(page, [rideOf('2025-01-13', 0.4), rideOf(DAY, 0.7)]);
  await openTab(page, 'history');
  await expect(page.getByTestId('season-badges').getByRole('listitem')).toHaveText([/New best G-Rank/, /First run/]);
  await page.getByTestId('day-row').first().click();
  await expect(page.getByTestId('day-badges').getByRole('listitem')).toHaveText([/New best G-Rank/]);

  await page.getByTestId('run-row').click();
  await page.getByTestId('run-delete').click();
  await page.getByTestId('confirm-delete').click();
  await expect(page.getByTestId('day-badges')).toHaveCount(0);
  await openTab(page, 'history');
  await expect(page.getByTestId('season-badges').getByRole('listitem')).toHaveText([/First run/]);
});
