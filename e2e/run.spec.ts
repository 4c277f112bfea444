import { expect, test, type Locator, type Page } from '@playwright/test';
import type { SeededRide } from '../src/preview/seedRuns';
import { button, openApp, openTab, tapChart, watchAlerts } from './support/app';
import { descentOf, recordRide, seedRuns } from './support/rides';

const rideOf = (dayKey: string, peakLatG: number, turns = 30): SeededRide => ({
  dayKey,
  seed: 1,
  segments: [
    { kind: 'rest', durationS: 10 },
    { kind: 'descent', turns, peakLatG },
    { kind: 'rest', durationS: 10 },
  ],
});

/** Stores the rides, and opens the run of the newest day. */
async function openRun(page: Page, rides = [rideOf('2025-01-15', 0.6)]) {
  await openApp(page, { units: 'metric' });
  const runs = await seedRuns(page, rides);
  await openTab(page, 'history');
  await page.getByTestId('day-row').first().click();
  await page.getByTestId('run-row').click();
  // Charts and maps are drawn, and take taps, only once they have been measured.
  await expect(page.getByTestId(/^best-turn-bar-/)).toHaveCount(8);
  await expect(page.getByTestId('route-map').getByTestId('map-marker-start')).toBeVisible();
  return runs;
}

/** The turn panel scrolls the page as it opens, and a click made meanwhile lands on whatever has slid under it. */
async function untilStill(part: Locator) {
  let lastY = NaN;
  const hasMoved = async () => lastY !== (lastY = (await part.boundingBox()).y);
  await expect.poll(hasMoved, { intervals: [700] }).toBe(false);
}

const figure = async (page: Page, testId: string) =>
  Number((await page.getByTestId(testId).textContent()).replace('−', '-').replace('±', ''));
const selectedTurn = async (page: Page) =>
  Number(/Turn (\d+)/.exec(await page.getByTestId('turn-panel').innerText())[1]);

test('a recorded run with 6 turns shows a dash, its reason and no highlight', async ({ page }) => {
  await openApp(page);
  await recordRide(page, descentOf(6));
  await page.getByTestId('run-row').click();

  await expect(page.getByTestId('run-g-rank')).toHaveText('—');
  await expect(page.getByTestId('no-g-rank-reason')).toContainText('6 turns counted, 8 needed');
  await expect(page.getByTestId(/^other-turn-bar-/)).toHaveCount(6);
  await expect(page.getByTestId(/^best-turn-bar-/)).toHaveCount(0);
});

test('the parts add up to the G-Rank, which is compared with earlier runs', async ({ page }) => {
  const rides = [rideOf('2025-01-10', 0.9), rideOf('2025-01-12', 0.4), rideOf('2025-01-15', 0.6)];
  const [best, previous, run] = await openRun(page, rides);

  const parts = await Promise.all(['g-force', 'rhythm', 'variation'].map((part) => figure(page, `points-${part}`)));
  expect(parts[0] + parts[1] + parts[2]).toBeCloseTo(await figure(page, 'run-g-rank'), 9);
  expect(await figure(page, 'delta-previous')).toBeCloseTo(run.gRank - previous.gRank, 9);
  expect(await figure(page, 'delta-best')).toBeCloseTo(run.gRank - best.gRank, 9);

  await button(page, 'Compare runs').click();
  await expect(page.getByTestId('compared-other')).toContainText(`Personal best${best.gRank.toFixed(1)}`);
  await expect(page.getByTestId('compare-verdict')).toContainText(`${(best.gRank - run.gRank).toFixed(1)} behind`);
  await button(page, 'Choose another run').click();
  await page.getByTestId('run-choice').last().click();
  await expect(page.getByTestId('compared-other')).toContainText(`Same slope${previous.gRank.toFixed(1)}`);
  await expect(page.getByTestId('compare-verdict')).toContainText('ahead, mostly on g‑force');
});

