import { expect, type Page, type Route } from '@playwright/test';
import { dayKeyAt, previousSeasonKey, seasonKeyOf } from '@ski/contract';
import { format, parseISO, subYears } from 'date-fns';
import { newUpload } from '../backend/src/services/newUpload';
import { DAY_MS } from '../tests/support/units';
import {
  apiOf,
  chooseFilter,
  chooseResort,
  openAndSignIn,
  openBoard,
  register,
  registerWithRun,
  returnToBoard,
  rowOf,
  test,
} from './support/accounts';
import { button, openApp, openTab } from './support/app';
import { descentOf, seedRuns } from './support/rides';

const values = (page: Page) => page.getByTestId('board-row').getByTestId('rider-value');

/** The end of a sync fetches the board again. */
async function waitOutSync(page: Page) {
  await openTab(page, 'settings');
  await expect(page.getByTestId('sync-status')).toContainText(/Up to date.*Last synced/);
}

test('signed out, Top Riders offers to sign in and asks the server for no board', async ({ page }) => {
  const boardRequests: string[] = [];
  page.on('request', (request) => request.url().includes('/leaderboard') && boardRequests.push(request.url()));
  await openApp(page);
  await openTab(page, 'boards');
  await expect(page.getByText('Sign in to see Top Riders')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(boardRequests).toEqual([]);
});

test('the tabs and periods rank different runs, and a hidden rider is told so', async ({ page, newRider }) => {
  const country = 'GE';
  const [sharp, long, earlier] = ['Sharp', 'Long', 'Earlier'].map((name) => newRider(name, { country }));
  const hidden = newRider('Hidden', { country, publicOnBoards: false, units: 'imperial' });
  // Yesterday has begun in every time zone.
  const endT = Date.now() - DAY_MS;
  const sharpRun = await registerWithRun(sharp, { peakLatG: 0.8, durationS: 45 }, endT);
  const longRun = await registerWithRun(long, { peakLatG: 0.35, durationS: 75 }, endT);
  await registerWithRun(earlier, {}, subYears(endT, 1).getTime());
  await registerWithRun(hidden, {}, endT);
  await openAndSignIn(page, hidden);
  await openBoard(page, country);
  await chooseFilter(page, 'Period', seasonKeyOf(sharpRun.dayKey));

  await expect(values(page)).toHaveText([sharpRun, longRun].map((run) => run.gRank!.toFixed(1)));
  await expect(page.getByTestId('own-absence')).toHaveText('You are hidden from the boards.');
  await page.getByRole('tab', { name: 'Vertical' }).click();
  await expect(page.getByText("Each rider's best single run, by vertical drop")).toBeVisible();
  const feet = (metres: number) => `${Math.round(metres / 0.3048).toLocaleString('en-GB')} ft`;
  await expect(values(page)).toHaveText([longRun, sharpRun].map((run) => feet(run.verticalM)));

  await chooseFilter(page, 'Period', previousSeasonKey(seasonKeyOf(sharpRun.dayKey)));
  await expect(page.getByTestId('board-row')).toContainText([earlier.profile.displayName]);
  await chooseFilter(page, 'Period', sharpRun.dayKey);
  await expect(rowOf(page, sharp)).toBeVisible();
  await chooseFilter(page, 'Period', dayKeyAt(endT - 2 * DAY_MS));
  await expect(page.getByText('Nobody is on this board yet')).toBeVisible();
});

test('a board that is still loading as a run syncs is asked for again', async ({ page, newRider }) => {
  const ada = newRider('Ada', { country: 'MN' });
  await register(ada);
  await openAndSignIn(page, ada);
  const unanswered = new Promise((onAsked) => void page.route(/leaderboard.*country=MN/, onAsked, { times: 1 }));
  await chooseFilter(page, 'Country', 'MN');
  await unanswered;
  await seedRuns(page, [descentOf(12)]);
  await expect(rowOf(page, ada)).toBeVisible();
});

test('a long board loads page by page, with the true rank pinned from the start', async ({ page, newRider }) => {
  const country = 'AD';
  // A day of their own keeps this crowd off the boards of the other tests.
  const endT = subYears(Date.now(), 3).getTime();
  const last = newRider('Last', { country });
  const { dayKey } = await registerWithRun(last, { peakLatG: 0.3 }, endT);
  const betterRun = await registerWithRun(newRider('Tied', { country }), { peakLatG: 0.7 }, endT);
  for (let count = 1; count < 55; count++) {
    await (await register(newRider('Tied', { country }))).uploadRun(newUpload(betterRun));
  }
  await openAndSignIn(page, last);
  await waitOutSync(page);
  await openBoard(page, country);
  await chooseFilter(page, 'Period', seasonKeyOf(dayKey));
  await expect(page.getByTestId('own-row').getByTestId('rider-rank')).toHaveText('56');
  await expect(rowOf(page, last)).toBeHidden();

  await page.route(/leaderboard.*cursor=/, (route) => route.abort());
  const scrollUntilVisible = (target: ReturnType<Page['locator']>) =>
    expect(async () => {
      await page.mouse.move(200, 500);
      await page.mouse.wheel(0, 1500);
      await expect(target).toBeInViewport({ timeout: 500 });
    }).toPass({ timeout: 60_000 });
  // The end is reached during a refresh.
  const refreshing = new Promise<Route>((onHeld) => void page.route(/leaderboard/, onHeld, { times: 1 }));
  await returnToBoard(page);
  const refresh = await refreshing;
  await scrollUntilVisible(page.getByTestId('board').getByRole('progressbar'));
  await refresh.continue();
  const retry = page.getByRole('button', { name: /could not be loaded/ });
  await scrollUntilVisible(retry);
  await page.unrouteAll();
  await retry.click();
  await scrollUntilVisible(rowOf(page, last));
});

test('a row opens its rider’s best track, and the map shows whose the others are', async ({ page, newRider }) => {
  const country = 'SI';
  const endT = subYears(Date.now(), 2).getTime();
  const adult = newRider('Adult', { country, birthYear: 1980 });
  const minor = newRider('Minor', { country, birthYear: new Date().getFullYear() - 14 });
  // On one line, the two labels would share a cluster at any zoom.
  const eastOfSummit = { lat: 46.53, lon: 8.075, altM: 2650 };
  const adultRun = await registerWithRun(adult, { peakLatG: 0.7 }, endT, eastOfSummit);
  const minorRun = await registerWithRun(minor, { peakLatG: 0.4, traverseMs: 1500 }, endT);
  await openAndSignIn(page, adult);
  await openBoard(page, country);
  await chooseFilter(page, 'Period', seasonKeyOf(adultRun.dayKey));

  await rowOf(page, minor).click();
  const selected = page.getByTestId('selected-track');
  await expect(selected).toContainText(`${minor.profile.displayName}Date not shown${minorRun.gRank!.toFixed(1)}G-Rank`);

  await button(page, 'Back').click();
  await chooseResort(page, 'mountain', 'Demo Mountain');
  await button(page, 'Best Tracks').click();
  await button(page, `${adult.profile.displayName}, G-Rank ${adultRun.gRank!.toFixed(1)}`).click({ force: true });
  await expect(selected).toContainText(
    `${adult.profile.displayName}${format(parseISO(adultRun.dayKey), 'EEE d MMM yyyy')}`,
  );

  for (let step = 0; step < 5; step++) await button(page, 'Zoom out').click();
  await page.getByRole('button', { name: /^\d+ riders, best G-Rank/ }).click({ force: true });
  await page.getByTestId('listed-track').filter({ hasText: minor.profile.displayName }).click();
  await expect(selected).toContainText(minor.profile.displayName);
});

test('a rider who may be under 18 is told why they are on no day board', async ({ page, newRider }) => {
  const minor = newRider('Minor', { birthYear: new Date().getFullYear() - 14 });
  const { dayKey } = await registerWithRun(minor);
  await openAndSignIn(page, minor);
  await chooseFilter(page, 'Age group', 'under18');
  await expect(page.getByTestId('own-row')).toBeVisible();
  await chooseFilter(page, 'Period', dayKey);
  await expect(page.getByTestId('own-absence')).toContainText('ranked by season only');
  await expect(page.getByText('Choose a season to see this age group.')).toBeVisible();
});

test('a short board tells close distances apart, shows the own row once, and moves on overnight', async ({
  page,
  newRider,
}) => {
  const country = 'LI';
  const [ada, bob] = ['Ada', 'Bob'].map((name) => newRider(name, { country }));
  const runs = [await registerWithRun(ada, { durationS: 62 }), await registerWithRun(bob, { durationS: 60 })];
  await page.clock.install();
  await openAndSignIn(page, ada);
  await waitOutSync(page);
  await openBoard(page, country);
  await page.getByRole('tab', { name: 'Distance' }).click();
  await expect(values(page)).toHaveText(runs.map((run) => `${Math.round(run.distanceM)} m`));
  await expect(page.getByText(ada.profile.displayName)).toHaveCount(1);

  await chooseFilter(page, 'Period', 'Today');
  await expect(rowOf(page, bob)).toBeVisible();
  // The day on which summer time ends has 25 hours.
  await page.clock.fastForward('25:00:00');
  await expect(page.getByText('Nobody is on this board yet')).toBeVisible();
});

// tests/sync/http.test.ts holds how soon, on a clock that stands still.
test('a board offers Retry when the server hangs', async ({ page, newRider }) => {
  const ada = newRider('Ada');
  await register(ada);
  await openAndSignIn(page, ada);
  await page.route(/leaderboard/, () => undefined);
  await page.getByRole('tab', { name: 'Vertical' }).click();
  await expect(button(page, 'Retry')).toBeVisible();
});

test('Best Tracks drops a rider who has hidden when its tab is opened again', async ({ page, newRider }) => {
  const country = 'SM';
  const endT = subYears(Date.now(), 4).getTime();
  const [ada, bob] = ['Ada', 'Bob'].map((name) => newRider(name, { country }));
  const { dayKey } = await registerWithRun(ada, {}, endT);
  await registerWithRun(bob, { traverseMs: 1500 }, endT);
  await openAndSignIn(page, ada);
  await openBoard(page, country);
  await chooseFilter(page, 'Period', seasonKeyOf(dayKey));
  await rowOf(page, bob).click();
  await expect(page.getByTestId('selected-track')).toContainText(bob.profile.displayName);

  await (await apiOf(bob)).putProfile({ publicOnBoards: false });
  await returnToBoard(page);
  await expect(page.getByText('That rider has no track to show')).toBeVisible();
});
