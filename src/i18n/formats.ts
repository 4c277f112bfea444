import type { Units } from '@ski/contract';
import { durationText } from '@ski/engine';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import { countryName, listCountries } from './countries';
import { DATE_LOCALES, type Locale } from './languages';

/** A figure and its unit, apart for layouts that size them differently, and together as `text`. */
export interface Measure {
  value: string;
  unit: string;
  text: string;
}

type Length = 'distance' | 'vertical';

export interface Formats {
  distance(distanceM: number): Measure;
  /** In metres or feet. */
  vertical(verticalM: number): Measure;
  speed(speedMps: number): Measure;
  /** A badge's threshold, with no needless decimal. */
  goal(kind: Length, goalM: number): Measure;
  /** A total that missed a badge, and so is never rounded up to the badge's figure. */
  shortOf(kind: Length, totalM: number, goalM: number): Measure;
  /** Of a share, where 1 is the whole. */
  percent(share: number): string;
  /** "—" for a run that has none. */
  gRank(gRank: number | null): string;
  number(value: number, decimals?: number): string;
  /** With its sign. */
  delta(value: number, decimals?: number): string;
  /** As m:ss or h:mm:ss. */
  elapsed(durationMs: number): string;
  /** To the minute, such as "2 h 05". */
  timeSpent(durationMs: number): string;
  /** At the place of a ride where its offset is given, and else in the phone's zone. */
  timeOfDay(t: number, utcOffsetMin?: number | null): string;
  day(dayKey: string): string;
  shortDay(dayKey: string): string;
  country(code: string): string;
  /** For a picker, in alphabetical order. */
  countries(): ReturnType<typeof listCountries>;
}

/** How many metres, or metres a second, make one displayed unit. */
export const UNIT_SIZES = {
  metric: { distance: 1000, vertical: 1, speed: 1 / 3.6 },
  imperial: { distance: 1609.344, vertical: 0.3048, speed: 0.44704 },
} as const;

const DECIMALS = { distance: 1, vertical: 0, speed: 0 } as const;
const MINUTE_MS = 60_000;

export const NO_VALUE = '—';

export function createFormats(units: Units, { language, tag }: Locale, t: TFunction): Formats {
  const numberFormats: Intl.NumberFormat[] = [];
  let utcTimeFormat: Intl.DateTimeFormat | undefined;
  let countries: ReturnType<typeof listCountries> | undefined;
  const dateOptions = { locale: DATE_LOCALES[language] };

  function number(value: number, decimals: number = 0): string {
    numberFormats[decimals] ??= new Intl.NumberFormat(tag, {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    return numberFormats[decimals].format(value);
  }

  function measure(kind: keyof typeof UNIT_SIZES.metric, amount: number, decimals: number = DECIMALS[kind]): Measure {
    const value = number(amount / UNIT_SIZES[units][kind], decimals);
    const unit = t(`common.units.${units}.${kind}`);
    return { value, unit, text: `${value}\u00a0${unit}` };
  }

  /** How many metres the last displayed digit is worth. */
  function stepM(kind: Length): number {
    return UNIT_SIZES[units][kind] / 10 ** DECIMALS[kind];
  }

  return {
    number,
    distance: (distanceM) => measure('distance', distanceM),
    vertical: (verticalM) => measure('vertical', verticalM),
    speed: (speedMps) => measure('speed', speedMps),
    goal: (kind, goalM) => measure(kind, goalM, Number.isInteger(goalM / UNIT_SIZES[units][kind]) ? 0 : undefined),
    shortOf: (kind, totalM, goalM) => measure(kind, Math.min(totalM, goalM - stepM(kind))),
    percent(share) {
      const percent = Math.round(100 * share);
      return t('common.percent', { value: `${percent < 0 ? '−' : ''}${number(Math.abs(percent))}` });
    },
    gRank: (gRank) => (gRank === null ? NO_VALUE : number(gRank, 1)),
    delta(value, decimals = 1) {
      // Hermes on iOS has no signDisplay.
      const sign = Math.sign(Number(value.toFixed(decimals)));
      return `${sign > 0 ? '+' : sign < 0 ? '−' : '±'}${number(Math.abs(value), decimals)}`;
    },
    elapsed: (durationMs) => durationText(Math.max(0, Math.floor(durationMs / 1000))),
    timeSpent(durationMs) {
      const minutes = Math.round(durationMs / MINUTE_MS);
      if (minutes < 60) return t('common.minutes', { minutes });
      const parts = { hours: Math.floor(minutes / 60), minutes: String(minutes % 60).padStart(2, '0') };
      return t('common.hoursAndMinutes', parts);
    },
    timeOfDay(time, utcOffsetMin) {
      utcTimeFormat ??= new Intl.DateTimeFormat(tag, { hour: 'numeric', minute: '2-digit', timeZone: 'UTC' });
      const offsetMin = utcOffsetMin ?? -new Date(time).getTimezoneOffset();
      return utcTimeFormat.format(time + offsetMin * MINUTE_MS).replace(' ', '\u00a0');
    },
    day: (dayKey) => format(parseISO(dayKey), t('common.dayPattern'), dateOptions),
    shortDay: (dayKey) => format(parseISO(dayKey), t('common.shortDayPattern'), dateOptions),
    country: (code) => countryName(code, language),
    countries: () => (countries ??= listCountries(language)),
  };
}
