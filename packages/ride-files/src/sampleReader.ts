import type { RideSamples } from '@ski/engine';
import type { RideFacts } from './rideFacts';

/** Reads one file whose text arrives in pieces, cut anywhere. Each call returns the samples that it completed. */
export interface SampleReader {
  push(text: string): RideSamples;
  /** In pieces, which are made as they are asked for. */
  finish(): Iterable<RideSamples>;
  /** Known once the first samples have been returned. */
  facts(): RideFacts;
}

/** A file that has been read to its end. */
export interface WholeRide {
  pieces: Iterable<RideSamples>;
  facts: RideFacts;
}

export function noSamples(): RideSamples {
  return { fixes: [], motion: new Float64Array(0), pressure: [] };
}

export function hasSamples({ fixes, motion, pressure }: RideSamples): boolean {
  return fixes.length + motion.length + pressure.length > 0;
}
