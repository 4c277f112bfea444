// The journal's format: the numbers as they are, so that a replay sees exactly what the engine saw, at the cost of a copy.
import type { RideSamples } from '@ski/engine';
import { fromTables, toNumbers, toTables } from './sampleTables';

/** The deliveries are put end to end as they came, so what is unpacked may be out of order. */
export function packExactly(deliveries: readonly RideSamples[]): Uint8Array {
  return new Uint8Array(toNumbers(deliveries).buffer);
}

/** Throws on bytes that `packExactly` did not write. */
export function unpackExactly(bytes: Uint8Array): RideSamples {
  // A copy, because a blob need not start on an 8-byte boundary.
  return fromTables(toTables(new Float64Array(new Uint8Array(bytes).buffer)));
}
