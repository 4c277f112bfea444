import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useWaitingCount } from '../../hooks/useWaitingCount';
import { cloud } from '../../app/cloud';
import { Button, Failure, Sheet, SwitchField, Text } from '../common';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const waitingCount = useWaitingCount();
  const [removesSyncedRides, setRemovesSyncedRides] = useState(false);
  const signOut = useAction(() => cloud.signOut({ removesSyncedRides }));
  return (
    <Sheet title={t('account.signOut.title')} onClose={onClose}>
      <Text tone="inkSoft">{t('account.signOut.body')}</Text>
      {waitingCount > 0 && <Text>{t('account.signOut.waiting', { count: waitingCount })}</Text>}
      <SwitchField
        label={t('account.signOut.remove')}
        hint={t('account.signOut.removeHint')}
        value={removesSyncedRides}
        onChange={setRemovesSyncedRides}
      />
      <Failure message={signOut.failure} />
      <Button
        label={t('account.signOut.action')}
        isBusy={signOut.isBusy}
        onPress={() => signOut.run()}
        testID="confirm-sign-out"
      />
      <Button label={t('common.cancel')} kind="secondary" onPress={onClose} />
    </Sheet>
  );
}
