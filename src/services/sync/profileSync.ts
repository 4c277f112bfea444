import { profileFieldsSchema, type Account, type ProfileFields, type RidersApi } from '@ski/contract';
import type { Database } from '../../db/database';
import {
  changeProfileEdits,
  getCurrentAccount,
  getProfileEdits,
  getSignedInAccount,
  type ProfileEdits,
} from '../../db/syncAccounts';
import type { AccountSession } from '../accountSession';
import { TIMEOUT_MS } from '../ridersApiClient';
import { ApiError } from '../ridersApiError';

const FIELDS = profileFieldsSchema.keyof().options;

export interface ProfileSyncParts {
  database: Database;
  session: AccountSession;
  applyProfile(fields: ProfileEdits): void;
  /** The rider turned visibility on, the server could not be told, and it is off again. */
  onStillHidden(): void;
}

export interface ProfileSync {
  /** Stores what the rider changed and sends it at once, beside whatever else is being sent. */
  edit(before: ProfileFields, after: ProfileFields): Promise<void>;
  /** Sends the stored edits, and takes every other field from the server. */
  exchange(accountId: string): Promise<void>;
}

function fieldsOf(profile: ProfileEdits, isWanted: (field: keyof ProfileFields) => boolean): ProfileEdits {
  return Object.fromEntries(FIELDS.filter(isWanted).map((field) => [field, profile[field]]));
}

async function putEdits(api: RidersApi, edits: ProfileEdits): Promise<Account> {
  const askedAt = Date.now();
  const { profile } = await api.getAccount();
  // No request takes this long, so the app was suspended and the answer may be hours old.
  if (Date.now() - askedAt > TIMEOUT_MS) throw new ApiError('unreachable', 'The answer came too late to build on.');
  return api.putProfile({ ...profile, ...edits });
}

/**
 * Only edited fields are sent, over the server's current profile, so a phone that is out of date undoes nothing.
 * Turning visibility on is never retried: by then the rider may have turned it off on another phone.
 */
export function createProfileSync({ database, session, applyProfile, onStillHidden }: ProfileSyncParts): ProfileSync {
  let mayTurnVisible = false;
  let lastExchange: Promise<unknown> = Promise.resolve();

  async function withdrawVisibility(accountId: string): Promise<void> {
    mayTurnVisible = false;
    if (!(await database.read((db) => getProfileEdits(db, accountId))).publicOnBoards) return;
    // Queued as "off", because the request may have arrived although its answer did not.
    await database.write((db) => changeProfileEdits(db, accountId, (edits) => ({ ...edits, publicOnBoards: false })));
    applyProfile({ publicOnBoards: false });
    onStillHidden();
  }

  async function sendAndFetch(accountId: string): Promise<void> {
    if (!mayTurnVisible) await withdrawVisibility(accountId);
    const sent = await database.read((db) => getProfileEdits(db, accountId));
    const hasEdits = Object.keys(sent).length > 0;
    const { profile } = await session.callAs(accountId, (api) => (hasEdits ? putEdits(api, sent) : api.getAccount()));
    if (hasEdits) {
      const editedSince = (edits: ProfileEdits): ProfileEdits =>
        fieldsOf(edits, (field) => edits[field] !== sent[field]);
      await database.write((db) => changeProfileEdits(db, accountId, editedSince));
    }
    const account = await database.read((db) => getSignedInAccount(db, accountId));
    if (account) applyProfile({ ...profile, ...account.profileEdits });
  }

  function exchange(accountId: string): Promise<void> {
    const turn = lastExchange
      .then(() => sendAndFetch(accountId))
      .catch(async (error: unknown) => {
        await withdrawVisibility(accountId);
        throw error;
      });
    lastExchange = turn.catch(() => undefined);
    return turn;
  }

  return {
    exchange,
    async edit(before, after) {
      // A field that the server would refuse must not hold back the others.
      const isValid = (field: keyof ProfileFields): boolean =>
        profileFieldsSchema.shape[field].safeParse(after[field]).success;
      const changed = fieldsOf(after, (field) => after[field] !== before[field] && isValid(field));
      if (Object.keys(changed).length === 0) return;
      mayTurnVisible = changed.publicOnBoards ?? mayTurnVisible;
      const account = await database.write(async (db) => {
        const current = await getCurrentAccount(db);
        if (current) await changeProfileEdits(db, current.id, (edits) => ({ ...edits, ...changed }));
        return current;
      });
      // After a failure the edits are still stored, and the queue retries them.
      if (account) await exchange(account.id).catch(() => undefined);
    },
  };
}
