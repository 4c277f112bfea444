// From the rider's path to what the phone undergoes. The body's axes are forward, left and up.
import { quat, vec3 } from 'gl-matrix';
import { STANDARD_GRAVITY_MPS2 } from '../samples';
import { ease, RAD_PER_DEG } from './maths';
import {
  FALL_LINE_RAD,
  FORWARD_MPS2,
  GLIDING,
  HEADING_RAD,
  LEFT_MPS2,
  LEG_RAD,
  ROLL_RAD,
  SPEED_MPS,
  SWAY_MPS2,
  UP_MPS2,
  YAW_RAD,
} from './path';
import { randomStream, wander } from './random';
import type { Phone, Rider } from './script';
import { STEP_MS, STEP_S, Table } from './table';

/** Columns of the phone's table: specific force and rotation rate in its own axes, then its attitude as x, y, z, w. */
export const FORCE_MPS2 = 0;
export const RATE_RAD_S = 3;
export const ATTITUDE = 6;
const COLUMNS = 10;

/** Each share is how much of the skis' or legs' movement reaches the pocket. */
const POCKETS = {
  thigh: { yawShare: 0.92, yawLeadMs: 200, leanShare: 1, legShare: 1, shakeShare: 1 },
  chest: { yawShare: 0.15, yawLeadMs: 0, leanShare: 0.65, legShare: -0.35, shakeShare: 0.4 },
};
const STANCE_RAD = { ski: 0, regular: -75 * RAD_PER_DEG, goofy: 75 * RAD_PER_DEG };
/** A snowboarder's shoulders turn with the board more than a skier's do with the skis. */
const LEAST_BOARD_YAW_SHARE = 0.6;
const FLEXION_RAD_PER_G = 0.25;
/** Shaking, for each m/s of gliding. */
const CHATTER_MPS2 = 0.2;
const RATTLE_RAD = 0.0018;
const RATTLE_STEPS = 5;
/** The slow play of the legs and hips while gliding. */
const WOBBLE_RAD = 0.03;
const WOBBLE_STEPS = 25;
const SLIP = { durationS: 0.5, angleRad: 70 * RAD_PER_DEG };

function mountOf(phone: Phone, seed: number): quat {
  const random = randomStream(seed, 'mount');
  const mount: quat = [random.normal(), random.normal(), random.normal(), random.normal()];
  return phone.orientationDeg ? quat.fromEuler(mount, ...phone.orientationDeg) : quat.normalize(mount, mount);
}

/** Noise that is smooth, so that its rate of change is slow too. */
function smoothed(noise: () => number, steps: number): () => number {
  let value = 0;
  return () => (value += (noise() - value) / steps);
}

/** Fills in each row's rotation rate from the attitudes before and after it. */
function addRates(table: Table): void {
  const before: quat = [0, 0, 0, 1];
  const after: quat = [0, 0, 0, 1];
  for (let row = 0; row < table.rows; row++) {
    const first = Math.max(0, row - 1);
    const last = Math.min(table.rows - 1, row + 1);
    for (let i = 0; i < 4; i++) {
      before[i] = table.get(first, ATTITUDE + i);
      after[i] = table.get(last, ATTITUDE + i);
    }
    quat.multiply(after, quat.conjugate(before, before), after);
    for (let i = 0; i < 3; i++) table.set(row, RATE_RAD_S + i, (2 * after[i]) / ((last - first) * STEP_S));
  }
}

export function carryPhone(path: Table, rider: Rider, phone: Phone, seed: number): Table {
  const pocket = POCKETS[phone.pocket ?? 'thigh'];
  const stanceRad = STANCE_RAD[rider.stance ?? 'ski'];
  const yawShare = stanceRad === 0 ? pocket.yawShare : Math.max(pocket.yawShare, LEAST_BOARD_YAW_SHARE);
  const leadRows = pocket.yawLeadMs / STEP_MS;
  const shakeShare = pocket.shakeShare * (phone.vibration ?? 1);
  const mount = mountOf(phone, seed);
  const random = randomStream(seed, 'body');
  const [rattleX, rattleY, rattleZ] = [0, 1, 2].map(() => wander(random, RATTLE_STEPS));
  const [legWobble, yawWobble] = [0, 1].map(() => smoothed(wander(random, WOBBLE_STEPS), WOBBLE_STEPS / 2));

  const table = new Table(COLUMNS, path.rows);
  const body: quat = [0, 0, 0, 1];
  const attitude: quat = [0, 0, 0, 1];
  const previous: quat = [0, 0, 0, 1];
  const force: vec3 = [0, 0, 0];
  const lastJolt = [0, 0, 0];

  for (let row = 0; row < path.rows; row++) {
    const headingRad = path.get(row, HEADING_RAD);
    const gliding = path.get(row, GLIDING);
    const leftG = path.get(row, LEFT_MPS2) / STANDARD_GRAVITY_MPS2;
    const shake = shakeShare * gliding * path.get(row, SPEED_MPS);
    const fallLineRad = path.get(row, FALL_LINE_RAD);
    const aheadRad = path.get(Math.min(path.rows - 1, row + leadRows), HEADING_RAD);
    const twistRad = fallLineRad + yawShare * (aheadRad - fallLineRad) - headingRad + WOBBLE_RAD * yawWobble();
    const legRad = path.get(row, LEG_RAD) + gliding * (FLEXION_RAD_PER_G * leftG ** 2 + 2 * WOBBLE_RAD * legWobble());
    const leanRad = gliding * pocket.leanShare * Math.atan(leftG) - path.get(row, ROLL_RAD);

    // The body relative to the direction of travel: lean about that direction, then twist, then the leg.
    quat.identity(body);
    quat.rotateX(body, body, -leanRad + RATTLE_RAD * shake * rattleX());
    quat.rotateZ(
      body,
      body,
      gliding * (twistRad + stanceRad) + path.get(row, YAW_RAD) + RATTLE_RAD * shake * rattleZ(),
    );
    quat.rotateY(body, body, -pocket.legShare * legRad + RATTLE_RAD * shake * rattleY());
    if (phone.slipAtS !== undefined) {
      quat.rotateX(body, body, SLIP.angleRad * ease((row * STEP_S - phone.slipAtS) / SLIP.durationS));
    }

    force[0] = path.get(row, FORWARD_MPS2);
    force[1] = path.get(row, LEFT_MPS2) + path.get(row, SWAY_MPS2);
    force[2] = path.get(row, UP_MPS2) + STANDARD_GRAVITY_MPS2;
    for (let i = 0; i < 3; i++) {
      // The difference of two jolts shakes the phone without carrying it off the path.
      const jolt = CHATTER_MPS2 * Math.SQRT1_2 * shake * random.normal();
      force[i] += jolt - lastJolt[i];
      lastJolt[i] = jolt;
    }

    quat.multiply(body, body, mount);
    quat.multiply(attitude, quat.rotateZ(attitude, quat.identity(attitude), headingRad), body);
    vec3.transformQuat(force, force, quat.conjugate(body, body));
    // Both signs are the same attitude, and only the nearer one can be interpolated.
    if (quat.dot(attitude, previous) < 0) quat.scale(attitude, attitude, -1);
    quat.copy(previous, attitude);

    table.addRow();
    for (let i = 0; i < 3; i++) table.set(row, FORCE_MPS2 + i, force[i]);
    for (let i = 0; i < 4; i++) table.set(row, ATTITUDE + i, attitude[i]);
  }
  addRates(table);
  return table;
}
