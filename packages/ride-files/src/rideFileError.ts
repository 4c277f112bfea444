const QUOTED_CHARS = 40;

/** Why a file is refused. The app has a translated sentence for each. */
export type RefusalCode =
  | 'empty'
  | 'unknownKind'
  | 'notUtf8'
  | 'workbook'
  | 'damaged'
  | 'locked'
  | 'noRides'
  | 'tooLarge'
  | 'tooManyEntries'
  | 'tooDeep'
  | 'noTrack'
  | 'noTimes'
  | 'noHeights'
  | 'twoRiders'
  | 'badPoints'
  | 'badHeader'
  | 'badRow'
  | 'badTime'
  | 'notInTimeOrder'
  | 'accelerationUnit';

/** A file that cannot be read. The message is one line of English, written to follow the file's name and a colon. */
export class RideFileError extends Error {
  override name = 'RideFileError';
  readonly code: RefusalCode;
  /** Counted from 1. Null where no one line is at fault. */
  readonly line: number | null;

  constructor(code: RefusalCode, cause: string, line: number | null = null) {
    super(line === null ? cause : `line ${line}: ${cause}`);
    this.code = code;
    this.line = line;
  }

  /** The file was never meant as a ride, as opposed to a ride with a fault. */
  get isOtherKindOfFile(): boolean {
    return ['empty', 'unknownKind', 'workbook', 'noRides'].includes(this.code);
  }
}

/** A file's own text, made safe to show on one line. */
export function printable(text: string): string {
  return text.replace(/[\u0000-\u001f\u007f-\u009f]/g, ' ');
}

export function quoted(text: string): string {
  return `"${printable(text.length > QUOTED_CHARS ? `${text.slice(0, QUOTED_CHARS)}…` : text)}"`;
}

export function checkFileSize(bytes: number, maxBytes: number, kind: string = 'file'): void {
  if (bytes > maxBytes) {
    throw new RideFileError('tooLarge', `the ${kind} is larger than the limit of ${Math.round(maxBytes / 1e6)} MB`);
  }
}

export function noHeights(format: string): RideFileError {
  return new RideFileError(
    'noHeights',
    `the ${format} has no elevations, which runs need: every height is missing or 0`,
  );
}
