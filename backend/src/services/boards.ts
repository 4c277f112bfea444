import { AGE_RANGES, firstMinorBirthYear, type BoardPage, type BoardQuery, type BoardRow } from '@ski/contract';
import { and, between, desc, eq, gt, gte, not, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { ONE_SNAPSHOT, type Database } from '../core/database';
import { RequestRefusal } from '../core/errors';
import { boardEntries, boardId, EVERYWHERE } from '../models/boardEntries';
import { resorts } from '../models/resorts';
import { riders } from '../models/riders';
import { runs } from '../models/runs';
import { RIDER_LABEL, showTo } from './moderation';

export const BOARD_PAGE_ROWS = 50;
export const BEST_FIRST: SQL[] = [desc(boardEntries.value), desc(boardEntries.riderId)];

type UnrankedRow = Omit<BoardRow, 'rank'> & { isDemoRider: boolean };
type RankedRow = UnrankedRow & { rank: number };

export function mayBeMinor(): SQL {
  return sql`coalesce(${boardEntries.birthYear} >= ${firstMinorBirthYear(Date.now())}, false)`;
}

/** The condition that picks the entries of one board. */
export function onBoard(query: BoardQuery): SQL | undefined {
  const ages = query.ageGroup && AGE_RANGES[query.ageGroup];
  const year = new Date().getFullYear();
  return and(
    eq(boardEntries.boardId, boardId(query.resortId ?? EVERYWHERE, query.periodKey, query.metric)),
    query.country ? eq(boardEntries.country, query.country) : undefined,
    ages && between(boardEntries.birthYear, year - ages[1], year - ages[0]),
    // A row or a track among one day's would tell strangers where a child was on that day.
    query.period === 'day' ? not(mayBeMinor()) : undefined,
  );
}

const cursorSchema = z.tuple([z.coerce.number(), z.uuid()]);

export function cursorAfter({ value, profileId }: Pick<BoardRow, 'value' | 'profileId'>): string {
  return `${value}_${profileId}`;
}

function pastCursor(cursor: string | undefined): SQL | undefined {
  if (!cursor) return undefined;
  const { data } = cursorSchema.safeParse(cursor.split('_'));
  if (!data) throw new RequestRefusal('invalidRequest', 'cursor: not one that a page of a board gave');
  return sql`(${boardEntries.value}, ${boardEntries.riderId}) < (${data[0]}, ${data[1]})`;
}

function readRows(tx: Database, which: SQL | undefined, limit: number): Promise<UnrankedRow[]> {
  // Cut first and join after, so that no plan joins a whole board.
  const page = tx
    .select({ riderId: boardEntries.riderId, runId: boardEntries.runId, value: boardEntries.value })
    .from(boardEntries)
    .where(which)
    .orderBy(...BEST_FIRST)
    .limit(limit)
    .as('page');
  return tx
    .select({
      ...RIDER_LABEL,
      value: page.value,
      resort: { id: resorts.id, name: resorts.name },
    })
    .from(page)
    .innerJoin(riders, eq(riders.id, page.riderId))
    .innerJoin(runs, and(eq(runs.riderId, page.riderId), eq(runs.id, page.runId)))
    .leftJoin(resorts, eq(resorts.id, runs.resortId))
    .orderBy(desc(page.value), desc(page.riderId));
}

function countOf(which: SQL): SQL<number> {
  return sql<number>`count(*) filter (where ${which})`.mapWith(Number);
}

/** A rank is one more than the number of better entries, so ties share it. One pass counts for page and own row. */
async function rank(
  tx: Database,
  board: SQL | undefined,
  rows: UnrankedRow[],
  own: UnrankedRow | undefined,
): Promise<{ rows: RankedRow[]; own: RankedRow | null }> {
  const topValue = (rows[0] ?? own)?.value;
  if (topValue === undefined) return { rows: [], own: null };
  const ownValue = own?.value ?? topValue;
  const [{ aboveTop, downToTop, aboveOwn }] = await tx
    .select({
      aboveTop: countOf(gt(boardEntries.value, topValue)),
      downToTop: countOf(gte(boardEntries.value, topValue)),
      aboveOwn: countOf(gt(boardEntries.value, ownValue)),
    })
    .from(boardEntries)
    .where(and(board, gte(boardEntries.value, Math.min(topValue, ownValue))));
  const belowTop = rows.map(({ value }) => value).filter((value) => value < topValue);
  return {
    rows: rows.map((row) => ({
      ...row,
      rank: 1 + (row.value === topValue ? aboveTop : downToTop + belowTop.indexOf(row.value)),
    })),
    own: own ? { ...own, rank: 1 + aboveOwn } : null,
  };
}

export function readBoard(db: Database, riderId: string, query: BoardQuery): Promise<BoardPage> {
  const board = onBoard(query);
  const page = and(board, pastCursor(query.cursor));
  return db.transaction(async (tx) => {
    const found = await readRows(tx, page, BOARD_PAGE_ROWS + 1);
    const rows = found.slice(0, BOARD_PAGE_ROWS);
    const [own] = await readRows(tx, and(board, eq(boardEntries.riderId, riderId)), 1);
    const nextCursor = found.length > rows.length ? cursorAfter(rows[rows.length - 1]) : null;
    const ranked = await rank(tx, board, rows, own);
    const isBarred = !own && (await tx.$count(riders, and(eq(riders.id, riderId), eq(riders.isBarred, true)))) > 0;
    // After ranking, so that hiding a rider changes nobody's rank.
    return {
      own: ranked.own,
      rows: await showTo(tx, riderId, ranked.rows),
      nextCursor,
      ...(isBarred ? { isBarred } : {}),
    };
  }, ONE_SNAPSHOT);
}
