import type { Units } from '@ski/contract';
import { getLocales } from 'expo-localization';
import { changeLanguage, t } from 'i18next';
import { writeCountsAs } from './counts';
import { createFormats, type Formats } from './formats';
import { localeFor, type Language, type Locale } from './languages';

let locale: Locale = localeFor('en', getLocales());
let formats: Partial<Record<Units, Formats>> = {};
writeCountsAs(locale.tag);

/** Switches texts, figures and dates together. */
export function setLanguage(choice: Language | 'system'): void {
  const wanted = localeFor(choice, getLocales());
  if (wanted.tag === locale.tag) return;
  locale = wanted;
  formats = {};
  writeCountsAs(locale.tag);
  void changeLanguage(locale.language);
}

export function currentLocale(): Locale {
  return locale;
}

export function formatsFor(units: Units): Formats {
  return (formats[units] ??= createFormats(units, locale, t));
}
