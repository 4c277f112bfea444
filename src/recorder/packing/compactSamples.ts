// The format in which a run's samples are kept: each column as whole steps from its last value, then deflated.
import type { RideSamples } from '@ski/engine';
import { deflateSync, inflateSync } from 'fflate';
import { fromTables, toTables } from './sampleTables';
import { thinMotion } from './thinMotion';

const FORMAT = 1;
/** Steps per unit, for each column of each table. */
const STEPS = [
  // ms, 1 cm of latitude and longitude, altitude, both accuracies, speed, course, mocked
  [1, 1e7, 1e7, 100, 10, 10, 100, 10, 1],
  // ms, 1 cm of height
  [1, 1000],
  // ms, 0.005 g, 0.3 °/s, 0.06°
  [1, 20, 20, 20, 200, 200, 200, 2000, 2000, 2000, 2000],
];
const UNKNOWN = 0;
/** A safe integer takes at most this many groups of 7 bits. */
const MAX_CODE_BYTES = 8;

export function packCompactly(samples: RideSamples): Uint8Array {
  const tables = toTables({ ...samples, motion: thinMotion(samples.motion) });
  const bytes = new Uint8Array(MAX_CODE_BYTES * tables.reduce((count, table) => count + 1 + table.length, 1));
  let length = 0;
  // Arithmetic, since a time does not fit the 32 bits of a shift.
  function write(code: number): void {
    for (; code >= 128; code = Math.floor(code / 128)) bytes[length++] = (code % 128) + 128;
    bytes[length++] = code;
  }

  write(FORMAT);
  tables.forEach((table, index) => {
    const steps = STEPS[index];
    write(table.length);
    steps.forEach((stepsPerUnit, column) => {
      let last = 0;
      for (let i = column; i < table.length; i += steps.length) {
        const value = Math.round(table[i] * stepsPerUnit);
        if (Math.abs(value) < 2 ** 50) {
          write(value >= last ? 2 * (value - last) + 1 : 2 * (last - value));
          last = value;
        } else write(UNKNOWN);
      }
    });
  });
  // Sensor noise has no long repeats to search for, and the search is what takes time without a JIT.
  return deflateSync(bytes.subarray(0, length), { level: 1 });
}

export function unpackCompactly(packed: Uint8Array): RideSamples {
  const bytes = inflateSync(packed);
  let offset = 0;
  function read(): number {
    let code = 0;
    let scale = 1;
    for (; bytes[offset] >= 128; scale *= 128) code += (bytes[offset++] - 128) * scale;
    return code + bytes[offset++] * scale;
  }

  const format = read();
  if (format !== FORMAT) throw new Error(`The samples have format ${format}, and this release reads ${FORMAT}.`);
  const tables = STEPS.map((steps) => {
    const table = new Float64Array(read());
    steps.forEach((stepsPerUnit, column) => {
      let last = 0;
      for (let i = column; i < table.length; i += steps.length) {
        const code = read();
        last += code % 2 === 1 ? (code - 1) / 2 : -code / 2;
        table[i] = code === UNKNOWN ? NaN : last / stepsPerUnit;
      }
    });
    return table;
  });
  return fromTables(tables);
}
