import { dayKeyAt, type Stance } from '@ski/contract';
import { sliceSamples, type Segment, type TimeSpan } from '@ski/engine';
import type { RideFacts } from '@ski/ride-files';
import { sum } from 'd3-array';
import type { Database } from '../../db/database';
import { listRiddenSpans } from '../../db/riddenSpans';
import { overlaps, spanning } from '../../db/timeSpans';
import { addFinishedSession } from '../../recorder/finishedSession';
import { isSkiing } from './isSkiing';
import type { Verdict } from './outcomes';
import type { Outing } from './outings';
import { utcOffsetMinAtPlace } from './placeTime';

export interface ImportParts {
  database: Database;
  newId(): string;
  rider(): { profileId: string; stance: Stance };
}

/** Each unbroken row of segments that has a run, and no time in common with a ride that is there already. */
function newPartsOf({ samples, derived }: Outing, ridden: readonly TimeSpan[]): Outing[] {
  const rows: Segment[][] = [[]];
  for (const segment of derived.segments) {
    if (ridden.some((span) => overlaps(span, segment))) rows.push([]);
    else rows[rows.length - 1].push(segment);
  }
  return rows
    .filter((segments) => segments.some(({ kind }) => kind === 'run'))
    .map((segments) => {
      const span = spanning(segments);
      const runs = derived.runs.filter((run) => overlaps(run, span));
      return { samples: sliceSamples(samples, span.startedAt, span.endedAt + 1), derived: { segments, runs } };
    });
}

export function localTimeOf({ samples, derived }: Outing, facts: RideFacts): { utcOffsetMin: number; dayKey: string } {
  // A receiver's first fixes can be far out.
  const place = derived.runs[0]?.points[0] ?? samples.fixes[samples.fixes.length >> 1];
  const utcOffsetMin = facts.utcOffsetMin ?? utcOffsetMinAtPlace(place, place.t);
  return { utcOffsetMin, dayKey: dayKeyAt(place.t, utcOffsetMin) };
}

/** Saves what is new of an outing in one transaction, so that a kill leaves all of it or none. */
export async function importOuting(parts: ImportParts, outing: Outing, facts: RideFacts): Promise<Verdict> {
  const { samples, derived } = outing;
  const { utcOffsetMin, dayKey } = localTimeOf(outing, facts);
  const hasRidden = derived.segments.some(({ kind }) => kind === 'run' || kind === 'practice');
  if (!hasRidden) return { kind: 'skipped', cause: 'noRuns', dayKey };
  // Only a skier's logger records motion.
  const isOnSnow = facts.sport !== null || samples.motion.length > 0 || isSkiing(derived, samples.fixes[0]);
  const { profileId, stance } = parts.rider();
  const equipment = facts.sport === 'ski' || facts.sport === 'snowboard' ? facts.sport : null;
  const session = { profileId, equipment, stance: equipment && stance, utcOffsetMin, source: 'imported' } as const;

  return parts.database.write(async (db) => {
    const span = spanning(derived.segments);
    const ridden = (await listRiddenSpans(db, span)).filter((each) => overlaps(each, span));
    const added = ridden.length === 0 ? [outing] : newPartsOf(outing, ridden);
    if (added.length === 0) return { kind: 'skipped', cause: 'alreadyThere', dayKey };
    if (!isOnSnow) return { kind: 'skipped', cause: 'otherSport', dayKey };
    for (const part of added) await addFinishedSession(db, { ...session, ...part }, parts.newId);
    const runCount = sum(added, (part) => part.derived.runs.length);
    return { kind: 'added', dayKey, runCount, isPart: runCount < derived.runs.length };
  });
}
