// A map is fetched for the runs that are there, so it nearly always comes after an import, and after a day offline.
import type { Segment } from '@ski/engine';
import type { Database } from '../../db/database';
import type { Run } from '../../db/schema';
import { coveredShare, overlaps } from '../../db/timeSpans';
import { correctionsOf } from './corrections';
import { deriveStored } from './deriveStored';

/** With less, there is skiing in the run too, and it stays. */
const MIN_SHARE_ON_LIFT = 0.9;

/** The runs that were rides down a mapped lift. One that has motion, or that the rider has touched, is never doubted. */
export async function findLiftRides(
  database: Database,
  runs: readonly Run[],
  timeline: readonly Segment[],
  isCancelled: () => boolean,
): Promise<Run[]> {
  const unmeasured = timeline.filter(({ kind, turnCount }) => kind === 'run' && turnCount === null);
  const doubted = runs
    .filter(({ standing, name, revisedIn }) => standing === 'found' && name === null && revisedIn.correction === 0)
    .filter((run) => unmeasured.some((segment) => overlaps(segment, run)));
  if (doubted.length === 0) return [];
  const corrections = correctionsOf(runs, (run) => !doubted.includes(run));
  const { segments } = await deriveStored(database, doubted[0].sessionId, corrections, isCancelled);
  const mappedLifts = segments.filter(({ lift }) => lift !== null);
  return doubted.filter((run) => coveredShare(run, mappedLifts) >= MIN_SHARE_ON_LIFT);
}
