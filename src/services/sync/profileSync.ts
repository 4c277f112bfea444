import { profileFieldsSchema, type Account, type RidersApi } from '@ski/contract';
import type { Database } from '../../db/database';
import type { StoredAccount } from '../../db/schema';
import { createSerialQueue } from '../../db/serialQueue';
import {
  addProfileEdits,
  getSignedInAccount,
  hasProfileEdits,
  settleProfile,
  type ProfileEdits,
} from '../../db/syncAccounts';
import type { AccountSession } from '../accountSession';
import { isApiError } from '../ridersApiError';

const FIELDS = profileFieldsSchema.keyof().options;

export interface ProfileSyncParts {
  database: Database;
  session: AccountSession;
  /** The rider may expect to be visible, but a hiding that one side had not heard of has won. */
  onStillHidden(): void;
}

export interface ProfileSync {
  /** Stores a change of the current account's profile, and sends it at once, beside any pass. */
  edit(edits: ProfileEdits): Promise<void>;
  /** Sends the stored edits, and takes every other field from the server. */
  exchange(accountId: string): Promise<void>;
}

async function putEdits(api: RidersApi, { profileEdits, timesHidden }: StoredAccount): Promise<Account> {
  try {
    return await api.putProfile({ ...profileEdits, timesHidden });
  } catch (error) {
    if (!isApiError(error, 'invalidRequest')) throw error;
    // A field that the server will never take, such as a birth year from a wrong clock, must not hold back hiding.
    return api.putProfile({ publicOnBoards: profileEdits.publicOnBoards, timesHidden });
  }
}

/** Only edited fields are sent, so a phone that is out of date undoes nothing. */
export function createProfileSync({ database, session, onStillHidden }: ProfileSyncParts): ProfileSync {
  const inTurn = createSerialQueue();

  async function sendAndFetch(accountId: string): Promise<void> {
    const before = await database.read((db) => getSignedInAccount(db, accountId));
    if (!before) return;
    const isEdited = hasProfileEdits(before);
    let answer = await session.callAs(accountId, (api) => (isEdited ? putEdits(api, before) : api.getAccount()));
    // Only a server that was restored from a backup forgets a hiding.
    const hasLostHiding = answer.timesHidden < before.timesHidden && answer.profile.publicOnBoards;
    if (hasLostHiding) answer = await session.callAs(accountId, (api) => api.putProfile({ publicOnBoards: false }));
    const isSame = (field: keyof ProfileEdits): boolean => answer.profile[field] === before.profile?.[field];
    // A write sets off another pass and redraws every screen, so there is none for an answer that says nothing new.
    if (isEdited || answer.timesHidden !== before.timesHidden || !FIELDS.every(isSame)) {
      await database.write((db) => settleProfile(db, answer, before.profileEdits));
    }
    if (hasLostHiding || (before.profileEdits.publicOnBoards && !answer.profile.publicOnBoards)) onStillHidden();
  }

  function exchange(accountId: string): Promise<void> {
    return inTurn(() => sendAndFetch(accountId));
  }

  return {
    exchange,
    async edit(edits) {
      const accountId = await database.write((db) => addProfileEdits(db, edits));
      // After a failure the edits are still stored, and the queue retries them.
      if (accountId) await exchange(accountId).catch(() => undefined);
    },
  };
}
