import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Run } from '../../db/schema';
import { SPACE } from '../../theme';
import { Icon, Text } from '../common';

const ICONS = {
  local: 'phone-portrait-outline',
  queued: 'cloud-upload-outline',
  synced: 'cloud-done-outline',
  rejected: 'alert-circle-outline',
} as const;

/** Where a run is stored, and why the server refused it if it did. */
export function SyncBadge({ run }: { run: Pick<Run, 'syncState' | 'rejectionReason'> }): ReactElement {
  const { t } = useTranslation();
  const { syncState, rejectionReason } = run;
  const tone = syncState === 'rejected' ? 'caution' : 'inkSoft';
  return (
    <View style={styles.badge}>
      <Icon name={ICONS[syncState]} size={16} tone={tone} />
      <Text variant="caption" tone={tone} style={styles.text} testID="sync-state">
        {rejectionReason === 'inFuture' || rejectionReason === 'tooLarge'
          ? t(`account.runState.${rejectionReason}`)
          : t(`account.runState.${syncState}`, {
              reason: rejectionReason && t(`account.rejection.${rejectionReason}`),
            })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, flexShrink: 1 },
  text: { flexShrink: 1 },
});
