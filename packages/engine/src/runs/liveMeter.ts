import type { LiveReading } from '../results';
import type { Fix } from '../samples';
import { haversineM } from '../track/geo';
import { Smoother } from '../track/smoother';
import { dropUntil } from '../track/timeOrder';
import type { TrackSample } from '../track/trackSample';
import type { Tuning } from '../track/tuning';
import { MAX_IMPLIED_SPEED_MS } from '../track/jumps';
import { meetsStartRule } from './runRules';
import { LEAD_IN_MS, trimDescent } from './trimDescent';

/** Less smoothing than the settled track, for less delay. */
const LIVE_SMOOTHING_FIXES = 2;
/** A fix this much older than the newest is not late: the newest had a wild time. */
const WILD_MS = 120_000;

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
  if (to.isMoving && stepM <= (MAX_IMPLIED_SPEED_MS * (to.t - from.t)) / 1000) run.travelledM += stepM;
  if (to.heightM < run.lowestM + to.noiseM) run.distanceM = run.travelledM;
  run.lowestM = Math.min(run.lowestM, to.heightM);
}

/** An estimate of the open run from the fixes as they arrive, since the settled track is half a minute behind. */
export class LiveMeter {
  private readonly smoother: Smoother;
  private recent: TrackSample[] = [];
  private last: TrackSample | null = null;
  private newest: Fix | null = null;
  private open: OpenRun | null = null;

  constructor(tuning: Tuning) {
    this.smoother = new Smoother({ ...tuning, smoothingFixes: LIVE_SMOOTHING_FIXES }, (sample) => this.follow(sample));
  }

  add(fix: Fix, barometerAltM: number | null): void {
    const lateMs = this.newest ? this.newest.t - fix.t : -Infinity;
    if (lateMs >= 0 && lateMs < WILD_MS) return;
    this.newest = fix;
    this.smoother.add(fix, barometerAltM);
  }

  /** What lies before `t` has been returned as a run, or ruled out. */
  settle(t: number): void {
    if (this.open && this.open.openedT < t) this.open = null;
    dropUntil(this.recent, t);
  }

  read(): LiveReading {
    const { open, newest, last } = this;
    return {
      isInRun: open !== null,
      distanceM: open?.distanceM ?? 0,
      verticalM: open ? open.topM - open.lowestM : 0,
      speedMs: newest?.speedMs ?? last?.paceMs ?? null,
    };
  }

  private follow(sample: TrackSample): void {
    const { last } = this;
    this.last = sample;
    if (last && sample.t < last.t) this.recent = [];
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
