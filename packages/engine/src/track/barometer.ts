import type { PressureSample } from '../samples';
import { dropUntil, insertByTime, isTime } from './timeOrder';

/** A reading further than this from a fix says nothing about it. Phones give about one a second. */
const REACH_MS = 3000;
/** From the highest summits to below sea level. */
const LOWEST_HPA = 300;
const HIGHEST_HPA = 1100;
const SPARE_READINGS = 100;

// Metro reads an import through a getter, which is too slow for every reading.
const isRealTime = isTime;
const insertInOrder = insertByTime;

function rankReadings(a: PressureSample, b: PressureSample): number {
  return a.pressureHpa - b.pressureHpa;
}

/** The standard atmosphere. The weather shifts this by up to some hundred metres, so only its changes are used. */
function standardAltM(pressureHpa: number): number {
  return 44_330.8 * (1 - (pressureHpa / 1013.25) ** 0.190263);
}

/** Holds recent pressure until the fixes of the same time have come. */
export class Barometer {
  private readonly readings: PressureSample[] = [];
  /** No reading before this index is later than the last fix that was asked about. */
  private next = 0;

  add(reading: PressureSample): void {
    const { t, pressureHpa } = reading;
    if (isRealTime(t) && pressureHpa >= LOWEST_HPA && pressureHpa <= HIGHEST_HPA) {
      insertInOrder(this.readings, reading, rankReadings);
    }
  }

  /** Asked in time order. */
  altAtM(t: number): number | null {
    const { readings } = this;
    let { next } = this;
    while (next < readings.length && readings[next].t <= t) next++;
    this.next = next;
    const before = next > 0 && t - readings[next - 1].t < REACH_MS ? readings[next - 1] : null;
    const after = next < readings.length && readings[next].t - t < REACH_MS ? readings[next] : null;
    if (before && after && before.t < t) {
      const share = (t - before.t) / (after.t - before.t);
      return standardAltM(before.pressureHpa + share * (after.pressureHpa - before.pressureHpa));
    }
    const nearest = before ?? after;
    return nearest && standardAltM(nearest.pressureHpa);
  }

  /** Readings are let go in bulk, since dropping the first item of an array moves all the others. */
  isCrowded(): boolean {
    return this.readings.length > SPARE_READINGS;
  }

  /** No fix before `t` will be asked about. */
  forgetBefore(t: number): void {
    dropUntil(this.readings, t - REACH_MS);
    this.next = 0;
  }
}
