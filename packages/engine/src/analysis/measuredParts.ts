import type { TrackPoint } from '../results';
import { pointsBetween, unbrokenParts } from '../track/trackPoints';

/**
 * A span of a track as the parts that have fixes. An end of the span that falls in a gap is a part of one point, so
 * that what joins it to the rest is drawn as a gap too.
 */
export function measuredPartsBetween(points: readonly TrackPoint[], startT: number, endT: number): TrackPoint[][] {
  const span = pointsBetween(points, startT, endT);
  if (span.length === 0) return [];
  const parts = unbrokenParts(points).flatMap((part) => {
    const [fromT, toT] = [Math.max(startT, part[0].t), Math.min(endT, part[part.length - 1].t)];
    return fromT <= toT ? [pointsBetween(part, fromT, toT)] : [];
  });
  const isMeasured = (t: number): boolean => parts.some((part) => part.some((point) => point.t === t));
  const loneEnd = (end: TrackPoint): TrackPoint[][] => (isMeasured(end.t) ? [] : [[end]]);
  return [...loneEnd(span[0]), ...parts, ...loneEnd(span[span.length - 1])];
}
