import { digestOfRuns, runUploadSchema } from '@ski/contract';
import type { Database } from '../../db/database';
import { getRunWithDetail } from '../../db/runs';
import { getSignedInAccount } from '../../db/syncAccounts';
import { listLostDeletions, listSyncedRuns, repairAgainst } from '../../db/syncRepairs';
import { applyRunChanges, applyUploadResult, getOwnRun, purgeRun, settleRename } from '../../db/syncRuns';
import type { AccountSession } from '../accountSession';

type RunTask = (accountId: string, runId: string) => Promise<void>;

/** Each task is safe to repeat, and reads its run afresh: the rider may have changed it since it was queued. */
export function createRunTasks(
  database: Database,
  { callAs, releaseDeletedAccounts }: AccountSession,
): Record<'upload' | 'rename' | 'delete' | 'pull', RunTask> {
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
      const run = await database.read((db) => getRunWithDetail(db, runId));
      if (run?.accountId !== accountId) return;
      // Parsing also drops the columns that are the phone's own business.
      const upload = runUploadSchema.parse(run);
      const result = await callAs(accountId, (api) => api.uploadRun(upload));
      await database.write((db) => applyUploadResult(db, accountId, runId, result));
    },

    async rename(accountId, runId) {
      const run = await database.read((db) => getOwnRun(db, accountId, runId));
      if (!run) return;
      await callAs(accountId, (api) => api.renameRun(runId, run.name));
      await database.write((db) => settleRename(db, accountId, runId, run.name));
    },

    async delete(accountId, runId) {
      await callAs(accountId, (api) => api.deleteRun(runId));
      await database.write((db) => purgeRun(db, accountId, runId));
    },

    async pull(accountId) {
      await releaseDeletedAccounts(accountId);
      await fetchChanges(accountId);
      await repair(accountId);
    },
  };
}
