export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
/** Of latitude. Written out, so that tests do not take it from the code that they check. */
export const METRES_PER_DEG = 111_195;
