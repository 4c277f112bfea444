import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useWaitingCount } from '../../hooks/useWaitingCount';
import { useNetwork } from '../../stores/network';
import { useSync } from '../../stores/sync';
import { SPACE, themedStyles } from '../../theme';
import { Icon, Text } from '../common';

/** Most passes are over sooner, and would only make the screen jump. */
const SLOW_SYNC_MS = 2000;

function useIsSyncSlow(): boolean {
  const isSyncing = useSync((status) => status.isSyncing);
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isSyncing) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_SYNC_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isSyncing]);
  return isSlow;
}

/** A quiet line above the tab bar while the phone is offline or busy syncing. It takes its own room. */
export function ConnectionStrip(): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const isOnline = useNetwork((network) => network.isOnline);
  const isSyncSlow = useIsSyncSlow();
  const waitingCount = useWaitingCount();
  if (isOnline && !isSyncSlow) return null;
  const state = t(isOnline ? 'account.status.syncing' : 'account.status.offline');
  return (
    <View style={styles.strip} role="status" testID="connection-strip">
      <Icon name={isOnline ? 'sync-outline' : 'cloud-offline-outline'} size={14} tone="inkSoft" />
      <Text variant="caption" tone="inkSoft" style={styles.text}>
        {waitingCount > 0 ? `${state} · ${t('account.status.waiting', { count: waitingCount })}` : state}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.xs,
    backgroundColor: palette.inset,
  },
  text: { flexShrink: 1 },
}));
