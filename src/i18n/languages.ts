import type { Locale as DateLocale } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { fr } from 'date-fns/locale/fr';

export const LANGUAGES = ['en', 'de', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each in itself, so that a rider can find the way back from one that they cannot read. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', de: 'Deutsch', fr: 'Français' };

/** For the names of days and months. Their order comes with the texts. */
export const DATE_LOCALES: Record<Language, DateLocale> = { en: enUS, de, fr };

export interface Locale {
  language: Language;
  /** The language as the phone's region writes it, such as `de-CH`, for numbers and times. */
  tag: string;
}

interface PhoneLocale {
  languageCode: string | null;
  regionCode: string | null;
}

/** The rider's choice, or else the first of the phone's languages that the app speaks, or else English. */
export function localeFor(choice: Language | 'system', phoneLocales: readonly PhoneLocale[]): Locale {
  const wanted = [choice, ...phoneLocales.map(({ languageCode }) => languageCode)];
  const language = wanted.flatMap((code) => LANGUAGES.filter((known) => known === code))[0] ?? 'en';
  const region = phoneLocales[0]?.regionCode;
  return { language, tag: region ? `${language}-${region}` : language };
}
