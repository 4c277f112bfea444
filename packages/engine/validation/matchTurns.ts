import { MAX_TURN_MS, MIN_TURN_MS, type Turn } from '../src';

/** Labels lie on a 0.1 s grid, with a step between one turn's end and the next one's start. */
const LABEL_SLACK_MS = 50;

export type KnownTurn = Pick<Turn, 'startT' | 'endT' | 'direction'> & { optional?: boolean };

export interface TurnMatch<Known extends KnownTurn> {
  hits: { known: Known; found: Turn }[];
  extra: number;
  missed: number;
}

/**
 * A found turn is a hit when its middle lies in a known turn of the same direction that has no other hit.
 * A known turn that the 0.6-6 s rule would not count is neither a hit nor a miss.
 */
export function matchTurns<Known extends KnownTurn>(
  knownTurns: readonly Known[],
  turns: readonly Turn[],
): TurnMatch<Known> {
  const taken = new Map<Known, Turn>();
  for (const turn of turns) {
    const middleT = (turn.startT + turn.endT) / 2;
    const known = knownTurns.find(
      (other) =>
        !taken.has(other) &&
        other.direction === turn.direction &&
        other.startT - LABEL_SLACK_MS <= middleT &&
        middleT <= other.endT + LABEL_SLACK_MS,
    );
    if (known) taken.set(known, turn);
  }
  const isRequired = ({ startT, endT, optional }: Known): boolean =>
    !optional && endT - startT >= MIN_TURN_MS && endT - startT <= MAX_TURN_MS;
  const hits = [...taken].filter(([known]) => isRequired(known)).map(([known, found]) => ({ known, found }));
  return { hits, extra: turns.length - taken.size, missed: knownTurns.filter(isRequired).length - hits.length };
}

export function f1Of(matches: readonly TurnMatch<KnownTurn>[]): number {
  const hits = matches.reduce((sum, match) => sum + match.hits.length, 0);
  const errors = matches.reduce((sum, match) => sum + match.extra + match.missed, 0);
  return (2 * hits) / (2 * hits + errors);
}
