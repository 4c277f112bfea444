import type { MountainIndex } from '../../map/mountain';
import type { TrackSample } from '../../track/trackSample';
import { ascentFoot, LIFT_MEMORY_MS } from '../runRules';
import type { Step } from '../steps';
import { LiftMap } from './liftMap';
import { markLines } from './line';
import { DRIVING_MPS, markPower, STEEPEST_ROAD_GRADE } from './power';
import type { ShakeMeter } from './shaking';
import { markSudden } from './sudden';
import { Trail } from './trail';

/** Motion is read only in a fall of this much, since only the motion of descents is stored. */
export const DESCENT_M = 25;
/** A carpet moves faster than this, and the fixes of a rider who stands drift slower. */
const CREEPING_MPS = 0.5;
/** Old steps are dropped in bulk, since each drop moves all the others. */
const SPARE_STEPS = 200;

/** No cable turns, and no road is steep, so a step that does both is on snow whatever the phone felt. */
function needsMotion({ isMoving, riseM, lengthM, course }: Step): boolean {
  return isMoving && riseM < 0 && !(course === 'turning' && -riseM > STEEPEST_ROAD_GRADE * lengthM);
}

/** Gathers the evidence about each step of one unbroken track. A step can show something about earlier ones too. */
export class Witness {
  /** Whether the newest step is in a sustained ascent. */
  isAscending = false;
  private ascentFromT = Infinity;
  private readonly trail = new Trail();
  private readonly recent: Step[] = [];
  private readonly ends: TrackSample[] = [];
  /** The index in both from which they are remembered. */
  private oldest = 0;
  /** The motion has been read up to here. */
  private feltT = -Infinity;
  private readonly map: LiftMap | null;

  constructor(
    private readonly shakeMeter: ShakeMeter,
    mountain: MountainIndex | null,
  ) {
    this.map = mountain && new LiftMap(mountain);
  }

  /** Returns the start of the earliest step whose evidence changed. Those before `decidedT` no longer matter. */
  add(step: Step, decidedT: number): number {
    const { recent, ends, trail, map } = this;
    if (ends.length === 0) ends.push(step.from);
    recent.push(step);
    ends.push(step.to);
    const forgottenT = step.to.t - LIFT_MEMORY_MS;
    while (recent[this.oldest].to.t < forgottenT) this.oldest++;
    if (this.oldest > SPARE_STEPS) {
      recent.splice(0, this.oldest);
      ends.splice(0, this.oldest);
      this.oldest = 0;
    }
    const isTravelling = step.lengthM >= CREEPING_MPS * step.durationS;
    if (map && isTravelling) map.place(step);
    const ascentT = this.markAscent(isTravelling && step.riseM > 0 ? ascentFoot(ends, this.oldest) : null);
    const changedT = Math.min(step.from.t, ascentT, markSudden(recent[Math.max(this.oldest, recent.length - 2)], step));
    if (!step.isMoving) return changedT;

    trail.add(step);
    const feltT = step.riseM < 0 ? this.readMotion(step, decidedT) : Infinity;
    // Well into an ascent, a line has nothing to add.
    const isKnown = this.isAscending && step.to.paceMps <= DRIVING_MPS && this.ascentFromT < decidedT;
    return Math.min(changedT, feltT, isKnown ? Infinity : markLines(trail, decidedT, map), markPower(trail));
  }

  private markAscent(foot: TrackSample | null): number {
    this.isAscending = foot !== null;
    this.ascentFromT = foot?.t ?? Infinity;
    let changedT = Infinity;
    for (let i = this.recent.length - 1; foot && i >= this.oldest && this.recent[i].from.t >= foot.t; i--) {
      const step = this.recent[i];
      if (step.isAscent) break;
      step.isAscent = step.lengthM >= CREEPING_MPS * step.durationS;
      changedT = step.from.t;
    }
    return changedT;
  }

  /** Once a descent is deep enough, reads the motion of all its steps. Returns the start of the first that it read. */
  private readMotion({ to }: Step, decidedT: number): number {
    const { recent, oldest } = this;
    let top = recent.length - 1;
    while (top >= oldest && recent[top].from.heightM < to.heightM + DESCENT_M) top--;
    if (top < oldest) return Infinity;
    const fromT = Math.max(this.feltT, decidedT);
    const unread: Step[] = [];
    for (let i = recent.length - 1; i >= top && recent[i].from.t >= fromT; i--) {
      if (needsMotion(recent[i])) unread.unshift(recent[i]);
    }
    for (const step of unread) step.feel = this.shakeMeter.feelOf(step);
    this.feltT = to.t;
    return unread[0]?.from.t ?? Infinity;
  }
}
