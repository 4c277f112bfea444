// Many files do not name their sport, and a bike that rolls downhill makes runs as a skier does.
import type { DerivedDay, Segment } from '@ski/engine';
import { sum } from 'd3-array';
import { durationMs, isRidden } from '../../db/dayTimeline';

/** North of the equator, counted from 0: June to October. In the south it is the other half of the year. */
const SUMMER_MONTHS = { first: 5, last: 9 };
/** Lifts climb at 1,500 m an hour and more, which only a racing cyclist keeps up. */
const MIN_LIFT_CLIMB_MPS = 0.4;
/** A way up that is less steep is a road, and one that is steeper is the noise of a receiver's heights. */
const LIFT_GRADES = { min: 0.1, max: 1 };
/** That noise also makes smaller climbs, on any walk through a town. */
const MIN_LIFT_RISE_M = 40;
/** With so much more driving than descending, the descents are slow bits of the drive. */
const MAX_DRIVE_PER_DESCENT = 20;
/** Pass roads fall by 6 to 9 %, and even easy pistes by more. */
const MIN_PISTE_GRADE = 0.1;
/** Walking or running down a path is slower. */
const MIN_TOP_SPEED_MPS = 5;

function isSummer(t: number, lat: number): boolean {
  const month = (new Date(t).getUTCMonth() + (lat < 0 ? 6 : 0)) % 12;
  return month >= SUMMER_MONTHS.first && month <= SUMMER_MONTHS.last;
}

function isLiftRide(segment: Segment): boolean {
  const { kind, lift, verticalM, distanceM } = segment;
  if (kind !== 'lift') return false;
  const climbMps = (1000 * verticalM) / durationMs(segment);
  const grade = verticalM / distanceM;
  const isAsSteep = grade >= LIFT_GRADES.min && grade <= LIFT_GRADES.max;
  return lift !== null || (isAsSteep && climbMps >= MIN_LIFT_CLIMB_MPS && verticalM >= MIN_LIFT_RISE_M);
}

/** In summer it never is, since lifts then carry bikes and walkers. The rider can add a glacier day all the same. */
export function isSkiing({ runs, segments }: DerivedDay, start: { t: number; lat: number }): boolean {
  if (isSummer(start.t, start.lat)) return false;
  const drivingMs = sum(
    segments.filter(({ kind }) => kind === 'vehicle'),
    durationMs,
  );
  if (drivingMs > MAX_DRIVE_PER_DESCENT * sum(segments.filter(isRidden), durationMs)) return false;
  if (segments.some(isLiftRide)) return true;
  const grade = sum(runs, (run) => run.verticalM) / sum(runs, (run) => run.distanceM);
  return grade >= MIN_PISTE_GRADE && runs.some((run) => run.maxSpeedMs >= MIN_TOP_SPEED_MPS);
}
