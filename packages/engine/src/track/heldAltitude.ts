// Some phones repeat their last GPS altitude for tens of seconds and then jump. The repeats are not measurements.
import { groundDistanceM } from './geo';
import type { TrackSample } from './trackSample';

/** Within this of where the altitude last changed, a repeat may well be true. */
const NEARBY_M = 15;
/** Fixes wait for a new altitude for this long, which level ground may never bring, and for less at a standstill. */
const MAX_WAIT_MS = { moving: 150_000, still: 35_000 };
/** No piste or lift is this steep for long. A greater jump is a fault, and is not spread. */
const STEEPEST_GRADE = 0.8;

/** Holds the fixes that repeat an altitude, and spreads the next change over the way that they cover. */
export class HeldAltitude {
  /** Where the altitude last changed. */
  private anchor: TrackSample | null = null;
  private held: TrackSample[] = [];
  /** Where the rider was when they last got anywhere. */
  private moved: TrackSample | null = null;

  constructor(private readonly pass: (sample: TrackSample) => void) {}

  waitingFromT(): number {
    return this.held.length > 0 ? this.held[0].t : Infinity;
  }

  add(sample: TrackSample): void {
    const { anchor, held } = this;
    if (anchor === null || sample.altM === null || sample.altM !== anchor.altM || sample.barometerAltM !== null) {
      if (anchor && held.length > 0) this.spread(anchor, sample);
      this.anchor = sample;
    } else if (held.length > 0 || groundDistanceM(anchor, sample) > NEARBY_M) {
      if (held.push(sample) === 1 || groundDistanceM(this.moved ?? anchor, sample) > NEARBY_M) this.moved = sample;
      const isStill = sample.t - (this.moved ?? anchor).t > MAX_WAIT_MS.still;
      if (isStill || sample.t - held[0].t > MAX_WAIT_MS.moving) this.flush();
      return;
    }
    this.pass(sample);
  }

  /** Passes on the held fixes as they are. */
  flush(): void {
    const { held } = this;
    if (held.length === 0) return;
    this.held = [];
    this.anchor = { ...held[held.length - 1] };
    for (const sample of held) this.pass(sample);
  }

  private spread(from: TrackSample, to: TrackSample): void {
    const { held } = this;
    let wayM = 0;
    const waysM = [...held, to].map((sample, i) => (wayM += groundDistanceM(i === 0 ? from : held[i - 1], sample)));
    if (from.altM !== null && to.altM !== null && Math.abs(to.altM - from.altM) <= STEEPEST_GRADE * wayM) {
      for (let i = 0; i < held.length; i++) held[i].altM = from.altM + ((to.altM - from.altM) * waysM[i]) / wayM;
    }
    this.flush();
  }
}
