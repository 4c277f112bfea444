// Release 1.0.0 kept samples only around its runs, so deriving its days again does not see the whole of them.
import type { DerivedDay, Segment, TimeSpan } from '@ski/engine';
import { isRidden } from '../../db/dayTimeline';
import { gapOver, overlay } from '../../db/segmentOverlay';
import { overlaps } from '../../db/timeSpans';

/** Of a descent that missed the rules, 1.0.0 kept the times and no samples. It stays unless deriving found it again. */
export function withUnrecorded(derived: Segment[], stored: readonly Segment[]): Segment[] {
  const descents = derived.filter(({ isDescent }) => isDescent);
  return stored
    .filter(({ isDescent, kind, outline }) => isDescent && kind !== 'run' && outline.length === 0)
    .filter((missed) => !descents.some((descent) => overlaps(descent, missed)))
    .reduce((timeline, missed) => overlay(timeline, [missed]), derived);
}

/** The samples around a run can reach into one that the rider deleted, which must not come back as a shorter one. */
export function withoutRemnants({ segments, runs }: DerivedDay, knownDescents: readonly TimeSpan[]): DerivedDay {
  const isKnown = (span: TimeSpan): boolean => knownDescents.some((known) => overlaps(known, span));
  const remnants = segments.filter((each) => isRidden(each) && !isKnown(each));
  return {
    segments: remnants.reduce((timeline, remnant) => overlay(timeline, [gapOver(remnant)]), segments),
    runs: runs.filter(isKnown),
  };
}
