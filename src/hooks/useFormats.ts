import type { Formats } from '../i18n/formats';
import { FORMATS } from '../i18n/riderFormats';
import { useSettings } from '../stores/settings';

/** Figures, times and dates as text, in the rider's units and locale. */
export function useFormats(): Formats {
  return FORMATS[useSettings((settings) => settings.units)];
}
