import { quat } from 'gl-matrix';
import { MOTION_ACC, MOTION_GYRO, MOTION_QUAT, MOTION_STRIDE, type MotionBatch } from '../samples';
import { ATTITUDE, FORCE_MPS2, RATE_RAD_S } from './body';
import { RAD_PER_DEG, TAU } from './maths';
import { randomStream } from './random';
import type { Sensors, Span } from './script';
import type { Table } from './table';

const ACC_NOISE_MPS2 = 0.03;
const GYRO_NOISE_RAD_S = 0.003;
const USUAL_GYRO_BIAS_DEG_S = 0.1;
/** The phone's own attitude is tilted by a slowly changing error, and its heading drifts. */
const TILT_ERROR_RAD = 1 * RAD_PER_DEG;
const TILT_ERROR_PERIOD_MS = 23_000;
const HEADING_DRIFT_RAD_PER_MS = (0.05 * RAD_PER_DEG) / 1000;

export function isWithin(spans: readonly Span[] | undefined, elapsedMs: number): boolean {
  return spans !== undefined && spans.some(({ fromS, toS }) => elapsedMs >= fromS * 1000 && elapsedMs < toS * 1000);
}

function sampleTimesMs(durationMs: number, sensors: Sensors, seed: number): number[] {
  const { rateHz = 50, rateChange, jitterMs = 0, lostShare = 0 } = sensors;
  const random = randomStream(seed, 'timing');
  const timesMs: number[] = [];
  for (let dueMs = 0; dueMs <= durationMs;) {
    const elapsedMs = Math.round(dueMs + random.between(-jitterMs, jitterMs));
    const isLost = random.between(0, 1) < lostShare || isWithin(sensors.motionGaps, elapsedMs);
    if (!isLost && elapsedMs >= 0 && elapsedMs <= durationMs) timesMs.push(elapsedMs);
    dueMs += 1000 / (rateChange && dueMs >= rateChange.atS * 1000 ? rateChange.rateHz : rateHz);
  }
  return timesMs;
}

/** Reads at instants, with no filter, so that at low rates the shaking folds into the signal as on real phones. */
export function senseMotion(phone: Table, startT: number, sensors: Sensors, seed: number): MotionBatch {
  const { hasGyroscope = true, hasAttitude = hasGyroscope, gyroBiasDegS = USUAL_GYRO_BIAS_DEG_S } = sensors;
  const random = randomStream(seed, 'motion');
  const biasDirection = [random.normal(), random.normal(), random.normal()];
  const biasRadS = biasDirection.map((part) => (part / Math.hypot(...biasDirection)) * gyroBiasDegS * RAD_PER_DEG);
  const headingOriginRad = random.between(0, TAU);
  const timesMs = sampleTimesMs(phone.durationMs, sensors, seed);
  const motion = new Float64Array(timesMs.length * MOTION_STRIDE).fill(NaN);
  const attitude: quat = [0, 0, 0, 1];
  const error: quat = [0, 0, 0, 1];

  timesMs.forEach((elapsedMs, index) => {
    const offset = index * MOTION_STRIDE;
    motion[offset] = startT + elapsedMs;
    for (let i = 0; i < 3; i++) {
      motion[offset + MOTION_ACC + i] = phone.at(elapsedMs, FORCE_MPS2 + i) + ACC_NOISE_MPS2 * random.normal();
      const rateRadS = phone.at(elapsedMs, RATE_RAD_S + i) + biasRadS[i] + GYRO_NOISE_RAD_S * random.normal();
      if (hasGyroscope) motion[offset + MOTION_GYRO + i] = rateRadS;
    }
    if (!hasAttitude) return;
    for (let i = 0; i < 4; i++) attitude[i] = phone.at(elapsedMs, ATTITUDE + i);
    quat.rotateZ(error, quat.identity(error), headingOriginRad + HEADING_DRIFT_RAD_PER_MS * elapsedMs);
    quat.rotateX(error, error, TILT_ERROR_RAD * Math.sin((TAU * elapsedMs) / TILT_ERROR_PERIOD_MS));
    quat.normalize(attitude, quat.multiply(attitude, error, attitude));
    motion[offset + MOTION_QUAT] = attitude[3];
    for (let i = 0; i < 3; i++) motion[offset + MOTION_QUAT + 1 + i] = attitude[i];
  });
  return motion;
}
