// Hermes has no Intl.PluralRules, and i18next needs it as it loads.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { countFormatter } from './counts';
import { de } from './de';
import { en } from './en';
import type preview from './en/preview.json';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    // The browser preview adds its own text, which keeps it out of a phone's bundle.
    resources: { translation: typeof en & { preview: typeof preview } };
  }
}

// eslint-disable-next-line import/no-named-as-default-member -- `use` is a method of the instance, not React's hook
void i18next
  .use(initReactI18next)
  .use(countFormatter)
  .init({
    lng: 'en',
    fallbackLng: 'en',
    resources: { en: { translation: en }, de: { translation: de }, fr: { translation: fr } },
    initAsync: false,
    interpolation: {
      // React shows text as text, so escaping would only show entities.
      escapeValue: false,
      alwaysFormat: true,
    },
  });
