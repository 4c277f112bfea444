/** The few thresholds that neither the product's rules nor physics fix. The validation script varies them. */
export interface Tuning {
  /** Fixes on each side in the running median. 4 outvotes a fault of up to four fixes. */
  smoothingFixes: number;
  /** How far smoothed GPS altitude wanders within a minute. A smaller rise or fall means nothing. */
  gpsNoiseM: number;
}

export const DEFAULT_TUNING: Tuning = { smoothingFixes: 4, gpsNoiseM: 10 };

/** Wind and clothing move a pocketed barometer by a few metres. */
export const BAROMETER_NOISE_M = 5;
