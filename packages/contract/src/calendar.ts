import { format } from 'date-fns/format';

const SEASON_FIRST_MONTH = 7;

/** The local date at `t`, as YYYY-MM-DD. Without an offset, local means this machine's zone. */
export function dayKeyAt(t: number, utcOffsetMin: number | null = null): string {
  if (utcOffsetMin === null) return format(t, 'yyyy-MM-dd');
  return new Date(t + utcOffsetMin * 60_000).toISOString().slice(0, 10);
}

/** How far this machine's zone is ahead of UTC at `t`. */
export function utcOffsetMinAt(t: number): number {
  return 0 - new Date(t).getTimezoneOffset();
}

function seasonKeyFrom(firstYear: number): string {
  return `${firstYear}/${String((firstYear + 1) % 100).padStart(2, '0')}`;
}

/** The season of a day, such as "2024/25". A season runs from 1 July to 30 June. */
export function seasonKeyOf(dayKey: string): string {
  const [year, month] = dayKey.split('-').map(Number);
  return seasonKeyFrom(month >= SEASON_FIRST_MONTH ? year : year - 1);
}

export function previousSeasonKey(seasonKey: string): string {
  return seasonKeyFrom(parseInt(seasonKey, 10) - 1);
}

/** A season's first and last day, both included. */
export function seasonDays(seasonKey: string): { firstDayKey: string; lastDayKey: string } {
  const firstYear = parseInt(seasonKey, 10);
  return { firstDayKey: `${firstYear}-07-01`, lastDayKey: `${firstYear + 1}-06-30` };
}
