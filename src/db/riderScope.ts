// A phone can hold the rides of several accounts. Every query and edit for a screen goes through one of these conditions.
// They are raw SQL, since Drizzle drops table names from the selected fields of a query without a join.
import { sql, type SQL } from 'drizzle-orm';

/** The rider is whoever signed in last, also after signing out. Rides that no account owns are shown to any rider. */
function belongsToRider(table: string): string {
  return `(${table}.account_id is null or ${table}.account_id = (select id from accounts where state != 'replaced'))`;
}

/** `isKept` for `runs` under another name, as in a subquery. */
export function isKeptAs(table: string): SQL {
  return sql.raw(`(${belongsToRider(table)} and not ${table}.deleted and ${table}.standing in ('found', 'counted'))`);
}

/** The rider's runs that count. A deleted run only waits for the server to hear of it. */
export const isKept: SQL = isKeptAs('runs');

/** The rider's runs, with those that no longer count. For edits, and for offering to undo them. */
export const isRidersRun: SQL = sql.raw(`(${belongsToRider('runs')} and not runs.deleted)`);

/** The rider's sessions. Join `sessions` to scope their segments and recordings. */
export const isRidersSession: SQL = sql.raw(belongsToRider('sessions'));
