import { expect, test } from '@playwright/test';
import { button, openApp } from '../support/app';
import { descentOf, recordRide } from '../support/rides';

/** The rule itself, written apart from the engine: the mean, less 10 times the coefficient of variation. */
function windowValue(scores: number[]) {
  const mean = scores.reduce((sum, score) => sum + score) / scores.length;
  const deviation = Math.sqrt(scores.reduce((sum, score) => sum + (score - mean) ** 2, 0) / scores.length);
  return mean - (10 * deviation) / mean;
}

/** The scores and the G-Rank are each shown to 0.1, which is up to 0.05 off. */
const ROUNDING = 0.11;

test('6. Best window', async ({ page }) => {
  await openApp(page);
  await recordRide(page, descentOf(12));
  await page.getByTestId('run-row').click();
  await expect(page.getByTestId('run-turn-count')).toHaveText('12');

  const highlighted = page.getByTestId(/^best-turn-bar-/);
  const others = page.getByTestId(/^other-turn-bar-/);
  await expect(highlighted).toHaveCount(8);
  await expect(others).toHaveCount(4);
  expect(await highlighted.first().getAttribute('fill')).not.toBe(await others.first().getAttribute('fill'));
  const numbers = await highlighted.evaluateAll((bars) =>
    bars.map((bar) => Number(bar.dataset.testid.split('-').pop())),
  );
  expect(numbers).toEqual([0, 1, 2, 3, 4, 5, 6, 7].map((place) => numbers[0] + place));
  await button(page, 'The best 8, turn by turn').click();
  await expect(page.getByTestId('turn-number')).toHaveText(numbers.map(String));

  const gRank = Number(await page.getByTestId('run-g-rank').textContent());
  const shownScores = (await page.getByTestId('turn-score').allTextContents()).map(Number);
  expect(Math.abs(windowValue(shownScores) - gRank)).toBeLessThan(ROUNDING);

  // Read every turn from its bar: the highlighted ones are those of the table, and no other 8 in a row beat them.
  const chart = page.getByTestId('turn-chart');
  const { width } = await chart.boundingBox();
  const scores: number[] = [];
  for (let turn = 1; turn <= 12; turn++) {
    await chart.click({ position: { x: (width * (turn - 0.5)) / 12, y: 70 } });
    await expect(page.getByTestId('turn-panel')).toContainText(`Turn ${turn} of 12`);
    scores.push(
      parseFloat(
        await page
          .getByTestId('turn-panel')
          .getByLabel(/^Score/)
          .textContent(),
      ),
    );
  }
  expect(numbers.map((number) => scores[number - 1])).toEqual(shownScores);
  for (let start = 0; start <= 4; start++) {
    expect(windowValue(scores.slice(start, start + 8))).toBeLessThan(gRank + ROUNDING);
  }
});
