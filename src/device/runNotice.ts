// The one quiet notification that holds the last run's result.
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { getNotificationPermission } from './notifications';
import { RUN_NOTICE_ID, type RunNotices } from './runNoticeTypes';

const CHANNEL = 'runs';

export const runNotices: RunNotices = {
  async show(runId, notice) {
    if ((await getNotificationPermission()) !== 'granted') return;
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: t('coach.lift.channel'),
        // Android may keep a channel of lower importance off the lock screen, so this one is muted instead.
        importance: Notifications.AndroidImportance.DEFAULT,
        sound: null,
        enableVibrate: false,
      });
    }
    await Notifications.scheduleNotificationAsync({
      identifier: RUN_NOTICE_ID,
      content: { ...notice, data: { runId }, sound: false },
      trigger: { channelId: CHANNEL },
    });
  },

  withdraw: () => Notifications.dismissNotificationAsync(RUN_NOTICE_ID),

  onOpen(listener) {
    function open(response: Notifications.NotificationResponse | null): void {
      const request = response?.notification.request;
      const runId = request?.content.data?.runId;
      if (request?.identifier !== RUN_NOTICE_ID || typeof runId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(runId);
    }
    // The tap that launched the app came before any listener.
    open(Notifications.getLastNotificationResponse());
    Notifications.addNotificationResponseReceivedListener(open);
  },
};
