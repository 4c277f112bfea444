import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { appDatabase } from '../db/appDatabase';
import { reportError } from '../device/crashReports';
import { useSettings } from '../stores/settings';
import { createRecorder } from '../recorder/recorder';
import { createRunEditor, type RunEditor } from '../recorder/rederive/runEditor';
import type { Recorder } from '../recorder/types';
import { device } from './device';

/** The app's one recorder. It is made as the bundle loads, so that a start with no screen has it too. */
export const recorder: Recorder = createRecorder({
  device,
  database: appDatabase,
  newId: randomUUID,
  describeRide() {
    const { profileId, equipment, stance } = useSettings.getState();
    // A browser has no sensors, and plays a simulated ride or a file.
    return { profileId, equipment, stance, source: Platform.OS === 'web' ? 'replayed' : 'recorded' };
  },
  noticeFor: (kind) => ({ title: t(`record.notice.${kind}.title`), body: t(`record.notice.${kind}.body`) }),
  reportError,
});

export const runEditor: RunEditor = createRunEditor({ database: appDatabase, newId: randomUUID });
