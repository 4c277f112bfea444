import { blockCount } from '../motion/filters';
import { BLOCK_MS, FRAME_MS, type Frames } from '../motion/frames';
import { riderMotion } from '../motion/riderMotion';
import type { TrackPoint } from '../results';
import { STANDARD_GRAVITY_MPS2 } from '../samples';
import { MIN_PEAK_LAT_G } from '../score';
import { roundTo } from '../track/numbers';
import { coreIn, edgeOf, findArcs, peakOver, type Arc } from './arcs';
import { fuse } from './fusion';
import { isFall, isSkating, lacksBody, withoutBraking } from './lookalikes';
import { paceAround, speedsMpsFrom } from './pace';
import { ridingShares } from './riding';
import type { TurnSettings } from './settings';
import { loadTiming, type MeasuredTurn } from './shape';

/** Half of the gentlest valid turn. Less is the ordinary wander of a straight line, not a turn that was too gentle. */
const FAINTEST_G = MIN_PEAK_LAT_G / 2;
/** A turn this gentle needs no lean, so it stands where both the accelerometer and the heading show it. */
const NO_LEAN_G = 0.2;
/** The heading's lead depends on the pocket, so one turn's edges in the different signals lie up to this far apart. */
const LAG_FRAMES = 5;

export interface RunSpan {
  startT: number;
  endT: number;
  /** May be empty, where a clip has no fixes. */
  points: readonly TrackPoint[];
}

/** The filtered signals of one unbroken piece of motion, at even steps. Left is positive. */
export interface PieceSignals {
  startT: number;
  latG: Float64Array;
  headingRateRadS: Float64Array;
}

export function findPieceTurns(
  frames: Frames,
  run: RunSpan,
  settings: TurnSettings,
): { turns: MeasuredTurn[]; signals: PieceSignals; handledMs: number } {
  const firstT = frames.startT + BLOCK_MS / 2;
  const speedsMps = speedsMpsFrom(run.points, firstT, BLOCK_MS, blockCount(frames.forcesMps2.length / 3));
  const shares = speedsMps && ridingShares(run.points, speedsMps, firstT);
  const motion = riderMotion(frames, shares, settings);
  const fused = fuse(motion, speedsMps, shares, settings);
  const { latG, turningG, timingG } = fused;
  const turns: MeasuredTurn[] = [];
  let lastEndT = run.startT;

  const edgeT = (arc: Arc, step: 1 | -1, values = timingG): number =>
    Math.round(frames.startT + FRAME_MS * edgeOf(values, arc, step));

  for (const found of findArcs(fused, settings)) {
    const whole = coreIn(timingG, found, settings.traverseShare, LAG_FRAMES);
    const startT = Math.max(lastEndT, edgeT(whole, -1));
    const pace = paceAround(run.points, startT, Math.min(run.endT, edgeT(whole, 1)));
    const arc = withoutBraking(latG, whole, pace, settings.traverseShare);
    const endT = Math.min(run.endT, edgeT(arc, 1));
    const allowedG = pace
      ? (pace.highestMps * pace.highestMps) / settings.minRadiusM / STANDARD_GRAVITY_MPS2
      : Infinity;
    const loadG = peakOver(latG, arc);
    const seenG =
      loadG >= NO_LEAN_G
        ? loadG
        : Math.max(loadG, Math.min(NO_LEAN_G, peakOver(motion.lateralG, arc), peakOver(turningG, arc)));
    const peakLatG = roundTo(Math.min(allowedG, seenG), 1000);
    if (
      peakLatG < FAINTEST_G ||
      lacksBody(motion, fused, arc, loadG, pace) ||
      isSkating(run.points, { startT, endT }, seenG, pace) ||
      isFall(motion.feltMps2, arc, pace)
    ) {
      continue;
    }
    const loaded = coreIn(latG, arc, settings.traverseShare, LAG_FRAMES);
    const timing = loadTiming(
      { startT: frames.startT, stepMs: FRAME_MS, loads: latG },
      arc.side,
      edgeT(loaded, -1, latG),
      edgeT(loaded, 1, latG),
    );
    turns.push({
      startT,
      endT,
      direction: arc.side > 0 ? 'left' : 'right',
      peakLatG,
      durationMs: endT - startT,
      timing,
      pace,
    });
    lastEndT = endT;
  }
  return {
    turns,
    signals: { startT: frames.startT, latG, headingRateRadS: motion.headingRateRadS },
    handledMs: fused.handledMs,
  };
}
