import type { Segment, SegmentKind, TimeSpan } from '@ski/engine';
import { sort } from 'd3-array';
import { overlaps, spanning } from './timeSpans';

export function gapOver({ startedAt, endedAt }: TimeSpan): Segment {
  const nothingKnown = { verticalM: 0, distanceM: 0, turnCount: null, isDescent: false, lift: null, outline: [] };
  return { kind: 'gap', startedAt, endedAt, ...nothingKnown };
}

/** The part of a segment between two times, if it has one, with its share of the figures. */
function cutTo<Cut extends Segment>(segment: Cut, fromT: number, toT: number): Cut[] {
  const [startedAt, endedAt] = [Math.max(segment.startedAt, fromT), Math.min(segment.endedAt, toT)];
  if (startedAt >= endedAt) return [];
  const share = (endedAt - startedAt) / (segment.endedAt - segment.startedAt);
  const outline = segment.outline.filter(({ t }) => t >= fromT && t <= toT);
  const { verticalM, distanceM } = segment;
  return [{ ...segment, startedAt, endedAt, outline, verticalM: share * verticalM, distanceM: share * distanceM }];
}

function isCutInTwo(earlier: Segment, later: Segment): boolean {
  const isAlike = earlier.kind === later.kind && earlier.lift?.id === later.lift?.id;
  return isAlike && !earlier.isDescent && !later.isDescent;
}

function asOne<Whole extends Segment>(earlier: Whole, later: Segment): Whole {
  return {
    ...earlier,
    endedAt: later.endedAt,
    verticalM: earlier.verticalM + later.verticalM,
    distanceM: earlier.distanceM + later.distanceM,
    outline: [...earlier.outline, ...later.outline],
  };
}

/** Puts two rows of segments end to end. Time between them is a gap, and a lift or rest that was cut in two is one again. */
function joined(before: Segment[], after: Segment[]): Segment[] {
  const [last, [first, ...others]] = [before[before.length - 1], after];
  if (!last || !first) return [...before, ...after];
  if (last.endedAt < first.startedAt) {
    return joined(joined(before, [gapOver({ startedAt: last.endedAt, endedAt: first.startedAt })]), after);
  }
  return isCutInTwo(last, first) ? [...before.slice(0, -1), asOne(last, first), ...others] : [...before, ...after];
}

/** A timeline in which `over` takes the place of whatever `under` has at those times. Both are in time order. */
export function overlay(under: readonly Segment[], over: readonly Segment[]): Segment[] {
  const { startedAt, endedAt } = spanning(over);
  const before = under.flatMap((segment) => cutTo(segment, -Infinity, startedAt));
  const after = under.flatMap((segment) => cutTo(segment, endedAt, Infinity));
  return joined(joined(before, [...over]), after);
}

const HOW_TELLING: Record<SegmentKind, number> = { gap: 0, rest: 1, vehicle: 2, lift: 3, practice: 4, run: 5 };

/**
 * One timeline of several sessions, as where a file fills a pause. Where two overlap, the more telling segment shows,
 * or else the longer. A lift that both saw is one lift.
 */
export function interleave<Laid extends Segment>(segments: readonly Laid[]): Laid[] {
  let laid: Laid[] = [];
  const byKind = ({ kind }: Laid): number => HOW_TELLING[kind];
  for (const over of sort(segments, byKind, ({ startedAt, endedAt }) => endedAt - startedAt)) {
    laid = laid.flatMap((under) =>
      overlaps(under, over)
        ? [...cutTo(under, -Infinity, over.startedAt), ...cutTo(under, over.endedAt, Infinity)]
        : under,
    );
    laid.push(over);
  }
  const timeline: Laid[] = [];
  for (const segment of sort(laid, ({ startedAt }) => startedAt)) {
    const last = timeline.at(-1);
    if (last?.endedAt !== segment.startedAt || !isCutInTwo(last, segment)) timeline.push(segment);
    else timeline[timeline.length - 1] = asOne(last, segment);
  }
  return timeline;
}
