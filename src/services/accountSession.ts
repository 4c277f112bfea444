import type { PasswordReset, RidersApi, SignedIn, SignIn, SignUp } from '@ski/contract';
import type { Database } from '../db/database';
import {
  getCurrentAccount,
  listSignedOutAccountIds,
  markExpired,
  markSignedIn,
  markSignedOut,
  releaseAccount,
  type ProfileEdits,
} from '../db/syncAccounts';
import { isApiError } from './ridersApiError';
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
  /** Shows these fields in the app's settings. */
  applyProfile(fields: ProfileEdits): void;
}

export interface AccountSession {
  /** Resolves with the recovery code. */
  signUp(request: SignUp): Promise<string>;
  signIn(request: SignIn): Promise<void>;
  /** Resolves with the next recovery code. */
  resetPassword(request: PasswordReset): Promise<string>;
  /** Works offline. The account's runs stay on the phone, and stay its own. Its profile goes. */
  signOut(): Promise<void>;
  /** The account's runs stay on the phone, and become local. */
  deleteAccount(accountId: string): Promise<void>;
  /** Makes local the runs of accounts that were deleted on other phones. `accountId` is who asks the server. */
  releaseDeletedAccounts(accountId: string): Promise<void>;
  /** Calls the server with this account's token and no other. A 401 marks its session as expired. */
  callAs<T>(accountId: string, call: (api: RidersApi) => Promise<T>): Promise<T>;
}

/** What must not pass to the next rider of this phone. */
const NOBODY: ProfileEdits = { displayName: '', birthYear: null, country: null, publicOnBoards: false };

function tokenKey(accountId: string): string {
  return `token.${accountId}`;
}

export function createAccountSession({ database, tokens, apiFor, applyProfile }: AccountSessionParts): AccountSession {
  async function begin<T extends SignedIn>(answer: T): Promise<T> {
    const { token, account } = answer;
    const previous = await database.read(getCurrentAccount);
    if (previous && previous.id !== account.id) await signOut();
    await tokens.setItem(tokenKey(account.id), token);
    const unsentEdits = await database.write((db) => markSignedIn(db, account));
    applyProfile({ ...account.profile, ...unsentEdits });
    // Now, so that those runs are in the offer to adopt that follows. If this fails, the next sync asks again.
    await releaseDeletedAccounts(account.id).catch(() => undefined);
    return answer;
  }

  async function signOut(): Promise<void> {
    const account = await database.read(getCurrentAccount);
    if (!account) return;
    const token = await tokens.getItem(tokenKey(account.id));
    await database.write(markSignedOut);
    applyProfile(NOBODY);
    await tokens.removeItem(tokenKey(account.id));
    // A token that cannot be revoked now is held by nobody, and expires by itself.
    apiFor(token)
      .signOut()
      .catch(() => undefined);
  }

  async function callAs<T>(accountId: string, call: (api: RidersApi) => Promise<T>): Promise<T> {
    const token = await tokens.getItem(tokenKey(accountId));
    try {
      return await call(apiFor(token));
    } catch (error) {
      // A late refusal of an old token says nothing about the one that has replaced it.
      if (isApiError(error, 'unauthorized') && token === (await tokens.getItem(tokenKey(accountId)))) {
        await database.write((db) => markExpired(db, accountId));
      }
      throw error;
    }
  }

  async function releaseDeletedAccounts(accountId: string): Promise<void> {
    for (const otherId of await database.read(listSignedOutAccountIds)) {
      const exists = await callAs(accountId, (api) => api.accountExists(otherId));
      if (!exists) await database.write((db) => releaseAccount(db, otherId));
    }
  }

  return {
    signUp: async (request) => (await begin(await apiFor(null).signUp(request))).recoveryCode,
    signIn: async (request) => void (await begin(await apiFor(null).signIn(request))),
    resetPassword: async (request) => (await begin(await apiFor(null).resetPassword(request))).recoveryCode,
    signOut,
    callAs,
    releaseDeletedAccounts,
    async deleteAccount(accountId) {
      await callAs(accountId, (api) => api.deleteAccount());
      await database.write((db) => releaseAccount(db, accountId));
      await tokens.removeItem(tokenKey(accountId));
      applyProfile({ publicOnBoards: false });
    },
  };
}
