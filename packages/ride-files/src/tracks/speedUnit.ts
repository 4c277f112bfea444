// Apps write speed in m/s, km/h, mph or knots under the same name, or write 0. The positions tell which.
import { groundDistanceM, type Fix } from '@ski/engine';
import { least, quantileSorted } from 'd3-array';

/** Long enough for the rider to move well beyond the noise of two positions. */
const WINDOW_MS = 10_000;
/** Over a longer silence, the speeds at its ends say little about the way between. */
const MAX_STEP_MS = 20_000;
/** Slower than any lift, and faster than the drift of a phone at rest. */
const MIN_PACE_MPS = 1.5;
/** Positions cut the corners of turns. Only where the way is straight do they give the true speed. */
const MIN_STRAIGHTNESS = 0.9;
const MIN_WINDOWS = 3;
/** About ten minutes on the move. */
const SURE_WINDOWS = 60;

/** One m/s in knots, mph and km/h. */
const OTHER_UNITS = [1.943_844, 2.236_936, 3.6];
const UNIT_TOLERANCE = 0.15;
/** Wide, since speeds are left as they are within it. */
const MPS_RATIOS = { min: 0.6, max: 1.6 };

export interface SpeedCheck {
  add(fix: Fix): void;
  /** More fixes would not change the answer. */
  isSure(): boolean;
  /** What the file writes for 1 m/s. Null where its speeds fit no unit, and are better left unknown. */
  unit(): number | null;
}

export function createSpeedCheck(): SpeedCheck {
  /** For each window, the distance that the written speeds add up to, over the distance between the positions. */
  const ratios: number[] = [];
  let window: { first: Fix; last: Fix; pathM: number; written: number } | null = null;

  return {
    add(fix) {
      if (fix.speedMs === null) return;
      if (!window || fix.t - window.last.t > MAX_STEP_MS) window = { first: fix, last: fix, pathM: 0, written: 0 };
      const { first, last } = window;
      window.pathM += groundDistanceM(last, fix);
      window.written += (((last.speedMs ?? 0) + fix.speedMs) / 2) * ((fix.t - last.t) / 1000);
      window.last = fix;
      if (fix.t - first.t < WINDOW_MS) return;
      const { pathM, written } = window;
      const isMoving = pathM >= (MIN_PACE_MPS * (fix.t - first.t)) / 1000;
      if (isMoving && groundDistanceM(first, fix) >= MIN_STRAIGHTNESS * pathM) ratios.push(written / pathM);
      window = { first: fix, last: fix, pathM: 0, written: 0 };
    },
    isSure: () => ratios.length >= SURE_WINDOWS,
    unit() {
      if (ratios.length < MIN_WINDOWS) return 1;
      const sorted = [...ratios].sort((a, b) => a - b);
      const ratio = quantileSorted(sorted, 0.5) ?? 1;
      if (ratio >= MPS_RATIOS.min && ratio <= MPS_RATIOS.max) return 1;
      const misfit = (unit: number): number => Math.abs(ratio / unit - 1);
      const nearest = least(OTHER_UNITS, misfit) ?? 1;
      return misfit(nearest) <= UNIT_TOLERANCE ? nearest : null;
    },
  };
}

export function convertSpeeds(fixes: readonly Fix[], unit: number | null): void {
  if (unit === 1) return;
  for (const fix of fixes) fix.speedMs = unit === null || fix.speedMs === null ? null : fix.speedMs / unit;
}
