import { MAX_GRIP_MPS2 } from './jumps';
import { median } from './numbers';

export interface SpeedReading {
  t: number;
  speedMs: number;
}

/** Gravity along a 30° slope, less friction. */
const MAX_GAIN_MPS2 = 4.5;
const SPEED_NOISE_MPS = 1;
/** A receiver that comes back from a gap overshoots while it catches up, so a gap earns no more time than this. */
const MAX_CREDIT_MS = 3000;
/** A lone reading may be this many times its faster neighbour. */
const LONE_GAIN = 1.4;
const OPENING_READINGS = 5;

/** Drops each reading that is further above the last believed one than `limitMps2` allows. */
function reachable<T extends SpeedReading>(readings: readonly T[], limitMps2: number): T[] {
  let believedMps = median(readings.slice(0, OPENING_READINGS).map(({ speedMs }) => speedMs)) ?? 0;
  let creditMs = MAX_CREDIT_MS;
  return readings.filter(({ t, speedMs }, i) => {
    if (i > 0) creditMs += Math.min(MAX_CREDIT_MS, Math.abs(t - readings[i - 1].t));
    if (speedMs > believedMps + SPEED_NOISE_MPS + (limitMps2 * creditMs) / 1000) return false;
    believedMps = speedMs;
    creditMs = 0;
    return true;
  });
}

/** A reading that stands alone between two silences comes from a receiver that is finding its place again. */
function isLonePeak(readings: readonly SpeedReading[], index: number): boolean {
  if (index === 0 || index === readings.length - 1) return false;
  const before = readings[index - 1];
  const { t, speedMs } = readings[index];
  const after = readings[index + 1];
  const isAlone = t - before.t > MAX_CREDIT_MS && after.t - t > MAX_CREDIT_MS;
  return isAlone && speedMs > LONE_GAIN * Math.max(before.speedMs, after.speedMs);
}

/** The readings that a rider could both accelerate to and brake from. */
export function withoutBursts<T extends SpeedReading>(readings: readonly T[]): T[] {
  const supported = readings.filter((_, i) => !isLonePeak(readings, i));
  return reachable(reachable(supported, MAX_GAIN_MPS2).reverse(), MAX_GRIP_MPS2).reverse();
}
