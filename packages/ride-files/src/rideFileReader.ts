import { joinSamples, type RideSamples } from '@ski/engine';
import { createGpxReader } from './gpx/readGpx';
import { RideFileError, checkFileSize } from './rideFileError';
import { createRideLogReader } from './rideLog/readRideLog';
import { noSamples, type SampleReader } from './sampleReader';

/** The largest file that `readRideFile` takes: about what one JavaScript string holds. */
export const MAX_RIDE_FILE_BYTES = 500e6;
/** Enough to tell the kind of file and to find a header under title rows. */
const HEAD_CHARS = 1 << 16;

function readerFor(head: string, fileBytes: number): SampleReader {
  const start = head.trimStart();
  if (start === '') throw new RideFileError('the file is empty');
  if (start.includes('\0')) {
    throw new RideFileError('not a ride log or GPX file: it is not UTF-8 text. From a spreadsheet, save as CSV UTF-8');
  }
  return start.startsWith('<') ? createGpxReader(head, fileBytes) : createRideLogReader(head);
}

/** Reads a ride log or GPX file piece by piece. A ride log of any length takes the same memory. */
export function createRideFileReader(fileBytes: number): SampleReader {
  let head = '';
  let reader: SampleReader | null = null;

  return {
    push(text) {
      if (reader) return reader.push(text);
      head += text;
      if (head.length < HEAD_CHARS) return noSamples();
      reader = readerFor(head, fileBytes);
      return reader.push(head);
    },
    finish() {
      if (reader) return reader.finish();
      reader = readerFor(head, fileBytes);
      return joinSamples([reader.push(head), reader.finish()]);
    },
  };
}

/** Reads a whole ride log or GPX file. Throws `RideFileError`. */
export function readRideFile(text: string): RideSamples {
  checkFileSize(text.length, MAX_RIDE_FILE_BYTES);
  const reader = createRideFileReader(text.length);
  const parts: RideSamples[] = [];
  for (let at = 0; at < text.length; at += HEAD_CHARS) parts.push(reader.push(text.slice(at, at + HEAD_CHARS)));
  return joinSamples([...parts, reader.finish()]);
}
