import { randomUUID } from 'node:crypto';
import { test as base, expect, type Page } from '@playwright/test';
import type { ProfileFields, RidersApi } from '@ski/contract';
import { analyzeSingleRun } from '@ski/engine';
import { simulateRide, type Descent, type RideOptions } from '@ski/engine/simulator';
import { newUpload } from '../../backend/src/services/newUpload';
import { API_URL } from '../../src/config/api';
import { createHttpRidersApi } from '../../src/services/ridersApiHttp';
import { button, field, openApp, openTab } from './app';
import { waitOutMidnight } from './midnight';

export interface Rider {
  email: string;
  password: string;
  profile: ProfileFields;
}

const apiFor = createHttpRidersApi(API_URL, fetch);

/** The API as this rider, past the app. */
export async function apiOf({ email, password }: Rider): Promise<RidersApi> {
  return apiFor((await apiFor(null).signIn({ email, password })).token);
}

/** Creates the rider's account past the app. */
export async function register(rider: Rider): Promise<RidersApi> {
  return apiFor((await apiFor(null).signUp(rider)).token);
}

/** Creates the rider's account with one run that has just been ridden in the simulated resort, and returns the run. */
export async function registerWithRun(
  rider: Rider,
  descent: Partial<Descent> = {},
  endT = Date.now(),
  origin?: RideOptions['origin'],
) {
  const ride = {
    origin,
    startT: endT - 90_000,
    segments: [{ kind: 'descent' as const, turns: 12, durationS: 60, ...descent }],
  };
  const run = newUpload(analyzeSingleRun(simulateRide(ride).samples)!);
  expect(await (await register(rider)).uploadRun(run)).toMatchObject({ status: 'accepted' });
  return run;
}

interface Fixtures {
  /** A rider of a name that no other test has. Any account of theirs is deleted afterwards. */
  newRider: (name: string, profile?: Partial<ProfileFields>) => Rider;
  /** Another browser profile, with nothing stored. */
  newPhone: () => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  newRider: async ({}, provide) => {
    await waitOutMidnight();
    const riders: Rider[] = [];
    await provide((name, fields) => {
      const id = randomUUID();
      // With no vowel or digit, a tag cannot spell a word that the name rules refuse.
      const tag = id.slice(0, 6).replace(/./g, (digit) => 'hjmnqrvwz'[parseInt(digit, 16) % 9]);
      const defaults = { birthYear: null, country: null, units: 'metric', publicOnBoards: true } as const;
      const profile = { displayName: `${name} ${tag}`, ...defaults, ...fields };
      riders.push({ email: `rider-${id.slice(0, 8)}@example.com`, password: 'fresh corduroy', profile });
      return riders[riders.length - 1];
    });
    await Promise.allSettled(riders.map(async (rider) => (await apiOf(rider)).deleteAccount()));
  },
  newPhone: async ({ browser }, provide) => {
    const pages: Page[] = [];
    await provide(async () => pages[pages.push(await browser.newPage()) - 1]);
    await Promise.all(pages.map((page) => page.close()));
  },
});

export async function submitSignIn(page: Page, { email, password }: Rider) {
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await page.getByTestId('account-submit').last().click();
}

/** Opens the app on a phone with no rides, and signs in. Ends on Top Riders. */
export async function openAndSignIn(page: Page, rider: Rider) {
  await openApp(page);
  await openTab(page, 'boards');
  await button(page, 'Sign in').click();
  await submitSignIn(page, rider);
  await expect(page.getByTestId(/^own-(row|absence)$/)).toBeVisible();
}

/** Opens the app on a phone with no rides, and creates the rider's account. Ends on Top Riders. */
export async function openAndSignUp(page: Page, { email, password, profile }: Rider) {
  const { displayName, publicOnBoards, ...settings } = profile;
  await openApp(page, settings);
  await openTab(page, 'boards');
  await button(page, 'Sign in').click();
  await button(page, 'Create account').click();
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await field(page, 'Display name').fill(displayName);
  if (publicOnBoards) await page.getByRole('switch', { name: 'Show me on the boards' }).check();
  await page.getByRole('button', { name: 'Create account' }).click();
  const recoveryCode = await page.getByTestId('recovery-code').innerText();
  await button(page, 'I have saved it').click();
  await expect(page.getByTestId('own-absence')).toBeVisible();
  return recoveryCode;
}

/** All tests share one server, so each keeps its riders in view by a country of its own. */
export async function openBoard(page: Page, country: string) {
  await openTab(page, 'boards');
  await chooseFilter(page, 'Country', country);
}

export async function chooseFilter(page: Page, name: string, value: string) {
  await page.getByTestId('board').getByRole('combobox', { name, exact: true }).selectOption(value);
}

export async function chooseResort(page: Page, typed: string, name: string) {
  await page.getByTestId('resort-filter').click();
  await page.getByLabel('Search by name').fill(typed);
  await expect(button(page, 'All resorts')).toBeHidden();
  await page.getByTestId('resort-choice').filter({ hasText: name }).click();
}

export const rowOf = (page: Page, rider: Rider) =>
  page.getByTestId('board-row').filter({ hasText: rider.profile.displayName });

/** Leaves the tab and comes back, which fetches the board again. */
export async function returnToBoard(page: Page) {
  await openTab(page, 'home');
  await openTab(page, 'boards');
}

/** Opens the only day in History, and returns its runs. */
export async function openLatestDay(page: Page) {
  await openTab(page, 'history');
  await page.getByTestId('day-row').click();
  return page.getByTestId('run-row');
}

export async function signOut(page: Page) {
  await openTab(page, 'settings');
  await button(page, 'Sign out').click();
  await page.getByTestId('confirm-sign-out').click();
}
