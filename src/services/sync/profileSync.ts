import { profileFieldsSchema, type Account, type ProfileFields, type RidersApi } from '@ski/contract';
import type { Database } from '../../db/database';
import type { StoredAccount } from '../../db/schema';
import { createSerialQueue } from '../../db/serialQueue';
import {
  addProfileEdits,
  getSignedInAccount,
  hasProfileEdits,
  settleProfileEdits,
  type ProfileEdits,
} from '../../db/syncAccounts';
import type { AccountSession } from '../accountSession';
import { isApiError } from '../ridersApiError';

const FIELDS = profileFieldsSchema.keyof().options;

export interface ProfileSyncParts {
  database: Database;
  session: AccountSession;
  applyProfile(fields: ProfileEdits): void;
  /** The rider may expect to be visible, but a hiding that one side had not heard of has won. */
  onStillHidden(): void;
}

export interface ProfileSync {
  /** Stores what the rider changed and sends it at once, beside any pass. An edit that cannot be stored is undone. */
  edit(before: ProfileFields, after: ProfileFields): Promise<void>;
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
export function createProfileSync({ database, session, applyProfile, onStillHidden }: ProfileSyncParts): ProfileSync {
  const inTurn = createSerialQueue();

  async function sendAndFetch(accountId: string): Promise<void> {
    const before = await database.read((db) => getSignedInAccount(db, accountId));
    if (!before) return;
    const isEdited = hasProfileEdits(before);
    let answer = await session.callAs(accountId, (api) => (isEdited ? putEdits(api, before) : api.getAccount()));
    // Only a server that was restored from a backup forgets a hiding.
    const hasLostHiding = answer.timesHidden < before.timesHidden && answer.profile.publicOnBoards;
    if (hasLostHiding) answer = await session.callAs(accountId, (api) => api.putProfile({ publicOnBoards: false }));
    if (isEdited || answer.timesHidden !== before.timesHidden) {
      await database.write((db) => settleProfileEdits(db, answer, before.profileEdits));
    }
    const after = await database.read((db) => getSignedInAccount(db, accountId));
    if (!after) return;
    applyProfile({ ...answer.profile, ...after.profileEdits });
    if (hasLostHiding || (before.profileEdits.publicOnBoards && !answer.profile.publicOnBoards)) onStillHidden();
  }

  function exchange(accountId: string): Promise<void> {
    return inTurn(() => sendAndFetch(accountId));
  }

  return {
    exchange,
    async edit(before, after) {
      const changed = FIELDS.filter(
        (field) => after[field] !== before[field] && profileFieldsSchema.shape[field].safeParse(after[field]).success,
      );
      if (changed.length === 0) return;
      const changedOf = (profile: ProfileFields): ProfileEdits =>
        Object.fromEntries(changed.map((field) => [field, profile[field]]));
      const accountId = await database
        .write((db) => addProfileEdits(db, changedOf(after)))
        .catch((error: unknown) => {
          applyProfile(changedOf(before));
          throw error;
        });
      // After a failure the edits are still stored, and the queue retries them.
      if (accountId) await exchange(accountId).catch(() => undefined);
    },
  };
}
