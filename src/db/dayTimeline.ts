import type { TimeSpan, Segment, SegmentKind } from '@ski/engine';
import { sum } from 'd3-array';
import { and, eq, getTableColumns, inArray, ne } from 'drizzle-orm';
import type { Db } from './database';
import { isRidersRun, isRidersSession } from './riderScope';
import { runs, segments, sessions, type Run, type Session, type StoredSegment } from './schema';
import { interleave } from './segmentOverlay';
import { overlaps, spanning } from './timeSpans';

export interface Practice {
  descentCount: number;
  distanceM: number;
  verticalM: number;
  /** Null where motion was not measured. */
  turnCount: number | null;
}

export interface TimeSpent {
  ridingMs: number;
  liftMs: number;
  liftCount: number;
  restMs: number;
}

export interface DayTimeline extends Pick<Session, 'equipment' | 'stance' | 'utcOffsetMin'> {
  /** False for a day that came back from the server, which has runs only. */
  hasRecording: boolean;
  /** Release 1.0.0 kept samples only around runs, so the lifts and rests of its days cannot be added up. */
  isFragmentary: boolean;
  /** From the first lift or descent to the last, without the way there and back. */
  segments: StoredSegment[];
  timeSpent: TimeSpent;
  practice: Practice | null;
  /** Descents that the rider may yet call runs. */
  uncounted: StoredSegment[];
  /** Runs that the rider said were none. */
  dismissed: Run[];
  /** The other days of its sessions, which ran across midnight. */
  linkedDayKeys: string[];
}

const RIDDEN: SegmentKind[] = ['run', 'practice'];
const ON_THE_MOUNTAIN: SegmentKind[] = [...RIDDEN, 'lift'];

export function isRidden({ kind }: Segment): boolean {
  return RIDDEN.includes(kind);
}

export function isOnTheMountain({ kind }: StoredSegment): boolean {
  return ON_THE_MOUNTAIN.includes(kind);
}

export function durationMs({ startedAt, endedAt }: TimeSpan): number {
  return endedAt - startedAt;
}

function timeSpentIn(timeline: readonly StoredSegment[]): TimeSpent {
  const ofKind = (...kinds: string[]): StoredSegment[] => timeline.filter(({ kind }) => kinds.includes(kind));
  return {
    ridingMs: sum(ofKind(...RIDDEN), durationMs),
    liftMs: sum(ofKind('lift'), durationMs),
    liftCount: ofKind('lift').length,
    restMs: sum(ofKind('rest'), durationMs),
  };
}

function practiceIn(descents: readonly StoredSegment[]): Practice | null {
  if (descents.length === 0) return null;
  return {
    descentCount: descents.length,
    distanceM: sum(descents, ({ distanceM }) => distanceM),
    verticalM: sum(descents, ({ verticalM }) => verticalM),
    turnCount: descents.every(({ turnCount }) => turnCount === null) ? null : sum(descents, (each) => each.turnCount),
  };
}

async function listLinkedDayKeys(db: Db, dayKey: string, sessionIds: string[]): Promise<string[]> {
  const days = await db
    .selectDistinct({ dayKey: segments.dayKey })
    .from(segments)
    .where(and(inArray(segments.sessionId, sessionIds), ne(segments.dayKey, dayKey), inArray(segments.kind, RIDDEN)));
  return days.map((day) => day.dayKey).sort();
}

/** All of a day that is not its runs, over all of its sessions. */
export async function getDayTimeline(db: Db, dayKey: string): Promise<DayTimeline> {
  const rows = await db
    .select({ segment: getTableColumns(segments), session: getTableColumns(sessions) })
    .from(segments)
    .innerJoin(sessions, eq(sessions.id, segments.sessionId))
    .where(and(isRidersSession, eq(segments.dayKey, dayKey)))
    .orderBy(segments.startedAt);
  const dayRuns = await db
    .select()
    .from(runs)
    .where(and(isRidersRun, eq(runs.dayKey, dayKey)))
    .orderBy(runs.startedAt);
  const all = rows.map(({ segment }) => segment);
  const dismissed = dayRuns.filter(({ standing }) => standing === 'dismissed');
  const unclaimed = all.filter((segment) => segment.kind !== 'run' && !dismissed.some((run) => overlaps(run, segment)));
  const onTheMountain = spanning(all.filter(isOnTheMountain));
  const timeline = interleave(all).filter((segment) => overlaps(segment, onTheMountain));
  const { equipment = null, stance = null, utcOffsetMin = null } = dayRuns.at(0) ?? rows.at(0)?.session ?? {};
  return {
    hasRecording: all.length > 0,
    // Every later session has an offset.
    isFragmentary: rows.some(({ session }) => session.utcOffsetMin === null),
    segments: timeline,
    timeSpent: timeSpentIn(timeline),
    practice: practiceIn(unclaimed.filter(({ kind }) => kind === 'practice')),
    uncounted: unclaimed.filter(({ isDescent, outline }) => isDescent && outline.length > 1),
    dismissed,
    linkedDayKeys: await listLinkedDayKeys(db, dayKey, [...new Set(all.map(({ sessionId }) => sessionId))]),
    ...{ equipment, stance, utcOffsetMin },
  };
}
