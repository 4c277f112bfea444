import type { MountainIndex } from '../map/mountain';
import type { TrackSample } from '../track/trackSample';
import { BestLabels, type Leg, type OpenLeg } from './bestLabels';
import type { ShakeMeter } from './evidence/shaking';
import { Witness } from './evidence/witness';
import { LIFT_MEMORY_MS, REST_MS } from './runRules';
import { StepCutter, type Step } from './steps';

/** A rider who gets no lower for this long has left the slope, even without a rest or a lift. */
const MAX_LEVEL_MS = 300_000;
/** Bounds the motion that is held. The longest pistes take half of this without a rest. */
const MAX_UNDECIDED_MS = 3_600_000;
/** The last steps of an ascent stay open, since altitude that lags goes on rising after the rider is off. */
const OPEN_STEPS = 3;
/** During a long lift or rest, steps are decided this many at a time. */
const BATCH_STEPS = 6;
/** Where this many steps before an ascent lie on its line, their labels wait for a long window of that line. */
const LEAD_IN_STEPS = 6;
const LONG_LINE_MS = 300_000;

/**
 * Labels one unbroken track. Labels stay open to later evidence until one of the rules that end a run holds: a rest, or
 * a sustained ascent. They then become final, and are passed on as legs.
 */
export class Labeller {
  private readonly cutter = new StepCutter((step) => this.addStep(step));
  private readonly labels = new BestLabels();
  private readonly witness: Witness;
  /** Of the last step in which the rider moved. Null once the rest after it has been acted on. */
  private movedT: number | null = null;
  /** Where the rider last got clearly lower. */
  private lowest: TrackSample | null = null;
  private wasAscending = false;

  constructor(
    shakeMeter: ShakeMeter,
    mountain: MountainIndex | null,
    private readonly pass: (legs: Leg[], next: Step | null) => void,
  ) {
    this.witness = new Witness(shakeMeter, mountain);
  }

  add(sample: TrackSample): void {
    this.cutter.add(sample);
  }

  /** The track ends here. */
  close(): void {
    this.cutter.close();
    this.decide(this.labels.count);
  }

  /** Everything before this has its final label. */
  decidedT(): number {
    return this.labels.count > 0 ? this.labels.stepAt(0).from.t : this.cutter.openFromT();
  }

  /** No descent that is still undecided begins before this. */
  movingFromT(): number {
    return this.movedT === null ? this.cutter.openFromT() : this.decidedT();
  }

  openLeg(): OpenLeg {
    return this.labels.openLeg();
  }

  private addStep(step: Step): void {
    const { labels, witness } = this;
    const { to } = step;
    labels.add(step, witness.add(step, labels.count > 0 ? this.decidedT() : step.from.t));
    if (step.isMoving && this.movedT === null) this.lowest = null;
    if (step.isMoving) this.movedT = to.t;
    const { lowest } = this;
    if (lowest === null || step.isAscent || Math.abs(to.heightM - lowest.heightM) > to.noiseM) this.lowest = to;

    if (witness.isAscending && labels.openLeg().carrier !== 'snow' && (this.wasAscending || !this.mayBeMidRide(to.t))) {
      if (!this.wasAscending || labels.count >= OPEN_STEPS + BATCH_STEPS) this.decide(labels.count - OPEN_STEPS);
      this.wasAscending = true;
      return;
    }
    this.wasAscending = false;
    if (this.movedT === null) {
      // A slow tow looks like a rest until it has climbed for a while.
      const isDue = labels.count > BATCH_STEPS && labels.stepAt(BATCH_STEPS).to.t < to.t - LIFT_MEMORY_MS;
      if (isDue) this.decide(BATCH_STEPS);
    } else if (to.t - this.movedT >= REST_MS) {
      this.decideThrough(this.movedT);
      this.movedT = null;
    } else if (to.t - (this.lowest ?? to).t > MAX_LEVEL_MS || to.t - this.decidedT() > MAX_UNDECIDED_MS) {
      this.lowest = to;
      this.decide(labels.count);
    }
  }

  /** A cable that dips and climbs again shows no station before its ascent, so the descent may be part of the ride. */
  private mayBeMidRide(nowT: number): boolean {
    const { labels } = this;
    const { fromT } = labels.openLeg();
    if (nowT - fromT > LONG_LINE_MS) return false;
    let first = labels.count - 1;
    while (first > 0 && labels.stepAt(first).from.t > fromT) first--;
    if (first < LEAD_IN_STEPS) return false;
    for (let i = first - LEAD_IN_STEPS; i <= first; i++) if (labels.stepAt(i).lineWeight === null) return false;
    return true;
  }

  /** Decides the steps up to `t`, and the first one after, in which the rider comes to a standstill. */
  private decideThrough(t: number): void {
    let count = 0;
    while (count < this.labels.count && this.labels.stepAt(count).from.t <= t) count++;
    this.decide(count);
  }

  private decide(count: number): void {
    const legs = this.labels.decide(count);
    if (legs.length > 0) this.pass(legs, this.labels.count > 0 ? this.labels.stepAt(0) : null);
  }
}
