// The journal's format: the numbers as they are, so that a replay sees exactly what the engine saw, at the cost of a copy.
import type { RideSamples } from '@ski/engine';
import { fromTables, TABLE_STRIDES, toTables } from './sampleTables';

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

/** Throws on bytes that `packExactly` did not write. */
export function unpackExactly(bytes: Uint8Array): RideSamples {
  // A copy, because a blob need not start on an 8-byte boundary.
  const numbers = new Float64Array(new Uint8Array(bytes).buffer);
  let offset = 0;
  const tables = TABLE_STRIDES.map((stride) => {
    const length = numbers[offset];
    const table = numbers.subarray(offset + 1, (offset += 1 + length));
    const hasWholeRows = table.length === length && length % stride === 0;
    return hasWholeRows && table.every((value, index) => index % stride > 0 || Number.isFinite(value)) ? table : null;
  });
  const readable = tables.filter((table) => table !== null);
  if (readable.length < tables.length || offset !== numbers.length) throw new Error('A journal entry is damaged.');
  return fromTables(readable);
}
