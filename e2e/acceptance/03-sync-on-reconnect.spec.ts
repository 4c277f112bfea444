import { expect } from '@playwright/test';
import { chooseResort, openAndSignIn, openAndSignUp, openBoard, register, rowOf, test } from '../support/accounts';
import { openTab } from '../support/app';
import { descentOf, recordRide } from '../support/rides';

const country = 'IS';

test('3. Sync on reconnect', async ({ page, context, newRider, newPhone }) => {
  const [ada, bea] = [newRider('Ada', { country }), newRider('Bea')];
  await openAndSignUp(page, ada);
  await context.setOffline(true);
  await recordRide(page, descentOf(10));
  const run = page.getByTestId('run-row');
  await expect(run.getByTestId('sync-state')).toHaveText('Saved on this phone');
  await expect(page.getByTestId('connection-strip')).toContainText('Offline · 1 change waiting');
  const gRank = await run.getByTestId('run-row-g-rank').innerText();

  await context.setOffline(false);
  await expect(run.getByTestId('sync-state')).toHaveText('Synced', { timeout: 60_000 });

  await openBoard(page, country);
  await chooseResort(page, 'demo', 'Demo Mountain');
  await expect(page.getByTestId('own-row').getByTestId('rider-value')).toHaveText(gRank);

  const beasPhone = await newPhone();
  await register(bea);
  await openAndSignIn(beasPhone, bea);
  await openBoard(beasPhone, country);
  await chooseResort(beasPhone, 'demo', 'Demo Mountain');
  await expect(rowOf(beasPhone, ada).getByTestId('rider-value')).toHaveText(gRank);

  const adasNewPhone = await newPhone();
  await openAndSignIn(adasNewPhone, ada);
  await openTab(adasNewPhone, 'history');
  await expect(adasNewPhone.getByTestId('day-row')).toContainText('Demo Mountain');
  await adasNewPhone.getByTestId('day-row').click();
  await openTab(page, 'home');
  await expect(run).toContainText('Ibex');
  await expect(adasNewPhone.getByTestId('run-row')).toHaveText((await run.textContent())!);
});
