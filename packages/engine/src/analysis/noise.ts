// The tests that a verdict must pass. Evidence is in standard deviations of a normal distribution.
import { mean, sum } from 'd3-array';

/** Chance passes this once in 20, counting both directions. */
export const CLEAR_EVIDENCE = 1.96;
/** Chance passes this once in 100. */
export const STRONG_EVIDENCE = 2.58;
/** The usual spread counts as this many values, so that two or three that happen to agree prove nothing. */
const USUAL_SPREAD_WEIGHT = 3;

/** A mean, and how sure it is. */
export interface Estimate {
  mean: number;
  standardError: number;
  count: number;
}

/** `unclear`: the difference is within its noise, or there is too little to tell. */
export type Verdict = 'higher' | 'lower' | 'unclear';

export interface Change {
  before: number;
  after: number;
  verdict: Verdict;
}

function squaresAround(centre: number, values: readonly number[]): number {
  return sum(values, (value) => (value - centre) ** 2);
}

/** Student's t as the normal deviate of the same probability, by Wallace's approximation. */
function evidenceOf(difference: number, standardError: number, freedom: number): number {
  if (difference === 0) return 0;
  const size = Math.sqrt(freedom * Math.log(1 + (difference / standardError) ** 2 / freedom));
  return (Math.sign(difference) * size * (8 * freedom + 1)) / (8 * freedom + 3);
}

export function verdictOf(evidence: number): Verdict {
  if (!(Math.abs(evidence) >= CLEAR_EVIDENCE)) return 'unclear';
  return evidence > 0 ? 'higher' : 'lower';
}

/** Null for fewer than two values. */
export function estimateMean(values: readonly number[]): Estimate | null {
  const count = values.length;
  if (count < 2) return null;
  const centre = sum(values) / count;
  return { mean: centre, standardError: Math.sqrt(squaresAround(centre, values) / (count - 1) / count), count };
}

/** How surely the true mean lies above `level`. Negative where it lies below. */
export function evidenceAbove(estimate: Estimate, level: number): number {
  return evidenceOf(estimate.mean - level, estimate.standardError, estimate.count - 1);
}

/**
 * A t-test of whether `values` rise with `places`, which must not all be the same. `usualSpread` is the standard
 * deviation that such values have when nothing changes. They are never taken to be steadier than that.
 */
export function evidenceOfRise(places: readonly number[], values: readonly number[], usualSpread: number): number {
  const [middle, level] = [mean(places) ?? NaN, mean(values) ?? NaN];
  const placeSquares = squaresAround(middle, places);
  const slope = sum(values, (value, i) => (value - level) * (places[i] - middle)) / placeSquares;
  const freedom = values.length - 2 + USUAL_SPREAD_WEIGHT;
  const squares = squaresAround(level, values) - slope ** 2 * placeSquares + USUAL_SPREAD_WEIGHT * usualSpread ** 2;
  return evidenceOf(slope, Math.sqrt(Math.max(squares / freedom, usualSpread ** 2) / placeSquares), freedom);
}

/** The same test of two groups, neither of them empty. */
export function compareGroups(earlier: readonly number[], later: readonly number[], usualSpread: number): Change {
  const places = [...earlier.map(() => 0), ...later.map(() => 1)];
  const evidence = evidenceOfRise(places, [...earlier, ...later], usualSpread);
  return { before: mean(earlier) ?? NaN, after: mean(later) ?? NaN, verdict: verdictOf(evidence) };
}
