import type { Fix } from '@ski/engine';
import { z } from 'zod';
import type { RecordingClock } from './recordingClock';

/** More than a phone's clock drifts, and well within what the server lets a run lie in the future. */
const PLAINLY_WRONG_MS = 5 * 60_000;
/** A cached or late fix only seems old: two that differ from the clock alike, this far apart, are on another clock. */
const AGREEMENT_MS = 1500;
const AGREEMENT_SPAN_MS = 2000;
/** A receiver that has lost count of the GPS weeks reports a date 19.6 years ago. */
const EARLIEST_TRUE_T = Date.UTC(2020, 0);
const DAY_MS = 24 * 3_600_000;
const STORAGE_KEY = 'clockError';

const storedErrorSchema = z.object({ correctionMs: z.number(), wallT: z.number() });

interface SyncStorage {
  getItemSync(key: string): string | null;
  setItemSync(key: string, value: string): void;
}

/** How wrong the phone's clock was found to be. It is stored, so that a session survives a kill on the true time. */
export interface ClockError {
  correctionAt(wallT: number): number;
  remember(correctionMs: number, wallT: number): void;
}

export function createClockError(storage: SyncStorage, reportError: (error: unknown) => void): ClockError {
  let found = { correctionMs: 0, wallT: 0 };
  try {
    const stored = storage.getItemSync(STORAGE_KEY);
    if (stored) found = storedErrorSchema.parse(JSON.parse(stored));
  } catch (error) {
    reportError(error);
  }
  return {
    correctionAt(wallT) {
      const sinceMs = wallT - found.wallT;
      // A clock that is now nearer the true time than its old reading has been put right.
      const isStillWrong = Math.abs(sinceMs) < Math.min(DAY_MS, Math.abs(sinceMs - found.correctionMs));
      return isStillWrong ? found.correctionMs : 0;
    },
    remember(correctionMs, wallT) {
      found = { correctionMs, wallT };
      try {
        storage.setItemSync(STORAGE_KEY, JSON.stringify(found));
      } catch (error) {
        reportError(error);
      }
    },
  };
}

/** Takes a fix with the time that it came with, and the same moment on the app's clock. */
export type SatelliteWitness = (fix: Fix, appT: number) => void;

/**
 * Calls `onWrong` with the step to the satellites' time, where that plainly differs. A recording is judged once, by its
 * first fixes, so that no later fault of the receiver can move it.
 */
export function createSatelliteWitness(
  clock: RecordingClock,
  onWrong: (stepMs: number) => Promise<void>,
): SatelliteWitness {
  let first = { aheadMs: Infinity, appT: 0 };
  let judgedHold: number | null = null;
  let isCorrecting = false;

  /** A fix may only repeat the phone's time, so it must not set a recording back over its own runs. */
  function isEcho(fixT: number, aheadMs: number): boolean {
    if (Math.abs(fixT - Date.now()) >= PLAINLY_WRONG_MS) return false;
    return clock.currentHold() === null || (aheadMs < 0 && aheadMs > -DAY_MS);
  }

  return ({ t, mocked }, appT) => {
    const hold = clock.currentHold();
    if (mocked || t < EARLIEST_TRUE_T || isCorrecting || (hold !== null && hold === judgedHold)) return;
    const aheadMs = t - appT;
    if (Math.abs(aheadMs - first.aheadMs) > AGREEMENT_MS) first = { aheadMs, appT };
    if (appT - first.appT < AGREEMENT_SPAN_MS) return;
    judgedHold = hold;
    first = { aheadMs: Infinity, appT };
    if (Math.abs(aheadMs) < PLAINLY_WRONG_MS || isEcho(t, aheadMs)) return;
    isCorrecting = true;
    // By whole seconds, which leaves samples where they were in the engine's frames.
    void onWrong(Math.round(aheadMs / 1000) * 1000).finally(() => (isCorrecting = false));
  };
}
