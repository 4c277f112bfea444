// Lifts and cars.
import { STANDARD_GRAVITY_MPS2 } from '../samples';
import { fade, TAU } from './maths';
import {
  distanceBetweenM,
  headingBetweenRad,
  NORTH_RAD,
  ROLL_RAD,
  SITTING,
  SOUTH_RAD,
  STANDING,
  SWAY_MPS2,
  type Path,
  type Posture,
} from './path';
import type { Lift, LiftType } from './script';
import { STEP_S } from './table';

const LIFTS: Record<LiftType, { speedMps: number; grade: number; posture: Posture }> = {
  chair: { speedMps: 4, grade: 0.3, posture: SITTING },
  gondola: { speedMps: 6, grade: 0.35, posture: SITTING },
  tram: { speedMps: 10, grade: 0.4, posture: STANDING },
  cableCar: { speedMps: 8, grade: 0.25, posture: STANDING },
  ropeTow: { speedMps: 1.2, grade: 0.25, posture: STANDING },
};
const DEFAULT_LIFT_S = 300;
const DEFAULT_VALLEY_M = 150;
const TOWER_SPACING_M = 140;
/** The cable sags between towers, so its grade varies by this share. */
const SAG_SHARE = 0.25;
const SWING_PERIOD_S = 3.6;
const MOVING_SWING_RAD = 0.015;
const STOPPED_SWING_RAD = 0.2;
const SWING_DECAY_S = 40;
/** A lift slows down this many seconds of travel before its station. */
const BRAKING_S = 4;
/** Large cabins, whose passengers stand, start and stop far more gently than a chair. */
const LARGE_CABIN_MPS2 = 0.7;
const CREEP_MPS = 0.3;
const STOPPING_M = 0.5;

function swing(path: Path, amplitudeRad: number): void {
  const angleRad = amplitudeRad * Math.sin((TAU * path.row * STEP_S) / SWING_PERIOD_S);
  path.move(ROLL_RAD, angleRad);
  // A pendulum's seat accelerates along its arc, so that the felt force stays along the hanger.
  path.move(SWAY_MPS2, -STANDARD_GRAVITY_MPS2 * angleRad);
}

export function rideLift(path: Path, lift: Lift): void {
  const { type = 'chair', to } = lift;
  const usual = LIFTS[type];
  const speedMps = lift.speedMs ?? usual.speedMps;
  const crossesValley = type === 'cableCar';
  path.stop();

  const givenM = to ? to.upM - path.upM : (lift.verticalM ?? (crossesValley ? DEFAULT_VALLEY_M : undefined));
  let lengthM = speedMps * (lift.durationS ?? DEFAULT_LIFT_S);
  if (to) lengthM = distanceBetweenM(path, to);
  else if (lift.durationS === undefined && givenM) lengthM = (Math.abs(givenM) * (crossesValley ? 2 : 1)) / usual.grade;
  const grade = givenM === undefined ? usual.grade : givenM / lengthM;
  const spans = Math.ceil(lengthM / TOWER_SPACING_M);
  const gradeAt = (share: number): number =>
    crossesValley
      ? -grade * Math.PI * Math.cos(Math.PI * share)
      : grade * (1 - SAG_SHARE * Math.sin(TAU * spans * share));

  path.face(to ? headingBetweenRad(path, to) : grade < 0 ? SOUTH_RAD : NORTH_RAD);
  path.posture = usual.posture;
  const station = { eastM: path.eastM, northM: path.northM, upM: path.upM };
  const gentlyMps = (clearM: number): number =>
    type === 'tram' || crossesValley ? Math.sqrt(2 * LARGE_CABIN_MPS2 * clearM) + CREEP_MPS : Infinity;
  const travelTo = (endM: number): void => {
    const startM = distanceBetweenM(station, path);
    for (let doneM = startM; doneM < endM - STOPPING_M; doneM = distanceBetweenM(station, path)) {
      const brakingMps = (endM - doneM) / BRAKING_S + CREEP_MPS;
      path.step(
        Math.min(speedMps, brakingMps, gentlyMps(Math.min(doneM - startM, endM - doneM))),
        gradeAt(doneM / lengthM),
      );
      swing(path, (MOVING_SWING_RAD * path.speedMps * fade(doneM, endM - STOPPING_M)) / speedMps);
    }
    path.stop();
  };

  const { stopS } = lift;
  if (stopS) {
    travelTo(lengthM / 2);
    path.during(stopS, (elapsedS) => {
      path.step(0, 0);
      swing(path, STOPPED_SWING_RAD * Math.exp(-elapsedS / SWING_DECAY_S) * fade(elapsedS, stopS));
    });
  }
  travelTo(lengthM);
}

const ROAD = { speedMps: 15, legS: 28, bendS: 7, bendMps2: 1.2 };
const HAIRPIN = { speedMps: 7, approachS: 4, durationS: 8, sweepRad: 2.9 };

export function drive(path: Path, distanceM: number, verticalM: number): void {
  path.face(SOUTH_RAD - HAIRPIN.sweepRad / 2);
  path.posture = SITTING;
  let leftM = distanceM;
  const go = (durationS: number, speedMps: number, rateAt: (elapsedS: number) => number): void =>
    path.during(durationS, (elapsedS) => {
      if (leftM <= 0) return;
      path.step(speedMps, -verticalM / distanceM, rateAt(elapsedS));
      leftM -= path.speedMps * STEP_S;
    });

  for (let side = 1; leftM > 0; side = -side) {
    const hairpinRadS = (side * HAIRPIN.sweepRad * Math.PI) / (2 * HAIRPIN.durationS);
    go(ROAD.legS, ROAD.speedMps, (s) => (ROAD.bendMps2 / ROAD.speedMps) * Math.sin((Math.PI * s) / ROAD.bendS));
    go(HAIRPIN.approachS, HAIRPIN.speedMps, () => 0);
    go(HAIRPIN.durationS, HAIRPIN.speedMps, (s) => hairpinRadS * Math.sin((Math.PI * s) / HAIRPIN.durationS));
  }
  path.stop();
}
