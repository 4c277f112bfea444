import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../stores/account';
import { useNetwork } from '../../stores/network';
import { Text } from '../common';

/** For a question about deleting runs that the server may hold: when they leave the account, and what that waits for. */
export function DeletionNotice({ runCount }: { runCount: number }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount((state) => state.lastAccount);
  const isOnline = useNetwork((network) => network.isOnline);
  const whileSignedIn = isOnline ? 'nextSync' : 'offline';
  const waitsFor = account?.state === 'signedIn' ? whileSignedIn : 'signedOut';
  return (
    <Text tone="inkSoft" testID="deletion-notice">
      {t(`account.deletion.${waitsFor}`, { count: runCount, email: account?.email })}
    </Text>
  );
}
