// Fixes that are not where the rider was.
import { greatest } from 'd3-array';
import { eastOfM, METRES_PER_DEG, northOfM, paceBetweenMps, type Placed } from './geo';

/** A fix that implies more than this from the last kept one is dropped. */
export const MAX_IMPLIED_SPEED_MPS = 45;
const MAX_DEG_PER_MS = MAX_IMPLIED_SPEED_MPS / 1000 / METRES_PER_DEG;
/** This many dropped fixes in a row that agree with each other show that the kept one was wrong. */
const AGREEING_FIXES = 3;
/** The hardest that a rider carves or brakes. */
export const MAX_GRIP_MPS2 = 12;
/** The error of a good fix relative to its neighbours. */
const FIX_SCATTER_M = 4;

function isReachable(from: Placed, to: Placed): boolean {
  const northDeg = to.lat - from.lat;
  const eastDeg = to.lon - from.lon;
  const allowedDeg = MAX_DEG_PER_MS * (to.t - from.t);
  // A degree east is never longer than one north, so nearly every fix passes without any trigonometry.
  if (northDeg * northDeg + eastDeg * eastDeg < allowedDeg * allowedDeg) return true;
  return paceBetweenMps(from, to) <= MAX_IMPLIED_SPEED_MPS;
}

/** Applies the 45 m/s rule to fixes in time order, and re-anchors when several dropped fixes agree. */
export function createJumpGate<T extends Placed>(keep: (fix: T) => void): (fix: T) => void {
  let anchor: T | null = null;
  const doubted: T[] = [];
  return (fix) => {
    if (anchor === null || isReachable(anchor, fix)) keep(fix);
    else {
      if (doubted.length > 0 && !isReachable(doubted[doubted.length - 1], fix)) doubted.length = 0;
      if (doubted.push(fix) < AGREEING_FIXES) return;
      for (const agreed of doubted) keep(agreed);
    }
    anchor = fix;
    if (doubted.length > 0) doubted.length = 0;
  };
}

function reachableFrom<T extends Placed>(anchor: T, points: readonly T[]): T[] {
  const kept: T[] = [];
  for (const point of points) if (isReachable(kept[kept.length - 1] ?? anchor, point)) kept.push(point);
  return kept;
}

/** Re-anchoring leaves a jump behind. The longest part without one is believed, and the rule applied outwards. */
function withoutJumps<T extends Placed>(points: readonly T[]): T[] {
  const parts: { from: number; to: number }[] = [];
  points.forEach((point, i) => {
    if (i === 0 || !isReachable(points[i - 1], point)) parts.push({ from: i, to: i });
    parts[parts.length - 1].to = i;
  });
  const longest = greatest(parts, ({ from, to }) => to - from);
  if (!longest) return [];
  const { from, to } = longest;
  return [
    ...reachableFrom(points[from], points.slice(0, from).reverse()).reverse(),
    ...points.slice(from, to + 1),
    ...reachableFrom(points[to], points.slice(to + 1)),
  ];
}

/** How far a fix lies off the line between its neighbours, over the most that grip and scatter allow. */
function swerve(before: Placed, point: Placed, after: Placed): number {
  const inS = (point.t - before.t) / 1000;
  const outS = (after.t - point.t) / 1000;
  const eastM = eastOfM(point, before) * outS + eastOfM(point, after) * inS;
  const northM = northOfM(point, before) * outS + northOfM(point, after) * inS;
  const offM = Math.hypot(eastM, northM) / (inS + outS);
  return offM / (FIX_SCATTER_M + (MAX_GRIP_MPS2 * inS * outS) / 2);
}

/** A run's points without jumps, and without single displaced fixes that stay under 45 m/s. */
export function withoutDisplaced<T extends Placed>(all: readonly T[]): T[] {
  const points = withoutJumps(all);
  const last = points.length - 1;
  const swerves = points.map((point, i) => (i === 0 || i === last ? 0 : swerve(points[i - 1], point, points[i + 1])));
  // A displaced fix makes its neighbours seem to swerve too, by half as much.
  return points.filter((_, i) => !(swerves[i] > 1 && swerves[i] >= swerves[i - 1] && swerves[i] > swerves[i + 1]));
}
