// What a resort's map says about the track.
import type { Lift, LiftOffset, MountainIndex } from '../../map/mountain';
import type { Position } from '../../track/geo';
import type { Step } from '../steps';

const CABINS = new Set(['gondola', 'cable_car', 'mixed_lift', 'funicular', 'railway']);
/** How far fixes lie from the mapped line: in the open, and under a cabin's roof. */
const CORRIDOR_M = { open: 25, cabin: 70 };
/** The fastest chairs and tows, with room for error. */
const FASTEST_OPEN_MPS = 6.5;
/** A step runs along a line when this share of it is progress on the line. */
const PARALLEL_SHARE = 0.85;
/** The map covers a place that has a lift within this. */
const COVERED_M = 1000;
/** Even a cabin's poorest fixes lie within this of its line. */
const NEAR_M = 150;
/** Mapped lines stop short of their stations, and fixes are poor there. */
const STATION_M = 100;
/** Pistes often run beside a lift, so a ride down must be right on its line. */
const UNDER_CABLE_M = 10;

const corridorM = ({ lift }: LiftOffset): number => (CABINS.has(lift.kind) ? CORRIDOR_M.cabin : CORRIDOR_M.open);
const isTow = ({ kind }: Lift): boolean => kind !== 'chair_lift' && !CABINS.has(kind);
const isAtStation = ({ alongM, lengthM }: LiftOffset): boolean => Math.min(alongM, lengthM - alongM) <= STATION_M;

export class LiftMap {
  private last: { position: Position; offsets: LiftOffset[] } | null = null;
  /** The lifts at whose stations the rider has been. */
  private readonly visited = new Set<Lift>();

  constructor(private readonly mountain: MountainIndex) {}

  /** Notes on a step which lifts it runs along, nearest first, and whether it ends between stations. */
  place(step: Step): void {
    const { from, to, lengthM } = step;
    const before = this.last?.position === from ? this.last.offsets : this.mountain.liftsNear(from, NEAR_M);
    const offsets = this.mountain.liftsNear(to, NEAR_M);
    this.last = { position: to, offsets };
    const stations = offsets.filter(isAtStation);
    for (const { lift } of stations) this.visited.add(lift);
    step.isMidLine = offsets.length > 0 && stations.length === 0;
    step.lifts = offsets.filter(
      (offset) =>
        offset.offM <= corridorM(offset) &&
        before.some(
          ({ lift, alongM }) => lift === offset.lift && Math.abs(offset.alongM - alongM) >= PARALLEL_SHARE * lengthM,
        ),
    );
  }

  /** The sort of lift that could carry a rider like this along a step. Nobody is towed downhill. */
  carrierOf({ lifts }: Step, speedMps: number, isFalling: boolean): 'cabin' | 'open' | null {
    if (lifts.some(({ lift }) => CABINS.has(lift.kind) && this.visited.has(lift))) return 'cabin';
    const canCarry = lifts.some(({ lift, offM }) => !isFalling || (!isTow(lift) && offM <= UNDER_CABLE_M));
    return canCarry && speedMps <= FASTEST_OPEN_MPS ? 'open' : null;
  }

  /** False off the map, where it cannot tell. */
  hasNoLiftAt(position: Position): boolean {
    const nearest = this.mountain.liftsNear(position, COVERED_M);
    return nearest.length > 0 && nearest[0].offM > NEAR_M;
  }
}
