import type { Fix } from '../samples';
import { MAX_IMPLIED_SPEED_MPS } from './jumps';
import { roundTo } from './numbers';
import type { TrackSample } from './trackSample';

/** A fix with worse horizontal accuracy is dropped. */
export const MAX_H_ACC_M = 25;
/** From the Dead Sea to the summit of Everest. */
const LOWEST_ALT_M = -500;
const HIGHEST_ALT_M = 9000;

// Metro reads an import through a getter, which is too slow for every fix.
const round = roundTo;
const { abs } = Math;
const FASTEST_MPS = MAX_IMPLIED_SPEED_MPS;

/**
 * The fix rounded as it will be stored, with nonsense made unknown. Null when it cannot place the rider.
 * The track's later stages fill in the fields that a fix lacks.
 */
export function usableFix({ t, lat, lon, altM, hAccM, speedMs, courseDeg, mocked }: Fix): TrackSample | null {
  if (!(abs(lat) <= 90 && abs(lon) <= 180) || (hAccM ?? 0) > MAX_H_ACC_M) return null;
  return {
    t: Math.round(t),
    lat: round(lat, 1e6),
    lon: round(lon, 1e6),
    // Receivers and GPX writers put exactly 0 for an altitude that they do not know.
    altM: altM !== null && altM !== 0 && altM >= LOWEST_ALT_M && altM <= HIGHEST_ALT_M ? altM : null,
    hAccM: hAccM !== null && hAccM > 0 ? round(hAccM, 10) : null,
    vAccM: null,
    speedMs: speedMs !== null && speedMs >= 0 && speedMs <= FASTEST_MPS ? round(speedMs, 100) : null,
    // Android's unknown course is 0 too. Where it was true north, the positions show that.
    courseDeg: courseDeg !== null && courseDeg > 0 && courseDeg <= 360 ? courseDeg : null,
    mocked: mocked === true,
    resumed: false,
    barometerAltM: null,
    heightM: 0,
    ownHeightM: 0,
    noiseM: 0,
    paceMps: 0,
    isMoving: false,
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
