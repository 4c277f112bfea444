import { indexResortMaps, resortAt } from '@ski/contract';
import type { MountainIndex, ScoredRun } from '@ski/engine';
import { exportsIn, readExports } from '@ski/openskimap';
import { createProgress } from './progress';

export interface Mountains {
  index: MountainIndex;
  withResort(run: ScoredRun): ScoredRun & { resort: { id: string; name: string } | null };
}

/** Reads OpenSkiMap's three exports from a folder, as the server does. */
export async function readMountains(folder: string): Promise<Mountains> {
  const progress = createProgress(folder, process.stderr);
  const { resorts } = await readExports(exportsIn(folder), (_, share) => progress.update(share)).finally(
    progress.clear,
  );
  const index = indexResortMaps(resorts.flatMap(({ map }) => map ?? []));
  return {
    index,
    withResort(run) {
      const resort = resortAt(resorts, run.points[0]);
      // A file that is taken as one run has not met the map yet.
      const pistes = run.pistes ?? index.pistesAlong(run.points);
      return { ...run, pistes, resort: resort && { id: resort.id, name: resort.name } };
    },
  };
}
