import type { PasswordCheck, PasswordReset, RidersApi, SignedIn, SignIn, SignUp } from '@ski/contract';
import type { Database } from '../db/database';
import {
  getCurrentAccount,
  getLastAccount,
  getSignedInAccount,
  isCodeUnconfirmed,
  listEarlierAccountIds,
  markCodeConfirmed,
  markCodeUnconfirmed,
  markEnded,
  markSignedIn,
  markSignedOut,
} from '../db/syncAccounts';
import { releaseAccount, removeSyncedRides } from '../db/syncOwnership';
import { RidersApiError, isApiError } from './ridersApiError';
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
  /** The rider has saved the newest code of the account that is signed in. */
  confirmCode(): Promise<void>;
  /** Works offline. The rides that stay on the phone stay the account's own. Its profile goes. */
  signOut(options?: { removesSyncedRides: boolean }): Promise<void>;
  /** Safe to repeat. The account stays on the phone as `deleted` until the rider has kept or cleared its rides. */
  deleteAccount(accountId: string): Promise<void>;
  /** Asks whether the current account has been deleted, and marks it if so. */
  noticeDeletion(accountId: string): Promise<boolean>;
  /** Calls the server with this account's token and no other. A 401 marks the account as expired or deleted. */
  callAs<T>(accountId: string, call: (api: RidersApi) => Promise<T>): Promise<T>;
}

function tokenKey(accountId: string): string {
  return `token.${accountId}`;
}

export function createAccountSession({ database, tokens, apiFor }: AccountSessionParts): AccountSession {
  /** With no answer, it has not. */
  function hasBeenDeleted(accountId: string): Promise<boolean> {
    return apiFor(null)
      .accountExists(accountId)
      .then(
        (exists) => !exists,
        () => false,
      );
  }

  /**
   * A deleted account's rides come to belong to nobody, and so can be adopted, only if they were on show until now or
   * its email is this one. Rides that were hidden from this rider do not appear because their owner has left.
   */
  async function begin<T extends SignedIn>(answer: T): Promise<T> {
    const { token, account } = answer;
    const last = await database.read(getLastAccount);
    const previous = last?.id === account.id ? null : last;
    const isPreviousDeleted = previous && (previous.state === 'deleted' || (await hasBeenDeleted(previous.id)));
    if (previous) await signOut();
    await tokens.setItem(tokenKey(account.id), token);
    await database.write(async (db) => {
      await markSignedIn(db, account);
      if (isPreviousDeleted) await releaseAccount(db, previous.id);
      for (const earlierId of await listEarlierAccountIds(db, account)) await releaseAccount(db, earlierId);
    });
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
      if (isRefused && !wasUnconfirmed) await database.write((db) => markCodeConfirmed(db, email));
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
    const isDeleted = await hasBeenDeleted(accountId);
    if (isDeleted) await markDeleted(accountId);
    return isDeleted;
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

  return {
    signUp: async (request) =>
      (await begin(await askForCode(request.email, () => apiFor(null).signUp(request)))).recoveryCode,
    signIn: async (request) => void (await begin(await apiFor(null).signIn(request))),
    resetPassword: async (request) =>
      (await begin(await askForCode(request.email, () => apiFor(null).resetPassword(request)))).recoveryCode,
    async replaceRecoveryCode(accountId, request) {
      const account = await database.read((db) => getSignedInAccount(db, accountId));
      if (!account) throw new RidersApiError('unauthorized');
      return askForCode(account.email, () => callAs(accountId, (api) => api.replaceRecoveryCode(request)));
    },
    confirmCode: () =>
      database.write(async (db) => {
        const account = await getCurrentAccount(db);
        if (account) await markCodeConfirmed(db, account.email);
      }),
    signOut,
    callAs,
    noticeDeletion,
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
