import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { RideSamples } from '@ski/engine';
import { checkFileSize, createRideFileReader } from '@ski/ride-files';

/** A 12-hour day at 100 Hz with every digit written is about 1,000 MB. */
const MAX_STREAMED_BYTES = 2000e6;

/** The samples of a ride log or GPX file, a piece at a time. `onProgress` gets the share read, from 0 to 1. */
export async function* streamSamples(path: string, onProgress: (share: number) => void): AsyncGenerator<RideSamples> {
  const { size } = await stat(path);
  checkFileSize(size, MAX_STREAMED_BYTES);
  const reader = createRideFileReader(size);
  const stream = createReadStream(path, 'utf8');
  for await (const text of stream) {
    // A pipe has no size beforehand.
    checkFileSize(stream.bytesRead, MAX_STREAMED_BYTES);
    yield reader.push(text);
    if (size > 0) onProgress(stream.bytesRead / size);
  }
  yield reader.finish();
}
