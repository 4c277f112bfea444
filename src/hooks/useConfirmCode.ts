import { appDatabase } from '../db/appDatabase';
import { confirmCode } from '../db/syncAccounts';
import { reportError } from '../device/crashReports';
import { useAccount } from '../stores/account';

/** Notes that the rider has saved the recovery code. If that cannot be stored, they are only asked again. */
export function useConfirmCode(): () => Promise<void> {
  const email = useAccount(({ account }) => account?.email ?? '');
  return () => appDatabase.write((db) => confirmCode(db, email)).catch(reportError);
}
