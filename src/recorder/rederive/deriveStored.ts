import { createRideEngine, type Correction, type DerivedDay } from '@ski/engine';
import type { Database, Db } from '../../db/database';
import { readRecording } from '../../db/recordings';
import type { Run } from '../../db/schema';
import { listAllSessionRuns } from '../../db/sessions';
import { FollowedMountain } from '../followedMountain';

export interface RederiveParts {
  database: Database;
  newId(): string;
}

/**
 * Derives a session from its stored recording. Reading each part waits for the database, and the screen draws meanwhile.
 * Once `isCancelled`, it returns what it has.
 */
export async function deriveStored(
  database: Database,
  sessionId: string,
  corrections: readonly Correction[],
  isCancelled: () => boolean = () => false,
): Promise<DerivedDay> {
  const mountain = new FollowedMountain(database);
  const engine = createRideEngine({ corrections, mountain });
  const pieces: DerivedDay[] = [];
  for await (const samples of readRecording(database, sessionId)) {
    if (isCancelled()) break;
    await mountain.follow(samples.fixes);
    pieces.push(engine.add(samples));
  }
  pieces.push(engine.finish());
  return { segments: pieces.flatMap(({ segments }) => segments), runs: pieces.flatMap(({ runs }) => runs) };
}

/** Deriving takes seconds, in which the rider, the recorder or a sync can change the runs that it started from. */
export async function areRunsAsBefore(db: Db, sessionId: string, before: readonly Run[]): Promise<boolean> {
  const stateOf = (runs: readonly Run[]): string => runs.map((run) => [run.id, run.revision, run.deleted]).join();
  return stateOf(await listAllSessionRuns(db, sessionId)) === stateOf(before);
}
