import { sum } from 'd3-array';
import { FRAME_MS, MAX_STEP_MS, toFrames, type Frames } from '../motion/frames';
import type { LateralTrace, MotionQuality, NoGRankReason, SkippedTurns, Turn } from '../results';
import { type MotionBatch } from '../samples';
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
import { findPieceTurns, type RunSpan, type PieceSignals } from './pieceTurns';

/** With gaps over this share of a run, they and not the riding are why it has too few turns. */
const GAPPY_SHARE = 0.25;

interface RunTurns {
  turns: Turn[];
  gRank: number | null;
  bestWindowStartTurn: number | null;
  bestWindowTrace: LateralTrace | null;
  quality: MotionQuality;
  signals: PieceSignals[];
}

function brokenRule({ durationMs, peakLatG }: TurnMeasure): keyof SkippedTurns | null {
  if (peakLatG < MIN_PEAK_LAT_G) return 'tooGentle';
  if (durationMs > MAX_TURN_MS) return 'tooLong';
  return durationMs < MIN_TURN_MS ? 'tooShort' : null;
}

function coverage(
  pieces: Frames[],
  run: RunSpan,
): Pick<MotionQuality, 'motionRateHz' | 'motionGapCount' | 'motionGapMs'> {
  const gapsMs = [...pieces.map((piece) => piece.firstSampleT), run.endT]
    .map((resumedT, i) => resumedT - (i === 0 ? run.startT : pieces[i - 1].lastSampleT))
    .filter((gapMs) => gapMs > MAX_STEP_MS);
  const steps = sum(pieces, (piece) => piece.sampleCount - 1);
  const coveredMs = sum(pieces, (piece) => piece.lastSampleT - piece.firstSampleT);
  return {
    motionRateHz: steps > 0 ? roundTo((1000 * steps) / coveredMs, 10) : null,
    motionGapCount: gapsMs.length,
    motionGapMs: Math.round(sum(gapsMs)),
  };
}

/** The lateral acceleration over some turns. It reads 0 through a gap. */
function traceOver(turns: Turn[], signals: PieceSignals[]): LateralTrace {
  const frameOf = (t: number): number => Math.floor(t / FRAME_MS);
  const first = frameOf(turns[0].startT);
  const latG = new Array<number>(frameOf(turns[turns.length - 1].endT) - first + 1).fill(0);
  for (const piece of signals) {
    const offset = first - frameOf(piece.startT);
    for (let i = Math.max(0, -offset); i < latG.length && i + offset < piece.latG.length; i++) {
      latG[i] = roundTo(piece.latG[i + offset], 100);
    }
  }
  return { startT: (first + 0.5) * FRAME_MS, stepMs: FRAME_MS, latG };
}

/** Finds and scores the turns of one run. `rows` holds its motion in time order. */
export function findRunTurns(rows: MotionBatch, run: RunSpan, settings: TurnSettings = TURN_SETTINGS): RunTurns {
  const usable = toFrames(rows);
  const pieces = usable.filter((piece) => piece.lastSampleT - piece.firstSampleT >= MIN_TURN_MS);
  const found = pieces.map((piece) => findPieceTurns(piece, run, settings));
  const signals = found.map((piece) => piece.signals);

  const skippedTurns: SkippedTurns = { tooLong: 0, tooShort: 0, tooGentle: 0 };
  const turns: Turn[] = [];
  for (const piece of found) {
    for (const turn of withShapes(piece.turns)) {
      const rule = brokenRule(turn);
      if (rule) skippedTurns[rule]++;
      else turn.index = turns.push(turn) - 1;
    }
  }
  const scores = turnScores(turns);
  scores.forEach((score, index) => (turns[index].score = score));
  const best = bestWindow(scores);

  const covered = coverage(pieces, run);
  const whyNoGRank = (): NoGRankReason => {
    if (rows.length === 0) return 'noMotion';
    if (usable.length === 0) return 'noGyroscope';
    return covered.motionGapMs > GAPPY_SHARE * (run.endT - run.startT) ? 'motionGaps' : 'tooFewTurns';
  };
  return {
    turns,
    gRank: best?.gRank ?? null,
    bestWindowStartTurn: best?.startTurn ?? null,
    bestWindowTrace: best && traceOver(bestWindowTurns(turns, best.startTurn), signals),
    quality: {
      ...covered,
      skippedTurns,
      handledMs: sum(found, (piece) => piece.handledMs),
      noGRankReason: best ? null : whyNoGRank(),
    },
    signals,
  };
}
