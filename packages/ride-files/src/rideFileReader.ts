import { joinSamples, type RideSamples } from '@ski/engine';
import { MAX_RIDE_FILE_BYTES } from './limits';
import { noFacts } from './rideFacts';
import { RideFileError, checkFileSize } from './rideFileError';
import { createRideLogReader } from './rideLog/readRideLog';
import { noSamples, type SampleReader } from './sampleReader';
import { createXmlReader } from './xml/readXml';

/** Enough to tell the kind of file and to find a header under title rows. */
const HEAD_CHARS = 1 << 16;
/** UTF-16 text that is read as UTF-8 has a zero byte beside each letter. */
const UTF_16 = /^\ufffd{0,2}\0?([\t-~]\0){4}/;

function readerFor(head: string, fileBytes: number): SampleReader {
  const start = head.trimStart();
  if (start === '') throw new RideFileError('empty', 'the file is empty');
  if (UTF_16.test(start)) {
    throw new RideFileError(
      'notUtf8',
      'it is UTF-16, not UTF-8 text. Save it as UTF-8, or from a spreadsheet as CSV UTF-8',
    );
  }
  if (start.startsWith('<')) return createXmlReader(fileBytes);
  if (start.includes('\0')) {
    throw new RideFileError(
      'unknownKind',
      'not a ride file: it is not GPX, TCX, FIT, a ride log, or a zip or gzip of those',
    );
  }
  return createRideLogReader(head);
}

/** Tells a ride log, GPX or TCX by its start, and reads it. A ride log of any length takes the same memory. */
export function createTextReader(fileBytes: number): SampleReader {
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
      return [joinSamples([reader.push(head), ...reader.finish()])];
    },
    facts: () => reader?.facts() ?? noFacts(),
  };
}

/** Reads a ride log, GPX or TCX file piece by piece. Each call returns the samples that it completed. */
export function createRideFileReader(fileBytes: number): { push(text: string): RideSamples; finish(): RideSamples } {
  const { push, finish } = createTextReader(fileBytes);
  return { push, finish: () => joinSamples([...finish()]) };
}

/** Reads a whole ride log, GPX or TCX file. Throws `RideFileError`. */
export function readRideFile(text: string): RideSamples {
  checkFileSize(text.length, MAX_RIDE_FILE_BYTES);
  const reader = createRideFileReader(text.length);
  const parts: RideSamples[] = [];
  for (let at = 0; at < text.length; at += HEAD_CHARS) parts.push(reader.push(text.slice(at, at + HEAD_CHARS)));
  return joinSamples([...parts, reader.finish()]);
}
