// The track in steps of a few seconds. A step is what gets a label, and it collects the evidence for one.
import type { LiftOffset } from '../map/mountain';
import { eastOfM, northOfM } from '../track/geo';
import type { TrackSample } from '../track/trackSample';
import { REST_MS } from './runRules';

/** Steps end on the clock's multiples of this, so that a recording read from its middle gives the same ones. */
const STEP_MS = 5000;

export interface Step {
  /** From the last sample of the step before, to its own last. */
  samples: TrackSample[];
  from: TrackSample;
  to: TrackSample;
  durationS: number;
  eastM: number;
  northM: number;
  /** In a straight line. */
  lengthM: number;
  riseM: number;
  isMoving: boolean;
  /** How strongly a straight, steady line through it speaks for a cable, for each second. Null where it is on none. */
  lineWeight: number | null;
  /** Part of a sustained ascent. */
  isAscent: boolean;
  /** Part of a spell that is faster than gravity could make it. */
  isPowered: boolean;
  /** By the receiver: its course swings from side to side, or course and speed hardly change. */
  course: 'turning' | 'steady' | null;
  /** It starts or stops harder than a large cabin may. */
  isSudden: boolean;
  /** Null where the motion was not read, or says nothing. */
  feel: 'calm' | 'snow' | null;
  /** The mapped lifts that it runs along. */
  lifts: readonly LiftOffset[];
  /** It ends near a mapped lift, and far from any station. */
  isMidLine: boolean;
}

const NO_LIFTS: readonly LiftOffset[] = [];

function stepOf(samples: TrackSample[]): Step {
  const from = samples[0];
  const to = samples[samples.length - 1];
  const eastM = eastOfM(from, to);
  const northM = northOfM(from, to);
  return {
    samples,
    from,
    to,
    durationS: (to.t - from.t) / 1000,
    eastM,
    northM,
    lengthM: Math.sqrt(eastM * eastM + northM * northM),
    riseM: to.heightM - from.heightM,
    isMoving: to.isMoving,
    lineWeight: null,
    isAscent: false,
    isPowered: false,
    course: null,
    isSudden: false,
    feel: null,
    lifts: NO_LIFTS,
    isMidLine: false,
  };
}

/** The samples of steps in a row, each once. */
export function samplesOf(steps: readonly Step[]): TrackSample[] {
  const samples = steps.length > 0 ? [steps[0].from] : [];
  for (const step of steps) for (let i = 1; i < step.samples.length; i++) samples[samples.length] = step.samples[i];
  return samples;
}

/** Cuts samples into steps in which the rider either moves or waits throughout. */
export class StepCutter {
  private open: TrackSample[] = [];
  private endT = 0;
  private movedT = 0;

  constructor(private readonly pass: (step: Step) => void) {}

  /** Where the step that is not yet complete begins. */
  openFromT(): number {
    return this.open.length > 0 ? this.open[0].t : Infinity;
  }

  add(sample: TrackSample): void {
    const { t, isMoving } = sample;
    const count = this.open.length;
    if (count > 1) {
      const last = this.open[count - 1];
      if (last.isMoving !== isMoving || t - last.t > STEP_MS) this.cut();
    }
    if (isMoving || count === 0) this.movedT = t;
    this.open[this.open.length] = sample;
    // A run is due the moment that its rest is complete.
    const completesRest = !isMoving && t - this.movedT >= REST_MS && this.open[0].t - this.movedT < REST_MS;
    if (t < this.endT && !completesRest) return;
    this.endT = (Math.floor(t / STEP_MS) + 1) * STEP_MS;
    this.cut();
  }

  /** The next sample does not join the last. */
  close(): void {
    this.cut();
    this.open = [];
  }

  private cut(): void {
    if (this.open.length < 2) return;
    const step = stepOf(this.open);
    this.open = [step.to];
    this.pass(step);
  }
}
