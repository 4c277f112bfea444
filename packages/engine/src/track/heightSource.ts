import { haversineM, type Placed } from './geo';
import { FIX_GAP_MS } from './trackPoints';

/** Beyond its noise, GPS altitude changes by no more than the way travelled: no piste or lift is steeper than 45°. */
const STEP_NOISE_M = 30;
/** Across a gap the way travelled is unknown, and the steepest descent bounds the change. */
const MAX_SINK_MS = 15;

function isPossibleStep(stepM: number, from: Placed, to: Placed): boolean {
  if (stepM <= STEP_NOISE_M) return true;
  const elapsedMs = to.t - from.t;
  return stepM - STEP_NOISE_M <= (elapsedMs > FIX_GAP_MS ? (MAX_SINK_MS * elapsedMs) / 1000 : haversineM(from, to));
}

/**
 * Follows the barometer where there is one, and GPS elsewhere. Either takes over from the height reached so far, and so
 * does GPS after a step that no rider could make.
 */
export class HeightSource {
  private heightM = 0;
  private gpsOffsetM: number | null = null;
  private barometerOffsetM: number | null = null;
  /** Where the height was last measured. */
  private measured: Placed | null = null;

  next(place: Placed, gpsAltM: number | null, barometerAltM: number | null): number {
    if (gpsAltM !== null) {
      const heightM = gpsAltM + (this.gpsOffsetM ??= this.heightM - gpsAltM);
      if (isPossibleStep(Math.abs(heightM - this.heightM), this.measured ?? place, place)) this.heightM = heightM;
    }
    if (barometerAltM !== null) this.heightM = barometerAltM + (this.barometerOffsetM ??= this.heightM - barometerAltM);
    if (gpsAltM !== null) this.gpsOffsetM = this.heightM - gpsAltM;
    if (gpsAltM !== null || barometerAltM !== null) this.measured = place;
    return this.heightM;
  }
}
