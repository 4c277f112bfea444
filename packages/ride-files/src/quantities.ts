/** The values that a quantity can take. Anything else is in another unit, or has lost its decimal mark. */
export interface Range {
  min: number;
  max: number;
  unit: string;
}

export const UNIX_TIME: Range = { min: 1e11, max: 1e13, unit: 'ms' };
export const PRESSURE: Range = { min: 200, max: 1200, unit: 'hPa' };
export const LATITUDE: Range = { min: -90, max: 90, unit: 'degrees' };
export const LONGITUDE: Range = { min: -180, max: 180, unit: 'degrees' };
/** Wide, because a receiver's first fixes can be kilometres out. The engine discards those. */
export const ALTITUDE: Range = { min: -20_000, max: 20_000, unit: 'm' };

/** Says why `value` is impossible, or returns null. */
export function rangeFault(value: number, { min, max, unit }: Range): string | null {
  if (value >= min && value <= max) return null;
  return Number.isNaN(value) ? 'is not a number' : `is outside ${min} to ${max} ${unit}`.trim();
}

/** A receiver's speed, course or accuracy. Receivers write −1 for unknown. */
export function reportedOrNull(value: number): number | null {
  return value >= 0 ? value : null;
}
