import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconButton, Text } from '../components/common';
import { SPACE, themedStyles } from '../theme';
import { withdrawNotification } from './notifications';
import { usePreview } from './store';

/** What a phone would show on its lock screen. */
export function ShownNotifications(): ReactElement[] {
  const styles = useStyles();
  const { t } = useTranslation();
  const notifications = usePreview((state) => state.notifications);
  return Object.entries(notifications)
    .filter(([, { dueT }]) => dueT === null)
    .map(([id, { title, body }]) => (
      <View key={id} role="alert" testID="notification" style={styles.row}>
        <Icon name="notifications" size={18} tone="caution" />
        <View style={styles.text}>
          <Text variant="label">{title}</Text>
          <Text variant="caption" tone="inkSoft">
            {body}
          </Text>
        </View>
        <IconButton icon="close" label={t('preview.dismiss')} onPress={() => withdrawNotification(id)} />
      </View>
    ));
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: palette.outline,
    backgroundColor: palette.inset,
  },
  text: { flex: 1 },
}));
