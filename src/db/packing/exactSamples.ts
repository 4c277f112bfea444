// The journal's format: the numbers as they are, so that a replay sees exactly what the engine saw, at the cost of a copy.
import type { RideSamples } from '@ski/engine';
import { fromTables, toTables } from './sampleTables';

/** Each table follows its own length. */
export function packExactly(samples: RideSamples): Uint8Array {
  const tables = toTables(samples);
  const numbers = new Float64Array(tables.reduce((length, table) => length + 1 + table.length, 0));
  let offset = 0;
  for (const table of tables) {
    numbers[offset] = table.length;
    numbers.set(table, offset + 1);
    offset += 1 + table.length;
  }
  return new Uint8Array(numbers.buffer);
}

export function unpackExactly(bytes: Uint8Array): RideSamples {
  // A copy, because a blob need not start on an 8-byte boundary.
  const numbers = new Float64Array(new Uint8Array(bytes).buffer);
  const tables: Float64Array[] = [];
  for (let offset = 0; offset < numbers.length; offset += 1 + numbers[offset]) {
    tables.push(numbers.subarray(offset + 1, offset + 1 + numbers[offset]));
  }
  return fromTables(tables);
}
