// What a process that was killed while recording left in the database.
import { joinSamples, type RideSamples } from '@ski/engine';
import { readJournal } from '../db/journal';
import { unpackExactly } from '../db/packing/exactSamples';
import { readRecording } from '../db/recordings';
import type { Session } from '../db/schema';
import { mergeSamples } from './sampleOrder';
import type { RecorderParts } from './types';

/** The engine needs some minutes of track before the segment that was open, to tell what that is. */
const LEAD_IN_MS = 6 * 60_000;

export interface Remains {
  /** Fixes and pressure from the stored recording, which lead into the journal. */
  stored: RideSamples;
  journalled: RideSamples;
  /** When the journal was last written. */
  lastT: number;
  hasLostSamples: boolean;
}

/** Whatever is damaged is reported and left out, since the rest of the day must still be recorded. */
export async function readRemains({ database, reportError }: RecorderParts, session: Session): Promise<Remains> {
  const journal = await database.read(readJournal);
  const failures: unknown[] = [];
  const entries = journal.flatMap(({ samples }) => {
    try {
      return [unpackExactly(samples)];
    } catch (error) {
      failures.push(error);
      return [];
    }
  });
  const tracks: Partial<RideSamples>[] = [];
  const startedAt = Math.max(session.resumedAt ?? 0, session.derivedUntilT - LEAD_IN_MS);
  try {
    const leadIn = readRecording(database, session.id, { startedAt, endedAt: session.keptUntilT });
    for await (const { fixes, pressure } of leadIn) tracks.push({ fixes, pressure });
  } catch (error) {
    failures.push(error);
  }
  if (failures.length > 0) reportError(failures[0]);

  const lastT = journal[journal.length - 1]?.lastT ?? session.replayFromT;
  return { stored: joinSamples(tracks), journalled: mergeSamples(entries), lastT, hasLostSamples: failures.length > 0 };
}
