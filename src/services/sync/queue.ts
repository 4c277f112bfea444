import { z } from 'zod';
import type { UnsentRun } from '../../db/syncRuns';

const STORAGE_KEY = 'syncQueue';
const MINUTE_MS = 60_000;
/** The last one repeats. */
const RETRY_DELAYS_MS = [1, 5, 30].map((minutes) => minutes * MINUTE_MS);
const LONGEST_DELAY_MS = Math.max(...RETRY_DELAYS_MS);

/** In the order of sending: what takes something off the boards goes before what puts something on them. */
const TASK_KINDS = ['profile', 'delete', 'upload', 'pull'] as const;

const taskSchema = z.object({
  kind: z.enum(TASK_KINDS),
  /** The run, or the account for `profile` and `pull`. */
  id: z.string(),
  failureCount: z.int().nonnegative(),
  dueAt: z.number(),
  /** When it was last sent in vain, or 0. */
  failedAt: z.number(),
});
export type Task = z.infer<typeof taskSchema>;

/** A task that cannot be read is left out, and planned again from SQLite. */
const tasksSchema = z
  .array(z.unknown())
  .transform((tasks) => tasks.flatMap((task) => taskSchema.safeParse(task).data ?? []));
const queueSchema = z.object({ accountId: z.string(), tasks: tasksSchema, syncedAt: z.number().nullable() });
export type Queue = z.infer<typeof queueSchema>;

export interface QueueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** A queue that is missing, damaged or another account's reads as empty, since SQLite has all that it needs. */
export async function loadQueue(storage: QueueStorage, accountId: string): Promise<Queue> {
  const stored = await storage
    .getItem(STORAGE_KEY)
    .then((text) => queueSchema.parse(JSON.parse(text ?? '')))
    .catch(() => null);
  return stored?.accountId === accountId ? stored : { accountId, tasks: [], syncedAt: null };
}

export function saveQueue(storage: QueueStorage, queue: Queue): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(queue));
}

interface Backlog {
  unsentRuns: UnsentRun[];
  hasProfileEdits: boolean;
}

/**
 * The tasks for what SQLite says is unsent, each with the schedule that the queue has for it.
 * `startsAfresh` drops the schedules, and also fetches what changed on the server.
 */
export function planTasks(queue: Queue, { unsentRuns, hasProfileEdits }: Backlog, startsAfresh: boolean): Task[] {
  const stored = new Map(queue.tasks.map((task) => [task.kind + task.id, task]));
  const wanted = unsentRuns.map(({ id, deleted }): Pick<Task, 'kind' | 'id'> => ({
    kind: deleted ? 'delete' : 'upload',
    id,
  }));
  for (const kind of ['profile', 'pull'] as const) {
    const isWanted = startsAfresh || stored.has(kind + queue.accountId) || (kind === 'profile' && hasProfileEdits);
    if (isWanted) wanted.push({ kind, id: queue.accountId });
  }
  const tasks = wanted.map(({ kind, id }) => {
    const task = { kind, id, failureCount: 0, dueAt: 0, failedAt: 0, ...stored.get(kind + id) };
    return startsAfresh ? { ...task, failureCount: 0, dueAt: 0 } : task;
  });
  // A task that failed goes to the back, so one that always times out holds up no other.
  const place = (task: Task): number => (task.kind === 'profile' ? -1 : task.failedAt);
  return tasks.sort((a, b) => place(a) - place(b) || TASK_KINDS.indexOf(a.kind) - TASK_KINDS.indexOf(b.kind));
}

/** A wait longer than any in the schedule means that the clock was set back. */
export function waitMs({ dueAt }: Task, now: number): number {
  return dueAt - now > LONGEST_DELAY_MS ? 0 : Math.max(0, dueAt - now);
}

export function postponed(task: Task, now: number): Task {
  const delayMs = RETRY_DELAYS_MS[task.failureCount] ?? LONGEST_DELAY_MS;
  return { ...task, failureCount: task.failureCount + 1, dueAt: now + delayMs };
}
