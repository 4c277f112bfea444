import { mean } from 'd3-array';

import type { TrackPoint } from '../results';
import { speedAtMs, splitAtGaps } from '../track/trackPoints';

/** More would not show on a phone's width. */
const MAX_PROFILE_POINTS = 240;

export interface ProfilePoint {
  t: number;
  altM: number;
  speedMs: number;
}

/** Three readings a second apart, much as for max speed, so that the curve shows no spike that the figure ignores. */
export function steadySpeedMs(points: readonly TrackPoint[], t: number): number {
  return mean([-1000, 0, 1000], (offsetMs) => speedAtMs(points, t + offsetMs)) ?? 0;
}

/** Speed and altitude through a run, as one list for each stretch that has fixes. */
export function profileOf(points: readonly TrackPoint[], maxSpeedMs: number): ProfilePoint[][] {
  const stride = Math.ceil(points.length / MAX_PROFILE_POINTS);
  return splitAtGaps(points).map((stretch) =>
    stretch
      .filter((_, index) => index % stride === 0 || index === stretch.length - 1)
      .map(({ t, altM }) => ({ t, altM, speedMs: Math.min(maxSpeedMs, steadySpeedMs(stretch, t)) })),
  );
}
