/** More than a measurement jitters, and little beside the shortest turn. */
const TOLERANCE_MS = 25;

/** Takes a fresh measurement of the wall clock less the sensors' clock, and returns the offset to date samples by. */
type BootClock = (measuredOffsetMs: number) => number;

/**
 * Sensors count from boot, and that count drifts and, on iOS, stops during sleep. The offset is held steady so that
 * samples stay evenly spaced. A busy thread can only make a measurement too high, so a lower one is believed at once,
 * and a higher one when the next agrees.
 */
export function createBootClock(): BootClock {
  let heldMs = Infinity;
  let previousMs = Infinity;
  return (measuredMs) => {
    const isConfirmed = Math.abs(measuredMs - previousMs) <= TOLERANCE_MS;
    if (measuredMs < heldMs - TOLERANCE_MS || (isConfirmed && measuredMs > heldMs + TOLERANCE_MS)) heldMs = measuredMs;
    previousMs = measuredMs;
    return heldMs;
  };
}
