import { dayKeyAt } from '@ski/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../hooks/useFormats';
import { useWaitingCount } from '../../hooks/useWaitingCount';
import { useAccount } from '../../stores/account';
import { useNetwork } from '../../stores/network';
import { useSync } from '../../stores/sync';
import { SPACE } from '../../theme';
import { Icon, Text } from '../common';

const ICONS = {
  expired: 'key-outline',
  offline: 'cloud-offline-outline',
  syncing: 'sync-outline',
  retrying: 'time-outline',
  synced: 'cloud-done-outline',
} as const;

function useSyncState(waitingCount: number): keyof typeof ICONS {
  const isExpired = useAccount(({ account }) => account?.state === 'expired');
  const isOnline = useNetwork((network) => network.isOnline);
  const { isSyncing, retryAt } = useSync();
  if (isExpired) return 'expired';
  if (!isOnline) return 'offline';
  if (retryAt !== null) return 'retrying';
  return isSyncing || waitingCount > 0 ? 'syncing' : 'synced';
}

export function SyncStatusRow(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { syncedAt, retryAt } = useSync();
  const waitingCount = useWaitingCount();
  const state = useSyncState(waitingCount);
  return (
    <View style={styles.row} accessible testID="sync-status">
      <Icon name={ICONS[state]} tone={state === 'synced' ? 'good' : 'inkSoft'} />
      <View style={styles.lines}>
        <Text variant="label">{t(`account.status.${state}`, { time: retryAt && formats.timeOfDay(retryAt) })}</Text>
        {waitingCount > 0 && (
          <Text variant="caption" tone="inkSoft">
            {t('account.status.waiting', { count: waitingCount })}
          </Text>
        )}
        <Text variant="caption" tone="inkSoft">
          {syncedAt === null
            ? t('account.status.never')
            : t('account.status.last', {
                day: formats.shortDay(dayKeyAt(syncedAt)),
                time: formats.timeOfDay(syncedAt),
              })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  lines: { flex: 1 },
});
