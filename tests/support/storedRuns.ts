import type { Database } from '../../src/db/database';
import { insertRun, type NewRun } from '../../src/db/runs';
import { madeUpRun } from './madeUpRun';
import { memoryDatabase } from './memoryDatabase';
import { HOUR_MS } from './units';

export function runOn(dayKey: string, hour: number, overrides: Partial<NewRun> = {}): NewRun {
  return madeUpRun(Date.parse(dayKey) + hour * HOUR_MS, { dayKey, ...overrides });
}

export async function databaseWith(runs: NewRun[], database: Database = memoryDatabase()): Promise<Database> {
  await database.write(async (db) => {
    for (const run of runs) await insertRun(db, run);
  });
  return database;
}
