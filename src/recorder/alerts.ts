import { TROUBLES, type Sampling } from './sampling';
import type { NoticeKind, RecorderParts } from './types';

/** No code runs when the system kills the process, so that warning is scheduled beforehand and kept ahead. */
const STOPPED_DELAY_MS = 90_000;
const POSTPONE_EVERY_MS = 30_000;
/** About when a lunch is over, and well before a paused session ends by itself. */
const REMINDER_DELAY_MS = 45 * 60_000;

/** The recorder's notifications. One that fails is reported, and never stops a recording. */
export class Alerts {
  /** A kind that is missing here may have been left on show by an earlier process. */
  private readonly isRaised = new Map<NoticeKind, boolean>();
  private postponedAt: number = -Infinity;

  constructor(private readonly parts: RecorderParts) {}

  show(kind: NoticeKind, delayMs?: number): Promise<void> {
    return this.parts.device.notify(kind, this.parts.noticeFor(kind), delayMs).catch(this.parts.reportError);
  }

  cancel(kind: NoticeKind): Promise<void> {
    this.isRaised.set(kind, false);
    return this.parts.device.cancelNotification(kind).catch(this.parts.reportError);
  }

  /** Notifies once as a trouble begins, and withdraws the notification when it is over. */
  async track(kind: NoticeKind, isTrouble: boolean): Promise<void> {
    if (isTrouble === this.isRaised.get(kind)) return;
    if (!isTrouble) return this.cancel(kind);
    this.isRaised.set(kind, true);
    return this.show(kind);
  }

  /** Brings the notifications in line with the sensors. The low battery's is shown by the caller, once a session. */
  async followSampling(sampling: Sampling, now: number): Promise<void> {
    await this.postponeStopped(now);
    const { batterySaver, noFix, motionPermission, noMotion, lowBattery } = sampling.troubles(now);
    await this.track('batterySaver', batterySaver);
    await this.track('noFix', noFix);
    await this.track('motionPermission', motionPermission);
    await this.track('noMotion', noMotion && sampling.signals.hasNoMotion(now));
    if (lowBattery) this.isRaised.set('lowBattery', true);
    else await this.track('lowBattery', false);
  }

  /** Withdraws all that is true only while the sensors run. */
  async cancelSamplingNotices(): Promise<void> {
    this.postponedAt = -Infinity;
    await this.cancel('stopped');
    for (const trouble of TROUBLES) await this.track(trouble, false);
  }

  private async postponeStopped(now: number): Promise<void> {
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
    await this.cancel('endedIdle');
  }
}
