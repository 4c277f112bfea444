import { groundDistanceM, paceBetweenMps } from './geo';
import { HeightSource } from './heightSource';
import { medianInPlace } from './numbers';
import { SlidingMedian } from './slidingMedian';
import { FIX_GAP_MS } from './trackPoints';
import type { TrackSample } from './trackSample';
import { BAROMETER_NOISE_M, type Tuning } from './tuning';

/** Below this the rider is waiting. */
export const REST_SPEED_MPS = 1.5;
/** A reading this many times the noise away from the median is a fault. */
const FAULT_NOISES = 2;
/** A median over longer would cut the top off a hill. */
const MAX_WINDOW_MS = 30_000;
/** Two fixes of the worst accuracy that is kept may lie this far apart with the rider standing still. */
const STAYED_PUT_M = 50;

/** Samples that have been passed on are dropped in bulk, since each drop moves all the others. */
const SPARE_SAMPLES = 64;

// Metro reads an import through a getter, which is too slow for every fix.
const GAP_MS = FIX_GAP_MS;
const PRESSURE_NOISE_M = BAROMETER_NOISE_M;
const middleOf = medianInPlace;

/** Running medians of height and speed. They ignore short faults, and leave an even slope as it is. */
export class Smoother {
  /** The samples already passed on that are still neighbours, then those that wait for theirs. */
  private readonly window: TrackSample[] = [];
  private next = 0;
  private readonly height = new HeightSource();
  private readonly scratch: number[] = [];
  /** These give the usual case, in which no neighbour is missing, at little cost. */
  private readonly barometerMedian: SlidingMedian;
  private readonly speedMedian: SlidingMedian;

  constructor(
    private readonly tuning: Tuning,
    private readonly pass: (sample: TrackSample) => void,
  ) {
    this.barometerMedian = new SlidingMedian(2 * tuning.smoothingFixes + 1);
    this.speedMedian = new SlidingMedian(2 * tuning.smoothingFixes + 1);
  }

  add(sample: TrackSample): void {
    const { window, next } = this;
    const { smoothingFixes } = this.tuning;
    window[window.length] = sample;
    const barometerAltM = this.barometerMedian.next(sample.barometerAltM);
    const speedMps = this.speedMedian.next(sample.speedMs);
    if (window.length - next <= smoothingFixes) return;
    const isUnbroken = next >= smoothingFixes && sample.t - window[next - smoothingFixes].t <= GAP_MS;
    if (isUnbroken && barometerAltM !== null)
      this.settle(null, barometerAltM, speedMps ?? this.paceMps(smoothingFixes));
    else this.passNext(isUnbroken ? speedMps : null);
  }

  /** The time of the oldest fix that has not been passed on. */
  waitingFromT(): number {
    return this.window[this.next]?.t ?? Infinity;
  }

  /** The track ends here. */
  flush(): void {
    while (this.next < this.window.length) this.passNext(null);
    this.window.length = 0;
    this.next = 0;
  }

  private passNext(knownPaceMps: number | null): void {
    const { window, next } = this;
    const { smoothingFixes } = this.tuning;
    const ahead = window.length - 1 - next;
    const behind = next < smoothingFixes ? next : smoothingFixes;
    let reach = behind < ahead ? behind : ahead;
    while (reach > 1 && window[next + reach].t - window[next - reach].t > MAX_WINDOW_MS) reach--;
    const centre = reach > 0 ? next : this.innerNeighbour();
    if (centre !== next) reach = 1;
    else if (reach === 1 && isAlone(window[next - 1], window[next], window[next + 1])) reach = 0;
    const barometerAltM = this.medianAround(centre, reach, true);
    // While the barometer goes on, GPS altitude is not needed.
    const needsGps =
      next === 0 ||
      next + 1 === window.length ||
      window[next - 1].barometerAltM === null ||
      window[next].barometerAltM === null ||
      window[next + 1].barometerAltM === null;
    const gpsAltM = needsGps ? this.medianAround(centre, reach, false) : null;
    this.settle(gpsAltM, barometerAltM, knownPaceMps ?? this.paceMps(reach));
  }

  /** The first and last fix of a track still must be outvoted, by the two beside them. Fixes beyond a blackout cannot. */
  private innerNeighbour(): number {
    const { window, next } = this;
    if (window.length < 3) return next;
    const inner = next === 0 ? 1 : next - 1;
    return Math.abs(window[inner].t - window[next].t) > MAX_WINDOW_MS ? next : inner;
  }

