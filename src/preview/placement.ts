import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import type { Db } from '../db/database';
import { runs, type Run } from '../db/schema';

type Taken = Pick<Run, 'startedAt' | 'endedAt'>;

const HOUR_MS = 3_600_000;
const FIRST_LIFT_HOUR = 9;
/** The day's first replay leaves this much room before the present, so that later ones can follow it in order. */
const ROOM_MS = 5 * HOUR_MS;
/** Kept clear around each stored run. */
const MARGIN_MS = 60_000;
/** A longer recording may run across midnight. */
const LONGEST_DAY_MS = 20 * HOUR_MS;

function freeStartOn(dayT: number, taken: readonly Taken[], durationMs: number, latestT: number): number | undefined {
  const midnightT = addDays(dayT, 1).getTime() - 1;
  const lastEndT = durationMs > LONGEST_DAY_MS ? latestT : Math.min(midnightT, latestT);
  const afterRunsT = taken
    .map(({ endedAt }) => endedAt + MARGIN_MS)
    .filter((t) => t >= dayT && t < midnightT)
    .sort((a, b) => b - a);
  const morningT = Math.max(dayT, Math.min(setHours(dayT, FIRST_LIFT_HOUR).getTime(), latestT - ROOM_MS));
  return [...afterRunsT, morningT, dayT].find(
    (startT) =>
      startT + durationMs <= lastEndT &&
      taken.every((run) => run.endedAt + MARGIN_MS <= startT || run.startedAt - MARGIN_MS >= startT + durationMs),
  );
}

/**
 * A start for a ride that ends by `latestT` and overlaps no stored run: on the day of `latestT`, after its other runs,
 * or failing that anywhere on the nearest earlier day with room.
 */
export async function findFreeStart(db: Db, durationMs: number, latestT: number): Promise<number> {
  // Deleted runs count too, since the server may still hold them.
  const taken = await db.select({ startedAt: runs.startedAt, endedAt: runs.endedAt }).from(runs);
  for (let day = startOfDay(latestT); ; day = addDays(day, -1)) {
    const startT = freeStartOn(day.getTime(), taken, durationMs, latestT);
    if (startT !== undefined) return startT;
  }
}
