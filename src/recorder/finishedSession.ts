// A whole recording that arrives at once: from a file, or from the preview's simulator.
import { analyzeRide, type DerivedDay, type RideSamples } from '@ski/engine';
import type { Db } from '../db/database';
import { packRecording, type RecordingPart } from '../db/packing/recordingParts';
import { insertParts } from '../db/recordings';
import { mountainOver } from '../db/resortMaps';
import { saveDerivedDay } from '../db/saveDerivedDay';
import { insertSession, newSession, type SessionFacts } from '../db/sessions';
import { spanOf } from './sampleOrder';

export interface FinishedSession extends Omit<SessionFacts, 'id' | 'startedAt'> {
  /** In time order, and not empty. */
  samples: RideSamples;
  /** Give it if the samples were derived already, as to see whether they are worth keeping. */
  derived?: DerivedDay;
}

/** Stores a session of the current account with its recording, timeline and runs, and returns its id. Call it in a transaction. */
export async function addFinishedSession(db: Db, finished: FinishedSession, newId: () => string): Promise<string> {
  const {
    samples,
    derived = analyzeRide(samples, { mountain: await mountainOver(db, samples.fixes) }),
    ...facts
  } = finished;
  const { firstT, lastT } = spanOf(samples);
  const [id, startedAt, endedAt] = [newId(), Math.floor(firstT), Math.ceil(lastT)];
  const keptUntilT = endedAt + 1;
  const descents = derived.segments.filter(({ isDescent }) => isDescent);
  const parts: RecordingPart[] = packRecording(samples, { startedAt, endedAt: keptUntilT }, descents);
  const progress = { endedAt, recordedMs: endedAt - startedAt, activeAt: endedAt, derivedUntilT: endedAt, keptUntilT };
  await insertSession(db, { ...newSession({ ...facts, id, startedAt }), ...progress, state: 'finished' });
  await insertParts(db, id, parts);
  await saveDerivedDay(db, id, derived, { newId });
  return id;
}
