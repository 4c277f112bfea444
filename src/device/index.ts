import { getBatteryLevelAsync } from 'expo-battery';
import { openSettings } from 'expo-linking';
import { Storage } from 'expo-sqlite/kv-store';
import { AppState, Platform } from 'react-native';
import { requireRideMotion } from '../../modules/ride-motion';
import { reportError } from './crashReports';
import { defineLocationTask, forgetFixClock, startLocation, stopLocation, watchPosition } from './location';
import { createAndroidMotion } from './motion/androidMotion';
import { createIosMotion } from './motion/iosMotion';
import { cancelNotification, notify } from './notifications';
import { getPermissions, requestPermission } from './permissions';
import { createRecordingClock } from './recordingClock';
import { createClockError, createSatelliteWitness } from './satelliteTime';
import type { Device, MotionRateHz, PocketDelivery, SampleListener } from './types';

const isAndroid = Platform.OS === 'android';

let listener: SampleListener | undefined;
let onPocketDelivery: ((delivery: PocketDelivery) => void) | null = null;

const clock = createRecordingClock(createClockError(Storage, reportError));

const witness = createSatelliteWitness(clock, async (stepMs) => {
  // A jump would spoil the pocket test's timing.
  if (onPocketDelivery) return;
  await listener?.onClockWrong(() => {
    clock.correctBy(stepMs);
    forgetFixClock();
  });
});

function deliverToPocketTest(samples: PocketDelivery['samples']): void {
  onPocketDelivery?.({ samples, arrivedT: clock.now(), isLocked: AppState.currentState === 'background' });
}

AppState.addEventListener('change', () => deliverToPocketTest({}));

const deliver: SampleListener['onSamples'] = async (samples) => {
  deliverToPocketTest(samples);
  await listener?.onSamples(samples);
};

const deliverMotion: SampleListener['onSamples'] = (samples) => {
  clock.noteAwake();
  return deliver(samples);
};

const motion = isAndroid
  ? createAndroidMotion(deliverMotion, clock.now, witness)
  : createIosMotion(deliverMotion, clock.now);

defineLocationTask({
  onSamples: deliver,
  onLocationDenied: async () => listener?.onLocationDenied(),
  now: clock.now,
  witness,
});

async function startSampling(rateHz: MotionRateHz): Promise<void> {
  try {
    // First, since it is the location task that keeps a locked phone's process running.
    await startLocation();
  } finally {
    // Worth having without the task, since motion drives the recorder's warnings.
    await motion.start(rateHz);
  }
}

async function stopSampling(): Promise<void> {
  try {
    await motion.stop();
  } finally {
    await stopLocation(deliver).finally(clock.release);
  }
}

export const device: Device = {
  now: clock.now,

  getPermissions,
  requestPermission,
  openSettings,

  setSampleListener(newListener) {
    listener = newListener;
  },
  prepareSession: async () => undefined,
  keepClockFrom: clock.hold,
  startSampling(rateHz) {
    onPocketDelivery = null;
    return startSampling(rateHz);
  },
  setMotionRate: motion.start,
  // An idle recorder asks for this whenever the app comes to the front, which must not end a pocket test.
  stopSampling: async () => (onPocketDelivery ? undefined : stopSampling()),
  watchPosition: (onFix) =>
    watchPosition((fix) => {
      witness(fix, clock.now());
      onFix(fix);
    }),

  startPocketTest(onDelivery) {
    onPocketDelivery = onDelivery;
    return startSampling(50);
  },
  async stopPocketTest() {
    if (!onPocketDelivery) return;
    onPocketDelivery = null;
    await stopSampling();
  },

  async getBatteryLevel() {
    const level = await getBatteryLevelAsync();
    // Unknown is -1, which would pass for nearly empty.
    return level < 0 ? null : level;
  },
  isGpsOffWhenLocked: async () => isAndroid && requireRideMotion().isGpsOffWhenLocked(),

  notify,
  cancelNotification,
};
