import { expect, type Page, type Route } from '@playwright/test';
import {
  apiOf,
  openAndSignIn,
  openAndSignUp,
  openLatestDay,
  register,
  registerWithRun,
  signOut,
  submitSignIn,
  test,
  type Rider,
} from './support/accounts';
import { button, field, openApp, openTab, watchAlerts } from './support/app';
import { descentOf, seedRuns } from './support/rides';

const PAST_DAY = '2022-01-15';

const syncStatus = (page: Page) => page.getByTestId('sync-status');

async function signInAfterRiding(page: Page, rider: Rider) {
  await openApp(page);
  await seedRuns(page, [{ ...descentOf(10), dayKey: PAST_DAY }]);
  await openTab(page, 'settings');
  await button(page, 'Sign in').click();
  await submitSignIn(page, rider);
}

test('sign-up checks each field, refuses a taken email, and leaves the rider hidden', async ({ page, newRider }) => {
  const [taken, ada] = [newRider('Taken'), newRider('Ada')];
  await register(taken);
  await openApp(page, { publicOnBoards: true });
  await openTab(page, 'settings');
  await button(page, 'Create account').click();
  await expect(page.getByRole('switch', { name: 'Show me on the boards' })).not.toBeChecked();
  await field(page, 'Password').fill('short');
  await page.getByTestId('account-submit').click();
  await expect(page.getByRole('alert')).toHaveText([/an email address/, /8 to 200/, /2 to 24/]);

  await field(page, 'Display name').fill(ada.profile.displayName);
  await submitSignIn(page, taken);
  await expect(page.getByRole('alert')).toHaveText('This email already has an account. Sign in instead.');
  await submitSignIn(page, ada);

  await expect(page.getByTestId('recovery-code')).toBeVisible();
  const expectAlert = await watchAlerts(page);
  await button(page, 'Back').click();
  await expectAlert('Save the code first');
  await button(page, 'I have saved it').click();
  await expect(syncStatus(page)).toBeVisible();
  await expect(syncStatus(page)).toContainText(/Up to date.*Last synced/);
  expect((await (await apiOf(ada)).getAccount()).profile.publicOnBoards).toBe(false);
});

