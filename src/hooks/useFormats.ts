import { useTranslation } from 'react-i18next';
import type { Formats } from '../i18n/formats';
import { formatsFor } from '../i18n/riderFormats';
import { useSettings } from '../stores/settings';

/** Figures, times and dates as text, in the rider's units and locale. */
export function useFormats(): Formats {
  // Draws again when the language changes.
  useTranslation();
  return formatsFor(useSettings((settings) => settings.units));
}
