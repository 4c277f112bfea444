import { randomUUID } from 'node:crypto';
import { joinSamples, type RideSamples } from '@ski/engine';
import { pairs } from 'd3-array';
import type { Database } from '../../src/db/database';
import { readRecording } from '../../src/db/recordings';
import { listSessionSegments } from '../../src/db/segments';
import { listAllSessionRuns } from '../../src/db/sessions';
import { addFinishedSession, type FinishedSession } from '../../src/recorder/finishedSession';
import { createRunEditor } from '../../src/recorder/rederive/runEditor';
import { readRuns } from './fakePhone';
import { memoryDatabase } from './memoryDatabase';

/** Ways to read and correct one session. */
export function sessionIn(database: Database, sessionId: string) {
  const parts = { database, newId: randomUUID };
  return {
    ...parts,
    sessionId,
    editor: createRunEditor(parts),
    keptRuns: () => readRuns(database),
    allRuns: () => database.read((db) => listAllSessionRuns(db, sessionId)),
    /** Throws unless each segment starts where the last ends. */
    async timeline() {
      const segments = await database.read((db) => listSessionSegments(db, sessionId));
      const hole = pairs(segments).find(([before, after]) => before.endedAt !== after.startedAt);
      if (hole) throw new Error(`The timeline is broken between ${hole[0].endedAt} and ${hole[1].startedAt}.`);
      return segments;
    },
    async samples() {
      const read: RideSamples[] = [];
      for await (const part of readRecording(database, sessionId)) read.push(part);
      return joinSamples(read);
    },
  };
}

export async function storedDay(finished: Pick<FinishedSession, 'samples'> & Partial<FinishedSession>) {
  const database = memoryDatabase();
  const facts = {
    profileId: 'profile',
    source: 'imported',
    equipment: 'ski',
    stance: 'regular',
    utcOffsetMin: 60,
  } as const;
  return sessionIn(
    database,
    await database.write((db) => addFinishedSession(db, { ...facts, ...finished }, randomUUID)),
  );
}
