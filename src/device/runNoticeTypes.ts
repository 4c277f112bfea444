import type { Notice } from './types';

export const RUN_NOTICE_ID = 'lastRun';

export interface RunNotices {
  /** Replaces the one before. */
  show(runId: string, notice: Notice): Promise<void>;
  withdraw(): Promise<void>;
  /** Hears of a tap on it. Set once, as the bundle loads. */
  onOpen(listener: (runId: string) => void): void;
}
