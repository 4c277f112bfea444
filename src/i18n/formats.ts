import type { Units } from '@ski/contract';
import { durationText } from '@ski/engine';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

/** A figure and its unit, apart for layouts that size them differently, and together as `text`. */
export interface Measure {
  value: string;
  unit: string;
  text: string;
}

export interface Formats {
  distance(distanceM: number): Measure;
  vertical(verticalM: number): Measure;
  speed(speedMs: number): Measure;
  /** "—" for a run that has none. */
  gRank(gRank: number | null): string;
  number(value: number, decimals?: number): string;
  /** With its sign. */
  delta(value: number, decimals?: number): string;
  /** As m:ss or h:mm:ss. */
  elapsed(durationMs: number): string;
  timeOfDay(t: number): string;
  day(dayKey: string): string;
  shortDay(dayKey: string): string;
}

/** How many metres, or metres a second, make one displayed unit. */
export const UNIT_SIZES = {
  metric: { distance: 1000, vertical: 1, speed: 1 / 3.6 },
  imperial: { distance: 1609.344, vertical: 0.3048, speed: 0.44704 },
} as const;

export const NO_VALUE = '—';

export function createFormats(units: Units, locale: string, t: TFunction): Formats {
  const numberFormats: Intl.NumberFormat[] = [];
  let timeFormat: Intl.DateTimeFormat | undefined;

  function number(value: number, decimals: number = 0): string {
    numberFormats[decimals] ??= new Intl.NumberFormat(locale, {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    return numberFormats[decimals].format(value);
  }

  function measure(kind: keyof typeof UNIT_SIZES.metric, amount: number, decimals: number): Measure {
    const value = number(amount / UNIT_SIZES[units][kind], decimals);
    const unit = t(`common.units.${units}.${kind}`);
    return { value, unit, text: `${value}\u00a0${unit}` };
  }

  return {
    number,
    distance: (distanceM) => measure('distance', distanceM, 1),
    vertical: (verticalM) => measure('vertical', verticalM, 0),
    speed: (speedMs) => measure('speed', speedMs, 0),
    gRank: (gRank) => (gRank === null ? NO_VALUE : number(gRank, 1)),
    delta(value, decimals = 1) {
      // Hermes on iOS has no signDisplay.
      const sign = Math.sign(Number(value.toFixed(decimals)));
      return `${sign > 0 ? '+' : sign < 0 ? '−' : '±'}${number(Math.abs(value), decimals)}`;
    },
    elapsed: (durationMs) => durationText(Math.max(0, Math.floor(durationMs / 1000))),
    timeOfDay: (time) =>
      (timeFormat ??= new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' }))
        .format(time)
        .replace(' ', '\u00a0'),
    day: (dayKey) => format(parseISO(dayKey), t('common.dayPattern')),
    shortDay: (dayKey) => format(parseISO(dayKey), t('common.shortDayPattern')),
  };
}
