import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { appDatabase } from '../../db/appDatabase';
import { adoptUnownedRides, type UnownedRides } from '../../db/syncOwnership';
import { useAction } from '../../hooks/useAction';
import type { CurrentAccount } from '../../stores/account';
import { Button, Failure, Sheet, Text } from '../common';

interface AdoptSheetProps {
  account: CurrentAccount;
  rides: UnownedRides;
  onClose: () => void;
}

/** Asks before the rides that were recorded signed out go to an account: the phone may be somebody else's. */
export function AdoptSheet({ account, rides: { runCount }, onClose }: AdoptSheetProps): ReactElement {
  const { t } = useTranslation();
  const adopt = useAction(async () => {
    await appDatabase.write((db) => adoptUnownedRides(db, account.id));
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
