import { MAX_TURN_MS, MIN_PEAK_LAT_G, MIN_TURN_MS, type SkippedTurns } from '@ski/engine';
import { useTranslation } from 'react-i18next';
import { useTurnFormats } from '../../hooks/useTurnFormats';

const RULES = ['tooLong', 'tooShort', 'tooGentle'] as const;

/** A sentence for each rule that some turns missed. */
export function useSkippedTurnsText(skipped: SkippedTurns): string[] {
  const { t } = useTranslation();
  const { g, seconds } = useTurnFormats();
  const limits = { tooLong: seconds(MAX_TURN_MS, 0), tooShort: seconds(MIN_TURN_MS), tooGentle: g(MIN_PEAK_LAT_G) };
  return RULES.filter((rule) => skipped[rule] > 0).map((rule) =>
    t(`run.skipped.${rule}`, { count: skipped[rule], limit: limits[rule] }),
  );
}
