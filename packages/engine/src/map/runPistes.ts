// What a run's pistes say of it.
import { greatest, group, groups, max, sort, sum } from 'd3-array';
import { usualGRank } from '../analysis/trends';
import type { RunPiste } from './mountain';
import { foldPisteName } from './pisteKey';

const MAX_TITLE_PISTES = 2;
/** A run that was mostly elsewhere is not named after the little of it that was on a named piste. */
const MIN_NAMED_SHARE = 1 / 3;
/** The top of every run shares a few metres with some other piste. */
const MIN_TITLE_SHARE = 0.15;

/** The pistes that a run is called after: the two longest that have a name, in riding order. Empty if there are none. */
export function titlePistes(pistes: readonly RunPiste[], runDistanceM: number): string[] {
  const named = pistes.flatMap(({ name, distanceM }) => (name ? { name, distanceM } : []));
  const lengths = groups(named, ({ name }) => foldPisteName(name)).map(([, parts]): [string, number] => [
    parts[0].name,
    sum(parts, (part) => part.distanceM),
  ]);
  const namedM = sum(lengths, ([, lengthM]) => lengthM);
  if (namedM < MIN_NAMED_SHARE * runDistanceM) return [];
  const longest = sort(lengths, ([, lengthM]) => -lengthM)
    .filter(([, lengthM], rank) => rank === 0 || lengthM >= MIN_TITLE_SHARE * namedM)
    .slice(0, MAX_TITLE_PISTES);
  return lengths.filter((entry) => longest.includes(entry)).map(([name]) => name);
}

/** The piste that holds most of a span, such as that of the best 8. Null if most of it was on none. */
export function pisteDuring(pistes: readonly RunPiste[], startT: number, endT: number): RunPiste | null {
  const sharedMs = (piste: RunPiste): number =>
    Math.max(0, Math.min(endT, piste.endT) - Math.max(startT, piste.startT));
  return sum(pistes, sharedMs) >= (endT - startT) / 2 ? (greatest(pistes, sharedMs) ?? null) : null;
}

/** A G-Rank, and the piste of its best 8. */
export interface PisteScore {
  piste: RunPiste;
  gRank: number;
}

export interface PisteRecord {
  /** The piste as the newest score names it. */
  piste: RunPiste;
  runCount: number;
  best: number | null;
  typical: number | null;
}

/** The best and typical G-Rank of each group of scores, which come oldest first. */
export function recordsBy(scores: readonly PisteScore[], keyOf: (piste: RunPiste) => unknown): PisteRecord[] {
  return [...group(scores, ({ piste }) => keyOf(piste)).values()].map((some) => {
    const gRanks = some.map(({ gRank }) => gRank);
    return {
      piste: some[some.length - 1].piste,
      runCount: some.length,
      best: max(gRanks) ?? null,
      typical: usualGRank(gRanks),
    };
  });
}
