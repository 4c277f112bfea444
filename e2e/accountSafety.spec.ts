import { expect, type Page, type Route } from '@playwright/test';
import {
  apiOf,
  openAndSignIn,
  openBoard,
  openLatestDay,
  register,
  registerWithRun,
  rowOf,
  signOut,
  submitSignIn,
  test,
} from './support/accounts';
import { button, enter, field, openApp, openTab, watchAlerts } from './support/app';
import { descentOf, seedRuns, startRide } from './support/rides';

/** The server gets the next such request, and its answer never arrives. */
const loseAnswer = (page: Page, url: string) =>
  page.route(url, (route) => route.fetch().then(() => route.abort()), { times: 1 });

async function expectRunCount(page: Page, count: number) {
  await openTab(page, 'history');
  await expect(page.getByTestId('season-runs')).toHaveText(String(count));
}

test("the next rider gets neither the first one's runs nor their refused text, and clears only their own", async ({
  page,
  newRider,
}) => {
  const [ada, bea] = [newRider('Ada'), newRider('Bea')];
  await Promise.all([registerWithRun(ada), registerWithRun(bea)]);
  await openAndSignIn(page, ada);
  await expectRunCount(page, 1);
  await openTab(page, 'settings');
  await enter(page, 'Display name', 'A');
  await expect(page.getByText('Use 2 to 24 characters.')).toBeVisible();
  await signOut(page);
  await expect(field(page, 'Display name')).toHaveValue('');
  await seedRuns(page, [descentOf(10)]);

  await button(page, 'Sign in').click();
  await submitSignIn(page, bea);
  await button(page, 'Not now').click();
  await expect(page.getByTestId('sync-status')).toContainText(/Up to date.*Last synced/);
  await expectRunCount(page, 2);

  await openTab(page, 'settings');
  await loseAnswer(page, '**/api/v1/account');
  await button(page, 'Delete account').click();
  await button(page, 'Delete for good').click();
  await expect(page.getByRole('alert')).toContainText('could not be reached');
  await page.reload();
  await button(page, 'Clear this phone').click();
  await expect((await openLatestDay(page)).getByTestId('sync-state')).toHaveText(['Saved on this phone']);
});

test('a deletion while signed out says what it waits for, and signing out can remove the synced rides', async ({
  page,
  newRider,
}) => {
  const ada = newRider('Ada');
  await registerWithRun(ada);
  await openAndSignIn(page, ada);
  await expectRunCount(page, 1);
  await signOut(page);
  await (await openLatestDay(page)).click();
  await page.getByTestId('run-delete').click();
  await expect(page.getByTestId('deletion-notice')).toContainText(`until you sign in to ${ada.email}`);

  await page.reload();
  await openTab(page, 'settings');
  await button(page, 'Sign in').click();
  await submitSignIn(page, ada);
  await button(page, 'Sign out').click();
  await page.getByRole('switch', { name: 'Remove synced rides from this phone' }).check();
  await page.getByTestId('confirm-sign-out').click();
  await expectRunCount(page, 0);
  expect((await (await apiOf(ada)).getRunChanges(0)).runs).toHaveLength(1);
});

test('Back waits for a slow sign-up, and a code that was never confirmed is offered anew after a kill', async ({
  page,
  newRider,
}) => {
  const ada = newRider('Ada');
  await openApp(page, { displayName: ada.profile.displayName });
  await openTab(page, 'settings');
  await button(page, 'Create account').click();
  const held = new Promise<Route>((onHeld) => void page.route('**/auth/sign-up', onHeld));
  await submitSignIn(page, ada);
  const request = await held;
  const expectAlert = await watchAlerts(page);
  await button(page, 'Back').click();
  await expectAlert('Your recovery code is on its way');
  await request.continue();
  await expect(page.getByTestId('recovery-code')).toBeVisible();

  await page.reload();
  await button(page, 'Make a new code').click();
  await enter(page, 'Password', ada.password);
  const recoveryCode = await page.getByTestId('recovery-code').innerText();
  await button(page, 'I have saved it').click();
  await expect(page.getByTestId('start')).toBeVisible();
  await expect((await apiOf(ada)).resetPassword({ ...ada, recoveryCode })).resolves.toBeDefined();
});

test('a sign-in that expires during a recording leaves Pause and Stop in view', async ({ page, newRider }) => {
  const ada = newRider('Ada');
  const api = await register(ada);
  await openAndSignIn(page, ada);
  await startRide(page, descentOf(10), '1');
  const expectAlert = await watchAlerts(page);
  await api.resetPassword({ ...ada, recoveryCode: await api.replaceRecoveryCode(ada) });
  await page.context().setOffline(true);
  await expect(page.getByTestId('connection-strip')).toBeVisible();
  await page.context().setOffline(false);
  await expectAlert('Sign in again to sync');
  await button(page, 'Pause').click();
  await expect(button(page, 'Resume')).toBeVisible();
  await expect(field(page, 'Password')).toBeHidden();
});

test('a rider reports another from the board, and shows them again in Settings', async ({ page, newRider }) => {
  const country = 'IS';
  const [ada, rude] = [newRider('Ada', { country }), newRider('Rude', { country })];
  await Promise.all([registerWithRun(ada), registerWithRun(rude)]);
  await openAndSignIn(page, ada);
  await openBoard(page, country);
  await button(page, `Hide or report ${rude.profile.displayName}`).click();
  await button(page, 'Report and hide').click();
  await expect(rowOf(page, rude)).toBeHidden();

  await openTab(page, 'settings');
  await button(page, 'Show again').click();
  await expect(button(page, 'Show again')).toBeHidden();
  await openTab(page, 'boards');
  await expect(rowOf(page, rude)).toBeVisible();
});
