import Papa from 'papaparse';
import { RideFileError } from '../rideFileError';
import { ACC, COLUMN_NAMES, GYRO, POSITION, QUAT, type ColumnName } from './columns';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_LINES = 50;
const COLUMN_GROUPS: ColumnName[][] = [ACC, GYRO, QUAT, [...POSITION, 'alt_m']];

export interface Header {
  /** Counted from 1. */
  line: number;
  /** Where the line after the header starts in the file's text. */
  endOffset: number;
  delimiter: string;
  newline: '\n' | '\r';
  /** One for each cell, without those left empty at the end. */
  names: string[];
}

/** "Time MS" and " time_ms " are both `time_ms`. */
export function toColumnName(cell: string): string {
  return cell.replace(/"/g, '').trim().toLowerCase().replace(/[ -]+/g, '_');
}

function checkColumns(names: string[]): void {
  const has = (name: string): boolean => names.includes(name);
  const repeated = COLUMN_NAMES.find((name) => names.indexOf(name) !== names.lastIndexOf(name));
  if (repeated) throw new RideFileError('badHeader', `the header has the column ${repeated} twice`);
  for (const group of COLUMN_GROUPS) {
    const missing = group.filter((name) => !has(name));
    if (missing.length > 0 && missing.length < group.length) {
      throw new RideFileError(
        'badHeader',
        `the header has ${group.filter(has).join(', ')} but lacks ${missing.join(', ')}`,
      );
    }
  }
  if (!has('acc_x') && !has('lat')) {
    throw new RideFileError('badHeader', 'the header has neither lat, lon, alt_m nor acc_x, acc_y, acc_z');
  }
  if (!has('acc_x') && (has('gyro_x') || has('quat_w'))) {
    throw new RideFileError('badHeader', 'the header has motion columns but lacks acc_x, acc_y, acc_z');
  }
}

/** Finds the first line with a `time_ms` cell beside others. The separator that shows it is the file's separator. */
export function findHeader(head: string): Header {
  // With CRLF, the CR is padding of the last cell, so a file may mix the two endings.
  const newline = head.includes('\n') ? '\n' : '\r';
  let endOffset = 0;
  for (const [index, text] of head.split(newline, MAX_TITLE_LINES + 1).entries()) {
    endOffset += text.length + 1;
    for (const delimiter of DELIMITERS) {
      const names = (Papa.parse<string[]>(text.trimEnd(), { delimiter, newline }).data[0] ?? []).map(toColumnName);
      if (names.length < 2 || !names.includes('time_ms')) continue;
      while (names[names.length - 1] === '') names.pop();
      checkColumns(names);
      return { line: index + 1, endOffset, delimiter, newline, names };
    }
  }
  throw new RideFileError(
    'unknownKind',
    'not a ride file: it is not GPX, TCX, FIT or a zip, and no header row has a time_ms column',
  );
}
