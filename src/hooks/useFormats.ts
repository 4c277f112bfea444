import { getLocales } from 'expo-localization';
import { t } from 'i18next';
import { createFormats, type Formats } from '../i18n/formats';
import { useSettings } from '../stores/settings';

const [{ languageTag }] = getLocales();
const FORMATS = {
  metric: createFormats('metric', languageTag, t),
  imperial: createFormats('imperial', languageTag, t),
};

/** Figures, times and dates as text, in the rider's units and locale. */
export function useFormats(): Formats {
  return FORMATS[useSettings((settings) => settings.units)];
}