  /** Fills in the next sample from the medians around it, and passes it on. */
  private settle(gpsAltM: number | null, barometerAltM: number | null, paceMps: number): void {
    const { window, next } = this;
    const sample = window[next];
    sample.heightM = this.height.next(sample, gpsAltM, barometerAltM);
    sample.noiseM = barometerAltM === null ? this.tuning.gpsNoiseM : PRESSURE_NOISE_M;
    const offM = barometerAltM === null ? offByM(sample.altM, gpsAltM) : offByM(sample.barometerAltM, barometerAltM);
    const faultM = FAULT_NOISES * sample.noiseM;
    sample.ownHeightM = sample.heightM + (offM > faultM || offM < -faultM ? 0 : offM);
    sample.paceMps = paceMps;
    sample.isMoving = next > 0 && hasMoved(window[next - 1], sample);
    if (++this.next > SPARE_SAMPLES) this.next -= window.splice(0, SPARE_SAMPLES - this.tuning.smoothingFixes).length;
    this.pass(sample);
  }

  private medianAround(centre: number, reach: number, ofBarometer: boolean): number | null {
    const { window, scratch } = this;
    const own = ofBarometer ? window[centre].barometerAltM : window[centre].altM;
    // Laid out from both ends, the lower of each pair first, so that an even slope needs no sorting.
    let count = 0;
    let high = 2 * reach + 1;
    for (let i = reach; i > 0; i--) {
      const before = ofBarometer ? window[centre - i].barometerAltM : window[centre - i].altM;
      const after = ofBarometer ? window[centre + i].barometerAltM : window[centre + i].altM;
      // Both or neither, since on a slope a neighbour on one side only would pull the median its way.
      if (before === null || after === null) continue;
      scratch[count++] = before < after ? before : after;
      scratch[--high] = before < after ? after : before;
    }
    if (own !== null) scratch[count++] = own;
    if (high === count) count = 2 * reach + 1;
    else while (high <= 2 * reach) scratch[count++] = scratch[high++];
    return middleOf(scratch, count);
  }

  /** Speed is not smoothed across a gap, in which the rider may have stopped. */
  private paceMps(reach: number): number {
    const { window, next, scratch } = this;
    let from = next;
    let to = next;
    if (next >= reach && next + reach < window.length && window[next + reach].t - window[next - reach].t <= GAP_MS) {
      from -= reach;
      to += reach;
    }
    while (from > 0 && next - from < reach && window[from].t - window[from - 1].t <= GAP_MS) from--;
    while (to < window.length - 1 && to - next < reach && window[to + 1].t - window[to].t <= GAP_MS) to++;
    let count = 0;
    for (let i = from; i <= to; i++) {
      const { speedMs } = window[i];
      if (speedMs !== null) scratch[count++] = speedMs;
    }
    return middleOf(scratch, count) ?? paceBetweenMps(window[from === to ? Math.max(0, from - 1) : from], window[to]);
  }
}

/** Between two silences, a rider who is under way may have been at the top or the foot. Neither neighbour can say. */
function isAlone(before: TrackSample, { t, speedMs }: TrackSample, after: TrackSample): boolean {
  const isUnderWay = (speedMs ?? 0) >= REST_SPEED_MPS;
  return isUnderWay && t - before.t > GAP_MS && after.t - t > GAP_MS && after.t - before.t > 2 * MAX_WINDOW_MS;
}

function offByM(ownM: number | null, medianM: number | null): number {
  return ownM === null || medianM === null ? 0 : ownM - medianM;
}

function hasMoved(before: TrackSample, sample: TrackSample): boolean {
  if (sample.t - before.t <= GAP_MS) return sample.paceMps >= REST_SPEED_MPS;
  // The first fix after a blackout often repeats the old position, so speed at either end also shows a descent.
  const hasTravelled =
    groundDistanceM(before, sample) > STAYED_PUT_M || Math.max(before.paceMps, sample.paceMps) >= REST_SPEED_MPS;
  const hasDescended = hasTravelled && before.heightM - sample.heightM > sample.noiseM;
  return hasDescended || paceBetweenMps(before, sample) >= REST_SPEED_MPS;
}
