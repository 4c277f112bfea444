const ISO_TIME =
  /^(\d{4})-(0\d|1[0-2])-([0-2]\d|3[01])[T ]([01]\d|2[0-4]):([0-5]\d):([0-6]\d)(?:[.,](\d+))? ?(?:Z|UTC|([+-]\d\d?(?::?\d\d)?)Z?)?$/i;
const UTC_OFFSET = /([+-])(\d\d?)(?::?(\d\d))?$/;
/** Kiribati's. */
const MAX_OFFSET_MIN = 14 * 60;

/** Of "+01", "-0700", "+05:30" or "GMT+1". */
export function parseUtcOffsetMin(text: string): number | null {
  const match = UTC_OFFSET.exec(text);
  if (!match) return null;
  const minutes = Number(match[2]) * 60 + Number(match[3] ?? 0);
  return minutes > MAX_OFFSET_MIN ? null : match[1] === '-' ? -minutes : minutes;
}

/** A time with no zone is UTC, as GPX prescribes. `Date.parse` would take it as local, and differs between runtimes. */
export function parseIsoTime(text: string): { t: number; utcOffsetMin: number | null } | null {
  const match = ISO_TIME.exec(text);
  if (!match) return null;
  const utcOffsetMin = match[8] ? parseUtcOffsetMin(match[8]) : null;
  const fractionMs = match[7] ? Math.round(Number(`0.${match[7]}`) * 1000) : 0;
  const clockT = Date.UTC(+match[1], +match[2] - 1, +match[3], +match[4], +match[5], +match[6]);
  return { t: clockT + fractionMs - (utcOffsetMin ?? 0) * 60_000, utcOffsetMin };
}
