// What a phone measures. Times are Unix milliseconds, and an unknown value is null, never 0 or -1.

export interface Fix {
  t: number;
  lat: number;
  lon: number;
  altM: number | null;
  hAccM: number | null;
  vAccM: number | null;
  speedMs: number | null;
  courseDeg: number | null;
  /** The system says that another app supplied this position. */
  mocked?: boolean;
  /** The first fix after a break in a file's recording. No run goes on across it. */
  resumed?: boolean;
}

export interface PressureSample {
  t: number;
  pressureHpa: number;
}

/**
 * Motion samples as consecutive rows of `MOTION_STRIDE` numbers, so that a day's million samples need no objects.
 *
 * | Offset | Value                                                                                   |
 * | ------ | --------------------------------------------------------------------------------------- |
 * | 0      | time                                                                                    |
 * | 1-3    | specific force x, y, z in m/s², device axes: +9.81 on z when lying face up              |
 * | 4-6    | rotation rate x, y, z in rad/s, right-handed; NaN without a gyroscope                   |
 * | 7-10   | attitude w, x, y, z, device to world, world z up, any heading origin; NaN where unknown |
 */
export type MotionBatch = Float64Array;

export const MOTION_STRIDE = 11;
export const MOTION_ACC = 1;
export const MOTION_GYRO = 4;
export const MOTION_QUAT = 7;

export const STANDARD_GRAVITY_MPS2 = 9.80665;

/** Part or all of a recording: a whole file, or what arrived in one delivery. Each stream is in time order. */
export interface RideSamples {
  fixes: Fix[];
  motion: MotionBatch;
  pressure: PressureSample[];
}
