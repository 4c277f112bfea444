import { groundDistanceM } from '../track/geo';
import { MAX_IMPLIED_SPEED_MPS } from '../track/jumps';
import { indexAfter } from '../track/timeOrder';
import type { TrackSample } from '../track/trackSample';
import { meetsStartRule } from './runRules';
import { trimDescent } from './trimDescent';

interface OpenRun {
  topM: number;
  lowestM: number;
  /** Includes what was travelled uphill, which counts only if the rider then goes on down. */
  travelledM: number;
  distanceM: number;
}

function extend(run: OpenRun, from: TrackSample, to: TrackSample): void {
  const stepM = to.isMoving ? groundDistanceM(from, to) : 0;
  if (stepM <= (MAX_IMPLIED_SPEED_MPS * (to.t - from.t)) / 1000) run.travelledM += stepM;
  if (to.heightM < run.lowestM + to.noiseM) run.distanceM = run.travelledM;
  run.lowestM = Math.min(run.lowestM, to.heightM);
}

function runOver(descent: readonly TrackSample[]): OpenRun | null {
  if (descent.length === 0) return null;
  const run = { topM: descent[0].heightM, lowestM: descent[0].heightM, travelledM: 0, distanceM: 0 };
  for (let i = 1; i < descent.length; i++) extend(run, descent[i - 1], descent[i]);
  return run;
}

/** Running totals over the snow leg that the labels leave open. They start again when the leg does. */
export class LiveFigures {
  private legFromT = NaN;
  private readT = NaN;
  private run: OpenRun | null = null;

  /** The run that has started in `samples` since `legFromT`, if one has. */
  read(samples: readonly TrackSample[], legFromT: number): { distanceM: number; verticalM: number } | null {
    if (legFromT !== this.legFromT) {
      this.legFromT = this.readT = legFromT;
      this.run = null;
    }
    let first = samples.length;
    while (first > 1 && samples[first - 1].t > this.readT) first--;
    for (let i = first; i < samples.length; i++) {
      const sample = samples[i];
      this.readT = sample.t;
      if (this.run) extend(this.run, samples[i - 1], sample);
      else if (meetsStartRule(samples, sample)) {
        this.run = runOver(trimDescent(samples.slice(indexAfter(samples, legFromT - 1), i + 1)));
      }
    }
    return this.run && { distanceM: this.run.distanceM, verticalM: this.run.topM - this.run.lowestM };
  }
}
