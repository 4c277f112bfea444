import type { TimeSpan } from '@ski/engine';
import { pairs, sort } from 'd3-array';
import { and, eq } from 'drizzle-orm';
import type { Db } from './database';
import { getDayTimeline, isOnTheMountain } from './dayTimeline';
import { listPartSpans } from './recordings';
import { isKept } from './riderScope';
import { runDetails, runs, type StoredSegment } from './schema';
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

/**
 * Each session from its first lift or descent to its last, and in parts where another fills a pause in it.
 * The way from home and back stays out of a file that may be passed on.
 */
function spansOnSnow(onSnow: readonly StoredSegment[]): RecordedSpan[] {
  const spans: RecordedSpan[] = [];
  for (const { sessionId, startedAt, endedAt } of onSnow) {
    const last = spans.at(-1);
    if (last?.sessionId === sessionId) last.endedAt = endedAt;
    else spans.push({ sessionId, startedAt, endedAt });
  }
  return spans;
}

/** Two sessions can have samples of the same minutes, so the margins of two spans meet halfway. */
async function withMargins(db: Db, spans: readonly RecordedSpan[]): Promise<RecordedSpan[]> {
  const widened = await Promise.all(spans.map((span) => withMargin(db, span)));
  const halfwayTs = pairs(spans, (earlier, later) => (earlier.endedAt + later.startedAt + 1) / 2);
  return widened.map((span, index) => ({
    ...span,
    startedAt: Math.max(span.startedAt, halfwayTs[index - 1] ?? -Infinity),
    endedAt: Math.min(span.endedAt, halfwayTs[index] ?? Infinity),
  }));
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
  const timeline = 'dayKey' in subject ? (await getDayTimeline(db, subject.dayKey)).segments : [];
  const onSnow = spansOnSnow(timeline.filter(isOnTheMountain));
  const outside = withSamples.filter((run) => !onSnow.some((span) => overlaps(span, run)));
  // A day of practice alone has no run to ask, but its turns were counted if it has motion.
  const hasPracticeMotion =
    kept.length === 0 && timeline.some((each) => isOnTheMountain(each) && each.turnCount !== null);
  return {
    runs: kept.map((run) => ({ id: run.id, isRecorded: withSamples.includes(run) })),
    recorded: await withMargins(
      db,
      sort([...onSnow, ...outside], (span) => span.startedAt),
    ),
    hasMotion: hasPracticeMotion || withSamples.some(({ quality }) => quality.motionRateHz !== null),
  };
}
