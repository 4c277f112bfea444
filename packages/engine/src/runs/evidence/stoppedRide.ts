// A lift that stops on its way down goes on along the same line, at the same speed. A rider who got off would not.
import { sum } from 'd3-array';
import { eastOfM, northOfM, type Position } from '../../track/geo';
import { MAX_STOP_MS } from '../runRules';
import type { Step } from '../steps';

/** The line and the speed are those of this many steps before the stop, most of which must speak for a cable. */
const JUDGED = { steps: 24, leastSteps: 12, share: 2 / 3 };
/** How far the ride may then lie off its line, at the stop and for each metre on, and how far off its speed. */
const SAME = { offM: 10, offShare: 0.05, speedShare: 0.2 };

export interface StoppedRide {
  stop: Position;
  /** The direction of travel, at length 1. */
  east: number;
  north: number;
  speedMps: number;
}

/** The ride down that `steps` end on, if any, where `next` is the first step after the stop. */
export function stoppedRideOf(steps: readonly Step[], next: Step): StoppedRide | null {
  const judged = steps.slice(-JUDGED.steps);
  const onCable = judged.filter(({ lineWeight }) => (lineWeight ?? 0) > 0);
  if (onCable.length < Math.max(JUDGED.leastSteps, JUDGED.share * judged.length)) return null;
  const stop = judged[judged.length - 1].to;
  if (next.from.t - stop.t > MAX_STOP_MS || sum(onCable, ({ riseM }) => riseM) >= 0) return null;
  const [eastM, northM] = [sum(onCable, (step) => step.eastM), sum(onCable, (step) => step.northM)];
  const lengthM = Math.hypot(eastM, northM);
  return {
    stop,
    east: eastM / lengthM,
    north: northM / lengthM,
    speedMps: lengthM / sum(onCable, ({ durationS }) => durationS),
  };
}

/** Whether a rider who is at `position`, at `ownMps`, is where the stopped ride would have taken them. */
export function isCarriedOn({ stop, east, north, speedMps }: StoppedRide, position: Position, ownMps: number): boolean {
  const [eastM, northM] = [eastOfM(stop, position), northOfM(stop, position)];
  const alongM = eastM * east + northM * north;
  const isOnLine = alongM > 0 && Math.abs(eastM * north - northM * east) <= SAME.offM + SAME.offShare * alongM;
  return isOnLine && Math.abs(ownMps - speedMps) <= SAME.speedShare * speedMps;
}
