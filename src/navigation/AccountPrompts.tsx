import { t } from 'i18next';
import { useEffect, useState, useSyncExternalStore, type ReactElement } from 'react';
import { useRecording } from '../app/recordingStore';
import { FORM_ROUTES } from '../components/account/AccountForm';
import { KeepOrClearSheet } from '../components/account/KeepOrClearSheet';
import { MissingCodeSheet } from '../components/account/MissingCodeSheet';
import { appDatabase } from '../db/appDatabase';
import { getOpenSession } from '../db/sessions';
import { reportError } from '../device/crashReports';
import { useAccount, type CurrentAccount } from '../stores/account';
import { showToast } from '../stores/toasts';
import { navigationRef } from './navigationRef';

/** iOS cannot show a sheet while another is leaving, as the one that deleted the account is. */
const SHEET_GAP_MS = 600;

function useRouteName(): string | null {
  return useSyncExternalStore(
    (onChange) => navigationRef.addListener('state', onChange),
    () => (navigationRef.isReady() ? (navigationRef.getCurrentRoute()?.name ?? null) : null),
  );
}

/** The form opens once, when the sign-in ends, and never during a session. Otherwise a toast reminds. */
function useAskToSignIn(): void {
  useEffect(() => {
    const remind = (): void => showToast(t('account.status.expired'));
    if (useAccount.getState().account?.state === 'expired') remind();
    return useAccount.subscribe(({ account }, before) => {
      if (account?.state !== 'expired' || account === before.account) return;
      remind();
      if (before.account?.state !== 'signedIn') return;
      appDatabase.read(getOpenSession).then((session) => session ?? navigationRef.navigate('SignIn'), reportError);
    });
  }, []);
}

function AfterGap({ children }: { children: ReactElement }): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsOpen(true), SHEET_GAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isOpen ? children : null;
}

/** What the app asks about the account of its own accord. None of it covers a live recording or an account form. */
export function AccountPrompts(): ReactElement | null {
  useAskToSignIn();
  const { lastAccount: account, needsRecoveryCode } = useAccount();
  const routeName = useRouteName();
  const hasSession = useRecording(({ session }) => session !== null);
  const [putOff, setPutOff] = useState<CurrentAccount | null>(null);
  const isInForm = routeName === 'NewRecoveryCode' || FORM_ROUTES.includes(routeName ?? '');
  if (!account || account === putOff || isInForm || (hasSession && routeName !== 'Settings')) return null;

  const close = (): void => setPutOff(account);
  const makeCode = (): void => {
    close();
    navigationRef.navigate('NewRecoveryCode', { accountId: account.id });
  };
  if (account.state === 'deleted') {
    return (
      <AfterGap>
        <KeepOrClearSheet account={account} onClose={close} />
      </AfterGap>
    );
  }
  return needsRecoveryCode ? (
    <AfterGap>
      <MissingCodeSheet onMakeCode={makeCode} onClose={close} />
    </AfterGap>
  ) : null;
}
