import { countUnsentChanges } from '../db/syncRuns';
import { useDbQuery } from './useDbQuery';

/** How many runs and profile edits of the current account the server has yet to hear of. */
export function useWaitingCount(): number {
  return useDbQuery(['waitingCount'], countUnsentChanges).data ?? 0;
}
