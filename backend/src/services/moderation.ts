import { displayNameFault, type HiddenRider, type Hiding } from '@ski/contract';
import { and, count, desc, eq, max, sql } from 'drizzle-orm';
import type { Database } from '../core/database';
import { RequestRefusal } from '../core/errors';
import { boardEntries } from '../models/boardEntries';
import { hiddenRiders, reports } from '../models/moderation';
import { riders } from '../models/riders';
import { rebuildEntries } from './boardEntries';

const MASKED_NAME = '•••';

/** Judging a page's names anew would cost as much as reading the page. */
const MAX_JUDGED_NAMES = 100_000;
const judgedNames = new Map<string, string>();

function masked(name: string): string {
  if (judgedNames.size >= MAX_JUDGED_NAMES) judgedNames.clear();
  const shown = judgedNames.get(name) ?? (displayNameFault(name) ? MASKED_NAME : name);
  judgedNames.set(name, shown);
  return shown;
}

/** Select these beside a rider, and pass the rows through `showTo`. */
export const RIDER_LABEL = {
  profileId: riders.id,
  displayName: riders.displayName,
  isDemoRider: sql<boolean>`${riders.email} is null`,
};

/** Leaves out the riders whom the viewer has hidden, and masks names that were stored before today's rules. */
export async function showTo<Row extends HiddenRider & { isDemoRider: boolean }>(
  db: Database,
  viewerId: string,
  rows: Row[],
): Promise<Row[]> {
  const hiddenIds = new Set((await listHiddenRiders(db, viewerId)).map(({ profileId }) => profileId));
  return rows
    .filter(({ profileId }) => !hiddenIds.has(profileId))
    .map((row) => (row.isDemoRider ? row : { ...row, displayName: masked(row.displayName) }));
}

export function listHiddenRiders(db: Database, viewerId: string): Promise<HiddenRider[]> {
  return db
    .select({ profileId: hiddenRiders.riderId, displayName: hiddenRiders.displayName })
    .from(hiddenRiders)
    .where(eq(hiddenRiders.viewerId, viewerId))
    .orderBy(hiddenRiders.displayName);
}

export function hideRider(db: Database, viewerId: string, riderId: string, { isReported }: Hiding): Promise<void> {
  if (riderId === viewerId)
    throw new RequestRefusal('invalidRequest', 'To leave the boards, turn your visibility off.');
  return db.transaction(async (tx) => {
    const [rider] = await tx.select(RIDER_LABEL).from(riders).where(eq(riders.id, riderId)).for('key share');
    if (!rider) return;
    const { displayName } = rider;
    // The name of a rider who has left the boards is private.
    const isOnBoards = (await tx.$count(boardEntries, eq(boardEntries.riderId, riderId))) > 0;
    const [shown] = isOnBoards ? await showTo(tx, viewerId, [rider]) : [];
    await tx
      .insert(hiddenRiders)
      .values({ viewerId, riderId, displayName: shown?.displayName ?? MASKED_NAME })
      .onConflictDoNothing();
    if (isReported)
      await tx.insert(reports).values({ reporterId: viewerId, riderId, displayName }).onConflictDoNothing();
  });
}

/** A report stays with the operator. */
export async function showRider(db: Database, viewerId: string, riderId: string): Promise<void> {
  await db.delete(hiddenRiders).where(and(eq(hiddenRiders.viewerId, viewerId), eq(hiddenRiders.riderId, riderId)));
}

export interface ReportedRider {
  id: string;
  name: string;
  reportedAs: string[];
  reportCount: number;
  lastReportedAt: Date | null;
}

/** The most reported first. */
export function listReports(db: Database): Promise<ReportedRider[]> {
  return db
    .select({
      id: riders.id,
      name: riders.displayName,
      reportedAs: sql<string[]>`array_agg(distinct ${reports.displayName})`,
      reportCount: count(),
      lastReportedAt: max(reports.reportedAt),
    })
    .from(reports)
    .innerJoin(riders, eq(riders.id, reports.riderId))
    .groupBy(riders.id)
    .orderBy(desc(count()), riders.id);
}

/** The operator's verdict, which closes the rider's reports. Returns their name, or null if there is no such rider. */
export function setBarred(db: Database, riderId: string, isBarred: boolean): Promise<string | null> {
  return db.transaction(async (tx) => {
    const [rider] = await tx.update(riders).set({ isBarred }).where(eq(riders.id, riderId)).returning(RIDER_LABEL);
    await tx.delete(reports).where(eq(reports.riderId, riderId));
    await rebuildEntries(tx, riderId);
    return rider?.displayName ?? null;
  });
}
