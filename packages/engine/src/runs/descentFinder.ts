import { dropUntil } from '../track/timeOrder';
import type { TrackSample } from '../track/trackSample';
import { isAscending, REST_MS } from './runRules';
import { LEAD_IN_MS } from './trimDescent';

/** A rider who gets no lower for this long has left the slope, even without a rest or a lift. */
const MAX_LEVEL_MS = 300_000;
/** Bounds the motion that is held. The longest pistes take half of this without a rest. */
const MAX_DESCENT_MS = 3_600_000;
/** On the way up, old samples are dropped this much at a time, since each drop moves all the others. */
const SPARE_MS = 20_000;

/** Cuts the track at rests and lifts, and passes on each stretch that falls by more than noise. */
export class DescentFinder {
  private samples: TrackSample[] = [];
  /** The highest sample before the fall and the lowest after it. */
  private span: { top: TrackSample; foot: TrackSample; hasFallen: boolean } | null = null;
  private movedT = -Infinity;

  constructor(private readonly pass: (stretch: readonly TrackSample[]) => void) {}

  /** No descent still to be passed on begins before this. */
  heldFromT(): number {
    return this.samples[0]?.t ?? Infinity;
  }

  add(sample: TrackSample): void {
    if (sample.isMoving) this.movedT = sample.t;
    this.samples.push(sample);
    const { span } = this;
    if (span === null || sample.t - this.movedT >= REST_MS) this.restart(sample, sample);
    else if (span.hasFallen) this.descend(sample, span);
    else if (sample.heightM > span.top.heightM || sample.t - span.top.t > MAX_LEVEL_MS) {
      span.top = span.foot = sample;
      if (sample.t - this.samples[0].t > LEAD_IN_MS + SPARE_MS) dropUntil(this.samples, sample.t - LEAD_IN_MS);
    } else if (span.top.heightM - sample.heightM > sample.noiseM) {
      dropUntil(this.samples, span.top.t - LEAD_IN_MS);
      span.foot = sample;
      span.hasFallen = true;
    }
  }

  /** The track ends here. */
  close(): void {
    if (this.span?.hasFallen) this.pass(this.samples);
    this.samples = [];
    this.span = null;
  }

  private descend(sample: TrackSample, span: { top: TrackSample; foot: TrackSample }): void {
    const { samples } = this;
    if (sample.heightM < span.foot.heightM) span.foot = sample;
    if (isAscending(samples, span.foot)) this.restart(sample, span.foot);
    else if (sample.t - span.foot.t > MAX_LEVEL_MS || sample.t - span.top.t > MAX_DESCENT_MS) {
      this.restart(sample, sample);
    }
  }

  /** Closes the stretch, and begins the next with the samples from `first` on. */
  private restart(top: TrackSample, first: TrackSample): void {
    const kept = this.samples.slice(this.samples.lastIndexOf(first));
    if (this.span === null) this.movedT = top.t;
    this.close();
    this.samples = kept;
    this.span = { top, foot: top, hasFallen: false };
  }
}
