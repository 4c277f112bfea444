// What a rider does on the snow other than turning.
import { STANDARD_GRAVITY_MPS2 } from '../samples';
import { ease, fade, TAU } from './maths';
import { LEG_RAD, NORTH_RAD, RIDING, ROLL_RAD, STANDING, SWAY_MPS2, UP_MPS2, YAW_RAD, type Path } from './path';
import type { Segment } from './script';
import { STEP_S } from './table';

/** A speed, and the swings of the body over each stride of both legs. */
interface Gait {
  speedMps: number;
  strideHz: number;
  legRad: number;
  yawRad: number;
  rollRad: number;
  swayMps2: number;
  bounceMps2: number;
}

export const GAITS = {
  rest: { speedMps: 0, strideHz: 0.13, legRad: 0.06, yawRad: 0.35, rollRad: 0.04, swayMps2: 0.08, bounceMps2: 0 },
  walk: { speedMps: 1.2, strideHz: 0.85, legRad: 0.4, yawRad: 0.12, rollRad: 0.06, swayMps2: 1, bounceMps2: 2.2 },
  skate: { speedMps: 3, strideHz: 0.5, legRad: 0.25, yawRad: 0.35, rollRad: 0.15, swayMps2: 2, bounceMps2: 1 },
  sidestep: { speedMps: 0.5, strideHz: 0.7, legRad: 0.2, yawRad: 0.05, rollRad: 0.15, swayMps2: 1, bounceMps2: 1.2 },
} satisfies Record<string, Gait>;

export function stride(path: Path, gait: Gait, durationS: number, verticalM = 0): void {
  if (verticalM > 0) path.face(NORTH_RAD);
  path.posture = STANDING;
  const grade = verticalM > 0 ? verticalM / (gait.speedMps * durationS) : 0;
  path.during(durationS, (elapsedS) => {
    path.step(gait.speedMps, grade);
    const phase = TAU * gait.strideHz * elapsedS;
    const strength = fade(elapsedS, durationS);
    const swing = strength * Math.sin(phase);
    path.move(LEG_RAD, gait.legRad * swing);
    path.move(YAW_RAD, gait.yawRad * strength * Math.cos(phase));
    path.move(ROLL_RAD, gait.rollRad * swing);
    path.move(SWAY_MPS2, gait.swayMps2 * swing);
    path.move(UP_MPS2, gait.bounceMps2 * strength * Math.sin(2 * phase));
  });
  path.stop();
}

export function glideFlat(path: Path, durationS: number, speedMps = 4): void {
  path.posture = RIDING;
  path.during(durationS, () => path.step(speedMps, 0));
}

const COUNTER_SLOPE_GRADE = 0.12;
const SLOWEST_COAST_MPS = 2;

/** Trades speed for height. */
export function coastUp(path: Path, verticalM: number): void {
  path.posture = RIDING;
  const { upM: footM, speedMps: entryMps } = path;
  while (path.upM < footM + verticalM) {
    const speedSquared = entryMps ** 2 - 2 * STANDARD_GRAVITY_MPS2 * (path.upM - footM);
    path.step(Math.sqrt(Math.max(SLOWEST_COAST_MPS ** 2, speedSquared)), COUNTER_SLOPE_GRADE);
  }
}

const TUMBLE = { durationS: 2.5, rollRad: 1.5, yawRad: 2.4, impactMps2: 25, impactHz: 2.8, getUpS: 3 };

export function fall(path: Path, lyingS = 8): void {
  const durationS = TUMBLE.durationS + lyingS + TUMBLE.getUpS;
  path.posture = STANDING;
  path.during(durationS, (elapsedS) => {
    path.step(0, path.grade);
    const upright = ease((durationS - elapsedS) / TUMBLE.getUpS);
    const impactMps2 = TUMBLE.impactMps2 * fade(elapsedS, TUMBLE.durationS);
    path.move(ROLL_RAD, TUMBLE.rollRad * ease(elapsedS / 0.6) * upright);
    path.move(YAW_RAD, TUMBLE.yawRad * ease(elapsedS / TUMBLE.durationS) * upright);
    path.move(UP_MPS2, impactMps2 * Math.sin(TAU * TUMBLE.impactHz * elapsedS));
    path.move(SWAY_MPS2, (impactMps2 / 2) * Math.cos(TAU * TUMBLE.impactHz * elapsedS));
  });
}

const ROTATION_S = 1.4;

export function spin(path: Path, rotations = 1): void {
  const { speedMps, grade } = path;
  const durationS = ROTATION_S * rotations;
  path.during(durationS, (elapsedS) => {
    path.step(speedMps, grade);
    path.move(YAW_RAD, TAU * rotations * ease(elapsedS / durationS));
  });
}

const SHAKE = { rateHz: 2, reachM: 0.3, mostMps2: 15, rollRad: 0.3 };
const TWIST = { rateHz: 0.4, yawRad: 0.8 };

/** Lays a hand's movement over the rows from `fromRow` on. */
export function handlePhone(path: Path, fromRow: number, { kind, rateHz }: NonNullable<Segment['handling']>): void {
  const durationS = (path.row - fromRow) * STEP_S;
  const radS = TAU * (rateHz ?? (kind === 'shake' ? SHAKE : TWIST).rateHz);
  for (let row = fromRow; row <= path.row; row++) {
    const elapsedS = (row - fromRow) * STEP_S;
    const swing = fade(elapsedS, durationS) * Math.sin(radS * elapsedS);
    if (kind === 'twist') {
      path.move(YAW_RAD, TWIST.yawRad * swing, row);
    } else {
      path.move(SWAY_MPS2, Math.min(SHAKE.mostMps2, SHAKE.reachM * radS ** 2) * swing, row);
      path.move(ROLL_RAD, SHAKE.rollRad * swing, row);
    }
  }
}
