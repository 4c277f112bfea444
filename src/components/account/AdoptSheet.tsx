import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { appDatabase } from '../../db/appDatabase';
import { adoptUnownedRuns } from '../../db/syncAccounts';
import { useAction } from '../../hooks/useAction';
import type { CurrentAccount } from '../../stores/account';
import { Button, Failure, Sheet, Text } from '../common';

interface AdoptSheetProps {
  account: CurrentAccount;
  runCount: number;
  onClose: () => void;
}

/** Asks before the runs that were recorded signed out go to an account: the phone may be somebody else's. */
export function AdoptSheet({ account, runCount, onClose }: AdoptSheetProps): ReactElement {
  const { t } = useTranslation();
  const adopt = useAction(async () => {
    await appDatabase.write((db) => adoptUnownedRuns(db, account.id));
    onClose();
  });
  return (
    <Sheet title={t('account.adopt.title', { count: runCount })} onClose={onClose}>
      <Text tone="inkSoft">{t('account.adopt.body', { count: runCount, email: account.email })}</Text>
      <Failure message={adopt.failure} />
      <Button label={t('account.adopt.confirm')} isBusy={adopt.isBusy} onPress={() => adopt.run()} />
      <Button label={t('account.adopt.decline')} kind="secondary" onPress={onClose} />
    </Sheet>
  );
}
