import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, IconButton, Text, Touchable } from '../common';
import { RUN_NOTICE_ID } from '../../device/runNoticeTypes';
import { SPACE, themedStyles } from '../../theme';
import { withdrawNotification } from '../../preview/notifications';
import { tapNotification } from '../../preview/runNotices';
import { usePreview } from '../../preview/store';

/** What a phone would show on its lock screen. */
export function ShownNotifications(): ReactElement[] {
  const styles = useStyles();
  const { t } = useTranslation();
  const notifications = usePreview((state) => state.notifications);
  return Object.entries(notifications)
    .filter(([, { dueT }]) => dueT === null)
    .map(([id, { title, body }]) => (
      <View
        key={id}
        role="alert"
        testID={id === RUN_NOTICE_ID ? 'run-notification' : 'notification'}
        style={styles.row}
      >
        <Icon name="notifications" size={18} tone="caution" />
        <Touchable style={styles.text} onPress={() => tapNotification(id)}>
          <Text variant="label">{title}</Text>
          <Text variant="caption" tone="inkSoft">
            {body}
          </Text>
        </Touchable>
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
  text: { flex: 1, justifyContent: 'center' },
}));
