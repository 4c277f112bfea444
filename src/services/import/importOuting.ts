import { dayKeyAt, type Stance } from '@ski/contract';
import type { DerivedDay } from '@ski/engine';
import type { RideFacts } from '@ski/ride-files';
import { max } from 'd3-array';
import type { Database, Db } from '../../db/database';
import { isRidden } from '../../db/dayTimeline';
import { mergeCopies } from '../../db/mergeCopies';
import { hasDescent, listRideCopies, worthOfRun } from '../../db/rideCopies';
import { getSessionRuns } from '../../db/sessions';
import { spanning } from '../../db/timeSpans';
import { addFinishedSession } from '../../recorder/finishedSession';
import { isSkiing } from './isSkiing';
import type { Verdict } from './outcomes';
import type { Outing } from './outings';
import { makeCorrections } from './passedCorrections';
import { utcOffsetMinAtPlace } from './placeTime';

export interface ImportParts {
  database: Database;
  newId(): string;
  rider(): { profileId: string; stance: Stance };
  reportError(error: unknown): void;
}

/** Whether copies that are at least as rich have all of its descents, as when a file comes twice. */
async function isAlreadyThere(db: Db, { segments, runs }: DerivedDay): Promise<boolean> {
  const worth = max(runs, ({ turnCount }) => worthOfRun({ source: 'imported', turnCount })) ?? 0;
  const copies = (await listRideCopies(db, spanning(segments))).filter((copy) => copy.worth >= worth);
  return segments.filter(isRidden).every((descent) => copies.some((copy) => hasDescent(copy, descent)));
}

export function localTimeOf({ samples, derived }: Outing, facts: RideFacts): { utcOffsetMin: number; dayKey: string } {
  // A receiver's first fixes can be far out.
  const place = derived.runs[0]?.points[0] ?? samples.fixes[samples.fixes.length >> 1];
  const utcOffsetMin = facts.utcOffsetMin ?? utcOffsetMinAtPlace(place, place.t);
  return { utcOffsetMin, dayKey: dayKeyAt(place.t, utcOffsetMin) };
}

/** Saves an outing and merges it with other copies in one transaction, so that a kill leaves all of it or none. */
export async function importOuting(parts: ImportParts, outing: Outing, facts: RideFacts): Promise<Verdict> {
  const { samples, derived } = outing;
  const { utcOffsetMin, dayKey } = localTimeOf(outing, facts);
  if (!derived.segments.some(isRidden)) return { kind: 'skipped', cause: 'noRuns', dayKey };
  // Only a skier's logger records motion.
  const isOnSnow = facts.sport !== null || samples.motion.length > 0 || isSkiing(derived, samples.fixes[0]);
  const { profileId, stance } = parts.rider();
  const equipment = facts.sport === 'ski' || facts.sport === 'snowboard' ? facts.sport : null;
  const session = { profileId, equipment, stance: equipment && stance, utcOffsetMin, source: 'imported' } as const;

  if (await parts.database.read((db) => isAlreadyThere(db, derived))) {
    return { kind: 'skipped', cause: 'alreadyThere', dayKey };
  }
  if (!isOnSnow) return { kind: 'skipped', cause: 'otherSport', dayKey };

  const span = spanning(derived.segments);
  const { runCount, replacedCount, corrections } = await parts.database.write(async (db) => {
    const sessionId = await addFinishedSession(db, { ...session, ...outing }, parts.newId);
    const merged = await mergeCopies(db, sessionId, span);
    return {
      ...merged,
      runCount: (await getSessionRuns(db, { id: sessionId, startedAt: Math.floor(span.startedAt) })).length,
    };
  });
  await makeCorrections(parts, corrections);
  return { kind: 'added', dayKey, runCount, replacedCount, isPart: runCount < derived.runs.length };
}
