import { NIL, v5 as uuidFromName } from 'uuid';
import { z } from 'zod';

/** Every run that the server has for a rider. `change` is the cursor that covers the run's latest change. */
export const runIndexSchema = z.array(z.object({ id: z.uuid(), name: z.string().nullable(), change: z.int() }));
export type RunIndex = z.infer<typeof runIndexSchema>;

export const runComparisonSchema = z.object({ index: runIndexSchema.nullable() });

/** The same for any two lists of the same runs under the same names, in any order. */
export function digestOfRuns(runs: { id: string; name: string | null }[]): string {
  return uuidFromName(JSON.stringify(runs.map(({ id, name }) => id + (name ?? '')).sort()), NIL);
}
