import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { cloud } from '../../app/cloud';
import { useAction } from '../../hooks/useAction';
import { useAccount, type CurrentAccount } from '../../stores/account';
import { Button, Failure, Sheet, Text } from '../common';

// The red button is not where the next question has its own, so a double tap erases no rides.
function DeleteSheet({ account, onClose }: { account: CurrentAccount; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const remove = useAction(() => cloud.deleteAccount(account.id));
  return (
    <Sheet title={t('account.delete.title')} onClose={onClose} holdsInput={remove.isBusy}>
      <Text tone="inkSoft">{t('account.delete.body', { email: account.email })}</Text>
      <Failure message={remove.failure} />
      <Button label={t('common.cancel')} kind="secondary" disabled={remove.isBusy} onPress={onClose} />
      <Button label={t('account.delete.confirm')} kind="danger" isBusy={remove.isBusy} onPress={() => remove.run()} />
    </Sheet>
  );
}

function DeleteAccount({ account }: { account: CurrentAccount }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button
        label={t('account.delete.action')}
        kind="danger"
        onPress={() => (account.state === 'expired' ? navigation.navigate('SignIn') : setIsAsking(true))}
      />
      {isAsking && <DeleteSheet account={account} onClose={() => setIsAsking(false)} />}
    </>
  );
}

/** For the foot of Settings. Its sheet closes when the account goes or its sign-in expires. */
export function DeleteAccountSection(): ReactElement | null {
  const account = useAccount((state) => state.account);
  return account ? <DeleteAccount key={account.state} account={account} /> : null;
}
