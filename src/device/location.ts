import type { Fix } from '@ski/engine';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { t } from 'i18next';
import { AppState, Platform, type AppStateStatus } from 'react-native';
import { BRAND_COLOR } from '../config/brand';
import { createFixClock } from './fixClock';
import { androidFix, iosFix } from './fixes';
import { createRuntimeHold } from './runtimeHold';
import type { SatelliteWitness } from './satelliteTime';
import { LocationOffError, type SampleListener } from './types';

const TASK = 'location';
/** expo-task-manager changes one list from two threads as a task begins and ends, so on iOS tasks are kept far apart. */
const IOS_BATCH_MS = 5000;
/** Core Location's `kCLErrorDenied`. Its other errors are a passing loss of position. */
const IOS_DENIED = 1;

const isAndroid = Platform.OS === 'android';
const toFix = isAndroid ? androidFix : iosFix;

let fixClock = createFixClock();
const runtimeHold = createRuntimeHold();

interface TaskParts extends Pick<SampleListener, 'onSamples' | 'onLocationDenied'> {
  now(): number;
  witness: SatelliteWitness;
}

/** Call as the bundle loads: the system may start the app with no screen, and drops a task that is not defined. */
export function defineLocationTask({ onSamples, onLocationDenied, now, witness }: TaskParts): void {
  defineTask<{ locations: Location.LocationObject[] }>(TASK, async ({ data, error }) => {
    if (isAndroid) return runtimeHold.take();
    if (error) return error.code === IOS_DENIED ? onLocationDenied() : undefined;
    const fixes = data.locations.flatMap((location) => iosFix(location) ?? []);
    if (fixes.length > 0) witness(fixes[fixes.length - 1], now());
    await onSamples({ fixes: fixClock.add(fixes, now()) });
  });
}

/** Call when `now` has jumped. */
export function forgetFixClock(): void {
  fixClock = createFixClock();
}

/**
 * On Android the task only holds the foreground service, and starts the app again after a kill. Each delivery is a
 * rationed job, so it asks for few. After such a start the system keeps the distance, but neither interval.
 */
function androidOptions(): Location.LocationTaskOptions {
  return {
    timeInterval: 10_000,
    distanceInterval: 50,
    deferredUpdatesInterval: 10 * 60_000,
    foregroundService: {
      notificationTitle: t('onboarding.system.recordingTitle'),
      notificationBody: t('onboarding.system.recordingBody'),
      notificationColor: BRAND_COLOR,
      killServiceOnDestroy: false,
    },
  };
}

/** A distance filter, a pause or a hidden indicator would each let iOS suspend the app, and its sensors with it. */
const IOS_OPTIONS: Location.LocationTaskOptions = {
  activityType: Location.ActivityType.Fitness,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  deferredUpdatesInterval: IOS_BATCH_MS,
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
