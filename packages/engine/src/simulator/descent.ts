import { STANDARD_GRAVITY_MPS2 } from '../samples';
import { TAU, wrapRad } from './maths';
import { distanceBetweenM, headingBetweenRad, RIDING, SOUTH_RAD, type Path } from './path';
import type { Random } from './random';
import type { Descent, Place, Rider, ScriptedTurn } from './script';
import { STEP_MS, STEP_S } from './table';
import { loadAt, lowestSpeedMps, STYLES, sweepRad, turnInventor, usualTurn, type Style } from './turnPlan';

/** A turn as it was ridden, by rows of the path. */
export interface RiddenTurn {
  fromRow: number;
  toRow: number;
  /** 1 for left, -1 for right. */
  side: number;
  peakLatG: number;
}

const DEFAULT_TURNS = 24;
/** The first turn waits for this share of the cruising speed. */
const RUN_IN_SHARE = 0.97;
/** The rider speeds up towards the fall line and slows across it. */
const SPEED_RIPPLE = 0.05;
/** Even a traverse loses some height. */
const LEAST_FALL_SHARE = 0.15;
/** A place on the route counts as reached within this many seconds of riding. */
const REACHED_S = 6;

function styleOf(descent: Descent, rider: Rider): Style {
  const usual = STYLES[descent.level ?? rider.level ?? 'intermediate'];
  const { peakLatG = usual.peakLatG, sweepShare = 1, turns } = descent;
  // A shallow turn is as much shorter as it is faster.
  const haste = 1 / Math.sqrt(sweepShare);
  const turnMs = (descent.turnMs ?? usual.turnMs) / haste;
  const planned = typeof turns === 'object' ? turns : turns === 0 ? [] : [usualTurn({ turnMs, peakLatG }, descent)];
  return {
    turnMs,
    peakLatG,
    grade: descent.grade ?? usual.grade,
    irregularity: descent.irregularity ?? usual.irregularity,
    speedMps: Math.max(haste * (descent.speedMs ?? usual.speedMps), ...planned.map(lowestSpeedMps)),
  };
}

function turnLimit({ turns, durationS, verticalM, route }: Descent): number {
  if (turns !== undefined) return typeof turns === 'number' ? turns : turns.length;
  return (durationS ?? verticalM ?? route) === undefined ? DEFAULT_TURNS : Infinity;
}

/** The even grade that arrives at the height of the route's end. */
function gradeAlong(from: Place, route: readonly Place[]): number {
  const lengthM = route.reduce((sumM, place, i) => sumM + distanceBetweenM(route[i - 1] ?? from, place), 0);
  return Math.max(0, from.upM - route[route.length - 1].upM) / lengthM;
}

function rideTurn(path: Path, turn: ScriptedTurn, side: number, { speedMps, grade }: Style): RiddenTurn {
  const fromRow = path.row;
  const durationS = Math.round(turn.durationMs / STEP_MS) * STEP_S;
  const fallLineRad = path.headingRad + (side * sweepRad(turn, speedMps)) / 2;
  const gradeAhead = (): number => -grade * Math.max(LEAST_FALL_SHARE, Math.cos(path.headingRad - fallLineRad));
  path.fallLineRad = fallLineRad;
  path.during(durationS, (elapsedS) => {
    const share = elapsedS / durationS;
    const leftMps2 = side * turn.peakLatG * STANDARD_GRAVITY_MPS2 * loadAt(turn, share);
    path.step(speedMps * (1 - SPEED_RIPPLE * Math.cos(TAU * share)), gradeAhead(), leftMps2 / path.speedMps);
  });
  const ridden = { fromRow, toRow: path.row, side, peakLatG: turn.peakLatG };
  path.during((turn.traverseMs ?? 0) / 1000, () => path.step(speedMps, gradeAhead()));
  return ridden;
}

export function descend(path: Path, descent: Descent, rider: Rider, random: Random): RiddenTurn[] {
  const style = styleOf(descent, rider);
  const limit = turnLimit(descent);
  const scripted = typeof descent.turns === 'object' ? descent.turns : [];
  const invent = turnInventor(style, descent, rider.stance, random);
  const route = [...(descent.route ?? [])];
  const sideOf = (index: number, lastSide: number): number => {
    const direction = scripted[index]?.direction;
    return direction ? (direction === 'left' ? 1 : -1) : -lastSide;
  };
  const wantedLineRad = (): number => (route.length > 0 ? headingBetweenRad(path, route[0]) : SOUTH_RAD);

  let side = sideOf(0, -1);
  if (path.isStopped) {
    const first = scripted[0] ?? usualTurn(style, descent);
    path.face(wantedLineRad() - (limit > 0 ? (side * sweepRad(first, style.speedMps)) / 2 : 0));
  }
  const endRow = path.row + (descent.durationS ?? 0) / STEP_S;
  const bottomM = descent.verticalM === undefined ? Infinity : path.upM - descent.verticalM;
  const isShort = (): boolean => path.row < endRow || path.upM > bottomM;

  path.posture = RIDING;
  while (path.speedMps < RUN_IN_SHARE * style.speedMps) path.step(style.speedMps, -style.grade);

  const turns: RiddenTurn[] = [];
  while (turns.length < limit && (limit < Infinity || isShort() || route.length > 0)) {
    if (route.length > 0) style.grade = gradeAlong(path, route);
    const turn = scripted[turns.length] ?? invent(side, wrapRad(path.headingRad - wantedLineRad()));
    turns.push(rideTurn(path, { traverseMs: descent.traverseMs, ...turn }, side, style));
    side = sideOf(turns.length, side);
    // A place that was missed is left behind once the rider is below it.
    while (
      route.length > 0 &&
      (distanceBetweenM(path, route[0]) < REACHED_S * style.speedMps || path.northM < route[0].northM)
    ) {
      route.shift();
    }
  }
  path.fallLineRad = null;
  while (isShort()) path.step(style.speedMps, -style.grade);
  return turns;
}
