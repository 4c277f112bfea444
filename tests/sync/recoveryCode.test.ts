import { expect, test } from 'vitest';
import { isCodeUnconfirmed } from '../../src/db/syncAccounts';
import { createMemoryRidersApi } from '../../src/services/ridersApiMemory';
import { createPhone, holdAnswer, signedInPhone, type Phone } from './phone';

const ADA = 'ada@example.com';
const needsCode = (phone: Phone) => phone.database.read((db) => isCodeUnconfirmed(db, ADA));

test('a code whose answer died with the app is still owed after the retry is refused and the rider signs in', async () => {
  const server = createMemoryRidersApi();
  const phone = await createPhone(server.apiFor);
  const held = holdAnswer(server, 'signUp');
  void phone.signUp();
  await held;
  await phone.restart();
  await expect(phone.signUp()).rejects.toMatchObject({ code: 'emailTaken' });
  await phone.signIn();
  expect(await needsCode(phone)).toBe(true);
});

test('a confirmed code stays confirmed when a request for another is refused', async () => {
  const { phone } = await signedInPhone();
  await phone.cloud.confirmCode();
  const refused = phone.cloud.replaceRecoveryCode((await phone.account())!.id, { password: 'wrong' });
  await expect(refused).rejects.toMatchObject({ code: 'wrongCredentials' });
  expect(await needsCode(phone)).toBe(false);
});
