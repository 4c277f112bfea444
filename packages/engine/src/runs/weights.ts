// What each piece of evidence is worth. A weight is for each second, and is for a lift or a vehicle against snow.
import { coastingM, ownSpeedMps, type TrackSample } from '../track/trackSample';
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

function add(total: Weight, weight: Weight, seconds: number): void {
  total.lift += weight.lift * seconds;
  total.vehicle += weight.vehicle * seconds;
}

/** The evidence of one step, in all. */
export function weigh(step: Step): Weight {
  const total = { lift: 0, vehicle: 0 };
  const { from, to, riseM, lengthM, durationS, lineWeight } = step;
  const seconds = durationS < MAX_WEIGHED_S ? durationS : MAX_WEIGHED_S;
  if (step.isAscent) {
    const liftedM = riseM + coastingM(to) - coastingM(from);
    add(total, WEIGHTS.ascent, seconds * Math.max(0, Math.min(1, liftedM / (FULL_ASCENT_GRADE * lengthM))));
  }
  if (!step.isMoving) {
    add(total, WEIGHTS.waiting, seconds);
    return total;
  }

  if (lineWeight !== null) {
    add(total, WEIGHTS.onLine, seconds);
    total.lift += lineWeight * seconds;
  } else {
    const isFault = -riseM > STEEPEST_PISTE_GRADE * lengthM;
    if (!step.isAscent && !isFault && step.course !== 'steady')
      add(total, riseM < 0 ? WEIGHTS.offLineDownhill : WEIGHTS.offLine, seconds);
    if (to.paceMps > DRIVING_MPS) add(total, WEIGHTS.offLineAtSpeed, seconds);
    if (step.course === 'turning') add(total, WEIGHTS.turning, seconds);
  }
  if (to.paceMps > FASTEST_CABLE_MPS) add(total, WEIGHTS.tooFastForCable, seconds);
  if (Math.abs(riseM) > STEEPEST_ROAD_GRADE * lengthM) add(total, WEIGHTS.tooSteepForRoad, seconds);
  if (step.isPowered) add(total, WEIGHTS.powered, seconds);
  if (step.feel !== null) add(total, WEIGHTS[step.feel], seconds);
  if (step.isSudden && !step.isAscent) total.lift -= SUDDEN_COST;
  return total;
}

/** Nobody gets on or off at speed or between stations, and a car takes longer than a chair. */
const CHANGE = { lift: 4, vehicle: 30, freeMps: 2, perMps: 8, midLine: 40 };

function slowestAmong(samples: readonly TrackSample[], from: number, to: number, mostMps: number): number {
  let slowestMps = mostMps;
  for (let i = from > 0 ? from : 0; i < to && i < samples.length; i++) {
    const speedMps = ownSpeedMps(samples[i]);
    if (speedMps < slowestMps) slowestMps = speedMps;
  }
  return slowestMps;
}

/** The cost of getting on or off a lift, and a vehicle, where `step` begins. */
export function changeCosts(before: Step | null, step: Step): Weight {
  // A recording may begin on a lift.
  if (before === null) return { lift: step.isMoving ? 0 : CHANGE.lift, vehicle: CHANGE.vehicle };
  let slowestMps =
    before.isMoving && step.isMoving ? Math.min(before.lengthM / before.durationS, step.lengthM / step.durationS) : 0;
  if (slowestMps > CHANGE.freeMps) {
    // The halt at a station may be shorter than a step, so the fixes on either side are looked at.
    slowestMps = slowestAmong(before.samples, before.samples.length - 3, before.samples.length, slowestMps);
    slowestMps = slowestAmong(step.samples, 1, 3, slowestMps);
  }
  const atSpeed = CHANGE.perMps * Math.max(0, slowestMps - CHANGE.freeMps);
  const midLine = before.isMoving && step.isMoving && before.isMidLine ? CHANGE.midLine : 0;
  return { lift: CHANGE.lift + atSpeed + midLine, vehicle: CHANGE.vehicle + atSpeed };
}
