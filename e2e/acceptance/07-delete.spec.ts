import { expect } from '@playwright/test';
import {
  openAndSignIn,
  openAndSignUp,
  openBoard,
  registerWithRun,
  returnToBoard,
  rowOf,
  test,
} from '../support/accounts';
import { openTab } from '../support/app';
import { descentOf, recordRide } from '../support/rides';

const country = 'CL';

test('7. Delete', async ({ page, newRider, newPhone }) => {
  const [ada, bea] = [newRider('Ada', { country }), newRider('Bea', { country })];
  await openAndSignUp(page, ada);
  await recordRide(page, descentOf(12));
  await openBoard(page, country);
  await expect(rowOf(page, ada)).toBeVisible();

  const beasPhone = await newPhone();
  await registerWithRun(bea);
  await openAndSignIn(beasPhone, bea);
  await openBoard(beasPhone, country);
  await expect(rowOf(beasPhone, ada)).toBeVisible();

  await openTab(page, 'history');
  await expect(page.getByTestId('season-runs')).toHaveText('1');
  await page.getByTestId('day-row').click();
  // By role, which leaves out the same row in Home's Day Summary.
  await page.getByRole('button').and(page.getByTestId('run-row')).click();
  await page.getByTestId('run-delete').click();
  await page.getByTestId('confirm-delete').click();

  await expect(page.getByTestId('run-row')).toHaveCount(0);
  await expect(page.getByTestId('day-row')).toHaveCount(0);
  await expect(page.getByTestId('season-runs')).toHaveText('0');
  await expect(page.getByTestId('today-runs')).toHaveText('0');

  await openTab(page, 'boards');
  await expect(page.getByTestId('own-absence')).toBeVisible();
  await returnToBoard(beasPhone);
  for (const phone of [page, beasPhone]) {
    await expect(rowOf(phone, ada)).toBeHidden();
    await expect(rowOf(phone, bea)).toBeVisible();
  }
});
