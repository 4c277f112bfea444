import { expect } from '@playwright/test';
import { openAndSignUp, openBoard, registerWithRun, rowOf, test } from '../support/accounts';
import { descentOf, recordRide } from '../support/rides';

const country = 'NZ';

test('4. Too few turns', async ({ page, newRider }) => {
  const [ada, bea] = [newRider('Ada', { country }), newRider('Bea', { country })];
  await registerWithRun(bea);
  await openAndSignUp(page, ada);
  await recordRide(page, descentOf(6));
  await expect(page.getByTestId('run-row').getByTestId('sync-state')).toHaveText('Synced');
  await page.getByTestId('run-row').click();
  await expect(page.getByTestId('run-turn-count')).toHaveText('6');
  await expect(page.getByTestId('run-g-rank')).toHaveText('—');

  await openBoard(page, country);
  await expect(rowOf(page, bea)).toBeVisible();
  await expect(rowOf(page, ada)).toBeHidden();
  await expect(page.getByTestId('own-absence')).toContainText('no synced run with a G-Rank');

  // It is the score that is missing, not the run.
  await page.getByRole('tab', { name: 'Distance' }).click();
  await expect(rowOf(page, ada)).toBeVisible();
});
