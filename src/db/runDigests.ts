import { bestWindowTurns, breakDownGRank, readHabits, sketchTrack, WINDOW_TURNS } from '@ski/engine';
import type { CoachableRun, ScoredRun } from '@ski/engine';
import { eq, getTableColumns, notInArray } from 'drizzle-orm';
import type { Database, Db } from './database';
import { runDetails, runDigests, runs } from './schema';

/** Raise it whenever the same run would give another digest. Every stored one is then made again. */
const DIGEST_VERSION = 1;
/** The runs of one transaction: few enough that a screen's query never waits long behind it. */
const BATCH_RUNS = 50;

type DigestedRun = CoachableRun & Pick<ScoredRun, 'points' | 'bestWindowStartTurn'>;

/** Call it in the transaction that writes a run's details, new or changed. */
export async function putRunDigest(db: Db, runId: string, run: DigestedRun): Promise<void> {
  const best = bestWindowTurns(run.turns, run.bestWindowStartTurn);
  const parts = best.length === WINDOW_TURNS ? breakDownGRank(best) : null;
  const digest = {
    version: DIGEST_VERSION,
    ...(sketchTrack(run.points) ?? { lat: null, lon: null, offsetsM: null }),
    gForcePoints: parts?.gForce ?? null,
    rhythmPoints: parts?.rhythm ?? null,
    habits: readHabits(run),
  };
  await db
    .insert(runDigests)
    .values({ runId, ...digest })
    .onConflictDoUpdate({ target: runDigests.runId, set: digest });
}

async function remakeDigest(db: Db, runId: string): Promise<void> {
  const { turns, points, quality } = runDetails;
  const [run] = await db
    .select({ ...getTableColumns(runs), turns, points, quality })
    .from(runs)
    .innerJoin(runDetails, eq(runDetails.runId, runs.id))
    .where(eq(runs.id, runId));
  if (run) await putRunDigest(db, runId, run);
}

/** Makes the digests that an earlier release left missing or outdated, the newest runs first. */
export async function fillRunDigests(database: Database): Promise<void> {
  const due = await database.read(async (db) => {
    const isCurrent = eq(runDigests.version, DIGEST_VERSION);
    // At nearly every launch, two counts over indexes show that there is nothing to do.
    if ((await db.$count(runDigests, isCurrent)) === (await db.$count(runs))) return [];
    const current = db.select({ id: runDigests.runId }).from(runDigests).where(isCurrent);
    return db.select({ id: runs.id }).from(runs).where(notInArray(runs.id, current)).orderBy(runs.startedAt);
  });
  while (due.length > 0) {
    const batch = due.splice(-BATCH_RUNS);
    await database.write(async (db) => {
      for (const { id } of batch) await remakeDigest(db, id);
    });
  }
}
