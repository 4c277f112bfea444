import type { Fix } from '../samples';
import { haversineM, paceBetweenMs } from './geo';
import { HeightSource } from './heightSource';
import { SmallMedian } from './numbers';
import { FIX_GAP_MS } from './trackPoints';
import type { TrackSample } from './trackSample';
import type { Tuning } from './tuning';

/** Below this the rider is waiting. */
export const REST_SPEED_MS = 1.5;
/** Wind and clothing move a pocketed barometer by a few metres. */
const BAROMETER_NOISE_M = 5;
/** A reading this many times the noise away from the median is a fault. */
const FAULT_NOISES = 2;
/** A median over longer would cut the top off a hill. */
const MAX_WINDOW_MS = 30_000;
/** Two fixes of the worst accuracy that is kept may lie this far apart with the rider standing still. */
const STAYED_PUT_M = 50;

const gpsAltOf = (sample: TrackSample): number | null => sample.altM;
const barometerAltOf = (sample: TrackSample): number | null => sample.barometerAltM;

/** Running medians of height and speed. They ignore short faults, and leave an even slope as it is. */
export class Smoother {
  /** The samples already passed on that are still neighbours, then those that wait for theirs. */
  private readonly window: TrackSample[] = [];
  private next = 0;
  private readonly height = new HeightSource();
  private readonly median = new SmallMedian();

  constructor(
    private readonly tuning: Tuning,
    private readonly pass: (sample: TrackSample) => void,
  ) {}

  add({ t, lat, lon, altM, hAccM, vAccM, speedMs, courseDeg, mocked }: Fix, barometerAltM: number | null): void {
    this.window.push({
      t,
      lat,
      lon,
      altM,
      hAccM,
      vAccM,
      speedMs,
      courseDeg,
      mocked,
      barometerAltM,
      heightM: 0,
      ownHeightM: 0,
      noiseM: 0,
      paceMs: 0,
      isMoving: false,
    });
    if (this.window.length - this.next > this.tuning.smoothingFixes) this.passNext();
  }

  /** The time of the oldest fix that has not been passed on. */
  waitingFromT(): number {
    return this.window[this.next]?.t ?? Infinity;
  }

  /** The track ends here. */
  flush(): void {
    while (this.next < this.window.length) this.passNext();
    this.window.length = 0;
    this.next = 0;
  }

  private passNext(): void {
    const { window, next } = this;
    const sample = window[next];
    let reach = Math.min(next, window.length - 1 - next);
    while (reach > 1 && window[next + reach].t - window[next - reach].t > MAX_WINDOW_MS) reach--;
    // The first and last fix of a track have neighbours on one side only, and still must be outvoted.
    const centre = reach > 0 || window.length < 3 ? next : next === 0 ? 1 : next - 1;
    if (centre !== next) reach = 1;
    const barometerAltM = this.medianAround(centre, reach, barometerAltOf);
    // While the barometer goes on, GPS altitude is not needed.
    const needsGps =
      next === 0 ||
      next + 1 === window.length ||
      window[next - 1].barometerAltM === null ||
      window[next].barometerAltM === null ||
      window[next + 1].barometerAltM === null;
    const gpsAltM = needsGps ? this.medianAround(centre, reach, gpsAltOf) : null;
    sample.heightM = this.height.next(sample, gpsAltM, barometerAltM);
    sample.noiseM = barometerAltM === null ? this.tuning.gpsNoiseM : BAROMETER_NOISE_M;
    const offM = barometerAltM === null ? offByM(sample.altM, gpsAltM) : offByM(sample.barometerAltM, barometerAltM);
    sample.ownHeightM = sample.heightM + (Math.abs(offM) > FAULT_NOISES * sample.noiseM ? 0 : offM);
    sample.paceMs = this.paceMs(reach);
    sample.isMoving = next > 0 && hasMoved(window[next - 1], sample);
    if (next < this.tuning.smoothingFixes) this.next++;
    else window.shift();
    this.pass(sample);
  }

  private medianAround(centre: number, reach: number, valueOf: (sample: TrackSample) => number | null): number | null {
    const { window, median } = this;
    median.add(valueOf(window[centre]));
    for (let i = 1; i <= reach; i++) {
      const before = valueOf(window[centre - i]);
      const after = valueOf(window[centre + i]);
      // Both or neither, since on a slope a neighbour on one side only would pull the median its way.
      if (before === null || after === null) continue;
      median.add(before);
      median.add(after);
    }
    return median.take();
  }

  /** Speed is not smoothed across a gap, in which the rider may have stopped. */
  private paceMs(reach: number): number {
    const { window, next } = this;
    let from = next;
    let to = next;
    while (from > 0 && next - from < reach && window[from].t - window[from - 1].t <= FIX_GAP_MS) from--;
    while (to < window.length - 1 && to - next < reach && window[to + 1].t - window[to].t <= FIX_GAP_MS) to++;
    for (let i = from; i <= to; i++) this.median.add(window[i].speedMs);
    return this.median.take() ?? paceBetweenMs(window[from === to ? Math.max(0, from - 1) : from], window[to]);
  }
}

function offByM(ownM: number | null, medianM: number | null): number {
  return ownM === null || medianM === null ? 0 : ownM - medianM;
}

function hasMoved(before: TrackSample, sample: TrackSample): boolean {
  if (sample.t - before.t <= FIX_GAP_MS) return sample.paceMs >= REST_SPEED_MS;
  // The first fix after a blackout often repeats the old position, so speed at either end also shows a descent.
  const hasTravelled =
    haversineM(before, sample) > STAYED_PUT_M || Math.max(before.paceMs, sample.paceMs) >= REST_SPEED_MS;
  const hasDescended = hasTravelled && before.heightM - sample.heightM > sample.noiseM;
  return hasDescended || paceBetweenMs(before, sample) >= REST_SPEED_MS;
}
