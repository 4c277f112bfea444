import { hash, verify } from '@node-rs/argon2';
import type { PasswordReset, SignedIn, SignedInWithCode, SignIn, SignUp } from '@ski/contract';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../core/database';
import { ApiError } from '../core/errors';
import { newRecoveryCode, recoveryCodeDigest } from '../core/secrets';
import type { Settings } from '../core/settings';
import { riders } from '../models/riders';
import { getAccount } from './accounts';
import { countAttempt, forgetAttempts } from './attempts';
import { issueToken, revokeAllTokens } from './tokens';

/** Keyboards differ in how they compose an accented letter. */
function canonical(password: string): string {
  return password.normalize('NFKC');
}

async function newSecrets(password: string): Promise<{
  recoveryCode: string;
  hashes: { passwordHash: string; recoveryCodeHash: string };
}> {
  const recoveryCode = newRecoveryCode();
  const passwordHash = await hash(canonical(password));
  return { recoveryCode, hashes: { passwordHash, recoveryCodeHash: recoveryCodeDigest(recoveryCode) } };
}

async function admit(tx: Database, settings: Settings, riderId: string): Promise<SignedIn> {
  const account = await getAccount(tx, riderId);
  await forgetAttempts(tx, account.email);
  return { token: await issueToken(tx, riderId, settings.TOKEN_DAYS), account };
}

export async function signUp(db: Database, settings: Settings, request: SignUp): Promise<SignedInWithCode> {
  const { recoveryCode, hashes } = await newSecrets(request.password);
  return db.transaction(async (tx) => {
    const [rider] = await tx
      .insert(riders)
      .values({ email: request.email, ...hashes, ...request.profile })
      .onConflictDoNothing()
      .returning({ id: riders.id });
    if (!rider) throw new ApiError('emailTaken', 'This email already has an account.');
    return { ...(await admit(tx, settings, rider.id)), recoveryCode };
  });
}

/** Counts a try at the password. If it is right, does `work` in a transaction, with the rider locked. */
async function withPassword<T>(
  db: Database,
  settings: Settings,
  { email, password }: SignIn,
  work: (tx: Database, riderId: string) => Promise<T>,
): Promise<T> {
  const refusal = new ApiError('wrongCredentials', 'The email or password is wrong.');
  await countAttempt(db, email, 'password', settings.ATTEMPTS_PER_ACCOUNT);
  const [known] = await db.select({ passwordHash: riders.passwordHash }).from(riders).where(eq(riders.email, email));
  const passwordHash = known?.passwordHash;
  if (!passwordHash || !(await verify(passwordHash, canonical(password)))) throw refusal;
  return db.transaction(async (tx) => {
    // A reset during the slow check above must shut this request out too.
    const [rider] = await tx
      .select({ id: riders.id })
      .from(riders)
      .where(and(eq(riders.email, email), eq(riders.passwordHash, passwordHash)))
      .for('no key update');
    if (!rider) throw refusal;
    return work(tx, rider.id);
  });
}

export function signIn(db: Database, settings: Settings, request: SignIn): Promise<SignedIn> {
  return withPassword(db, settings, request, (tx, riderId) => admit(tx, settings, riderId));
}

/** Asks for the password, or whoever held an unlocked phone could take the account over. */
export async function replaceRecoveryCode(
  db: Database,
  settings: Settings,
  riderId: string,
  password: string,
): Promise<string> {
  const { email } = await getAccount(db, riderId);
  return withPassword(db, settings, { email, password }, async (tx, id) => {
    const recoveryCode = newRecoveryCode();
    await tx
      .update(riders)
      .set({ recoveryCodeHash: recoveryCodeDigest(recoveryCode) })
      .where(eq(riders.id, id));
    await forgetAttempts(tx, email);
    return recoveryCode;
  });
}

/** Spends the recovery code, issues another, and signs every phone out. */
export async function resetPassword(db: Database, settings: Settings, reset: PasswordReset): Promise<SignedInWithCode> {
  await countAttempt(db, reset.email, 'recoveryCode', settings.ATTEMPTS_PER_ACCOUNT);
  const { recoveryCode, hashes } = await newSecrets(reset.password);
  return db.transaction(async (tx) => {
    const [rider] = await tx
      .update(riders)
      .set(hashes)
      .where(and(eq(riders.email, reset.email), eq(riders.recoveryCodeHash, recoveryCodeDigest(reset.recoveryCode))))
      .returning({ id: riders.id });
    if (!rider) throw new ApiError('wrongCredentials', 'The email or recovery code is wrong.');
    await revokeAllTokens(tx, rider.id);
    return { ...(await admit(tx, settings, rider.id)), recoveryCode };
  });
}
