import { createAccountSession, type AccountSession, type AccountSessionParts } from '../accountSession';
import { createProfileSync, type ProfileSync, type ProfileSyncParts } from './profileSync';
import { createSyncer, type Syncer, type SyncerParts } from './syncer';

/** All that accounts and sync need from the phone. */
type CloudParts = Omit<AccountSessionParts & ProfileSyncParts & SyncerParts, 'session' | 'profile'>;

export interface Cloud extends AccountSession, Syncer {
  editProfile: ProfileSync['edit'];
}

/** The phone's side of accounts and sync, free of React and Expo. */
export function createCloud(parts: CloudParts): Cloud {
  const session = createAccountSession(parts);
  const profile = createProfileSync({ ...parts, session });
  const syncer = createSyncer({ ...parts, session, profile });
  // A saved run, a rename, a deletion, an adoption and a profile edit are all writes.
  parts.database.onChange(() => void syncer.syncDue());
  return { ...session, ...syncer, editProfile: profile.edit };
}
