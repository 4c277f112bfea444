// Short turns hardly leave the fall line, but they swing the course for most of the time.
import { eastOfM, northOfM, RAD_PER_DEG } from '../../track/geo';
import type { Step } from '../steps';

const MAX_SWING_DEG = { receiver: 8, betweenFixes: 12 };
/** Fixes further apart than this do not show single turns. */
const MAX_FIX_STEP_MS = 2500;

function degreesApart(firstDeg: number, secondDeg: number): number {
  return Math.abs(((firstDeg - secondDeg + 540) % 360) - 180);
}

/** How many courses a step has, and how many are off the direction given. Nobody turns uphill, so a climb has none. */
export function countSwings(
  { samples, riseM }: Step,
  eastM: number,
  northM: number,
): { courses: number; swings: number } {
  const count = { courses: 0, swings: 0 };
  if (riseM > 0) return count;
  const degPerRad = 1 / RAD_PER_DEG;
  const lineDeg = Math.atan2(eastM, northM) * degPerRad;
  for (let i = 1; i < samples.length; i++) {
    const before = samples[i - 1];
    const sample = samples[i];
    if (sample.courseDeg === null && sample.t - before.t > MAX_FIX_STEP_MS) continue;
    const courseDeg = sample.courseDeg ?? Math.atan2(eastOfM(before, sample), northOfM(before, sample)) * degPerRad;
    const offDeg = degreesApart(courseDeg, lineDeg);
    count.courses++;
    if (offDeg > (sample.courseDeg === null ? MAX_SWING_DEG.betweenFixes : MAX_SWING_DEG.receiver)) count.swings++;
  }
  return count;
}

/** How far course and speed may change within a steady step. */
const STEADY = { courseDeg: 6, speedShare: 0.1 };

/** A course that holds through a step is no turn, even where it is off the direction of the noisy positions. */
function holdsCourse({ from: { courseDeg }, samples }: Step): boolean {
  if (courseDeg === null || samples.length < 3) return false;
  return samples.every(
    (sample) => sample.courseDeg !== null && degreesApart(sample.courseDeg, courseDeg) <= STEADY.courseDeg,
  );
}

function holdsSpeed({ from: { speedMs }, samples }: Step): boolean {
  if (speedMs === null) return false;
  return samples.every(
    (sample) => sample.speedMs !== null && Math.abs(sample.speedMs - speedMs) <= STEADY.speedShare * speedMs,
  );
}

/** Slower than this, a receiver's course is mostly noise. */
const SURE_COURSE_MPS = 3;

/** A receiver's course and speed stay true when poor reception makes its positions wander. */
export function courseOf(step: Step, courses: number, swings: number): Step['course'] {
  if (courses === 0 || step.to.courseDeg === null) return null;
  if (holdsCourse(step)) return holdsSpeed(step) ? 'steady' : null;
  const isSwinging = step.to.paceMps >= SURE_COURSE_MPS && swings > 1 && 2 * swings > courses;
  return isSwinging ? 'turning' : null;
}
