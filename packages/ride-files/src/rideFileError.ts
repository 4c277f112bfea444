const QUOTED_CHARS = 40;

/** A file that cannot be read. The message is one line, written to follow the file's name and a colon. */
export class RideFileError extends Error {
  override name = 'RideFileError';
}

/** A file's own text, made short and safe to show on one line. */
export function quoted(text: string): string {
  const shown = text.length > QUOTED_CHARS ? `${text.slice(0, QUOTED_CHARS)}…` : text;
  return `"${shown.replace(/[\u0000-\u001f\u007f-\u009f]/g, ' ')}"`;
}

export function checkFileSize(bytes: number, maxBytes: number, kind: string = 'file'): void {
  if (bytes > maxBytes) throw new RideFileError(`the ${kind} is larger than the limit of ${maxBytes / 1e6} MB`);
}
