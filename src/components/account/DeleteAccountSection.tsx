import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { appDatabase } from '../../db/appDatabase';
import { clearUnownedRides } from '../../db/syncAccounts';
import { useAction } from '../../hooks/useAction';
import { isApiError } from '../../services/ridersApiError';
import { cloud } from '../../app/cloud';
import { useAccount, type CurrentAccount } from '../../stores/account';
import { useSettings } from '../../stores/settings';
import { showToast } from '../../stores/toasts';
import { Button, Failure, Sheet, Text } from '../common';

/** Both questions share one sheet, since iOS cannot show a modal while another is leaving. Closing it keeps the rides. */
function DeleteSheet({ account, onClose }: { account: CurrentAccount; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isDeleted, setIsDeleted] = useState(false);
  const remove = useAction(async () => {
    try {
      await cloud.deleteAccount(account.id);
      setIsDeleted(true);
    } catch (error) {
      // The sign-in form has opened behind the sheet.
      if (isApiError(error, 'unauthorized')) onClose();
      throw error;
    }
  });
  const clear = useAction(async () => {
    await appDatabase.write(clearUnownedRides);
    useSettings.setState({ displayName: '', birthYear: null, country: null });
    showToast(t('account.localData.cleared'), 'good');
    onClose();
  });

  if (isDeleted) {
    return (
      <Sheet title={t('account.localData.title')} onClose={onClose} holdsInput>
        <Text tone="inkSoft">{t('account.localData.body')}</Text>
        <Failure message={clear.failure} />
        <Button label={t('account.localData.clear')} kind="danger" isBusy={clear.isBusy} onPress={() => clear.run()} />
        <Button label={t('account.localData.keep')} onPress={onClose} />
      </Sheet>
    );
  }
  // The two red buttons are never in the same place, so a double tap erases no rides.
  return (
    <Sheet title={t('account.delete.title')} onClose={onClose} holdsInput={remove.isBusy}>
      <Text tone="inkSoft">{t('account.delete.body', { email: account.email })}</Text>
      <Failure message={remove.failure} />
      <Button label={t('common.cancel')} kind="secondary" disabled={remove.isBusy} onPress={onClose} />
      <Button label={t('account.delete.confirm')} kind="danger" isBusy={remove.isBusy} onPress={() => remove.run()} />
    </Sheet>
  );
}

/** For the foot of Settings. Keep it mounted while signed out, since its last question comes after the account has gone. */
export function DeleteAccountSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount((state) => state.account);
  const [doomed, setDoomed] = useState<CurrentAccount | null>(null);
  return (
    <>
      {account && (
        <Button
          label={t('account.delete.action')}
          kind="danger"
          onPress={() => (account.state === 'expired' ? navigation.navigate('SignIn') : setDoomed(account))}
        />
      )}
      {doomed && <DeleteSheet account={doomed} onClose={() => setDoomed(null)} />}
    </>
  );
}
