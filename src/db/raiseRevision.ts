import type { RunPart } from '@ski/contract';
import { sql, type SQL } from 'drizzle-orm';
import { runs } from './schema';

/** Spread this into every update of a run that other phones should see. `part` says what changed, for merging. */
export function raiseRevision(part: RunPart): { revision: SQL; revisedIn: SQL; updatedAt: number } {
  const revision = sql`${runs.revision} + 1`;
  return { revision, revisedIn: sql`json_set(${runs.revisedIn}, ${`$.${part}`}, ${revision})`, updatedAt: Date.now() };
}