test('the recovery code sets a new password, and the first phone is sent to sign in with its runs kept', async ({
  page,
  newRider,
  newPhone,
}) => {
  const ada = newRider('Ada');
  const recoveryCode = await openAndSignUp(page, ada);

  const other = await newPhone();
  await openApp(other);
  await openTab(other, 'settings');
  await button(other, 'Sign in').click();
  ada.password = 'a newer password';
  await submitSignIn(other, ada);
  await expect(other.getByRole('alert')).toContainText('do not match an account');
  await button(other, 'Forgot password?').click();
  await expect(field(other, 'Email')).toHaveValue(ada.email);
  await field(other, 'Recovery code').fill(recoveryCode);
  await field(other, 'New password').fill(ada.password);
  await button(other, 'Set new password').click();
  await expect(other.getByTestId('recovery-code')).not.toHaveText(recoveryCode);
  await button(other, 'I have saved it').click();
  await expect(other.getByTestId('account-email')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Your sign-in has ended.')).toBeVisible();
  await expect(field(page, 'Email')).toHaveValue(ada.email);
  await seedRuns(page, [descentOf(10)]);
  await submitSignIn(page, ada);
  await expect((await openLatestDay(page)).getByTestId('sync-state')).toHaveText('Synced');
});

test('a rider who has no recovery code makes one with the password, and cannot leave before seeing it', async ({
  page,
  newRider,
}) => {
  const ada = newRider('Ada');
  const api = await register(ada);
  await openAndSignIn(page, ada);
  await openTab(page, 'settings');
  await button(page, 'New recovery code').click();
  await field(page, 'Password').fill('a wrong guess');
  await button(page, 'Make a new code').click();
  await expect(page.getByRole('alert')).toHaveText("That is not this account's password.");

  const held = new Promise<Route>((onHeld) => void page.route('**/auth/recovery-code', onHeld));
  await field(page, 'Password').fill(ada.password);
  await button(page, 'Make a new code').click();
  const request = await held;
  const expectAlert = await watchAlerts(page);
  await button(page, 'Back').click();
  await expectAlert('Your recovery code is on its way');
  await request.continue();
  const recoveryCode = await page.getByTestId('recovery-code').innerText();
  await button(page, 'I have saved it').click();
  await expect(syncStatus(page)).toBeVisible();
  expect(await api.resetPassword({ ...ada, recoveryCode })).toMatchObject({ account: { email: ada.email } });
});

test("signing in asks before it takes the phone's runs, and they can be added later", async ({ page, newRider }) => {
  const ada = newRider('Ada');
  const api = await register(ada);
  await signInAfterRiding(page, ada);
  await button(page, 'Not now').click();
  await expect(syncStatus(page)).toContainText(/Up to date.*Last synced/);
  expect((await api.getRunChanges(0)).runs).toEqual([]);

  await button(page, 'Add 1 local run').click();
  await button(page, 'Add to my account').click();
  await expect((await openLatestDay(page)).getByTestId('sync-state')).toHaveText('Synced');
  expect((await api.getRunChanges(0)).runs).toHaveLength(1);
});

test("a run that waits at sign-out is not offered to the next rider's account", async ({ page, context, newRider }) => {
  const [ada, bea] = [newRider('Ada'), newRider('Bea')];
  const [, beasApi] = await Promise.all([register(ada), register(bea)]);
  await openAndSignIn(page, ada);
  await context.setOffline(true);
  await seedRuns(page, [descentOf(10)]);
  await signOut(page);
  await expect(field(page, 'Display name')).toHaveValue('');
  await context.setOffline(false);

  await button(page, 'Sign in').click();
  await submitSignIn(page, bea);
  await expect(page.getByTestId('account-email')).toHaveText(bea.email);
  await expect(syncStatus(page)).toContainText(/Up to date.*Last synced/);
  await expect(button(page, 'Add 1 local run')).toBeHidden();
  expect((await beasApi.getRunChanges(0)).runs).toEqual([]);
});

test('a run that the server rejects stays in History with the reason', async ({ page, newRider }) => {
  const ada = newRider('Ada');
  // Another phone recorded the same descent. A past day's first seeded ride starts at 9:00.
  await registerWithRun(ada, {}, Date.parse(`${PAST_DAY}T09:02:00+01:00`));
  await signInAfterRiding(page, ada);
  await button(page, 'Add to my account').click();
  await expect((await openLatestDay(page)).filter({ hasText: 'Rejected: it overlaps another' })).toHaveCount(1);
});

test("a run that is dated in the future says to set the phone's clock, and that it will be sent again", async ({
  page,
  newRider,
}) => {
  const ada = newRider('Ada');
  await register(ada);
  await page.clock.install({ time: Date.now() + 86_400_000 });
  await openAndSignIn(page, ada);
  await seedRuns(page, [descentOf(10)]);
  await expect((await openLatestDay(page)).getByTestId('sync-state')).toHaveText(/Syncs later.*clock was ahead/);
});

for (const [choice, runCount] of [
  ['Keep my rides', 1],
  ['Clear this phone', 0],
] as const) {
  test(`deleting the account and choosing "${choice}" leaves ${runCount} of 1 runs`, async ({ page, newRider }) => {
    const ada = newRider('Ada');
    await registerWithRun(ada);
    await openAndSignIn(page, ada);
    await openTab(page, 'settings');
    await expect(syncStatus(page)).toContainText(/Up to date.*Last synced/);
    await button(page, 'Delete account').click();
    await button(page, 'Delete for good').click();
    await button(page, choice).click();
    await expect(button(page, 'Create account')).toBeVisible();
    await expect(apiOf(ada)).rejects.toMatchObject({ code: 'wrongCredentials' });

    await openTab(page, 'history');
    await expect(page.getByTestId('season-runs')).toHaveText(String(runCount));
    if (runCount > 0) {
      await expect((await openLatestDay(page)).getByTestId('sync-state')).toHaveText('Saved on this phone');
    }
  });
}

test('the runs of an account that was deleted on another phone are offered to a new one', async ({
  page,
  newRider,
}) => {
  const [ada, again] = [newRider('Ada', { birthYear: 1990 }), newRider('Again')];
  await registerWithRun(ada);
  await openAndSignIn(page, ada);
  await expect((await openLatestDay(page)).getByTestId('sync-state')).toHaveText('Synced');
  await (await apiOf(ada)).deleteAccount();
  await page.reload();
  await button(page, 'Keep my rides').click();
  await openTab(page, 'settings');
  await button(page, 'Create account').click();
  await expect(field(page, 'Birth year')).toHaveValue('1990');
  await submitSignIn(page, again);
  await button(page, 'I have saved it').click();
  await button(page, 'Add to my account').click();
  const api = await apiOf(again);
  await expect.poll(async () => (await api.getRunChanges(0)).runs.length).toBe(1);
  expect((await api.getAccount()).profile.birthYear).toBe(1990);
});

test('turning visibility off takes the rider off the boards, and turning it on offline waits for a signal', async ({
  page,
  context,
  newRider,
}) => {
  const ada = newRider('Ada');
  await registerWithRun(ada);
  await openAndSignIn(page, ada);
  await expect(page.getByTestId('own-row')).toBeVisible();
  await openTab(page, 'settings');
  await page.getByRole('switch', { name: 'Show me on the boards' }).uncheck();
  await openTab(page, 'boards');
  await expect(page.getByTestId('own-absence')).toHaveText('You are hidden from the boards.');

  await button(page, 'Settings').click();
  await context.setOffline(true);
  await page.getByRole('switch', { name: 'Show me on the boards' }).check();
  await expect(syncStatus(page)).toContainText('1 change waiting');
  await context.setOffline(false);
  await openTab(page, 'boards');
  await expect(page.getByTestId('own-row')).toBeVisible();
});
