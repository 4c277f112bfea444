import type { Turn } from '../results';
import type { RiddenTurn } from './descent';
import { RAD_PER_DEG } from './maths';
import { HEADING_RAD, SPEED_MPS, UP_M } from './path';
import type { Segment } from './script';
import { STEP_MS, STEP_S, type Table } from './table';

export type TrueTurn = Pick<Turn, 'startT' | 'endT' | 'direction' | 'peakLatG' | 'durationMs'> & { angleDeg: number };

/** From pushing off to stopping. Descents joined by flats, counter-slopes or spins are one. */
export interface TrueDescent {
  startT: number;
  endT: number;
  /** Horizontal, along every bend of the path. */
  distanceM: number;
  /** The sum of all drops. */
  verticalM: number;
  /** The highest horizontal speed at any instant. */
  maxSpeedMs: number;
  turns: TrueTurn[];
}

export interface RideTruth {
  startT: number;
  endT: number;
  descents: TrueDescent[];
  /** When each segment of the script was ridden. */
  segments: { kind: Segment['kind']; startT: number; endT: number }[];
}

export function trueDescent(path: Table, startT: number, fromRow: number, turns: RiddenTurn[]): TrueDescent {
  const timeOf = (row: number): number => startT + row * STEP_MS;
  let distanceM = 0;
  let verticalM = 0;
  let maxSpeedMs = 0;
  let firstRow = fromRow;
  // The rider may first turn on the spot.
  while (firstRow < path.rows - 1 && path.get(firstRow, SPEED_MPS) < 0.2) firstRow++;
  for (let row = firstRow + 1; row < path.rows; row++) {
    distanceM += path.get(row, SPEED_MPS) * STEP_S;
    verticalM += Math.max(0, path.get(row - 1, UP_M) - path.get(row, UP_M));
    maxSpeedMs = Math.max(maxSpeedMs, path.get(row, SPEED_MPS));
  }
  return {
    startT: timeOf(firstRow),
    endT: timeOf(path.rows - 1),
    distanceM,
    verticalM,
    maxSpeedMs,
    turns: turns.map((turn) => ({
      startT: timeOf(turn.fromRow),
      endT: timeOf(turn.toRow),
      durationMs: (turn.toRow - turn.fromRow) * STEP_MS,
      direction: turn.side > 0 ? 'left' : 'right',
      peakLatG: turn.peakLatG,
      angleDeg: Math.abs(path.get(turn.toRow, HEADING_RAD) - path.get(turn.fromRow, HEADING_RAD)) / RAD_PER_DEG,
    })),
  };
}
