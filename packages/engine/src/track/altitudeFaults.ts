// An altitude that leaps and comes back: a receiver that changes its datum or loses its lock, or a phone that is pressed.
import type { Reading } from './reading';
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

const altOf = (reading: Reading): number => reading.barometerAltM ?? reading.altM ?? NaN;
const secondsBetween = (from: Reading, to: Reading): number => (to.t - from.t) / 1000;

function setAlt(reading: Reading, altM: number): void {
  if (reading.barometerAltM === null) reading.altM = altM;
  else reading.barometerAltM = altM;
}

function isComparable(from: Reading, to: Reading): boolean {
  const isOneSource = (from.barometerAltM === null) === (to.barometerAltM === null);
  return isOneSource && to.t - from.t <= FIX_GAP_MS && !Number.isNaN(altOf(from) + altOf(to));
}

/** Holds the fixes after a leap until it shows what it was, and mends them. */
export class AltitudeFaults {
  private last: Reading | null = null;
  private trendMps = 0;
  /** From the leap on. */
  private held: Reading[] = [];

  constructor(
    private readonly gpsNoiseM: number,
    private readonly pass: (reading: Reading) => void,
  ) {}

  waitingFromT(): number {
    return this.held.length > 0 ? this.held[0].t : Infinity;
  }

  add(reading: Reading): void {
    const { last, held } = this;
    if (last && held.length > 0) this.follow(last, reading);
    else if (last && isComparable(last, reading)) {
      const seconds = secondsBetween(last, reading);
      const offM = this.offTrendM(last, reading);
      if (Math.abs(offM) > LEAP.noises * this.noiseM(reading) + LEAP.perSecondM * seconds) held.push(reading);
      else {
        this.trendMps += offM / (seconds + TREND_S);
        this.release(reading);
      }
    } else {
      this.trendMps = 0;
      this.release(reading);
    }
  }

  /** No leap back will come. A spike that faded is bridged to where it ended. */
  flush(): void {
    for (let { last, held } = this; last && held.length > 0; { last, held } = this) {
      const [level, side] = [altOf(last), Math.sign(this.offTrendM(last, held[0]))];
      const noiseM = this.noiseM(last);
      const end = held.findIndex((reading) => side * (altOf(reading) - level) < noiseM / 2);
      if (end > 0) this.bridge(last, held.slice(0, end), held[end]);
      this.held = [];
      this.release(held[0]);
      for (const reading of held.slice(1)) this.add(reading);
    }
  }

  private follow(last: Reading, reading: Reading): void {
    const { held } = this;
    const before = held[held.length - 1];
    if (!isComparable(before, reading) || reading.t - last.t > MAX_FAULT_MS) {
      this.flush();
      return this.add(reading);
    }
    const [awayM, backM] = [this.offTrendM(last, held[0]), -this.offTrendM(before, reading)];
    if (reading.t - last.t <= FIX_GAP_MS && Math.abs(this.offTrendM(last, reading)) <= this.noiseM(reading)) {
      this.bridge(last, held, reading);
    } else if (backM / awayM >= RETURN_SHARE) {
      // The readings between the two leaps are true but for their offset.
      held.forEach((each, i) => setAlt(each, altOf(each) - awayM - ((backM - awayM) * (i + 1)) / (held.length + 1)));
    } else return void held.push(reading);
    this.held = [];
    for (const each of [...held, reading]) this.release(each);
  }

  private bridge(from: Reading, between: readonly Reading[], to: Reading): void {
    const climbMps = (altOf(to) - altOf(from)) / secondsBetween(from, to);
    for (const reading of between) setAlt(reading, altOf(from) + climbMps * secondsBetween(from, reading));
  }

  private offTrendM(from: Reading, to: Reading): number {
    return altOf(to) - altOf(from) - this.trendMps * secondsBetween(from, to);
  }

  private noiseM({ barometerAltM }: Reading): number {
    return barometerAltM === null ? this.gpsNoiseM : BAROMETER_NOISE_M;
  }

  private release(reading: Reading): void {
    this.last = reading;
    this.pass(reading);
  }
}
