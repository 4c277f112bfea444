import { FRAME_MS, type Frames } from '../motion/frames';
import { riderMotion } from '../motion/riderMotion';
import type { TrackPoint } from '../results';
import { STANDARD_GRAVITY_MS2 } from '../samples';
import { MIN_PEAK_LAT_G } from '../score';
import { roundTo } from '../track/numbers';
import { coreIn, edgeOf, findArcs, peakOver, type Arc } from './arcs';
import { fuse } from './fusion';
import { isFall, isSkating, lacksBody, withoutBraking } from './lookalikes';
import { paceAround } from './pace';
import type { TurnSettings } from './settings';
import { loadTiming, type MeasuredTurn } from './shape';

/** Half of the gentlest valid turn. Less is the ordinary wander of a straight line, not a turn that was too gentle. */
const FAINTEST_G = MIN_PEAK_LAT_G / 2;
/** A turn this gentle needs no lean, so it stands where both the accelerometer and the heading show it. */
const NO_LEAN_G = 0.2;
/** A turn's edges follow the heading, whose lead depends on the pocket. The load's own edges lie within this of them. */
const LOAD_LAG_FRAMES = 5;

export interface RunSpan {
  startT: number;
  endT: number;
  /** May be empty, where a clip has no fixes. */
  points: readonly TrackPoint[];
}

/** A stretch's filtered signals at even steps. Left is positive. */
export interface StretchSignals {
  startT: number;
  latG: Float64Array;
  headingRateRadS: Float64Array;
}

export function findStretchTurns(
  frames: Frames,
  run: RunSpan,
  settings: TurnSettings,
): { turns: MeasuredTurn[]; signals: StretchSignals } {
  const motion = riderMotion(frames, settings);
  const fused = fuse(motion, settings);
  const { latG, turningG } = fused;
  const turns: MeasuredTurn[] = [];
  let lastEndT = run.startT;

  const edgeT = (arc: Arc, step: 1 | -1, values = turningG): number =>
    Math.round(frames.startT + FRAME_MS * edgeOf(values, arc, step));

  for (const whole of findArcs(fused, settings)) {
    const startT = Math.max(lastEndT, edgeT(whole, -1));
    const pace = paceAround(run.points, startT, Math.min(run.endT, edgeT(whole, 1)));
    const arc = withoutBraking(latG, whole, pace, settings.traverseShare);
    const endT = Math.min(run.endT, edgeT(arc, 1));
    const allowedG = pace ? pace.highestMs ** 2 / settings.minRadiusM / STANDARD_GRAVITY_MS2 : Infinity;
    const seenG = Math.max(
      peakOver(latG, arc),
      Math.min(NO_LEAN_G, peakOver(motion.lateralG, arc), peakOver(turningG, arc)),
    );
    const peakLatG = roundTo(Math.min(allowedG, seenG), 1000);
    if (
      peakLatG < FAINTEST_G ||
      lacksBody(motion, fused, arc, pace) ||
      isSkating(run.points, { startT, endT }, seenG, pace) ||
      isFall(motion.feltMs2, arc, pace)
    ) {
      continue;
    }
    const loaded = coreIn(latG, arc, settings.traverseShare, LOAD_LAG_FRAMES);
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
  return { turns, signals: { startT: frames.startT, latG, headingRateRadS: motion.headingRateRadS } };
}
