import { getCoaching, type RunCoaching } from '../../db/coaching';
import type { Run } from '../../db/schema';
import { useDbQuery } from '../../hooks/useDbQuery';

/** Null until it has loaded. It reads a whole season, so the result at the top of the screen does not wait for it. */
export function useCoaching(run: Run): RunCoaching | null {
  return useDbQuery(['coaching', run.id, run.equipment], (db) => getCoaching(db, run)).data ?? null;
}
