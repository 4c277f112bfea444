import { least } from 'd3-array';
import { roundDomain, type Domain, type Plot } from '../charts/plot';

/** A point or two between runs is noise, and should not fill a chart. */
const MIN_G_RANK_SPAN = 10;

export function gRankDomain(gRanks: readonly number[]): Domain {
  return roundDomain(gRanks, MIN_G_RANK_SPAN, 4);
}

/** `first` to `last`, widened so that no dot sits on an edge. */
export function paddedDomain(first: number, last: number): Domain {
  const padding = (last - first) * 0.05 || 1;
  return [first - padding, last + padding];
}

interface Dot {
  x: number;
  gRank: number;
}

/** Any number of discs as one path, since a thousand SVG elements are slow on a phone. */
export function discs<T>(
  items: readonly T[],
  centreOf: (item: T, place: number) => [number, number],
  radius: number,
): string {
  const half = `a${radius} ${radius} 0 1 0`;
  const disc = `m${-radius} 0${half} ${2 * radius} 0${half} ${-2 * radius} 0`;
  return items
    .map(centreOf)
    .map(([x, y]) => `M${x.toFixed(1)} ${y.toFixed(1)}${disc}`)
    .join('');
}

/** The dot nearest to a tap, if one is within `reach` points of it. */
export function dotNear<T extends Dot>(dots: readonly T[], x: number, y: number, plot: Plot, reach: number): T | null {
  const distance = (dot: T): number => Math.hypot(plot.x(dot.x) - x, plot.y(dot.gRank) - y);
  const nearest = least(dots, distance);
  return nearest && distance(nearest) <= reach ? nearest : null;
}
