import { hash, verify } from '@node-rs/argon2';
import type { PasswordReset, SignedIn, SignedInWithCode, SignIn, SignUp } from '@ski/contract';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../core/database';
import { RequestRefusal } from '../core/errors';
import { newRecoveryCode, recoveryCodeDigest } from '../core/secrets';
import type { Settings } from '../core/settings';
import { riders } from '../models/riders';
import { getAccount } from './accounts';
import { countAttempt, forgetAllAttempts, forgetAttemptsFrom, type Attempt } from './attempts';
import { rebuildEntries } from './boardEntries';
import { issueToken, revokeAllTokens } from './tokens';

/** Keyboards differ in how they compose an accented letter. */
function canonical(password: string): string {
  return password.normalize('NFKC');
}

async function issueRecoveryCode(tx: Database, riderId: string, spentCodeHash: string | null): Promise<string> {
  const code = newRecoveryCode();
  await tx
    .update(riders)
    .set({ recoveryCodeHash: recoveryCodeDigest(code), spentCodeHash })
    .where(eq(riders.id, riderId));
  return code;
}

async function admit(tx: Database, settings: Settings, riderId: string): Promise<SignedIn> {
  const returned = await tx
    .update(riders)
    .set({ awaitsSignIn: false })
    .where(and(eq(riders.id, riderId), eq(riders.awaitsSignIn, true)))
    .returning({ id: riders.id });
  if (returned.length > 0) await rebuildEntries(tx, riderId);
  return { token: await issueToken(tx, riderId, settings.TOKEN_DAYS), account: await getAccount(tx, riderId) };
}

export async function signUp(db: Database, settings: Settings, request: SignUp): Promise<SignedInWithCode> {
  const passwordHash = await hash(canonical(request.password));
  return db.transaction(async (tx) => {
    const [rider] = await tx
      .insert(riders)
      .values({ email: request.email, passwordHash, ...request.profile })
      .onConflictDoNothing()
      .returning({ id: riders.id });
    if (!rider) throw new RequestRefusal('emailTaken', 'This email already has an account.');
    await forgetAllAttempts(tx, request.email);
    return { ...(await admit(tx, settings, rider.id)), recoveryCode: await issueRecoveryCode(tx, rider.id, null) };
  });
}

/** Counts a try at the password. If it is right, does `work` in a transaction, with the rider locked. */
async function withPassword<T>(
  db: Database,
  settings: Settings,
  attempt: SignIn & Attempt,
  work: (tx: Database, riderId: string) => Promise<T>,
): Promise<T> {
  const { email, password } = attempt;
  const refusal = new RequestRefusal('wrongCredentials', 'The email or password is wrong.');
  await countAttempt(db, attempt, settings.ATTEMPTS_PER_ACCOUNT);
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
    await forgetAttemptsFrom(tx, attempt);
    return work(tx, rider.id);
  });
}

export function signIn(db: Database, settings: Settings, attempt: SignIn & Attempt): Promise<SignedIn> {
  return withPassword(db, settings, attempt, (tx, riderId) => admit(tx, settings, riderId));
}

/** Asks for the password, or whoever held an unlocked phone could take the account over. */
export async function replaceRecoveryCode(
  db: Database,
  settings: Settings,
  riderId: string,
  attempt: { password: string; address: string },
): Promise<string> {
  const { email } = await getAccount(db, riderId);
  return withPassword(db, settings, { ...attempt, email }, (tx) => issueRecoveryCode(tx, riderId, null));
}

/**
 * Spends the recovery code, issues another, and signs every phone out. A code is too long to guess, so tries are not
 * counted. A spent code with the password that it set is a repeat, and gives only what that password would.
 */
export async function resetPassword(
  db: Database,
  settings: Settings,
  reset: PasswordReset & Attempt,
): Promise<SignedInWithCode> {
  const refusal = new RequestRefusal('wrongCredentials', 'The email or recovery code is wrong.');
  const codeHash = recoveryCodeDigest(reset.recoveryCode);
  const finish = async (tx: Database, riderId: string): Promise<SignedInWithCode> => {
    await revokeAllTokens(tx, riderId);
    await forgetAllAttempts(tx, reset.email);
    return { ...(await admit(tx, settings, riderId)), recoveryCode: await issueRecoveryCode(tx, riderId, codeHash) };
  };

  const [known] = await db.select().from(riders).where(eq(riders.email, reset.email));
  if (known?.spentCodeHash === codeHash) return withPassword(db, settings, reset, finish);
  if (known?.recoveryCodeHash !== codeHash) throw refusal;
  const passwordHash = await hash(canonical(reset.password));
  return db.transaction(async (tx) => {
    const [rider] = await tx
      .update(riders)
      .set({ passwordHash })
      .where(and(eq(riders.id, known.id), eq(riders.recoveryCodeHash, codeHash)))
      .returning({ id: riders.id });
    if (!rider) throw refusal;
    return finish(tx, rider.id);
  });
}
