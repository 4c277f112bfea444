import { expect, type Page } from '@playwright/test';
import { AGE_GROUPS } from '@ski/contract';
import { chooseFilter, openAndSignUp, openBoard, registerWithRun, rowOf, test } from '../support/accounts';
import { enter, openTab } from '../support/app';
import { descentOf, recordRide } from '../support/rides';

const country = 'FI';

async function setBirthYear(page: Page, year: string) {
  await openTab(page, 'settings');
  await enter(page, 'Birth year', year);
}

test('8. Age filter', async ({ page, newRider }) => {
  const [ada, bea] = [newRider('Ada', { country }), newRider('Bea', { country, birthYear: 1950 })];
  await registerWithRun(bea);
  await openAndSignUp(page, ada);
  await recordRide(page, descentOf(10));

  await setBirthYear(page, String(new Date().getFullYear() - 35));
  await openBoard(page, country);
  await expect(rowOf(page, bea)).toBeVisible();
  await chooseFilter(page, 'Age group', '30-44');
  await expect(page.getByTestId('own-row')).toContainText(ada.profile.displayName);
  await expect(rowOf(page, ada)).toBeVisible();
  await expect(rowOf(page, bea)).toBeHidden();

  await setBirthYear(page, '');
  await openTab(page, 'boards');
  for (const ageGroup of ['30-44', ...AGE_GROUPS]) {
    await chooseFilter(page, 'Age group', ageGroup);
    await expect(page.getByTestId('own-absence')).toHaveText('Add your birth year to be ranked in an age group.');
    await expect(rowOf(page, ada)).toBeHidden();
  }
  await expect(rowOf(page, bea)).toBeVisible();

  await chooseFilter(page, 'Age group', '');
  await expect(page.getByTestId('own-row')).toContainText(ada.profile.displayName);
});
