// A cable carries its load along a straight line at one speed, whatever the slope. A rider keeps to neither for long.
import { STANDARD_GRAVITY_MPS2 } from '../../samples';
import { isMostlyDescent } from '../../track/trackSample';
import { REST_MS } from '../runRules';
import type { Step } from '../steps';
import type { LiftMap } from './liftMap';
import { isCarriedOn } from './stoppedRide';
import type { LineFit, Mark, Trail } from './trail';

/**
 * Recorded lifts mostly keep within `sureM` of their line, and recorded riders mostly stray by more than `noneM`. The
 * longer the window, the poorer the reception that it sees through. `weight` is for each second of a sure line, and
 * `levelWeight` of a level one. Below `leastGrade`, a short straight descent may be a beginner's.
 */
const WINDOWS = [
  { durationS: 35, sureM: 0.5, noneM: 1.6, weight: 0.5, levelWeight: 0, leastGrade: 0.2 },
  { durationS: 80, sureM: 1.2, noneM: 3.2, weight: 0.7, levelWeight: 0.3, leastGrade: 0 },
  { durationS: 160, sureM: 3, noneM: 8, weight: 1.2, levelWeight: 0.4, leastGrade: 0 },
  { durationS: 320, sureM: 12, noneM: 28, weight: 1.2, levelWeight: 0, leastGrade: 0 },
  { durationS: 480, sureM: 20, noneM: 48, weight: 1.2, levelWeight: 0, leastGrade: 0 },
];
type LineWindow = (typeof WINDOWS)[number];

/** The strays hold from this speed. A slower rider covers less ground in a window, and strays less. */
const USUAL_CABLE_MPS = 3.5;
/** A line whose end is this far out, against its usual stray, has gone on past the station. */
const END = { strays: 2.5, noiseM: 3 };
/** A rider halts often, and a cable no more than once, and once more in this time. */
const S_PER_HALT = 160;
/** For each second on no line, which speaks for snow. A doubtful line lies between this and its weight. */
export const OFF_LINE = { downhill: -0.5, elsewhere: -0.25 };
/** Fewer fixes lie on a line by chance. */
const MIN_STEPS = 4;
/** A step is on its window's line when this share of it goes that way, at a speed within this factor. */
const STEP = { alongShare: 0.8, speedSpread: 1.75 };
/** Cables slow down, and fixes are stamped late, so straying along the line counts for less than straying across it. */
const ALONG_SHARE = 1 / 3;
/** From a brisk walk to the fastest cable car. */
const SLOWEST_CABLE_MPS = 1.7;
export const FASTEST_CABLE_MPS = 13;
/** On less than this a rider comes to a stop. */
const LEAST_GLIDING_GRADE = 0.03;
/** A soft piste, and a rider who stands upright. On more than these can hold, a rider who goes straight speeds up. */
const MOST_RESISTANCE = { grade: 0.1, friction: 0.08, dragPerM: 0.007 };
/** The middle of a window lies this share of its length off an even slope when its halves differ by 6 % of grade. */
const BEND = { share: 0.015, noiseShare: 0.7 };
/** Where the receiver's course and speed are steady for this share of a short window, more stray is put down to the fixes. */
const STEADY = { share: 0.6, doubt: 1.75, longestS: 80 };
/** With this share of a window along a mapped lift, the line is that lift's, and weighs double up to `weight`. */
const MAPPED = { share: 0.75, weight: 1.5, doubt: 1.5 };

function steepestGlide(speedMps: number): number {
  const { grade, friction, dragPerM } = MOST_RESISTANCE;
  return Math.max(grade, friction + (dragPerM * speedMps * speedMps) / STANDARD_GRAVITY_MPS2);
}

/** Whether one half of the window falls so much more than the other that a rider's speed would have changed. */
function changesGrade(marks: readonly Mark[], index: number, speedMps: number): boolean {
  const [first, middle, last] = [marks[index], marks[(index + marks.length) >> 1], marks[marks.length - 1]];
  const evenM = ((last.heightM - first.heightM) * (middle.timeS - first.timeS)) / (last.timeS - first.timeS);
  const bendM = Math.abs(middle.heightM - first.heightM - evenM);
  return bendM > Math.max(last.step.to.noiseM * BEND.noiseShare, BEND.share * speedMps * (last.timeS - first.timeS));
}

/** 1 for a sure line, and 0 or less for none. `leeway` is how many times the usual stray to allow. */
function surenessOf({ acrossM, alongM, endM }: LineFit, window: LineWindow, leeway: number): number {
  if (endM > END.strays * Math.hypot(acrossM, alongM) + END.noiseM) return 0;
  // A lift that is slowed down for a passenger keeps to its line as no rider does.
  const isDeadStraight = window !== WINDOWS[0] && acrossM < WINDOWS[1].sureM;
  const strayM = (isDeadStraight ? acrossM : Math.hypot(acrossM, ALONG_SHARE * alongM)) / leeway;
  return Math.min(1, (window.noneM - strayM) / (window.noneM - window.sureM));
}

