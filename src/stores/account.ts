import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { appDatabase } from '../db/appDatabase';
import type { StoredAccount } from '../db/schema';
import { getCurrentAccount } from '../db/syncAccounts';

export type CurrentAccount = Pick<StoredAccount, 'id' | 'email' | 'state'>;

/** A copy of the account in SQLite: null while signed out, and undefined until it has been read. */
export const useAccount = create<{ account: CurrentAccount | null | undefined }>(() => ({ account: undefined }));

export async function refreshAccount(): Promise<void> {
  // A database that cannot be read is reported by the screens that show rides.
  const stored = await appDatabase.read(getCurrentAccount).catch(() => useAccount.getState().account);
  const account = stored ? { id: stored.id, email: stored.email, state: stored.state } : null;
  if (!shallow(account, useAccount.getState().account)) useAccount.setState({ account });
}
