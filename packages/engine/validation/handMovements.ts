// Lays a hand's movement over a recording that has the phone's attitude.
import { quat, vec3 } from 'gl-matrix';
import { MOTION_ACC, MOTION_GYRO, MOTION_QUAT, MOTION_STRIDE, STANDARD_GRAVITY_MPS2, type RideSamples } from '../src';

export interface HandMovement {
  rateHz: number;
  swayG: number;
  /** The line of the sway, in the ground's axes or in the phone's own. */
  along: vec3;
  axes: 'ground' | 'phone';
  /** How far the phone's top tilts with the sway, as a rider leans. Negative tilts it against the sway. */
  tiltRad?: number;
  /** How far the phone twists about the vertical, fastest at the height of the sway as in a turn. */
  twistRad?: number;
}

const UP: vec3 = [0, 0, 1];
const HARD_SWAY_G = 0.8;
const ARM_REACH_M = 0.5;

/** As hard as an arm can sway a phone at a rate. */
function armSwayG(rateHz: number): number {
  return Math.min(HARD_SWAY_G, (ARM_REACH_M * (2 * Math.PI * rateHz) ** 2) / STANDARD_GRAVITY_MPS2);
}

type MovementAt = (rateHz: number) => Pick<HandMovement, 'swayG' | 'tiltRad' | 'twistRad'>;

export const HAND_MOVEMENTS = {
  'sway of 0.8 g': () => ({ swayG: HARD_SWAY_G }),
  'twist of 23°': () => ({ swayG: 0, twistRad: 0.4 }),
  'swing, tilting 20° as a rider leans': (rateHz) => ({ swayG: armSwayG(rateHz), tiltRad: 0.35 }),
  'the same, twisting in step too': (rateHz) => ({ swayG: armSwayG(rateHz), tiltRad: 0.35, twistRad: 0.2 }),
} satisfies Record<string, MovementAt>;

export function withHandMovement(samples: RideSamples, movement: HandMovement): RideSamples {
  const { rateHz, swayG, along, axes, tiltRad = 0, twistRad = 0 } = movement;
  const motion = samples.motion.slice();
  const radS = 2 * Math.PI * rateHz;
  for (let i = 0; i < motion.length; i += MOTION_STRIDE) {
    const phaseRad = (radS * (motion[i] - motion[0])) / 1000;
    const [sine, cosine] = [Math.sin(phaseRad), Math.cos(phaseRad)];
    const [w, x, y, z] = motion.subarray(i + MOTION_QUAT, i + MOTION_QUAT + 4);
    const attitude = quat.normalize([0, 0, 0, 1], [x, y, z, w]);
    const inGround = (vector: vec3): vec3 => vec3.transformQuat([0, 0, 0], vector, attitude);
    const read = (column: number): vec3 =>
      inGround([motion[i + column], motion[i + column + 1], motion[i + column + 2]]);

    const line = axes === 'phone' ? inGround(along) : along;
    const tiltAxis = vec3.cross([0, 0, 0], UP, line);
    const force = vec3.scaleAndAdd([0, 0, 0], read(MOTION_ACC), line, swayG * STANDARD_GRAVITY_MPS2 * sine);
    const rate = vec3.scaleAndAdd([0, 0, 0], read(MOTION_GYRO), tiltAxis, tiltRad * radS * cosine);
    rate[2] += twistRad * radS * sine;
    const moved = quat.setAxisAngle([0, 0, 0, 1], UP, -twistRad * cosine);
    const tiltedRad = tiltRad * vec3.length(tiltAxis) * sine;
    quat.multiply(moved, moved, quat.setAxisAngle([0, 0, 0, 1], vec3.normalize(tiltAxis, tiltAxis), tiltedRad));
    quat.multiply(moved, moved, attitude);

    const toPhone = quat.conjugate([0, 0, 0, 1], moved);
    motion.set(vec3.transformQuat(force, force, toPhone), i + MOTION_ACC);
    motion.set(vec3.transformQuat(rate, rate, toPhone), i + MOTION_GYRO);
    motion.set([moved[3], moved[0], moved[1], moved[2]], i + MOTION_QUAT);
  }
  return { ...samples, motion };
}
