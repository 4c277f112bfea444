import { createMotionBuffer } from '../motion/motionBuffer';
import type { LateralTrace, TrackPoint } from '../results';
import type { MotionBatch } from '../samples';
import { findRunTurns, type RunTurns } from './runTurns';

/** The whole run's filtered signals at even steps, for plots. Left is positive. */
export interface TurnSignals extends LateralTrace {
  headingRateDegS: number[];
}

/** Holds recent motion, and finds the turns of a run once its extent is known. */
export interface TurnTracker {
  addMotion(batch: MotionBatch): void;
  /** A run that began at `startT` is open: works through its motion so far, so that finishing it is quick. */
  follow(startT: number): void;
  /** `points` may be empty, where a clip has no fixes. */
  finishRun(
    startT: number,
    endT: number,
    points: readonly TrackPoint[],
  ): Omit<RunTurns, 'signals'> & { signals: TurnSignals[] };
  /** No run will begin before `t`. */
  forgetBefore(t: number): void;
}

export function createTurnTracker(): TurnTracker {
  const buffer = createMotionBuffer();
  return {
    addMotion: buffer.add,
    forgetBefore: buffer.forgetBefore,
    follow: () => undefined,
    finishRun(startT, endT, points) {
      const { signals, ...turns } = findRunTurns(buffer.between(startT, endT), { startT, endT, points });
      return {
        ...turns,
        get signals() {
          return signals.map(({ startT, latG, headingRateRadS }) => ({
            startT,
            stepMs: 100,
            latG: Array.from(latG),
            headingRateDegS: Array.from(headingRateRadS, (rate) => (rate * 180) / Math.PI),
          }));
        },
      };
    },
  };
}
