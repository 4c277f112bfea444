import { seasonDays, seasonKeyOf } from '@ski/contract';
import { followFocus, judgeSides, onSnowboard } from '@ski/engine';
import type { CoachedRun, Coaching, Focus, RunHabits, SideVerdict } from '@ski/engine';
import { and, between, eq, sql } from 'drizzle-orm';
import type { Db } from './database';
import { isKept } from './riderScope';
import { runDigests, runs, type Run } from './schema';

export type SeasonRun = CoachedRun & Pick<Run, 'id' | 'dayKey'>;

export interface RunCoaching extends Coaching {
  habits: RunHabits;
  /** Over the season's days, up to this run. */
  sides: SideVerdict;
  /** The coaching stands at this run, so a focus can be chosen here. */
  isLatest: boolean;
}

/** The runs that are coached together with this one: those of its season on the same equipment, in the order ridden. */
export async function listCoachedRuns(
  db: Db,
  { dayKey, equipment }: Pick<Run, 'dayKey' | 'equipment'>,
): Promise<SeasonRun[]> {
  const { firstDayKey, lastDayKey } = seasonDays(seasonKeyOf(dayKey));
  const season = await db
    .select({ id: runs.id, dayKey: runs.dayKey, habits: runDigests.habits, chosenFocus: runDigests.chosenFocus })
    .from(runs)
    .innerJoin(runDigests, eq(runDigests.runId, runs.id))
    .where(and(isKept, between(runs.dayKey, firstDayKey, lastDayKey), sql`${runs.equipment} is ${equipment}`))
    .orderBy(runs.dayKey, runs.startedAt);
  return equipment === 'snowboard' ? season.map((run) => ({ ...run, habits: onSnowboard(run.habits) })) : season;
}

/** What the coach said after a run. Null for a run that does not count, or has no digest yet. */
export async function getCoaching(db: Db, run: Pick<Run, 'id' | 'dayKey' | 'equipment'>): Promise<RunCoaching | null> {
  const season = await listCoachedRuns(db, run);
  const place = season.findIndex(({ id }) => id === run.id);
  if (place < 0) return null;
  const ridden = season.slice(0, place + 1);
  const sideGaps = ridden.flatMap(({ dayKey, habits: { measures } }) =>
    measures.weakSide ? [{ dayKey, value: measures.weakSide.mean }] : [],
  );
  return {
    ...followFocus(ridden),
    habits: season[place].habits,
    sides: judgeSides(sideGaps),
    isLatest: place === season.length - 1,
  };
}

/** The rider's own choice, which holds from this run on. */
export async function chooseFocus(db: Db, runId: string, focus: Focus): Promise<void> {
  await db.update(runDigests).set({ chosenFocus: focus }).where(eq(runDigests.runId, runId));
}
