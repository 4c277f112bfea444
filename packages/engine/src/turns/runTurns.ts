import { FRAME_MS, toFrames } from '../motion/frames';
import { integrateGyroscope } from '../motion/integrateGyroscope';
import { MAX_STEP_MS, usableMotion } from '../motion/stretches';
import type { LateralTrace, MotionQuality, NoGRankReason, SkippedTurns, Turn } from '../results';
import { MOTION_STRIDE, type MotionBatch } from '../samples';
import {
  bestWindow,
  bestWindowTurns,
  MAX_TURN_MS,
  MIN_PEAK_LAT_G,
  MIN_TURN_MS,
  turnScores,
  type TurnMeasure,
} from '../score';
import { roundTo } from '../track/numbers';
import { TURN_SETTINGS, type TurnSettings } from './settings';
import { withShapes } from './shape';
import { findStretchTurns, type RunSpan, type StretchSignals } from './stretchTurns';

/** With gaps over this share of a run, they and not the riding are why it has too few turns. */
const GAPPY_SHARE = 0.25;

interface RunTurns {
  turns: Turn[];
  gRank: number | null;
  bestWindowStartTurn: number | null;
  bestWindowTrace: LateralTrace | null;
  quality: MotionQuality;
  signals: StretchSignals[];
}

function brokenRule({ durationMs, peakLatG }: TurnMeasure): keyof SkippedTurns | null {
  if (peakLatG < MIN_PEAK_LAT_G) return 'tooGentle';
  if (durationMs > MAX_TURN_MS) return 'tooLong';
  return durationMs < MIN_TURN_MS ? 'tooShort' : null;
}

function lastTimeOf(stretch: MotionBatch): number {
  return stretch[stretch.length - MOTION_STRIDE];
}

function coverage(
  stretches: MotionBatch[],
  run: RunSpan,
): Pick<MotionQuality, 'motionRateHz' | 'motionGapCount' | 'motionGapMs'> {
  const gapsMs = [...stretches.map((stretch) => stretch[0]), run.endT]
    .map((resumedT, i) => resumedT - (i === 0 ? run.startT : lastTimeOf(stretches[i - 1])))
    .filter((gapMs) => gapMs > MAX_STEP_MS);
  let steps = 0;
  let coveredMs = 0;
  for (const stretch of stretches) {
    steps += stretch.length / MOTION_STRIDE - 1;
    coveredMs += lastTimeOf(stretch) - stretch[0];
  }
  return {
    motionRateHz: steps > 0 ? roundTo((1000 * steps) / coveredMs, 10) : null,
    motionGapCount: gapsMs.length,
    motionGapMs: Math.round(gapsMs.reduce((sumMs, gapMs) => sumMs + gapMs, 0)),
  };
}

/** The lateral acceleration over some turns. It reads 0 through a gap. */
function traceOver(turns: Turn[], signals: StretchSignals[]): LateralTrace {
  const frameOf = (t: number): number => Math.floor(t / FRAME_MS);
  const first = frameOf(turns[0].startT);
  const latG = new Array<number>(frameOf(turns[turns.length - 1].endT) - first + 1).fill(0);
  for (const stretch of signals) {
    const offset = first - frameOf(stretch.startT);
    for (let i = Math.max(0, -offset); i < latG.length && i + offset < stretch.latG.length; i++) {
      latG[i] = roundTo(stretch.latG[i + offset], 100);
    }
  }
  return { startT: (first + 0.5) * FRAME_MS, stepMs: FRAME_MS, latG };
}

/** Finds and scores the turns of one run. `rows` holds its motion in time order, and is overwritten. */
export function findRunTurns(rows: MotionBatch, run: RunSpan, settings: TurnSettings = TURN_SETTINGS): RunTurns {
  const usable = usableMotion(rows);
  const stretches = usable.stretches.filter((stretch) => lastTimeOf(stretch) - stretch[0] >= MIN_TURN_MS);
  if (!usable.hasAttitude) stretches.forEach(integrateGyroscope);
  const found = stretches.map((stretch) => findStretchTurns(toFrames(stretch, usable.hasAttitude), run, settings));
  const signals = found.map((stretch) => stretch.signals);

  const skippedTurns: SkippedTurns = { tooLong: 0, tooShort: 0, tooGentle: 0 };
  for (const turn of found.flatMap((stretch) => stretch.turns)) {
    const rule = brokenRule(turn);
    if (rule) skippedTurns[rule]++;
  }
  const valid = found.flatMap((stretch) => withShapes(stretch.turns).filter((turn) => !brokenRule(turn)));
  const scores = turnScores(valid);
  const turns = valid.map((turn, index): Turn => ({ index, ...turn, score: scores[index] }));
  const best = bestWindow(scores);

  const covered = coverage(stretches, run);
  const whyNoGRank = (): NoGRankReason => {
    if (rows.length === 0) return 'noMotion';
    if (usable.stretches.length === 0) return 'noGyroscope';
    return covered.motionGapMs > GAPPY_SHARE * (run.endT - run.startT) ? 'motionGaps' : 'tooFewTurns';
  };
  return {
    turns,
    gRank: best?.gRank ?? null,
    bestWindowStartTurn: best?.startTurn ?? null,
    bestWindowTrace: best && traceOver(bestWindowTurns(turns, best.startTurn), signals),
    quality: { ...covered, skippedTurns, noGRankReason: best ? null : whyNoGRank() },
    signals,
  };
}
