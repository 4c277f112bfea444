import { useTranslation } from 'react-i18next';
import { createTurnFormats, type RunGear, type TurnFormats } from '../i18n/turnFormats';
import { useFormats } from './useFormats';

/** `gear` is that of the run, and names its sides. */
export function useTurnFormats(gear: RunGear | null = null): TurnFormats {
  return createTurnFormats(useTranslation().t, useFormats(), gear);
}
