import { mean, transpose } from 'd3-array';

import type { Turn, TurnShape } from '../results';
import { median } from '../track/numbers';

/** The measures of shape that repeat well enough between the halves of a real run to be shown for any rider. */
type ShownMeasure = 'radiusM' | 'angleDeg' | 'buildMs' | 'hold' | 'deadMs';

/** The median of each measure, or null where no turn has it. */
export interface TypicalTurn extends Record<ShownMeasure, number | null> {
  /** The mean lateral g at even steps from the start of the turn's load to its end. Empty where no turn has a shape. */
  loadCurveG: number[];
}

export function typicalTurn(turns: readonly Turn[]): TypicalTurn {
  const medianOf = (measure: keyof TurnShape): number | null =>
    median(turns.flatMap((turn) => turn.shape?.[measure] ?? []));
  const curves = turns.flatMap(({ loadPercents, peakLatG }) =>
    loadPercents ? [[0, ...loadPercents, 0].map((percent) => (peakLatG * percent) / 100)] : [],
  );
  return {
    radiusM: medianOf('radiusM'),
    angleDeg: medianOf('angleDeg'),
    buildMs: medianOf('buildMs'),
    hold: medianOf('hold'),
    deadMs: medianOf('deadMs'),
    loadCurveG: transpose<number>(curves).map((loadsG) => mean(loadsG) ?? 0),
  };
}
