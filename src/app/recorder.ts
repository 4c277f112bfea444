import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { appDatabase } from '../db/appDatabase';
import { device } from '../device';
import { reportError } from '../services/crashReports';
import { useSettings } from '../stores/settings';
import { createRecorder } from '../recorder/recorder';
import type { Recorder } from '../recorder/types';

/** The app's one recorder. It is made as the bundle loads, so that a start with no screen has it too. */
export const recorder: Recorder = createRecorder({
  device,
  database: appDatabase,
  newId: randomUUID,
  getProfileId: () => useSettings.getState().profileId,
  noticeFor: (kind) => ({ title: t(`record.notice.${kind}.title`), body: t(`record.notice.${kind}.body`) }),
  reportError,
});
