// Hermes has no Intl.PluralRules, and i18next needs it as it loads.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';
import type preview from './en/preview.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    // The browser preview adds its own text, which keeps it out of a phone's bundle.
    resources: { translation: typeof en & { preview: typeof preview } };
  }
}

// eslint-disable-next-line import/no-named-as-default-member -- `use` is a method of the instance, not React's hook
void i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React shows text as text, so escaping would only show entities.
  interpolation: { escapeValue: false },
});
