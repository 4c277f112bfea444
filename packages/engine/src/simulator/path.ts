// Axes: east, north, up. Headings are anticlockwise from east, so a positive rate is a left turn.
import { clamp } from '../score/turnScore';
import { ease, wrapRad } from './maths';
import type { Place } from './script';
import { STEP_S, Table } from './table';

export const EAST_M = 0;
export const NORTH_M = 1;
export const UP_M = 2;
/** Horizontal. */
export const SPEED_MPS = 3;
export const HEADING_RAD = 4;
export const FALL_LINE_RAD = 5;
export const FORWARD_MPS2 = 6;
export const LEFT_MPS2 = 7;
export const UP_MPS2 = 8;
export const LEG_RAD = 9;
export const GLIDING = 10;
/** Movements of the body or the phone that leave the path alone. */
export const YAW_RAD = 11;
export const ROLL_RAD = 12;
export const SWAY_MPS2 = 13;
const COLUMNS = 14;

export const SOUTH_RAD = -Math.PI / 2;
export const NORTH_RAD = Math.PI / 2;

export interface Posture {
  /** How far the thigh is raised from the vertical. */
  legRad: number;
  /** 1 on skis or a board, where the rider leans and the snow shakes the phone. 0 when carried or on foot. */
  gliding: number;
}

export const STANDING: Posture = { legRad: 0.1, gliding: 0 };
export const SITTING: Posture = { legRad: 1.4, gliding: 0 };
export const RIDING: Posture = { legRad: 0.55, gliding: 1 };

const SPEED_RESPONSE_S = 1.2;
const MAX_PUSH_MPS2 = 2;
const MAX_BRAKE_MPS2 = 3.5;
const CLIMB_RESPONSE_S = 0.3;
const POSTURE_RESPONSE_S = 0.6;
const FALL_LINE_RESPONSE_S = 2;
const STOPPED_MPS = 0.1;
const PIVOT_S = 3;
/** Ends a script that cannot finish, such as a drop on a grade of 0. */
const MAX_HOURS = 24;

/** Integrates the rider's wishes into one trajectory, from which every sensor and the truth are read. */
export class Path implements Place {
  readonly table = new Table(COLUMNS);
  eastM = 0;
  northM = 0;
  upM = 0;
  speedMps = 0;
  headingRad = SOUTH_RAD;
  posture = STANDING;
  /** Rise per horizontal metre in the last step. */
  grade = 0;
  /** Where the slope falls. Null when that is simply the way ahead. */
  fallLineRad: number | null = null;
  private easedFallLineRad = SOUTH_RAD;
  private forwardMps2 = 0;
  private climbMps = 0;
  private legRad = STANDING.legRad;
  private gliding = 0;

  constructor() {
    this.step(0, 0);
  }

  /** The newest row. */
  get row(): number {
    return this.table.rows - 1;
  }

  /** Speed and climb follow the wish with a lag, so that accelerations stay finite. The heading rate is exact. */
  step(wantedSpeedMps: number, grade: number, headingRateRadS = 0): void {
    const pushMps2 = clamp((wantedSpeedMps - this.speedMps) / SPEED_RESPONSE_S, -MAX_BRAKE_MPS2, MAX_PUSH_MPS2);
    this.forwardMps2 += ((pushMps2 - this.forwardMps2) * STEP_S) / (SPEED_RESPONSE_S / 4);
    const speedMps = this.speedMps + (this.forwardMps2 * STEP_S) / 2;
    const headingRad = this.headingRad + (headingRateRadS * STEP_S) / 2;
    const upMps2 = (grade * speedMps - this.climbMps) / CLIMB_RESPONSE_S;

    this.eastM += speedMps * Math.cos(headingRad) * STEP_S;
    this.northM += speedMps * Math.sin(headingRad) * STEP_S;
    this.upM += (this.climbMps + (upMps2 * STEP_S) / 2) * STEP_S;
    this.speedMps += this.forwardMps2 * STEP_S;
    this.headingRad += headingRateRadS * STEP_S;
    this.climbMps += upMps2 * STEP_S;
    this.grade = grade;
    this.legRad += ((this.posture.legRad - this.legRad) * STEP_S) / POSTURE_RESPONSE_S;
    this.gliding += ((this.posture.gliding - this.gliding) * STEP_S) / POSTURE_RESPONSE_S;
    this.easedFallLineRad +=
      (((this.fallLineRad ?? this.headingRad) - this.easedFallLineRad) * STEP_S) / FALL_LINE_RESPONSE_S;

    const { table } = this;
    const row = table.addRow();
    if (row * STEP_S > MAX_HOURS * 3600) throw new RangeError(`A simulated ride lasts at most ${MAX_HOURS} hours.`);
    table.set(row, EAST_M, this.eastM);
    table.set(row, NORTH_M, this.northM);
    table.set(row, UP_M, this.upM);
    table.set(row, SPEED_MPS, this.speedMps);
    table.set(row, HEADING_RAD, this.headingRad);
    table.set(row, FALL_LINE_RAD, this.easedFallLineRad);
    table.set(row, FORWARD_MPS2, this.forwardMps2);
    table.set(row, LEFT_MPS2, speedMps * headingRateRadS);
    table.set(row, UP_MPS2, upMps2);
    table.set(row, LEG_RAD, this.legRad);
    table.set(row, GLIDING, this.gliding);
  }

  /** Adds a movement of the body to a row, by default the newest. */
  move(column: number, value: number, row = this.row): void {
    this.table.set(row, column, this.table.get(row, column) + value);
  }

  /** Calls `act` once for each step of a span of time, with the time at the middle of the step. */
  during(durationS: number, act: (elapsedS: number) => void): void {
    const steps = Math.round(durationS / STEP_S);
    for (let step = 0; step < steps; step++) act((step + 0.5) * STEP_S);
  }

  get isStopped(): boolean {
    return this.speedMps <= STOPPED_MPS;
  }

  stop(): void {
    while (!this.isStopped) this.step(0, this.grade);
  }

  /** Stops, and turns on the spot. */
  face(headingRad: number): void {
    this.stop();
    const angleRad = wrapRad(headingRad - this.headingRad);
    const rateAt = (elapsedS: number): number =>
      (angleRad * (ease((elapsedS + STEP_S / 2) / PIVOT_S) - ease((elapsedS - STEP_S / 2) / PIVOT_S))) / STEP_S;
    this.during(PIVOT_S, (elapsedS) => this.step(0, 0, rateAt(elapsedS)));
  }
}

export function distanceBetweenM(from: Place, to: Place): number {
  return Math.hypot(to.eastM - from.eastM, to.northM - from.northM);
}

export function headingBetweenRad(from: Place, to: Place): number {
  return Math.atan2(to.northM - from.northM, to.eastM - from.eastM);
}
