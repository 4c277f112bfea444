import { sliceSamples, type RideSamples, type TimeSpan } from '@ski/engine';
import { and, eq, gt, lt, sql, type SQL } from 'drizzle-orm';
import type { Database, Db } from './database';
import { packCompactly, unpackCompactly } from './packing/compactSamples';
import type { RecordingPart } from './packing/recordingParts';
import { placeholdersFor, prepared } from './prepared';
import { recordingParts } from './schema';

const ALL_TIME: TimeSpan = { startedAt: 0, endedAt: Number.MAX_SAFE_INTEGER };
/** A part that 1.0.0 stored can hold samples this far past its end, which are not read but must be erased too. */
const OVERHANG_MS = 60_000;

const selectPart = prepared((db) =>
  db
    .select()
    .from(recordingParts)
    .where(eq(recordingParts.id, sql.placeholder('id'))),
);
const insertPart = prepared((db) =>
  db.insert(recordingParts).values({ ...placeholdersFor(recordingParts), id: undefined }),
);

function isPartOf(sessionId: string, { startedAt, endedAt }: TimeSpan): SQL | undefined {
  const { firstT, lastT } = recordingParts;
  return and(eq(recordingParts.sessionId, sessionId), lt(firstT, endedAt), gt(lastT, startedAt));
}

export async function insertParts(db: Db, sessionId: string, parts: readonly RecordingPart[]): Promise<void> {
  for (const part of parts) await insertPart(db).run({ ...part, sessionId });
}

/** Where a session has samples, in time order. Empty for a session that was restored from the server. */
export function listPartSpans(db: Db, sessionId: string, span = ALL_TIME): Promise<(TimeSpan & { id: number })[]> {
  return db
    .select({ id: recordingParts.id, startedAt: recordingParts.firstT, endedAt: recordingParts.lastT })
    .from(recordingParts)
    .where(isPartOf(sessionId, span))
    .orderBy(recordingParts.firstT);
}

/** Null if the part has been erased since it was listed. */
export async function getPart(db: Db, id: number): Promise<RecordingPart | null> {
  const [part] = await selectPart(db).all({ id });
  return part ?? null;
}

/**
 * A session's samples in time order, a few minutes at a time, so that other work gets the database in between.
 * The first fix after a pause or an erased span is marked `resumed`.
 */
export async function* readRecording(
  database: Database,
  sessionId: string,
  span: TimeSpan = ALL_TIME,
): AsyncGenerator<RideSamples> {
  let readUntilT: number | null = null;
  let isAfterBreak = false;
  for (const { id } of await database.read((db) => listPartSpans(db, sessionId, span))) {
    const part = await database.read((db) => getPart(db, id));
    if (!part) continue;
    const [fromT, toT] = [Math.max(part.firstT, span.startedAt), Math.min(part.lastT, span.endedAt)];
    const samples = sliceSamples(unpackCompactly(part.samples), fromT, toT);
    isAfterBreak ||= readUntilT !== null && part.firstT !== readUntilT;
    readUntilT = part.lastT;
    if (isAfterBreak && samples.fixes.length > 0) {
      samples.fixes[0].resumed = true;
      isAfterBreak = false;
    }
    yield samples;
  }
}

/** What lies either side of the span. Nothing, of a part that cannot be read, since it cannot be cut. */
function remainsOf(part: RecordingPart, erased: TimeSpan): RecordingPart[] {
  const sides = [
    { firstT: part.firstT, lastT: Math.min(part.lastT, erased.startedAt) },
    { firstT: Math.max(part.firstT, erased.endedAt + 1), lastT: part.lastT },
  ].filter(({ firstT, lastT }) => firstT < lastT);
  if (sides.length === 0) return [];
  try {
    const samples = unpackCompactly(part.samples);
    return sides.map((side) => ({ ...side, samples: packCompactly(sliceSamples(samples, side.firstT, side.lastT)) }));
  } catch {
    return [];
  }
}

/** Erases a span's samples, with both its ends. */
export async function eraseSamples(db: Db, sessionId: string, span: TimeSpan): Promise<void> {
  const affected = { startedAt: span.startedAt - OVERHANG_MS, endedAt: span.endedAt + 1 };
  for (const { id } of await listPartSpans(db, sessionId, affected)) {
    const part = await getPart(db, id);
    await db.delete(recordingParts).where(eq(recordingParts.id, id));
    if (part) await insertParts(db, sessionId, remainsOf(part, span));
  }
}
