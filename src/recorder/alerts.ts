import type { NoticeKind, RecorderParts } from './types';

/** No code runs when the system kills the process, so that warning is scheduled beforehand and kept ahead. */
const STOPPED_DELAY_MS = 90_000;
const POSTPONE_EVERY_MS = 30_000;
/** About when a lunch is over, and well before a paused session ends by itself. */
const REMINDER_DELAY_MS = 45 * 60_000;

/** The recorder's notifications. One that fails is reported, and never stops a recording. */
export class Alerts {
  private readonly raised = new Set<NoticeKind>();
  private postponedAt: number = -Infinity;

  constructor(private readonly parts: RecorderParts) {}

  show(kind: NoticeKind, delayMs?: number): Promise<void> {
    return this.parts.device.notify(kind, this.parts.noticeFor(kind), delayMs).catch(this.parts.reportError);
  }

  cancel(kind: NoticeKind): Promise<void> {
    this.raised.delete(kind);
    return this.parts.device.cancelNotification(kind).catch(this.parts.reportError);
  }

  /** Notifies once as a trouble begins, and withdraws the notification when it is over. */
  async track(kind: NoticeKind, isTrouble: boolean): Promise<void> {
    if (isTrouble === this.raised.has(kind)) return;
    if (!isTrouble) return this.cancel(kind);
    this.raised.add(kind);
    return this.show(kind);
  }

  async postponeStopped(now: number): Promise<void> {
    if (Math.abs(now - this.postponedAt) < POSTPONE_EVERY_MS) return;
    this.postponedAt = now;
    await this.show('stopped', STOPPED_DELAY_MS);
  }

  /** Nothing runs during a pause, so this is scheduled beforehand too. One whose time has passed is not repeated. */
  async remindOfPause(pausedMs: number): Promise<void> {
    const delayS = Math.ceil((REMINDER_DELAY_MS - Math.max(0, pausedMs)) / 1000);
    if (delayS > 0) await this.show('stillPaused', delayS * 1000);
  }

  async cancelPauseNotices(): Promise<void> {
    await this.cancel('permission');
    await this.cancel('stillPaused');
  }

  cancelStopped(): Promise<void> {
    this.postponedAt = -Infinity;
    return this.cancel('stopped');
  }
}
