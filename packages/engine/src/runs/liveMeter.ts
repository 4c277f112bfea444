import type { LiveReading } from '../results';
import type { Fix } from '../samples';
import { haversineM } from '../track/geo';
import { dropUntil } from '../track/timeOrder';
import type { TrackSample } from '../track/trackSample';
import { MAX_IMPLIED_SPEED_MPS } from '../track/jumps';
import { meetsStartRule } from './runRules';
import { LEAD_IN_MS, trimDescent } from './trimDescent';

interface OpenRun {
  openedT: number;
  topM: number;
  lowestM: number;
  /** Includes what was travelled uphill, which counts only if the rider then goes on down. */
  travelledM: number;
  distanceM: number;
}

function extend(run: OpenRun, from: TrackSample, to: TrackSample): void {
  const stepM = haversineM(from, to);
  if (to.isMoving && stepM <= (MAX_IMPLIED_SPEED_MPS * (to.t - from.t)) / 1000) run.travelledM += stepM;
  if (to.heightM < run.lowestM + to.noiseM) run.distanceM = run.travelledM;
  run.lowestM = Math.min(run.lowestM, to.heightM);
}

/** An estimate of the open run, kept up as its samples settle. */
export class LiveMeter {
  private readonly recent: TrackSample[] = [];
  private last: TrackSample | null = null;
  private open: OpenRun | null = null;

  /** What lies before `t` has been returned as a run, or ruled out. */
  settle(t: number): void {
    if (this.open && this.open.openedT < t) this.open = null;
    dropUntil(this.recent, t);
  }

  /** `newest` is ahead of the settled track, and gives the speed. */
  read(newest: Fix | null): LiveReading {
    const { open, last } = this;
    return {
      kind: open ? 'run' : last && 'rest',
      isInRun: open !== null,
      distanceM: open?.distanceM ?? 0,
      verticalM: open ? open.topM - open.lowestM : 0,
      speedMs: newest?.speedMs ?? last?.paceMps ?? null,
    };
  }

  add(sample: TrackSample): void {
    const { last } = this;
    this.last = sample;
    if (this.recent[0]?.t < sample.t - 2 * LEAD_IN_MS) dropUntil(this.recent, sample.t - LEAD_IN_MS);
    this.recent.push(sample);
    if (this.open && last) {
      extend(this.open, last, sample);
      if (sample.heightM > this.open.topM) this.open = null;
    } else if (meetsStartRule(this.recent, sample)) {
      const descent = trimDescent(this.recent);
      const topM = (descent[0] ?? sample).heightM;
      this.open = { openedT: sample.t, topM, lowestM: topM, travelledM: 0, distanceM: 0 };
      for (let i = 1; i < descent.length; i++) extend(this.open, descent[i - 1], descent[i]);
    }
  }
}
