import type { TimeSpan } from '@ski/engine';
import { and, eq, inArray, max, min } from 'drizzle-orm';
import type { Db } from './database';
import { listPartSpans } from './recordings';
import { isKept, isRidersSession } from './riderScope';
import { runDetails, runs, segments, sessions } from './schema';
import { listAllSessionRuns } from './sessions';
import { overlaps } from './timeSpans';

/** The engine judges a height by those around it, so it needs these to give the same figures again. */
const MARGIN_MS = 120_000;

export type ExportSubject = { dayKey: string } | { runId: string };

export type RecordedSpan = TimeSpan & { sessionId: string };

export interface ExportSources {
  /** In time order. A run that came from the server has only its track. */
  runs: { id: string; isRecorded: boolean }[];
  recorded: RecordedSpan[];
  hasMotion: boolean;
}

/** The margin reaches into no other run. */
async function withMargin(db: Db, { sessionId, startedAt, endedAt }: RecordedSpan): Promise<RecordedSpan> {
  const others = await listAllSessionRuns(db, sessionId);
  const earlierEnds = others.map((run) => run.endedAt).filter((t) => t <= startedAt);
  const laterStarts = others.map((run) => run.startedAt).filter((t) => t >= endedAt);
  return {
    sessionId,
    startedAt: Math.max(startedAt - MARGIN_MS, ...earlierEnds),
    endedAt: Math.min(endedAt + MARGIN_MS, ...laterStarts) + 1,
  };
}

/** From the first lift or descent to the last. The way from home and back stays out of a file that may be passed on. */
function listSpansOnSnow(db: Db, dayKey: string): Promise<(RecordedSpan & { mostTurns: number | null })[]> {
  return db
    .select({
      sessionId: segments.sessionId,
      startedAt: min(segments.startedAt).mapWith(Number),
      endedAt: max(segments.endedAt).mapWith(Number),
      mostTurns: max(segments.turnCount),
    })
    .from(segments)
    .innerJoin(sessions, eq(sessions.id, segments.sessionId))
    .where(and(isRidersSession, eq(segments.dayKey, dayKey), inArray(segments.kind, ['run', 'practice', 'lift'])))
    .groupBy(segments.sessionId);
}

export async function getExportSources(db: Db, subject: ExportSubject): Promise<ExportSources> {
  const { id, sessionId, startedAt, endedAt } = runs;
  const kept = await db
    .select({ id, sessionId, startedAt, endedAt, quality: runDetails.quality })
    .from(runs)
    .innerJoin(runDetails, eq(runDetails.runId, id))
    .where(and(isKept, 'dayKey' in subject ? eq(runs.dayKey, subject.dayKey) : eq(id, subject.runId)))
    .orderBy(startedAt);
  const withSamples: typeof kept = [];
  for (const run of kept) if ((await listPartSpans(db, run.sessionId, run)).length > 0) withSamples.push(run);
  const onSnow = 'dayKey' in subject ? await listSpansOnSnow(db, subject.dayKey) : [];
  const outside = withSamples.filter((run) => !onSnow.some((span) => overlaps(span, run)));
  // A day of practice alone has no run to ask, but its turns were counted if it has motion.
  const hasPracticeMotion = kept.length === 0 && onSnow.some(({ mostTurns }) => mostTurns !== null);
  return {
    runs: kept.map((run) => ({ id: run.id, isRecorded: withSamples.includes(run) })),
    recorded: await Promise.all([...onSnow, ...outside].map((span) => withMargin(db, span))),
    hasMotion: hasPracticeMotion || withSamples.some(({ quality }) => quality.motionRateHz !== null),
  };
}
