import { getBatteryLevelAsync } from 'expo-battery';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';
import { requireRideMotion } from '../../modules/ride-motion';
import { reportError } from '../services/crashReports';
import { defineLocationTask, startLocation, stopLocation, watchPosition } from './location';
import { createAndroidMotion } from './motion/androidMotion';
import { createIosMotion } from './motion/iosMotion';
import { cancelNotification, notify } from './notifications';
import { getPermissions, requestPermission } from './permissions';
import { createRecordingClock } from './recordingClock';
import type { Device, SampleListener } from './types';

let listener: SampleListener | undefined;

const deliver: SampleListener['onSamples'] = async (samples) => listener?.onSamples(samples);
const clock = createRecordingClock();
const motion = (Platform.OS === 'android' ? createAndroidMotion : createIosMotion)((samples) => {
  clock.noteAwake();
  return deliver(samples);
}, clock.now);

defineLocationTask({ onSamples: deliver, onLocationDenied: async () => listener?.onLocationDenied() }, clock.now);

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
  async startSampling(rateHz) {
    try {
      // First, since it is the location task that keeps a locked phone's process running.
      await startLocation();
    } finally {
      // Each is worth having without the other: motion drives the recorder's warnings, and fixes alone make runs.
      await motion.start(rateHz).catch(reportError);
    }
  },
  setMotionRate: motion.start,
  async stopSampling() {
    try {
      await motion.stop();
    } finally {
      await stopLocation(deliver).finally(clock.release);
    }
  },
  watchPosition,

  async getBatteryLevel() {
    const level = await getBatteryLevelAsync();
    // Unknown is -1, which would pass for nearly empty.
    return level < 0 ? null : level;
  },

  isGpsOffWhenLocked: async () => Platform.OS === 'android' && requireRideMotion().isGpsOffWhenLocked(),

  notify,
  cancelNotification,
};
