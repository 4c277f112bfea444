import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermissions } from '../../hooks/usePermissions';
import { themedStyles } from '../../theme';
import { Button, Card, Text } from '../common';

/** Shown only while the app may not notify, with `why` that matters and the way to allow it. */
export function NotificationsOff({ why }: { why: string }): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const { permissions, isAsking, ask, openSettings } = usePermissions();
  if (!permissions || permissions.notifications === 'granted') return null;
  const canAsk = permissions.notifications === 'undetermined';
  return (
    <Card style={styles.card} testID="notifications-off">
      <Text variant="label">{t('onboarding.notifications.off')}</Text>
      <Text variant="caption" tone="inkSoft">
        {why}
      </Text>
      <Button
        kind="secondary"
        label={t(canAsk ? 'onboarding.notifications.action' : 'onboarding.blocked.openSettings')}
        isBusy={isAsking}
        onPress={canAsk ? () => ask('notifications') : openSettings}
      />
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({ card: { borderColor: palette.caution } }));