test('a turn picked on the chart, the map or the profile is marked on all three, among 300', async ({ page }) => {
  await openRun(page, [rideOf('2025-01-15', 0.6, 300)]);
  await button(page, 'Through the run').click();
  const map = page.getByTestId('route-map');
  const marks = async () => ({
    turn: await selectedTurn(page),
    onMap: await page.getByTestId('map-marker-selection').evaluate((marker: HTMLElement) => marker.offsetTop),
    onProfile: (await page.getByTestId('selected-moment').first().boundingBox()).x,
  });

  await tapChart(page.getByTestId('turn-overview'), { x: 10, y: 20 });
  const top = await marks();
  await untilStill(map);
  await map.click({ position: { x: 250, y: 150 } });
  const middle = await marks();
  await tapChart(page.getByTestId('profile-altM'), { x: 290, y: 40 });
  const bottom = await marks();

  // The descent heads south, which is down the map.
  for (const mark of ['turn', 'onMap', 'onProfile']) {
    expect(top[mark]).toBeLessThan(middle[mark]);
    expect(middle[mark]).toBeLessThan(bottom[mark]);
  }
  await expect(page.getByTestId(new RegExp(`turn-bar-${bottom.turn}$`))).toBeAttached();
  await expect(page.getByTestId('turn-chart').getByTestId('selected-column')).toBeAttached();
  await expect(page.getByTestId('turn-panel')).toBeInViewport({ ratio: 1 });
  await button(page, 'Previous turn').click();
  expect(await selectedTurn(page)).toBe(bottom.turn - 1);
  await button(page, 'Close turn details').click();
  await expect(page.getByTestId('map-marker-selection')).toBeHidden();
});

test.describe('with a finger', () => {
  test.use({ hasTouch: true });

  test('a sideways drag on the chart selects turns, and an upward one only scrolls', async ({ page }) => {
    await openRun(page, [rideOf('2025-01-15', 0.6)]);
    // The score shows how far the page has scrolled.
    const scoreY = async () => (await page.getByTestId('run-g-rank').boundingBox()).y;
    const unscrolledY = await scoreY();
    const chart = page.getByTestId('turn-chart');
    const browser = await page.context().newCDPSession(page);
    const box = await chart.boundingBox();
    async function swipe(dx: number, dy: number) {
      const at = (share: number) => [{ x: box.x + 12 + share * dx, y: box.y + 100 + share * dy }];
      await browser.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
      for (let step = 1; step <= 12; step++) {
        await browser.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(step / 12) });
      }
      await browser.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    }

    await swipe(0, 0);
    const first = await selectedTurn(page);
    await swipe((box.width * 10) / 14, -30);
    await expect.poll(() => selectedTurn(page)).toBe(first + 10);
    expect(await scoreY()).toBe(unscrolledY);

    await swipe(20, -150);
    await expect.poll(scoreY).toBeLessThan(unscrolledY - 100);
    expect(await selectedTurn(page)).toBe(first + 10);
  });
});

test('a name stays text, too long a one is refused, and an empty one restores the default', async ({ page }) => {
  await openRun(page);
  async function saveName(name: string) {
    await page.getByLabel('Name', { exact: true }).fill(name);
    await button(page, 'Save').click();
  }
  const defaultName = await page.getByRole('heading').first().innerText();
  const name = '<b>Powder</b> {{day}} $t(common.save)';

  await button(page, 'Rename run').click();
  await saveName('x'.repeat(61));
  await expect(page.getByText('Use at most 60 characters.')).toBeVisible();
  await saveName(name);
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await page.getByTestId('run-delete').click();
  await expect(page.getByRole('dialog')).toContainText(name);
  await button(page, 'Keep run').click();

  await button(page, 'Rename run').click();
  await saveName('  ');
  await expect(page.getByRole('heading', { name: defaultName, exact: true })).toBeVisible();
});

test('a run is deleted once that is confirmed', async ({ page }) => {
  await openRun(page);
  await page.getByTestId('run-delete').click();
  const expectAlert = await watchAlerts(page);
  await page.getByTestId('confirm-delete').click();

  await expectAlert('Run deleted');
  await expect(page.getByTestId('run-g-rank')).toHaveCount(0);
  await expect(page.getByTestId('run-row')).toHaveCount(0);
});

test('a toast leaves Back and the header’s actions free', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openRun(page);
  await page.getByTestId('run-delete').click();
  // Long timers are held, so that the toast is still there however slow the test is.
  await page.evaluate(() => {
    const { setTimeout } = window;
    Object.assign(window, { setTimeout: (work, delayMs) => setTimeout(work, delayMs > 1000 ? 600_000 : delayMs) });
  });
  await page.getByTestId('confirm-delete').click();
  await expect(page.getByTestId('toast')).toHaveText(/Run deleted/);

  await button(page, 'Back').click();
  await page.getByRole('combobox', { name: 'Season' }).click({ trial: true });
  await page.getByTestId('toast').click();
  await expect(page.getByTestId('toast')).toHaveCount(0);
});

test('on the smallest phone, the turn panel leaves the whole chart in view', async ({ page }) => {
  await openRun(page);
  await page.setViewportSize({ width: 320, height: 568 });
  await page.getByTestId('turn-chart').click();
  await expect(page.getByTestId('turn-panel')).toBeVisible();
  await expect(page.getByTestId('turn-chart')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('turn-overview')).toBeInViewport({ ratio: 1 });
});
