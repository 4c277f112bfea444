import { resortAt, type LatLon, type Resort, type ResortSummary } from '@ski/contract';
import { remove as removeDiacritics } from 'diacritics';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../core/database';
import { ApiError } from '../core/errors';
import { resorts } from '../models/resorts';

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

export function boundsContain(lat: number | SQLWrapper, lon: number | SQLWrapper): SQL {
  return sql`${resorts.bounds} @> box(point(${lon}, ${lat}))`;
}

export async function resolveResort(db: Database, position: LatLon): Promise<Resort | null> {
  const nearby = await db
    .select({ ...RESORT_SUMMARY, boundary: resorts.boundary, areaM2: resorts.areaM2 })
    .from(resorts)
    .where(boundsContain(position.lat, position.lon))
    .orderBy(resorts.id);
  return resortAt(nearby, position);
}

export async function getResort(db: Database, resortId: string): Promise<ResortSummary> {
  const [resort] = await db.select(RESORT_SUMMARY).from(resorts).where(eq(resorts.id, resortId));
  if (!resort) throw new ApiError('notFound', 'There is no such resort.');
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
