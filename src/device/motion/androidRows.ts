import { MOTION_STRIDE, type Fix, type RideSamples } from '@ski/engine';
import type { RawReadings } from '../../../modules/ride-motion';
import { createBootClock } from './bootClock';

// Metro reads an import through a getter, which is too slow for a loop over every sample.
const STRIDE = MOTION_STRIDE;
const NS_PER_MS = 1e6;
/** Three readings at the lowest rate. Across a longer silence a sensor's value is unknown. */
const MAX_SILENCE_NS = 300 * NS_PER_MS;
/** How long a reading of the accelerometer waits for the other sensors, which are delivered separately. */
const MAX_WAIT_NS = 500 * NS_PER_MS;
const FIX_VALUE_COUNT = 9;
const UNKNOWN = [NaN, NaN, NaN, NaN, NaN];

/** Nanoseconds since boot, and then the values. */
type Reading = number[];

function enqueue(queue: Reading[], rows: readonly number[], valueCount: number): Reading[] {
  for (let at = 0; at < rows.length; at += 1 + valueCount) queue.push(rows.slice(at, at + 1 + valueCount));
  return queue;
}

/** Reads one sensor at the rising times of another, and forgets what it has passed. */
function readingAt(queue: Reading[], timeNs: number, blend: typeof mix): Reading {
  while (queue.length > 1 && queue[1][0] <= timeNs) queue.shift();
  const before = queue[0];
  const after = queue[1];
  if (before?.[0] === timeNs) return before;
  if (!after || before[0] > timeNs || after[0] - before[0] > MAX_SILENCE_NS) return UNKNOWN;
  const share = (timeNs - before[0]) / (after[0] - before[0]);
  return blend(before, 1 - share, after, share);
}

function mix(a: Reading, aShare: number, b: Reading, bShare: number): Reading {
  const mixed = [NaN, 0, 0, 0, 0];
  for (let i = 1; i < a.length; i++) mixed[i] = aShare * a[i] + bShare * b[i];
  return mixed;
}

/** A quaternion and its negative are the same attitude, and Android switches between them. */
function mixAttitudes(a: Reading, aShare: number, b: Reading, bShare: number): Reading {
  const dot = a[1] * b[1] + a[2] * b[2] + a[3] * b[3] + a[4] * b[4];
  const length = Math.sqrt(aShare * aShare + bShare * bShare + 2 * aShare * bShare * Math.abs(dot));
  return mix(a, aShare / length, b, (dot < 0 ? -bShare : bShare) / length);
}

function unlessNaN(value: number): number | null {
  return Number.isNaN(value) ? null : value;
}

/** A fix has the sensors' clock too, so it lines up with them whatever time the phone shows. */
function fixOf(
  [timeNs, , lat, lon, altM, hAccM, vAccM, speedMps, courseDeg, isMocked]: Reading,
  offsetMs: number,
): Fix {
  return {
    t: Math.round(timeNs / NS_PER_MS + offsetMs),
    lat,
    lon,
    altM: unlessNaN(altM),
    hAccM: unlessNaN(hAccM),
    vAccM: unlessNaN(vAccM),
    speedMs: unlessNaN(speedMps),
    courseDeg: unlessNaN(courseDeg),
    ...(isMocked === 1 && { mocked: true }),
  };
}

/** `isLast` gives up waiting. `satelliteTs` has the satellites' time of each fix. */
type ReadingsJoiner = (raw: RawReadings, isLast?: boolean) => RideSamples & { satelliteTs: number[] };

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
    const offsetMs = clock(raw.wallMs - raw.bootNs / NS_PER_MS);
    enqueue(forces, raw.accelerometer, 3);
    enqueue(rates, raw.gyroscope, 3);
    enqueue(attitudes, raw.attitude, 4);

    const completeNs = Math.min(...[rates, attitudes].map((queue) => queue[queue.length - 1]?.[0] ?? Infinity));
    const readyNs = isLast ? Infinity : Math.max(completeNs, raw.bootNs - MAX_WAIT_NS);
    const ready = forces.splice(0, forces.filter((force) => force[0] <= readyNs).length);
    const motion = new Float64Array(ready.length * STRIDE);
    ready.forEach((force, index) => {
      const rate = readingAt(rates, force[0], mix);
      // Android puts w last.
      const attitude = readingAt(attitudes, force[0], mixAttitudes);
      const t = force[0] / NS_PER_MS + offsetMs;
      motion.set(
        [
          t,
          force[1],
          force[2],
          force[3],
          rate[1],
          rate[2],
          rate[3],
          attitude[4],
          attitude[1],
          attitude[2],
          attitude[3],
        ],
        index * STRIDE,
      );
    });
    const pressure = enqueue([], raw.pressure, 1).map(([timeNs, pressureHpa]) => ({
      t: timeNs / NS_PER_MS + offsetMs,
      pressureHpa,
    }));
    const fixRows = enqueue([], raw.fixes, FIX_VALUE_COUNT);
    const fixes = fixRows.map((row) => fixOf(row, offsetMs));
    return { fixes, motion, pressure, satelliteTs: fixRows.map(([, satelliteT]) => satelliteT) };
  };
}
