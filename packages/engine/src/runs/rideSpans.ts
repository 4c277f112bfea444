// Whole rides on a lift or in a vehicle, through their stops.
import { greatest } from 'd3-array';
import type { Lift } from '../map/mountain';
import { eastOfM, groundDistanceM, northOfM } from '../track/geo';
import { median } from '../track/numbers';
import { greatestFall } from '../track/trackSample';
import { DESCENT_M } from './evidence/witness';
import { MAX_STOP_MS } from './runRules';
import type { Span } from './spans';
import type { Step } from './steps';

/** A stopped chair swings and its fixes drift, but the rider is not somewhere else afterwards. */
const MAX_DRIFT_M = 60;
/** After a stop a cable goes on within 25° of its direction, judged over this many steps on either side. */
const SAME_WAY = { cosine: 0.9, steps: 8 };
/** Slower than this share of the cable's speed, the rider is still getting on, or already off. */
const CARRIED_SHARE = 0.6;
/** Anything shorter is a stray fix or two beside a real ride. */
const MIN_RIDE_S = 15;
/** A ride is named after a lift that it follows for this long, or for half of its time. */
const MIN_FOLLOWED_S = 45;
/** Of two lifts side by side the nearer wins: a step counts for half at this distance. */
const HALF_VOTE_M = 10;

/** The steps in which the rider was carried along, without the waits. */
export interface Ride {
  kind: 'lift' | 'vehicle';
  steps: Step[];
}

function directionOf(steps: readonly Step[]): [east: number, north: number] {
  const [from, to] = [steps[0].from, steps[steps.length - 1].to];
  const lengthM = groundDistanceM(from, to);
  return [eastOfM(from, to) / lengthM, northOfM(from, to) / lengthM];
}

/** Whether `next` is the same ride, going on after a stop. */
export function goesOn(ride: Ride, next: Ride): boolean {
  const [stop, start] = [ride.steps[ride.steps.length - 1].to, next.steps[0].from];
  if (ride.kind !== next.kind || start.t - stop.t > MAX_STOP_MS) return false;
  if (ride.kind === 'vehicle' || start === stop) return true;
  const [east, north] = directionOf(ride.steps.slice(-SAME_WAY.steps));
  const [nextEast, nextNorth] = directionOf(next.steps.slice(0, SAME_WAY.steps));
  const [eastM, northM] = [eastOfM(stop, start), northOfM(stop, start)];
  // It may have crept on meanwhile, but only along its line.
  const isOnLine =
    Math.abs(eastM * north - northM * east) <= MAX_DRIFT_M && eastM * east + northM * north >= -MAX_DRIFT_M;
  return isOnLine && east * nextEast + north * nextNorth >= SAME_WAY.cosine;
}

export function goesDown(steps: readonly Step[]): boolean {
  return greatestFall([steps[0].from, ...steps.map(({ to }) => to)]).fallM >= DESCENT_M;
}

const follows = (step: Step, lift: Lift): boolean => step.lifts.some((offset) => offset.lift === lift);
const secondsOf = (steps: readonly Step[]): number => steps.reduce((sumS, { durationS }) => sumS + durationS, 0);

function mostFollowed(steps: readonly Step[], leastS: number): Lift | null {
  const votes = new Map<Lift, number>();
  for (const { lifts, durationS } of steps) {
    for (const { lift, offM } of lifts) votes.set(lift, (votes.get(lift) ?? 0) + durationS / (1 + offM / HALF_VOTE_M));
  }
  const lift = greatest(Array.from(votes), ([, vote]) => vote)?.[0];
  return lift && secondsOf(steps.filter((step) => follows(step, lift))) >= leastS ? lift : null;
}

/** Without the queue before it and the skating after: from the first step at the cable's speed and in its direction to the last. */
export function withoutStations(ride: Ride): Ride {
  const { kind, steps } = ride;
  if (kind !== 'lift') return ride;
  const cableMps = median(steps.map(({ lengthM, durationS }) => lengthM / durationS)) ?? 0;
  const isCarried = (index: number, inward: number): boolean => {
    const [step, inner] = [steps[index], steps[index + inward] ?? steps[index]];
    const isUnbroken = step.to === inner.from || step.from === inner.to;
    const progressM = (step.eastM * inner.eastM + step.northM * inner.northM) / inner.lengthM;
    const isAtSpeed = (each: Step): boolean => each.lengthM >= CARRIED_SHARE * cableMps * each.durationS;
    return isUnbroken && progressM >= SAME_WAY.cosine * step.lengthM && isAtSpeed(step) && isAtSpeed(inner);
  };
  const first = steps.findIndex((_, i) => isCarried(i, 1));
  if (first < 0) return ride;
  let last = steps.length - 1;
  while (last > first && !isCarried(last, -1)) last--;
  return { kind, steps: steps.slice(first, last + 1) };
}

/** One span for each mapped lift of a ride, where one leads straight on to the next. */
export function rideSpans({ kind, steps }: Ride): Span[] {
  if (secondsOf(steps) < MIN_RIDE_S) return [];
  const lift = kind === 'lift' ? mostFollowed(steps, Math.min(MIN_FOLLOWED_S, secondsOf(steps) / 2)) : null;
  const isOnLift = steps.map((step) => lift !== null && follows(step, lift));
  const hasOwnLift = (part: Step[]): boolean => lift !== null && mostFollowed(part, MIN_FOLLOWED_S) !== null;
  const [before, after] = [steps.slice(0, isOnLift.indexOf(true)), steps.slice(isOnLift.lastIndexOf(true) + 1)].map(
    (part) => (hasOwnLift(part) ? part : []),
  );
  const own = steps.slice(before.length, steps.length - after.length);
  const spansOf = (part: Step[]): Span[] => (part.length > 0 ? rideSpans({ kind, steps: part }) : []);
  return [
    ...spansOf(before),
    { kind, startedAt: own[0].from.t, endedAt: own[own.length - 1].to.t, isDescent: goesDown(own), lift },
    ...spansOf(after),
  ];
}
