import { NIL, v5 as uuidFromName } from 'uuid';
import { z } from 'zod';
import { partRevisionsSchema } from './run';

/** Every accepted run that the server has for a rider. `change` is the cursor that covers the run's latest change. */
export const runIndexSchema = z.array(
  z.object({ id: z.uuid(), name: z.string().nullable(), revisedIn: partRevisionsSchema, change: z.int() }),
);
export type RunIndex = z.infer<typeof runIndexSchema>;

export const runComparisonSchema = z.object({ index: runIndexSchema.nullable() });

export type IndexedRun = Omit<RunIndex[number], 'change'>;

/** A run that was never revised is its id and name alone, which is also how release 1.0.0 reads every run. */
export function fingerprintOf({ id, name, revisedIn }: IndexedRun): string {
  const revisions = [revisedIn.name, revisedIn.gear, revisedIn.correction, revisedIn.figures];
  return id + (name ?? '') + (Math.max(...revisions) > 0 ? `\n${revisions.join()}` : '');
}

/** The same for any two lists of the same runs with the same names and revisions, in any order. */
export function digestOfRuns(runs: IndexedRun[]): string {
  return uuidFromName(JSON.stringify(runs.map(fingerprintOf).sort()), NIL);
}
