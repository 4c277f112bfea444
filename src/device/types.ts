import type { Fix, RideSamples } from '@ski/engine';

export type PermissionState = 'granted' | 'undetermined' | 'denied';

export interface Permissions {
  /** `granted` is precise location, allowed always. */
  location: PermissionState | 'whileInUse' | 'approximate';
  motion: PermissionState;
  notifications: PermissionState;
}

export type MotionRateHz = 50 | 10;

export interface SampleListener {
  /** Samples in the engine's units. The promise settles once they are stored or buffered. */
  onSamples(samples: Partial<RideSamples>): Promise<void>;
  /** The system reported that it will not deliver locations. */
  onLocationDenied(): Promise<void>;
  /** The satellites show that `now()` is far out. It jumps to their time when `takeTrueTime` is called. */
  onClockWrong(takeTrueTime: () => void): Promise<void>;
}

/** One delivery of the pocket test. Locking and unlocking each give one with no samples. */
export interface PocketDelivery {
  samples: Partial<RideSamples>;
  arrivedT: number;
  isLocked: boolean;
}

export interface Notice {
  title: string;
  body: string;
}

/** Location is switched off for the whole phone, so a recording would get no fixes. */
export class LocationOffError extends Error {}

/** Everything that differs between a phone and the browser preview. */
export interface Device {
  /** Unix milliseconds, on the same clock as the samples. */
  now(): number;

  getPermissions(): Promise<Permissions>;
  requestPermission(kind: keyof Permissions): Promise<void>;
  openSettings(): Promise<void>;

  /** Set once, as the bundle loads, so that a start with no screen has somewhere to deliver to. */
  setSampleListener(listener: SampleListener): void;
  /** A new session is about to read `now()` for its start. The preview places its replay in time here. */
  prepareSession(): Promise<void>;
  /** From now until sampling stops, `now()` runs on evenly if the phone's clock is set, and is never before `t`. */
  keepClockFrom(t: number): void;
  /** Starts location, motion and pressure, also for a locked phone. Safe to repeat. Throws `LocationOffError`. */
  startSampling(rateHz: MotionRateHz): Promise<void>;
  setMotionRate(rateHz: MotionRateHz): Promise<void>;
  /** Delivers what is still buffered, then stops. Safe to repeat. */
  stopSampling(): Promise<void>;
  /** Fixes for Home's indicator while the app is in front. They never go into a recording. */
  watchPosition(onFix: (fix: Fix) => void): () => void;

  /** Samples as a recording does, but for `onDelivery`. Call it only while no session is open. */
  startPocketTest(onDelivery: (delivery: PocketDelivery) => void): Promise<void>;
  /** Does nothing once a recording has taken the sensors over. */
  stopPocketTest(): Promise<void>;

  /** From 0 to 1, or null when unknown. */
  getBatteryLevel(): Promise<number | null>;
  /** Whether Android's Battery Saver is on, and set to cut GPS while the screen is off. */
  isGpsOffWhenLocked(): Promise<boolean>;

  /** Shows a notification now, or after `delayMs`. It replaces any other with the same `id`. */
  notify(id: string, notice: Notice, delayMs?: number): Promise<void>;
  cancelNotification(id: string): Promise<void>;
}
