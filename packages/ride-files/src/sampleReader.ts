import type { RideSamples } from '@ski/engine';

/** Reads one file whose text arrives in pieces, cut anywhere. Each call returns the samples that it completed. */
export interface SampleReader {
  push(text: string): RideSamples;
  finish(): RideSamples;
}

export function noSamples(): RideSamples {
  return { fixes: [], motion: new Float64Array(0), pressure: [] };
}
