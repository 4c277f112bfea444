import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { appDatabase } from '../db/appDatabase';
import type { Db } from '../db/database';
import type { StoredAccount } from '../db/schema';
import { getLastAccount, isCodeUnconfirmed } from '../db/syncAccounts';
import { showProfileOf } from './settings';

export type CurrentAccount = Pick<StoredAccount, 'id' | 'email' | 'state'>;

interface AccountState {
  /** Null while signed out, and undefined until it has been read. */
  account: CurrentAccount | null | undefined;
  /** The account whose rides are shown, even if it has since been signed out or deleted. */
  lastAccount: CurrentAccount | null;
  /** The rider has not said that they have saved the account's newest recovery code. */
  needsRecoveryCode: boolean;
}

/** A copy of what SQLite says. */
export const useAccount = create<AccountState>(() => ({
  account: undefined,
  lastAccount: null,
  needsRecoveryCode: false,
}));

async function copyAccount(db: Db): Promise<void> {
  const stored = await getLastAccount(db);
  const needsRecoveryCode = stored?.state === 'signedIn' && (await isCodeUnconfirmed(db, stored.email));
  const before = useAccount.getState();
  const read = stored && { id: stored.id, email: stored.email, state: stored.state };
  const lastAccount = shallow(read, before.lastAccount) ? before.lastAccount : read;
  const account = lastAccount?.state === 'signedIn' || lastAccount?.state === 'expired' ? lastAccount : null;
  showProfileOf(stored);
  const after = { account, lastAccount, needsRecoveryCode };
  if (!shallow<AccountState>(after, before)) useAccount.setState(after);
}

/** Brings this store and the settings' profile up to date. The settings must have been loaded. */
export function refreshAccount(): Promise<void> {
  // A database that cannot be read is reported by the screens that show rides.
  return appDatabase.read(copyAccount).catch(() => useAccount.setState(({ account = null }) => ({ account })));
}
