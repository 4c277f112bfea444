import type { RideSamples } from '@ski/engine';
import type { RawReadings } from '../../../modules/ride-motion';
import { createBootClock } from './bootClock';

const NS_PER_MS = 1e6;
/** Three readings at the lowest rate. Across a longer silence a sensor's value is unknown. */
const MAX_SILENCE_MS = 300;
/** How long a reading of the accelerometer waits for the other sensors, which are delivered separately. */
const MAX_WAIT_MS = 500;
const UNKNOWN = [NaN, NaN, NaN, NaN];

interface Reading {
  /** Since boot. */
  t: number;
  values: number[];
}

function readingsOf(rows: readonly number[], width: number): Reading[] {
  return Array.from({ length: rows.length / (width + 1) }, (_, index) => {
    const at = index * (width + 1);
    return { t: rows[at] / NS_PER_MS, values: rows.slice(at + 1, at + 1 + width) };
  });
}

/** Reads one sensor at the rising times of another, and forgets what it has passed. */
function valuesAt(queue: Reading[], t: number, blend: typeof mix): number[] {
  while (queue.length > 1 && queue[1].t <= t) queue.shift();
  const [before, after] = queue;
  if (before?.t === t) return before.values;
  if (!after || before.t > t || after.t - before.t > MAX_SILENCE_MS) return UNKNOWN;
  return blend(before.values, after.values, (t - before.t) / (after.t - before.t));
}

function mix(from: number[], to: number[], share: number): number[] {
  return from.map((value, index) => value + (to[index] - value) * share);
}

/** A quaternion and its negative are the same attitude, and Android switches between them. */
function mixAttitudes(from: number[], to: number[], share: number): number[] {
  const isFlipped = from.reduce((dot, value, index) => dot + value * to[index], 0) < 0;
  const mixed = mix(from, isFlipped ? to.map((value) => -value) : to, share);
  const length = Math.hypot(...mixed);
  return mixed.map((value) => value / length);
}

/** `isLast` gives up waiting. */
export type ReadingsJoiner = (raw: RawReadings, isLast?: boolean) => Pick<RideSamples, 'motion' | 'pressure'>;

/**
 * Android's sensors each keep their own times. This makes one row for each reading of the accelerometer, with the
 * rotation rate and attitude interpolated to it. Its units, signs and axes are the engine's already.
 */
export function createReadingsJoiner(): ReadingsJoiner {
  const clock = createBootClock();
  const forces: Reading[] = [];
  const rates: Reading[] = [];
  const attitudes: Reading[] = [];

  return (raw, isLast = false) => {
    const bootMs = raw.bootNs / NS_PER_MS;
    const offsetMs = clock(raw.wallMs - bootMs);
    forces.push(...readingsOf(raw.accelerometer, 3));
    rates.push(...readingsOf(raw.gyroscope, 3));
    attitudes.push(...readingsOf(raw.attitude, 4));

    const completeT = Math.min(...[rates, attitudes].map((queue) => queue[queue.length - 1]?.t ?? Infinity));
    const readyT = isLast ? Infinity : Math.max(completeT, bootMs - MAX_WAIT_MS);
    const rows = forces.splice(0, forces.filter(({ t }) => t <= readyT).length).flatMap(({ t, values }) => {
      const [rateX, rateY, rateZ] = valuesAt(rates, t, mix);
      const [x, y, z, w] = valuesAt(attitudes, t, mixAttitudes);
      return [t + offsetMs, ...values, rateX, rateY, rateZ, w, x, y, z];
    });
    return {
      motion: new Float64Array(rows),
      pressure: readingsOf(raw.pressure, 1).map(({ t, values }) => ({ t: t + offsetMs, pressureHpa: values[0] })),
    };
  };
}
