import type { Units } from '@ski/contract';
import { tickStep } from 'd3-array';
import { UNIT_SIZES } from '../../i18n/formats';

const IDEAL_POINTS = 56;

export interface ScaleBar {
  lengthM: number;
  /** The format that shows the length as a round number: `vertical` has the small unit. */
  format: 'distance' | 'vertical';
}

/** A round length in the rider's units that is about a thumb wide on the map. */
export function scaleBarFor(metresPerPoint: number, units: Units): ScaleBar {
  const idealM = metresPerPoint * IDEAL_POINTS;
  // From here on, the length rounds up to a whole kilometre or mile.
  const format = idealM >= UNIT_SIZES[units].distance * Math.SQRT1_2 ? 'distance' : 'vertical';
  const unitM = UNIT_SIZES[units][format];
  return { lengthM: tickStep(0, idealM / unitM, 1) * unitM, format };
}
