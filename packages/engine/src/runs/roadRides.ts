import { STANDARD_GRAVITY_MS2 } from '../samples';
import { FIX_GAP_MS } from '../track/trackPoints';
import type { TrackSample } from '../track/trackSample';

/** Mountain roads are rarely steeper over their length. Pistes nearly always are. */
const USUAL_ROAD_GRADE = 0.1;
const STEEPEST_ROAD_GRADE = 0.15;
/** Slower than this, soft snow may be as smooth as a road. */
const RATTLING_SPEED_MPS = 7;
/** A waxed ski on hard snow, and a rider in a crouch: the least that friction and air take. */
const SNOW_FRICTION = 0.03;
const DRAG_PER_M = 0.0025;
/** Over less, errors in altitude could hide the drop that gave the speed. */
const MIN_POWERED_M = 1000;
/** Roads that serve as pistes in winter are skied this fast too, but not for this far without a steeper pitch. */
const LONG_ROAD = { distanceM: 5000, speedMs: 8 };

/** Whether a descent was driven: too smooth for snow, too gentle for its speed, or too long and fast for a cat track. */
export function isRoadRide(descent: readonly TrackSample[], isCalm: () => boolean | null): boolean {
  let [distanceM, dropM, lostM, movingS] = [0, 0, 0, 0];
  for (let i = 1; i < descent.length; i++) {
    const { t, paceMps, heightM, isMoving } = descent[i];
    if (!isMoving || t - descent[i - 1].t > FIX_GAP_MS) continue;
    const stepS = (t - descent[i - 1].t) / 1000;
    movingS += stepS;
    distanceM += paceMps * stepS;
    dropM += descent[i - 1].heightM - heightM;
    lostM += paceMps * stepS * (SNOW_FRICTION + (DRAG_PER_M * paceMps ** 2) / STANDARD_GRAVITY_MS2);
  }
  if (distanceM < MIN_POWERED_M || dropM > STEEPEST_ROAD_GRADE * distanceM) return false;
  const speedMs = distanceM / movingS;
  if (speedMs > RATTLING_SPEED_MPS && isCalm()) return true;
  if (dropM > USUAL_ROAD_GRADE * distanceM) return false;
  return lostM > dropM || (distanceM > LONG_ROAD.distanceM && speedMs > LONG_ROAD.speedMs);
}
