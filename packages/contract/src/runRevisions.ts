// Two phones can revise one run without hearing of each other. Phone and server settle that with these same rules.
import type { PartRevisions, RunUpload } from './run';

type Revised = Pick<RunUpload, 'revision' | 'revisedIn'>;

/** `ride` is all but the name and the gear: the figures and the correction that they were derived under. */
export type NewerParts = Record<'name' | 'gear' | 'ride', boolean>;

export function partRevisionsOf({ revision, revisedIn }: Revised): PartRevisions {
  return revisedIn ?? { name: revision, gear: revision, correction: revision, figures: revision };
}

/** Where `offered` has the higher revision. The rider's correction outranks any scoring that did not know of it. */
export function newerParts(offered: PartRevisions, kept: PartRevisions): NewerParts {
  return {
    name: offered.name > kept.name,
    gear: offered.gear > kept.gear,
    ride:
      offered.correction === kept.correction ? offered.figures > kept.figures : offered.correction > kept.correction,
  };
}

export function hasNewerPart(offered: PartRevisions, kept: PartRevisions): boolean {
  return Object.values(newerParts(offered, kept)).includes(true);
}

/** Takes each part from the higher revision. `kept` is the server's copy: it wins ties, and is returned if it wins all. */
export function mergeRevisions(offered: RunUpload, kept: RunUpload): RunUpload {
  if (!hasNewerPart(partRevisionsOf(offered), partRevisionsOf(kept))) return kept;
  const isNewer = newerParts(partRevisionsOf(offered), partRevisionsOf(kept));
  const [named, geared, ridden] = [isNewer.name, isNewer.gear, isNewer.ride].map((wins) => (wins ? offered : kept));
  return {
    ...ridden,
    name: named.name,
    equipment: geared.equipment,
    stance: geared.stance,
    revision: Math.max(offered.revision, kept.revision + 1),
    revisedIn: { ...partRevisionsOf(ridden), name: partRevisionsOf(named).name, gear: partRevisionsOf(geared).gear },
  };
}
