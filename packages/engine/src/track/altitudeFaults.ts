// An altitude that leaps and comes back: a receiver that changes its datum or loses its lock, or a phone that is pressed.
import type { TrackSample } from './trackSample';
import { FIX_GAP_MS } from './trackPoints';
import { BAROMETER_NOISE_M } from './tuning';

/** A leap is this many times the noise away from the trend, and more as the trend grows old. */
const LEAP = { noises: 2.5, perSecondM: 2 };
/** A fault is over within this. A leap that lasts is left as it is. */
const MAX_FAULT_MS = 45_000;
/** The leap back is at least this share of the leap away. */
const RETURN_SHARE = 2 / 3;
/** The trend is the mean climb over about this long. */
const TREND_S = 6;

// Metro reads an import through a getter, which is too slow for every fix.
const GAP_MS = FIX_GAP_MS;
const PRESSURE_NOISE_M = BAROMETER_NOISE_M;

const altOf = (sample: TrackSample): number => sample.barometerAltM ?? sample.altM ?? NaN;
const secondsBetween = (from: TrackSample, to: TrackSample): number => (to.t - from.t) / 1000;

function setAlt(sample: TrackSample, altM: number): void {
  if (sample.barometerAltM === null) sample.altM = altM;
  else sample.barometerAltM = altM;
}

function isComparable(from: TrackSample, to: TrackSample): boolean {
  if (to.t - from.t > GAP_MS) return false;
  if (from.barometerAltM !== null || to.barometerAltM !== null)
    return from.barometerAltM !== null && to.barometerAltM !== null;
  return from.altM !== null && to.altM !== null;
}

/** Holds the fixes after a leap until it shows what it was, and mends them. */
export class AltitudeFaults {
  private last: TrackSample | null = null;
  private trendMps = 0;
  /** From the leap on. */
  private held: TrackSample[] = [];

  constructor(
    private readonly gpsNoiseM: number,
    private readonly pass: (sample: TrackSample) => void,
  ) {}

  waitingFromT(): number {
    return this.held.length > 0 ? this.held[0].t : Infinity;
  }

  add(sample: TrackSample): void {
    const { last, held } = this;
    if (last && held.length > 0) this.follow(last, sample);
    else {
      const canCompare = last !== null && isComparable(last, sample);
      const offM = canCompare ? this.offTrendM(last, sample) : 0;
      const seconds = last ? (sample.t - last.t) / 1000 : 0;
      const leapM = LEAP.noises * this.noiseM(sample) + LEAP.perSecondM * seconds;
      if (offM > leapM || offM < -leapM) held.push(sample);
      else {
        this.trendMps = canCompare ? this.trendMps + offM / (seconds + TREND_S) : 0;
        this.last = sample;
        this.pass(sample);
      }
    }
  }

  /** No leap back will come. A spike that faded is bridged to where it ended. */
  flush(): void {
    for (let { last, held } = this; last && held.length > 0; { last, held } = this) {
      const [level, side] = [altOf(last), Math.sign(this.offTrendM(last, held[0]))];
      const noiseM = this.noiseM(last);
      const end = held.findIndex((sample) => side * (altOf(sample) - level) < noiseM / 2);
      if (end > 0) this.bridge(last, held.slice(0, end), held[end]);
      this.held = [];
      this.release(held[0]);
      for (const sample of held.slice(1)) this.add(sample);
    }
  }

  private follow(last: TrackSample, sample: TrackSample): void {
    const { held } = this;
    const before = held[held.length - 1];
    if (!isComparable(before, sample) || sample.t - last.t > MAX_FAULT_MS) {
      this.flush();
      return this.add(sample);
    }
    const [awayM, backM] = [this.offTrendM(last, held[0]), -this.offTrendM(before, sample)];
    if (sample.t - last.t <= GAP_MS && Math.abs(this.offTrendM(last, sample)) <= this.noiseM(sample)) {
      this.bridge(last, held, sample);
    } else if (backM / awayM >= RETURN_SHARE) {
      // The readings between the two leaps are true but for their offset.
      held.forEach((each, i) => setAlt(each, altOf(each) - awayM - ((backM - awayM) * (i + 1)) / (held.length + 1)));
    } else return void held.push(sample);
    this.held = [];
    for (const each of [...held, sample]) this.release(each);
  }

  private bridge(from: TrackSample, between: readonly TrackSample[], to: TrackSample): void {
    const climbMps = (altOf(to) - altOf(from)) / secondsBetween(from, to);
    for (const sample of between) setAlt(sample, altOf(from) + climbMps * secondsBetween(from, sample));
  }

  private offTrendM(from: TrackSample, to: TrackSample): number {
    return altOf(to) - altOf(from) - (this.trendMps * (to.t - from.t)) / 1000;
  }

  private noiseM({ barometerAltM }: TrackSample): number {
    return barometerAltM === null ? this.gpsNoiseM : PRESSURE_NOISE_M;
  }

  private release(sample: TrackSample): void {
    this.last = sample;
    this.pass(sample);
  }
}
