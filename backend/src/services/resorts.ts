import {
  cellBounds,
  RESORT_MARGIN_M,
  resortAt,
  type LatLon,
  type ListedResort,
  type Resort,
  type ResortSummary,
} from '@ski/contract';
import { boundsAround, widenBounds, type Bounds } from '@ski/engine';
import { remove as removeDiacritics } from 'diacritics';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../core/database';
import { RequestRefusal } from '../core/errors';
import { resortMaps, resorts } from '../models/resorts';

const MAX_SEARCH_RESULTS = 20;
/** Maps and keyboards disagree on these: Val d’Isère or d'Isere, St. or St, Saint-Gervais or Saint Gervais. */
const BETWEEN_WORDS = /[\s\p{Pd}'‘’`.,/]+/u;

export const RESORT_SUMMARY = {
  id: resorts.id,
  name: resorts.name,
  country: resorts.country,
  centerLat: resorts.centerLat,
  centerLon: resorts.centerLon,
};

/** Decomposing strips marks in any script. Letters such as ø, ł and ß do not decompose, and need the table. */
export function foldForSearch(text: string): string {
  return removeDiacritics(text.normalize('NFKD').replace(/\p{M}/gu, '')).toLowerCase();
}

const RESORT = { ...RESORT_SUMMARY, boundary: resorts.boundary, areaM2: resorts.areaM2 };

/** A cell's answer reaches this far beyond it, to hold the neighbours of a resort at its edge. */
const CELL_MARGIN_M = 2000;

function boundsOverlap([west, south, east, north]: Bounds): SQL {
  return sql`${resorts.bounds} && box(point(${west}, ${south}), point(${east}, ${north}))`;
}

export async function resolveResort(db: Database, position: LatLon): Promise<Resort | null> {
  const nearby = await db
    .select(RESORT)
    .from(resorts)
    .where(boundsOverlap(boundsAround(position, RESORT_MARGIN_M)))
    .orderBy(resorts.id);
  return resortAt(nearby, position);
}

export function listResortsInCell(db: Database, cell: string): Promise<ListedResort[]> {
  return db
    .select({ ...RESORT, mapVersion: resortMaps.version })
    .from(resorts)
    .leftJoin(resortMaps, eq(resortMaps.resortId, resorts.id))
    .where(boundsOverlap(widenBounds(cellBounds(cell), CELL_MARGIN_M)))
    .orderBy(resorts.id);
}

export async function getResort(db: Database, resortId: string): Promise<ResortSummary> {
  const [resort] = await db.select(RESORT_SUMMARY).from(resorts).where(eq(resorts.id, resortId));
  if (!resort) throw new RequestRefusal('notFound', 'There is no such resort.');
  return resort;
}

/** Resorts whose names hold every word, those that begin with the first one ahead, and then the largest. */
export function searchResorts(db: Database, text: string): Promise<ResortSummary[]> {
  const words = foldForSearch(text).split(BETWEEN_WORDS);
  return db
    .select(RESORT_SUMMARY)
    .from(resorts)
    .where(and(...words.map((word) => sql`strpos(${resorts.searchName}, ${word}) > 0`)))
    .orderBy(sql`starts_with(${resorts.searchName}, ${words[0]}) desc, ${resorts.areaM2} desc`, resorts.id)
    .limit(MAX_SEARCH_RESULTS);
}
