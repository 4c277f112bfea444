import type { PasswordCheck, PasswordReset, RidersApi, SignedIn, SignIn, SignUp } from '@ski/contract';
import type { Database } from '../db/database';
import {
  confirmCode,
  getCurrentAccount,
  getLastAccount,
  getSignedInAccount,
  isCodeUnconfirmed,
  listReplacedAccountIds,
  markCodeUnconfirmed,
  markEnded,
  markSignedIn,
  markSignedOut,
} from '../db/syncAccounts';
import { releaseAccount, removeSyncedRides } from '../db/syncOwnership';
import { ApiError, isApiError } from './ridersApiError';
import type { RidersApiFor } from './ridersApiHttp';

/** A read that throws means that the store is closed for now, not that the rider is signed out. */
export interface TokenStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, token: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface AccountSessionParts {
  database: Database;
  tokens: TokenStore;
  apiFor: RidersApiFor;
}

/** The calls that resolve with text give a recovery code. It counts as unconfirmed until `confirmCode`. */
export interface AccountSession {
  signUp(request: SignUp): Promise<string>;
  signIn(request: SignIn): Promise<void>;
  resetPassword(request: PasswordReset): Promise<string>;
  replaceRecoveryCode(accountId: string, request: PasswordCheck): Promise<string>;
  /** Works offline. The rides that stay on the phone stay the account's own. Its profile goes. */
  signOut(options?: { removesSyncedRides: boolean }): Promise<void>;
  /** Safe to repeat. The account stays on the phone as `deleted` until the rider has kept or cleared its rides. */
  deleteAccount(accountId: string): Promise<void>;
  /** Asks whether the current account has been deleted, and marks it if so. With no answer, it has not. */
  noticeDeletion(accountId: string): Promise<boolean>;
  /** Makes local the rides of earlier accounts that have been deleted since. */
  releaseDeletedAccounts(): Promise<void>;
  /** Calls the server with this account's token and no other. A 401 marks the account as expired or deleted. */
  callAs<T>(accountId: string, call: (api: RidersApi) => Promise<T>): Promise<T>;
}

function tokenKey(accountId: string): string {
  return `token.${accountId}`;
}

export function createAccountSession({ database, tokens, apiFor }: AccountSessionParts): AccountSession {
  async function begin<T extends SignedIn>(answer: T): Promise<T> {
    const { token, account } = answer;
    const previous = await database.read(getCurrentAccount);
    if (previous && previous.id !== account.id) await signOut();
    await tokens.setItem(tokenKey(account.id), token);
    await database.write((db) => markSignedIn(db, account));
    // Now, so that those rides are in the offer to adopt that follows. If this fails, the next sync asks again.
    await releaseDeletedAccounts().catch(() => undefined);
    return answer;
  }

  /** The mark comes first, since the server may issue a code whose answer never arrives. */
  async function askForCode<T>(email: string, request: () => Promise<T>): Promise<T> {
    const wasUnconfirmed = await database.read((db) => isCodeUnconfirmed(db, email));
    await database.write((db) => markCodeUnconfirmed(db, email));
    try {
      return await request();
    } catch (error) {
      const isRefused = isApiError(
        error,
        'emailTaken',
        'wrongCredentials',
        'invalidRequest',
        'rateLimited',
        'unauthorized',
      );
      if (isRefused && !wasUnconfirmed) await database.write((db) => confirmCode(db, email));
      throw error;
    }
  }

  async function signOut({ removesSyncedRides } = { removesSyncedRides: false }): Promise<void> {
    const account = await database.read(getCurrentAccount);
    if (!account) return;
    const token = await tokens.getItem(tokenKey(account.id));
    await database.write(async (db) => {
      if (removesSyncedRides) await removeSyncedRides(db, account.id);
      await markSignedOut(db);
    });
    await tokens.removeItem(tokenKey(account.id));
    // A token that cannot be revoked now is held by nobody, and expires by itself.
    apiFor(token)
      .signOut()
      .catch(() => undefined);
  }

  async function markDeleted(accountId: string): Promise<void> {
    await database.write((db) => markEnded(db, accountId, 'deleted'));
    await tokens.removeItem(tokenKey(accountId));
  }

  async function noticeDeletion(accountId: string): Promise<boolean> {
    const exists = await apiFor(null)
      .accountExists(accountId)
      .catch(() => true);
    if (!exists) await markDeleted(accountId);
    return !exists;
  }

  async function callAs<T>(accountId: string, call: (api: RidersApi) => Promise<T>): Promise<T> {
    const token = await tokens.getItem(tokenKey(accountId));
    try {
      return await call(apiFor(token));
    } catch (error) {
      if (!isApiError(error, 'unauthorized') || (await noticeDeletion(accountId))) throw error;
      // A late refusal of an old token says nothing about the one that has replaced it.
      if (token === (await tokens.getItem(tokenKey(accountId)))) {
        await database.write((db) => markEnded(db, accountId, 'expired'));
      }
      throw error;
    }
  }

  async function releaseDeletedAccounts(): Promise<void> {
    for (const accountId of await database.read(listReplacedAccountIds)) {
      if (!(await apiFor(null).accountExists(accountId))) await database.write((db) => releaseAccount(db, accountId));
    }
  }

  return {
    signUp: async (request) =>
      (await begin(await askForCode(request.email, () => apiFor(null).signUp(request)))).recoveryCode,
    signIn: async (request) => void (await begin(await apiFor(null).signIn(request))),
    resetPassword: async (request) =>
      (await begin(await askForCode(request.email, () => apiFor(null).resetPassword(request)))).recoveryCode,
    async replaceRecoveryCode(accountId, request) {
      const account = await database.read((db) => getSignedInAccount(db, accountId));
      if (!account) throw new ApiError('unauthorized');
      return askForCode(account.email, () => callAs(accountId, (api) => api.replaceRecoveryCode(request)));
    },
    signOut,
    callAs,
    noticeDeletion,
    releaseDeletedAccounts,
    async deleteAccount(accountId) {
      try {
        await callAs(accountId, (api) => api.deleteAccount());
      } catch (error) {
        // A repeat is refused, since the token went with the account.
        if ((await database.read(getLastAccount))?.state !== 'deleted') throw error;
      }
      await markDeleted(accountId);
    },
  };
}
