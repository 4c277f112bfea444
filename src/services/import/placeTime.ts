import zoneAt from '@photostructure/tz-lookup';
import type { LatLon } from '@ski/contract';

/** Making a format takes far longer than using it. */
const clocks = new Map<string, Intl.DateTimeFormat>();

function clockOf(timeZone: string): Intl.DateTimeFormat {
  const [digits, parts] = ['numeric', { hour12: false, timeZone }] as const;
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      ...parts,
      year: digits,
      month: digits,
      day: digits,
      hour: digits,
      minute: digits,
    });
  clocks.set(timeZone, clock);
  return clock;
}

/** The offset of local time at a place. It is read off the local clock, since Hermes cannot format an offset itself. */
export function utcOffsetMinAtPlace({ lat, lon }: LatLon, t: number): number {
  try {
    const [month, day, year, hour, minute] = (clockOf(zoneAt(lat, lon)).format(t).match(/\d+/g) ?? []).map(Number);
    // Some runtimes write midnight as 24.
    return Date.UTC(year, month - 1, day, hour % 24, minute) / 60_000 - Math.floor(t / 60_000);
  } catch {
    // An old phone lacks the newest zones. The sun's time is near enough to give the date.
    return Math.round(lon / 15) * 60;
  }
}
