import { t } from 'i18next';
import { appDatabase } from '../db/appDatabase';
import { getRunBrief } from '../db/runBrief';
import { fillRunDigests } from '../db/runDigests';
import { speak, stopSpeaking } from '../device/speech';
import { liftLineOf } from '../i18n/liftLine';
import { formatsFor } from '../i18n/riderFormats';
import { reportError } from '../device/crashReports';
import { loadSettings, useSettings } from '../stores/settings';
import { recorder } from './recorder';
import { announceRuns } from './runAnnouncer';
import { runNotices } from './runNotices';

/** Called once, as the bundle loads, so that a start with no screen tells of its runs too. */
export function startCoach(openRun: (runId: string) => void): void {
  announceRuns({
    recorder,
    notices: runNotices,
    async readLine(runId) {
      await loadSettings();
      const brief = await appDatabase.read((db) => getRunBrief(db, runId));
      return brief && liftLineOf(t, formatsFor(useSettings.getState().units), brief);
    },
    wantsSpeech: () => useSettings.getState().speaksResults,
    speak,
    stopSpeaking,
    reportError,
  });
  runNotices.onOpen(openRun);
  fillRunDigests(appDatabase).catch(reportError);
}
