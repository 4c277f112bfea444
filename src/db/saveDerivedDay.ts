// The one way in which segments and runs are stored: by the recorder, an import, a correction and a newer algorithm.
import type { DerivedDay, ScoredRun } from '@ski/engine';
import { cross, sort } from 'd3-array';
import { and, eq, isNull } from 'drizzle-orm';
import type { Db } from './database';
import { raiseRevision } from './raiseRevision';
import { findKnownResort } from './resorts';
import { insertRun, replaceFigures } from './runs';
import { runs, sessions, type Run, type Session } from './schema';
import { getSessionCalendar, placeSegments } from './segments';
import { getSession } from './sessions';
import { isSameSpan, overlaps, sharedMs } from './timeSpans';

export interface SaveOptions {
  newId(): string;
  /** The stored runs that were derived again. Each goes on as the new run that it shares most time with, or lapses. */
  replacing?: readonly Run[];
}

/** Each stored run's successor. When runs merge or split, the pair that shares most time keeps the id. */
function pairUp(stored: readonly Run[], derived: readonly ScoredRun[]): Map<Run, ScoredRun> {
  const candidates = cross(stored, derived).filter(([before, after]) => overlaps(before, after));
  const successors = new Map<Run, ScoredRun>();
  const taken = new Set<ScoredRun>();
  for (const [before, after] of sort(candidates, (pair) => -sharedMs(...pair))) {
    if (successors.has(before) || taken.has(after)) continue;
    successors.set(before, after);
    taken.add(after);
  }
  return successors;
}

async function setDerivedStanding(db: Db, run: Run, standing: 'found' | 'lapsed'): Promise<void> {
  await db
    .update(runs)
    .set({ standing, ...raiseRevision('figures') })
    .where(eq(runs.id, run.id));
}

async function reviseRun(db: Db, stored: Run, successor: ScoredRun | null): Promise<void> {
  if (!successor) return stored.standing === 'found' ? setDerivedStanding(db, stored, 'lapsed') : undefined;
  if (stored.standing === 'lapsed') await setDerivedStanding(db, stored, 'found');
  // Stored samples are rounded, so the same span could score a shade differently for no reason that a rider could see.
  if (isSameSpan(stored, successor) && stored.algorithmVersion === successor.algorithmVersion) return;
  await replaceFigures(db, stored, successor);
}

/** A session's resort is that of its first run inside a known boundary. */
async function addRun(db: Db, session: Session, run: ScoredRun & Pick<Run, 'id' | 'dayKey'>): Promise<void> {
  const { id: sessionId, accountId, source, equipment, stance, utcOffsetMin } = session;
  const resortId = (await findKnownResort(db, run.points[0]))?.id ?? null;
  await insertRun(db, { ...run, sessionId, accountId, source, equipment, stance, utcOffsetMin, resortId });
  if (!resortId) return;
  await db
    .update(sessions)
    .set({ resortId })
    .where(and(eq(sessions.id, sessionId), isNull(sessions.resortId)));
}

/** Saves what was derived from a session's recording, or from an unbroken part of it. Call it in a transaction. */
export async function saveDerivedDay(
  db: Db,
  sessionId: string,
  derived: DerivedDay,
  { newId, replacing = [] }: SaveOptions,
): Promise<void> {
  const session = await getSession(db, sessionId);
  if (!session) return;
  const successors = pairUp(replacing, derived.runs);
  for (const stored of replacing) await reviseRun(db, stored, successors.get(stored) ?? null);
  const dayKeyOf = await getSessionCalendar(db, session);
  const continued = new Set(successors.values());
  for (const run of derived.runs) {
    if (!continued.has(run)) await addRun(db, session, { ...run, id: newId(), dayKey: dayKeyOf(run.startedAt) });
  }
  await placeSegments(db, session, derived.segments);
}
