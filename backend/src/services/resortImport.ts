import { setImmediate as letTimersRun } from 'node:timers/promises';
import { boundaryBounds, packMap, type Resort } from '@ski/contract';
import { SIMULATED_MAP, SIMULATED_RESORT } from '@ski/engine/simulator';
import { area } from '@turf/area';
import { and, exists, not, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../core/database';
import { resorts } from '../models/resorts';
import { runs } from '../models/runs';
import { rebuildEntries } from './boardEntries';
import { saveMaps, type ResortWithMap } from './resortMaps';
import { foldForSearch, resolveResort } from './resorts';
import { beginChange, lockAllRiders } from './riderLock';
import { placeRun } from './runPlacement';
import { isRun } from './runs';

const RESORTS_PER_INSERT = 100;
/** Wider than `RESORT_MARGIN_M` wherever people ski. */
const NEAR_DEG = 0.01;

type ImportedResort = Resort & ResortWithMap;

interface ImportCounts {
  changedResorts: number;
  changedMaps: number;
  removedResorts: number;
  changedRuns: number;
}

function isAnyOf(column: SQLWrapper, ids: string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::text[])`;
}

function toRow({ map, ...resort }: ImportedResort): typeof resorts.$inferInsert {
  return { ...resort, searchName: foldForSearch(resort.name), bounds: boundaryBounds(resort.boundary).join() };
}

/** Returns the ids of the resorts that are new or different. */
async function saveResorts(tx: Database, outlines: ImportedResort[]): Promise<string[]> {
  const changedIds: string[] = [];
  for (let i = 0; i < outlines.length; i += RESORTS_PER_INSERT) {
    const insert = tx.insert(resorts).values(outlines.slice(i, i + RESORTS_PER_INSERT).map(toRow));
    const { rows } = await tx.execute<{ id: string }>(sql`
      ${insert.getSQL()}
      on conflict (id) do update
      set (name, search_name, country, center_lat, center_lon, boundary, area_m2, bounds) = (
        excluded.name, excluded.search_name, excluded.country, excluded.center_lat, excluded.center_lon,
        excluded.boundary, excluded.area_m2, excluded.bounds)
      where to_jsonb(resorts) <> to_jsonb(excluded)
      returning id`);
    changedIds.push(...rows.map(({ id }) => id));
  }
  return changedIds;
}

/** Resolves again each run that these resorts held or may now hold, and returns how many changed. */
async function resolveRunsAgain(tx: Database, resortIds: string[]): Promise<number> {
  const aroundStart = sql`box(
    point(${runs.startLon} - ${NEAR_DEG}, ${runs.startLat} - ${NEAR_DEG}),
    point(${runs.startLon} + ${NEAR_DEG}, ${runs.startLat} + ${NEAR_DEG}))`;
  const nearChangedResort = tx
    .select({ id: resorts.id })
    .from(resorts)
    .where(and(isAnyOf(resorts.id, resortIds), sql`${resorts.bounds} && ${aroundStart}`));
  const candidates = await tx
    .select({ riderId: runs.riderId, id: runs.id, resortId: runs.resortId, lat: runs.startLat, lon: runs.startLon })
    .from(runs)
    .where(or(isAnyOf(runs.resortId, resortIds), exists(nearChangedResort)));

  const changed = new Set<string | null | undefined>(resortIds);
  const riderIds: string[] = [];
  for (const { riderId, id, resortId, ...start } of candidates) {
    // The embedded database never yields by itself, and its folder's lock is kept alive by a timer.
    await letTimersRun();
    const resort = await resolveResort(tx, start);
    if (!changed.has(resortId) && !changed.has(resort?.id)) continue;
    const [{ upload }] = await tx.select({ upload: runs.upload }).from(runs).where(isRun(riderId, id));
    const change = await beginChange(tx, riderId);
    await tx
      .update(runs)
      .set({ ...placeRun(upload, resort), change })
      .where(isRun(riderId, id));
    riderIds.push(riderId);
  }
  for (const riderId of new Set(riderIds)) {
    await letTimersRun();
    await rebuildEntries(tx, riderId);
  }
  return riderIds.length;
}

/**
 * Adds and updates resorts, and moves earlier runs and their entries to match: all of it, or nothing. A resort that comes
 * without a map keeps the one that it has. `removeOthers` spares the resorts of `sparedIds` too.
 */
export function importResorts(
  db: Database,
  imported: ImportedResort[],
  removeOthers: boolean,
  sparedIds: string[] = [],
): Promise<ImportCounts> {
  return db.transaction(async (tx) => {
    await lockAllRiders(tx);
    const changedIds = await saveResorts(tx, imported);
    const changedMaps = await saveMaps(tx, imported);
    const keptIds = [SIMULATED_RESORT.id, ...imported.map(({ id }) => id), ...sparedIds];
    const removed = removeOthers
      ? await tx
          .delete(resorts)
          .where(not(isAnyOf(resorts.id, keptIds)))
          .returning({ id: resorts.id })
      : [];
    const touchedIds = [...changedIds, ...removed.map(({ id }) => id)];
    const changedRuns = touchedIds.length > 0 ? await resolveRunsAgain(tx, touchedIds) : 0;
    return { changedResorts: changedIds.length, changedMaps, removedResorts: removed.length, changedRuns };
  });
}

/** The browser preview rides there, so every server knows it. */
export async function addSimulatedResort(db: Database): Promise<void> {
  // Measured as every imported resort is.
  const areaM2 = area({ type: 'MultiPolygon', coordinates: SIMULATED_RESORT.boundary });
  await importResorts(db, [{ ...SIMULATED_RESORT, areaM2, map: packMap(SIMULATED_MAP) }], false);
}
