// A rider has only gravity. Speed that the slope cannot pay for comes from an engine.
import { coastingM } from '../../track/trackSample';
import type { Trail } from './trail';

/** Mountain roads are rarely steeper over their length. Pistes nearly always are. */
const USUAL_ROAD_GRADE = 0.1;
export const STEEPEST_ROAD_GRADE = 0.2;
/** Slower than this a rider can skate. */
export const DRIVING_MPS = 7;
/** Over less, errors in altitude could hide the drop that gave the speed. */
const SPELL_S = 60;
/** Roads that serve as pistes in winter are skied this fast too, but not for this long without a steeper pitch. */
const LONG_ROAD = { durationS: 600, speedMps: 8 };

/** The index after which the trail was gentle and faster than `speedMps` for `durationS`, or -1. */
function roadLikeAfter(trail: Trail, durationS: number, speedMps: number): number {
  const index = trail.indexBefore(durationS);
  if (index < 0) return -1;
  const first = trail.marks[index];
  const last = trail.marks[trail.marks.length - 1];
  const wayM = last.wayM - first.wayM;
  const isGentle = last.upAndDownM - first.upAndDownM < USUAL_ROAD_GRADE * wayM;
  return isGentle && wayM > speedMps * (last.timeS - first.timeS) ? index : -1;
}

function poweredAfter(trail: Trail): number {
  const longIndex = roadLikeAfter(trail, LONG_ROAD.durationS, LONG_ROAD.speedMps);
  if (longIndex >= 0) return longIndex;
  const index = roadLikeAfter(trail, SPELL_S, DRIVING_MPS);
  if (index < 0) return -1;
  const first = trail.marks[index];
  const last = trail.marks[trail.marks.length - 1];
  const speedGainM = coastingM(last.step.to) - coastingM(first.step.to);
  const unpaidM = last.spentM - first.spentM + speedGainM + last.heightM - first.heightM;
  return unpaidM > last.step.to.noiseM ? index : -1;
}

/** Marks the steps that the newest one shows to be powered. Returns the start of the first changed. */
export function markPower(trail: Trail): number {
  const { marks } = trail;
  const index = marks[marks.length - 1].step.to.paceMps > DRIVING_MPS ? poweredAfter(trail) : -1;
  let changedT = Infinity;
  for (let i = marks.length - 1; index >= 0 && i > index; i--) {
    const { step } = marks[i];
    if (!step.isPowered) changedT = step.from.t;
    step.isPowered = true;
  }
  return changedT;
}
