import { mean, rank, sum } from 'd3-array';
import type { Turn, TurnShape } from '../src';

export const SHAPE_MEASURES = ['radiusM', 'angleDeg', 'speedMps', 'loadCentre', 'buildMs', 'hold', 'deadMs'] as const;
/** Fewer turns make halves too small to average. */
const MIN_TURNS = 10;

function centredRanks(values: number[]): number[] {
  const ranks = [...rank(values)];
  const middle = mean(ranks) ?? 0;
  return ranks.map((value) => value - middle);
}

/** Split-half reliability: alternate pairs of turns are averaged apart, and the runs ranked by each (Spearman-Brown). */
export function reliability(runs: { turns: Turn[] }[], measure: keyof TurnShape): number {
  const halves = runs
    .filter(({ turns }) => turns.length >= MIN_TURNS)
    .map(({ turns }) =>
      [0, 1].map((half) => mean(turns, (turn, i) => ((i >> 1) % 2 === half ? turn.shape?.[measure] : null)) ?? NaN),
    )
    .filter((pair) => pair.every(Number.isFinite));
  const [first, second] = [0, 1].map((half) => centredRanks(halves.map((pair) => pair[half])));
  const product = (left: number[], right: number[]): number => sum(left, (value, i) => value * right[i]);
  const correlation = product(first, second) / Math.sqrt(product(first, first) * product(second, second));
  return (2 * correlation) / (1 + correlation);
}
