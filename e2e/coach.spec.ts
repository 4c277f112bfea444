import { expect, test } from '@playwright/test';
import { button, openApp } from './support/app';
import { replayToEnd, startRide } from './support/rides';

test('each run is told on the lock screen, aloud and on the live screen, and the focus can be changed', async ({
  page,
}) => {
  await page.addInitScript(() => {
    const spoken: string[] = [];
    Object.assign(window, { spoken });
    speechSynthesis.speak = ({ text }) => void spoken.push(text);
  });
  await openApp(page, { speaksResults: true });
  const lap = (traverseMs: number) =>
    [
      { kind: 'descent', turns: 20, traverseMs },
      { kind: 'rest', durationS: 20 },
      { kind: 'lift', to: { eastM: 0, northM: 0, upM: 0 } },
      { kind: 'rest', durationS: 10 },
    ] as const;
  await startRide(page, { seed: 2, segments: [{ kind: 'rest', durationS: 10 }, ...lap(1200), ...lap(900)] }, '60');
  const spoken = () => page.evaluate(() => (window as unknown as { spoken: string[] }).spoken);
  await expect
    .poll(spoken, { timeout: 90_000 })
    .toEqual([expect.stringMatching(/^G-Rank \d+\.\d\. Focus: Link your turns\.$/)]);
  await replayToEnd(page);

  const figures = /Dead time between turns 1\.\d.s.→.1\.\d.s/;
  await expect(page.getByTestId('last-run')).toContainText(figures);
  await expect(page.getByTestId('run-notification')).toHaveText([figures]);
  const gRank = await page.getByTestId('last-run-g-rank').innerText();
  await page.getByTestId('run-notification').getByText(`G-Rank ${gRank}.`).click();
  await expect(page.getByTestId('run-g-rank')).toHaveText(gRank);
  await expect(page.getByTestId('coach')).toContainText('Too few runs to tell');

  await button(page, 'Choose your focus').click();
  await page.getByRole('radio', { name: /Finish each turn/ }).click();
  await expect(page.getByTestId('coach')).toContainText('Focus: Finish each turn');
  await button(page, 'Back').click();
  await expect(page.getByTestId('last-run')).toContainText('Focus: Finish each turn');
});
