import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { MapDownload, ResortMap } from '@ski/contract';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../core/database';
import { RequestRefusal } from '../core/errors';
import { resortMaps } from '../models/resorts';

const MAPS_PER_INSERT = 50;
const VERSION_LENGTH = 16;

export interface ResortWithMap {
  id: string;
  map?: ResortMap | null;
}

/** Stores each map as the download that it is served as, and returns how many are new or different. */
export async function saveMaps(tx: Database, resorts: readonly ResortWithMap[]): Promise<number> {
  const stored = await tx.select({ id: resortMaps.resortId, version: resortMaps.version }).from(resortMaps);
  const storedVersions = new Map(stored.map(({ id, version }) => [id, version]));
  let changedCount = 0;
  for (let i = 0; i < resorts.length; i += MAPS_PER_INSERT) {
    const rows: (typeof resortMaps.$inferInsert)[] = [];
    for (const { id, map } of resorts.slice(i, i + MAPS_PER_INSERT)) {
      if (!map) continue;
      const version = createHash('sha256').update(JSON.stringify(map)).digest('hex').slice(0, VERSION_LENGTH);
      if (version === storedVersions.get(id)) continue;
      const download: MapDownload = { version, map };
      rows.push({ resortId: id, version, gzipped: await promisify(gzip)(JSON.stringify(download)) });
    }
    if (rows.length === 0) continue;
    const set = { version: sql`excluded.version`, gzipped: sql`excluded.gzipped` };
    await tx.insert(resortMaps).values(rows).onConflictDoUpdate({ target: resortMaps.resortId, set });
    changedCount += rows.length;
  }
  return changedCount;
}

export async function getMapDownload(db: Database, resortId: string): Promise<typeof resortMaps.$inferSelect> {
  const [download] = await db.select().from(resortMaps).where(eq(resortMaps.resortId, resortId));
  if (!download) throw new RequestRefusal('notFound', 'There is no map of such a resort.');
  return download;
}
