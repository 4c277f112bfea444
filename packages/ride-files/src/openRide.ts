import { sliceSamples, type RideSamples } from '@ski/engine';
import type { Chunks } from './archives/bytes';
import { MAX_STREAMED_BYTES } from './limits';
import type { RideFacts } from './rideFacts';
import { checkFileSize } from './rideFileError';
import { createRideFileReader } from './rideFileReader';
import { hasSamples, type WholeRide } from './sampleReader';

/** About an hour: few enough for a phone to work through between two frames of a progress bar. */
const FIXES_IN_PIECE = 4000;

export interface OpenRide {
  facts: RideFacts;
  /** In time order. It throws `RideFileError` where a ride log turns out to have a fault further down. */
  pieces: AsyncIterable<RideSamples>;
}

function* inPieces(samples: RideSamples): Iterable<RideSamples> {
  const { fixes } = samples;
  if (fixes.length <= FIXES_IN_PIECE) return yield samples;
  const others = { ...samples, fixes: [] };
  for (let at = 0; at < fixes.length; at += FIXES_IN_PIECE) {
    const untilT = fixes[at + FIXES_IN_PIECE]?.t ?? Infinity;
    yield {
      ...sliceSamples(others, at === 0 ? -Infinity : fixes[at].t, untilT),
      fixes: fixes.slice(at, at + FIXES_IN_PIECE),
    };
  }
}

export function openWholeRide({ samples, facts }: WholeRide): OpenRide {
  async function* pieces(): AsyncIterable<RideSamples> {
    yield* inPieces(samples);
  }
  return { facts, pieces: pieces() };
}

/** Reads as far as the first samples, by which the kind of file and its facts are known. */
export async function openTextRide(chunks: Chunks, sizeBytes: number): Promise<OpenRide> {
  checkFileSize(sizeBytes, MAX_STREAMED_BYTES);
  const reader = createRideFileReader(sizeBytes);

  async function* read(): AsyncGenerator<RideSamples> {
    const decoder = new TextDecoder();
    let readBytes = 0;
    for await (const chunk of chunks) {
      // A pipe or a gzip does not tell its size beforehand.
      checkFileSize((readBytes += chunk.length), MAX_STREAMED_BYTES);
      const samples = reader.push(decoder.decode(chunk, { stream: true }));
      if (hasSamples(samples)) yield samples;
    }
    yield* inPieces(reader.finish());
  }

  const rest = read();
  const first = await rest.next();
  async function* pieces(): AsyncIterable<RideSamples> {
    if (!first.done) yield first.value;
    yield* rest;
  }
  return { facts: reader.facts(), pieces: pieces() };
}
