import { sort } from 'd3-array';

interface ScoreMark {
  id: string;
  /** In points. */
  x: number;
  gRank: number;
}

/** The marks that have room for a label `width` wide: the selected one first, then the higher scores. */
export function marksToLabel<T extends ScoreMark>(marks: readonly T[], width: number, selectedId?: string): T[] {
  const labelled: T[] = [];
  for (const mark of sort(marks, ({ id, gRank }) => (id === selectedId ? -Infinity : -gRank))) {
    if (labelled.every(({ x }) => Math.abs(x - mark.x) >= width)) labelled.push(mark);
  }
  return labelled;
}
