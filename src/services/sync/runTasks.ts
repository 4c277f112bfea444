import { digestOfRuns } from '@ski/contract';
import type { Database } from '../../db/database';
import { getSignedInAccount } from '../../db/syncAccounts';
import { applyRunChanges } from '../../db/syncChanges';
import { listLostDeletions, listSyncedRuns, repairAgainst } from '../../db/syncRepairs';
import { applyUploadResult, getUpload, purgeRun, type UploadOutcome } from '../../db/syncRuns';
import type { AccountSession } from '../accountSession';
import { isApiError } from '../ridersApiError';

type RunTask = (accountId: string, runId: string) => Promise<void>;

/** Retrying by the minute would not make room, and the rider would never learn what is wrong. */
function rejectIfTooLarge(error: unknown): UploadOutcome {
  if (isApiError(error, 'tooLarge')) return { status: 'rejected', reason: 'tooLarge' };
  throw error;
}

/** Each task is safe to repeat, and reads its run afresh: the rider may have changed it since it was queued. */
export function createRunTasks(
  database: Database,
  { callAs }: AccountSession,
): Record<'upload' | 'delete' | 'pull', RunTask> {
  async function fetchChanges(accountId: string): Promise<void> {
    for (;;) {
      const account = await database.read((db) => getSignedInAccount(db, accountId));
      if (!account) return;
      const changes = await callAs(accountId, (api) => api.getRunChanges(account.runCursor));
      if (changes.cursor === account.runCursor) return;
      await database.write((db) => applyRunChanges(db, accountId, changes));
      if (!changes.hasMore) return;
    }
  }

  /** A cursor cannot show what the server has lost, so the two sides also compare what they hold. */
  async function repair(accountId: string): Promise<void> {
    if (!(await database.read((db) => getSignedInAccount(db, accountId)))) return;
    const digest = digestOfRuns(await database.read((db) => listSyncedRuns(db, accountId)));
    const index = await callAs(accountId, (api) => api.compareRuns(digest));
    if (!index) return;
    // Deletions go first, or a run that goes up again could be rejected for overlapping one of them.
    const lostDeletions = await database.read((db) => listLostDeletions(db, accountId, index));
    for (const runId of lostDeletions) await callAs(accountId, (api) => api.deleteRun(runId));
    const kept = index.filter(({ id }) => !lostDeletions.includes(id));
    await database.write((db) => repairAgainst(db, accountId, kept));
    await fetchChanges(accountId);
  }

  return {
    async upload(accountId, runId) {
      const run = await database.read((db) => getUpload(db, accountId, runId));
      if (!run) return;
      const result = await callAs(accountId, (api) => api.uploadRun(run)).catch(rejectIfTooLarge);
      await database.write((db) => applyUploadResult(db, accountId, run, result));
      if (result.status !== 'accepted' || run.revision === 0) return;
      // Unless the cursor could step past it, the revision may have met another phone's, and lost.
      const account = await database.read((db) => getSignedInAccount(db, accountId));
      if (!result.cursorStep || account?.runCursor !== result.cursorStep.to) await fetchChanges(accountId);
    },

    async delete(accountId, runId) {
      await callAs(accountId, (api) => api.deleteRun(runId));
      await database.write((db) => purgeRun(db, accountId, runId));
    },

    async pull(accountId) {
      await fetchChanges(accountId);
      await repair(accountId);
    },
  };
}
