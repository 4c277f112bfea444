// The format in which a recording is kept: each column as whole steps from its last value, then deflated.
import { MOTION_ACC, MOTION_QUAT, MOTION_STRIDE, type MotionBatch, type RideSamples } from '@ski/engine';
import { deflateSync, inflateSync } from 'fflate';
import { fromTables, toNumbers, toTables } from './sampleTables';

const FORMAT = 1;
/** Motion at 10 Hz has half the rows and no averaging to hide the rounding, so it is rounded this much more finely. */
const SLOW_FINENESS = 10;
const SLOW_STEP_MS = 75;
const UNKNOWN = 0;
const MAX_VALUE = 2 ** 50;
/** A safe integer takes at most this many groups of 7 bits. */
const MAX_CODE_BYTES = 8;

/** Steps per unit, for each column of each table. */
function stepsFor(fineness: number): number[][] {
  // 0.02 g, 1.4 °/s and 0.1°
  const [force, rate, attitude] = [5 * fineness, 40 * fineness, 1000 * fineness];
  return [
    // ms, 1 cm of latitude, longitude and altitude, both accuracies, speed, course, flags
    [1, 1e7, 1e7, 100, 10, 10, 100, 10, 1],
    // ms, 1 cm of height
    [1, 1000],
    [1, force, force, force, rate, rate, rate, attitude, attitude, attitude, attitude],
  ];
}

function finenessFor(motion: MotionBatch): number {
  const stepMs = (MOTION_STRIDE * (motion[motion.length - MOTION_STRIDE] - motion[0])) / motion.length;
  return stepMs > SLOW_STEP_MS ? SLOW_FINENESS : 1;
}

/** The motion is to be thinned already. */
export function packCompactly(samples: RideSamples): Uint8Array {
  const tables = toTables(toNumbers([samples]));
  const [, , motion] = tables;
  const fineness = finenessFor(motion);
  const bytes = new Uint8Array(MAX_CODE_BYTES * tables.reduce((count, table) => count + 1 + table.length, 2));
  let length = 0;
  // Arithmetic, since a time does not fit the 32 bits of a shift.
  function write(code: number): void {
    for (; code >= 128; code = Math.floor(code / 128)) bytes[length++] = (code % 128) + 128;
    bytes[length++] = code;
  }

  write(FORMAT);
  write(fineness);
  stepsFor(fineness).forEach((steps, index) => {
    const table = tables[index];
    write(table.length);
    steps.forEach((stepsPerUnit, column) => {
      // Forces and rates are summed over time, so what rounding takes from one is given to the next.
      const isSummed = table === motion && column >= MOTION_ACC && column < MOTION_QUAT;
      let owed = 0;
      let last = 0;
      for (let i = column, end = table.length, stride = steps.length; i < end; i += stride) {
        const exact = table[i] * stepsPerUnit + owed;
        const value = Math.round(exact);
        if (value < MAX_VALUE && value > -MAX_VALUE) {
          write(value >= last ? 2 * (value - last) + 1 : 2 * (last - value));
          last = value;
          if (isSummed) owed = exact - value;
        } else write(UNKNOWN);
      }
    });
  });
  // Sensor noise has no long repeats to search for, and the search is what takes time without a JIT.
  return deflateSync(bytes.subarray(0, length), { level: 1 });
}

/** Fills one column of a table, and returns the offset after its codes. They are read in place, since a call for each is slow. */
function readColumn(bytes: Uint8Array, offset: number, table: Float64Array, column: number, steps: number[]): number {
  const [stride, stepsPerUnit] = [steps.length, steps[column]];
  let last = 0;
  for (let i = column, end = table.length; i < end; i += stride) {
    let code = bytes[offset++];
    const isRise = (code & 1) === 1;
    if (code >= 128) {
      code -= 128;
      let scale = 128;
      for (; bytes[offset] >= 128; scale *= 128) code += (bytes[offset++] - 128) * scale;
      code += bytes[offset++] * scale;
    }
    last += isRise ? (code - 1) / 2 : -code / 2;
    table[i] = code === UNKNOWN ? NaN : last / stepsPerUnit;
  }
  return offset;
}

export function unpackCompactly(packed: Uint8Array): RideSamples {
  const bytes = inflateSync(packed);
  let offset = 0;
  function readCount(): number {
    let count = 0;
    let scale = 1;
    for (; bytes[offset] >= 128; scale *= 128) count += (bytes[offset++] - 128) * scale;
    return count + bytes[offset++] * scale;
  }

  const format = readCount();
  if (format !== FORMAT) throw new Error(`The samples have format ${format}, and this release reads ${FORMAT}.`);
  const tables = stepsFor(readCount()).map((steps) => {
    const table = new Float64Array(readCount());
    for (const column of steps.keys()) offset = readColumn(bytes, offset, table, column, steps);
    return table;
  });
  return fromTables(tables);
}
