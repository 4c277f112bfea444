import { range, sum } from 'd3-array';
import type { Turn, TurnShape } from '../results';
import { STANDARD_GRAVITY_MPS2 } from '../samples';
import type { RiddenTurn } from './descent';
import { RAD_PER_DEG } from './maths';
import { HEADING_RAD, LEFT_MPS2, SPEED_MPS, UP_M } from './path';
import type { Segment } from './script';
import { STEP_MS, STEP_S, type Table } from './table';

export type TrueTurn = Pick<Turn, 'startT' | 'endT' | 'direction' | 'peakLatG' | 'durationMs'> & {
  angleDeg: number;
  shape: TurnShape;
};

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

/** When a turn is loaded, read from the path itself with no sensor or filter between. */
function trueLoad(
  path: Table,
  { fromRow, toRow, side, peakLatG }: RiddenTurn,
): Pick<TurnShape, 'loadCentre' | 'buildMs' | 'hold'> & { loadedFromMs: number; loadedUntilMs: number } {
  const shares = range(fromRow + 1, toRow + 1).map(
    (row) => (side * path.get(row, LEFT_MPS2)) / (peakLatG * STANDARD_GRAVITY_MPS2),
  );
  return {
    loadCentre: sum(shares, (share, i) => share * (i + 0.5)) / sum(shares) / shares.length,
    buildMs: STEP_MS * shares.findIndex((share) => share >= 1 / 2),
    hold: sum(shares) / shares.length,
    loadedFromMs: STEP_MS * (fromRow + shares.findIndex((share) => share >= 1 / 4)),
    loadedUntilMs: STEP_MS * (toRow - shares.reverse().findIndex((share) => share >= 1 / 4)),
  };
}

function trueTurns(path: Table, timeOf: (row: number) => number, turns: RiddenTurn[]): TrueTurn[] {
  const timings = turns.map((turn) => trueLoad(path, turn));
  return turns.map(({ fromRow, toRow, side, peakLatG }, index) => {
    const { loadCentre, buildMs, hold, loadedUntilMs } = timings[index];
    const next = index + 1 < timings.length ? timings[index + 1] : null;
    const angleDeg = Math.abs(path.get(toRow, HEADING_RAD) - path.get(fromRow, HEADING_RAD)) / RAD_PER_DEG;
    const speedMps = path.get(Math.round((fromRow + toRow) / 2), SPEED_MPS);
    const radiusM = speedMps ** 2 / (peakLatG * STANDARD_GRAVITY_MPS2);
    const deadMs = next ? next.loadedFromMs - loadedUntilMs : null;
    return {
      startT: timeOf(fromRow),
      endT: timeOf(toRow),
      durationMs: (toRow - fromRow) * STEP_MS,
      direction: side > 0 ? 'left' : 'right',
      peakLatG,
      angleDeg,
      shape: { radiusM, angleDeg, speedMps, loadCentre, buildMs, hold, deadMs },
    };
  });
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
    turns: trueTurns(path, timeOf, turns),
  };
}
