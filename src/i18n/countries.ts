import de from 'i18n-iso-countries/langs/de.json';
import en from 'i18n-iso-countries/langs/en.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import type { Language } from './languages';

const NAMES: Record<Language, Record<string, string | string[]>> = {
  en: en.countries,
  de: de.countries,
  fr: fr.countries,
};

/** From an ISO 3166-1 alpha-2 code. */
export function countryName(code: string, language: Language): string {
  return [NAMES[language][code] ?? code].flat()[0];
}

/** For a picker, in alphabetical order. */
export function listCountries(language: Language): { value: string; label: string }[] {
  const { compare } = new Intl.Collator(language);
  return Object.keys(NAMES.en)
    .map((value) => ({ value, label: countryName(value, language) }))
    .sort((a, b) => compare(a.label, b.label));
}
