// What each piece of evidence is worth. A weight is for each second, and is for a lift or a vehicle against snow.
import { coastingM, ownSpeedMps } from '../track/trackSample';
import { FASTEST_CABLE_MPS, OFF_LINE } from './evidence/line';
import { DRIVING_MPS, STEEPEST_ROAD_GRADE } from './evidence/power';
import type { Step } from './steps';

/** What carries the rider. `snow` is their own skis, board or feet. */
export type Carrier = 'snow' | 'lift' | 'vehicle';

export interface Weight {
  lift: number;
  vehicle: number;
}

const WEIGHTS = {
  waiting: { lift: -0.03, vehicle: -0.2 },
  ascent: { lift: 2, vehicle: 1.8 },
  /** With the line's own weight for the lift. Roads bend. */
  onLine: { lift: -0.03, vehicle: -0.6 },
  offLine: { lift: OFF_LINE.elsewhere, vehicle: -0.15 },
  offLineDownhill: { lift: OFF_LINE.downhill, vehicle: -0.15 },
  offLineAtSpeed: { lift: -1, vehicle: 0 },
  turning: { lift: -1, vehicle: 0 },
  tooFastForCable: { lift: -2, vehicle: 0 },
  tooSteepForRoad: { lift: 0, vehicle: -1 },
  powered: { lift: 1, vehicle: 1.2 },
  calm: { lift: 2, vehicle: 2 },
  snow: { lift: -1, vehicle: -1.5 },
} satisfies Record<string, Weight>;

/** Once for the step, against a lift. */
const SUDDEN_COST = 40;
/** No piste stays this steep. Such a fall is a fault of the altitude, and says nothing for snow. */
const STEEPEST_PISTE_GRADE = 0.8;
/** An ascent counts in full from this grade. */
const FULL_ASCENT_GRADE = 0.1;
/** A long silence says no more than this much track. */
const MAX_WEIGHED_S = 20;

/** The evidence of one step, in all. */
export function weigh(step: Step): Weight {
  const total = { lift: 0, vehicle: 0 };
  const seconds = Math.min(MAX_WEIGHED_S, step.durationS);
  const count = (weight: Weight, share = 1): void => {
    total.lift += weight.lift * share * seconds;
    total.vehicle += weight.vehicle * share * seconds;
  };
  const { from, to, riseM, lengthM, lineWeight } = step;
  if (step.isAscent) {
    const liftedM = riseM + coastingM(to) - coastingM(from);
    count(WEIGHTS.ascent, Math.max(0, Math.min(1, liftedM / (FULL_ASCENT_GRADE * lengthM))));
  }
  if (!step.isMoving) {
    count(WEIGHTS.waiting);
    return total;
  }

  if (lineWeight !== null) {
    count(WEIGHTS.onLine);
    total.lift += lineWeight * seconds;
  } else {
    const isFault = -riseM > STEEPEST_PISTE_GRADE * lengthM;
    if (!step.isAscent && !isFault && step.course !== 'steady')
      count(riseM < 0 ? WEIGHTS.offLineDownhill : WEIGHTS.offLine);
    if (to.paceMps > DRIVING_MPS) count(WEIGHTS.offLineAtSpeed);
    if (step.course === 'turning') count(WEIGHTS.turning);
  }
  if (to.paceMps > FASTEST_CABLE_MPS) count(WEIGHTS.tooFastForCable);
  if (Math.abs(riseM) > STEEPEST_ROAD_GRADE * lengthM) count(WEIGHTS.tooSteepForRoad);
  if (step.isPowered) count(WEIGHTS.powered);
  if (step.feel !== null) count(WEIGHTS[step.feel]);
  if (step.isSudden && !step.isAscent) total.lift -= SUDDEN_COST;
  return total;
}

/** Nobody gets on or off at speed or between stations, and a car takes longer than a chair. */
const CHANGE = { lift: 4, vehicle: 30, freeMps: 2, perMps: 8, midLine: 40 };

/** The cost of getting on or off a lift, and a vehicle, where `step` begins. */
export function changeCosts(before: Step | null, step: Step): Weight {
  // A recording may begin on a lift.
  if (before === null) return { lift: step.isMoving ? 0 : CHANGE.lift, vehicle: CHANGE.vehicle };
  let slowestMps =
    before.isMoving && step.isMoving ? Math.min(before.lengthM / before.durationS, step.lengthM / step.durationS) : 0;
  if (slowestMps > CHANGE.freeMps) {
    // The halt at a station may be shorter than a step, so the fixes on either side are looked at.
    const near = before.samples.slice(-3).concat(step.samples.slice(1, 3));
    for (let i = 0; i < near.length; i++) slowestMps = Math.min(slowestMps, ownSpeedMps(near[i]));
  }
  const atSpeed = CHANGE.perMps * Math.max(0, slowestMps - CHANGE.freeMps);
  const midLine = before.isMoving && step.isMoving && before.isMidLine ? CHANGE.midLine : 0;
  return { lift: CHANGE.lift + atSpeed + midLine, vehicle: CHANGE.vehicle + atSpeed };
}
