import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type { Notice, PermissionState } from './types';

const CHANNEL = 'warnings';

// Without a handler, nothing shows while the app is in front.
Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => {
    // Home shows the last run itself.
    const isUrgent = request.identifier !== 'lastRun';
    return { shouldShowBanner: isUrgent, shouldShowList: true, shouldPlaySound: isUrgent, shouldSetBadge: false };
  },
});

async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: t('onboarding.system.warningsChannel'),
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
}

export async function getNotificationPermission(): Promise<PermissionState> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  // Android's own status says "denied" before it has ever asked.
  return canAskAgain ? 'undetermined' : 'denied';
}

export async function requestNotificationPermission(): Promise<void> {
  await createChannel();
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}

export async function notify(id: string, notice: Notice, delayMs?: number): Promise<void> {
  if ((await getNotificationPermission()) !== 'granted') return;
  await createChannel();
  // The system replaces a waiting one with a waiting one and a shown one with a shown one, but not across the two.
  await (delayMs ? Notifications.dismissNotificationAsync(id) : Notifications.cancelScheduledNotificationAsync(id));
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // The phone is in a pocket, so a silent warning would be missed.
    content: { ...notice, sound: true },
    trigger: delayMs
      ? { channelId: CHANNEL, type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL, seconds: delayMs / 1000 }
      : { channelId: CHANNEL },
  });
}

export async function cancelNotification(id: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}
