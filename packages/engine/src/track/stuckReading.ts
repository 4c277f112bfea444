// A barometer can hang on one value, and some loggers write 0 for a speed that they do not know.
import { groundDistanceM, type Position } from './geo';

/** Further than the fixes of a rider who stands will drift, and more fixes than two stops with a blackout between. */
const STUCK = { distanceM: 100, repeats: 5 };

/** Tells when a reading has stayed exactly the same while the rider travelled, so that it is no measurement. */
export class StuckReading {
  private value = NaN;
  private since: Position | null = null;
  private repeats = 0;
  private hasStuck = false;

  /** Asked in time order. A stuck reading stays so until it changes. */
  isStuck(value: number, place: Position): boolean {
    if (value !== this.value || this.since === null) {
      this.value = value;
      this.since = place;
      this.repeats = 0;
      this.hasStuck = false;
    } else if (!this.hasStuck && ++this.repeats >= STUCK.repeats) {
      this.hasStuck = groundDistanceM(this.since, place) > STUCK.distanceM;
    }
    return this.hasStuck;
  }
}
