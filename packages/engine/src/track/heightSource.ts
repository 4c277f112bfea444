import { groundDistanceM, type Placed } from './geo';
import { FIX_GAP_MS } from './trackPoints';

/** Beyond its noise, GPS altitude changes by no more than the way travelled: no piste or lift is steeper than 45°. */
const STEP_NOISE_M = 30;
/** Across a gap the way travelled is unknown, and the steepest descent bounds the change. */
const MAX_SINK_MPS = 15;
/** Altitude that has lagged catches up in one step. It is believed if the last minute or two stay gentler than this. */
const CATCHING_UP = { grade: 0.5, sinceMs: 60_000 };

interface Measured {
  place: Placed;
  heightM: number;
}

function isPossibleStep(stepM: number, from: Placed, to: Placed): boolean {
  if (stepM <= STEP_NOISE_M) return true;
  const elapsedMs = to.t - from.t;
  return (
    stepM - STEP_NOISE_M <= (elapsedMs > FIX_GAP_MS ? (MAX_SINK_MPS * elapsedMs) / 1000 : groundDistanceM(from, to))
  );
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
  /** One from over a minute ago, and the one that will take its place. */
  private earlier: Measured[] = [];
  private nextEarlierT = -Infinity;

  next(place: Placed, gpsAltM: number | null, barometerAltM: number | null): number {
    if (gpsAltM !== null) {
      const heightM = gpsAltM + (this.gpsOffsetM ??= this.heightM - gpsAltM);
      const isPossible = isPossibleStep(Math.abs(heightM - this.heightM), this.measured ?? place, place);
      if (isPossible || this.isCatchingUp(place, heightM)) this.heightM = heightM;
    }
    if (barometerAltM !== null) this.heightM = barometerAltM + (this.barometerOffsetM ??= this.heightM - barometerAltM);
    if (gpsAltM !== null) this.gpsOffsetM = this.heightM - gpsAltM;
    if (gpsAltM !== null || barometerAltM !== null) this.measured = place;
    if (place.t >= this.nextEarlierT) {
      this.nextEarlierT = place.t + CATCHING_UP.sinceMs;
      this.earlier = [...this.earlier.slice(-1), { place, heightM: this.heightM }];
    }
    return this.heightM;
  }

  private isCatchingUp(place: Placed, heightM: number): boolean {
    return this.earlier.some(
      (then) => Math.abs(heightM - then.heightM) <= CATCHING_UP.grade * groundDistanceM(then.place, place),
    );
  }
}
