import type { Fix } from '../samples';
import { MAX_IMPLIED_SPEED_MPS } from './jumps';
import { roundTo } from './numbers';

/** A fix with worse horizontal accuracy is dropped. */
export const MAX_H_ACC_M = 25;
/** From the Dead Sea to the summit of Everest. */
const LOWEST_ALT_M = -500;
const HIGHEST_ALT_M = 9000;

function within(value: number | null, lowest: number, highest: number): number | null {
  return value !== null && value >= lowest && value <= highest ? value : null;
}

/** The fix rounded as it will be stored, with nonsense made unknown. Null when it cannot place the rider. */
export function usableFix(fix: Fix): Fix | null {
  if (!(Math.abs(fix.lat) <= 90 && Math.abs(fix.lon) <= 180) || (fix.hAccM ?? 0) > MAX_H_ACC_M) return null;
  const hAccM = within(fix.hAccM, Number.MIN_VALUE, MAX_H_ACC_M);
  const speedMs = within(fix.speedMs, 0, MAX_IMPLIED_SPEED_MPS);
  return {
    t: Math.round(fix.t),
    lat: roundTo(fix.lat, 1e6),
    lon: roundTo(fix.lon, 1e6),
    // Receivers and GPX writers put exactly 0 for an altitude that they do not know.
    altM: fix.altM === 0 ? null : within(fix.altM, LOWEST_ALT_M, HIGHEST_ALT_M),
    hAccM: hAccM === null ? null : roundTo(hAccM, 10),
    vAccM: null,
    speedMs: speedMs === null ? null : roundTo(speedMs, 100),
    courseDeg: within(fix.courseDeg, 0, 360),
    mocked: fix.mocked === true,
  };
}

/** Of two fixes with one time, the more accurate comes first. The other fields only break ties. */
export function rankFixes(a: Fix, b: Fix): number {
  return (
    (a.hAccM ?? MAX_H_ACC_M) - (b.hAccM ?? MAX_H_ACC_M) ||
    a.lat - b.lat ||
    a.lon - b.lon ||
    (a.altM ?? HIGHEST_ALT_M) - (b.altM ?? HIGHEST_ALT_M)
  );
}
