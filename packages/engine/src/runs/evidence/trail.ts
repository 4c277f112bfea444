// The way travelled with the waits cut out, as running sums, so that a window of any length is measured at once.
import { STANDARD_GRAVITY_MPS2 } from '../../samples';
import { REST_MS } from '../runRules';
import type { Step } from '../steps';
import { countSwings, courseOf } from './course';
import { stoppedRideOf, type StoppedRide } from './stoppedRide';

/** A waxed ski on hard snow, and a rider in a crouch: the least that friction and air take. */
const LEAST_RESISTANCE = { friction: 0.03, dragPerM: 0.0025 };
/** The course is held against the direction of this many steps. */
const DIRECTION_STEPS = 4;
/** How much faster than the step before a step is believed to be. A position that leaps would seem to be speed. */
const MAX_GAIN_MPS = 3;
/** Enough for the longest window that is asked about. */
const KEPT_MARKS = 400;

/** The end of a moving step, and the totals up to there. */
export interface Mark {
  step: Step;
  timeS: number;
  eastM: number;
  northM: number;
  heightM: number;
  upAndDownM: number;
  wayM: number;
  /** The least height that a rider would have spent on friction and air. */
  spentM: number;
  halts: number;
  courses: number;
  swings: number;
  /** Time spent along a mapped lift. */
  mappedS: number;
  /** Time in which the receiver's course and speed were steady. */
  steadyS: number;
  /** Sums over all marks, for least squares: time, east, north, and their products. */
  sums: Sums;
}

type Sums = Record<
  'time' | 'east' | 'north' | 'time2' | 'east2' | 'north2' | 'timeEast' | 'timeNorth' | 'eastNorth',
  number
>;

const NO_SUMS: Sums = {
  time: 0,
  east: 0,
  north: 0,
  time2: 0,
  east2: 0,
  north2: 0,
  timeEast: 0,
  timeNorth: 0,
  eastNorth: 0,
};
const ORIGIN = {
  timeS: 0,
  eastM: 0,
  northM: 0,
  heightM: 0,
  upAndDownM: 0,
  wayM: 0,
  spentM: 0,
  halts: 0,
  courses: 0,
  swings: 0,
  mappedS: 0,
  steadyS: 0,
};

/** How far marks lie from one straight line at one speed, as root mean squares. */
export interface LineFit {
  speedMps: number;
  acrossM: number;
  alongM: number;
  /** How far the first or the last mark lies from its place on the line, whichever is further. */
  endM: number;
}

export class Trail {
  /** The first mark is where the trail starts, and its totals are all 0. */
  readonly marks: Mark[] = [];
  /** The ride down that the rider was on before the last rest, if they were on one. */
  stoppedRide: StoppedRide | null = null;

  add(step: Step): void {
    const { marks } = this;
    // After a rest the rider may be on something else, though it goes the same way.
    if (marks.length > 0 && step.from.t - marks[marks.length - 1].step.to.t >= REST_MS) {
      this.stoppedRide = stoppedRideOf(
        marks.slice(1).map((mark) => mark.step),
        step,
      );
      marks.length = 0;
    }
    if (marks.length === 0) marks.push({ step, ...ORIGIN, sums: NO_SUMS });
    if (marks.length > 2 * KEPT_MARKS) marks.splice(0, KEPT_MARKS);
    const last = marks[marks.length - 1];
    const { sums } = last;
    const timeS = last.timeS + step.durationS;
    const eastM = last.eastM + step.eastM;
    const northM = last.northM + step.northM;
    const behind = marks[Math.max(0, marks.length - DIRECTION_STEPS)];
    const { courses, swings } = countSwings(step, eastM - behind.eastM, northM - behind.northM);
    step.course = courseOf(step, courses, swings);
    const paceMps = Math.min(
      step.to.paceMps,
      step.lengthM / step.durationS,
      last.step.lengthM / last.step.durationS + MAX_GAIN_MPS,
    );
    const resistance =
      LEAST_RESISTANCE.friction + (LEAST_RESISTANCE.dragPerM * paceMps * paceMps) / STANDARD_GRAVITY_MPS2;
    marks.push({
      step,
      timeS,
      eastM,
      northM,
      heightM: last.heightM + step.riseM,
      upAndDownM: last.upAndDownM + Math.abs(step.riseM),
      wayM: last.wayM + paceMps * step.durationS,
      spentM: last.spentM + paceMps * step.durationS * resistance,
      halts: last.halts + (step === last.step || step.from === last.step.to ? 0 : 1),
      courses: last.courses + courses,
      swings: last.swings + swings,
      mappedS: last.mappedS + (step.lifts.length > 0 ? step.durationS : 0),
      steadyS: last.steadyS + (step.course === 'steady' ? step.durationS : 0),
      sums: {
        time: sums.time + timeS,
        east: sums.east + eastM,
        north: sums.north + northM,
        time2: sums.time2 + timeS * timeS,
        east2: sums.east2 + eastM * eastM,
        north2: sums.north2 + northM * northM,
        timeEast: sums.timeEast + timeS * eastM,
        timeNorth: sums.timeNorth + timeS * northM,
        eastNorth: sums.eastNorth + eastM * northM,
      },
    });
  }

  /** The index of the last mark that is at least `durationS` behind the newest, or -1. */
  indexBefore(durationS: number): number {
    const { marks } = this;
    const untilS = marks[marks.length - 1].timeS - durationS;
    let low = 0;
    for (let high = marks.length; low < high;) {
      const middle = (low + high) >>> 1;
      if (marks[middle].timeS <= untilS) low = middle + 1;
      else high = middle;
    }
    return low - 1;
  }

  /** Fits the marks after `index`. */
  fitAfter(index: number): LineFit {
    const count = this.marks.length - 1 - index;
    const from = this.marks[index].sums;
    const to = this.marks[index + count].sums;
    const time = to.time - from.time;
    const east = to.east - from.east;
    const north = to.north - from.north;
    const time2 = to.time2 - from.time2 - (time * time) / count;
    const eastMps = (to.timeEast - from.timeEast - (time * east) / count) / time2;
    const northMps = (to.timeNorth - from.timeNorth - (time * north) / count) / time2;
    // What the line leaves over, and then its part across the direction of travel.
    const east2 = to.east2 - from.east2 - (east * east) / count - eastMps * eastMps * time2;
    const north2 = to.north2 - from.north2 - (north * north) / count - northMps * northMps * time2;
    const eastNorth = to.eastNorth - from.eastNorth - (east * north) / count - eastMps * northMps * time2;
    const speed2 = eastMps * eastMps + northMps * northMps;
    const across2 =
      (east2 * northMps * northMps + north2 * eastMps * eastMps - 2 * eastNorth * eastMps * northMps) / speed2;
    let end2 = 0;
    // The first mark and the last.
    for (let i = index + 1; i <= index + count; i += count - 1 || 1) {
      const { timeS, eastM, northM } = this.marks[i];
      const sinceMeanS = timeS - time / count;
      const offEastM = eastM - east / count - eastMps * sinceMeanS;
      const offNorthM = northM - north / count - northMps * sinceMeanS;
      end2 = Math.max(end2, offEastM * offEastM + offNorthM * offNorthM);
    }
    return {
      endM: Math.sqrt(end2),
      speedMps: Math.sqrt(speed2),
      acrossM: Math.sqrt(Math.max(0, across2) / count),
      alongM: Math.sqrt(Math.max(0, east2 + north2 - across2) / count),
    };
  }
}
