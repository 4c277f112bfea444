// What the app adds to its GPX, so that the file reads back to the same runs and figures.
import type { PressureSample } from '@ski/engine';
import { PRESSURE, rangeFault } from '../quantities';

export const OWN_CREATOR = 'Ski Run Tracker';
export const OWN_NAMESPACE = 'urn:ski-run-tracker:gpx:1';

/** "-400:790.25 600:790.31": each reading's time from the point's own in milliseconds, and its hPa. */
export function formatPressureReadings(readings: readonly PressureSample[], pointT: number): string {
  return readings.map(({ t, pressureHpa }) => `${t - pointT}:${pressureHpa}`).join(' ');
}

export function parsePressureReadings(text: string, pointT: number): PressureSample[] {
  return text
    .split(' ')
    .map((reading) => reading.split(':').map(Number))
    .map(([afterMs, pressureHpa]) => ({ t: pointT + afterMs, pressureHpa }))
    .filter(({ t, pressureHpa }) => Number.isFinite(t) && rangeFault(pressureHpa, PRESSURE) === null);
}
