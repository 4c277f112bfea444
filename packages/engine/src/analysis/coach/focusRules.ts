// What the coach can work on: the measure of each focus, and when that measure is a fault.
import { mean, pairs } from 'd3-array';

import type { Turn, TurnShape } from '../../results';
import { clamp, type TurnMeasure } from '../../score';
import type { Verdict } from '../noise';

export const FOCUSES = ['link', 'early', 'hold', 'finish', 'weakSide', 'beat', 'evenLoad'] as const;
export type Focus = (typeof FOCUSES)[number];

/** Evenness is measured less repeatably than the rest, and follows from a sound turn, so these come last, in this order. */
export const EVENNESS_FOCUSES: readonly Focus[] = ['beat', 'evenLoad'];

/** What the right value of a measure depends on. */
export interface Setting {
  turnMs: number;
  speedMps: number;
  /** Height lost per metre ridden. */
  grade: number;
}

export interface FocusRule {
  /** The measure, for each turn or pair of turns that has it. */
  valuesOf(turns: readonly Turn[]): number[];
  /** Its value in round, linked, even turns, and the value from which it is worth a lesson. Null where it never is. */
  boundsIn(setting: Setting): { sound: number; limit: number } | null;
  /** 1 where more is worse, and -1 where less is. */
  worse: 1 | -1;
  /** Its standard deviation around `level` from slope and snow alone, as found between the real runs of one day. */
  runSpread(level: number): number;
  /** The measures that this fault drags with it when it is marked. They are its symptoms, so they wait. */
  explains: readonly Focus[];
}

/** A load that swings evenly from side to side is under a quarter of its peak for this share of the time. */
const SOUND_DEAD_SHARE = 0.17;
/** On flatter ground, open turns are the right way to keep gliding. */
const LEAST_FINISHING_GRADE = 0.14;
/** Turns that are further apart belong to different sets, and are not compared. */
const MAX_PAIR_GAP_MS = 6000;

function shapeValues(measure: keyof TurnShape): FocusRule['valuesOf'] {
  return (turns) => turns.flatMap((turn) => turn.shape?.[measure] ?? []);
}

/** Left over right peak, as a logarithm, in separate pairs of neighbours: both turns then had the same slope and speed. */
function sideGaps(turns: readonly Turn[]): number[] {
  const gaps: number[] = [];
  for (let i = 1; i < turns.length; i++) {
    const [first, second] = [turns[i - 1], turns[i]];
    if (first.direction === second.direction || second.startT - first.endT > MAX_PAIR_GAP_MS) continue;
    gaps.push((first.direction === 'left' ? 1 : -1) * Math.log(first.peakLatG / second.peakLatG));
    i++;
  }
  return gaps;
}

/** How much each turn differs from the last to the same side, so that a weak side does not count as unevenness. */
function changesIn(measure: keyof TurnMeasure): FocusRule['valuesOf'] {
  return (turns) =>
    ['left', 'right'].flatMap((side) =>
      pairs(
        turns.filter((turn) => turn.direction === side),
        (earlier, later) => Math.abs(Math.log(later[measure] / earlier[measure])),
      ),
    );
}

/** The same load bends a faster line less, so less is asked from 8 to 14 m/s. */
function leastAngleDeg(speedMps: number): number {
  return 50 - 15 * clamp((speedMps - 8) / 6, 0, 1);
}

export const FOCUS_RULES: Record<Focus, FocusRule> = {
  link: {
    valuesOf: shapeValues('deadMs'),
    boundsIn: ({ turnMs }) => ({ sound: SOUND_DEAD_SHARE * turnMs, limit: 0.25 * turnMs }),
    worse: 1,
    runSpread: (deadMs) => 0.27 * deadMs,
    explains: [],
  },
  early: {
    valuesOf: shapeValues('loadCentre'),
    boundsIn: () => ({ sound: 0.5, limit: 0.525 }),
    worse: 1,
    runSpread: () => 0.012,
    explains: ['hold', 'link', 'finish'],
  },
  hold: {
    valuesOf: shapeValues('hold'),
    boundsIn: () => ({ sound: 0.63, limit: 0.58 }),
    worse: -1,
    runSpread: () => 0.035,
    explains: ['link', 'finish'],
  },
  finish: {
    valuesOf: shapeValues('angleDeg'),
    boundsIn: ({ speedMps, grade }) =>
      grade < LEAST_FINISHING_GRADE ? null : { sound: 1.4 * leastAngleDeg(speedMps), limit: leastAngleDeg(speedMps) },
    worse: -1,
    runSpread: (angleDeg) => 0.22 * angleDeg,
    explains: [],
  },
  weakSide: {
    valuesOf: sideGaps,
    boundsIn: () => ({ sound: 0, limit: 0.15 }),
    worse: 1,
    runSpread: () => 0.1,
    explains: [],
  },
  beat: {
    valuesOf: changesIn('durationMs'),
    boundsIn: () => ({ sound: 0.15, limit: 0.27 }),
    worse: 1,
    runSpread: () => 0.055,
    explains: [],
  },
  evenLoad: {
    valuesOf: changesIn('peakLatG'),
    boundsIn: () => ({ sound: 0.12, limit: 0.21 }),
    worse: 1,
    runSpread: () => 0.055,
    explains: [],
  },
};

export function inRidersTerms(verdict: Verdict, worse: FocusRule['worse']): 'better' | 'worse' | 'unclear' {
  if (verdict === 'unclear') return verdict;
  return (verdict === 'higher' ? 1 : -1) === worse ? 'worse' : 'better';
}

export function settingOf(turns: readonly Turn[], grade: number): Setting {
  const turnMs = mean(turns, (turn) => turn.durationMs) ?? 0;
  return { turnMs, speedMps: mean(shapeValues('speedMps')(turns)) ?? 0, grade };
}
