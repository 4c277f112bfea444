import type { Fix } from '@ski/engine';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { t } from 'i18next';
import { AppState, Platform, type AppStateStatus } from 'react-native';
import { LIGHT } from '../theme/palette';
import { createFixClock } from './fixClock';
import { androidFix, iosFix } from './fixes';
import { createRuntimeHold } from './runtimeHold';
import { LocationOffError, type SampleListener } from './types';

const TASK = 'location';
const FIX_EVERY_MS = 1000;
/** On Android each delivery is a scheduled job, and jobs are rationed. */
const ANDROID_DELIVERY_EVERY_MS = 10_000;
/** Core Location's `kCLErrorDenied`. Its other errors are a passing loss of position. */
const IOS_DENIED = 1;

const isAndroid = Platform.OS === 'android';
const toFix = isAndroid ? androidFix : iosFix;

const fixClock = createFixClock();
const runtimeHold = createRuntimeHold();

/** Call as the bundle loads: the system may start the app with no screen, and drops a task that is not defined. */
export function defineLocationTask(listener: Omit<SampleListener, 'onClockWrong'>, now: () => number): void {
  defineTask<{ locations: Location.LocationObject[] }>(TASK, async ({ data, error }) => {
    if (error) return error.code === IOS_DENIED ? listener.onLocationDenied() : undefined;
    const fixes = data.locations.flatMap((location) => toFix(location) ?? []);
    await listener.onSamples({ fixes: fixClock.add(fixes, now(), isAndroid && AppState.currentState !== 'active') });
    await runtimeHold.take();
  });
}

function androidOptions(): Location.LocationTaskOptions {
  return {
    timeInterval: FIX_EVERY_MS,
    distanceInterval: 0,
    deferredUpdatesInterval: ANDROID_DELIVERY_EVERY_MS,
    foregroundService: {
      notificationTitle: t('onboarding.system.recordingTitle'),
      notificationBody: t('onboarding.system.recordingBody'),
      notificationColor: LIGHT.brand,
      killServiceOnDestroy: false,
    },
  };
}

/** A distance filter, a pause or a hidden indicator would each let iOS suspend the app, and its sensors with it. */
const IOS_OPTIONS: Location.LocationTaskOptions = {
  activityType: Location.ActivityType.Fitness,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
};

export async function startLocation(): Promise<void> {
  // Android would accept the task and then request nothing.
  if (!(await Location.hasServicesEnabledAsync())) throw new LocationOffError();
  // The system has restored the task by itself, and Android refuses to start it from the background.
  if (AppState.currentState !== 'active' && (await Location.hasStartedLocationUpdatesAsync(TASK))) return;
  await Location.startLocationUpdatesAsync(TASK, {
    accuracy: Location.Accuracy.Highest,
    ...(isAndroid ? androidOptions() : IOS_OPTIONS),
  });
}

export async function stopLocation(deliver: SampleListener['onSamples']): Promise<void> {
  runtimeHold.release();
  const fixes = fixClock.flush();
  if (fixes.length > 0) await deliver({ fixes });
  if (await Location.hasStartedLocationUpdatesAsync(TASK)) await Location.stopLocationUpdatesAsync(TASK);
}

/** Begins anew on each return to the front, since the rider may have just allowed location or switched it on. */
export function watchPosition(onFix: (fix: Fix) => void): () => void {
  let watch: Promise<Location.LocationSubscription | null> | null = null;

  function onLocation(location: Location.LocationObject): void {
    const fix = toFix(location);
    if (fix && watch) onFix(fix);
  }

  function follow(state: AppStateStatus): void {
    void watch?.then((subscription) => subscription?.remove());
    watch = null;
    if (state !== 'active') return;
    const options = { accuracy: Location.Accuracy.Highest, distanceInterval: 0, mayShowUserSettingsDialog: false };
    // A refusal is no fault: the indicator then shows that there is no fix.
    watch = Location.watchPositionAsync(options, onLocation).catch(() => null);
  }

  follow(AppState.currentState);
  const changes = AppState.addEventListener('change', follow);
  return () => {
    changes.remove();
    follow('background');
  };
}
