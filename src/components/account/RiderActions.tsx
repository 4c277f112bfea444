import type { HiddenRider } from '@ski/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServerAction } from '../../hooks/useServerAction';
import { useAccount } from '../../stores/account';
import { showToast } from '../../stores/toasts';
import { Button, Failure, Icon, Sheet, Text, Touchable } from '../common';

function HideSheet({ rider, onClose }: { rider: HiddenRider; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const hide = useServerAction(async (api, isReported: boolean) => {
    await api.hideRider(rider.profileId, { isReported });
    showToast(t(isReported ? 'account.hiding.reported' : 'account.hiding.hidden'), 'good');
    onClose();
  });
  return (
    <Sheet title={rider.displayName} onClose={onClose}>
      <Text tone="inkSoft">{t('account.hiding.body')}</Text>
      <Failure message={hide.failure} />
      <Button
        label={t('account.hiding.hide')}
        kind="secondary"
        disabled={hide.isBusy}
        onPress={() => hide.run(false)}
      />
      <Button label={t('account.hiding.report')} kind="danger" disabled={hide.isBusy} onPress={() => hide.run(true)} />
    </Sheet>
  );
}

/** The button beside another rider's name, for hiding and reporting them. The own name gets its room, but no button. */
export function RiderActions({ rider }: { rider: HiddenRider }): ReactElement {
  const { t } = useTranslation();
  const isOwn = useAccount(({ account }) => account?.id === rider.profileId);
  // The rider is kept from the tap, since a list hands this row to another when it refreshes.
  const [chosen, setChosen] = useState<HiddenRider | null>(null);
  if (isOwn) return <View style={styles.button} />;
  return (
    <>
      <Touchable
        style={styles.button}
        aria-label={t('account.hiding.open', { name: rider.displayName })}
        onPress={() => setChosen(rider)}
      >
        <Icon name="ellipsis-vertical" size={18} tone="inkSoft" />
      </Touchable>
      {chosen && <HideSheet rider={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ button: { width: 48, alignItems: 'center', justifyContent: 'center' } });
