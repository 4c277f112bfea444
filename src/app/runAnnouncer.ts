import type { RunNotices } from '../device/runNoticeTypes';
import { joinSentences, type LiftLine } from '../i18n/liftLine';
import type { Recorder, SessionStatus } from '../recorder/types';

/** The kind of segment lags behind the rider, so a rest also needs the rider to be this slow. */
const WALKING_SPEED_MPS = 2;

export interface AnnouncerParts {
  recorder: Pick<Recorder, 'status' | 'subscribe'>;
  notices: Pick<RunNotices, 'show' | 'withdraw'>;
  /** Null for a run that is gone. */
  readLine(runId: string): Promise<LiftLine | null>;
  wantsSpeech(): boolean;
  speak(text: string): void;
  stopSpeaking(): Promise<void>;
  reportError(error: unknown): void;
}

function canListen({ segmentKind, speedMps }: SessionStatus): boolean {
  return segmentKind === 'lift' || (segmentKind === 'rest' && (speedMps ?? 0) < WALKING_SPEED_MPS);
}

/** Tells the rider of each run as it is saved: on the lock screen at once, and aloud once they are off the slope. */
export function announceRuns(parts: AnnouncerParts): void {
  const { recorder, notices, reportError } = parts;
  let before = recorder.status();
  let unspoken: string | null = null;
  let hasSpoken = false;

  function speakIfSafe(): void {
    const { session } = recorder.status();
    const kind = session?.segmentKind;
    if (hasSpoken && (kind === 'run' || kind === 'practice')) {
      hasSpoken = false;
      parts.stopSpeaking().catch(reportError);
    }
    // A line that is still waiting when the next run starts is out of date.
    if (kind === 'run') unspoken = null;
    if (unspoken === null || !session || !canListen(session)) return;
    hasSpoken = parts.wantsSpeech();
    if (hasSpoken) parts.speak(unspoken);
    unspoken = null;
  }

  async function announce(runId: string): Promise<void> {
    const line = await parts.readLine(runId);
    if (!line || recorder.status().session?.lastRun?.id !== runId) return;
    unspoken = joinSentences(line.result, line.change, line.focus);
    speakIfSafe();
    await notices.show(runId, {
      title: joinSentences(line.result, line.change),
      body: joinSentences(line.focus, line.figures),
    });
  }

  recorder.subscribe(() => {
    const { isLoaded: wasLoaded, session: earlier } = before;
    before = recorder.status();
    const { session } = before;
    // A session that is found open at launch has already told of its last run.
    if (wasLoaded && session?.lastRun?.id !== earlier?.lastRun?.id) {
      unspoken = null;
      // With fewer runs than before, the last one was deleted and an older one has taken its place.
      const savedRun = session && session.runCount >= (earlier?.runCount ?? 0) ? session.lastRun : null;
      (savedRun ? announce(savedRun.id) : notices.withdraw()).catch(reportError);
    }
    speakIfSafe();
  });
}
