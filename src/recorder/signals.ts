import { groundDistanceM, MOTION_STRIDE, usableFix, type Fix, type RideSamples } from '@ski/engine';

/** Longer than Android holds fixes back. */
const STALE_FIX_MS = 15_000;
const STALE_MOTION_MS = 10_000;
/** A stream that has been silent for this long is worth a notification. */
const SILENT_MS = 2 * 60_000;
const RATE_WINDOW_MS = 2000;
/** Further than a fix wanders indoors. */
const MOVED_M = 200;

/** Watches whether fixes and motion are really arriving, from the time that sampling began. */
export class Signals {
  private newestFix: Fix | null = null;
  private restingPlace: Fix | null = null;
  private usableFixAt: number;
  private motionAt: number;
  private rateHz: number | null = null;
  private rateWindow: { fromT: number; count: number } | null = null;

  constructor(now: number) {
    this.usableFixAt = now;
    this.motionAt = now;
  }

  /** Returns whether the rider has left the place where they last were. */
  add({ fixes, motion }: RideSamples, now: number): boolean {
    if (motion.length > 0) this.addMotion(motion, now);
    this.newestFix = fixes[fixes.length - 1] ?? this.newestFix;
    let hasMoved = false;
    for (const fix of fixes) {
      if (!usableFix(fix)) continue;
      this.usableFixAt = now;
      this.restingPlace ??= fix;
      if (groundDistanceM(this.restingPlace, fix) < MOVED_M) continue;
      this.restingPlace = fix;
      hasMoved = true;
    }
    return hasMoved;
  }

  fix(now: number): Fix | null {
    return this.newestFix && now - this.newestFix.t < STALE_FIX_MS ? this.newestFix : null;
  }

  hasNoFix(now: number): boolean {
    return now - this.usableFixAt >= SILENT_MS;
  }

  hasNoMotion(now: number): boolean {
    return now - this.motionAt >= SILENT_MS;
  }

  motionRateHz(now: number): number | null {
    return now - this.motionAt >= STALE_MOTION_MS ? 0 : this.rateHz;
  }

  private addMotion(motion: Float64Array, now: number): void {
    if (now - this.motionAt >= STALE_MOTION_MS) this.rateWindow = null;
    this.motionAt = now;
    const lastT = motion[motion.length - MOTION_STRIDE];
    const window = (this.rateWindow ??= { fromT: motion[0], count: -1 });
    window.count += motion.length / MOTION_STRIDE;
    if (lastT - window.fromT < RATE_WINDOW_MS) return;
    this.rateHz = (1000 * window.count) / (lastT - window.fromT);
    this.rateWindow = { fromT: lastT, count: 0 };
  }
}
