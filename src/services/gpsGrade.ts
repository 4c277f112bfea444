import { usableFix, type Fix } from '@ski/engine';

const GOOD_H_ACC_M = 10;

export type GpsGrade = 'searching' | 'unknown' | 'good' | 'fair' | 'poor';

/** A poor fix is one that the engine leaves out. */
export function gpsGrade(fix: Fix | null): GpsGrade {
  if (!fix) return 'searching';
  if (fix.hAccM === null) return 'unknown';
  return fix.hAccM < GOOD_H_ACC_M ? 'good' : usableFix(fix) ? 'fair' : 'poor';
}
