import { useTranslation } from 'react-i18next';
import { createCoachWords, type CoachWords } from '../i18n/coachWords';
import type { RunGear } from '../i18n/turnFormats';
import { useFormats } from './useFormats';

export function useCoachWords(gear: RunGear): CoachWords {
  return createCoachWords(useTranslation().t, useFormats(), gear);
}
