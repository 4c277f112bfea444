import { MOTION_STRIDE, type MotionBatch } from '@ski/engine';
import type { DeviceMotionMeasurement } from 'expo-sensors';

// Metro reads an import through a getter, which is too slow for a loop over every sample.
const STRIDE = MOTION_STRIDE;
const RAD_PER_DEG = Math.PI / 180;

/** Since boot. */
export function sensorTimeMs(reading: DeviceMotionMeasurement): number {
  return reading.accelerationIncludingGravity.timestamp * 1000;
}

function rowOf(reading: DeviceMotionMeasurement, offsetMs: number): number[] {
  const { accelerationIncludingGravity: force, rotationRate: rate, rotation } = reading;
  // Core Motion turns the device by yaw (alpha) about z, then pitch (beta) about its x, then roll (gamma) about its y.
  const cosPitch = Math.cos(rotation.beta / 2);
  const sinPitch = Math.sin(rotation.beta / 2);
  const cosRoll = Math.cos(rotation.gamma / 2);
  const sinRoll = Math.sin(rotation.gamma / 2);
  const cosYaw = Math.cos(rotation.alpha / 2);
  const sinYaw = Math.sin(rotation.alpha / 2);
  return [
    sensorTimeMs(reading) + offsetMs,
    // iOS reports the opposite of specific force, and calls the rate about x gamma and that about z alpha.
    -force.x,
    -force.y,
    -force.z,
    (rate?.gamma ?? NaN) * RAD_PER_DEG,
    (rate?.beta ?? NaN) * RAD_PER_DEG,
    (rate?.alpha ?? NaN) * RAD_PER_DEG,
    cosPitch * cosRoll * cosYaw - sinPitch * sinRoll * sinYaw,
    sinPitch * cosRoll * cosYaw - cosPitch * sinRoll * sinYaw,
    cosPitch * sinRoll * cosYaw + sinPitch * cosRoll * sinYaw,
    cosPitch * cosRoll * sinYaw + sinPitch * sinRoll * cosYaw,
  ];
}

/** Readings come from a concurrent queue, so they are put in order first. */
export function iosMotionBatch(readings: readonly DeviceMotionMeasurement[], offsetMs: number): MotionBatch {
  const rows = readings.map((reading) => rowOf(reading, offsetMs)).sort((a, b) => a[0] - b[0]);
  const motion = new Float64Array(rows.length * STRIDE);
  rows.forEach((row, index) => motion.set(row, index * STRIDE));
  return motion;
}
