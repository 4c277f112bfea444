import type { Database } from '../../db/database';
import type { StoredAccount } from '../../db/schema';
import { createSerialQueue } from '../../db/serialQueue';
import { getCurrentAccount, getSignedInAccount, hasProfileEdits } from '../../db/syncAccounts';
import { listRunIdsToRetry, listUnsentRuns, queueLocalRuns, queueRunsAgain } from '../../db/syncRuns';
import type { AccountSession } from '../accountSession';
import { RidersApiError, isApiError } from '../ridersApiError';
import type { ProfileSync } from './profileSync';
import { loadQueue, planTasks, postponed, saveQueue, waitMs, type Queue, type QueueStorage, type Task } from './queue';
import { createRunTasks } from './runTasks';

export interface SyncStatus {
  isSyncing: boolean;
  /** When the phone last had nothing left to send or fetch. */
  syncedAt: number | null;
  /** When a task that failed is next tried. */
  retryAt: number | null;
}

export interface SyncerParts {
  database: Database;
  session: AccountSession;
  profile: ProfileSync;
  storage: QueueStorage;
  /** Online, and either in the foreground or in a background fetch. */
  canSync(): boolean;
  onStatus(status: SyncStatus): void;
  /** For faults on the phone. A request that fails is normal, and is not reported. */
  reportError(error: unknown): void;
}

/** Neither call rejects. Each resolves once a pass that began after it has ended. */
export interface Syncer {
  /** Tries everything at once, whatever its schedule, and fetches what changed on the server. */
  syncNow(): Promise<void>;
  /** Sends what is new, and what has waited long enough. */
  syncDue(): Promise<void>;
}

export const IDLE: SyncStatus = { isSyncing: false, syncedAt: null, retryAt: null };

/** Whether the next request would fail the same way. */
function isOutage(error: unknown): boolean {
  return isApiError(error, 'unreachable', 'unexpectedAnswer', 'rateLimited');
}

export function createSyncer(parts: SyncerParts): Syncer {
  const { database, session, profile, storage, canSync, onStatus, reportError } = parts;
  const perform = { ...createRunTasks(database, session), profile: profile.exchange };
  const inTurn = createSerialQueue();
  let nextPass: Promise<void> | null = null;
  let startsAfresh = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Returns the tasks that are left. */
  async function send(accountId: string, tasks: Task[]): Promise<Task[]> {
    const startedAt = Date.now();
    const left: Task[] = [];
    let hasProgressed = false;
    let isHalted = false;
    // A long backlog that got somewhere before the signal or the rate limit ran out goes on a minute later.
    const putOff = (task: Task): void =>
      void left.push(postponed(isHalted && hasProgressed ? { ...task, failureCount: 0 } : task, Date.now()));

    for (const task of tasks) {
      const account = await database.read((db) => getSignedInAccount(db, accountId));
      if (!account || !canSync() || waitMs(task, startedAt) > 0) {
        left.push(task);
      } else if (isHalted) {
        putOff(task);
      } else {
        try {
          // A rider who asked to be hidden, or gave a child's birth year, gets no new entry until the server knows.
          if (task.kind === 'upload' && hasProfileEdits(account)) await profile.exchange(accountId);
          await perform[task.kind](accountId, task.id);
          hasProgressed = true;
        } catch (error) {
          if (!(error instanceof RidersApiError)) reportError(error);
          isHalted = isOutage(error);
          putOff({ ...task, failedAt: Date.now() });
        }
      }
    }
    return left;
  }

  async function plan(queue: Queue, account: StoredAccount): Promise<Task[]> {
    const isAfresh = startsAfresh;
    startsAfresh = false;
    const retryIds = await database.read((db) => listRunIdsToRetry(db, account.id, Date.now()));
    if (retryIds.length > 0) await database.write((db) => queueRunsAgain(db, retryIds));
    const unsentRuns = await database.read((db) => listUnsentRuns(db, queue.accountId));
    if (unsentRuns.some((run) => run.syncState === 'local')) {
      await database.write((db) => queueLocalRuns(db, queue.accountId));
    }
    return planTasks(queue, { unsentRuns, hasProfileEdits: hasProfileEdits(account) }, isAfresh);
  }

  // The queue can be rebuilt, so sync goes on without it.
  const keep = (queue: Queue): Promise<void> => saveQueue(storage, queue).catch(reportError);

  async function pass(): Promise<void> {
    clearTimeout(retryTimer);
    const account = await database.read(getCurrentAccount);
    if (!account) return onStatus(IDLE);
    const queue = await loadQueue(storage, account.id);
    if (account.state === 'expired' && startsAfresh && canSync()) {
      startsAfresh = false;
      await session.noticeDeletion(account.id);
    }
    if (account.state !== 'signedIn' || !canSync()) return onStatus({ ...IDLE, syncedAt: queue.syncedAt });

    queue.tasks = await plan(queue, account);
    if (queue.tasks.some((task) => waitMs(task, Date.now()) === 0)) {
      onStatus({ isSyncing: true, syncedAt: queue.syncedAt, retryAt: null });
      await keep(queue);
      queue.tasks = await send(account.id, queue.tasks);
      if (queue.tasks.length === 0) queue.syncedAt = Date.now();
      await keep(queue);
    }

    const now = Date.now();
    const retryAt = queue.tasks.reduce((soonest, task) => Math.min(soonest, now + waitMs(task, now)), Infinity);
    if (retryAt < Infinity) retryTimer = setTimeout(syncDue, retryAt - now);
    onStatus({ isSyncing: false, syncedAt: queue.syncedAt, retryAt: retryAt < Infinity ? retryAt : null });
  }

  function syncDue(): Promise<void> {
    nextPass ??= inTurn(() => {
      nextPass = null;
      return pass().catch((error: unknown) => {
        reportError(error);
        onStatus(IDLE);
      });
    });
    return nextPass;
  }

  return {
    syncDue,
    syncNow() {
      startsAfresh = true;
      return syncDue();
    },
  };
}
