import type { RideSamples } from '@ski/engine';
import Papa, { type ParseResult } from 'papaparse';
import { noFacts } from '../rideFacts';
import { RideFileError } from '../rideFileError';
import type { SampleReader } from '../sampleReader';
import { findHeader } from './header';
import { createPlausibilityCheck } from './plausibility';
import { createRowParser } from './rowParser';
import { createSampleCollector } from './sampleCollector';

/** A longer row means that a quotation mark was never closed. */
const MAX_ROW_CHARS = 1 << 20;

/** `head` is the start of the file, to find the header in. The whole file is then pushed, `head` included. */
export function createRideLogReader(head: string): SampleReader {
  const header = findHeader(head);
  const parser = new Papa.Parser({ delimiter: header.delimiter, newline: header.newline });
  const parseRow = createRowParser(header);
  const collector = createSampleCollector();
  const plausibility = createPlausibilityCheck();
  let charsToSkip = header.endOffset;
  let unread = '';
  let line = header.line;

  function failOnQuote(atLine: number): never {
    throw new RideFileError('damaged', 'a quotation mark is not closed, or the file is truncated', atLine);
  }

  function read(isEnd: boolean): RideSamples {
    const { data, errors, meta }: ParseResult<string[]> = parser.parse(unread, 0, !isEnd);
    // An error in the unfinished last row may be only the cut between two pieces.
    const badRow = errors.find(({ row = 0 }) => row < data.length)?.row;
    for (let i = 0; i < data.length; i++) {
      if (i === badRow) failOnQuote(line + 1);
      const row = parseRow(data[i], ++line, isEnd);
      if (row) collector.add(row);
    }
    unread = unread.slice(meta.cursor);
    if (unread.length > MAX_ROW_CHARS) failOnQuote(line + 1);
    return plausibility.pass(collector.take(), isEnd);
  }

  return {
    push(text) {
      unread += text.slice(charsToSkip);
      charsToSkip = Math.max(0, charsToSkip - text.length);
      return read(false);
    },
    finish: () => [read(true)],
    facts: noFacts,
  };
}
