import { createSerialQueue } from '../../db/serialQueue';
import { listDueSessionIds } from '../../db/sessions';
import type { RederiveParts } from './deriveStored';
import { rederiveSession } from './rederiveSession';

export interface RescorerParts extends RederiveParts {
  /** False while recording, and whenever else the processor is needed. Asked before each part of a recording. */
  mayWork(): boolean;
  /** A session's runs have been saved with a newer algorithm's figures. */
  onRescored(runCount: number): void;
  reportError(error: unknown): void;
}

export interface Rescorer {
  /** Derives the sessions that are due, newest first. Resolves to whether none is left to do, and never rejects. */
  catchUp(): Promise<boolean>;
}

/** Each session is saved and marked in one transaction, so after a kill the work goes on with the next. */
export function createRescorer(parts: RescorerParts): Rescorer {
  const { database, mayWork, onRescored, reportError } = parts;
  const inTurn = createSerialQueue();
  /** These keep their figures, and are tried again at the next launch. */
  const failedIds = new Set<string>();

  async function rescore(sessionId: string): Promise<void> {
    try {
      const runCount = await rederiveSession(parts, sessionId, () => !mayWork());
      if (runCount > 0) onRescored(runCount);
    } catch (error) {
      failedIds.add(sessionId);
      reportError(error);
    }
  }

  async function catchUp(): Promise<boolean> {
    while (mayWork()) {
      const sessionId = (await database.read(listDueSessionIds)).find((id) => !failedIds.has(id));
      if (!sessionId) return true;
      await rescore(sessionId);
    }
    return false;
  }

  return {
    catchUp: () =>
      inTurn(catchUp).catch((error: unknown) => {
        reportError(error);
        return false;
      }),
  };
}
