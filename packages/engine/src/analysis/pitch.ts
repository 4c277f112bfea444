import type { RunFigures } from '../results';
import { RAD_PER_DEG } from '../track/geo';

/** The mean steepness of a drop over a distance on the map. */
export function pitchDeg({ verticalM, distanceM }: Pick<RunFigures, 'verticalM' | 'distanceM'>): number {
  return Math.max(0, Math.atan2(verticalM, distanceM) / RAD_PER_DEG);
}