/** What the window after `index` says for a cable, for each second. Null when it is no line, 0 when it may be a cat track. */
function weighWindow(trail: Trail, index: number, window: LineWindow, map: LiftMap | null): number | null {
  const first = trail.marks[index];
  const last = trail.marks[trail.marks.length - 1];
  const durationS = last.timeS - first.timeS;
  if (last.halts - trail.marks[index + 1].halts > 1 + durationS / S_PER_HALT) return null;
  if (2 * (last.swings - first.swings) > last.courses - first.courses + 1) return null;
  const fit = trail.fitAfter(index);
  const { speedMps } = fit;
  if (!(speedMps >= SLOWEST_CABLE_MPS && speedMps <= FASTEST_CABLE_MPS)) return null;
  const fallGrade = (first.heightM - last.heightM) / (speedMps * durationS);
  const isFalling = fallGrade >= LEAST_GLIDING_GRADE;

  const isAlongLift = last.mappedS - first.mappedS >= MAPPED.share * durationS;
  const lift = isAlongLift ? map?.carrierOf(last.step, speedMps, isFalling) : null;
  // A cabin's roof spoils the fixes. Under a chair there is often a piste, so there the line must be as sure as ever.
  const hasDoubt = lift === 'cabin' ? window !== WINDOWS[0] : lift === 'open' && !isFalling;
  const isSteady = window.durationS <= STEADY.longestS && last.steadyS - first.steadyS >= STEADY.share * durationS;
  const goesOn = trail.stoppedRide !== null && isCarriedOn(trail.stoppedRide, last.step.to, speedMps);
  const doubt = Math.max(hasDoubt ? MAPPED.doubt : 1, isSteady ? STEADY.doubt : 1) * (goesOn ? MAPPED.doubt : 1);
  const sureness = surenessOf(fit, window, doubt * (isFalling ? Math.min(1, speedMps / USUAL_CABLE_MPS) : 1));
  if (!(sureness > 0)) return null;

  const offLine = isFalling ? OFF_LINE.downhill : OFF_LINE.elsewhere;
  const weighed = (weight: number): number => offLine + sureness * (weight - offLine);
  if (lift || goesOn) return weighed(Math.min(MAPPED.weight, 2 * window.weight));
  if (!isFalling) return weighed(fallGrade < -LEAST_GLIDING_GRADE ? window.weight : window.levelWeight);
  if (map?.hasNoLiftAt(last.step.to)) return null;
  const isTooSteep = fallGrade > Math.max(window.leastGrade, steepestGlide(speedMps));
  return weighed(isTooSteep || changesGrade(trail.marks, index, speedMps) ? window.weight : 0);
}

/** Pistes run beside lifts. So a descent in a silence is on a line only if the rest of that line is longer, and falls too. */
function isUnseenDescent({ from, to, riseM, durationS }: Step, first: Mark, last: Mark): boolean {
  if (to.t - from.t <= REST_MS || !isMostlyDescent(from, to)) return false;
  return 2 * durationS > last.timeS - first.timeS || last.heightM - first.heightM > riseM;
}

/** A long window hardly notices a few steps at its ends that go another way, or at another speed. */
function keepsTo(step: Step, first: Mark, last: Mark): boolean {
  const { eastM, northM, lengthM, durationS, course } = step;
  if (course === 'turning') return false;
  if (isUnseenDescent(step, first, last)) return false;
  const lineEastM = last.eastM - first.eastM;
  const lineNorthM = last.northM - first.northM;
  const lineM = Math.sqrt(lineEastM * lineEastM + lineNorthM * lineNorthM);
  const progressM = (eastM * lineEastM + northM * lineNorthM) / lineM;
  const usualM = (lineM * durationS) / (last.timeS - first.timeS);
  return (
    progressM >= STEP.alongShare * lengthM &&
    progressM * STEP.speedSpread >= usualM &&
    progressM <= STEP.speedSpread * usualM
  );
}

/** Marks the steps after `decidedT` that the newest one shows to be on a line. Returns the start of the first changed. */
export function markLines(trail: Trail, decidedT: number, map: LiftMap | null): number {
  const { marks } = trail;
  let changedT = Infinity;
  for (const window of WINDOWS) {
    const index = Math.min(trail.indexBefore(window.durationS), marks.length - 1 - MIN_STEPS);
    const weight = index < 0 ? null : weighWindow(trail, index, window, map);
    if (weight === null) continue;
    for (let i = marks.length - 1; i > index && marks[i].step.from.t >= decidedT; i--) {
      const { step } = marks[i];
      if (step.lineWeight !== null && step.lineWeight >= weight) continue;
      if (!keepsTo(step, marks[index], marks[marks.length - 1])) continue;
      step.lineWeight = weight;
      changedT = Math.min(changedT, step.from.t);
    }
  }
  return changedT;
}
