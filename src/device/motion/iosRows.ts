import type { MotionBatch } from '@ski/engine';
import type { DeviceMotionMeasurement } from 'expo-sensors';

const RAD_PER_DEG = Math.PI / 180;

/** Since boot. */
export function sensorTimeMs(reading: DeviceMotionMeasurement): number {
  return reading.accelerationIncludingGravity.timestamp * 1000;
}

/** Core Motion turns the device by yaw about z, then pitch about its x, then roll about its y. */
function attitudeOf({ alpha: yaw, beta: pitch, gamma: roll }: DeviceMotionMeasurement['rotation']): number[] {
  const [cx, cy, cz] = [Math.cos(pitch / 2), Math.cos(roll / 2), Math.cos(yaw / 2)];
  const [sx, sy, sz] = [Math.sin(pitch / 2), Math.sin(roll / 2), Math.sin(yaw / 2)];
  return [
    cx * cy * cz - sx * sy * sz,
    sx * cy * cz - cx * sy * sz,
    cx * sy * cz + sx * cy * sz,
    cx * cy * sz + sx * sy * cz,
  ];
}

function rowOf(reading: DeviceMotionMeasurement, offsetMs: number): number[] {
  // iOS reports the opposite of specific force, and calls the rate about x gamma and that about z alpha.
  const { x, y, z } = reading.accelerationIncludingGravity;
  const { alpha = NaN, beta = NaN, gamma = NaN } = reading.rotationRate ?? {};
  const rate = [gamma * RAD_PER_DEG, beta * RAD_PER_DEG, alpha * RAD_PER_DEG];
  return [sensorTimeMs(reading) + offsetMs, -x, -y, -z, ...rate, ...attitudeOf(reading.rotation)];
}

/** Readings come from a concurrent queue, so they are put in order first. */
export function iosMotionBatch(readings: readonly DeviceMotionMeasurement[], offsetMs: number): MotionBatch {
  const inOrder = [...readings].sort((a, b) => sensorTimeMs(a) - sensorTimeMs(b));
  return new Float64Array(inOrder.flatMap((reading) => rowOf(reading, offsetMs)));
}
