import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findUnownedRides } from '../../db/syncOwnership';
import { useDbQuery } from '../../hooks/useDbQuery';
import { cloud } from '../../app/cloud';
import { useAccount, type CurrentAccount } from '../../stores/account';
import { useNetwork } from '../../stores/network';
import { useSync } from '../../stores/sync';
import { Button, Card, Section, Text } from '../common';
import { AdoptSheet } from './AdoptSheet';
import { SignOutSheet } from './SignOutSheet';
import { SyncStatusRow } from './SyncStatusRow';

function SignedOut(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Text variant="heading">{t('account.signedOut.title')}</Text>
      <Text tone="inkSoft">{t('account.signedOut.body')}</Text>
      <Button label={t('account.signIn.action')} onPress={() => navigation.navigate('SignIn')} />
      <Button label={t('account.signUp.action')} kind="secondary" onPress={() => navigation.navigate('SignUp')} />
    </>
  );
}

function SignedIn({ account }: { account: CurrentAccount }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useNetwork((network) => network.isOnline);
  const isSyncing = useSync((status) => status.isSyncing);
  const needsRecoveryCode = useAccount((state) => state.needsRecoveryCode);
  const unowned = useDbQuery(['unownedRides'], findUnownedRides).data;
  const [sheet, setSheet] = useState<'adopt' | 'signOut' | null>(null);
  const close = (): void => setSheet(null);
  return (
    <>
      <Text variant="heading" testID="account-email">
        {account.email}
      </Text>
      <SyncStatusRow />
      {account.state === 'expired' ? (
        <Button label={t('account.signIn.action')} onPress={() => navigation.navigate('SignIn')} />
      ) : (
        <Button
          label={t('account.syncNow')}
          kind="secondary"
          isBusy={isSyncing}
          disabled={!isOnline}
          onPress={() => void cloud.syncNow()}
        />
      )}
      {unowned && (
        <Button
          label={t('account.adopt.offer', { count: unowned.runCount })}
          kind="secondary"
          onPress={() => setSheet('adopt')}
        />
      )}
      {account.state === 'signedIn' && (
        <Button
          label={t('account.newCode.title')}
          kind={needsRecoveryCode ? 'primary' : 'bare'}
          onPress={() => navigation.navigate('NewRecoveryCode', { accountId: account.id })}
        />
      )}
      <Button label={t('account.signOut.action')} kind="bare" onPress={() => setSheet('signOut')} />
      {sheet === 'adopt' && unowned && <AdoptSheet account={account} rides={unowned} onClose={close} />}
      {sheet === 'signOut' && <SignOutSheet onClose={close} />}
    </>
  );
}

/** For Settings: who is signed in and how sync stands, or the way in. */
export function AccountSection(): ReactElement | null {
  const { t } = useTranslation();
  const account = useAccount((state) => state.account);
  if (account === undefined) return null;
  return (
    <Section title={t('account.title')}>
      <Card>{account ? <SignedIn account={account} /> : <SignedOut />}</Card>
    </Section>
  );
}
