import type { MotionRateHz } from '../types';

/** A platform's motion and pressure sensors, which go on while the phone is locked. */
export interface MotionSource {
  /** Starts them, or changes their rate. Safe to repeat. */
  start(rateHz: MotionRateHz): Promise<void>;
  /** Delivers what is still buffered, then stops. Safe to repeat. */
  stop(): Promise<void>;
}
