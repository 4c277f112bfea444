import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { appDatabase } from '../../db/appDatabase';
import { clearAccount, releaseAccount } from '../../db/syncOwnership';
import { useAction } from '../../hooks/useAction';
import type { CurrentAccount } from '../../stores/account';
import { NOBODY, useSettings } from '../../stores/settings';
import { showToast } from '../../stores/toasts';
import { Button, Failure, Sheet, Text } from '../common';

/** Follows the deletion of an account, on this phone or another. Closing it keeps the rides. */
export function KeepOrClearSheet({ account, onClose }: { account: CurrentAccount; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const clear = useAction(async () => {
    await appDatabase.write((db) => clearAccount(db, account.id));
    useSettings.setState(NOBODY);
    showToast(t('account.localData.cleared'), 'good');
  });
  // It closes even if that cannot be stored, and is then asked again at the next launch.
  const keep = useAction(() => appDatabase.write((db) => releaseAccount(db, account.id)).finally(onClose));
  return (
    <Sheet title={t('account.localData.title')} onClose={keep.run} holdsInput>
      <Text tone="inkSoft">{t('account.localData.body', { email: account.email })}</Text>
      <Failure message={clear.failure} />
      <Button label={t('account.localData.clear')} kind="danger" isBusy={clear.isBusy} onPress={() => clear.run()} />
      <Button label={t('account.localData.keep')} onPress={() => keep.run()} />
    </Sheet>
  );
}
