import { REST_SPEED_MPS } from '../track/smoother';
import { FIX_GAP_MS } from '../track/trackPoints';
import { greatestFall, isMostlyDescent, ownSpeedMps, type TrackSample } from '../track/trackSample';

/** A level glide to the top or from the bottom belongs to the run if the rider stood still within this time. */
const MAX_GLIDE_MS = 45_000;
/** How much of the track before the top is needed to find where the descent began. */
export const LEAD_IN_MS = MAX_GLIDE_MS + FIX_GAP_MS;
/** The running median hides a halt at a lift station of up to this many fixes. */
const HALT_FIXES = 4;
/** While the rider moves between two halts, this share of the altitude noise already counts as getting down. */
const PROGRESS_SHARE = 1 / 3;

/** The two ends are mirror images: the start is sought backwards and upwards, the end forwards and downwards. */
type Outward = -1 | 1;

function movesBetween(samples: readonly TrackSample[], index: number, outward: Outward): boolean {
  const next = index + outward;
  return next >= 0 && next < samples.length && samples[Math.max(index, next)].isMoving;
}

function slowestNear(samples: readonly TrackSample[], index: number): number {
  let slowest = index;
  for (let i = Math.max(0, index - HALT_FIXES); i < samples.length && i <= index + HALT_FIXES; i++) {
    if (
      Math.abs(samples[i].t - samples[index].t) <= FIX_GAP_MS &&
      ownSpeedMps(samples[i]) < ownSpeedMps(samples[slowest])
    )
      slowest = i;
  }
  return slowest;
}

/** The station near `turning`. Where a long gap hides it, the gap belongs to the descent only if it was mostly that. */
function clearOfLift(samples: readonly TrackSample[], turning: number, outward: Outward): number {
  const station = slowestNear(samples, turning);
  for (let i = station; samples[i - outward] && ownSpeedMps(samples[i]) >= REST_SPEED_MPS; i -= outward) {
    if (Math.abs(samples[i].t - samples[station].t) > 2 * FIX_GAP_MS) break;
    if (Math.abs(samples[i - outward].t - samples[i].t) > MAX_GLIDE_MS) {
      return isMostlyDescent(samples[i - outward], samples[i]) ? i : i - outward;
    }
  }
  return station;
}

/** How much further `to` is along the descent than `from`: lower towards the end, higher towards the start. */
function progressM(from: TrackSample, to: TrackSample, outward: Outward): number {
  return outward * (from.heightM - to.heightM);
}

/** Follows the rider's movement from `index` to a halt, or else to where it turns into a lift or a long flat. */
function followMovement(
  samples: readonly TrackSample[],
  index: number,
  outward: Outward,
): { edge: number; isHalt: boolean } {
  let edge = index;
  let turning = index;
  while (movesBetween(samples, edge, outward)) {
    edge += outward;
    const gainedM = progressM(samples[turning], samples[edge], outward);
    if (gainedM > 0) turning = edge;
    if (-gainedM > samples[edge].noiseM || Math.abs(samples[edge].t - samples[turning].t) > MAX_GLIDE_MS) {
      return { edge: clearOfLift(samples, turning, outward), isHalt: false };
    }
  }
  return { edge, isHalt: true };
}

/** The index at which the descent from `inner` to `extreme` begins or ends. */
function findEdge(samples: readonly TrackSample[], inner: number, extreme: number, outward: Outward): number {
  // Go to where the slope ends within noise, and back from there to where the rider was still moving.
  let index = inner;
  while (progressM(samples[index], samples[extreme], outward) > samples[index].noiseM) index += outward;
  while (index !== inner && !movesBetween(samples, index - outward, outward)) index -= outward;

  // A beginner halts every few turns. What lies beyond a halt counts once it has got further down.
  let movement = followMovement(samples, index, outward);
  let { edge } = movement;
  let beyondM = 0;
  while (movement.isHalt && samples[movement.edge + outward]) {
    const from = movement.edge + outward;
    movement = followMovement(samples, from, outward);
    beyondM += progressM(samples[from], samples[movement.edge], outward);
    if (!movement.isHalt || beyondM < samples[from].noiseM * PROGRESS_SHARE) continue;
    edge = movement.edge;
    beyondM = 0;
  }
  return edge;
}

/** The part of the samples from pushing off to stopping, without the lift or the wait at either end. May be empty. */
export function trimDescent(samples: readonly TrackSample[]): TrackSample[] {
  const { top, bottom } = greatestFall(samples);
  if (top === bottom) return [];
  const start = findEdge(samples, bottom, top, -1);
  const last = findEdge(samples, top, bottom, 1);
  // As the run begins with the last fix before the rider moves, it ends with the first at a standstill.
  const halt = samples[last + 1];
  const end = halt && !halt.isMoving && halt.t - samples[last].t <= FIX_GAP_MS ? last + 1 : last;
  return start < last ? samples.slice(start, end + 1) : [];
}
