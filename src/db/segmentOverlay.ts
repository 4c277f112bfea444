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

/** Puts two rows of segments end to end. Time between them is a gap, and a lift or rest that was cut in two is one again. */
function joined(before: Segment[], after: Segment[]): Segment[] {
  const [last, [first, ...others]] = [before[before.length - 1], after];
  if (!last || !first) return [...before, ...after];
  if (last.endedAt < first.startedAt) {
    return joined(joined(before, [gapOver({ startedAt: last.endedAt, endedAt: first.startedAt })]), after);
  }
  if (last.kind !== first.kind || last.isDescent || first.isDescent || last.lift?.id !== first.lift?.id) {
    return [...before, ...after];
  }
  const whole: Segment = {
    ...last,
    endedAt: first.endedAt,
    verticalM: last.verticalM + first.verticalM,
    distanceM: last.distanceM + first.distanceM,
    outline: [...last.outline, ...first.outline],
  };
  return [...before.slice(0, -1), whole, ...others];
}

/** A timeline in which `over` takes the place of whatever `under` has at those times. Both are in time order. */
export function overlay(under: readonly Segment[], over: readonly Segment[]): Segment[] {
  const { startedAt, endedAt } = spanning(over);
  const before = under.flatMap((segment) => cutTo(segment, -Infinity, startedAt));
  const after = under.flatMap((segment) => cutTo(segment, endedAt, Infinity));
  return joined(joined(before, [...over]), after);
}

const HOW_TELLING: Record<SegmentKind, number> = { gap: 0, rest: 1, vehicle: 2, lift: 3, practice: 4, run: 5 };

/** One timeline of several sessions, as where a file fills a pause. Where two overlap, the more telling segment shows. */
export function interleave<Laid extends Segment>(segments: readonly Laid[]): Laid[] {
  let timeline: Laid[] = [];
  for (const over of sort(segments, ({ kind }) => HOW_TELLING[kind])) {
    timeline = timeline.flatMap((under) =>
      overlaps(under, over)
        ? [...cutTo(under, -Infinity, over.startedAt), ...cutTo(under, over.endedAt, Infinity)]
        : under,
    );
    timeline.push(over);
  }
  return sort(timeline, ({ startedAt }) => startedAt);
}
