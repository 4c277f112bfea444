import type { RideSamples } from '@ski/engine';
import type { Chunks } from './archives/bytes';
import { MAX_STREAMED_BYTES } from './limits';
import type { RideFacts } from './rideFacts';
import { checkFileSize } from './rideFileError';
import { createTextReader } from './rideFileReader';
import { hasSamples, type WholeRide } from './sampleReader';

export interface OpenRide {
  facts: RideFacts;
  /** In time order. It throws `RideFileError` where a ride log turns out to have a fault further down. */
  pieces: AsyncIterable<RideSamples>;
}

export function openWholeRide({ pieces, facts }: WholeRide): OpenRide {
  async function* read(): AsyncIterable<RideSamples> {
    yield* pieces;
  }
  return { facts, pieces: read() };
}

/** Reads as far as the first samples, by which the kind of file and its facts are known. */
export async function openTextRide(chunks: Chunks, sizeBytes: number): Promise<OpenRide> {
  checkFileSize(sizeBytes, MAX_STREAMED_BYTES);
  const reader = createTextReader(sizeBytes);

  async function* read(): AsyncGenerator<RideSamples> {
    const decoder = new TextDecoder();
    let readBytes = 0;
    for await (const chunk of chunks) {
      // A pipe or a gzip does not tell its size beforehand.
      checkFileSize((readBytes += chunk.length), MAX_STREAMED_BYTES);
      const samples = reader.push(decoder.decode(chunk, { stream: true }));
      if (hasSamples(samples)) yield samples;
    }
    yield* reader.finish();
  }

  const rest = read();
  const first = await rest.next();
  async function* pieces(): AsyncIterable<RideSamples> {
    if (!first.done) yield first.value;
    yield* rest;
  }
  return { facts: reader.facts(), pieces: pieces() };
}
