import * as Location from 'expo-location';
import { DeviceMotion } from 'expo-sensors';
import { AppState } from 'react-native';
import { getNotificationPermission, requestNotificationPermission } from './notifications';
import type { Permissions } from './types';

/** Both systems call an approximate location "granted". */
function isPrecise({ android, ios }: Location.LocationPermissionResponse): boolean {
  return android?.accuracy === 'fine' || ios?.accuracy === 'full';
}

async function getLocationPermission(): Promise<Permissions['location']> {
  const foreground = await Location.getForegroundPermissionsAsync();
  if (!foreground.granted) return foreground.status;
  if (!isPrecise(foreground)) return 'approximate';
  // This reads `granted`, not `status`: in a new process, iOS reads "While Using" as undetermined.
  return (await Location.getBackgroundPermissionsAsync()).granted ? 'granted' : 'whileInUse';
}

/** Neither system offers "Always" until use in the foreground has been allowed. */
async function requestLocationPermission(): Promise<void> {
  if ((await Location.requestForegroundPermissionsAsync()).granted) await Location.requestBackgroundPermissionsAsync();
}

export async function getPermissions(): Promise<Permissions> {
  const [location, motion, notifications] = await Promise.all([
    getLocationPermission(),
    // Of the sensors, only this one really asks the system.
    DeviceMotion.getPermissionsAsync(),
    getNotificationPermission(),
  ]);
  return { location, motion: motion.status, notifications };
}

const REQUESTS: Record<keyof Permissions, () => Promise<unknown>> = {
  location: requestLocationPermission,
  motion: () => DeviceMotion.requestPermissionsAsync(),
  notifications: requestNotificationPermission,
};

function untilInFront(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState === 'active') return resolve();
    const changes = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      changes.remove();
      resolve();
    });
  });
}

export async function requestPermission(kind: keyof Permissions): Promise<void> {
  await REQUESTS[kind]();
  // Android answers just before its dialog has gone, and until then refuses to start a recording.
  await untilInFront();
}
