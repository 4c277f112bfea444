import type { Turn, WindowAnalysis } from '@ski/engine';

export function endsOf({ turns }: WindowAnalysis): { first: Turn; last: Turn } {
  return { first: turns[0], last: turns[turns.length - 1] };
}

/** The numbers of the window's first and last turn, as texts show them. */
export function turnRangeOf(best: WindowAnalysis): { first: number; last: number } {
  const { first, last } = endsOf(best);
  return { first: first.index + 1, last: last.index + 1 };
}
