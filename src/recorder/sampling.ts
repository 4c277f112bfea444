import { LocationOffError, type MotionRateHz } from '../device/types';
import { Signals } from './signals';
import type { RecorderParts, Refusal } from './types';

export const TROUBLES = ['batterySaver', 'noFix', 'motionPermission', 'noMotion', 'lowBattery'] as const;
export type Trouble = (typeof TROUBLES)[number];

const LOW_BATTERY = 0.1;
/** Higher than the low mark, since a cold battery's level wavers. */
const RECHARGED = 0.2;

/** The sensors as the recorder uses them: whether they may run, at what rate, and what is arriving. */
export class Sampling {
  signals: Signals;
  isBatteryLow: boolean = false;
  /** As of the last call of `isAllowed`. */
  hasLocationAccess: boolean = true;
  private hasMotionAccess: boolean = true;
  private isGpsOffWhenLocked: boolean = false;

  constructor(private readonly parts: RecorderParts) {
    this.signals = new Signals(parts.device.now());
  }

  /** A check that fails is no reason to stop a recording. */
  async isAllowed(): Promise<boolean> {
    const permissions = await this.parts.device.getPermissions().catch(this.parts.reportError);
    this.hasLocationAccess = !permissions || permissions.location === 'granted';
    this.hasMotionAccess = !permissions || permissions.motion === 'granted';
    return this.hasLocationAccess;
  }

  /** What is wrong while sampling. A silent sensor is reported by its cause, where that is known. */
  troubles(now: number): Record<Trouble, boolean> {
    return {
      batterySaver: this.isGpsOffWhenLocked,
      noFix: !this.isGpsOffWhenLocked && this.signals.hasNoFix(now),
      motionPermission: !this.hasMotionAccess,
      noMotion: this.hasMotionAccess && this.signals.motionRateHz(now) === 0,
      lowBattery: this.isBatteryLow,
    };
  }

  start(): Promise<Refusal | null> {
    this.signals = new Signals(this.parts.device.now());
    return this.renew();
  }

  /** Android cannot start its foreground service from the background, so this is repeated once the app is in front. */
  async renew(): Promise<Refusal | null> {
    try {
      await this.readBattery();
      await this.parts.device.startSampling(this.rateHz());
      return null;
    } catch (error) {
      if (error instanceof LocationOffError) return 'locationOff';
      this.parts.reportError(error);
      return 'failed';
    }
  }

  stop(): Promise<void> {
    return this.parts.device.stopSampling().catch(this.parts.reportError);
  }

  async followBattery(): Promise<void> {
    const rateHz = this.rateHz();
    await this.readBattery();
    if (this.rateHz() !== rateHz) await this.parts.device.setMotionRate(this.rateHz()).catch(this.parts.reportError);
  }

  private rateHz(): MotionRateHz {
    return this.isBatteryLow ? 10 : 50;
  }

  private async readBattery(): Promise<void> {
    const level = await this.parts.device.getBatteryLevel().catch(this.parts.reportError);
    if (typeof level === 'number') this.isBatteryLow = level < (this.isBatteryLow ? RECHARGED : LOW_BATTERY);
    this.isGpsOffWhenLocked = (await this.parts.device.isGpsOffWhenLocked().catch(this.parts.reportError)) === true;
  }
}
